import type { Pose } from '../../types/animation';
import { lerp, smoothstep } from '../math';
import { hashToUnit, sampleEnvelope, sampleNoise } from './curves';

/** One blink starts at a random time in each interval of this length. */
const BLINK_INTERVAL_MS = 3400;
const BLINK_START_RANGE = { min: 700, max: 2900 };
const BLINK_CLOSE_MS = 70;
const BLINK_HOLD_MS = 35;
const BLINK_OPEN_MS = 140;

/** The eyes fixate one direction per interval of this length. */
const FIXATION_MS = 900;
const SACCADE_MS = 50;
const SACCADE_DEGREES = 1.8;
const GLANCE_PROBABILITY = 0.15;
const GLANCE_DEGREES = 7;
/** Amplitude of vertical eye movements relative to horizontal ones. */
const VERTICAL_GAZE_RATIO = 0.45;

const BREATH_PERIOD_MS = 4200;
const BREATH_DEPTH = 0.6;

/** Seed offsets that make the random channels independent. */
const CHANNELS = {
  blink: 0,
  glance: 1,
  gazeYaw: 2,
  yaw: 3,
  pitch: 4,
  roll: 5,
  gazePitch: 6,
  saccadeDelay: 7,
};
const CHANNEL_COUNT = Object.keys(CHANNELS).length;

interface IdleMotion extends Omit<Pose, 'morphWeights' | 'switchWeight'> {
  blinkClosure: number;
}

function computeBlinkClosure(seed: number, timeMs: number): number {
  const intervalIndex = Math.floor(timeMs / BLINK_INTERVAL_MS);
  const jitter = hashToUnit(seed + CHANNELS.blink, intervalIndex);
  const startMs =
    intervalIndex * BLINK_INTERVAL_MS + lerp(BLINK_START_RANGE.min, BLINK_START_RANGE.max, jitter);
  return sampleEnvelope(timeMs - startMs, BLINK_CLOSE_MS, BLINK_HOLD_MS, BLINK_OPEN_MS);
}

/** Returns the offset in degrees of one fixation from the gaze target, along the axis `channel`. */
function getFixationAngle(seed: number, channel: number, fixationIndex: number): number {
  const isGlance = hashToUnit(seed + CHANNELS.glance, fixationIndex) < GLANCE_PROBABILITY;
  const amplitude = isGlance ? GLANCE_DEGREES : SACCADE_DEGREES;
  return amplitude * (2 * hashToUnit(seed + channel, fixationIndex) - 1);
}

function computeGazeAngle(seed: number, channel: number, timeMs: number): number {
  const fixationIndex = Math.floor(timeMs / FIXATION_MS);
  const delayMs = (FIXATION_MS / 2) * hashToUnit(seed + CHANNELS.saccadeDelay, fixationIndex);
  return lerp(
    getFixationAngle(seed, channel, fixationIndex - 1),
    getFixationAngle(seed, channel, fixationIndex),
    smoothstep(0, SACCADE_MS, timeMs - fixationIndex * FIXATION_MS - delayMs),
  );
}

/** Returns the blink, gaze offset, breath and head sway at `timeMs` for the integer `idleSeed`. */
export function computeIdleMotion(idleSeed: number, timeMs: number): IdleMotion {
  const seed = idleSeed * CHANNEL_COUNT;
  return {
    blinkClosure: computeBlinkClosure(seed, timeMs),
    gazeYaw: computeGazeAngle(seed, CHANNELS.gazeYaw, timeMs),
    gazePitch: VERTICAL_GAZE_RATIO * computeGazeAngle(seed, CHANNELS.gazePitch, timeMs),
    breath: BREATH_DEPTH * Math.sin((Math.PI * timeMs) / BREATH_PERIOD_MS) ** 2,
    yaw: 2.6 * sampleNoise(seed + CHANNELS.yaw, timeMs / 2300),
    pitch: 1.2 * sampleNoise(seed + CHANNELS.pitch, timeMs / 1900),
    roll: 1.1 * sampleNoise(seed + CHANNELS.roll, timeMs / 3100),
  };
}
