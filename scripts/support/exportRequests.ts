import { exportBackgrounds } from '../../src/constants/theme';
import { createExportTimeline } from '../../src/core/export/timeline';
import { DEFAULT_APPEARANCE } from '../../src/core/projects/appearance';
import { createSpeechTrack } from '../../src/core/speech/speechTrack';
import { DEFAULT_FACE_FIT } from '../../src/data/defaultFace';
import { SPEECH_PHRASES } from '../../src/data/speechPhrases';
import type { HeadAppearance } from '../../src/types/appearance';
import type { VideoRequest } from '../../src/types/exportJobs';
import type { HeadDescription } from '../../src/types/head';
import type { MediaWorker } from '../../src/types/mediaWorker';
import { nodeAssets } from './nodeAssets';
import { generateModel } from './generateModel';

/** Generates the head of the default face. */
export async function generateDefaultHead(
  mediaWorker: Pick<MediaWorker, 'generateModel'>,
  changes: Partial<HeadAppearance> = {},
): Promise<HeadDescription> {
  const photo = await nodeAssets.readAsset('default_face');
  const { mesh, texture, hairTexture } = await generateModel(mediaWorker, {
    photo,
    fit: DEFAULT_FACE_FIT,
  });
  const appearance = {
    ...DEFAULT_APPEARANCE,
    ...changes,
  };
  return { mesh, texture, hairTexture, appearance };
}

/** Returns a clip in which `head` says the first bundled phrase, then smiles and winks. */
export async function createVideoRequest(
  head: HeadDescription,
  durationS: number,
): Promise<VideoRequest> {
  const [phrase] = SPEECH_PHRASES;
  const timeline = createExportTimeline(
    {
      hasMorph: false,
      speechTrack: createSpeechTrack(phrase),
      expressionIds: ['happiness'],
      hasWink: true,
    },
    1000 * durationS,
  );
  const data = await nodeAssets.readAsset(phrase.audioFile);
  return {
    head,
    timeline,
    durationS,
    background: exportBackgrounds[0].color,
    speech: {
      audio: { data, format: 'mp3', effect: 'normal' },
      startMs: timeline.tracks[0].startMs,
    },
  };
}
