import type { Greeting } from '../../../types/clip';
import { createKeyframe } from '../../reactions';
import { createTears } from '../effects';
import { POUT } from './faces';

const PLEADING = { browInnerUp: 1, browDown: 0.2, mouthFrown: 0.45 };
const SOB = {
  ...POUT,
  eyeBlink: 1,
  eyeSquint: 1,
  cheekSquint: 0.7,
  browDown: 0.55,
  mouthStretch: 0.6,
  jawOpen: 0.3,
};

/** Avoids the viewer's eyes, sobs to a trombone, and opens one eye to see whether it worked. */
export const SORRY: Greeting = {
  label: 'Sorry',
  headline: 'I’m so sorry',
  line: ['I am so sorry', '. Please forgive this face.'],
  sceneryId: 'rain',
  accessories: { glassesOn: false },
  intro: {
    keyframes: [
      createKeyframe(0, POUT, { yaw: -17, pitch: 11, gazeYaw: -24, gazePitch: 26 }),
      createKeyframe(480, POUT, { yaw: -18, pitch: 12, gazeYaw: -24, gazePitch: 26 }),
      createKeyframe(580, POUT, { yaw: -16, pitch: 10 }),
      createKeyframe(850, POUT, { yaw: -15, pitch: 9 }),
      createKeyframe(960, POUT, { yaw: -18, pitch: 12, gazeYaw: -28, gazePitch: 26 }),
      createKeyframe(1300, { ...POUT, eyeBlink: 1 }, { yaw: -10, pitch: 4, breath: 1 }),
      createKeyframe(1700, PLEADING, { pitch: 3, roll: -5 }),
    ],
    camera: [
      { tMs: 0, pitch: 8 },
      { tMs: 1800, pitch: 2 },
    ],
    emitters: [],
    headlineMs: 500,
  },
  speechStartMs: 1700,
  outro: {
    keyframes: [
      createKeyframe(0, PLEADING, { pitch: 3, roll: -4 }),
      createKeyframe(180, { ...POUT, eyeWide: 0.3 }, { pitch: 3, roll: 5 }),
      createKeyframe(580, { ...POUT, eyeWide: 0.6, mouthShrugLower: 1 }, { pitch: 4, roll: -7 }),
      createKeyframe(980, { ...POUT, eyeSquint: 0.8, mouthShrugLower: 1 }, { roll: 5, breath: 1 }),
      createKeyframe(1280, SOB, { pitch: -7, breath: 1 }),
      createKeyframe(1430, { ...SOB, jawOpen: 0.15 }, { pitch: -3, breath: 0.3 }),
      createKeyframe(1580, SOB, { pitch: -6, breath: 0.9 }),
      createKeyframe(1800, { ...POUT, eyeBlink: 1 }),
      createKeyframe(1980, { ...POUT, eyeBlink: 1 }),
      createKeyframe(
        2080,
        { ...POUT, eyeBlinkRight: 1, browOuterUpLeft: 1, eyeWideLeft: 0.5 },
        { yaw: -5 },
      ),
      createKeyframe(
        2450,
        { ...POUT, eyeBlinkRight: 1, browOuterUpLeft: 1, eyeWideLeft: 0.5 },
        { yaw: -6 },
      ),
      createKeyframe(
        2750,
        { browInnerUp: 1, mouthSmile: 0.4, mouthPress: 0.4, eyeWide: 0.3 },
        { roll: -7, pitch: 3 },
      ),
    ],
    camera: [
      { tMs: 0, zoom: 1.04, pitch: 2 },
      { tMs: 400, zoom: 1.12, pitch: 2, easing: 'overshoot' },
      { tMs: 800, zoom: 1.21, pitch: 2, easing: 'overshoot' },
      { tMs: 1200, zoom: 1.3, pitch: 2, easing: 'overshoot' },
      { tMs: 2300, zoom: 1.32 },
      { tMs: 2850, zoom: 1.05 },
    ],
    emitters: createTears(500, 6),
  },
};
