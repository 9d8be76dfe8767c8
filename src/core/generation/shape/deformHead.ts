import type { Point } from '../../../types/layout';
import { measureDistance } from '../../layout/geometry';
import { lerp } from '../../math';
import { getControlIndex, getGroupControls, INNER_LIP_PAIRS, readControls } from './controls';
import type { DeformationGrid } from '../../mesh/deformationGrid';
import type { FaceShape } from './faceShape';
import { fitMorphTargets } from '../features/fitMorphTargets';
import { computeMouthOpening } from '../features/closeMouth';
import { fitProfile } from './fitProfile';
import type { HeadAsset } from '../../mesh/headAsset';
import { projectToView } from '../camera/photoCamera';
import { fitThinPlateSpline } from './thinPlateSpline';
import { createWarp, type Warp } from './warp';

/** The contour's points from one ear over the chin to the other. */
const JAW_POINT_RANGE = { min: 4, max: 14 };

/**
 * From each control vertex of the nose to the position that its outline point marks. The outline runs
 * outside the alae, whose side walls would otherwise be textured with the cheeks.
 */
const NOSE_POINT_OFFSETS: Point[] = [
  { x: 0, y: 0 },
  { x: 0.024, y: 0.012 },
  { x: 0.018, y: 0.01 },
  { x: 0, y: 0.008 },
  { x: -0.018, y: 0.01 },
  { x: -0.024, y: 0.012 },
  { x: 0, y: 0 },
];

const FOREHEAD_CONTROL_INDICES = [16, 17, 0, 1, 2].map((index) =>
  getControlIndex('contour', index),
);

export interface DeformedHead {
  positions: Float32Array;
  morphDeltas: Float32Array;
  grid: DeformationGrid;
}

function warpHead(asset: HeadAsset, warp: Warp): Float32Array {
  const { positions } = asset;
  // The teeth take the displacement of the line between the lips, so thick lips do not stretch them.
  const teeth = asset.sections.find(({ name }) => name === 'teeth')!;
  const lipLineY = asset.positions[asset.controlIndices[INNER_LIP_PAIRS[1].upper] * 3 + 1];
  const samplePositions = positions.slice();
  for (let vertex = teeth.vertexStart; vertex < teeth.vertexEnd; vertex++) {
    samplePositions[vertex * 3 + 1] = lipLineY;
  }
  const warped = warp.transformPositions(samplePositions);
  for (let offset = 1; offset < warped.length; offset += 3) {
    warped[offset] += positions[offset] - samplePositions[offset];
  }
  return warped;
}

/** Returns the generic controls, with those of the nose and the jaw moved onto their frontal outlines. */
function locateWarpSources(asset: HeadAsset): Point[] {
  const { positions, neckWeights, earWeights } = asset;
  const sources = readControls(positions, asset.controlIndices);
  getGroupControls(sources, 'nose').forEach((point, index) => {
    point.x += NOSE_POINT_OFFSETS[index].x;
    point.y += NOSE_POINT_OFFSETS[index].y;
  });
  const contour = getGroupControls(sources, 'contour');
  const jawVertices: number[] = [];
  for (let vertex = 0; vertex < neckWeights.length; vertex++) {
    const z = positions[vertex * 3 + 2];
    const isOuter = Math.abs(positions[vertex * 3]) > 0.45 || positions[vertex * 3 + 1] < -0.8;
    if (isOuter && z > 0.15 && neckWeights[vertex] < 32 && earWeights[vertex] === 0)
      jawVertices.push(vertex);
  }
  for (let index = JAW_POINT_RANGE.min; index <= JAW_POINT_RANGE.max; index++) {
    const [previous, point, next] = contour.slice(index - 1, index + 2);
    const length = measureDistance(previous, next);
    const [tangentX, tangentY] = [(next.x - previous.x) / length, (next.y - previous.y) / length];
    let overshoot = 0;
    for (const vertex of jawVertices) {
      const x = positions[vertex * 3] - point.x;
      const y = positions[vertex * 3 + 1] - point.y;
      if (Math.abs(x * tangentX + y * tangentY) < 0.05) {
        overshoot = Math.max(overshoot, y * tangentX - x * tangentY);
      }
    }
    sources[getControlIndex('contour', index)] = {
      ...point,
      x: point.x - tangentY * overshoot,
      y: point.y + tangentX * overshoot,
    };
  }
  return sources;
}

/**
 * The contour's points on the forehead mark no anatomical feature, and would pinch or stretch the
 * skull. Returns `targets` with them moved towards a generic forehead of the face's width.
 */
function relaxForehead(sources: Point[], targets: Point[]): Point[] {
  const [sourceWidth, targetWidth] = [sources, targets].map((controls) => {
    const contour = getGroupControls(controls, 'contour');
    return contour[3].x + contour[4].x - contour[14].x - contour[15].x;
  });
  const relaxed = [...targets];
  for (const index of FOREHEAD_CONTROL_INDICES) {
    relaxed[index] = {
      x: lerp((sources[index].x * targetWidth) / sourceWidth, targets[index].x, 0.25),
      y: lerp(sources[index].y, targets[index].y, 0.25),
    };
  }
  return relaxed;
}

/** Warps the generic head onto `shape`.  */
export function deformHead(asset: HeadAsset, shape: FaceShape): DeformedHead {
  const sources = locateWarpSources(asset);
  const warp = createWarp(sources, relaxForehead(sources, shape.targets));
  const positions = warpHead(asset, warp);
  const morphDeltas = fitMorphTargets(asset, warp, positions);
  fitProfile(asset, positions, shape.targets);
  return { positions, morphDeltas, grid: warp.grid };
}

/**
 * Returns, as XYZ per vertex, the view space offset from the projection of `positions` to the
 * vertex's position in the photo. It restores the mouth opening and asymmetry that `shape` removed.
 */
export function computeViewOffsets(
  asset: HeadAsset,
  shape: FaceShape,
  positions: Float32Array,
): Float32Array {
  const offsets = computeMouthOpening(asset, shape.mouthGap);
  const opened = positions.map((value, index) => value + offsets[index]);
  const controls = shape.targets.map(({ x, y }, index) => {
    const offset = asset.controlIndices[index] * 3;
    return { x, y: y + offsets[offset + 1], z: positions[offset + 2] };
  });
  const residuals = controls.map((control, index) => {
    const projected = projectToView(shape.camera, control);
    const { x, y } = shape.viewPoints[index];
    return { x: x - projected.x, y: y - projected.y };
  });
  if (shape.mouthGap === 0) {
    for (const { upper, lower } of INNER_LIP_PAIRS) residuals[lower] = residuals[upper];
  }
  fitThinPlateSpline(controls, residuals)(opened, offsets);
  return offsets;
}
