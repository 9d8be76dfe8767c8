// Rasterises assets/icons/logo.svg into the app's icons.
import sharp from 'sharp';
import { colors } from '../../../src/constants/theme';

const ICONS = [
  // The App Store rejects an icon with an alpha channel.
  { name: 'app_icon', size: 1024, margin: 150, isOpaque: true },
  // Android masks everything outside the central 61% of an adaptive icon.
  { name: 'adaptive_icon', size: 1024, margin: 260, isOpaque: false },
  { name: 'splash_icon', size: 512, margin: 40, isOpaque: false },
  { name: 'favicon', size: 48, margin: 0, isOpaque: false },
];

for (const { name, size, margin, isOpaque } of ICONS) {
  const background = isOpaque ? colors.background : 'transparent';
  void sharp('assets/icons/logo.svg')
    .resize(size - 2 * margin)
    .flatten(isOpaque && { background })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background })
    .toFile(`assets/icons/${name}.png`);
}
