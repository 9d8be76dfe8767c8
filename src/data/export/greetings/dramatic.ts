import type { Greeting } from '../../../types/clip';
import type { Emitter } from '../../../types/sprite';
import { createKeyframe } from '../../reactions';
import { GLARE } from './faces';

const HORROR = {
  eyeWide: 1,
  browInnerUp: 1,
  browOuterUp: 0.7,
  jawOpen: 0.7,
  mouthStretch: 0.4,
  mouthFrown: 0.6,
};

function createFlash(startMs: number): Emitter {
  return {
    shapeId: 'glow',
    layer: 'back',
    colors: ['#FFB49A'],
    x: 0.5,
    y: 0.5,
    width: 2.4,
    opacity: 0.7,
    startMs,
    lifetimeMs: 300,
    fadeOutMs: 300,
    isAdditive: true,
  };
}

/** Whips round to accuse the viewer, then three crash zooms on three chords. */
export const DRAMATIC: Greeting = {
  label: 'Dramatic',
  headline: 'HOW COULD YOU?',
  line: ['I know what you did', '. You ate the last cookie.'],
  sceneryId: 'drama',
  accessories: { glassesOn: false },
  intro: {
    keyframes: [
      createKeyframe(0, GLARE, { yaw: -20, pitch: 5, gazeYaw: -45 }),
      createKeyframe(660, GLARE, { yaw: -26, pitch: 7, gazeYaw: -45, breath: 1 }),
      createKeyframe(900, { eyeWide: 1, browDown: 0.7 }, { yaw: 2, pitch: 4, easing: 'overshoot' }),
      createKeyframe(1100, { eyeWide: 1, browDown: 0.7 }, { pitch: 4 }),
      createKeyframe(1350, GLARE, { pitch: 5 }),
    ],
    camera: [
      { tMs: 0, yaw: 20 },
      { tMs: 660, yaw: 22, zoom: 1.04 },
      { tMs: 840, zoom: 1.25, offsetY: -0.05, shake: 0.012, easing: 'easeOut' },
      { tMs: 1150, zoom: 1.25, offsetY: -0.05 },
    ],
    emitters: [createFlash(800)],
  },
  speechStartMs: 1350,
  outro: {
    keyframes: [
      createKeyframe(0, GLARE, { pitch: 5 }),
      createKeyframe(100, { ...GLARE, eyeSquint: 1, mouthPress: 0.6 }, { yaw: 12, pitch: 4 }),
      createKeyframe(390, { ...GLARE, eyeSquint: 1, mouthPress: 0.6 }, { yaw: 13, pitch: 4 }),
      createKeyframe(
        500,
        {
          browDownRight: 1,
          browOuterUpLeft: 1,
          eyeWideLeft: 0.8,
          eyeSquintRight: 0.8,
          mouthFrown: 0.6,
        },
        { yaw: -12, pitch: 3 },
      ),
      createKeyframe(
        880,
        {
          browDownRight: 1,
          browOuterUpLeft: 1,
          eyeWideLeft: 1,
          eyeSquintRight: 0.8,
          mouthFrown: 0.8,
        },
        { yaw: -13, pitch: 4 },
      ),
      createKeyframe(1040, HORROR, { pitch: -3, breath: 1, easing: 'overshoot' }),
      createKeyframe(1600, HORROR, { pitch: -4, breath: 1 }),
      createKeyframe(1680, HORROR, { pitch: -4, breath: 1, gazeYaw: -26 }),
      createKeyframe(1900, HORROR, { pitch: -4, yaw: -3, breath: 1, gazeYaw: -28 }),
      createKeyframe(2000, HORROR, { pitch: -4, breath: 1, gazeYaw: 26 }),
      createKeyframe(2220, HORROR, { pitch: -4, yaw: 3, breath: 1, gazeYaw: 28 }),
      createKeyframe(2340, { ...HORROR, jawOpen: 0.85 }, { pitch: -5, breath: 1 }),
    ],
    camera: [
      { tMs: 0, zoom: 1.36, offsetY: -0.05 },
      { tMs: 80, zoom: 1.8, roll: -8, offsetY: -0.05, easing: 'easeOut' },
      { tMs: 400, zoom: 1.85, roll: -8, offsetY: -0.05 },
      { tMs: 480, zoom: 2.5, roll: 9, offsetY: -0.05, easing: 'easeOut' },
      { tMs: 880, zoom: 2.6, roll: 9, offsetY: -0.05 },
      { tMs: 980, zoom: 1.06, roll: -4, shake: 0.03, easing: 'easeOut' },
      { tMs: 2600, zoom: 1.18, roll: -4, easing: 'easeOut' },
    ],
    emitters: [
      createFlash(900),
      {
        shapeId: 'speedLines',
        layer: 'back',
        colors: ['#FFE2C7'],
        count: 2,
        x: 0.5,
        y: 0.52,
        width: [1.9, 2.3],
        angle: [0, 360],
        opacity: 0.45,
        parallax: 0,
        startMs: 900,
        frequency: 7,
        pulse: 0.05,
      },
      ...[-1, 1].map((side): Emitter => ({
        shapeId: 'bolt',
        layer: 'back',
        colors: ['#FFD84D'],
        x: 0.5 + 0.39 * side,
        y: 0.46,
        width: 0.19,
        angle: 14 * side - 8,
        parallax: 0.1,
        startMs: 900,
        entrance: 'pop',
        frequency: 6,
        swing: 2,
      })),
    ],
    headlineMs: 800,
  },
};
