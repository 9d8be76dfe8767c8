import { mapViewToPhoto, projectToPhoto } from '../../../src/core/generation/camera/photoCamera';
import { liftSpectacles } from '../../../src/core/generation/eyewear/liftSpectacles';
import { pinFrame } from '../../../src/core/generation/eyewear/pinFrame';
import { computeBounds } from '../../../src/core/layout/geometry';
import { sampleImage } from '../../../src/core/raster/image';
import { drawPhoto } from './drawnPhoto';
import { asset } from './headFixtures';

const { abs, hypot } = Math;
const SKIN = [200, 140, 110];
const RED = [120, 10, 20];
const measureLensRadius = (x, y) => hypot((abs(x) - 0.34) / 0.26, (y + 0.04) / 0.19);

const FACE = { name: 'faceSkin', color: SKIN, contains: (x) => abs(x) < 0.75 };
const BRIDGE = {
  name: 'accessory',
  color: RED,
  contains: (x, y) => abs(x) < 0.1 && abs(y - 0.04) < 0.015,
};
const RIMS = { ...BRIDGE, contains: (x, y) => abs(measureLensRadius(x, y) - 1) < 0.06 };
const CAP = { ...BRIDGE, contains: (_x, y) => y > 0.45 };

function liftFrom(layers) {
  const { parsed, shape } = drawPhoto(2.4, [...layers, FACE]);
  const result = liftSpectacles(asset, parsed, shape, asset.positions);
  const readColor = (x, y) => {
    const color = new Float64Array(3);
    const point = mapViewToPhoto(shape.camera, { x, y });
    sampleImage(result.parsed.photo, point.x, point.y, color);
    return [...color];
  };
  return { spectacles: result.spectacles, readColor };
}

const matchColor = (color) => color.map((value) => expect.closeTo(value, -1));

test('a frame is measured and replaced with skin, and a cap above it stays', () => {
  const { spectacles, readColor } = liftFrom([RIMS, BRIDGE, CAP]);
  const bounds = computeBounds(spectacles.rim);
  for (const [name, expected] of Object.entries({ minX: 0.08, maxX: 0.6, minY: -0.23, maxY: 0.15 }))
    expect(abs(bounds[name] - expected)).toBeLessThan(0.015);
  expect(spectacles).toMatchObject({
    rimColors: [matchColor(RED), matchColor(RED)],
    bridge: { y: expect.closeTo(0.04, 1) },
    lensColor: null,
  });
  for (const [x, y] of [
    [0.34, -0.23],
    [-0.6, -0.04],
    [0, 0.04],
  ])
    expect(readColor(x, y)).toEqual(matchColor(SKIN));
  expect(readColor(0, 0.55)).toEqual(matchColor(RED));
});

test('sunglasses keep the colour of their lenses', () => {
  const lenses = {
    ...BRIDGE,
    color: [20, 30, 25],
    contains: (x, y) => measureLensRadius(x, y) < 1,
  };
  expect(liftFrom([RIMS, BRIDGE, lenses]).spectacles.lensColor).toEqual(matchColor(lenses.color));
});

test.each([
  ['a bare face', []],
  ['a face mask', [{ ...BRIDGE, contains: (x, y) => y < -0.05 - 0.3 * abs(x) }]],
])('%s has no spectacles', (_, layers) => {
  expect(liftFrom(layers).spectacles).toBeNull();
});

test('morph targets do not move the skin under a frame that was not lifted', () => {
  const bar = { ...BRIDGE, contains: (_x, y) => abs(y + 0.22) < 0.02 };
  const { parsed, shape } = drawPhoto(2.4, [bar, FACE]);
  const points = Array.from(asset.parts, (_, vertex) => {
    const [x, y, z] = asset.positions.subarray(3 * vertex);
    return { x, y, z };
  });
  const photoPoints = points
    .map((point) => projectToPhoto(shape.camera, point))
    .flatMap(({ x, y }) => [x, y]);
  const morphDeltas = asset.morphDeltas.slice();
  pinFrame({ asset, parsed, head: { photoPoints, morphDeltas } });
  const sumMotion = (deltas, predicate) =>
    asset.morphVertexIndices.reduce(
      (sum, vertex, entry) => sum + (predicate(points[vertex]) ? abs(deltas[3 * entry + 1]) : 0),
      0,
    );
  const isUnderBar = ({ x, y, z }) => bar.contains(x, y) && z > 0.6;
  const isOnMouth = ({ y }) => y < -0.5;
  expect(sumMotion(asset.morphDeltas, isUnderBar)).toBeGreaterThan(0);
  expect(sumMotion(morphDeltas, isUnderBar)).toBe(0);
  expect(sumMotion(morphDeltas, isOnMouth)).toBe(sumMotion(asset.morphDeltas, isOnMouth));
});
