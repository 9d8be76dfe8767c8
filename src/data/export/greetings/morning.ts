import type { Greeting } from '../../../types/clip';
import type { Emitter } from '../../../types/sprite';
import { createKeyframe } from '../../reactions';
import { createBurst } from '../effects';
import { GRIN, SMILE } from './faces';

const ASLEEP = { eyeBlink: 1, jawOpen: 0.12 };
const YAWN = {
  eyeBlink: 1,
  eyeSquint: 1,
  browInnerUp: 0.8,
  noseSneer: 0.35,
  jawOpen: 1,
  mouthFunnel: 0.3,
};
const STARTLED = { eyeWide: 1, browOuterUp: 1, browInnerUp: 0.7 };

function createSnores(startMs: number): Emitter[] {
  return [0, 1, 2].map((index) => ({
    shapeId: 'letterZ',
    layer: 'face',
    colors: ['#3D7BFF'],
    x: 0.9,
    y: 0.2,
    width: 0.24,
    startMs: startMs + 240 * index,
    entrance: 'pop',
    velocityX: 0.7,
    velocityY: -1.1,
    growth: 0.8,
    frequency: 1,
    swing: 14,
    lifetimeMs: 1000 - 130 * index,
    fadeOutMs: 200,
  }));
}

/** Wakes with a yawn, and nods off again after the line. */
export const MORNING: Greeting = {
  label: 'Good morning',
  headline: 'Good morning!',
  line: ['Good morning', '! Is it time for coffee yet?'],
  sceneryId: 'sunrise',
  accessories: { glassesOn: false },
  intro: {
    keyframes: [
      createKeyframe(0, ASLEEP, { pitch: 11, roll: 11, breath: 0.8 }),
      createKeyframe(550, ASLEEP, { pitch: 13, roll: 12 }),
      createKeyframe(1100, YAWN, { pitch: -10, roll: -3, breath: 1 }),
      createKeyframe(1380, YAWN, { pitch: -12, roll: -6, breath: 1 }),
      createKeyframe(1720, { eyeBlink: 1, mouthPress: 0.5 }, { pitch: 4 }),
      createKeyframe(
        1880,
        { ...STARTLED, mouthSmile: 0.6 },
        { pitch: -3, breath: 0.7, easing: 'overshoot' },
      ),
      createKeyframe(2200, SMILE, { roll: 2 }),
    ],
    camera: [
      { tMs: 0, zoom: 1.15, offsetY: 0.04 },
      { tMs: 1300, zoom: 1.25 },
      { tMs: 1740, zoom: 1.22, offsetY: 0.02 },
      { tMs: 2050, zoom: 1.03, easing: 'overshoot' },
    ],
    emitters: [...createSnores(-100), createBurst(1800, 'sparkle', ['#FFFFFF'])],
    headlineMs: 1780,
  },
  speechStartMs: 2200,
  outro: {
    keyframes: [
      createKeyframe(0, { ...SMILE, eyeBlink: 0.2 }),
      createKeyframe(
        450,
        { eyeBlink: 0.75, browInnerUp: 0.6, mouthSmile: 0.2 },
        { pitch: 3, roll: 4 },
      ),
      createKeyframe(1150, ASLEEP, { pitch: 17, roll: 10, easing: 'easeIn' }),
      createKeyframe(1340, STARTLED, { pitch: -4, breath: 1, easing: 'overshoot' }),
      createKeyframe(1600, STARTLED, { pitch: -3, breath: 0.8 }),
      createKeyframe(1900, GRIN, { roll: -5 }),
    ],
    camera: [
      { tMs: 0, zoom: 1.07 },
      { tMs: 1150, zoom: 1.12, offsetY: 0.04, easing: 'easeIn' },
      { tMs: 1350, zoom: 1.03, shake: 0.008, easing: 'overshoot' },
      { tMs: 1650, zoom: 1.03 },
    ],
    emitters: [...createSnores(200), createBurst(1200, 'sparkle', ['#FFFFFF'])],
  },
};
