import { createClip } from '../../src/core/export/createClip';
import {
  applyOptionChanges,
  createInitialOptions,
  getOutputFormat,
} from '../../src/core/export/exportOptions';
import { DEFAULT_APPEARANCE } from '../../src/core/projects/appearance';
import { DEFAULT_FACE_FIT } from '../../src/data/defaultFace';
import { getBundledClip } from '../../src/data/speechPhrases';
import type { HeadAppearance } from '../../src/types/appearance';
import type { Backdrop } from '../../src/types/clip';
import type { ExportOptions } from '../../src/types/export';
import type { ExportRequest } from '../../src/types/exportJobs';
import type { HeadDescription } from '../../src/types/head';
import type { MediaWorker } from '../../src/types/mediaWorker';
import type { Speech } from '../../src/types/speech';
import { nodeAssets } from './nodeAssets';
import { generateModel } from './generateModel';

/** Generates the head of the default face. */
export async function generateDefaultHead(
  mediaWorker: Pick<MediaWorker, 'generateModel' | 'generateRelief'>,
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

/** Returns the request of the Export screen's initial selection after `changes`. */
export async function createExportRequest(
  head: HeadDescription,
  changes: Partial<ExportOptions> = {},
  ownSpeech?: Speech,
): Promise<ExportRequest> {
  const phrase = getBundledClip(changes.greetingId ?? 'hello', 'female');
  const data = await nodeAssets.readAsset(phrase.audioFile);
  const speech: Speech = ownSpeech ?? {
    ...phrase,
    audio: { data, format: 'mp3', effect: 'normal' },
  };
  const scene = { glassesOn: head.appearance.glassesOn };
  const options = {
    ...applyOptionChanges(createInitialOptions(phrase, scene), changes),
    ...changes,
  };
  const sources = { speech, backdrop: options.backdrop as Backdrop, accessories: head.appearance };
  return {
    format: options.format,
    head,
    output: getOutputFormat(options),
    ...createClip(options, sources),
  };
}

export function truncateRequest(request: ExportRequest, durationMs: number): ExportRequest {
  const { clip, soundtrack } = request;
  return { ...request, clip: { ...clip, durationMs }, soundtrack: { ...soundtrack, durationMs } };
}
