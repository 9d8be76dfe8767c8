import type { Point } from '../../../types/layout';
import { lerp } from '../../math';
import { CONTROL, getControlIndex, readAnchors } from './controls';
import type { FaceShape } from './faceShape';
import { fitMorphTargets } from '../features/fitMorphTargets';
import { fitProfile } from './fitProfile';
import type { HeadAsset } from '../../mesh/headAsset';
import { SHAPE } from './shapeParameters';
import { createWarp } from './warp';

const FOREHEAD_CONTROL_INDICES = [16, 17, 0, 1, 2].map((index) =>
  getControlIndex('contour', index),
);

export interface DeformedHead {
  positions: Float32Array;
  morphDeltas: Float32Array;
}

/**
 * The contour's points on the forehead mark no anatomical feature, and would pinch or stretch the
 * skull. Returns `targets` with them moved towards a generic forehead of the face's width.
 */
function relaxForehead(sources: Point[], targets: Point[]): Point[] {
  const [sourceWidth, targetWidth] = [sources, targets].map(
    (controls) => controls[CONTROL.templeL].x - controls[CONTROL.templeR].x,
  );
  const relaxed = [...targets];
  for (const index of FOREHEAD_CONTROL_INDICES) {
    relaxed[index] = {
      x: lerp(
        (sources[index].x * targetWidth) / sourceWidth,
        targets[index].x,
        SHAPE.warp.foreheadWeight,
      ),
      y: lerp(sources[index].y, targets[index].y, SHAPE.warp.foreheadWeight),
    };
  }
  return relaxed;
}

/** Warps the generic head onto `shape`. */
export function deformHead(asset: HeadAsset, shape: FaceShape): DeformedHead {
  const sources = readAnchors(asset);
  const warp = createWarp(sources, relaxForehead(sources, shape.targets));
  const positions = warp.transformPositions(asset.positions);
  const morphDeltas = fitMorphTargets(asset, warp, positions);
  fitProfile(asset, positions, shape);
  return { positions, morphDeltas };
}
