import { readPackageFile, type BinaryDeclarations } from '../packageFiles';

export const exportBinaries: BinaryDeclarations = {
  // It contains LGPL code, so it ships as a separate, unmodified, replaceable file.
  aac_encoder: () =>
    readPackageFile('@mediabunny/aac-encoder/dist/bundles/mediabunny-aac-encoder.min.js'),
  h264_encoder: () => readPackageFile('h264-mp4-encoder/embuild/dist/h264-mp4-encoder.web.js'),
};
