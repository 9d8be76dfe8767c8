import { getControlIndex } from '../../../src/core/generation/shape/controls';
import {
  getFeatureGroup,
  replaceFeatureGroup,
  scaleFeatureGroup,
} from '../../../src/core/layout/featureGroups';
import { generateHead } from '../../support/generateHead';
import { COVERS, drawCoveredPortrait } from '../ownHair/coveredPortraits';
import { asset, createGenericFit, genericHead } from './headFixtures';
import { selectSkin } from './renderedPortrait';

/** Returns the generic fit with the group `groupId` scaled about its centre. */
function scaleGroup(groupId, scale) {
  const fit = createGenericFit();
  const group = scaleFeatureGroup(getFeatureGroup(fit.featureGroups, groupId), scale);
  return { ...fit, featureGroups: replaceFeatureGroup(fit.featureGroups, group) };
}

let parsed;
let original;
let originalCache;
beforeAll(async () => {
  parsed = await drawCoveredPortrait(COVERS.short);
  originalCache = {};
  original = generateHead(genericHead, { parsed, fit: createGenericFit() }, originalCache);
});

function generateEditedHead(fit) {
  const cache = { ...originalCache };
  return { cache, ...generateHead(genericHead, { parsed, fit }, cache) };
}

test('the same outlines give the same head with and without cached stages', () => {
  const { atlas, mesh, hairTexture } = generateEditedHead(createGenericFit());
  expect(hairTexture === original.hairTexture).toBe(true);
  expect(Buffer.compare(new Uint8Array(atlas.data), new Uint8Array(original.atlas.data))).toBe(0);
  expect(mesh.positions).toEqual(original.mesh.positions);
  expect(mesh.skinShades).toEqual(original.mesh.skinShades);
});

test('an edit of the mouth changes the mouth, and keeps the hair, the torso and the back of the head', () => {
  const { cache, mesh } = generateEditedHead(scaleGroup('mouth', 0.9));
  expect([cache.hair === originalCache.hair, cache.torso === originalCache.torso]).toEqual([
    true,
    true,
  ]);
  const corner = 3 * asset.controlIndices[getControlIndex('mouth', 6)];
  expect(mesh.positions[corner] / original.mesh.positions[corner]).toBeCloseTo(0.9, 2);
  const rearShifts = selectSkin(({ z }) => z < -0.3).map((vertex) =>
    Math.abs(mesh.positions[3 * vertex] - original.mesh.positions[3 * vertex]),
  );
  expect(Math.max(...rearShifts)).toBeLessThan(0.001);
});

test('an edit of the contour rebuilds the hair and the torso', () => {
  const { cache } = generateEditedHead(scaleGroup('contour', 1.05));
  expect([cache.hair === originalCache.hair, cache.torso === originalCache.torso]).toEqual([
    false,
    false,
  ]);
});
