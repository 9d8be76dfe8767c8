import type { Greeting } from '../../../types/clip';
import type { Emitter } from '../../../types/sprite';
import { createKeyframe } from '../../reactions';
import { createBurst } from '../effects';
import { FLOWER_COLORS } from '../sceneries/particles';
import { GASP, GRIN, SMILE, TOUCHED } from './faces';

/** A garland that opens across the hairline, one flower after another. */
const GARLAND = [-3, 3, -2, 2, -1, 1, 0].map((position, index): Emitter => ({
  shapeId: 'flower',
  layer: 'face',
  colors: [FLOWER_COLORS[Math.abs(position)]],
  x: 0.8 * Math.sin(0.36 * position),
  y: -0.28 - 0.62 * Math.cos(0.36 * position),
  width: 0.46 - 0.03 * Math.abs(position),
  angle: 25 * index,
  startMs: 450 + 110 * position,
  entrance: 'pop',
  entranceMs: 600,
}));

/** Is crowned with flowers, and ends with a bow. */
export const THANKS: Greeting = {
  label: 'Thank you',
  headline: 'Thank you!',
  line: ['Thank you so much', '. You are the best.'],
  sceneryId: 'blossom',
  accessories: { hatId: null },
  intro: {
    keyframes: [
      createKeyframe(250, { browOuterUp: 0.6 }, { gazeYaw: -18, gazePitch: -18, yaw: -4 }),
      createKeyframe(
        650,
        { ...GASP, jawOpen: 0.45 },
        { gazeYaw: 16, gazePitch: -22, yaw: 4, pitch: -4, breath: 1 },
      ),
      createKeyframe(980, { ...TOUCHED, mouthSmile: 0.9, eyeBlink: 0.6 }, { roll: -8, pitch: 2 }),
      createKeyframe(1250, { ...SMILE, browInnerUp: 0.55 }, { roll: -4 }),
    ],
    camera: [{ tMs: 0, zoom: 1.3 }, { tMs: 500, zoom: 1.27 }, { tMs: 1200 }],
    emitters: GARLAND,
    headlineMs: 750,
  },
  speechStartMs: 1250,
  outro: {
    keyframes: [
      createKeyframe(0, { ...SMILE, browInnerUp: 0.4 }),
      createKeyframe(220, TOUCHED, { pitch: -6, breath: 1 }),
      createKeyframe(675, { ...TOUCHED, eyeBlink: 1 }, { pitch: 19 }),
      createKeyframe(1050, { ...TOUCHED, eyeBlink: 1 }, { pitch: 21 }),
      createKeyframe(
        1500,
        { ...GRIN, browOuterUp: 0.6 },
        { pitch: -3, breath: 0.8, easing: 'overshoot' },
      ),
      createKeyframe(2100, GRIN, { roll: 6 }),
    ],
    camera: [
      { tMs: 220, zoom: 1.06 },
      { tMs: 675, zoom: 1.08, offsetY: 0.05, pitch: 5 },
      { tMs: 1050, zoom: 1.08, offsetY: 0.055, pitch: 5 },
      { tMs: 1500, zoom: 1.03, easing: 'overshoot' },
    ],
    emitters: [createBurst(1300, 'flower', FLOWER_COLORS)],
  },
};
