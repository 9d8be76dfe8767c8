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
import { FEATURE_TILES, TILE_PADDING } from '../../mesh/featureTiles';
import type { HeadAsset } from '../../mesh/headAsset';
import { computeLuma } from '../../raster/image';
import type { Atlas } from '../texture/atlas';
import type { OwnTeeth } from './fitTeeth';
import { getLowerY, getUpperY, type ViewSampler } from './opening';
import { mixColor, paintTile } from './tilePainter';

/** The generic mouth is painted for a photo with these sRGB values. */
const REFERENCE_LIGHT = {
  scleraColor: [196, 184, 178],
  enamelColor: [236, 224, 207],
  lipLuma: 150,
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
};

export interface MouthLight {
  scleraColor: Rgb;
  lipColor: Rgb;
}

function computeRedness(color: Rgb): number {
  return (color[0] - color[1]) / (computeLuma(...color) + 8);
}

/** Returns the function that gives a colour of the generic mouth the photo's exposure, cast and saturation. */
function createColorTransfer(
  { scleraColor, lipColor }: MouthLight,
  ownTeeth: OwnTeeth | null,
): (color: Float64Array) => void {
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
    : clamp(minExposure ** 0.7, exposureRange.min, exposureRange.max);
  const saturation = smoothstep(
    rednessRange.min,
    rednessRange.max,
    computeRedness(lipColor) - Math.min(0.15, computeRedness(scleraColor)),
  );
  // A dim sclera is mostly tinted by the lids and the lashes, not by the light.
  const castWeight = ownTeeth ? 1 : 0.35 * smoothstep(0.45, 0.9, whiteRatio);
  const gains = white.map((value, channel) => {
    const colorCast = clamp((value + 1) / referenceWhite[channel] / whiteRatio, 0.75, 1.25);
    return exposure * lerp((value + 1) / whiteLuma, lerp(1, colorCast, castWeight), saturation);
  });
  return (color) => {
    const luma = computeLuma(color[0], color[1], color[2]);
    for (let channel = 0; channel < 3; channel++)
      color[channel] = gains[channel] * lerp(luma, color[channel], saturation);
  };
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
  const transferColor = createColorTransfer(light, ownTeeth);
  for (const name of ['upperTeeth', 'lowerTeeth', 'tongue', 'cavity'] as const) {
    paintTile(atlas, FEATURE_TILES[name], (_u, _v, color) => transferColor(color));
  }
  for (const arch of ['upper', 'lower'] as const) {
    const edge = ownTeeth?.edges[arch];
    if (edge) projectArch(atlas, asset, sampleView, ownTeeth, arch, edge);
  }
}
