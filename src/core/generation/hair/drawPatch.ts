import { clamp } from '../../math';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { createRandom } from '../../random';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import { blendPixels, packPixel } from '../../raster/packedPixels';
import type { Exemplar } from './exemplars';
import { HAIR } from './hairParameters';

/** A block of the photo tile is 2 to this power texels wide. */
const BLOCK_SHIFT = 2;
const BLOCK_COUNT = HAIR_TILE_SIZE >> BLOCK_SHIFT;
const GRAIN_COUNT = 4096;
/** The offset in `GRAIN` between adjacent strands. Its fraction staggers their ends. */
const GRAIN_STRIDE = 97.618;

/** Uniform noise with a standard deviation of 1. */
const GRAIN = Float32Array.from({ length: GRAIN_COUNT }, createRandom(2)).map(
  (value) => Math.sqrt(12) * (value - 0.5),
);

export interface PatchStyle {
  exemplar: Exemplar;
  /** The share of the area that is translucent. */
  feather: number;
  /** Replaces the exemplar's mean colour. */
  color: number[];
  /** Scales the exemplar's deviations from its mean colour. */
  detailGain: number;
  /** See `Material`. */
  sheenWeight: number;
  /** The added noise: its deviation in 8-bit levels, its cells per half extent, and its phase in [0, 1). */
  grainLevel: number;
  grainLength: number;
  grainWidth: number;
  grainOffset: number;
}

/** An ellipse of the quilt whose long axis points at the tile's centre. */
export interface Patch {
  style: PatchStyle;
  azimuth: number;
  /** From the tile's centre, in texels. */
  distance: number;
  /** In texels. */
  halfLength: number;
  halfWidth: number;
  /** In head space units. A negative width mirrors the exemplar. */
  sourceHalfLength: number;
  sourceHalfWidth: number;
}

interface PatchSource {
  /** The photo tile, and its texels per head space unit. */
  colors: Int32Array;
  scale: number;
  /** Per block, the reciprocal of the green channel's local mean. */
  inverseMeans: Float32Array;
}

/** `radius` is that of the local means, in head space units. */
export function createPatchSource(
  { colors, scale }: Omit<PatchSource, 'inverseMeans'>,
  radius: number,
): PatchSource {
  const greens = createField(
    BLOCK_COUNT,
    (_, column, row) => (colors[(row * HAIR_TILE_SIZE + column) << BLOCK_SHIFT] >> 8) & 255,
  );
  const means = blurField(greens, Math.max(1, (radius * scale) >> BLOCK_SHIFT), 2);
  return { colors, scale, inverseMeans: means.map((mean) => 1 / (mean + HAIR.quilt.noiseLevel)) };
}

/** Blends `patch` over `quilt`. Its bright strands reach further than its dark ones. */
export function drawPatch(
  quilt: Int32Array,
  { colors, scale, inverseMeans }: PatchSource,
  patch: Patch,
): void {
  const { style, halfLength, halfWidth } = patch;
  const { exemplar, detailGain, color, sheenWeight, grainLevel, grainLength, grainWidth } = style;
  const size = HAIR_TILE_SIZE;
  const [sine, cosine] = [Math.sin(patch.azimuth), Math.cos(patch.azimuth)];
  const [centerX, centerY] = [size / 2 + sine * patch.distance, size / 2 + cosine * patch.distance];
  // These map an offset in the quilt to the unit disc, and that to texels of the source.
  const [alongX, alongY] = [sine / halfLength, cosine / halfLength];
  const [acrossX, acrossY] = [cosine / halfWidth, -sine / halfWidth];
  const [axisX, axisY] = [Math.cos(exemplar.angle), Math.sin(exemplar.angle)];
  const sourceLength = scale * Math.min(patch.sourceHalfLength, exemplar.halfLength);
  const sourceWidth = scale * patch.sourceHalfWidth;
  const [lengthX, lengthY] = [sourceLength * axisX, sourceLength * axisY];
  const [widthX, widthY] = [sourceWidth * axisY, -sourceWidth * axisX];
  const [sourceX, sourceY] = [exemplar.texelX, exemplar.texelY];
  const meanGreen = exemplar.color[1];
  // Detail is a change of brightness, plus the source's deviation from its mean hue.
  const [redRatio, , blueRatio] = color.map((value) => (value + 1) / (color[1] + 1));
  const [sourceRedRatio, , sourceBlueRatio] = exemplar.color.map(
    (value) => (value + 1) / (meanGreen + 1),
  );
  const hueGain = detailGain * (1 - sheenWeight);
  const compression = sheenWeight * HAIR.quilt.highlightCompression;
  const reliefScale =
    HAIR.quilt.reliefWeight / (exemplar.contrast + HAIR.quilt.noiseLevel) / style.feather;
  const reliefOffset = 1 / style.feather - reliefScale * exemplar.color[1];

  const highlightLevel = exemplar.color[1] + exemplar.contrast;
  const flatLevel = sheenWeight * (exemplar.color[1] + HAIR.quilt.noiseLevel);
  const grainStart = GRAIN_COUNT * (1 + style.grainOffset);

  const extentY = Math.hypot(cosine * halfLength, sine * halfWidth);
  const squaredStep = alongX * alongX + acrossX * acrossX;
  const shear = (alongX * alongY + acrossX * acrossY) / squaredStep;
  const bottom = Math.min(size, centerY + extentY);
  for (let row = Math.max(0, Math.ceil(centerY - extentY)); row < bottom; row++) {
    const offsetY = row - centerY;
    const halfSpan = Math.sqrt((1 - (offsetY / extentY) ** 2) / squaredStep);
    const left = Math.max(0, Math.ceil(centerX - shear * offsetY - halfSpan));
    const end = row * size + Math.min(size, Math.ceil(centerX - shear * offsetY + halfSpan));
    let along = (left - centerX) * alongX + offsetY * alongY;
    let across = (left - centerX) * acrossX + offsetY * acrossY;
    for (let texel = row * size + left; texel < end; texel++, along += alongX, across += acrossX) {
      const x = clamp((sourceX + along * lengthX + across * widthX) | 0, 0, size - 1);
      const y = clamp((sourceY + along * lengthY + across * widthY) | 0, 0, size - 1);
      const pixel = colors[y * size + x];
      const block = (y >> BLOCK_SHIFT) * BLOCK_COUNT + (x >> BLOCK_SHIFT);
      const sourceGreen = (pixel >> 8) & 255;
      const green = sourceGreen * (1 - sheenWeight + flatLevel * inverseMeans[block]);
      const strand = ((across + 1) * grainWidth) | 0;
      const grain =
        grainLevel *
        GRAIN[(grainStart + strand * GRAIN_STRIDE + along * grainLength) & (GRAIN_COUNT - 1)];
      const margin = 1 - along * along - across * across;
      const opacity = clamp(margin * (reliefOffset + green * reliefScale), margin, 1);
      const excess = green > highlightLevel ? compression * (green - highlightLevel) : 0;
      const level = color[1] + grain + detailGain * (green - excess - meanGreen);
      const result = packPixel(
        redRatio * level + hueGain * ((pixel & 255) - sourceRedRatio * sourceGreen),
        level,
        blueRatio * level + hueGain * (((pixel >> 16) & 255) - sourceBlueRatio * sourceGreen),
      );
      quilt[texel] = blendPixels(quilt[texel], result, (256 * opacity) | 0);
    }
  }
}
