import { translateFeatureGroup } from '../../../src/core/layout/featureGroups';
import { encodeContainer } from '../../../src/core/mesh/arrayContainer';
import { encodeFaceMesh, parseFaceMesh } from '../../../src/core/mesh/faceMesh';
import { computePointsHash } from '../../../src/core/mesh/pointsHash';
import { createGenericFit } from './headFixtures';
import { generatePortraitHead, SHAPES } from './portraitFixtures';

test('a face mesh file round-trips and is rejected when truncated', async () => {
  const { mesh } = await generatePortraitHead({ hair: SHAPES.shortHair });
  const bytes = encodeFaceMesh(mesh);
  expect(parseFaceMesh(bytes)).toEqual(mesh);
  expect(() => parseFaceMesh(bytes.slice(0, -100))).toThrow(/byteLength/);
});

test('a face mesh file of another version is rejected', () => {
  expect(() => parseFaceMesh(encodeContainer({ formatVersion: 99 }))).toThrow(/formatVersion=99/);
});

describe('computePointsHash', () => {
  const fit = createGenericFit();
  const hashTranslatedFit = (deltaX, deltaY) => {
    const [first, ...others] = fit.featureGroups;
    return computePointsHash({
      ...fit,
      featureGroups: [translateFeatureGroup(first, deltaX, deltaY), ...others],
    });
  };

  test('ignores rounding noise', () => {
    expect(hashTranslatedFit(1e-12, 1e-12)).toBe(computePointsHash(fit));
  });

  test('changes with a move of one pixel on either axis and with hasOpenMouth', () => {
    const hashes = [
      computePointsHash(fit),
      hashTranslatedFit(1 / 1024, 0),
      hashTranslatedFit(0, 1 / 1024),
      computePointsHash({ ...fit, hasOpenMouth: true }),
    ];
    expect(new Set(hashes).size).toBe(4);
  });
});
