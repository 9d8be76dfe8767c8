import { CHART_CELL_SIZE, getChartColumn, getChartPoint } from '../../mesh/headChart';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { createRandom } from '../../random';
import { sampleField } from '../../raster/field';
import type { Point3 } from '../shape/controls';
import { sampleHairChart } from './bodySurface';
import type { Exemplar } from './exemplars';
import type { Material } from './material';
import { HAIR } from './hairParameters';
import { createPatchSource, drawPatch, type Patch, type PatchStyle } from './drawPatch';
import type { HairChart } from './hairChart';
import { getQuiltPoint, getQuiltUv, LAYOUT_SIZE, type QuiltLayout } from './quiltLayout';
import { applyRamp, lerp } from '../../math';
import { blurField } from '../../raster/blur';
import { blendPixels, packPixel } from '../../raster/packedPixels';

const { quilt: QUILT } = HAIR;
const CENTER = HAIR_TILE_SIZE / 2;

/** A point of the surface, with its height above the skin. */
type SurfacePoint = Point3 & { height: number };

/** Favours what the photo shows at the height and on the side of `point`. */
function computeProximity(
  { x, y, height }: Exemplar,
  point: SurfacePoint,
  localityDistance: number,
): number {
  const offsetX = QUILT.sideWeight * (x - point.x);
  const offsetY = y - point.y;
  const heightOffset = QUILT.heightWeight * (height - point.height);
  const divisor =
    offsetX * offsetX +
    offsetY * offsetY +
    heightOffset * heightOffset +
    localityDistance * localityDistance;
  return 1 / (divisor * divisor);
}

function chooseExemplar(
  { exemplars, kind }: Material,
  point: SurfacePoint,
  random: () => number,
): Exemplar {
  const { localityDistance } = QUILT[kind];
  let [chosen] = exemplars;
  let weightSum = 0;
  for (const exemplar of exemplars) {
    const weight = computeProximity(exemplar, point, localityDistance);
    if (random() * (weightSum += weight) < weight) chosen = exemplar;
  }
  return chosen;
}

function interpolateColor({ swatches, kind }: Material, point: SurfacePoint): number[] {
  const { localityDistance } = QUILT[kind];
  const color = [0, 0, 0];
  let weightSum = 0;
  for (const swatch of swatches) {
    const weight = computeProximity(swatch, point, localityDistance);
    weightSum += weight;
    for (let channel = 0; channel < 3; channel++) color[channel] += swatch.color[channel] * weight;
  }
  return color.map((sum) => sum / weightSum);
}

/** Returns the colour and the texture of a patch. `lengthWeight` is 0 on the shorn sides of a haircut. */
function stylePatch(
  material: Material,
  point: SurfacePoint,
  lengthWeight: number,
  random: () => number,
): PatchStyle {
  const { kind, relativeContrast, isPrinted, sheenWeight } = material;
  const exemplar = chooseExemplar(material, point, random);
  const brightness = 1 + QUILT[kind].brightnessJitter * (2 * random() - 1);
  const color = isPrinted
    ? exemplar.color
    : interpolateColor(material, point).map((value) => value * brightness);
  const contrastGain =
    lerp(QUILT.shortDetail, 1, lengthWeight) *
    Math.min(QUILT.maxDetailGain, (relativeContrast * color[1]) / (exemplar.contrast + 0.1));
  const { grainLevels } = QUILT[kind];
  // The grain is added to the green channel, and scales the others with it.
  const minContrast =
    color[1] * (grainLevels.absolute / Math.max(1, ...color) + grainLevels.relative);
  return {
    exemplar,
    feather: QUILT[isPrinted ? 'print' : kind].feather,
    color,
    sheenWeight,
    detailGain: isPrinted ? 1 : contrastGain,
    grainLevel: Math.max(0, minContrast - (contrastGain * exemplar.contrast) / 2),
    grainLength:
      material.halfLength /
      QUILT.grain.width /
      lerp(1, material.grainAspect, (1 + 3 * lengthWeight) / 4),
    grainWidth: material.radius / QUILT.grain.width,
    grainOffset: random(),
  };
}

/** Returns a tile of overlapping patches of `material`, at least where `isCovered` is true. */
export function quiltMaterial(
  layout: QuiltLayout & Pick<HairChart, 'radii'>,
  /** The photo tile, and its texels per head space unit. */
  source: { colors: Int32Array; scale: number },
  material: Material,
  isCovered: (point: Point3) => boolean,
): Int32Array {
  const { radii, poleTilt, rowCount, heights, usages } = layout;
  const random = createRandom(1);
  const scale = material.isPrinted ? QUILT.print.scale : 1;
  const [radius, halfLength] = [scale * material.radius, scale * material.halfLength];
  const sampleLayout = (field: Float32Array, point: Point3): number => {
    const [u, v] = getQuiltUv(layout, point);
    return sampleField(field, LAYOUT_SIZE, u * LAYOUT_SIZE - 0.5, v * LAYOUT_SIZE - 0.5);
  };
  const crownHeight = sampleLayout(blurField(heights, 2), { x: 0, y: 1, z: 0 });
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
      const ray = getQuiltPoint(poleTilt, azimuth, row, 1);
      const surfaceRadius = Math.max(0.7, sampleHairChart(radii, ray.x, ray.y, ray.z));
      const point = getQuiltPoint(poleTilt, azimuth, row, surfaceRadius);
      const halfAngle = radius / Math.max(point.axisDistance, radius / Math.PI);
      if (sampleLayout(usages, point) > 0.001 && isCovered(point)) {
        const height = sampleLayout(heights, point);
        const lengthWeight =
          material.kind === 'hair'
            ? applyRamp(QUILT.lengthRamp, height / Math.min(crownHeight, QUILT.maxRadius))
            : 1;
        const patch = {
          style: stylePatch(
            material,
            { x: point.x, y: point.y, z: point.z, height: Math.min(height, QUILT.loose.maxHeight) },
            lengthWeight,
            random,
          ),
          azimuth,
          distance: row * texelsPerRow,
          halfLength: halfRowCount * texelsPerRow,
          halfWidth: halfAngle * row * texelsPerRow,
          sourceHalfLength: material.halfLength,
          sourceHalfWidth: Math.sign(random() - 0.5) * material.radius,
        };
        patches.push({ order: random(), patch });
      }
      azimuth += Math.min(0.8, (QUILT.spacing * halfAngle * row) / (row + halfRowCount / 2));
    }
  }
  patches.sort((first, second) => first.order - second.order);
  const quilt = new Int32Array(HAIR_TILE_SIZE ** 2).fill(packPixel(...material.color));
  const patchSource = createPatchSource(source, QUILT.flatteningRadius * material.radius);
  for (const { patch } of patches) drawPatch(quilt, patchSource, patch);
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
