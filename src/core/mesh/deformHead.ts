import { MORPH_TARGET_NAMES, type MorphWeights } from '../../data/morphTargets';
import type { Point } from '../../types/layout';
import { measureDistance } from '../layout/geometry';
import { getControlIndex, getGroupControls, INNER_LIP_PAIRS, readControls } from './controls';
import type { DeformationGrid } from './deformationGrid';
import type { FaceShape } from './faceShape';
import { fitProfile } from './fitProfile';
import type { HeadAsset } from './headAsset';
import { projectToView } from './photoCamera';
import { fitThinPlateSpline } from './thinPlateSpline';
import { createWarp, type Warp } from './warp';

/** Proportions of the morph targets that part the lips as a smile does. */
const OPEN_MOUTH_WEIGHTS: MorphWeights = { jawOpen: 0.3, upperLipRaise: 1, lowerLipDrop: 0.8 };

/** The contour's points from one ear over the chin to the other. */
const JAW_POINT_RANGE = { min: 4, max: 14 };

/** Points around the head at which the texture correction is zero. */
const ANCHOR_POINTS = Array.from({ length: 10 }, (_, index) => ({
  x: 1.1 * Math.sin((index * Math.PI) / 5),
  y: 1.3 * Math.cos((index * Math.PI) / 5) - 0.3,
}));

export interface DeformedHead {
  positions: Float32Array;
  morphDeltas: Float32Array;
  grid: DeformationGrid;
}

/** Warps `positions`, whose entry `i` belongs to the vertex `vertexIndices[i]` or `i`. */
function warpHeadVertices(
  asset: HeadAsset,
  warp: Warp,
  positions: Float32Array,
  vertexIndices?: Uint16Array,
): Float32Array {
  // The teeth take the displacement of the line between the lips, so thick lips do not stretch them.
  const teeth = asset.sections.find(({ name }) => name === 'teeth')!;
  const lipLineY = asset.positions[asset.controlIndices[INNER_LIP_PAIRS[1].upper] * 3 + 1];
  const samplePositions = positions.slice();
  for (let index = 0; index < positions.length / 3; index++) {
    const vertex = vertexIndices ? vertexIndices[index] : index;
    if (vertex >= teeth.vertexStart && vertex < teeth.vertexEnd) {
      samplePositions[index * 3 + 1] = lipLineY;
    }
  }
  const warped = warp.transformPositions(samplePositions);
  for (let offset = 1; offset < warped.length; offset += 3) {
    warped[offset] += positions[offset] - samplePositions[offset];
  }
  return warped;
}

/** Returns the generic controls, with those of the jaw moved onto its outline as seen from the front. */
function locateWarpSources(asset: HeadAsset): Point[] {
  const { positions, neckWeights, earWeights } = asset;
  const sources = readControls(positions, asset.controlIndices);
  const contour = getGroupControls(sources, 'contour');
  for (let index = JAW_POINT_RANGE.min; index <= JAW_POINT_RANGE.max; index++) {
    const [previous, point, next] = contour.slice(index - 1, index + 2);
    const length = measureDistance(previous, next);
    const [tangentX, tangentY] = [(next.x - previous.x) / length, (next.y - previous.y) / length];
    let overshoot = 0;
    for (let vertex = 0; vertex < neckWeights.length; vertex++) {
      const x = positions[vertex * 3] - point.x;
      const y = positions[vertex * 3 + 1] - point.y;
      const isFace =
        neckWeights[vertex] < 32 && earWeights[vertex] === 0 && positions[vertex * 3 + 2] > 0.15;
      if (isFace && Math.abs(x * tangentX + y * tangentY) < 0.05) {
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

/** Warps the generic head onto `shape`. A morph delta becomes `warp(base + delta) - warp(base)`. */
export function deformHead(asset: HeadAsset, shape: FaceShape): DeformedHead {
  const { morphVertexIndices } = asset;
  const warp = createWarp(locateWarpSources(asset), shape.targets);
  const addBase = (entries: Float32Array, base: Float32Array, factor: number): Float32Array => {
    for (let entry = 0; entry < morphVertexIndices.length; entry++) {
      for (let axis = 0; axis < 3; axis++) {
        entries[entry * 3 + axis] += factor * base[morphVertexIndices[entry] * 3 + axis];
      }
    }
    return entries;
  };
  const positions = warpHeadVertices(asset, warp, asset.positions);
  const morphed = addBase(asset.morphDeltas.slice(), asset.positions, 1);
  const warpedMorphed = warpHeadVertices(asset, warp, morphed, morphVertexIndices);
  const morphDeltas = addBase(warpedMorphed, positions, -1);
  fitProfile(asset, positions, shape.targets);
  return { positions, morphDeltas, grid: warp.grid };
}

/** Returns the generic head's per-vertex XYZ displacement that parts its lips by `mouthGap`. */
function computeMouthOpening(asset: HeadAsset, mouthGap: number): Float32Array {
  const deltas = new Float32Array(asset.positions.length);
  if (mouthGap === 0) return deltas;
  MORPH_TARGET_NAMES.forEach((name, target) => {
    const weight = OPEN_MOUTH_WEIGHTS[name] ?? 0;
    for (let entry = asset.morphOffsets[target]; entry < asset.morphOffsets[target + 1]; entry++) {
      deltas[asset.morphVertexIndices[entry] * 3 + 1] += weight * asset.morphDeltas[entry * 3 + 1];
    }
  });
  const controlDeltas = readControls(deltas, asset.controlIndices);
  const { upper, lower } = INNER_LIP_PAIRS[1];
  const scale = mouthGap / (controlDeltas[upper].y - controlDeltas[lower].y);
  return deltas.map((delta) => delta * scale);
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
    const projected = projectToView(shape.camera.yaw, control);
    const { x, y } = shape.viewPoints[index];
    return { x: x - projected.x, y: y - projected.y };
  });
  if (shape.mouthGap === 0) {
    for (const { upper, lower } of INNER_LIP_PAIRS) residuals[lower] = residuals[upper];
  }
  fitThinPlateSpline(
    [...controls, ...ANCHOR_POINTS],
    [...residuals, ...ANCHOR_POINTS.map(() => ({ x: 0, y: 0 }))],
  )(opened, offsets);
  return offsets;
}
