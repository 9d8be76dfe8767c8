import { createHash } from 'node:crypto';
import { generatePortraitModel } from '../../src/services/model/portraitJobs';
import type { FaceFit } from '../../src/types/layout';
import type { MediaWorker } from '../../src/types/mediaWorker';
import type { GeneratedModel } from '../../src/types/model';
import type { PortraitInput } from '../../src/types/parsing';

type ModelInput = Partial<PortraitInput> & { photo: string; fit: FaceFit };

function createPhotoKey({ photo, source = null }: ModelInput): string {
  return `${createHash('sha1').update(photo).digest('hex')}/${source !== null}`;
}

export function generateRelief(
  mediaWorker: Pick<MediaWorker, 'generateRelief'>,
  input: ModelInput,
): Promise<GeneratedModel> {
  const { photo, source = null, fit } = input;
  return mediaWorker.generateRelief({
    photoKey: createPhotoKey(input),
    portrait: { photo, source },
    fit,
  });
}

/** Generates the model of `photo`. Consecutive calls for one photo parse it once. */
export function generateModel(
  mediaWorker: Pick<MediaWorker, 'generateModel' | 'generateRelief'>,
  input: ModelInput,
): Promise<GeneratedModel> {
  const { photo, source = null, fit } = input;
  if (fit.isCharacter) return generateRelief(mediaWorker, input);
  return generatePortraitModel(mediaWorker, {
    photoKey: createPhotoKey(input),
    readPortrait: async () => ({ photo, source }),
    fit,
  });
}
