import { BLINK_WEIGHTS, WINK_WEIGHTS } from '../../data/expressions';
import {
  createWeightArray,
  MORPH_TARGET_INDICES,
  type MorphRegion,
  type MorphWeights,
} from '../../data/morphTargets';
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
  /** Every target of the closing eyelids, whose weight the layer overrides. */
  eyelidIndices: number[];
  /** Each other target with a non-zero weight, which is a lower bound. */
  squeezeIndices: number[];
}

function createEyelidLayer(morphWeights: MorphWeights, ...regions: MorphRegion[]): EyelidLayer {
  const weights = createWeightArray(morphWeights);
  const eyelidIndices = listTargetIndices(...regions);
  const squeezeIndices = [...weights.keys()].filter(
    (index) => weights[index] > 0 && !eyelidIndices.includes(index),
  );
  return { weights, eyelidIndices, squeezeIndices };
}

const EYELID_LAYERS = {
  left: createEyelidLayer(WINK_WEIGHTS.left, 'leftEyelid'),
  right: createEyelidLayer(WINK_WEIGHTS.right, 'rightEyelid'),
  both: createEyelidLayer(BLINK_WEIGHTS, 'leftEyelid', 'rightEyelid'),
};

/** Blends the eyelids of `side` from their weights in `pose` (`closure` 0) to closed (1). */
export function closeEyelids(pose: Pose, side: EyeSide | 'both', closure: number): void {
  if (closure === 0) return;
  const { morphWeights } = pose;
  const { weights, eyelidIndices, squeezeIndices } = EYELID_LAYERS[side];
  for (const index of eyelidIndices) {
    morphWeights[index] = lerp(morphWeights[index], weights[index], closure);
  }
  for (const index of squeezeIndices) {
    morphWeights[index] = Math.max(morphWeights[index], weights[index] * closure);
  }
}

const LID_TARGETS = (['Left', 'Right'] as const).map((side) => ({
  blinkIndex: MORPH_TARGET_INDICES[`eyeBlink${side}`],
  otherIndices: (['Squint', 'Wide', 'LookUp', 'LookDown'] as const).map(
    (action) => MORPH_TARGET_INDICES[`eye${action}${side}`],
  ),
}));

/** Fades each eye's other lid targets out as it closes, so that its lids meet exactly. */
export function resolveEyelids(morphWeights: Float32Array): void {
  for (const { blinkIndex, otherIndices } of LID_TARGETS) {
    for (const index of otherIndices) morphWeights[index] *= 1 - morphWeights[blinkIndex];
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
