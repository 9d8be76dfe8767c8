import { FONT_SUBSETS, FONTS } from '../../../src/data/export/textStyles';
import { readPackageFile, type BinaryDeclarations } from '../packageFiles';

const fontBinaries = Object.entries(FONTS).flatMap(([fontId, { packageName, weight }]) =>
  FONT_SUBSETS.map((subset) => {
    const fileName = `${packageName}-${subset.replace('_', '-')}-${weight}-normal.woff2`;
    return [
      `font_${fontId}_${subset}`,
      () => readPackageFile(`@fontsource/${packageName}/files/${fileName}`),
    ];
  }),
);

export const exportBinaries: BinaryDeclarations = {
  // It contains LGPL code, so it ships as a separate, unmodified, replaceable file.
  aac_encoder: () =>
    readPackageFile('@mediabunny/aac-encoder/dist/bundles/mediabunny-aac-encoder.min.js'),
  h264_encoder: () => readPackageFile('h264-mp4-encoder/embuild/dist/h264-mp4-encoder.web.js'),
  ...Object.fromEntries(fontBinaries),
};
