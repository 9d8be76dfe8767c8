import fc from 'fast-check';
import {
  createFeatureGroup,
  rotateFeatureGroup,
  scaleFeatureGroup,
  translateFeatureGroup,
} from '../../../src/core/layout/featureGroups';
import { rigHead } from '../../../src/core/generation/features/rigHead';
import { fitShape } from '../../../src/core/generation/shape/fitShape';
import { HEAD_PART } from '../../../src/core/mesh/headAsset';
import { validateLayout } from '../../../src/core/layout/validation';
import { createSolidImage } from '../../../src/core/raster/image';
import { generateHead } from '../../support/generateHead';
import { asset, createGenericFit, estimateShape, genericHead } from './headFixtures';
import { createCamera, renderSurfaces } from './renderedPortrait';
import { createParsedPhoto } from '../../support/parsedPhoto';

const signedRatio = fc.noBias(fc.integer({ min: -100, max: 100 })).map((value) => value / 100);

/** Any position, scale and rotation that the editor accepts. */
const validFit = fc
  .record({
    hasOpenMouth: fc.boolean(),
    featureGroups: fc
      .array(fc.tuple(signedRatio, signedRatio, signedRatio, signedRatio), {
        minLength: 7,
        maxLength: 7,
      })
      .map((changes) =>
        createGenericFit({ mouthGap: 0.08 }).featureGroups.map((group, index) => {
          const [x, y, scale, rotation] = changes[index];
          const translated = translateFeatureGroup(group, 0.25 * x, 0.25 * y);
          return rotateFeatureGroup(scaleFeatureGroup(translated, 2 ** scale), 30 * rotation);
        }),
      ),
  })
  .filter(({ featureGroups }) => validateLayout(featureGroups).length === 0);

/** The upper third is dark, so that most layouts get hair. */
const photo = createSolidImage([190, 140, 115], 128);
photo.data.fill(30, 0, 128 * 42 * 4);

function listInvalidFields(fit, source = photo) {
  const { mesh } = generateHead(genericHead, {
    parsed: createParsedPhoto(source, (_x, y) => (y < 1 / 3 ? 'hair' : 'faceSkin')),
    fit,
  });
  return Object.keys(mesh).filter((name) => mesh[name]?.length && !mesh[name].every(isFinite));
}

test('any valid layout gives a finite mesh', () => {
  fc.assert(
    fc.property(validFit, (fit) => {
      expect(listInvalidFields(fit)).toEqual([]);
    }),
    { seed: 2, numRuns: 12, endOnFailure: true },
  );
});

test('outlines that collapse to points give a finite mesh', () => {
  const featureGroups = createGenericFit().featureGroups.map(({ groupId, points }) =>
    createFeatureGroup(
      groupId,
      points.map(() => points[0]),
    ),
  );
  expect(listInvalidFields({ featureGroups, hasOpenMouth: true })).toEqual([]);
});

test('a black photo gives a finite mesh', () => {
  expect(listInvalidFields(createGenericFit(), createSolidImage([0, 0, 0], 128))).toEqual([]);
});

describe('the interior of a closed mouth', () => {
  const parsed = createParsedPhoto(photo, () => null);
  const cameras = [
    {},
    { yaw: 80 },
    { yaw: -80 },
    { yaw: 35, pitch: 40 },
    { yaw: -35, pitch: 40 },
  ].map(createCamera);

  /** Returns the greatest visible area in mm². The line between the lips is under 20. */
  function measureExposedArea(fit) {
    const shape = estimateShape(fit);
    const head = fitShape(asset, shape, parsed);
    rigHead({
      asset,
      photo,
      parsed,
      camera: shape.camera,
      shape,
      head,
      colors: { skin: [190, 140, 115] },
    });
    return Math.max(
      ...cameras.map((camera) => {
        const { parts, size } = renderSurfaces(head.positions, camera);
        return (
          parts.filter((part) => part === HEAD_PART.mouthInterior).length *
          (100 / size / camera.axisX.x) ** 2
        );
      }),
    );
  }

  function moveMouth([x, y, scale, rotation]) {
    const featureGroups = createGenericFit().featureGroups.map((group) =>
      group.groupId === 'mouth'
        ? rotateFeatureGroup(scaleFeatureGroup(translateFeatureGroup(group, x, y), scale), rotation)
        : group,
    );
    return { featureGroups, hasOpenMouth: false };
  }

  const movedMouthFit = fc
    .tuple(signedRatio, signedRatio, signedRatio, signedRatio)
    .map(([x, y, scale, rotation]) => moveMouth([0.12 * x, 0.12 * y, 2 ** scale, 30 * rotation]))
    .filter(({ featureGroups }) => validateLayout(featureGroups).length === 0);

  test.each([
    ['mouth', movedMouthFit],
    ['layout', validFit],
  ])('stays under the skin for any valid %s', (_, arbitrary) => {
    fc.assert(
      fc.property(arbitrary, (fit) => {
        expect(measureExposedArea(fit)).toBeLessThan(20);
      }),
      { seed: 3, numRuns: 15, endOnFailure: true, examples: [[moveMouth([0, 0.055, 1.6, 0])]] },
    );
  });
});
