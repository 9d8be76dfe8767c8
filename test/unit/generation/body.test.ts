import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../../src/constants/headSpace';
import { CLOTHES } from '../../../src/core/generation/body/bodyParameters';
import { fitBody } from '../../../src/core/generation/body/fitBody';
import { paintBody } from '../../../src/core/generation/body/paintBody';
import { shapeBody } from '../../../src/core/generation/body/shapeBody';
import { HEAD_PART, listVertices } from '../../../src/core/mesh/headAsset';
import { DRAPERY_LEVEL } from '../../../src/core/mesh/torsoSurface';
import { packPixel } from '../../../src/core/raster/packedPixels';
import { drawPhoto } from './drawnPhoto';
import { asset } from './headFixtures';

const { abs, sin, cos, hypot } = Math;
const SKIN = [200, 140, 110];
const BLUE = [30, 60, 190];
const WHITE = [240, 240, 240];

const isInTorso = (x, y) => abs(x) < 2.1 && y < -1.15 - 0.36 * abs(x);
const FACE = {
  name: 'faceSkin',
  color: SKIN,
  contains: (x, y) => (x / 0.7) ** 2 + (y / 1.12) ** 2 < 1,
};
const NECK = {
  name: 'bodySkin',
  color: SKIN,
  contains: (x, y) => abs(x) < 0.5 && y < 0 && y > -1.4,
};
const NECKLINE = { ...NECK, contains: (x, y) => isInTorso(x, y) && hypot(x, y + 1.15) < 0.8 };
const SHIRT = { name: 'clothes', color: BLUE, contains: isInTorso };

function createBody(layers, { headYaw = 0 } = {}) {
  const { parsed, shape } = drawPhoto(6, [FACE, ...layers]);
  const body = fitBody(shape, parsed.masks);
  const positions = asset.positions.slice();
  shapeBody(asset, positions, body.shape);
  const pixels = new Int32Array(ATLAS_SIZE * ATLAS_HEIGHT).fill(packPixel(0, DRAPERY_LEVEL, 0));
  const head = { positions, normals: asset.normals, body };
  paintBody(
    { pixels, isPainted: new Uint8Array(pixels.length) },
    { asset, parsed, head, camera: { yaw: headYaw }, colors: { skin: SKIN } },
  );
  /** Returns the colours of the torso's vertices whose XYZ position satisfies `predicate`. */
  const readColors = (predicate) => {
    const vertices = listVertices(
      asset,
      (vertex) =>
        asset.parts[vertex] === HEAD_PART.torso &&
        predicate(...positions.subarray(3 * vertex, 3 * vertex + 3)),
    );
    expect(vertices.length).toBeGreaterThan(0);
    return vertices.map((vertex) => {
      const [u, v] = asset.uvs.subarray(2 * vertex);
      const pixel = pixels[Math.floor(v * ATLAS_HEIGHT) * ATLAS_SIZE + Math.floor(u * ATLAS_SIZE)];
      return [pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255];
    });
  };
  return { ...body, readColors };
}

/** Returns the entries of `colors` that are not a shade of `expected`. */
function listOtherHues(colors, expected) {
  const getShares = (color) => color.map((value) => value / (color[0] + color[1] + color[2]));
  return colors.filter((color) =>
    getShares(color).some((share, index) => abs(share - getShares(expected)[index]) > 0.04),
  );
}

const isOnChest = (x, y, z) => abs(x) < 1.5 && y < -2.2 && y > -4.2 && z > 0;
const isOnBack = (x, y, z) => abs(x) > 0.1 && y < -1.7 && y > -4.2 && z < -0.6;
const isBelowThroat = (x, y, z) => abs(x) < 0.2 && y < -1.78 && y > -1.86 && z > 0;

test('a shirt covers the chest and the back, and its neckline shows skin', () => {
  const { readColors, shape } = createBody([NECK, NECKLINE, SHIRT]);
  expect(listOtherHues([...readColors(isOnChest), ...readColors(isOnBack)], BLUE)).toEqual([]);
  expect(listOtherHues(readColors(isBelowThroat), SKIN)).toEqual([]);
  expect(shape.neckRadius).toBeCloseTo(0.5, 1);
  expect(Math.max(...shape.collarHeights)).toBe(0);
});

test('a person without visible clothes wears the plain T-shirt', () => {
  const { readColors } = createBody([NECK, { ...NECK, contains: isInTorso }]);
  expect(
    listOtherHues([...readColors(isOnChest), ...readColors(isOnBack)], CLOTHES.tShirtColor),
  ).toEqual([]);
});

test('a hand in front of the chest is replaced with the fabric', () => {
  const hand = { ...NECK, contains: (x, y) => hypot(x - 0.5, y + 3) < 0.5 };
  const { readColors } = createBody([NECK, hand, SHIRT]);
  expect(listOtherHues(readColors(isOnChest), BLUE)).toEqual([]);
});

test.each([0, -0.5])('a print stays on its own side of the chest at headYaw=%d', (headYaw) => {
  const print = {
    ...SHIRT,
    color: WHITE,
    contains: (x, y) => abs(x - 0.9) < 0.3 && abs(y + 2.7) < 0.3,
  };
  const { readColors } = createBody([NECK, print, SHIRT], { headYaw });
  const isAtPrint = (x, y, z) => hypot(x - 0.9, y + 2.7) < 0.2 && z > 0;
  expect(listOtherHues(readColors(isAtPrint), WHITE)).toEqual([]);
  expect(
    listOtherHues(
      readColors((x, y, z) => isAtPrint(-x, y, z) || isOnBack(x, y, z)),
      BLUE,
    ),
  ).toEqual([]);
});

test("a turned head's far shoulder does not cover the far half of its neckline", () => {
  const farShoulder = { ...SHIRT, contains: (x, y) => isInTorso(x, y) && x > 0.3 && y > -1.75 };
  const isFarNeckline = (x, y, z) => x > 0.35 && z > 0 && y < -1.5 && hypot(x, y + 1.15) < 0.68;
  const [frontal, turned] = [0, 0.5].map((headYaw) =>
    createBody([farShoulder, NECK, NECKLINE, SHIRT], { headYaw }).readColors(isFarNeckline),
  );
  expect(listOtherHues(frontal, SKIN)).not.toEqual([]);
  expect(listOtherHues(turned, SKIN)).toEqual([]);
});

test('a shirt under a jacket continues where it is hidden', () => {
  const isVisible = (x, y) => isInTorso(x, y) && y > -2.2;
  const front = { ...SHIRT, color: WHITE, contains: (x, y) => isVisible(x, y) && abs(x) < 0.5 };
  const hair = { name: 'hair', color: [0, 0, 0], contains: isInTorso };
  const { readColors } = createBody([NECK, front, { ...SHIRT, contains: isVisible }, hair]);
  const readChest = (isSelected) =>
    readColors((x, y, z) => isOnChest(x, y, z) && y > -2.9 && y < -2.4 && isSelected(abs(x)));
  expect(
    listOtherHues(
      readChest((x) => x < 0.2),
      WHITE,
    ),
  ).toEqual([]);
  expect(
    listOtherHues(
      readChest((x) => x > 0.7),
      BLUE,
    ),
  ).toEqual([]);
});

test('a collar of another colour runs round the neck, and ends at its base', () => {
  const collar = {
    ...SHIRT,
    color: WHITE,
    contains: (x, y) => abs(x) < 0.6 && y < -0.95 && y > -1.6,
  };
  const { readColors } = createBody([collar, NECK, SHIRT]);
  const isBehindNeck = (x, y, z) => abs(x) < 0.3 && y > -1.05 && z < -0.4;
  // The collar's top row lies on the edge of the painted texels.
  const paintedColors = readColors(isBehindNeck).filter(([red]) => red > 0);
  expect(paintedColors.length).toBeGreaterThan(3);
  expect(listOtherHues(paintedColors, WHITE)).toEqual([]);
  expect(
    listOtherHues(
      readColors((x, y, z) => abs(x) > 0.1 && y < -1.45 && y > -2 && z < -0.6),
      BLUE,
    ),
  ).toEqual([]);
});

test('stripes continue on the back', () => {
  const stripes = {
    ...SHIRT,
    color: WHITE,
    contains: (x, y) => isInTorso(x, y) && sin(28 * y) > 0,
  };
  const reds = createBody([NECK, stripes, SHIRT])
    .readColors(isOnBack)
    .map(([red]) => red);
  expect(reds.filter((red) => red < 80).length / reds.length).toBeGreaterThan(0.2);
  expect(reds.filter((red) => red > 170).length / reds.length).toBeGreaterThan(0.2);
});

test('a turtleneck rises all around the neck', () => {
  const { shape } = createBody([
    { ...SHIRT, contains: (x, y) => abs(x) < 0.65 && y < -0.85 },
    NECK,
    SHIRT,
  ]);
  expect(Math.min(...shape.collarHeights)).toBeGreaterThan(0.2);
});

test('cloth beside one side of the neck only is no collar', () => {
  const farShoulder = { ...SHIRT, contains: (x, y) => x > 0.3 && x < 1 && y < -0.8 };
  const { shape } = createBody([farShoulder, NECK, NECKLINE, SHIRT]);
  expect(Math.max(...shape.collarHeights)).toBeLessThan(0.03);
});

test('a stripe near the neck runs out beyond the end of the visible cloth', () => {
  const isVisible = (x, y) => isInTorso(x, y) && y > -2.1;
  const stripe = {
    ...SHIRT,
    color: WHITE,
    contains: (x, y) => isVisible(x, y) && abs(x - 0.5) < 0.15,
  };
  const hair = { name: 'hair', color: [0, 0, 0], contains: isInTorso };
  const { readColors } = createBody([NECK, stripe, { ...SHIRT, contains: isVisible }, hair]);
  const colors = readColors((x, y, z) => abs(x - 0.5) < 0.1 && abs(y + 2.17) < 0.07 && z > 0);
  expect(Math.min(...colors.map(([red]) => red))).toBeGreaterThan(150);
});

test('the roll of the shoulders is fitted apart from that of the head', () => {
  const roll = 0.2;
  const contains = (x, y) =>
    isInTorso(x * cos(roll) + (y + 1.3) * sin(roll), (y + 1.3) * cos(roll) - x * sin(roll) - 1.3);
  const { axisX } = createBody([NECK, { ...SHIRT, contains }]).camera;
  expect(Math.atan2(-axisX.y, axisX.x)).toBeCloseTo(roll, 1);
});
