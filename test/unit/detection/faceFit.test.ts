import { getFaceAdvice } from '../../../src/core/detection/advice';
import { createFaceFit } from '../../../src/core/detection/faceFit';
import { measureDistance } from '../../../src/core/layout/geometry';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { createDetectedFace } from '../../fakes/detectionJobs';

const CROP = { centerX: 500, centerY: 400, size: 800, rotation: 20, isMirrored: false };

test.each([false, true])(
  'createFaceFit keeps the order of groups and points with isMirrored=%s',
  (isMirrored) => {
    const { featureGroups } = createFaceFit(createDetectedFace(CROP), { ...CROP, isMirrored });
    featureGroups.forEach(({ groupId, scale, points }, groupIndex) => {
      const expected = TEMPLATE_LAYOUT[groupIndex];
      expect(groupId).toBe(expected.groupId);
      expect(scale).toBeCloseTo(1);
      points.forEach((point, index) =>
        expect(measureDistance(point, expected.points[index])).toBeLessThan(0.001),
      );
    });
  },
);

test.each([
  [{ yaw: 25, pitch: -15, highlightLuma: 0.45 }, null],
  [{ yaw: -35 }, 'turned'],
  [{ pitch: 35 }, 'turned'],
  [{ highlightLuma: 0.2 }, 'underexposed'],
])('getFaceAdvice for %j is %s', (changes, expectedAdvice) => {
  expect(getFaceAdvice({ ...createDetectedFace(), ...changes })).toBe(expectedAdvice);
});

test.each([
  [['eyeL'], null],
  [['eyeL', 'eyeR'], 'eyesShut'],
])('getFaceAdvice with %j shut is %s', (eyeIds, expectedAdvice) => {
  const face = createDetectedFace(CROP);
  for (const eyeId of eyeIds) face.outlines[eyeId][2] = face.outlines[eyeId][6];
  expect(getFaceAdvice(face)).toBe(expectedAdvice);
});
