import type { EyeSide } from '../../../types/animation';
import { clamp, smoothstep } from '../../math';
import { SIDE_SUFFIXES } from '../../mesh/eyeballs';
import type { HeadAsset } from '../../mesh/headAsset';
import { ASSET_TARGET_NAMES, getTargetEntries } from '../../mesh/morphEntries';
import { RELIEF_TILES, type ReliefEye } from '../../mesh/reliefModel';
import { blurField } from '../../raster/blur';
import { createField, extendFields } from '../../raster/field';
import { computeLuma, type RgbaImage } from '../../raster/image';
import { createFieldImage } from '../../raster/imageFields';
import { computeSignedDistances } from '../../raster/signedDistance';
import { computeQuantile } from '../../statistics';
import { createEyeOpening } from '../features/measureEye';
import { createViewSampler, getLowerY, getUpperY, type Opening } from '../features/opening';
import { getControlIndex } from '../shape/controls';
import { describeOpening } from './reliefMouth';
import type { ReliefSubject } from './reliefSubject';

/** Lengths are in view space units. */
const LIDS = {
  tileSize: RELIEF_TILES.leftLid.width,
  /** Half the tile's side, relative to the eye's longer side. */
  tileRatio: 1,
  personLashHeight: 0.026,
  /** The dark rim of a character's eye, relative to the eye's longer side. */
  characterRimRatio: 0.1,
  /** The margin that is repainted around the eye, and the feather beyond it, in lash heights. */
  marginRatio: 0.4,
  featherRatio: 0.9,
  /** Luma relative to the surroundings' median, between which a pixel comes to count as skin. */
  minSkinLumaRamp: [0.55, 0.8],
  /** Copied detail is limited to this multiple of its median, so that no line or rim comes along. */
  maxDetailRatio: 2.5,
  /** A round eye closes this far above its lowest point, as a share of its height. */
  characterClosureRise: 0.2,
  /** A picture has nothing behind its lids, so a wide eye is magnified, by at most this fraction. */
  maxWidening: 0.2,
} as const;

/** Returns the generic lids' travel towards each other per target, as a share of their distance. */
function measureLidTravels(
  asset: HeadAsset,
  side: EyeSide,
  closureRise: number,
): ReliefEye['lidTravels'] {
  const [lower, upper] = [6, 2].map(
    (index) => asset.controlIndices[getControlIndex(side === 'left' ? 'eyeL' : 'eyeR', index)],
  );
  const height = asset.positions[3 * upper + 1] - asset.positions[3 * lower + 1];
  const listRises = (vertex: number): number[] =>
    ASSET_TARGET_NAMES.map((name) => {
      const { vertices, deltas } = getTargetEntries(asset, asset.morphDeltas, name);
      const entry = name.startsWith('eye') ? vertices.indexOf(vertex) : -1;
      const rise = name === `eyeBlink${SIDE_SUFFIXES[side]}` ? closureRise : 0;
      return entry < 0 ? 0 : deltas[3 * entry + 1] / height + rise;
    });
  return [listRises(lower), listRises(upper).map((rise) => -rise)];
}

/** Returns the picture around `opening` with the eye replaced by the colour and grain beside it. */
function paintLid(
  { parsed, shape, isCharacter }: ReliefSubject,
  opening: Opening,
  { tile: [centerX, centerY, halfSize], lashHeight }: ReliefEye,
): RgbaImage {
  const { tileSize: size } = LIDS;
  const cellSize = (2 * halfSize) / size;
  const sampleView = createViewSampler(parsed.photo, shape.camera);
  const channels = [0, 1, 2].map(() => new Float32Array(size * size));
  const color = new Float64Array(3);
  const eyeMask = createField(size, (cell, column, row) => {
    const x = centerX - halfSize + (column + 0.5) * cellSize;
    const y = centerY + halfSize - (row + 0.5) * cellSize;
    sampleView(x, y, color);
    for (let channel = 0; channel < 3; channel++) channels[channel][cell] = color[channel] / 255;
    const isInColumn = x > opening.minX && x < opening.maxX;
    const topY = getUpperY(opening, x) + (isCharacter ? 0 : lashHeight / 2);
    return Number(isInColumn && y > getLowerY(opening, x) - cellSize && y < topY);
  });
  const insets = computeSignedDistances(eyeMask);
  const margin = ((isCharacter ? 1 : LIDS.marginRatio) * lashHeight) / cellSize;
  const reach = margin + (LIDS.featherRatio * lashHeight) / cellSize;

  const lumas = createField(size, (cell) =>
    computeLuma(channels[0][cell], channels[1][cell], channels[2][cell]),
  );
  const ringLumas = lumas.filter((_, cell) => insets[cell] < -margin && insets[cell] > -2 * reach);
  const skinLuma = computeQuantile([0, ...ringLumas], 0.55);
  const weights = createField(size, (cell) =>
    insets[cell] > -margin
      ? 0
      : smoothstep(...LIDS.minSkinLumaRamp, (lumas[cell] + 0.02) / (skinLuma + 0.02)),
  );
  const bases = extendFields(channels, weights, 3);

  const meanLumas = blurField(lumas, 3, 2);
  const details = createField(
    size,
    (cell) => (lumas[cell] - meanLumas[cell]) / (meanLumas[cell] + 0.05),
  );
  const maxDetail =
    LIDS.maxDetailRatio *
    computeQuantile(details.filter((_, cell) => cell % 7 === 0).map(Math.abs), 0.5);
  // Fur comes from the forehead and skin from the cheek, since a person's brow is in the way.
  const bandHeight = size / 4;
  const getDetail = (column: number, row: number): number => {
    const bandRow = Math.abs((row % (2 * bandHeight)) - bandHeight);
    const cell = (isCharacter ? bandRow : size - 1 - bandRow) * size + column;
    return clamp(details[cell], -maxDetail, maxDetail);
  };
  return createFieldImage(
    channels.map((channel, index) =>
      createField(size, (cell, column, row) => {
        const lid = bases[index][cell] * (1 + getDetail(column, row));
        return channel[cell] + (lid - channel[cell]) * smoothstep(-reach, -margin, insets[cell]);
      }),
    ),
  );
}

/** Returns one eye and its lid tile. */
export function createReliefEye(
  subject: ReliefSubject,
  side: EyeSide,
): { eye: ReliefEye; lid: RgbaImage } {
  const { asset, shape, isCharacter } = subject;
  const opening = createEyeOpening(shape.viewPoints, side === 'left' ? 'eyeL' : 'eyeR');
  const { minX, maxX, minY, maxY } = opening;
  const eyeSize = Math.max(maxX - minX, maxY - minY, 0.05);
  const eye: ReliefEye = {
    ...describeOpening(opening),
    tile: [(minX + maxX) / 2, (minY + maxY) / 2, LIDS.tileRatio * eyeSize],
    lashHeight: isCharacter ? LIDS.characterRimRatio * eyeSize : LIDS.personLashHeight,
    maxWidening: subject.hasSpectacles ? 0 : LIDS.maxWidening,
    lidTravels: measureLidTravels(asset, side, isCharacter ? LIDS.characterClosureRise : 0),
  };
  return { eye, lid: paintLid(subject, opening, eye) };
}
