import type { Point } from '../../../types/layout';
import { computeCentroid } from '../../layout/geometry';
import { applyRamp, clamp, lerp, smoothstep } from '../../math';
import { listVertices, type HeadAsset } from '../../mesh/headAsset';
import { projectToView } from '../camera/photoCamera';
import type { PortraitMasks } from '../parsing/parsedPhoto';
import { CONTROL, readControls } from './controls';
import type { FaceShape } from './faceShape';
import { SHAPE } from './shapeParameters';
import { traceMask } from './silhouetteRays';

const { searchRangeY, widthRange, typicalWidth, maxShift, growthPerWidth, rootSlope, influence } =
  SHAPE.ears;

/** An ear's distance from the face's contour to its rim, and the height of its centre. */
interface Ear {
  width: number;
  y: number;
}

/** Measures the skin beside the contour at `root`. The width is 0 if the ear is hidden. */
function measureEar({ camera }: FaceShape, masks: PortraitMasks, root: Point): Ear {
  const direction = { x: Math.sign(root.x), y: 0 };
  let [width, weightSum, heightSum] = [0, Number.EPSILON, 0];
  for (let y: number = searchRangeY[0]; y < searchRangeY[1]; y += SHAPE.rays.step) {
    const origin = projectToView(camera, { x: root.x, y, z: 0 });
    const rowWidth = traceMask(masks.faceSkin, camera, origin, direction);
    width = Math.max(width, rowWidth);
    weightSum += rowWidth;
    heightSum += rowWidth * y;
  }
  return { width, y: heightSum / weightSum };
}

/** Moves the ear beside `rootX` from `centerY` to the height of `ear`, and gives it that width. */
function moveEar(
  asset: HeadAsset,
  positions: Float32Array,
  rootX: number,
  centerY: number,
  ear: Ear,
): void {
  const sign = Math.sign(rootX);
  const getProtrusion = (vertex: number): number =>
    Math.max(
      0,
      (positions[vertex * 3] - rootX) * sign -
        rootSlope * Math.min(0, positions[vertex * 3 + 1] - centerY),
    );
  const currentWidth = asset.earWeights.reduce<number>(
    (width, weight, vertex) => (weight > 127 ? Math.max(width, getProtrusion(vertex)) : width),
    widthRange[0],
  );
  const enlargement = (ear.width - widthRange[0]) * growthPerWidth;
  const shift = clamp(ear.y - centerY, -maxShift, maxShift);
  asset.earWeights.forEach((weight, vertex) => {
    const sideWeight = applyRamp(influence.sideRamp, positions[vertex * 3] * sign);
    if (sideWeight === 0) return;
    const growth = (ear.width / currentWidth - 1) * smoothstep(0, 128, weight);
    positions[vertex * 3] += sign * getProtrusion(vertex) * growth;
    const [y, z] = [positions[vertex * 3 + 1] - centerY, positions[vertex * 3 + 2]];
    const distance = Math.hypot(y / influence.radiusY, z / influence.radiusZ);
    const falloff = sideWeight * applyRamp(influence.distanceRamp, distance);
    positions[vertex * 3 + 1] += (shift + y * enlargement) * falloff;
    positions[vertex * 3 + 2] += z * enlargement * falloff;
  });
}

/** Returns the centroid of both ears. */
export function measureEarCenter(asset: HeadAsset, positions: Float32Array): Point {
  const vertices = listVertices(asset, (vertex) => asset.earWeights[vertex] > 127);
  return computeCentroid(readControls(positions, vertices));
}

/** Fits the ears in `positions` to the photographed ones. A covered ear lies flat. */
export function fitEars(
  asset: HeadAsset,
  positions: Float32Array,
  shape: FaceShape,
  masks: PortraitMasks,
): void {
  const centerY = measureEarCenter(asset, positions).y;
  const roots = [shape.targets[CONTROL.earRootR], shape.targets[CONTROL.earRootL]];
  const ears = roots.map((root) => measureEar(shape, masks, root));
  const widerEar = ears[Number(ears[1].width > ears[0].width)];
  const visibility = smoothstep(0, widthRange[0], widerEar.width);
  const meanWidth = (ears[0].width + ears[1].width) / 2;
  roots.forEach((root, index) => {
    // In a turned head, the face hides the far ear and the near one seems wider than it is.
    const width = lerp(
      Math.max(ears[index].width, meanWidth),
      typicalWidth * visibility,
      shape.symmetry,
    );
    moveEar(asset, positions, root.x, centerY, {
      width: clamp(width, ...widthRange),
      y: lerp(centerY, widerEar.y, visibility),
    });
  });
}
