import { measureFaceColors, readColor } from '../../../src/core/generation/light/faceColors';
import { getGroupControls } from '../../../src/core/generation/shape/controls';
import {
  createAtlas,
  padIslands,
  viewAtlasImage,
} from '../../../src/core/generation/texture/atlas';
import { paintSkin } from '../../../src/core/generation/texture/paintSkin';
import { smoothstep } from '../../../src/core/math';
import { NEUTRAL_SKIN_SHADE, removeOwnHairShadow } from '../../../src/core/mesh/skinShades';
import { computeLuma } from '../../../src/core/raster/image';
import { computeMean } from '../../../src/core/raster/profile';
import { asset, genericHead } from './headFixtures';
import { COLORS, fitPortrait, selectSkin } from './renderedPortrait';

const ALL_SKIN = selectSkin(() => true);
const isNear = ({ x, y, z }, centerX, centerY, radius) =>
  z > 0.4 && Math.hypot(x - centerX, y - centerY) < radius;

function paintPortrait(options, selectMasks = (masks) => masks) {
  const fitted = fitPortrait(options);
  const parsed = { ...fitted.parsed, masks: selectMasks(fitted.parsed.masks) };
  const atlas = createAtlas(genericHead.genericAtlas);
  const steps = paintSkin(atlas, {
    ...fitted,
    asset,
    parsed,
    photo: parsed.photo,
    colors: measureFaceColors(parsed, fitted.shape),
  });
  let step = steps.next();
  while (!step.done) step = steps.next();
  padIslands(atlas);
  const image = viewAtlasImage(atlas.pixels);
  const readColors = (vertices) =>
    vertices.map((vertex) =>
      readColor(image, { x: asset.uvs[vertex * 2], y: asset.uvs[vertex * 2 + 1] }),
    );
  return {
    skinShades: step.value,
    readColors,
    /** Returns lumas relative to that of the skin. */
    readLumas: (vertices) =>
      readColors(vertices).map((color) => computeLuma(...color) / computeLuma(...COLORS.skin)),
    countBlueVertices: () =>
      readColors(ALL_SKIN).filter(([red, , blue]) => blue > 0.8 * red).length,
  };
}

/** Returns the lumas of `portrait` relative to those of a portrait without marks, which has the same shading. */
function readRelativeLumas(portrait, vertices) {
  const plainLumas = paintPortrait({}).readLumas(vertices);
  return portrait.readLumas(vertices).map((luma, index) => luma / plainLumas[index]);
}

const readMeanShade = (skinShades, vertices) =>
  computeMean(vertices.map((vertex) => skinShades[vertex * 4 + 1] / NEUTRAL_SKIN_SHADE));

describe('a frontal portrait with a mark on one cheek', () => {
  const { readColors, readLumas, countBlueVertices } = paintPortrait({
    paintSkin: (point) => isNear(point, 0.38, -0.35, 0.07) && [COLORS.hair, 'faceSkin'],
  });

  test('has the pixels of the photo on each cheek', () => {
    const [marked, plain] = [0.38, -0.38].map((x) =>
      readColors(selectSkin((point) => isNear(point, x, -0.35, 0.045))),
    );
    for (const [red] of marked) expect(Math.abs(red - COLORS.hair[0])).toBeLessThan(10);
    for (const [red] of plain) expect(Math.abs(red - COLORS.skin[0])).toBeLessThan(10);
  });

  test('has the hue of the cheeks on the back of the head, and no background or clothes anywhere', () => {
    for (const [red, , blue] of readColors(selectSkin(({ z }) => z < -0.3))) {
      expect(blue / red).toBeCloseTo(COLORS.skin[2] / COLORS.skin[0], 1);
    }
    expect(countBlueVertices()).toBe(0);
  });

  test('has skin, not the eye, on the closed eyelids', () => {
    const lumas = readLumas(selectSkin((_, vertex) => asset.eyelidWeights[vertex] > 240));
    expect(Math.min(...lumas)).toBeGreaterThan(0.7);
    expect(Math.max(...lumas)).toBeLessThan(1.1);
  });
});

test.each([-30, 30])('at yaw=%d, the hidden side is the mirror image of the visible one', (yaw) => {
  const isPatch = ({ y, z }, radius) => Math.hypot(y + 0.3, z - 0.5) < radius;
  const { readLumas, countBlueVertices } = paintPortrait({
    pose: { yaw },
    paintSkin: (point) => point.x * yaw < 0 && isPatch(point, 0.15) && [COLORS.hair, 'faceSkin'],
  });
  expect(
    computeMean(readLumas(selectSkin((point) => point.x * yaw > 0 && isPatch(point, 0.06)))),
  ).toBeLessThan(0.5);
  expect(countBlueVertices()).toBe(0);
});

test.each([
  ['finger', 'bodySkin'],
  ['microphone', 'accessory'],
])('a %s before the cheek is replaced with skin', (_, className) => {
  const portrait = paintPortrait({
    paintOverlay: ({ x, y }) =>
      x > 0.36 && x < 1.1 && Math.abs(y + 0.65) < 0.1 && [COLORS.hair, className],
  });
  const coveredSkin = selectSkin((point) => isNear(point, 0.48, -0.65, 0.12));
  expect(Math.min(...readRelativeLumas(portrait, coveredSkin))).toBeGreaterThan(0.8);
});

test('a beard continues under the jaw and up to the sideburns, but not behind the ears', () => {
  const portrait = paintPortrait({
    paintSkin: ({ x, y, z }) =>
      z > 0.25 &&
      y > -1.2 &&
      y < -0.85 + Math.max(0, Math.abs(x) - 0.25) && [COLORS.hair, 'faceSkin'],
  });
  const readMeanLuma = (predicate) => computeMean(portrait.readLumas(selectSkin(predicate)));
  expect(readMeanLuma(({ x, y, z }) => Math.abs(x) < 0.25 && y < -1 && z > 0.55)).toBeLessThan(0.4);
  expect(readMeanLuma(({ y, z }) => Math.hypot(y + 0.7, z - 0.42) < 0.1)).toBeLessThan(0.4);
  const sideburn = selectSkin(
    ({ y, z }, vertex) => Math.hypot(y + 0.15, z - 0.24) < 0.08 && asset.earWeights[vertex] === 0,
  );
  expect(computeMean(readRelativeLumas(portrait, sideburn))).toBeLessThan(0.8);
  const rearSkin = selectSkin(({ z }) => z < -0.2);
  expect(computeMean(readRelativeLumas(portrait, rearSkin))).toBeGreaterThan(0.9);
});

describe('under a fringe that covers the brows', () => {
  const { readLumas, skinShades } = paintPortrait({
    paintOverlay: ({ x, y }) =>
      y > 0.1 && Math.hypot(x / 0.9, y / 1.3) < 1 && [COLORS.hair, 'hair'],
  });
  const forehead = selectSkin(({ y, z }) => y > 0.38 && z > 0.8);

  test('the forehead is bare and the brows are drawn', () => {
    expect(Math.min(...readLumas(forehead))).toBeGreaterThan(0.85);
    expect(
      computeMean(readLumas(getGroupControls([...asset.controlIndices], 'browL'))),
    ).toBeLessThan(0.7);
  });

  test('the hair shades the forehead until another hairstyle is worn', () => {
    expect(readMeanShade(skinShades, forehead)).toBeLessThan(0.7);
    expect(
      readMeanShade(removeOwnHairShadow(asset, { skinShades }).skinShades, forehead),
    ).toBeCloseTo(1, 1);
  });
});

test('the shading at the edge of the face is in skinShades, not in the atlas', () => {
  const rimGain = 0.55;
  const { readLumas, skinShades } = paintPortrait({
    applyLight: (color, { x }) =>
      color.map((value) => value * (1 + (rimGain - 1) * smoothstep(0.56, 0.6, Math.abs(x)))),
  });
  const rim = selectSkin(
    ({ x, y, z }) => Math.abs(x) > 0.63 && Math.abs(y + 0.3) < 0.15 && z > 0.35,
  );
  const atlasLuma = computeMean(readLumas(rim));
  expect(atlasLuma).toBeGreaterThan((1 + rimGain) / 2);
  expect(atlasLuma * readMeanShade(skinShades, rim)).toBeCloseTo(rimGain, 1);
});

test('a face that the segmentation misses keeps the picture inside its contour only', () => {
  const { readLumas, countBlueVertices } = paintPortrait(
    { paintSkin: (point) => isNear(point, 0, 0.3, 0.1) && [COLORS.hair, 'faceSkin'] },
    (masks) => ({ ...masks, person: masks.accessory, faceSkin: masks.accessory }),
  );
  expect(computeMean(readLumas(selectSkin((point) => isNear(point, 0, 0.3, 0.07))))).toBeLessThan(
    0.4,
  );
  expect(countBlueVertices()).toBe(0);
});

test('the frontal shades give the ears their photographed light', () => {
  const ears = selectSkin(({ x }, vertex) => asset.earWeights[vertex] === 255 && Math.abs(x) > 0.8);
  const [lit, shaded] = [1, 0.6].map((gain) => {
    const { readLumas, skinShades } = paintPortrait({
      applyLight: (color, { x }) => color.map((value) => value * (Math.abs(x) > 0.74 ? gain : 1)),
    });
    return computeMean(readLumas(ears)) * readMeanShade(skinShades, ears);
  });
  expect(Math.abs(shaded / lit - 0.6)).toBeLessThan(0.1);
});

test('a shadow on the throat does not stain the side of the jaw', () => {
  const portrait = paintPortrait({
    paintSkin: ({ y, z }) =>
      y < -0.9 && z < 0.4 && [COLORS.skin.map((value) => value / 2), 'bodySkin'],
  });
  const jawSide = selectSkin(({ y, z }) => Math.hypot(y + 0.68, z - 0.33) < 0.08);
  expect(computeMean(readRelativeLumas(portrait, jawSide))).toBeGreaterThan(0.95);
});

test("a coloured lamp's light on one cheek is in skinShades, not in the atlas", () => {
  const lampGain = 0.6;
  const cheek = selectSkin((point) => isNear(point, 0.42, -0.35, 0.1));
  const measureBlueness = (colors) => computeMean(colors.map(([red, , blue]) => blue / red));
  const { readColors, skinShades } = paintPortrait({
    applyLight: ([red, green, blue], { x }) => [
      red,
      green,
      blue * (1 + (lampGain - 1) * smoothstep(0.05, 0.2, x)),
    ],
  });
  const atlasBlueness = measureBlueness(readColors(cheek)) / measureBlueness([COLORS.skin]);
  const shadeBlueness = measureBlueness(cheek.map((vertex) => skinShades.subarray(4 * vertex)));
  expect(atlasBlueness).toBeGreaterThan(lampGain + 0.1);
  expect(atlasBlueness * shadeBlueness).toBeCloseTo(lampGain, 1);
});
