import { mapViewToPhoto } from '../../../src/core/generation/camera/photoCamera';
import { correctLight } from '../../../src/core/generation/light/correctLight';
import { readColor } from '../../../src/core/generation/light/faceColors';
import { mapCropToFrame } from '../../../src/core/generation/parsing/parsedPhoto';
import { computeLuma } from '../../../src/core/raster/image';
import { asset } from './headFixtures';
import { COLORS, fitPortrait } from './renderedPortrait';

const SKIN_LUMA = computeLuma(...COLORS.skin);
const [LEFT_CHEEK, RIGHT_CHEEK] = [0.42, -0.42].map((x) => ({ x, y: -0.35 }));
const PUPIL = { x: 0.31, y: 0 };

const measureError = (color, expected) =>
  Math.hypot(...color.map((value, channel) => value - expected[channel]));

function correctPortrait(options) {
  const { parsed, shape, head, camera } = fitPortrait(options);
  const corrected = correctLight(asset, parsed, shape, head);
  const [readBefore, readAfter] = [parsed, corrected].map(
    ({ photo }) =>
      (point) =>
        readColor(photo, mapViewToPhoto(camera, point)),
  );
  return { parsed, corrected, camera, readBefore, readAfter };
}

test.each([
  ['very dark', [62, 42, 34]],
  ['olive', [170, 135, 112]],
  ['very light', [240, 198, 180]],
])('%s skin in good light is not changed', (_, skin) => {
  const { parsed, corrected } = correctPortrait({ skin });
  expect(corrected === parsed).toBe(true);
});

test('a colour cast loses at least half its strength, in the crop and in the frame alike', () => {
  const { corrected, camera, readBefore, readAfter } = correctPortrait({
    applyLight: ([red, green, blue]) => [0.9 * red, 1.1 * green, 0.75 * blue],
  });
  const [before, after] = [readBefore(LEFT_CHEEK), readAfter(LEFT_CHEEK)];
  expect(measureError(after, COLORS.skin)).toBeLessThan(measureError(before, COLORS.skin) / 2);
  expect(computeLuma(...after) / computeLuma(...before)).toBeCloseTo(1, 1);
  const { x, y } = mapViewToPhoto(camera, LEFT_CHEEK);
  expect(readColor(corrected.frameImage, { x: mapCropToFrame(x), y: mapCropToFrame(y) })).toEqual(
    after,
  );
});

test('haze is removed from the shadows, and the skin keeps its luma', () => {
  const { readBefore, readAfter } = correctPortrait({
    applyLight: (color) => color.map((value) => 50 + 0.75 * value),
  });
  expect(computeLuma(...readAfter(PUPIL))).toBeLessThan(computeLuma(...readBefore(PUPIL)) / 2);
  expect(
    computeLuma(...readAfter(LEFT_CHEEK)) / computeLuma(...readBefore(LEFT_CHEEK)),
  ).toBeCloseTo(1, 1);
});

test('haze removal does not oversaturate skin that has little blue', () => {
  const { readBefore, readAfter } = correctPortrait({
    skin: [130, 70, 5],
    applyLight: (color) => color.map((value) => 50 + 0.75 * value),
  });
  const [before, after] = [readBefore, readAfter].map((read) => read(LEFT_CHEEK));
  expect(after[2] / before[2]).toBeGreaterThan(0.75);
});

test('one-sided light is reduced around its mean', () => {
  const { readBefore, readAfter } = correctPortrait({
    applyLight: (color, { x }) => color.map((value) => value * (1 + 0.3 * Math.tanh(6 * x))),
  });
  const [before, after] = [readBefore, readAfter].map((read) =>
    [LEFT_CHEEK, RIGHT_CHEEK].map((point) => computeLuma(...read(point))),
  );
  expect(after[0] - after[1]).toBeLessThan((2 / 3) * (before[0] - before[1]));
  expect((after[0] + after[1]) / 2 / SKIN_LUMA).toBeCloseTo(1, 1);
});

test('mild light from one side is kept', () => {
  const { parsed, corrected } = correctPortrait({
    applyLight: (color, { x }) => color.map((value) => value * (1 + 0.14 * Math.tanh(6 * x))),
  });
  expect(corrected === parsed).toBe(true);
});

test('an underexposed photo is brightened, but not beyond the skin tone', () => {
  const exposure = 0.3;
  const { readAfter } = correctPortrait({
    applyLight: (color) => color.map((value) => value * exposure),
  });
  expect(computeLuma(...readAfter(LEFT_CHEEK)) / SKIN_LUMA).toBeGreaterThan(2 * exposure);
  expect(computeLuma(...readAfter(LEFT_CHEEK)) / SKIN_LUMA).toBeLessThan(1);
});
