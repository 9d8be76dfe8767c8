import { GREETINGS } from '../../data/export/greetings';
import { HEADLINE_STYLES } from '../../data/export/textStyles';
import type { Accessories, Backdrop, Clip, ClipWithSound, Headline } from '../../types/clip';
import type { ExportOptions } from '../../types/export';
import type { Speech } from '../../types/speech';
import { collapseWhitespace } from '../speech/whitespace';
import { getClipDuration, PLAIN_BACKDROP } from './exportOptions';
import { addressHeadline, scheduleGreeting } from './greetingClip';
import { createStillClip } from './stillClip';
import { createExportTimeline } from './timeline';

const CUSTOM_HEADLINE_MS = 100;

/** What `options` refer to, loaded. */
interface ClipSources {
  /** Required for a greeting. */
  speech: Speech | null;
  backdrop: Backdrop;
  /** What the face wears in the 3D Scene. */
  accessories: Accessories;
}

function createHeadline(
  options: ExportOptions,
  backdrop: Backdrop,
  startMs: number,
): Headline | null {
  const { greetingId } = options;
  const title = collapseWhitespace(options.headline);
  const name = greetingId ? collapseWhitespace(options.name) : '';
  const style = HEADLINE_STYLES[backdrop.kind === 'scenery' ? backdrop.sceneryId : 'plain'];
  if (title) return { title, name, style, startMs };
  return greetingId && { ...addressHeadline(GREETINGS[greetingId].headline, name), style, startMs };
}

/** Returns the description that both the preview and the exported file are drawn from. */
export function createClip(options: ExportOptions, sources: ClipSources): ClipWithSound {
  const { speech, backdrop } = sources;
  const { format, glassesOn, greetingId } = options;
  const { glassesId, hatId } = sources.accessories;
  const accessories = {
    glassesOn,
    glassesId,
    hatId,
    ...(greetingId && GREETINGS[greetingId].accessories),
  };
  let clip: Clip = {
    ...createStillClip(format === 'png' ? options.picturePose : 'neutral', accessories),
    backdrop: format === 'glb' ? PLAIN_BACKDROP : backdrop,
  };
  let music: ClipWithSound['soundtrack']['music'] = null;

  if (greetingId) {
    if (!speech) throw new TypeError(`greetingId=${greetingId} has speech=null`);
    const { headlineMs, outroStartMs, ...schedule } = scheduleGreeting(greetingId, speech);
    const headline = createHeadline(options, backdrop, headlineMs);
    clip = { ...clip, ...schedule, posterMs: schedule.durationMs, headline };
    music = { greetingId, outroStartMs };
  } else if (format === 'png') {
    clip = {
      ...clip,
      camera: [{ tMs: 0, ...options.view }],
      headline: createHeadline(options, backdrop, 0),
    };
  } else if (format !== 'glb') {
    const content = { ...options, speech };
    const durationMs = getClipDuration(options.length, content);
    const timeline = createExportTimeline(content, durationMs);
    const headline = createHeadline(options, backdrop, CUSTOM_HEADLINE_MS);
    clip = { ...clip, durationMs, posterMs: durationMs, timeline, headline };
  }

  const startMs = clip.timeline.tracks.find(({ kind }) => kind === 'speech')?.startMs ?? 0;
  const captionWords = (speech && options.hasCaptions && format !== 'png' ? speech.words : []).map(
    (word) => ({ text: word.text, startMs: startMs + word.startMs, endMs: startMs + word.endMs }),
  );
  // A portrait cannot move apart from its own picture.
  if (options.hasPhotoBackground) {
    const camera = clip.camera.map((keyframe) => ({ ...keyframe, offsetY: 0 }));
    clip = { ...clip, camera, hasPhotoBackground: true };
  }
  return {
    clip: { ...clip, captionWords },
    soundtrack: {
      durationMs: clip.durationMs,
      speech:
        format === 'mp4' && speech && !speech.isSilent ? { audio: speech.audio, startMs } : null,
      music: format === 'mp4' ? music : null,
    },
  };
}

export function hasSound({ speech, music }: ClipWithSound['soundtrack']): boolean {
  return speech !== null || music !== null;
}
