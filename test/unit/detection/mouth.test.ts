import { getCropToPhotoMatrix, transformPoint } from '../../../src/core/crop/cropTransform';
import { FACE_PATCH_SIZE, getFacePatchCrop } from '../../../src/core/detection/facePatch';
import { detectOpenMouth } from '../../../src/core/detection/openMouth';
import { refineMouth } from '../../../src/core/detection/refineMouth';

type Band = [endY: number, color: number[]];

const CENTER_Y = 1.52;
const TEETH = [205, 200, 190];
const CAVITY = [25, 10, 10];
const PALETTES = [
  { name: 'light', skin: [225, 185, 165], lip: [185, 115, 115], innerLip: [190, 105, 110] },
  { name: 'dark', skin: [85, 62, 52], lip: [80, 62, 60], innerLip: [150, 95, 95] },
];

/** Returns a patch of horizontal `bands`, given in the eye frame. */
function createPatch(bands: Band[]) {
  const eyeFrame = { centerX: 0.5, centerY: 0.5, size: 1, rotation: 0, isMirrored: false };
  const patchToFrame = getCropToPhotoMatrix(getFacePatchCrop(eyeFrame), FACE_PATCH_SIZE);
  const patch = new Uint8Array(4 * FACE_PATCH_SIZE ** 2);
  for (let row = 0; row < FACE_PATCH_SIZE; row++) {
    const { y } = transformPoint(patchToFrame, { x: 0, y: row + 0.5 });
    const [, color] = bands.find(([endY]) => y < endY) ?? bands[0];
    for (let column = 0; column < FACE_PATCH_SIZE; column++)
      patch.set(color, 4 * (row * FACE_PATCH_SIZE + column));
  }
  return patch;
}

/** Returns mouth points whose inner edges are `gap` apart, as the landmark model reports them. */
function createMouth(gap: number) {
  const createRow = (xs: number[], offset: number) => xs.map((x) => ({ x, y: CENTER_Y + offset }));
  return [
    ...createRow([0.1], 0),
    ...createRow([0.27, 0.4, 0.5, 0.6, 0.73], -0.14),
    ...createRow([0.9], 0),
    ...createRow([0.7, 0.5, 0.3], 0.17),
    ...createRow([0.33, 0.5, 0.67], -gap / 2),
    ...createRow([0.33, 0.5, 0.67], gap / 2),
  ];
}

describe.each(PALETTES)('on $name skin', ({ skin, lip, innerLip }) => {
  const closedPatch = createPatch([
    [1.38, skin],
    [1.54, lip],
    [1.555, CAVITY],
    [1.62, innerLip],
    [1.69, lip],
  ]);
  const createOpenPatch = (color: number[]) =>
    createPatch([
      [1.38, skin],
      [1.48, lip],
      [1.57, color],
      [1.69, innerLip],
    ]);

  test('closed full lips are closed although the landmarks are apart', () => {
    expect(detectOpenMouth(closedPatch, createMouth(0.11))).toBe(false);
  });

  test('teeth and a dark cavity are open at the same landmark gap', () => {
    expect(detectOpenMouth(createOpenPatch(TEETH), createMouth(0.11))).toBe(true);
    expect(detectOpenMouth(createOpenPatch(CAVITY), createMouth(0.11))).toBe(true);
  });

  test('the inner edges of a closed mouth coincide on the line between the lips', () => {
    const mouth = refineMouth(closedPatch, createMouth(0.11), false);
    expect(mouth.slice(10, 13)).toEqual(mouth.slice(13, 16));
    for (const { y } of mouth.slice(10)) expect(Math.abs(y - 1.5475)).toBeLessThan(0.008);
  });

  test('the inner edges of an open mouth enclose the teeth', () => {
    const mouth = refineMouth(createOpenPatch(TEETH), createMouth(0.06), true);
    expect(Math.abs(mouth[11].y - 1.475)).toBeLessThan(0.012);
    expect(Math.abs(mouth[14].y - 1.575)).toBeLessThan(0.012);
  });
});

test('a patch without edges leaves the heights of the points unchanged', () => {
  const mouth = createMouth(0);
  const refined = refineMouth(createPatch([[0, [120, 100, 90]]]), mouth, false);
  expect(refined.map(({ y }) => y)).toEqual(mouth.map(({ y }) => y));
});
