import { BLINK_WEIGHTS, WINK_WEIGHTS } from '../../data/expressions';
import { createWeightArray, type MorphRegion, type MorphWeights } from '../../data/morphTargets';
import type { EyeSide, Pose, ScheduledWink } from '../../types/animation';
import { lerp } from '../math';
import { sampleEnvelope } from './curves';
import { listTargetIndices } from './pose';
import { WINK_DURATION_MS } from './timing';

const WINK_CLOSE_MS = 90;
const WINK_HOLD_MS = 100;
const WINK_OPEN_MS = WINK_DURATION_MS - WINK_CLOSE_MS - WINK_HOLD_MS;

interface EyelidLayer {
  weights: Float32Array;
  /** Every target of the closing eyelids, and each other target with a non-zero weight. */
  overriddenIndices: number[];
}

function createEyelidLayer(morphWeights: MorphWeights, ...regions: MorphRegion[]): EyelidLayer {
  const weights = createWeightArray(morphWeights);
  const eyelidIndices = listTargetIndices(...regions);
  const overriddenIndices = [...weights.keys()].filter(
    (index) => weights[index] > 0 || eyelidIndices.includes(index),
  );
  return { weights, overriddenIndices };
}

const EYELID_LAYERS = {
  left: createEyelidLayer(WINK_WEIGHTS.left, 'leftEyelid'),
  right: createEyelidLayer(WINK_WEIGHTS.right, 'rightEyelid'),
  both: createEyelidLayer(BLINK_WEIGHTS, 'leftEyelid', 'rightEyelid'),
};

/** Blends the eyelids of `side` from their weights in `pose` (`closure` 0) to closed (1). */
export function closeEyelids(pose: Pose, side: EyeSide | 'both', closure: number): void {
  const { weights, overriddenIndices } = EYELID_LAYERS[side];
  for (const index of overriddenIndices) {
    pose.morphWeights[index] = lerp(pose.morphWeights[index], weights[index], closure);
  }
}

/** Returns the closure in [0, 1] that `winks` give to `eye` at `timeMs`. */
export function computeWinkClosure(
  winks: readonly ScheduledWink[],
  eye: EyeSide,
  timeMs: number,
): number {
  let closure = 0;
  for (const wink of winks) {
    if (wink.eye !== eye) continue;
    const elapsedMs = timeMs - wink.startMs;
    closure = Math.max(
      closure,
      sampleEnvelope(elapsedMs, WINK_CLOSE_MS, WINK_HOLD_MS, WINK_OPEN_MS),
    );
  }
  return closure;
}
