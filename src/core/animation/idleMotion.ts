import { lerp, smoothstep } from '../math';
import { hashToUnit, sampleEnvelope, sampleNoise } from './curves';

/** One blink starts at a random time in each interval of this length. */
const BLINK_INTERVAL_MS = 3400;
const BLINK_START_RANGE = { min: 700, max: 2900 };
const BLINK_CLOSE_MS = 70;
const BLINK_HOLD_MS = 35;
const BLINK_OPEN_MS = 140;

/** The eyes fixate one direction per interval of this length. */
const FIXATION_MS = 1300;
const SACCADE_MS = 70;
const GLANCE_PROBABILITY = 0.35;
const GLANCE_DEGREES = 3.5;

/** Seed offsets that make the random channels independent. */
const CHANNELS = { blink: 0, glance: 1, direction: 2, yaw: 3, pitch: 4, roll: 5 };
const CHANNEL_COUNT = Object.keys(CHANNELS).length;

/** Angles are in degrees, with the axes of `Pose`. */
interface IdleMotion {
  blinkClosure: number;
  gazeYaw: number;
  yaw: number;
  pitch: number;
  roll: number;
}

function computeBlinkClosure(seed: number, timeMs: number): number {
  const intervalIndex = Math.floor(timeMs / BLINK_INTERVAL_MS);
  const jitter = hashToUnit(seed + CHANNELS.blink, intervalIndex);
  const startMs =
    intervalIndex * BLINK_INTERVAL_MS + lerp(BLINK_START_RANGE.min, BLINK_START_RANGE.max, jitter);
  return sampleEnvelope(timeMs - startMs, BLINK_CLOSE_MS, BLINK_HOLD_MS, BLINK_OPEN_MS);
}

function getFixationYaw(seed: number, fixationIndex: number): number {
  if (hashToUnit(seed + CHANNELS.glance, fixationIndex) > GLANCE_PROBABILITY) return 0;
  return GLANCE_DEGREES * (2 * hashToUnit(seed + CHANNELS.direction, fixationIndex) - 1);
}

function computeGazeYaw(seed: number, timeMs: number): number {
  const fixationIndex = Math.floor(timeMs / FIXATION_MS);
  return lerp(
    getFixationYaw(seed, fixationIndex - 1),
    getFixationYaw(seed, fixationIndex),
    smoothstep(0, SACCADE_MS, timeMs - fixationIndex * FIXATION_MS),
  );
}

/** Returns the blink, gaze and head sway at `timeMs` for the integer `idleSeed`. */
export function computeIdleMotion(idleSeed: number, timeMs: number): IdleMotion {
  const seed = idleSeed * CHANNEL_COUNT;
  return {
    blinkClosure: computeBlinkClosure(seed, timeMs),
    gazeYaw: computeGazeYaw(seed, timeMs),
    yaw: 2.6 * sampleNoise(seed + CHANNELS.yaw, timeMs / 2300),
    pitch: 1.2 * sampleNoise(seed + CHANNELS.pitch, timeMs / 1900),
    roll: 1.1 * sampleNoise(seed + CHANNELS.roll, timeMs / 3100),
  };
}
