import type { Greeting } from '../../../types/clip';
import { createKeyframe } from '../../reactions';
import { createConfettiCannons, createFirework } from '../effects';
import { GOLD_COLORS } from '../sceneries/particles';
import { CHEER, GASP, GRIN, SMILE } from './faces';

const IMPRESSED = { mouthShrugLower: 0.7, mouthFrown: 0.35, browOuterUp: 0.8, browInnerUp: 0.4 };

/** A double take in close-up, then the camera pulls back on the fanfare. */
export const CONGRATULATIONS: Greeting = {
  label: 'Congratulations',
  headline: 'Congratulations!',
  line: ['Congratulations', '! I am so proud of you.'],
  sceneryId: 'gala',
  accessories: { hatId: 'crown' },
  intro: {
    keyframes: [
      createKeyframe(0, { eyeBlink: 0.2 }, { yaw: -16, pitch: 5, gazeYaw: -26, gazePitch: 10 }),
      createKeyframe(260, { eyeBlink: 0.2 }, { yaw: -17, pitch: 5, gazeYaw: -26, gazePitch: 10 }),
      createKeyframe(340, { browOuterUp: 0.5 }, { yaw: -17, pitch: 4 }),
      createKeyframe(620, GASP, { pitch: -2, breath: 1, easing: 'overshoot' }),
      createKeyframe(900, CHEER, { pitch: -7, roll: -4, breath: 1 }),
      createKeyframe(1200, CHEER, { pitch: -3, roll: -5, breath: 0.6 }),
      createKeyframe(1450, SMILE, { pitch: -2 }),
    ],
    camera: [
      { tMs: 0, zoom: 1.7, roll: 3 },
      { tMs: 600, zoom: 1.85, roll: 3 },
      { tMs: 820, shake: 0.014 },
      { tMs: 1200 },
    ],
    emitters: [
      ...createFirework(800, 0.16, 0.4, '#FFC94D'),
      ...createFirework(1000, 0.86, 0.34, '#FF6FC4'),
    ],
    headlineMs: 640,
  },
  speechStartMs: 1450,
  outro: {
    keyframes: [
      createKeyframe(0, SMILE, { pitch: -4 }),
      createKeyframe(200, IMPRESSED, { pitch: 7 }),
      createKeyframe(400, IMPRESSED, { pitch: -3 }),
      createKeyframe(620, IMPRESSED, { pitch: 8 }),
      createKeyframe(920, CHEER, { pitch: -8, yaw: -14, gazeYaw: -32, gazePitch: -20, breath: 1 }),
      createKeyframe(1150, CHEER, { pitch: -8, yaw: -15, gazeYaw: -32, gazePitch: -20, breath: 1 }),
      createKeyframe(1400, CHEER, { pitch: -8, yaw: 14, gazeYaw: 32, gazePitch: -20, breath: 0.7 }),
      createKeyframe(1580, CHEER, { pitch: -7, yaw: 15, gazeYaw: 32, gazePitch: -20, breath: 0.7 }),
      createKeyframe(1880, GRIN, { roll: 4 }),
    ],
    camera: [
      { tMs: 0, zoom: 1.08 },
      { tMs: 720, zoom: 1.14 },
      { tMs: 880, shake: 0.01, easing: 'easeOut' },
      { tMs: 1300 },
      { tMs: 2400, zoom: 1.05 },
    ],
    emitters: [
      ...createFirework(800, 0.14, 0.38, '#5FD8FF'),
      ...createFirework(1200, 0.87, 0.4, '#FFC94D'),
      ...createFirework(1600, 0.15, 0.52, '#FF6FC4'),
      ...createFirework(1800, 0.84, 0.58, '#8CFFB0'),
      ...createConfettiCannons(800, GOLD_COLORS),
    ],
  },
};
