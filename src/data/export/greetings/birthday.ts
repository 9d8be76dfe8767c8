import type { Greeting } from '../../../types/clip';
import { createKeyframe } from '../../reactions';
import { createConfettiCannons } from '../effects';
import { PARTY_COLORS } from '../sceneries/particles';
import { CHEER, GRIN, LAUGH, SMILE } from './faces';

const PEEK = { browOuterUp: 0.7, browInnerUp: 0.5, eyeWide: 0.4, mouthSmile: 0.3 };
/** The tip of the hat goes behind the headline, so that the face stays large. */
const PORTRAIT = { zoom: 1.14, offsetY: -0.035 };

/** Peeks over the lower edge, ducks, and jumps up on the cymbal. */
export const BIRTHDAY: Greeting = {
  label: 'Birthday',
  headline: 'Happy Birthday!',
  line: ['Happy birthday', '! Save me a big piece of cake.'],
  sceneryId: 'party',
  accessories: { hatId: 'partyHat' },
  intro: {
    keyframes: [
      createKeyframe(330, PEEK),
      createKeyframe(430, PEEK, { yaw: -5, gazeYaw: -28 }),
      createKeyframe(660, PEEK, { yaw: -11, gazeYaw: -34 }),
      createKeyframe(780, PEEK, { yaw: 4, gazeYaw: 28 }),
      createKeyframe(1000, PEEK, { yaw: 11, gazeYaw: 34 }),
      createKeyframe(1220, { ...SMILE, eyeBlink: 0.8 }, { pitch: 10 }),
      createKeyframe(1460, CHEER, { pitch: -7, roll: 4, breath: 1, easing: 'overshoot' }),
      createKeyframe(1720, CHEER, { pitch: -3, roll: 6, breath: 0.7 }),
      createKeyframe(1950, SMILE, { roll: 2 }),
    ],
    camera: [
      { tMs: 0, zoom: 1.2, offsetY: 0.6 },
      { tMs: 350, zoom: 1.2, offsetY: 0.27, easing: 'overshoot' },
      { tMs: 1020, zoom: 1.2, offsetY: 0.26 },
      { tMs: 1240, zoom: 1.2, offsetY: 0.42 },
      { tMs: 1560, ...PORTRAIT, easing: 'overshoot' },
    ],
    emitters: createConfettiCannons(1400, PARTY_COLORS),
    headlineMs: 1380,
  },
  speechStartMs: 1950,
  outro: {
    keyframes: [
      createKeyframe(0, SMILE, { roll: 2 }),
      createKeyframe(350, GRIN, { roll: -9, yaw: 7 }),
      createKeyframe(700, GRIN, { roll: 9, yaw: -7 }),
      createKeyframe(
        1000,
        { cheekPuff: 0.8, mouthPucker: 0.4, eyeWide: 0.6, browOuterUp: 0.8 },
        { pitch: -5, breath: 1 },
      ),
      createKeyframe(
        1290,
        { cheekPuff: 1, mouthPucker: 0.5, eyeBlink: 1, cheekSquint: 0.6 },
        { pitch: 5, breath: 1 },
      ),
      createKeyframe(1470, LAUGH, { pitch: -8, roll: 3, breath: 0.3, easing: 'overshoot' }),
      createKeyframe(1620, { ...LAUGH, jawOpen: 0.25 }, { pitch: -4, roll: 4 }),
      createKeyframe(1770, LAUGH, { pitch: -6, roll: 5, breath: 0.6 }),
      createKeyframe(2050, GRIN, { roll: 5 }),
    ],
    camera: [
      { tMs: 750, ...PORTRAIT, zoom: 1.19 },
      { tMs: 1350, ...PORTRAIT, zoom: 1.45, easing: 'easeIn' },
      { tMs: 1500, ...PORTRAIT, shake: 0.012, easing: 'easeOut' },
      { tMs: 1900, ...PORTRAIT },
    ],
    emitters: createConfettiCannons(1400, PARTY_COLORS),
  },
};
