import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { colors } from '../../src/constants/theme';
import { createOutlinePath } from '../../src/core/layout/outline';
import type { FeatureLayout } from '../../src/types/layout';

const CELL_SIZE = 256;
const ROW_WIDTH = 15 * CELL_SIZE;
/** A JPEG is at most 65,535 px high; further rows continue in a new column. */
const MAX_ROW_COUNT = 250;

function createOverlay(label: string, layout: FeatureLayout): Buffer {
  const pathData = layout
    .map(({ groupId, points }) =>
      createOutlinePath({
        groupId,
        points: points.map(({ x, y }) => ({ x: x * CELL_SIZE, y: y * CELL_SIZE })),
      }),
    )
    .join('');
  const text = label.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
  return Buffer.from(`<svg width="${CELL_SIZE}" height="${CELL_SIZE}">
    <path d="${pathData}" fill="none" stroke="${colors.success}" stroke-width="0.8"/>
    <rect width="100%" height="16" fill="${colors.backdrop}"/>
    <text x="4" y="12" font-family="sans-serif" font-size="11" fill="${colors.text}">${text}</text>
  </svg>`);
}

function composeImages(width: number, height: number, images: OverlayOptions[]): Sharp {
  return sharp({
    create: { width, height, channels: 3, background: colors.background },
    limitInputPixels: false,
  }).composite(images);
}

/** Returns one PNG row: `photo` with its outlines and `label`, then `renders`. */
export async function createSheetRow(
  label: string,
  photo: Buffer,
  layout: FeatureLayout,
  renders: Buffer[],
): Promise<Buffer> {
  const cells = await Promise.all(
    [photo, ...renders].map(async (image, index) => ({
      input: await sharp(image).resize(CELL_SIZE).png().toBuffer(),
      left: index * CELL_SIZE,
      top: 0,
    })),
  );
  const overlay = { input: createOverlay(label, layout), left: 0, top: 0 };
  return composeImages(ROW_WIDTH, CELL_SIZE, [...cells, overlay])
    .png()
    .toBuffer();
}

export async function writeContactSheet(rows: Buffer[], filePath: string): Promise<void> {
  const images = rows.map((input, index) => ({
    input,
    left: Math.floor(index / MAX_ROW_COUNT) * ROW_WIDTH,
    top: (index % MAX_ROW_COUNT) * CELL_SIZE,
  }));
  const width = Math.ceil(rows.length / MAX_ROW_COUNT) * ROW_WIDTH;
  const height = Math.min(rows.length, MAX_ROW_COUNT) * CELL_SIZE;
  await composeImages(width, height, images)
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toFile(filePath);
}
