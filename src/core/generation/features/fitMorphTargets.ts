import { MORPH_TARGET_NAMES, MORPH_TARGET_REGIONS } from '../../../data/morphTargets';
import { measureDistance } from '../../layout/geometry';
import { smoothstep } from '../../math';
import { getGroupControls, readControls } from '../shape/controls';
import type { HeadAsset } from '../../mesh/headAsset';
import type { Warp } from '../shape/warp';

/** Height of a smile's corners above the generic head's, in head space units. */
const SMILE_CORNER_LIFT = 0.06;
const SMILE_FROWN_GAIN = 0.7;

/** Replaces `deltas`, which belong to `vertices`, with `warp(base + delta) - warp(base)`. */
function warpDeltas(
  asset: HeadAsset,
  warp: Warp,
  positions: Float32Array,
  vertices: Uint16Array,
  deltas: Float32Array,
): void {
  const addBase = (base: Float32Array, factor: number): void => {
    for (let entry = 0; entry < vertices.length; entry++) {
      for (let axis = 0; axis < 3; axis++) {
        deltas[entry * 3 + axis] += factor * base[vertices[entry] * 3 + axis];
      }
    }
  };
  addBase(asset.positions, 1);
  deltas.set(warp.transformPositions(deltas));
  addBase(positions, -1);
}

/**
 * Returns the morph deltas for `positions`, the generic head after `warp`. The eyes' targets follow
 * the warp, so that the lids close exactly. The others are only scaled with the mouth's width:
 * passing through the warp would make lips and brows swell as they move.
 */
export function fitMorphTargets(
  asset: HeadAsset,
  warp: Warp,
  positions: Float32Array,
): Float32Array {
  const [generic, fitted] = [asset.positions, positions].map((source) => {
    const mouth = getGroupControls(readControls(source, asset.controlIndices), 'mouth');
    return {
      width: measureDistance(mouth[0], mouth[6]),
      height: measureDistance(mouth[3], mouth[8]),
      cornerLift: (mouth[0].y + mouth[6].y) / 2 - mouth[11].y,
    };
  });
  const widthRatio = fitted.width / generic.width;
  const smileWeight = smoothstep(0, SMILE_CORNER_LIFT, fitted.cornerLift - generic.cornerLift);
  const heightRatios: Partial<Record<string, number>> = {
    // Pressing rolls the lips in, and thin lips have less to roll.
    mouthPress: fitted.height / generic.height,
    // A frown must first undo the smile that the photo left in the corners.
    mouthFrown: Math.sqrt(widthRatio) + SMILE_FROWN_GAIN * smileWeight,
  };
  const morphDeltas = asset.morphDeltas.slice();
  MORPH_TARGET_NAMES.forEach((name, target) => {
    const [start, end] = asset.morphOffsets.subarray(target);
    const deltas = morphDeltas.subarray(start * 3, end * 3);
    const region = MORPH_TARGET_REGIONS[name];
    if (region === 'mouth' || region === 'mouthCorners') {
      const heightRatio = heightRatios[name.replace(/Left|Right/, '')] ?? Math.sqrt(widthRatio);
      for (let offset = 0; offset < deltas.length; offset += 3) {
        deltas[offset] *= widthRatio;
        deltas[offset + 1] *= heightRatio;
      }
    } else if (region !== 'upperFace') {
      warpDeltas(asset, warp, positions, asset.morphVertexIndices.subarray(start, end), deltas);
    }
  });
  return morphDeltas;
}
