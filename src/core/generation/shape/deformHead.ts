import type { Point } from '../../../types/layout';
import { applyRamp, lerp } from '../../math';
import { CONTROL, getControlIndex, getGroupControls, readAnchors } from './controls';
import type { FaceShape } from './faceShape';
import { fitMorphTargets } from '../features/fitMorphTargets';
import { fitProfile } from './fitProfile';
import { HEAD_PART, listVertices, type HeadAsset } from '../../mesh/headAsset';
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

/** The back of the head lies behind the features, but its nearest controls are the contour's. Warps it by those. */
function warpRear(
  asset: HeadAsset,
  positions: Float32Array,
  sources: Point[],
  targets: Point[],
): void {
  const getWeight = (vertex: number): number =>
    applyRamp(SHAPE.warp.rearRamp, asset.positions[3 * vertex + 2]);
  const vertices = listVertices(
    asset,
    (vertex) => asset.parts[vertex] === HEAD_PART.skin && getWeight(vertex) > 0,
  );
  const generic = new Float32Array(3 * vertices.length).map(
    (_, offset) => asset.positions[3 * vertices[(offset / 3) | 0] + (offset % 3)],
  );
  const warp = createWarp(
    getGroupControls(sources, 'contour'),
    getGroupControls(targets, 'contour'),
  );
  const warped = warp.transformPositions(generic);
  vertices.forEach((vertex, index) => {
    for (let axis = 0, offset = 3 * vertex; axis < 2; axis++, offset++)
      positions[offset] = lerp(positions[offset], warped[3 * index + axis], getWeight(vertex));
  });
}

/** Warps the generic head onto `shape`. */
export function deformHead(asset: HeadAsset, shape: FaceShape): DeformedHead {
  const sources = readAnchors(asset);
  const targets = relaxForehead(sources, shape.targets);
  const warp = createWarp(sources, targets);
  const positions = warp.transformPositions(asset.positions);
  warpRear(asset, positions, sources, targets);
  const morphDeltas = fitMorphTargets(asset, warp, positions);
  fitProfile(asset, positions, shape);
  return { positions, morphDeltas };
}
