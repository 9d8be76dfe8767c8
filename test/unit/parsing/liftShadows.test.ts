import { liftShadows } from '../../../src/core/generation/parsing/liftShadows';

/** Returns a grey image whose left half is transparent. */
function createImage(level) {
  const data = new Uint8ClampedArray(4 * 64 * 64);
  for (let pixel = 0; pixel < 64 * 64; pixel++) {
    if (pixel % 64 >= 32) data.set([level, level, level, 255], 4 * pixel);
  }
  return { data, width: 64, height: 64 };
}

test('a dark picture is brightened in a copy, and keeps its transparency', () => {
  const image = createImage(50);
  const { data } = liftShadows(image);
  expect([...data.subarray(-4)]).toEqual([90, 90, 90, 255]);
  expect(data[3]).toBe(0);
  expect(image).toEqual(createImage(50));
});

test.each([0, 120])('a picture of level=%d is unchanged, whatever its padding', (level) => {
  expect(liftShadows(createImage(level))).toEqual(createImage(level));
});
