import { getFaceAdvice } from '../../../src/core/detection/advice';
import { createFaceFit, findFaceInCrop } from '../../../src/core/detection/faceFit';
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

test('findFaceInCrop selects the upright face nearest to the centre', () => {
  const centered = createDetectedFace({ ...CROP, size: 400 });
  const offCenter = createDetectedFace({ ...CROP, centerX: 700 });
  expect(findFaceInCrop([offCenter, centered], CROP)).toBe(centered);
  expect(findFaceInCrop([centered], { ...CROP, isMirrored: true })).toBe(centered);
  expect(findFaceInCrop([centered], { ...CROP, centerX: 1500 })).toBeNull();
  expect(findFaceInCrop([centered], { ...CROP, rotation: 110 })).toBeNull();
  expect(findFaceInCrop([centered], { ...CROP, rotation: 200, isMirrored: true })).toBeNull();
});

test('getFaceAdvice names a far turn or darkness and nothing else', () => {
  const face = createDetectedFace();
  expect(getFaceAdvice({ ...face, yaw: 15, pitch: -15, highlightLuma: 0.45 })).toBeUndefined();
  expect(getFaceAdvice({ ...face, yaw: -35 })).toContain('turned');
  expect(getFaceAdvice({ ...face, pitch: 35 })).toContain('turned');
  expect(getFaceAdvice({ ...face, highlightLuma: 0.2 })).toContain('dark');
});
