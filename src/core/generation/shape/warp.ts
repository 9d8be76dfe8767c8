import type { Point } from '../../../types/layout';
import { applyRamp } from '../../math';
import { blurField } from '../../raster/blur';
import {
  GRID_SIZE,
  getGridCoordinate,
  warpPositions,
  type DeformationGrid,
} from './deformationGrid';
import { SHAPE } from './shapeParameters';
import { fitThinPlateSpline } from './thinPlateSpline';

const NEIGHBOR_COUNT = SHAPE.warp.neighborCount;
const NODE_COUNT = GRID_SIZE * GRID_SIZE;

/** For each grid node, its `NEIGHBOR_COUNT` nearest controls and their normalised 1/d² weights. */
interface BlendWeights {
  controlIndices: Uint8Array;
  weights: Float32Array;
}

export interface Warp {
  /** Returns XYZ `positions` moved by the grid and by the spline of its residuals. */
  transformPositions(positions: Float32Array): Float32Array;
}

/** Returns the warp's strength at the height `y`. It fades out so that the torso keeps its shape. */
function getFalloff(y: number): number {
  return applyRamp(SHAPE.warp.strengthRamp, y);
}

function computeBlendWeights(sources: readonly Point[]): BlendWeights {
  const controlIndices = new Uint8Array(NODE_COUNT * NEIGHBOR_COUNT);
  const weights = new Float32Array(NODE_COUNT * NEIGHBOR_COUNT);
  for (let node = 0; node < NODE_COUNT; node++) {
    const x = getGridCoordinate(node % GRID_SIZE);
    const y = getGridCoordinate(Math.floor(node / GRID_SIZE));
    const start = node * NEIGHBOR_COUNT;
    const end = start + NEIGHBOR_COUNT;
    for (let control = 0; control < sources.length; control++) {
      const weight = 1 / ((sources[control].x - x) ** 2 + (sources[control].y - y) ** 2 + 1e-8);
      let slot = end - 1;
      if (weight <= weights[slot]) continue;
      for (; slot > start && weights[slot - 1] < weight; slot--) {
        weights[slot] = weights[slot - 1];
        controlIndices[slot] = controlIndices[slot - 1];
      }
      weights[slot] = weight;
      controlIndices[slot] = control;
    }
    let sum = 0;
    for (let slot = start; slot < end; slot++) sum += weights[slot];
    for (let slot = start; slot < end; slot++) weights[slot] /= sum;
  }
  return { controlIndices, weights };
}

function computeResiduals(
  grid: DeformationGrid,
  sources: readonly Point[],
  targets: readonly Point[],
): Point[] {
  const warped = warpPositions(grid, Float32Array.from(sources.flatMap(({ x, y }) => [x, y, 0])));
  return targets.map(({ x, y }, index) => ({
    x: x - warped[index * 3],
    y: y - warped[index * 3 + 1],
  }));
}

/**
 * Returns the XY field that moves `sources` to `targets`: the 1/d² blend of the four nearest
 * controls, blurred so that it does not fold the mesh, plus a thin-plate spline of the residuals.
 */
export function createWarp(sources: readonly Point[], targets: readonly Point[]): Warp {
  const { controlIndices, weights } = computeBlendWeights(sources);
  const grid = {
    gridOffsetsX: new Float32Array(NODE_COUNT),
    gridOffsetsY: new Float32Array(NODE_COUNT),
  };
  for (const blurRadius of SHAPE.warp.blurRadii) {
    const residuals = computeResiduals(grid, sources, targets);
    for (const axis of ['x', 'y'] as const) {
      const values = residuals.map((residual) => residual[axis]);
      const blend = new Float32Array(NODE_COUNT);
      for (let slot = 0; slot < weights.length; slot++) {
        blend[Math.floor(slot / NEIGHBOR_COUNT)] += weights[slot] * values[controlIndices[slot]];
      }
      const blurred = blurField(blend, blurRadius, 3);
      const offsets = axis === 'x' ? grid.gridOffsetsX : grid.gridOffsetsY;
      for (let node = 0; node < NODE_COUNT; node++) {
        offsets[node] +=
          blurred[node] * getFalloff(getGridCoordinate(Math.floor(node / GRID_SIZE)));
      }
    }
  }
  const addSpline = fitThinPlateSpline(sources, computeResiduals(grid, sources, targets));
  return {
    transformPositions(positions) {
      const warped = warpPositions(grid, positions);
      const corrections = new Float32Array(positions.length);
      addSpline(positions, corrections);
      for (let offset = 0; offset < positions.length; offset += 3) {
        const falloff = getFalloff(positions[offset + 1]);
        warped[offset] += corrections[offset] * falloff;
        warped[offset + 1] += corrections[offset + 1] * falloff;
      }
      return warped;
    },
  };
}
