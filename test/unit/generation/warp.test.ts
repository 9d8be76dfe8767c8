import fc from 'fast-check';
import { FACE_GUIDE } from '../../../src/constants/limits';
import {
  rotateFeatureGroup,
  scaleFeatureGroup,
  translateFeatureGroup,
} from '../../../src/core/layout/featureGroups';
import { measureDistance } from '../../../src/core/layout/geometry';
import {
  CONTROL,
  getGroupControls,
  INNER_LIP_PAIRS,
  MIRROR_CONTROL_INDICES,
  readControls,
} from '../../../src/core/generation/shape/controls';
import { deformHead } from '../../../src/core/generation/shape/deformHead';
import { mapViewToPhoto, projectToView } from '../../../src/core/generation/camera/photoCamera';
import { DEFAULT_FACE_FIT } from '../../../src/data/defaultFace';
import { asset, createGenericFit, estimateShape, genericControls } from './headFixtures';

const { pupilDistance } = FACE_GUIDE;
const signedRatio = fc.noBias(fc.integer({ min: -100, max: 100 })).map((value) => value / 100);

/** Each group is within 5% of the pupil distance, 20% in scale and 6° of the default face's fit. */
const plausibleFit = fc
  .array(fc.tuple(signedRatio, signedRatio, signedRatio, signedRatio), {
    minLength: 7,
    maxLength: 7,
  })
  .map((changes) => ({
    hasOpenMouth: false,
    featureGroups: DEFAULT_FACE_FIT.featureGroups.map((group, index) => {
      const [distance, direction, scale, rotation] = changes[index];
      const offset = {
        x: 0.05 * pupilDistance * distance * Math.cos(Math.PI * direction),
        y: 0.05 * pupilDistance * distance * Math.sin(Math.PI * direction),
      };
      const scaled = scaleFeatureGroup(
        translateFeatureGroup(group, offset.x, offset.y),
        1 + 0.2 * scale,
      );
      return rotateFeatureGroup(scaled, 6 * rotation);
    }),
  }));

function computeTriangleNormal(positions, start) {
  const [a, b, c] = readControls(positions, asset.indices.subarray(start, start + 3));
  return [
    (b.y - a.y) * (c.z - a.z) - (b.z - a.z) * (c.y - a.y),
    (b.z - a.z) * (c.x - a.x) - (b.x - a.x) * (c.z - a.z),
    (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x),
  ];
}

const genericNormals = Array.from({ length: asset.indices.length / 3 }, (_, triangle) =>
  computeTriangleNormal(asset.positions, triangle * 3),
);

function countFlippedTriangles(positions) {
  return genericNormals.filter(([x, y, z], triangle) => {
    const normal = computeTriangleNormal(positions, triangle * 3);
    return !(normal[0] * x + normal[1] * y + normal[2] * z >= 0);
  }).length;
}

describe('plausible layouts', () => {
  const heads = fc.sample(plausibleFit, { seed: 1, numRuns: 60 }).map((fit) => {
    const shape = estimateShape(fit);
    const { positions } = deformHead(asset, shape);
    return { fit, shape, positions, controls: readControls(positions, asset.controlIndices) };
  });

  test('flip no triangle', () => {
    expect(heads.map(({ positions }) => countFlippedTriangles(positions))).toEqual(
      heads.map(() => 0),
    );
  });

  test('keep the lips closed', () => {
    const gaps = heads.flatMap(({ controls }) =>
      INNER_LIP_PAIRS.map(({ upper, lower }) => controls[upper].y - controls[lower].y),
    );
    expect(Math.max(...gaps)).toBeLessThan(0.001);
  });

  test('put the eye and mouth controls within 1% of the pupil distance of their points', () => {
    const errors = heads.flatMap(({ fit, shape: { camera }, controls }) =>
      fit.featureGroups
        .filter(({ groupId }) => ['eyeL', 'eyeR', 'mouth'].includes(groupId))
        .flatMap(({ groupId, points }) =>
          getGroupControls(controls, groupId).map((control, index) =>
            measureDistance(mapViewToPhoto(camera, projectToView(camera, control)), points[index]),
          ),
        ),
    );
    expect(Math.max(...errors) / pupilDistance).toBeLessThan(0.01);
  });
});

test('the alae lie inside the nose outline, so that they take no texels from the cheeks', () => {
  const shape = estimateShape(DEFAULT_FACE_FIT);
  const controls = readControls(deformHead(asset, shape).positions, asset.controlIndices);
  const [meshWidth, outlineWidth] = [controls, shape.targets]
    .map((points) => getGroupControls(points, 'nose'))
    .map((nose) => nose[1].x - nose[5].x);
  const marginMm = (100 * (outlineWidth - meshWidth)) / 2;
  expect(marginMm).toBeGreaterThan(1);
  expect(marginMm).toBeLessThan(4);
});

test.each([-28, 28])('a head turned by %d° gives a symmetric shape', (yaw) => {
  const fit = createGenericFit({ yaw });
  fit.featureGroups[0] = scaleFeatureGroup(fit.featureGroups[0], 0.9);
  const { targets } = estimateShape(fit);
  targets.forEach(({ x, y }, index) => {
    expect(measureDistance({ x: -x, y }, targets[MIRROR_CONTROL_INDICES[index]])).toBeLessThan(
      0.003,
    );
  });
});

test('an open mouth is closed, and the lips keep their thickness within 2 mm', () => {
  const { targets, mouthGap } = estimateShape(createGenericFit({ mouthGap: 0.1 }));
  const measureThickness = (points) => points[CONTROL.upperLip].y - points[CONTROL.lowerLip].y;
  const { upper, lower } = INNER_LIP_PAIRS[1];
  expect(mouthGap).toBeCloseTo(0.1, 1);
  expect(targets[upper].y - targets[lower].y).toBeLessThan(0.001);
  expect(Math.abs(measureThickness(targets) - measureThickness(genericControls))).toBeLessThan(
    0.02,
  );
});
