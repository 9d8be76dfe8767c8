import { computeHairMorph } from '../../../src/core/hair/hairMorph';
import { COLUMN_COUNT, EQUATOR_ROW, ROW_COUNT } from '../../../src/core/mesh/radiusMap';

const SKULL_RADIUS = 0.8;

function createExtent(hairRowCount) {
  const createMap = () => new Float32Array(ROW_COUNT * COLUMN_COUNT);
  return {
    skullMap: createMap().fill(SKULL_RADIUS),
    hairMap: createMap().fill(1, 0, hairRowCount * COLUMN_COUNT),
  };
}

function mergeIntoShortHair(position) {
  const [long, short] = [ROW_COUNT, EQUATOR_ROW].map(createExtent);
  return computeHairMorph(Float32Array.from(position), long, short).merged;
}

test('long hair beside the neck retracts to the outline of short hair', () => {
  const [x, y] = mergeIntoShortHair([1, -1.5, 0]);
  expect(x).toBeGreaterThan(SKULL_RADIUS);
  expect(y).toBeGreaterThan(0);
});

test('long hair before the throat sinks into the neck instead of crossing the face', () => {
  const [x, y, z] = mergeIntoShortHair([0.2, -1.5, 1]);
  expect(Math.hypot(x, z)).toBeLessThan(SKULL_RADIUS / 2);
  expect(y).toBeCloseTo(-1.5);
});
