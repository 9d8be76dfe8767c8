import { getClipContent, type ExportSelection } from '../../core/export/exportOptions';
import { createPictureShot } from '../../core/export/pictureShot';
import { createExportTimeline } from '../../core/export/timeline';
import { createSpeechTrack } from '../../core/speech/speechTrack';
import type { ExportRequest } from '../../types/exportJobs';
import type { ProjectRecord } from '../../types/project';
import type { Services } from '../../types/services';
import { readHeadDescription } from '../model/headDescription';
import { loadSpeech } from '../speech/loadSpeech';

/** Reads the model and the audio that the media worker needs to export `selection`. */
export async function createExportRequest(
  services: Pick<Services, 'storage' | 'assetReader'>,
  record: ProjectRecord,
  selection: ExportSelection,
): Promise<ExportRequest> {
  const { options, speechClip } = selection;
  const { format, durationS, background, glassesOn } = options;
  const head = await readHeadDescription(services.storage, record, {
    ...record.project,
    glassesOn,
  });
  if (format === 'glb') return { format, head };
  if (format === 'png') {
    const shot = createPictureShot(options.picturePose);
    return { format, head, shot, background: options.isTransparent ? null : background };
  }

  const speech = speechClip && (await loadSpeech(services, speechClip));
  const content = {
    ...getClipContent(selection),
    speechTrack: speech && createSpeechTrack(speech),
  };
  const timeline = createExportTimeline(content, 1000 * durationS);
  const clip = { head, timeline, durationS, background };
  if (format === 'gif') return { format, ...clip };
  const speechTrack = timeline.tracks.find(({ kind }) => kind === 'speech');
  if (!speech || !speechTrack) return { format, ...clip, speech: null };
  return { format, ...clip, speech: { audio: speech.audio, startMs: speechTrack.startMs } };
}
