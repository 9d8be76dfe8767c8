import type { Point } from './layout';

/** The three taps on a pet or a drawing. `eyeR` is on the left of the upright face. */
export interface CharacterTaps {
  eyeR: Point;
  eyeL: Point;
  mouth: Point;
}
