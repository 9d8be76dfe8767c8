import { ATLAS_SIZE } from '../../../constants/headSpace';
import type { Point } from '../../../types/layout';
import type { Rgb } from '../../../types/model';
import { clamp, lerp, smoothstep } from '../../math';
import {
  ARCH_HEIGHT,
  listEdgeVertices,
  ROOT_DIRECTIONS,
  type ArchName,
} from '../../mesh/dentalArches';
import { FEATURE_TILES, TILE_PADDING, type AtlasTile } from '../../mesh/featureTiles';
import type { HeadAsset } from '../../mesh/headAsset';
import { computeLuma } from '../../raster/image';
import { packPixel } from '../../raster/packedPixels';
import type { Atlas } from '../texture/atlas';
import type { OwnTeeth } from './fitTeeth';
import { getLowerY, getUpperY, type ViewSampler } from './opening';
import { mixColor, paintTile, scaleColor } from './tilePainter';

/** The generic mouth is painted for a photo with these sRGB values. */
const REFERENCE_LIGHT = {
  scleraColor: [196, 184, 178],
  enamelColor: [236, 224, 207],
  lipLuma: 150,
  dimWarmth: 0.1,
  exposureRange: { min: 0.4, max: 1.04 },
  /** Difference between the redness of the lips and of the sclera, below which a photo is monochrome. */
  rednessRange: { min: 0.03, max: 0.14 },
};

/** Lengths are in view space units. */
const PROJECTION = {
  /** The band along the lips that is not sampled, because the outline is imprecise. */
  lipMargin: 0.007,
  /** The distance behind a lip over which the photo fades to the generic teeth. */
  fadeDistance: 0.03,
  /** The opening's height below which a column is too near the corner to show teeth. */
  minOpeningHeight: 0.02,
  /** Brightness of the generic teeth there, which lie in the photo's deepest shadow. */
  cornerShade: 0.65,
};

export interface MouthLight {
  scleraColor: Rgb;
  lipColor: Rgb;
}

function computeRedness(color: Rgb): number {
  return (color[0] - color[1]) / (computeLuma(...color) + 8);
}

interface ColorTransfer {
  gains: number[];
  saturation: number;
}

/** Returns the photo's exposure, colour cast and saturation relative to those of the generic mouth. */
function measureColorTransfer(
  { scleraColor, lipColor }: MouthLight,
  ownTeeth: OwnTeeth | null,
): ColorTransfer {
  const { exposureRange, rednessRange } = REFERENCE_LIGHT;
  const white = ownTeeth?.enamelColor ?? scleraColor;
  const referenceWhite = (
    ownTeeth ? REFERENCE_LIGHT.enamelColor : REFERENCE_LIGHT.scleraColor
  ) as Rgb;
  const whiteLuma = computeLuma(...white) + 1;
  const whiteRatio = whiteLuma / computeLuma(...referenceWhite);
  // The brow or a lens can shade the eyes, and lips vary, so each gives only a lower bound.
  const minExposure = Math.max(whiteRatio, computeLuma(...lipColor) / REFERENCE_LIGHT.lipLuma);
  const exposure = ownTeeth
    ? whiteRatio
    : clamp(Math.sqrt(minExposure), exposureRange.min, exposureRange.max);
  const saturation = smoothstep(
    rednessRange.min,
    rednessRange.max,
    computeRedness(lipColor) - Math.min(0.15, computeRedness(scleraColor)),
  );
  // A dim sclera is mostly tinted by the lids and the lashes, not by the light.
  const castWeight = ownTeeth ? 1 : 0.35 * smoothstep(0.45, 0.9, whiteRatio);
  const gains = white.map((value, channel) => {
    // Dim enamel reads as grey unless it is also warmer.
    const warmth = ownTeeth ? 1 : exposure ** (REFERENCE_LIGHT.dimWarmth * (channel - 1));
    const colorCast = clamp((value + 1) / referenceWhite[channel] / whiteRatio, 0.75, 1.25);
    return (
      exposure * lerp((value + 1) / whiteLuma, warmth * lerp(1, colorCast, castWeight), saturation)
    );
  });
  return { gains, saturation };
}

function transferColors(
  { pixels }: Atlas,
  tile: AtlasTile,
  { gains, saturation }: ColorTransfer,
): void {
  for (let row = tile.top; row < tile.top + tile.height; row++) {
    const start = row * ATLAS_SIZE + tile.left;
    for (let texel = start; texel < start + tile.width; texel++) {
      const red = pixels[texel] & 255;
      const green = (pixels[texel] >> 8) & 255;
      const blue = (pixels[texel] >> 16) & 255;
      const grey = (1 - saturation) * computeLuma(red, green, blue);
      pixels[texel] = packPixel(
        gains[0] * (grey + saturation * red),
        gains[1] * (grey + saturation * green),
        gains[2] * (grey + saturation * blue),
      );
    }
  }
}

/** Projects the photo onto the tile of `arch`, whose biting edge is at `edge` in view space. */
function projectArch(
  atlas: Atlas,
  asset: HeadAsset,
  sampleView: ViewSampler,
  { opening }: OwnTeeth,
  arch: ArchName,
  edge: Point[],
): void {
  const tile = FEATURE_TILES[`${arch}Teeth`];
  const vertexColumns = listEdgeVertices(asset, arch).map(
    (vertex) => asset.uvs[2 * vertex] * ATLAS_SIZE - tile.left - 0.5,
  );
  const columns = Array.from({ length: tile.width }, (_, column) => {
    const index = clamp(
      vertexColumns.findLastIndex((vertexColumn) => vertexColumn <= column),
      0,
      edge.length - 2,
    );
    const span = vertexColumns[index + 1] - vertexColumns[index];
    const ratio = clamp((column - vertexColumns[index]) / span, 0, 1);
    const x = lerp(edge[index].x, edge[index + 1].x, ratio);
    const [lowerY, upperY] = [getLowerY(opening, x), getUpperY(opening, x)];
    // Teeth that the camera sees edge-on would be painted with a few stretched pixels.
    const facingWeight = smoothstep(
      0.1,
      0.35,
      (Math.abs(edge[index + 1].x - edge[index].x) * tile.width) / span,
    );
    return {
      x,
      edgeY: lerp(edge[index].y, edge[index + 1].y, ratio),
      minY: lowerY + PROJECTION.lipMargin,
      maxY: upperY - PROJECTION.lipMargin,
      weight: facingWeight * smoothstep(0.5, 1.5, (upperY - lowerY) / PROJECTION.minOpeningHeight),
    };
  });
  const sample = new Float64Array(3);
  paintTile(atlas, tile, (u, v, color) => {
    const { x, edgeY, minY, maxY, weight } =
      columns[Math.floor(u * (tile.width - 2 * TILE_PADDING) + TILE_PADDING)];
    const y = edgeY + ROOT_DIRECTIONS[arch] * Math.max(0.02, v) * ARCH_HEIGHT;
    const visibleY = clamp(y, minY, maxY);
    const photoWeight =
      weight * smoothstep(PROJECTION.fadeDistance, PROJECTION.lipMargin, Math.abs(y - visibleY));
    scaleColor(color, lerp(PROJECTION.cornerShade, 1, weight));
    if (photoWeight === 0) return;
    sampleView(x, visibleY, sample);
    mixColor(color, sample, photoWeight);
  });
}

/** Lights the generic mouth like the photo, and paints the person's own teeth over it. */
export function paintMouth(
  atlas: Atlas,
  asset: HeadAsset,
  sampleView: ViewSampler,
  light: MouthLight,
  ownTeeth: OwnTeeth | null,
): void {
  const transfer = measureColorTransfer(light, ownTeeth);
  for (const name of ['upperTeeth', 'lowerTeeth', 'tongue', 'cavity'] as const) {
    transferColors(atlas, FEATURE_TILES[name], transfer);
  }
  for (const arch of ['upper', 'lower'] as const) {
    const edge = ownTeeth?.edges[arch];
    if (edge) projectArch(atlas, asset, sampleView, ownTeeth, arch, edge);
  }
}
