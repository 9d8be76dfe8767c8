import type { Point } from '../../../types/layout';
import { measureDistance } from '../../layout/geometry';
import { clamp, lerp, smoothstep } from '../../math';
import { MASK_SIZE, type PortraitMasks } from './parsedPhoto';
import { PARSING } from './parsingParameters';

export const HAND_POINT_COUNT = 21;

/** In sides of the portrait frame: the wrist, then four joints of each finger from the thumb on. */
export type Hand = Point[];

const WRIST = 0;
const KNUCKLES = [1, 5, 9, 13, 17];
const MIDDLE_KNUCKLE = KNUCKLES[2];

/** Multiplies `mask` by 0 within `radius` cells of the segment from `start` to `end`. */
function clearCapsule(mask: Float32Array, start: Point, end: Point, radius: number): void {
  const reach = radius + PARSING.hands.feather;
  const [[left, right], [top, bottom]] = (['x', 'y'] as const).map((axis) => [
    Math.max(0, Math.ceil(Math.min(start[axis], end[axis]) - reach)),
    Math.min(MASK_SIZE, Math.max(start[axis], end[axis]) + reach),
  ]);
  const [axisX, axisY] = [end.x - start.x, end.y - start.y];
  const squaredLength = axisX * axisX + axisY * axisY || 1;
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const [x, y] = [column - start.x, row - start.y];
      const ratio = clamp((x * axisX + y * axisY) / squaredLength, 0, 1);
      const distance = Math.sqrt((x - ratio * axisX) ** 2 + (y - ratio * axisY) ** 2);
      mask[row * MASK_SIZE + column] *= smoothstep(radius, reach, distance);
    }
  }
}

/**
 * Removes `hand`, its forearm and what it holds from the classes of `masks`, so that no stage takes
 * them for the neck or the face. They remain part of `person`.
 */
export function clearHand(masks: PortraitMasks, hand: Hand): void {
  const { radii, forearmLength, heldMargin } = PARSING.hands;
  const joints = hand.map(({ x, y }) => ({ x: x * MASK_SIZE - 0.5, y: y * MASK_SIZE - 0.5 }));
  const [wrist, knuckle] = [joints[WRIST], joints[MIDDLE_KNUCKLE]];
  const palmLength = measureDistance(wrist, knuckle);
  const bones = KNUCKLES.flatMap((first) => [
    { start: wrist, end: joints[first], radius: radii.palm },
    ...[0, 1, 2].map((offset) => ({
      start: joints[first + offset],
      end: joints[first + offset + 1],
      radius: radii.finger,
    })),
  ]);
  for (const { start, end, radius } of bones) {
    clearCapsule(masks.faceSkin, start, end, radius * palmLength);
    clearCapsule(masks.bodySkin, start, end, radius * palmLength);
    // Painted nails and creases can have the class of hair.
    clearCapsule(masks.hair, start, end, radii.bone * palmLength);
    clearCapsule(masks.accessory, start, end, (radius + heldMargin) * palmLength);
  }
  const elbow = {
    x: lerp(wrist.x, knuckle.x, -forearmLength),
    y: lerp(wrist.y, knuckle.y, -forearmLength),
  };
  clearCapsule(masks.bodySkin, wrist, elbow, radii.forearm * palmLength);
}
