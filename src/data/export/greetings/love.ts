import type { Greeting } from '../../../types/clip';
import { createKeyframe } from '../../reactions';
import { BLUSH, createBurst, createKissHearts } from '../effects';
import { HEART_COLORS } from '../sceneries/particles';
import { GRIN, SMILE, TOUCHED } from './faces';

const KISS = { mouthPucker: 1, mouthShrugLower: 0.3, browInnerUp: 0.5, eyeBlink: 1 };

/** Looks up shyly, and ends with a kiss on the harp's last note. */
export const LOVE: Greeting = {
  label: 'Love',
  headline: 'I love you',
  line: ['I love you', '. Even more than pizza.'],
  sceneryId: 'hearts',
  accessories: { glassesOn: true, glassesId: 'hearts' },
  intro: {
    keyframes: [
      createKeyframe(
        0,
        { mouthSmile: 0.3, mouthPress: 0.4 },
        { yaw: 18, pitch: 10, gazeYaw: 24, gazePitch: 20 },
      ),
      createKeyframe(
        400,
        { ...SMILE, mouthPress: 0.4 },
        { yaw: 20, pitch: 11, roll: -3, gazeYaw: 24, gazePitch: 20 },
      ),
      createKeyframe(800, { ...GRIN, browOuterUp: 0.7 }, { yaw: 2, pitch: -3, roll: 5, breath: 1 }),
      createKeyframe(1300, { ...TOUCHED, eyeBlink: 0.5 }, { roll: 9, pitch: 1 }),
      createKeyframe(1600, { ...SMILE, browInnerUp: 0.5 }, { roll: 5 }),
    ],
    camera: [
      { tMs: 0, zoom: 1.25, yaw: -10, roll: -4 },
      { tMs: 1500, easing: 'easeOut' },
    ],
    emitters: [...BLUSH, createBurst(600, 'heart', HEART_COLORS)],
    headlineMs: 500,
  },
  speechStartMs: 1600,
  outro: {
    keyframes: [
      createKeyframe(0, { ...SMILE, browInnerUp: 0.5 }, { roll: 2 }),
      createKeyframe(300, { ...KISS, mouthPucker: 0.6 }, { pitch: 4, roll: -2, breath: 1 }),
      createKeyframe(800, KISS, { pitch: -5, roll: -6, breath: 1 }),
      createKeyframe(
        940,
        { mouthFunnel: 0.5, jawOpen: 0.25, browOuterUp: 0.6 },
        { pitch: -8, roll: -5, easing: 'easeOut' },
      ),
      createKeyframe(1400, GRIN, { roll: -3 }),
      createKeyframe(2200, GRIN, { roll: 6 }),
    ],
    camera: [
      { tMs: 0, zoom: 1.06 },
      { tMs: 280, zoom: 1.02 },
      { tMs: 880, zoom: 1.26 },
      { tMs: 1500, zoom: 1.03, easing: 'easeOut' },
    ],
    emitters: [...createKissHearts(900), createBurst(1500, 'heart', HEART_COLORS)],
  },
};
