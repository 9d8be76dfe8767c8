import { CHART_CELL_SIZE, getChartColumn, getChartPoint, getChartRow } from '../../mesh/headChart';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { createRandom } from '../../random';
import { sampleField } from '../../raster/field';
import type { Point3 } from '../shape/controls';
import { HAIR_ROW_COUNT } from './bodySurface';
import type { Exemplar } from './exemplars';
import type { Material } from './material';
import { HAIR } from './hairParameters';
import { drawPatch, type Patch } from './drawPatch';
import { blendPixels, packPixel } from '../../raster/packedPixels';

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

/** Returns the position of a head space point in the quilt, in [0, 1]. */
export function getQuiltUv(rowCount: number, x: number, y: number, z: number): [number, number] {
  const axisDistance = Math.sqrt(x * x + z * z);
  const scale =
    Math.min(0.495, getChartRow(axisDistance, y) / (2 * rowCount)) / (axisDistance || 1);
  return [0.5 + x * scale, 0.5 + z * scale];
}

/** Favours what the photo shows at the height and on the side of `point`. */
function computeProximity({ x, y }: Exemplar, point: Point3, kind: Material['kind']): number {
  const { localityDistance } = QUILT[kind];
  const [offsetX, offsetY] = [QUILT.sideWeight * (x - point.x), y - point.y];
  const divisor = offsetX * offsetX + offsetY * offsetY + localityDistance * localityDistance;
  return 1 / (divisor * divisor);
}

function chooseExemplar(
  { exemplars, kind }: Material,
  point: Point3,
  random: () => number,
): Exemplar {
  let [chosen] = exemplars;
  let weightSum = 0;
  for (const exemplar of exemplars) {
    const weight = computeProximity(exemplar, point, kind);
    if (random() * (weightSum += weight) < weight) chosen = exemplar;
  }
  return chosen;
}

function interpolateColor({ swatches, kind }: Material, point: Point3): number[] {
  const color = [0, 0, 0];
  let weightSum = 0;
  for (const swatch of swatches) {
    const weight = computeProximity(swatch, point, kind);
    weightSum += weight;
    for (let channel = 0; channel < 3; channel++) color[channel] += swatch.color[channel] * weight;
  }
  return color.map((sum) => sum / weightSum);
}

/** Returns a tile of overlapping patches of `material`, at least where `isCovered` is true. */
export function quiltMaterial(
  { radii, rowCount, sourceColors, sourceScale }: QuiltLayout,
  material: Material,
  isCovered: (point: Point3) => boolean,
): Int32Array {
  const random = createRandom(1);
  const { radius, halfLength, relativeContrast } = material;
  const texelsPerRow = CENTER / rowCount;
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
        const brightness = 1 + QUILT[material.kind].brightnessJitter * (2 * random() - 1);
        const color = interpolateColor(material, point).map((value) => value * brightness);
        const patch = {
          exemplar,
          azimuth,
          distance: row * texelsPerRow,
          halfLength: halfRowCount * texelsPerRow,
          halfWidth: halfAngle * row * texelsPerRow,
          sourceHalfLength: Math.min(halfLength, exemplar.halfLength) * sourceScale,
          sourceHalfWidth: Math.sign(random() - 0.5) * radius * sourceScale,
          feather: QUILT[material.kind].feather,
          color,
          highlightCompression: material.highlightCompression,
          detailGain: Math.min(
            QUILT.maxDetailGain,
            (relativeContrast * color[1]) / (exemplar.contrast + 0.1),
          ),
        };
        patches.push({ order: random(), patch });
      }
      azimuth += Math.min(0.8, (QUILT.spacing * halfAngle * row) / (row + halfRowCount / 2));
    }
  }
  patches.sort((first, second) => first.order - second.order);
  const quilt = new Int32Array(HAIR_TILE_SIZE ** 2).fill(packPixel(...material.color));
  for (const { patch } of patches) drawPatch(quilt, sourceColors, patch);
  return quilt;
}

/** Blends the quilt `source` over `target` by the weight of each texel's height and depth. */
export function overlayQuilt(
  target: Int32Array,
  source: Int32Array,
  { rowCount }: QuiltLayout,
  getWeight: (y: number, z: number) => number,
): void {
  const meridian = Array.from({ length: HAIR_TILE_SIZE }, (_, distance) =>
    getChartPoint(getChartColumn(0), (distance * rowCount) / CENTER, QUILT.meanRadius),
  );
  for (let offsetY = 0.5 - CENTER, texel = 0; offsetY < CENTER; offsetY++) {
    for (let offsetX = 0.5 - CENTER; offsetX < CENTER; offsetX++, texel++) {
      const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
      const { y, z } = meridian[distance | 0];
      const weight = getWeight(y, (z * offsetY) / distance);
      target[texel] = blendPixels(target[texel], source[texel], (256 * weight) | 0);
    }
  }
}
