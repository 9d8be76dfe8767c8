import type { JobHandlers } from '../../types/mediaWorker';
import type { ParsingJobs } from '../../types/parsing';
import { palmModel } from './findHands';
import { cacheParsedPhoto, getParsedPhoto } from './parsedPhotoCache';
import { parsePortrait, segmentationModel } from './parsePortrait';

export const parsingJobs: JobHandlers<ParsingJobs> = {
  async warmUpParsing() {
    await Promise.all([segmentationModel.compile(), palmModel.compile()]);
  },
  async parsePhoto({ photoKey, portrait }, { signal }) {
    await (getParsedPhoto(photoKey) ?? cacheParsedPhoto(photoKey, parsePortrait(portrait, signal)));
  },
};
