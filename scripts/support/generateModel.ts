import { createHash } from 'node:crypto';
import { generatePortraitModel } from '../../src/services/model/portraitJobs';
import type { FaceFit } from '../../src/types/layout';
import type { MediaWorker } from '../../src/types/mediaWorker';
import type { GeneratedModel } from '../../src/types/model';
import type { PortraitInput } from '../../src/types/parsing';

/** Generates the model of `photo`. Consecutive calls for one photo parse it once. */
export function generateModel(
  mediaWorker: Pick<MediaWorker, 'generateModel'>,
  { photo, source = null, fit }: Partial<PortraitInput> & { photo: string; fit: FaceFit },
): Promise<GeneratedModel> {
  return generatePortraitModel(mediaWorker, {
    photoKey: `${createHash('sha1').update(photo).digest('hex')}/${source !== null}`,
    readPortrait: async () => ({ photo, source }),
    fit,
  });
}
