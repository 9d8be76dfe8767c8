import { getGroupControls, readControls } from '../../../src/core/generation/shape/controls';
import { createSolidImage } from '../../../src/core/raster/image';
import { MORPH_TARGET_NAMES } from '../../../src/data/morphTargets';
import { generateHead } from '../../support/generateHead';
import { createGenericFit, genericHead } from './headFixtures';
import { createParsedPhoto } from '../../support/parsedPhoto';

/** Returns the height of the mouth's corners above its centre, at rest and in a full frown. */
function measureCornerHeights(photoCornerLift: number) {
  const fit = createGenericFit();
  const { points } = fit.featureGroups.find(({ groupId }) => groupId === 'mouth')!;
  for (const index of [0, 6]) points[index].y -= photoCornerLift;
  const photo = createSolidImage([190, 140, 115], 128);
  const { positions, morphDeltas } = generateHead(genericHead, {
    parsed: createParsedPhoto(photo),
    fit,
  }).mesh;

  const frownPositions = positions.slice();
  const [start, end] = genericHead.asset.morphOffsets.subarray(
    MORPH_TARGET_NAMES.indexOf('mouthFrownRight'),
  );
  for (let entry = start; entry < end; entry++) {
    frownPositions[genericHead.asset.morphVertexIndices[entry] * 3 + 1] +=
      morphDeltas[entry * 3 + 1];
  }
  const [rest, frown] = [positions, frownPositions].map((source) => {
    const mouth = getGroupControls(readControls(source, genericHead.asset.controlIndices), 'mouth');
    return mouth[0].y - mouth[11].y;
  });
  return { rest, frown };
}

test('a head made from a smiling photo frowns almost as deeply as a neutral one', () => {
  const [neutral, smiling] = [0, 0.014].map(measureCornerHeights);
  expect(smiling.rest).toBeGreaterThan(neutral.rest + 0.04);
  expect(neutral.frown).toBeLessThan(-0.04);
  expect(smiling.frown).toBeLessThan(0.8 * neutral.frown);
});
