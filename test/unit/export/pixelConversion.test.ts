import fc from 'fast-check';
import { convertToI420, getI420ByteCount } from '../../../src/core/export/convertToI420';
import { createPaletteMapper } from '../../../src/core/export/paletteMapper';

const SIZE = 4;
const FORMAT = { width: SIZE, height: SIZE };

/** Returns bottom-up RGBA for top-down RGB `colors`. */
function createFrame(colors) {
  const rows = Array.from({ length: SIZE }, (_, y) => colors.slice(y * SIZE, (y + 1) * SIZE));
  return Uint8Array.from(
    rows
      .reverse()
      .flat()
      .flatMap((color) => [...color, 255]),
  );
}

function computeExpectedI420(colors) {
  const computeLuma = ([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  const computeChromaPlane = (channel, divisor) =>
    [0, 2, 8, 10].map((start) => {
      const block = [0, 1, SIZE, SIZE + 1].map((offset) => colors[start + offset]);
      const sum = block.reduce((total, color) => total + color[channel] - computeLuma(color), 0);
      return 128 + ((224 / 255) * sum) / 4 / divisor;
    });
  return [
    ...colors.map((color) => 16 + (219 / 255) * computeLuma(color)),
    ...computeChromaPlane(2, 1.8556),
    ...computeChromaPlane(0, 1.5748),
  ];
}

test('convertToI420 is within one level of BT.709 limited range, with the rows flipped', () => {
  const channel = fc.oneof(fc.constantFrom(0, 255), fc.nat(255));
  const color = fc.tuple(channel, channel, channel);
  const pixelCount = SIZE * SIZE;
  // Most pixels repeat the background, which exercises the reuse of equal blocks.
  const overrides = fc.dictionary(fc.nat(pixelCount - 1).map(String), color);
  const property = fc.property(color, overrides, (background, colorsByIndex) => {
    const colors = Array.from(
      { length: pixelCount },
      (_, index) => colorsByIndex[index] ?? background,
    );
    const output = new Uint8Array(getI420ByteCount(FORMAT));

    convertToI420(createFrame(colors), FORMAT, output);

    const errors = computeExpectedI420(colors).map((value, index) =>
      Math.abs(value - output[index]),
    );
    expect(Math.max(...errors)).toBeLessThan(1);
  });

  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('createPaletteMapper flips the rows and never dithers the background', () => {
  const palette = [
    [100, 100, 100],
    [102, 102, 102],
    [250, 0, 0],
  ];
  const colors = [...Array(SIZE).fill([240, 10, 10]), ...Array(3 * SIZE).fill(palette[0])];

  const indices = createPaletteMapper(palette, FORMAT)(createFrame(colors));

  expect([...indices]).toEqual([...Array(SIZE).fill(2), ...Array(3 * SIZE).fill(0)]);
});
