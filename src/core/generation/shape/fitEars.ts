import type { Point } from '../../../types/layout';
import { computeBounds, type Bounds } from '../../layout/geometry';
import { applyRamp, clamp, lerp, RADIANS_PER_DEGREE, smoothstep } from '../../math';
import { listVertices, type HeadAsset } from '../../mesh/headAsset';
import { computeMean } from '../../raster/profile';
import { projectToView } from '../camera/photoCamera';
import type { PortraitMasks } from '../parsing/parsedPhoto';
import { CONTROL, readControls, type Point3 } from './controls';
import type { FaceShape } from './faceShape';
import { SHAPE } from './shapeParameters';
import { traceMask } from './silhouetteRays';

const { ears: EARS } = SHAPE;

/** In head space. `width` is the distance from the face's contour to the ear's rim. */
interface Ear {
  width: number;
  height: number;
  centerY: number;
}

/** Returns the points of the ear on the side of `sideX`. */
function readEarPoints(asset: HeadAsset, positions: Float32Array, sideX: number): Point3[] {
  return readControls(
    positions,
    listVertices(
      asset,
      (vertex) => asset.earWeights[vertex] > 127 && positions[vertex * 3] * sideX > 0,
    ),
  );
}

/** Measures the skin beside the contour at `root`. Returns null unless it has the shape of an ear. */
function measureEar({ camera }: FaceShape, masks: PortraitMasks, root: Point): Ear | null {
  const direction = { x: Math.sign(root.x), y: 0 };
  if (direction.x * camera.yaw > EARS.maxFarYaw * RADIANS_PER_DEGREE) return null;
  const [lowestY, highestY] = EARS.searchRangeY;
  const minWidth =
    EARS.minRowWidth + EARS.cheekDepth * Math.max(0, -direction.x * Math.sin(camera.yaw));
  const rows: (Point & { width: number })[] = [];
  for (let y: number = lowestY; y < highestY; y += SHAPE.rays.step) {
    const inset = EARS.rootSlope * (root.y - y);
    const origin = projectToView(camera, { x: root.x - direction.x * inset, y, z: EARS.rootZ });
    const width = traceMask(masks.faceSkin, camera, origin, direction);
    rows.push({ x: width - inset, y, width });
  }
  const threshold = Math.max(minWidth, ...rows.map(({ width }) => width * EARS.minRimRatio));
  const { maxX, minY, maxY } = computeBounds(rows.filter(({ width }) => width > threshold));
  if (maxY - minY < EARS.minVisibleHeight || maxX < 2 * minWidth - EARS.minRowWidth) return null;
  // A beard or a jowl can continue the ear downwards, and hair can hide its top.
  const height = clamp(maxY - minY + EARS.unmeasuredHeight, ...EARS.heightRange);
  const centerY = Math.max(maxY + EARS.unmeasuredHeight - height / 2, minY + height / 2);
  return { width: maxX + EARS.unmeasuredWidth, height, centerY };
}

/** Gives the ear beside `root`, whose bounds are `current`, the measures of `ear`. */
function moveEar(
  asset: HeadAsset,
  positions: Float32Array,
  root: Point,
  current: Bounds,
  ear: Ear,
): void {
  const { widthRange, rootSlope, maxShift, influence } = EARS;
  const sign = Math.sign(root.x);
  const centerY = (current.minY + current.maxY) / 2;
  const currentWidth = Math.max(
    widthRange[0],
    Math.max(current.maxX, -current.minX) - root.x * sign,
  );
  const widthGrowth = clamp(ear.width, ...widthRange) / currentWidth - 1;
  const heightGrowth = clamp(ear.height / (current.maxY - current.minY) - 1, ...EARS.growthRange);
  const shift = clamp(ear.centerY - centerY, -maxShift, maxShift);
  asset.earWeights.forEach((weight, vertex) => {
    const [x, y, z] = [
      positions[vertex * 3],
      positions[vertex * 3 + 1] - centerY,
      positions[vertex * 3 + 2],
    ];
    const falloff =
      applyRamp(influence.sideRamp, x * sign) *
      applyRamp(
        influence.distanceRamp,
        Math.sqrt((y / influence.radiusY) ** 2 + (z / influence.radiusZ) ** 2),
      );
    const lobeOffset =
      ear.width * EARS.lobeRatio * applyRamp(EARS.lobeRamp, y) * falloff * (weight / 255);
    const rise = (shift + y * heightGrowth) * falloff;
    const protrusion = Math.max(0, (x - root.x) * sign - rootSlope * y);
    positions[vertex * 3] +=
      sign *
      (protrusion * widthGrowth * smoothstep(0, 128, weight) + lobeOffset + rootSlope * rise);
    positions[vertex * 3 + 1] += rise;
    positions[vertex * 3 + 2] += (z * heightGrowth + ear.width * EARS.advancePerWidth) * falloff;
  });
}

/**
 * Fits the ears in `positions` to the photographed ones, and changes `viewOffsets` so that each
 * projects onto its image. Returns the sign of X of each ear that the photo shows.
 */
export function fitEars(
  asset: HeadAsset,
  positions: Float32Array,
  viewOffsets: Float32Array,
  shape: FaceShape,
  masks: PortraitMasks,
): number[] {
  const { camera, targets, symmetry } = shape;
  const roots = [targets[CONTROL.earRootR], targets[CONTROL.earRootL]];
  const ears = roots.map((root) => measureEar(shape, masks, root));
  const widths = ears.map((ear) => ear?.width ?? 0);
  const clearerEar = ears[Number(widths[1] > widths[0])];
  // A turn widens the near ear by as much as it narrows the far one.
  const frontalWidths = ears.flatMap((ear, index) =>
    ear ? [ear.width + Math.sign(roots[index].x) * Math.sin(camera.yaw) * EARS.rimDepth] : [],
  );
  const width = clearerEar
    ? lerp(computeMean(frontalWidths), EARS.typicalWidth, symmetry / 2)
    : EARS.hiddenWidth;
  roots.forEach((root, index) => {
    const current = computeBounds(readEarPoints(asset, positions, root.x));
    const genericEar = {
      height: current.maxY - current.minY,
      centerY: (current.minY + current.maxY) / 2,
    };
    moveEar(asset, positions, root, current, { ...(clearerEar ?? genericEar), width });

    const ear = ears[index];
    if (!ear) return;
    const sign = Math.sign(root.x);
    const projected = computeBounds(
      readEarPoints(asset, positions, sign).map((point) => projectToView(camera, point)),
    );
    const rimX =
      projectToView(camera, { x: root.x, y: ear.centerY, z: EARS.rootZ }).x + sign * ear.width;
    asset.earWeights.forEach((weight, vertex) => {
      if (weight === 0 || positions[vertex * 3] * sign < 0) return;
      viewOffsets[vertex * 3] =
        rimX - sign * EARS.rimInset - (sign > 0 ? projected.maxX : projected.minX);
      viewOffsets[vertex * 3 + 1] = ear.centerY - clearerEar!.centerY;
    });
  });
  return roots.filter((_, index) => ears[index]).map(({ x }) => Math.sign(x));
}
