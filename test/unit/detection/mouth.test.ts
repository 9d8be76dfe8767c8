import { getCropToPhotoMatrix, transformPoint } from '../../../src/core/crop/cropTransform';
import { FACE_PATCH_SIZE, getFacePatchCrop } from '../../../src/core/detection/facePatch';
import { isMouthOpen, refineMouth } from '../../../src/core/detection/refineMouth';

type Band = [endY: number, color: number[]];

const CENTER_Y = 1.52;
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
  return { data: patch, width: FACE_PATCH_SIZE, height: FACE_PATCH_SIZE };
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

  test('the inner edges of a closed mouth coincide on the line between the lips', () => {
    const mouth = refineMouth(closedPatch, createMouth(0.02));
    expect(mouth.slice(10, 13)).toEqual(mouth.slice(13, 16));
    for (const { y } of mouth.slice(10)) expect(Math.abs(y - 1.5475)).toBeLessThan(0.008);
  });
});

test('a patch without edges leaves the heights of the points unchanged', () => {
  const mouth = createMouth(0);
  const refined = refineMouth(createPatch([[0, [120, 100, 90]]]), mouth);
  refined.forEach(({ y }, index) => expect(y).toBeCloseTo(mouth[index].y, 6));
});

test('the inner edges of an open mouth enclose the gap between its landmarks', () => {
  const mouth = createMouth(0.06);
  const refined = refineMouth(createPatch([[0, [120, 100, 90]]]), mouth);
  expect([isMouthOpen(mouth), isMouthOpen(createMouth(0.02))]).toEqual([true, false]);
  expect(refined[11].y).toBeLessThan(mouth[11].y);
  expect(refined[14].y).toBeGreaterThan(mouth[14].y);
});
