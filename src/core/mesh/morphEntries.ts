import { EXPRESSIONS } from '../../data/expressions';
import { MORPH_TARGET_INDICES, MORPH_TARGET_NAMES } from '../../data/morphTargets';
import type { HeadAsset } from './headAsset';

/**
 * After ARKit's targets the asset has one corrective, the open smile. It holds the difference from
 * the sum of the targets of happiness to this head's own smile.
 */
export const OPEN_SMILE_INDEX = MORPH_TARGET_NAMES.length;

export const ASSET_TARGET_COUNT = OPEN_SMILE_INDEX + 1;

const SMILE_LIP_RAISE = EXPRESSIONS.happiness.morphWeights.mouthUpperUpLeft ?? 1;

interface TargetEntries {
  vertices: Uint16Array;
  /** XYZ per entry of `vertices`. */
  deltas: Float32Array;
}

/** Returns views of the entries of the target `targetIndex`. */
export function getTargetEntries(
  asset: HeadAsset,
  morphDeltas: Float32Array,
  targetIndex: number,
): TargetEntries {
  const [start, end] = asset.morphOffsets.subarray(targetIndex);
  return {
    vertices: asset.morphVertexIndices.subarray(start, end),
    deltas: morphDeltas.subarray(3 * start, 3 * end),
  };
}

/** Writes `morphWeights` and the weight of the open smile, which they imply, to `output`. */
export function resolveCorrectives(
  morphWeights: Float32Array,
  output: Float32Array = new Float32Array(ASSET_TARGET_COUNT),
): Float32Array {
  const { mouthSmileLeft, mouthSmileRight, mouthUpperUpLeft, mouthUpperUpRight } =
    MORPH_TARGET_INDICES;
  const smileWeight = Math.min(morphWeights[mouthSmileLeft], morphWeights[mouthSmileRight]);
  const lipRaise = Math.min(morphWeights[mouthUpperUpLeft], morphWeights[mouthUpperUpRight]);
  output.set(morphWeights);
  output[OPEN_SMILE_INDEX] = smileWeight ** 2 * Math.min(1, lipRaise / SMILE_LIP_RAISE);
  return output;
}

/** Returns the XYZ displacement of each vertex for `weights`, which are indexed like the targets. */
export function blendTargets(
  asset: HeadAsset,
  morphDeltas: Float32Array,
  weights: Float32Array,
): Float32Array {
  const offsets = new Float32Array(asset.positions.length);
  weights.forEach((weight, targetIndex) => {
    if (weight === 0) return;
    const { vertices, deltas } = getTargetEntries(asset, morphDeltas, targetIndex);
    for (let entry = 0; entry < vertices.length; entry++) {
      for (let axis = 0; axis < 3; axis++) {
        offsets[3 * vertices[entry] + axis] += weight * deltas[3 * entry + axis];
      }
    }
  });
  return offsets;
}
