import type { Point } from '../../../types/layout';
import { measureDistance } from '../../layout/geometry';
import { clamp } from '../../math';
import { getGroupControls, readControls } from '../shape/controls';
import type { HeadAsset } from '../../mesh/headAsset';
import {
  ASSET_TARGET_NAMES,
  getTargetEntries,
  type AssetTargetName,
} from '../../mesh/morphEntries';
import type { Warp } from '../shape/warp';

/** High brows must drop further to frown, and low ones would cover the eyes. */
const BROW_DROP_GAIN = { min: 0.8, max: 1.5 };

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

interface Proportions {
  mouthWidth: number;
  mouthHeight: number;
  /** The height of the brows' inner ends above the inner corners of the eyes. */
  browHeight: number;
}

function measureProportions(asset: HeadAsset, positions: Float32Array): Proportions {
  const controls = readControls(positions, asset.controlIndices);
  const [mouth, browL, browR, eyeL, eyeR] = (
    ['mouth', 'browL', 'browR', 'eyeL', 'eyeR'] as const
  ).map((groupId) => getGroupControls(controls, groupId));
  return {
    mouthWidth: measureDistance(mouth[0], mouth[6]),
    mouthHeight: measureDistance(mouth[3], mouth[8]),
    browHeight: (browL[0].y - eyeL[0].y + browR[4].y - eyeR[4].y) / 2,
  };
}

/** Returns the factors for the X and the Y of the target `name`. */
function computeTargetScale(
  name: AssetTargetName,
  generic: Proportions,
  fitted: Proportions,
): Point {
  if (name.startsWith('browDown')) {
    return {
      x: 1,
      y: clamp(fitted.browHeight / generic.browHeight, BROW_DROP_GAIN.min, BROW_DROP_GAIN.max),
    };
  }
  const widthRatio = fitted.mouthWidth / generic.mouthWidth;
  // Pressing and rolling turn the lips in, and thin lips have less to turn.
  if (/^mouth(Press|Roll)/.test(name))
    return { x: widthRatio, y: fitted.mouthHeight / generic.mouthHeight };
  return /^(mouth|jaw|tongue)/.test(name)
    ? { x: widthRatio, y: Math.sqrt(widthRatio) }
    : { x: 1, y: 1 };
}

/**
 * Returns the morph deltas for `positions`, the generic head after `warp`. The eyes' targets follow
 * the warp, so that the lids close exactly. The others are only scaled: passing through the warp
 * would make lips and brows swell as they move.
 */
export function fitMorphTargets(
  asset: HeadAsset,
  warp: Warp,
  positions: Float32Array,
): Float32Array {
  const [generic, fitted] = [asset.positions, positions].map((source) =>
    measureProportions(asset, source),
  );
  const morphDeltas = asset.morphDeltas.slice();
  for (const name of ASSET_TARGET_NAMES) {
    const { vertices, deltas } = getTargetEntries(asset, morphDeltas, name);
    if (name.startsWith('eye')) warpDeltas(asset, warp, positions, vertices, deltas);
    const scale = computeTargetScale(name, generic, fitted);
    for (let offset = 0; offset < deltas.length; offset += 3) {
      deltas[offset] *= scale.x;
      deltas[offset + 1] *= scale.y;
    }
  }
  return morphDeltas;
}
