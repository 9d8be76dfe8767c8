import { CONTROL } from '../../../src/core/generation/shape/controls';
import { smoothstep } from '../../../src/core/math';
import { blendTargets } from '../../../src/core/mesh/morphEntries';
import { createWeightArray } from '../../../src/data/morphTargets';
import { asset } from './headFixtures';
import { COLORS, fitPortrait, selectSkin } from './renderedPortrait';

const [X, Y, Z] = [0, 1, 2];

/** 4 mm: three pixels of a rendered portrait. */
const TOLERANCE = 0.04;

const readMax = (positions, vertices, axis) =>
  Math.max(...vertices.map((vertex) => positions[vertex * 3 + axis]));

function expectSameExtent({ head, truePositions }, vertices, axis) {
  const expected = readMax(truePositions, vertices, axis);
  expect(Math.abs(expected - readMax(asset.positions, vertices, axis))).toBeGreaterThan(TOLERANCE);
  expect(Math.abs(readMax(head.positions, vertices, axis) - expected)).toBeLessThan(TOLERANCE);
}

describe('ears', () => {
  const ears = selectSkin((_, vertex) => asset.earWeights[vertex] > 127);
  const getEarWeight = (vertex) => (asset.earWeights[vertex] ?? 0) / 255;

  test.each([0.4, -0.5])(
    'stand out as far as photographed, at a protrusion changed by %d',
    (change) => {
      const deform = (point, vertex) => ({
        ...point,
        x:
          point.x +
          Math.sign(point.x) * change * getEarWeight(vertex) * Math.max(0, Math.abs(point.x) - 0.7),
      });
      expectSameExtent(fitPortrait({ deform }), ears, X);
    },
  );

  test('are as high as photographed', () => {
    const deform = (point, vertex) => ({ ...point, y: point.y - 0.09 * getEarWeight(vertex) });
    expectSameExtent(fitPortrait({ deform }), ears, Y);
  });
});

test('a slender neck has the photographed width', () => {
  const scale = 0.88;
  const deform = (point, vertex) => ({
    ...point,
    x:
      point.x *
      (vertex === undefined ? 1 : 1 + (scale - 1) * smoothstep(-0.6, -0.85, point.y + point.z)),
  });
  expectSameExtent(
    fitPortrait({ deform }),
    selectSkin(({ y, z }) => Math.abs(y + 1.2) < 0.06 && z < 0.1),
    X,
  );
});

test('the neck behind a narrow jaw is no narrower than its base', () => {
  const deform = (point) => ({
    ...point,
    x: point.x * (1 - 0.15 * smoothstep(-0.4, -0.8, point.y) * Number(point.z > 0.35)),
  });
  const { positions } = fitPortrait({ deform }).head;
  const [top, base] = [-0.85, -1.15].map((height) =>
    readMax(
      positions,
      selectSkin(({ y, z }) => Math.abs(y - height) < 0.06 && z < 0.05),
      X,
    ),
  );
  expect(top).toBeGreaterThan(base - 0.015);
});

test.each([0.86, 1.08])('a bald crown has the photographed height, at a scale of %d', (scale) => {
  const deform = (point) => ({
    ...point,
    y: point.y * (1 + (scale - 1) * smoothstep(0.5, 1, point.y)),
  });
  expectSameExtent(
    fitPortrait({ deform }),
    selectSkin(({ y }) => y > 0.5),
    Y,
  );
});

describe('profile', () => {
  const readDepth = ({ head }, control) => head.positions[asset.controlIndices[control] * 3 + Z];

  test.each([
    ['nose', CONTROL.noseTip, -0.35],
    ['chin', CONTROL.chin, -1.1],
  ])('a turned head gives the depth of its %s', (_, control, centerY) => {
    const [receding, projecting] = [-0.06, 0.06].map((change) => {
      const deform = ({ x, y, z }) => ({
        x,
        y,
        z: z + change * smoothstep(0.35, 0.2, Math.hypot(x, y - centerY)),
      });
      return readDepth(fitPortrait({ pose: { yaw: 30 }, deform }), control);
    });
    expect(projecting - receding).toBeGreaterThan(0.04);
    expect(projecting - receding).toBeLessThan(0.12);
  });

  test('in a frontal photo, full lips project further than thin ones', () => {
    const [thin, full] = [-0.3, 0.3].map((change) => {
      const deform = ({ x, y, z }) => ({
        x,
        z,
        y: y + change * (y + 0.68) * smoothstep(0.3, 0.12, Math.abs(y + 0.68)),
      });
      return readDepth(fitPortrait({ deform }), CONTROL.upperLip);
    });
    expect(full).toBeGreaterThan(thin + 0.02);
  });
});

describe('beard', () => {
  const BEARD_END_Y = -1.55;
  const jaw = selectSkin(({ y, z }) => y < -0.9 && z > 0.6);
  const fitBeardOf = (color) =>
    fitPortrait({
      paintOverlay: ({ x, y }) =>
        y < -0.85 && Math.hypot(x / 0.6, (y + 0.85) / 0.7) < 1 && [color, 'faceSkin'],
    }).head;
  const findLowest = ({ positions }) =>
    jaw.reduce((lowest, vertex) =>
      positions[vertex * 3 + Y] < positions[lowest * 3 + Y] ? vertex : lowest,
    );

  test('reaches its photographed end, and drops with the chin when the jaw opens', () => {
    const head = fitBeardOf(COLORS.hair);
    const end = findLowest(head) * 3 + Y;
    expect(Math.abs(head.positions[end] - BEARD_END_Y)).toBeLessThan(TOLERANCE);
    const deltas = blendTargets(asset, head.morphDeltas, createWeightArray({ jawOpen: 1 }));
    expect(deltas[end] / deltas[asset.controlIndices[CONTROL.chin] * 3 + Y]).toBeGreaterThan(0.75);
  });

  test('has no corners where an occluder cuts it off', () => {
    const { positions } = fitPortrait({
      paintOverlay: ({ x, y }) =>
        y < -0.85 && y > BEARD_END_Y && Math.abs(x) < 0.7 && [COLORS.hair, 'faceSkin'],
    }).head;
    const end = jaw.filter((vertex) => positions[vertex * 3 + Y] < BEARD_END_Y + 0.1);
    expect(end.length).toBeGreaterThan(0);
    expect(readMax(positions, end, X)).toBeLessThan(0.4);
  });

  test('has no notch where an occluder crosses it', () => {
    const [whole, crossed] = [false, true].map(
      (hasOccluder) =>
        fitPortrait({
          paintOverlay: ({ x, y }) =>
            y < -0.85 &&
            Math.hypot(x / 0.6, (y + 0.85) / 0.7) < 1 && [
              COLORS.hair,
              hasOccluder && x > 0.3 && y < -1.05 && y > -1.2 ? 'accessory' : 'faceSkin',
            ],
        }).head.positions,
    );
    const deviations = jaw.map((vertex) =>
      Math.abs(whole[vertex * 3 + Y] - crossed[vertex * 3 + Y]),
    );
    expect(Math.max(...deviations)).toBeLessThan(0.06);
  });

  test('is not a shadow on the chin, which is smoother than the cheeks', () => {
    const { head } = fitPortrait({
      applyLight: (color, { x, y }) =>
        color.map((value) => value * (y < -0.6 ? 0.25 : 1 + 0.06 * Math.sin(200 * x))),
    });
    expect(head.beardWeight).toBe(0);
  });

  test('is not made of bare skin outside the contour', () => {
    const head = fitBeardOf(COLORS.skin);
    expect(head.positions[findLowest(head) * 3 + Y]).toBeCloseTo(
      asset.positions[findLowest(asset) * 3 + Y],
      1,
    );
  });
});
