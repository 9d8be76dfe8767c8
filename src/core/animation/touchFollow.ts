import type { Keyframe } from '../../types/animation';
import type { Point } from '../../types/layout';
import { lerp, RADIANS_PER_DEGREE } from '../math';

const FOLLOW = {
  /** The distance in head space units from the eyes to the plane of the finger. */
  distance: 3.2,
  eyeDurationMs: 120,
  headDurationMs: 600,
  /** The share of the direction that the head takes. The eyes take the rest. */
  headShare: 0.35,
};

const CENTER: Point = { x: 0, y: 0 };

/** A movement of the eyes and the head towards a finger. Points are offsets from the eyes, with Y up. */
export interface TouchFollow {
  eyeStart: Point;
  headStart: Point;
  target: Point;
  startMs: number;
}

export const NO_TOUCH_FOLLOW: TouchFollow = {
  eyeStart: CENTER,
  headStart: CENTER,
  target: CENTER,
  startMs: -Infinity,
};

function samplePoints(
  { eyeStart, headStart, target, startMs }: TouchFollow,
  timeMs: number,
): [eyes: Point, head: Point] {
  const easeOut = (start: Point, durationMs: number): Point => {
    const remainder = Math.max(0, 1 - (timeMs - startMs) / durationMs) ** 3;
    return { x: lerp(target.x, start.x, remainder), y: lerp(target.y, start.y, remainder) };
  };
  return [easeOut(eyeStart, FOLLOW.eyeDurationMs), easeOut(headStart, FOLLOW.headDurationMs)];
}

function computeAngle(offset: number): number {
  return Math.atan(offset / FOLLOW.distance) / RADIANS_PER_DEGREE;
}

/** Continues `follow` from `timeMs` towards `target`, or back to the camera if that is null. */
export function retargetFollow(
  follow: TouchFollow,
  target: Point | null,
  timeMs: number,
): TouchFollow {
  const [eyeStart, headStart] = samplePoints(follow, timeMs);
  return { eyeStart, headStart, target: target ?? CENTER, startMs: timeMs };
}

export function isFollowSettled({ startMs }: TouchFollow, timeMs: number): boolean {
  return timeMs >= startMs + FOLLOW.headDurationMs;
}

/** Returns the gaze and the head's rotation at `timeMs`, as the only keyframe of a layer that starts then. */
export function sampleFollow(follow: TouchFollow, timeMs: number): Keyframe {
  const [eyes, head] = samplePoints(follow, timeMs);
  return {
    tMs: 0,
    gazeYaw: computeAngle(eyes.x),
    gazePitch: -computeAngle(eyes.y),
    yaw: FOLLOW.headShare * computeAngle(head.x),
    pitch: -FOLLOW.headShare * computeAngle(head.y),
  };
}
