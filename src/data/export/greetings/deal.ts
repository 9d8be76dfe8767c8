import type { Greeting } from '../../../types/clip';
import { createKeyframe } from '../../reactions';
import { createBurst, createGlint } from '../effects';
import { SMIRK } from './faces';

/** Keeps still while the shades descend, then nods to the beat. */
export const DEAL: Greeting = {
  label: 'Deal with it',
  headline: 'DEAL WITH IT',
  line: ['I was right all along', '. Deal with it.'],
  sceneryId: 'neon',
  accessories: { glassesOn: true, glassesId: 'pixel' },
  intro: {
    keyframes: [
      createKeyframe(0, { eyeBlink: 0.3 }, { yaw: 20, pitch: -5, gazeYaw: 36 }),
      createKeyframe(300, { eyeBlink: 0.3 }, { yaw: 19, pitch: -5, gazeYaw: 36 }),
      createKeyframe(420, SMIRK, { yaw: 17, pitch: -5 }),
      createKeyframe(900, { ...SMIRK, mouthSmileLeft: 0.45 }, { pitch: -4, roll: 3 }),
    ],
    camera: [
      { tMs: 0, yaw: -12, zoom: 1.1, offsetY: -0.03 },
      { tMs: 1200, zoom: 1.18, offsetY: -0.04, easing: 'easeOut' },
    ],
    emitters: [],
  },
  speechStartMs: 900,
  outro: {
    keyframes: [
      createKeyframe(0, { ...SMIRK, mouthSmileLeft: 0.45 }, { pitch: -3 }),
      createKeyframe(300, { browOuterUp: 0.6, mouthPress: 0.3 }, { gazePitch: -20 }),
      createKeyframe(700, { browOuterUp: 0.7, mouthPress: 0.3 }, { gazePitch: -20 }),
      createKeyframe(850, SMIRK),
      createKeyframe(1200, SMIRK),
      ...[0, 1, 2].flatMap((index) => [
        createKeyframe(1320 + 600 * index, SMIRK, {
          pitch: 7,
          roll: index % 2 ? -4 : 4,
          easing: 'easeOut',
        }),
        createKeyframe(1720 + 600 * index, SMIRK, { pitch: -5, breath: 0.7 }),
      ]),
      createKeyframe(
        3150,
        { ...SMIRK, mouthSmileLeft: 1, mouthSmileRight: 0.35 },
        { pitch: -4, yaw: -7, roll: 5, easing: 'overshoot' },
      ),
    ],
    camera: [
      { tMs: 0, zoom: 1.24, offsetY: -0.04 },
      { tMs: 1180, zoom: 1.55, offsetY: -0.04, easing: 'easeIn' },
      { tMs: 1300, zoom: 1.04, shake: 0.022, easing: 'easeOut' },
      { tMs: 1780, zoom: 1.04 },
      ...[1800, 2400, 3000].flatMap((tMs) => [
        { tMs: tMs + 50, zoom: 1.1 },
        { tMs: tMs + 550, zoom: 1.04, easing: 'easeOut' as const },
      ]),
    ],
    emitters: [
      createBurst(1200, 'star', ['#2DE2FF', '#FFFFFF', '#FFE84D']),
      createGlint(1650, 0.56, -0.08),
    ],
    headlineMs: 1100,
    glassesLandingMs: 1200,
  },
};
