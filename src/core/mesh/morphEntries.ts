import { EXPRESSIONS } from '../../data/expressions';
import { MORPH_TARGET_INDICES, MORPH_TARGET_NAMES } from '../../data/morphTargets';
import type { HeadAsset } from './headAsset';

/**
 * ARKit's targets, then the correctives that combinations of them imply:
 *
 * - `eyeSqueeze…` replaces a blink as the cheek rises. Its lids meet in an arch.
 * - `openSmile` is the difference from the sum of the targets of happiness to this head's own smile.
 */
export const ASSET_TARGET_NAMES = [
  ...MORPH_TARGET_NAMES,
  'eyeSqueezeLeft',
  'eyeSqueezeRight',
  'openSmile',
] as const;

export type AssetTargetName = (typeof ASSET_TARGET_NAMES)[number];

export const OPEN_SMILE_INDEX = ASSET_TARGET_NAMES.indexOf('openSmile');

const SQUEEZE_INDICES = (['Left', 'Right'] as const).map((side) => ({
  blink: MORPH_TARGET_INDICES[`eyeBlink${side}`],
  cheek: MORPH_TARGET_INDICES[`cheekSquint${side}`],
  squeeze: ASSET_TARGET_NAMES.indexOf(`eyeSqueeze${side}`),
}));

const SMILE_LIP_RAISE = EXPRESSIONS.happiness.morphWeights.mouthUpperUpLeft ?? 1;

interface TargetEntries {
  vertices: Uint16Array;
  /** XYZ per entry of `vertices`. */
  deltas: Float32Array;
}

/** Returns views of the entries of the target `name`. */
export function getTargetEntries(
  asset: HeadAsset,
  morphDeltas: Float32Array,
  name: AssetTargetName,
): TargetEntries {
  const [start, end] = asset.morphOffsets.subarray(ASSET_TARGET_NAMES.indexOf(name));
  return {
    vertices: asset.morphVertexIndices.subarray(start, end),
    deltas: morphDeltas.subarray(3 * start, 3 * end),
  };
}

/** Multiplies the motion of each vertex in every target by its entry of `factors`. */
export function scaleMorphDeltas(
  asset: HeadAsset,
  morphDeltas: Float32Array,
  factors: Float32Array,
): void {
  asset.morphVertexIndices.forEach((vertex, entry) => {
    for (let axis = 0; axis < 3; axis++) morphDeltas[3 * entry + axis] *= factors[vertex];
  });
}

/** Writes `morphWeights` and the weights of the correctives to `output`. */
export function resolveCorrectives(
  morphWeights: Float32Array,
  output: Float32Array = new Float32Array(ASSET_TARGET_NAMES.length),
): Float32Array {
  const { mouthSmileLeft, mouthSmileRight, mouthUpperUpLeft, mouthUpperUpRight } =
    MORPH_TARGET_INDICES;
  const smileWeight = Math.min(morphWeights[mouthSmileLeft], morphWeights[mouthSmileRight]);
  const lipRaise = Math.min(morphWeights[mouthUpperUpLeft], morphWeights[mouthUpperUpRight]);
  output.set(morphWeights);
  output[OPEN_SMILE_INDEX] = smileWeight ** 2 * Math.min(1, lipRaise / SMILE_LIP_RAISE);
  for (const { blink, cheek, squeeze } of SQUEEZE_INDICES) {
    output[squeeze] = morphWeights[blink] * morphWeights[cheek];
    output[blink] -= output[squeeze];
  }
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
    const { vertices, deltas } = getTargetEntries(
      asset,
      morphDeltas,
      ASSET_TARGET_NAMES[targetIndex],
    );
    for (let entry = 0; entry < vertices.length; entry++) {
      for (let axis = 0; axis < 3; axis++) {
        offsets[3 * vertices[entry] + axis] += weight * deltas[3 * entry + axis];
      }
    }
  });
  return offsets;
}
