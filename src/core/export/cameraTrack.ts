import type { CameraKeyframe, CameraState } from '../../types/clip';
import { EASINGS } from '../animation/keyframes';
import { FRONT_VIEW } from '../animation/orbit';
import { lerp } from '../math';

const FRONT_CAMERA: CameraState = { ...FRONT_VIEW, roll: 0, offsetY: 0, shake: 0 };

/** Returns the camera at `timeMs`. The first and the last of `keyframes` hold beyond their times. */
export function sampleCamera(keyframes: readonly CameraKeyframe[], timeMs: number): CameraState {
  const elapsedCount = keyframes.filter(({ tMs }) => tMs <= timeMs).length;
  const previous = keyframes[Math.max(0, elapsedCount - 1)];
  const next = keyframes[elapsedCount] ?? previous;
  const ratio =
    next === previous
      ? 0
      : EASINGS[next.easing ?? 'smooth']((timeMs - previous.tMs) / (next.tMs - previous.tMs));
  const state = { ...FRONT_CAMERA };
  for (const key of Object.keys(state) as (keyof CameraState)[]) {
    state[key] = lerp(previous[key] ?? state[key], next[key] ?? state[key], ratio);
  }
  return state;
}
