import { Matrix3 } from 'three';
import { FUNNY_FACE_IDS } from '../../../src/constants/funnyFaces';
import { measureFace } from '../../../src/core/funnyFace/faceLandmarks';
import { FUNNY_FACES } from '../../../src/core/funnyFace/funnyFaces';
import { applyWarpFields, MAX_WARP_FIELD_COUNT } from '../../../src/core/funnyFace/warpField';
import { asset } from '../generation/headFixtures';

const STEP = 0.002;
const face = measureFace(asset, asset.positions);

/** Returns the smallest Jacobian determinant of `field` on a lattice over its ellipsoid. */
function findMinDeterminant(field) {
  const ratios = [-0.8, -0.6, -0.4, -0.2, 0, 0.2, 0.4, 0.6, 0.8];
  const points = ratios
    .flatMap((x) => ratios.flatMap((y) => ratios.map((z) => [x, y, z])))
    .map((point) => point.map((ratio, axis) => field.center[axis] + ratio * field.radii[axis]));
  const [base, ...moved] = [-1, 0, 1, 2].map((movedAxis) =>
    applyWarpFields(
      Float32Array.from(points.flat(), (value, index) => value + STEP * (index % 3 === movedAxis)),
      [field],
      1,
    ),
  );
  return Math.min(
    ...points.map((_, index) =>
      new Matrix3()
        .fromArray(
          moved.flatMap((values) =>
            [0, 1, 2].map((axis) => (values[3 * index + axis] - base[3 * index + axis]) / STEP),
          ),
        )
        .determinant(),
    ),
  );
}

function scaleProportions(getFactor) {
  const entries = Object.entries(face.proportions).map(([name, value], index) => [
    name,
    value * getFactor(name, index),
  ]);
  return { ...face, proportions: Object.fromEntries(entries) };
}

const measureGrowth = (fields, name) =>
  measureFace(asset, applyWarpFields(asset.positions, fields, 1)).proportions[name] /
  face.proportions[name];

test.each(FUNNY_FACE_IDS)(
  '%s fits the shader, folds no space and leaves the chest unmoved',
  (funnyFaceId) => {
    const fields = FUNNY_FACES[funnyFaceId](face);
    expect(fields.length).toBeLessThanOrEqual(MAX_WARP_FIELD_COUNT);
    expect(Math.min(...fields.map(findMinDeterminant))).toBeGreaterThan(0);
    const chest = Float32Array.of(0, -2.5, 0.75);
    expect(applyWarpFields(chest, fields, 1)).toEqual(chest);
  },
);

test.each([
  [0.5, 0.5],
  [2, 2],
  [0.5, 2],
  [2, 0.5],
])('a caricature of proportions scaled alternately by %d and %d folds no space', (...factors) => {
  const fields = FUNNY_FACES.caricature(scaleProportions((_, index) => factors[index % 2]));
  expect(Math.min(...fields.map(findMinDeterminant))).toBeGreaterThan(0);
});

test.each([
  ['bigEyes', 'eyeHeight', 1],
  ['bigNose', 'noseWidth', 1],
  ['chubby', 'jawWidth', 1],
  ['tinyFace', 'mouthWidth', -1],
  ['alien', 'jawWidth', -1],
])('%s changes %s by over a fifth, with sign %d', (funnyFaceId, name, sign) => {
  expect(sign * (measureGrowth(FUNNY_FACES[funnyFaceId](face), name) - 1)).toBeGreaterThan(0.2);
});

test.each(['eyeHeight', 'noseWidth', 'mouthWidth'])(
  'a caricature enlarges a large %s and reduces a small one',
  (name) => {
    const [small, large] = [0.7, 1.3].map((factor) =>
      measureGrowth(
        FUNNY_FACES.caricature(scaleProportions((other) => (other === name ? factor : 1))),
        name,
      ),
    );
    expect(small).toBeLessThan(0.95);
    expect(large).toBeGreaterThan(1.2);
  },
);
