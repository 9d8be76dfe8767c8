import type { Keyframe, ReactionId } from '../types/animation';
import { EXPRESSIONS } from './expressions';
import { mirrorWeights, type SymmetricWeights } from './morphTargets';

interface Reaction {
  label: string;
  keyframes: readonly Keyframe[];
  /** The time of the most characteristic pose, for a still picture. */
  peakMs: number;
}

type KeyframeMotion = Omit<Keyframe, 'tMs' | 'weights'>;

export function createKeyframe(
  tMs: number,
  weights: SymmetricWeights,
  motion?: KeyframeMotion,
): Keyframe {
  return { tMs, weights: mirrorWeights(weights), ...motion };
}

const HAPPINESS = EXPRESSIONS.happiness.morphWeights;
const SLIGHT_SMILE = { mouthSmile: 0.5, cheekSquint: 0.3, eyeSquint: 0.25 };
const LAUGH = {
  ...HAPPINESS,
  eyeBlink: 1,
  cheekSquint: 1,
  mouthDimple: 0.45,
  browOuterUp: 0,
  browInnerUp: 0.15,
};
const KISS = { mouthPucker: 1, mouthShrugLower: 0.3, browInnerUp: 0.4, browOuterUp: 0.3 };
const TONGUE_OUT = {
  tongueOut: 1,
  jawOpen: 0.42,
  mouthSmile: 0.55,
  mouthUpperUp: 0.2,
  cheekSquint: 0.6,
  eyeSquint: 0.6,
  browOuterUp: 0.4,
};
const EYE_ROLL = {
  browOuterUp: 0.45,
  browInnerUp: 0.3,
  mouthPress: 0.5,
  mouthDimpleLeft: 0.7,
  mouthFrown: 0.3,
};
const CRY = {
  browInnerUp: 1,
  browDown: 0.6,
  eyeSquint: 1,
  eyeBlink: 1,
  cheekSquint: 0.55,
  noseSneer: 0.3,
  mouthFrown: 1,
  mouthStretch: 0.6,
  mouthShrugLower: 0.7,
};
const RAISED_EYEBROW = {
  browOuterUpLeft: 1,
  browInnerUp: 0.25,
  browDownRight: 0.8,
  eyeSquintRight: 0.6,
  eyeWideLeft: 0.25,
  mouthPress: 0.4,
  mouthSmileLeft: 0.25,
  mouthFrownRight: 0.3,
};
const REFUSAL = {
  browDown: 0.35,
  browInnerUp: 0.3,
  mouthFrown: 0.45,
  mouthPress: 0.5,
  eyeBlink: 0.15,
};

export const REACTIONS: Record<ReactionId, Reaction> = {
  laugh: {
    label: 'Laugh',
    peakMs: 970,
    keyframes: [
      createKeyframe(260, HAPPINESS, { pitch: 1, breath: 0.6 }),
      createKeyframe(480, { ...LAUGH, jawOpen: 0.5 }, { pitch: -5, roll: 3, breath: 1 }),
      createKeyframe(600, { ...LAUGH, jawOpen: 0.32 }, { pitch: -3.5, roll: 3.5, breath: 0.5 }),
      createKeyframe(720, { ...LAUGH, jawOpen: 0.5 }, { pitch: -5.5, roll: 4, breath: 0.9 }),
      createKeyframe(840, { ...LAUGH, jawOpen: 0.3 }, { pitch: -1.5, roll: 4.5, breath: 0.35 }),
      createKeyframe(970, { ...LAUGH, jawOpen: 0.5 }, { pitch: -2, roll: 5, breath: 0.75 }),
      createKeyframe(1100, { ...LAUGH, jawOpen: 0.25 }, { pitch: 1.5, roll: 5, breath: 0.2 }),
      createKeyframe(1240, { ...LAUGH, jawOpen: 0.4 }, { pitch: 0.5, roll: 4.5, breath: 0.5 }),
      createKeyframe(1500, HAPPINESS, { pitch: 2.5, roll: 4 }),
      createKeyframe(1950, HAPPINESS, { roll: 3, breath: 0.5 }),
    ],
  },
  kiss: {
    label: 'Kiss',
    peakMs: 850,
    keyframes: [
      createKeyframe(350, { ...KISS, eyeBlink: 0.25 }, { pitch: 2.5, roll: -2, breath: 0.6 }),
      createKeyframe(700, { ...KISS, eyeBlink: 1 }, { pitch: -4, roll: -5, breath: 0.8 }),
      createKeyframe(950, { ...KISS, eyeBlink: 1 }, { pitch: -5, roll: -6, breath: 0.8 }),
      createKeyframe(
        1080,
        { mouthFunnel: 0.5, jawOpen: 0.25, eyeBlink: 0.4, browOuterUp: 0.4 },
        { pitch: -7, roll: -5, easing: 'easeOut' },
      ),
      createKeyframe(1400, SLIGHT_SMILE, { roll: -3 }),
      createKeyframe(1800, SLIGHT_SMILE, { roll: -2 }),
    ],
  },
  tongueOut: {
    label: 'Tongue out',
    peakMs: 750,
    keyframes: [
      createKeyframe(180, { ...TONGUE_OUT, tongueOut: 0.1 }, { pitch: 1 }),
      createKeyframe(420, TONGUE_OUT, { pitch: -3, roll: -4 }),
      createKeyframe(750, TONGUE_OUT, { pitch: -2, yaw: 3, roll: 6 }),
      createKeyframe(1080, TONGUE_OUT, { pitch: -2, yaw: -3, roll: -5 }),
      createKeyframe(1350, TONGUE_OUT, { pitch: -2, roll: 3 }),
      createKeyframe(1530, { ...TONGUE_OUT, tongueOut: 0 }, { roll: 3 }),
      createKeyframe(1800, SLIGHT_SMILE, { roll: 2 }),
    ],
  },
  eyeRoll: {
    label: 'Eye roll',
    peakMs: 900,
    keyframes: [
      createKeyframe(
        260,
        { eyeBlink: 0.3, mouthPress: 0.3 },
        { gazeYaw: -22, gazePitch: -4, pitch: 1.5, breath: 0.4 },
      ),
      createKeyframe(460, EYE_ROLL, {
        gazeYaw: -14,
        gazePitch: -19,
        breath: 0.8,
        easing: 'easeIn',
      }),
      createKeyframe(640, EYE_ROLL, {
        gazePitch: -23,
        pitch: -2,
        yaw: 2,
        roll: -1.5,
        breath: 1,
        easing: 'linear',
      }),
      createKeyframe(900, EYE_ROLL, {
        gazeYaw: 20,
        gazePitch: -24,
        pitch: -4,
        yaw: 5,
        roll: -4,
        breath: 1,
        easing: 'easeOut',
      }),
      createKeyframe(1250, EYE_ROLL, {
        gazeYaw: 30,
        gazePitch: -14,
        pitch: -3,
        yaw: 7,
        roll: -5,
        breath: 0.6,
      }),
      createKeyframe(1430, { ...EYE_ROLL, eyeBlink: 1 }, { gazeYaw: 12, yaw: 5, roll: -4 }),
      createKeyframe(
        1700,
        { eyeBlink: 0.3, mouthPress: 0.5, mouthDimpleLeft: 0.6 },
        { pitch: 2, yaw: 2, roll: -2 },
      ),
    ],
  },
  cry: {
    label: 'Cry',
    peakMs: 900,
    keyframes: [
      createKeyframe(450, EXPRESSIONS.sadness.morphWeights, { pitch: 1, roll: -2, breath: 0.3 }),
      createKeyframe(
        900,
        { ...CRY, jawOpen: 0.35, mouthLowerDown: 0.4 },
        { pitch: -4, roll: -4, breath: 1 },
      ),
      createKeyframe(
        1060,
        { ...CRY, jawOpen: 0.2, mouthLowerDown: 0.3 },
        { pitch: -1, roll: -4, breath: 0.4 },
      ),
      createKeyframe(
        1220,
        { ...CRY, jawOpen: 0.32, mouthLowerDown: 0.4 },
        { pitch: -2.5, roll: -4.5, breath: 0.9 },
      ),
      createKeyframe(
        1380,
        { ...CRY, jawOpen: 0.16, mouthLowerDown: 0.3 },
        { pitch: 1.5, roll: -5, breath: 0.3 },
      ),
      createKeyframe(
        1540,
        { ...CRY, jawOpen: 0.26, mouthLowerDown: 0.3 },
        { roll: -5, breath: 0.7 },
      ),
      createKeyframe(1900, CRY, { pitch: 5, yaw: -3, roll: -5 }),
      createKeyframe(2400, EXPRESSIONS.sadness.morphWeights, { pitch: 2, roll: -3, breath: 0.6 }),
    ],
  },
  raisedEyebrow: {
    label: 'Raised eyebrow',
    peakMs: 900,
    keyframes: [
      createKeyframe(420, RAISED_EYEBROW, { yaw: -6, pitch: 3, roll: 3 }),
      createKeyframe(1600, RAISED_EYEBROW, { yaw: -8, pitch: 4, roll: 4 }),
    ],
  },
  nod: {
    label: 'Nod',
    peakMs: 900,
    keyframes: [
      createKeyframe(180, { mouthSmile: 0.25, browOuterUp: 0.3 }, { pitch: -3 }),
      createKeyframe(430, { ...SLIGHT_SMILE, eyeBlink: 0.3 }, { pitch: 9 }),
      createKeyframe(670, SLIGHT_SMILE, { pitch: -2 }),
      createKeyframe(900, SLIGHT_SMILE, { pitch: 7 }),
      createKeyframe(1200, SLIGHT_SMILE, { pitch: -0.5 }),
    ],
  },
  shake: {
    label: 'Shake',
    peakMs: 480,
    keyframes: [
      createKeyframe(220, REFUSAL, { yaw: -9, pitch: 1 }),
      createKeyframe(480, REFUSAL, { yaw: 12, pitch: 1.5 }),
      createKeyframe(740, REFUSAL, { yaw: -11, pitch: 2 }),
      createKeyframe(1000, REFUSAL, { yaw: 8, pitch: 2 }),
      createKeyframe(1260, REFUSAL, { yaw: -3, pitch: 1 }),
    ],
  },
};

/** What a new head does when it first appears. */
export const GREETING_KEYFRAMES: readonly Keyframe[] = [
  createKeyframe(350, {}),
  createKeyframe(
    650,
    { ...SLIGHT_SMILE, browOuterUp: 0.6, browInnerUp: 0.4 },
    { pitch: -3, breath: 0.6 },
  ),
  createKeyframe(1000, HAPPINESS, { pitch: 1.5, roll: 4 }),
  createKeyframe(1900, HAPPINESS, { roll: 3 }),
  createKeyframe(2400, SLIGHT_SMILE, { roll: 1 }),
];

/** The response to a tap on the head. */
export const FLINCH_KEYFRAMES: readonly Keyframe[] = [
  createKeyframe(
    90,
    { eyeBlink: 1, cheekSquint: 0.8, browDown: 0.6, noseSneer: 0.5 },
    { pitch: -4, yaw: 3, roll: -2, breath: 0.8, easing: 'easeOut' },
  ),
  createKeyframe(
    190,
    { eyeBlink: 1, cheekSquint: 0.7, browDown: 0.5, noseSneer: 0.4 },
    { pitch: -4.5, yaw: 3.5, roll: -2, breath: 0.8 },
  ),
  createKeyframe(
    400,
    { browOuterUp: 0.5, browInnerUp: 0.4, mouthSmile: 0.25 },
    { pitch: -1, breath: 0.3 },
  ),
];
