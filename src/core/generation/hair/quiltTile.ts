import { applyRamp, clamp, lerp } from '../../math';
import { CHART_CELL_SIZE, getChartColumn, getChartPoint, getChartRow } from '../../mesh/headChart';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { createRandom } from '../../random';
import { sampleField } from '../../raster/field';
import { blendPixels, packPixel, samplePixels } from '../../raster/packedPixels';
import type { Point3 } from '../shape/controls';
import { HAIR_ROW_COUNT } from './bodySurface';
import type { Exemplar, Material } from './exemplars';
import { HAIR } from './hairParameters';
import { computeMean } from '../../raster/profile';

// The quilt is an azimuthal map of the head chart about the crown. It has no seam, and hair that
// grows away from the crown runs along its radii.

const { quilt: QUILT } = HAIR;
const CENTER = HAIR_TILE_SIZE / 2;

export interface QuiltLayout {
  /** `HairChart.radii`, which give the size of a texel on the surface. */
  radii: Float32Array;
  /** The chart row at the tile's edge. */
  rowCount: number;
  /** The photo tile, and its texels per head space unit. */
  sourceColors: Int32Array;
  sourceScale: number;
}

interface Patch {
  exemplar: Exemplar;
  azimuth: number;
  /** From the tile's centre, in texels. */
  distance: number;
  /** Half extents in texels, along and across the radius. */
  halfLength: number;
  halfWidth: number;
  /** The corresponding half extents in texels of the photo tile. */
  sourceHalfLength: number;
  sourceHalfWidth: number;
  feather: number;
  gains: number[];
}

/** Returns the position of a head space point in the quilt, in [0, 1]. */
export function getQuiltUv(rowCount: number, x: number, y: number, z: number): [number, number] {
  const axisDistance = Math.sqrt(x * x + z * z);
  const scale =
    Math.min(0.495, getChartRow(axisDistance, y) / (2 * rowCount)) / (axisDistance || 1);
  return [0.5 + x * scale, 0.5 + z * scale];
}

/** Blends an ellipse over `quilt`. Its bright strands reach further than its dark ones. */
function drawPatch(quilt: Int32Array, sourceColors: Int32Array, patch: Patch): void {
  const { exemplar, distance, halfLength, halfWidth, sourceHalfLength, sourceHalfWidth, feather } =
    patch;
  const [redGain, greenGain, blueGain] = patch.gains;
  const [sine, cosine] = [Math.sin(patch.azimuth), Math.cos(patch.azimuth)];
  const [centerX, centerY] = [CENTER + sine * distance, CENTER + cosine * distance];
  const extentX = Math.hypot(sine * halfLength, cosine * halfWidth);
  const extentY = Math.hypot(cosine * halfLength, sine * halfWidth);
  const [axisX, axisY] = [256 * Math.cos(exemplar.angle), 256 * Math.sin(exemplar.angle)];
  const [sourceX, sourceY] = [256 * exemplar.texelX, 256 * exemplar.texelY];
  const meanGreen = exemplar.color[1];
  const reliefScale = QUILT.reliefWeight / (exemplar.contrast + 2);
  const [left, right] = [
    Math.max(0, Math.ceil(centerX - extentX)),
    Math.min(HAIR_TILE_SIZE, centerX + extentX),
  ];
  const bottom = Math.min(HAIR_TILE_SIZE, centerY + extentY);
  for (let y = Math.max(0, Math.ceil(centerY - extentY)); y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const along = ((x - centerX) * sine + (y - centerY) * cosine) / halfLength;
      const across = ((x - centerX) * cosine - (y - centerY) * sine) / halfWidth;
      const margin = 1 - along * along - across * across;
      if (margin <= 0) continue;
      const pixel = samplePixels(
        sourceColors,
        HAIR_TILE_SIZE,
        (sourceX + along * sourceHalfLength * axisX + across * sourceHalfWidth * axisY) | 0,
        (sourceY + along * sourceHalfLength * axisY - across * sourceHalfWidth * axisX) | 0,
      );
      const green = (pixel >> 8) & 255;
      const opacity = clamp(
        (margin / feather) * (1 + (green - meanGreen) * reliefScale),
        margin,
        1,
      );
      const color = packPixel(
        (pixel & 255) * redGain,
        green * greenGain,
        ((pixel >> 16) & 255) * blueGain,
      );
      const texel = y * HAIR_TILE_SIZE + x;
      quilt[texel] = blendPixels(quilt[texel], color, (256 * opacity) | 0);
    }
  }
}

/** Favours what the photo shows at the height and on the side of `point`. */
function computeProximity({ x, y }: Exemplar, point: Point3): number {
  const [offsetX, offsetY] = [QUILT.sideWeight * (x - point.x), y - point.y];
  const divisor =
    offsetX * offsetX + offsetY * offsetY + QUILT.localityDistance * QUILT.localityDistance;
  return 1 / (divisor * divisor);
}

function chooseExemplar({ exemplars }: Material, point: Point3, random: () => number): Exemplar {
  let [chosen] = exemplars;
  let weightSum = 0;
  for (const exemplar of exemplars) {
    const weight = computeProximity(exemplar, point);
    if (random() * (weightSum += weight) < weight) chosen = exemplar;
  }
  return chosen;
}

function interpolateColor({ swatches }: Material, point: Point3): number[] {
  const color = [0, 0, 0];
  let weightSum = 0;
  for (const swatch of swatches) {
    const weight = computeProximity(swatch, point);
    weightSum += weight;
    for (let channel = 0; channel < 3; channel++) color[channel] += swatch.color[channel] * weight;
  }
  return color.map((sum) => sum / weightSum);
}

/** Covers the part of `quilt` that `isCovered` selects with overlapping patches of `material`. */
export function quiltMaterial(
  quilt: Int32Array,
  { radii, rowCount, sourceColors, sourceScale }: QuiltLayout,
  material: Material,
  isCovered: (point: Point3) => boolean,
): void {
  const random = createRandom(1);
  const { radius } = material;
  const texelsPerRow = CENTER / rowCount;
  const [coherence, sourceLength] = (['coherence', 'halfLength'] as const).map((name) =>
    computeMean(material.exemplars.map((exemplar) => exemplar[name])),
  );
  // Parallel strands can be stretched along their length unnoticed.
  const stretch = lerp(1, QUILT.maxStretch, applyRamp(QUILT.coherenceRamp, coherence));
  const halfLength = Math.min(QUILT.maxHalfLength, stretch * sourceLength);
  const halfRowCount = halfLength / CHART_CELL_SIZE;
  const patches: { order: number; patch: Patch }[] = [];
  for (
    let ringRow = 0;
    ringRow < rowCount + halfRowCount / 2;
    ringRow += QUILT.spacing * halfRowCount
  ) {
    for (let azimuth = -Math.PI; azimuth < Math.PI;) {
      const row = Math.max(0.5, ringRow + (random() - 0.5) * 0.7 * halfRowCount);
      const column = getChartColumn(azimuth);
      const surfaceRadius = Math.max(0.7, sampleField(radii, HAIR_ROW_COUNT, column, row));
      const point = getChartPoint(column, row, surfaceRadius);
      const halfAngle = radius / Math.hypot(point.x, point.z);
      if (isCovered(point)) {
        const exemplar = chooseExemplar(material, point, random);
        const color = interpolateColor(material, point);
        const patch = {
          exemplar,
          azimuth,
          distance: row * texelsPerRow,
          halfLength: halfRowCount * texelsPerRow,
          halfWidth: halfAngle * row * texelsPerRow,
          sourceHalfLength: Math.min(halfLength, exemplar.halfLength) * sourceScale,
          sourceHalfWidth: Math.sign(random() - 0.5) * radius * sourceScale,
          feather: QUILT.feathers[material.kind],
          gains: color.map(
            (value, channel) => ((value + 2) / (exemplar.color[channel] + 2)) ** QUILT.colorMatch,
          ),
        };
        patches.push({ order: random(), patch });
      }
      azimuth += Math.min(0.8, (QUILT.spacing * halfAngle * row) / (row + halfRowCount / 2));
    }
  }
  patches.sort((first, second) => first.order - second.order);
  for (const { patch } of patches) drawPatch(quilt, sourceColors, patch);
}
