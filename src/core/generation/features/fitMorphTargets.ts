import { measureDistance } from '../../layout/geometry';
import { getGroupControls, readControls } from '../shape/controls';
import type { HeadAsset } from '../../mesh/headAsset';
import { ASSET_TARGET_NAMES, getTargetEntries } from '../../mesh/morphEntries';
import type { Warp } from '../shape/warp';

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
    };
  });
  const widthRatio = fitted.width / generic.width;
  const morphDeltas = asset.morphDeltas.slice();
  for (const name of ASSET_TARGET_NAMES) {
    const { vertices, deltas } = getTargetEntries(asset, morphDeltas, name);
    if (name.startsWith('eye')) warpDeltas(asset, warp, positions, vertices, deltas);
    if (!/^(mouth|jaw|tongue)/.test(name)) continue;
    // Pressing and rolling turn the lips in, and thin lips have less to turn.
    const heightRatio = /^mouth(Press|Roll)/.test(name)
      ? fitted.height / generic.height
      : Math.sqrt(widthRatio);
    for (let offset = 0; offset < deltas.length; offset += 3) {
      deltas[offset] *= widthRatio;
      deltas[offset + 1] *= heightRatio;
    }
  }
  return morphDeltas;
}
