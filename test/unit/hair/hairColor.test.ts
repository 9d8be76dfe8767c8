import { computeHairVertexColors, selectHairColor } from '../../../src/core/hair/hairColor';
import { dyeHairPixel } from '../../../src/core/hair/hairDye';
import { HAIR_TEXTURE_MEAN } from '../../../src/core/hair/hairMesh';
import { HAIR_COLORS } from '../../../src/data/hairColors';

function computeLitColor(tint: number[], shade: number) {
  return [
    ...computeHairVertexColors({ alphas: Uint8Array.of(255), shades: Uint8Array.of(shade) }, tint),
  ];
}

test.each([
  [null, [60, 40, 21]],
  ['unknown', [60, 40, 21]],
  [HAIR_COLORS[0].id, HAIR_COLORS[0].color],
])('hairColorId=%s selects %j', (hairColorId, expected) => {
  expect(selectHairColor(hairColorId, { hairColor: [60, 40, 21] })).toEqual(expected);
});

test('a fully lit texel of the mean grey has the colour of the tint', () => {
  const tint = [0.3, 0.2, 0.1];
  const color = computeLitColor(tint, 128);
  tint.forEach((expected, channel) =>
    expect(color[channel] * HAIR_TEXTURE_MEAN).toBeCloseTo(expected),
  );
});

test('a highlight on light hair keeps its hue and stays within [0, 1]', () => {
  const [red, green] = computeLitColor([0.8, 0.4, 0.2], 255);
  expect(red).toBeCloseTo(1);
  expect(green).toBeCloseTo(0.5, 1);
});

test('a pure black tint stays black', () => {
  expect(computeLitColor([0, 0, 0], 128)).toEqual([0, 0, 0, 1]);
});

test('blonde dye lightens black hair, and keeps its strands in order of brightness', () => {
  const [shadow, mean, highlight] = [8, 24, 60].map((level) =>
    dyeHairPixel([level, level, level], [24, 24, 24], [169, 138, 104]),
  );
  expect(mean[0]).toBeGreaterThan(130);
  expect(mean[0]).toBeGreaterThan(1.4 * mean[2]);
  expect(mean[1] - shadow[1]).toBeGreaterThan(16);
  expect(highlight[1] - mean[1]).toBeGreaterThan(16);
});
