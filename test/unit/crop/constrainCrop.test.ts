import fc from 'fast-check';
import { areCropsEqual } from '../../../src/core/crop/cropEditing';
import { constrainCrop, proposeCrop, stepFaceRoll } from '../../../src/core/crop/faceCrop';
import { createFaceFit } from '../../../src/core/detection/faceFit';
import { validateLayout } from '../../../src/core/layout/validation';
import { createDetectedFace } from '../../fakes/detectionJobs';

const cropArbitrary = fc.record({
  centerX: fc.integer({ min: 0, max: 2000 }),
  centerY: fc.integer({ min: 0, max: 2000 }),
  size: fc.integer({ min: 128, max: 3000 }),
  rotation: fc.integer({ min: -720, max: 720 }),
  isMirrored: fc.boolean(),
});

test('constrainCrop makes every crop valid for every face, and is idempotent', () => {
  fc.assert(
    fc.property(cropArbitrary, cropArbitrary, (faceCrop, crop) => {
      const face = createDetectedFace({ ...faceCrop, isMirrored: false });
      const constrained = constrainCrop(crop, face);
      expect(validateLayout(createFaceFit(face, constrained).featureGroups)).toEqual([]);
      expect(constrained.isMirrored).toBe(crop.isMirrored);
      expect(areCropsEqual(constrainCrop(constrained, face), constrained)).toBe(true);
    }),
  );
});

test('stepFaceRoll cycles through the valid rotations', () => {
  const face = createDetectedFace({ rotation: 90 });
  let crop = proposeCrop(face, { width: 1200, height: 1600 });
  for (const expectedRotation of [10, 20, -20, -10, 0]) {
    crop = constrainCrop(stepFaceRoll(crop, face), face);
    expect(createFaceFit(face, crop).featureGroups[0].rotation).toBeCloseTo(expectedRotation);
  }
});
