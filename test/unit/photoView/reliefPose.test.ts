import { createNeutralPose } from '../../../src/core/animation/pose';
import { ASSET_TARGET_NAMES, OPEN_SMILE_INDEX } from '../../../src/core/mesh/morphEntries';
import { convertToPhotoPose, resolveReliefWeights } from '../../../src/core/photoView/reliefPose';
import { EXPRESSIONS, VISEME_WEIGHTS } from '../../../src/data/expressions';
import { createWeightArray, MORPH_TARGET_INDICES } from '../../../src/data/morphTargets';

const resolveWeights = (weights, smileWeight) =>
  resolveReliefWeights(
    createWeightArray(weights),
    smileWeight,
    new Float32Array(ASSET_TARGET_NAMES.length),
  );

test('the neutral pose leaves a photographed smile as it is', () => {
  expect(resolveWeights({}, 1).every((weight) => weight === 0)).toBe(true);
});

test('the viseme MBP closes a photographed mouth', () => {
  expect(resolveWeights(VISEME_WEIGHTS.MBP, 1)[OPEN_SMILE_INDEX]).toBe(1);
});

test('a photographed smile is reduced by sadness, and widened less by happiness', () => {
  const getSmile = (id, smileWeight) =>
    resolveWeights(EXPRESSIONS[id].morphWeights, smileWeight)[MORPH_TARGET_INDICES.mouthSmileLeft];
  expect(getSmile('sadness', 1)).toBeLessThan(0);
  expect(getSmile('happiness', 1)).toBeLessThan(getSmile('happiness', 0) / 2);
});

test('the head turns at most 14 degrees, and the eyes keep contact with the camera', () => {
  const pose = { ...createNeutralPose(), yaw: 15, gazeYaw: -27 };
  const { yaw, gazeYaw } = convertToPhotoPose(pose, { yaw: -12, pitch: 0, zoom: 1 });
  expect(yaw).toBeGreaterThan(12);
  expect(yaw).toBeLessThanOrEqual(14);
  expect(yaw + gazeYaw).toBeCloseTo(0);
});
