import type { CharacterTaps } from '../../types/character';
import type { Point } from '../../types/layout';
import { measureDistance } from '../layout/geometry';

const TAP_LIMITS = {
  /** In pixels of the picture. */
  minEyeDistance: 12,
  /** The mouth's distance from the line through the eyes, in distances between them. */
  minMouthDrop: 0.08,
  maxMouthDrop: 8,
  /** Its distance from the midline: this many eye distances, plus its drop. */
  maxMouthOffset: 0.5,
};

/** Returns the position of `mouth` in distances between the eyes, with `first` on the left and Y down. */
function locateMouth([first, second, mouth]: readonly Point[]): Point {
  const [axisX, axisY] = [second.x - first.x, second.y - first.y];
  const [x, y] = [mouth.x - first.x, mouth.y - first.y];
  const squaredLength = axisX ** 2 + axisY ** 2;
  return {
    x: (x * axisX + y * axisY) / squaredLength - 0.5,
    y: (y * axisX - x * axisY) / squaredLength,
  };
}

/** Returns false if the last of `taps`, which mark an eye, the other eye and the mouth, cannot belong to a face. */
export function isLastTapValid(taps: readonly Point[]): boolean {
  if (taps.length < 2) return true;
  if (taps.length === 2) return measureDistance(taps[0], taps[1]) >= TAP_LIMITS.minEyeDistance;
  const { x, y } = locateMouth(taps);
  const drop = Math.abs(y);
  return (
    drop >= TAP_LIMITS.minMouthDrop &&
    drop <= TAP_LIMITS.maxMouthDrop &&
    Math.abs(x) <= TAP_LIMITS.maxMouthOffset + drop
  );
}

/** Names three valid taps. The side of the mouth tells which eye is which, at any rotation. */
export function orderTaps(taps: readonly Point[]): CharacterTaps {
  const [first, second, mouth] = taps;
  return locateMouth(taps).y > 0
    ? { eyeR: first, eyeL: second, mouth }
    : { eyeR: second, eyeL: first, mouth };
}
