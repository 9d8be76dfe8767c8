import { nodeAssets } from '../../../scripts/support/nodeAssets';
import {
  BALD_STYLE_ID,
  DEFAULT_HAIR_PLACEMENT,
  HAIR_STYLE_IDS,
  MAX_HAIR_OFFSET,
} from '../../../src/constants/hair';
import { fitHair } from '../../../src/core/hair/fitHair';
import { getHairAssetName, type HairMesh } from '../../../src/core/hair/hairMesh';
import { decodeContainer } from '../../../src/core/mesh/arrayContainer';
import { createBodyMap, createSkullMap } from '../../../src/core/mesh/headRadii';
import { convertToCapsule, sampleRadius } from '../../../src/core/mesh/radiusMap';
import { asset } from '../generation/headFixtures';

const widePositions = asset.positions.map((value, index) => (index % 3 === 0 ? 1.15 : 1) * value);
const skullMap = createSkullMap(asset, widePositions);
const wideHead = { skullMap, bodyMap: createBodyMap(asset, widePositions, skullMap) };

const EXTREME_PLACEMENTS = [0.5, 0.91, 2].flatMap((hairScale) =>
  [-MAX_HAIR_OFFSET, MAX_HAIR_OFFSET].map((offset) => ({
    hairScale,
    hairOffsetX: offset,
    hairOffsetY: offset,
  })),
);

const readStyle = async (styleId) =>
  decodeContainer<HairMesh>(await nodeAssets.readAssetBytes(getHairAssetName(styleId, 'mesh')));

function measureHeight(positions, vertex) {
  const { column, row, radius } = convertToCapsule(
    ...positions.subarray(3 * vertex, 3 * vertex + 3),
  );
  return radius - sampleRadius(skullMap, column, row);
}

function measureEdge(positions, first, second) {
  let sum = 0;
  for (let axis = 0; axis < 3; axis++)
    sum += (positions[3 * first + axis] - positions[3 * second + axis]) ** 2;
  return sum ** 0.5;
}

describe.each(HAIR_STYLE_IDS.filter((id) => id !== BALD_STYLE_ID))('%s', (styleId) => {
  test('has at most 12,000 triangles', async () => {
    expect((await readStyle(styleId)).indices.length / 3).toBeLessThanOrEqual(12_000);
  });

  test('stays on a wide skull, with no edge stretched by over 4 cm, at every extreme placement', async () => {
    const hair = await readStyle(styleId);
    const indices = [...hair.indices];
    const rest = fitHair(hair, wideHead, DEFAULT_HAIR_PLACEMENT);
    for (const placement of EXTREME_PLACEMENTS) {
      const fitted = fitHair(hair, wideHead, placement);
      const minHeight = Math.min(
        ...[
          ...new Set([...indices.slice(0, hair.innerStart), ...indices.slice(hair.outerStart)]),
        ].map((vertex) => measureHeight(fitted, vertex)),
      );
      expect(minHeight).toBeGreaterThan(0);
      expect(minHeight).toBeLessThan(0.02);
      const stretchedEdges = indices.filter(
        (vertex, corner) =>
          corner % 3 === 0 &&
          measureEdge(fitted, vertex, indices[corner + 1]) -
            measureEdge(rest, vertex, indices[corner + 1]) >
            0.4,
      );
      expect(stretchedEdges).toEqual([]);
    }
  });
});

test('a greater scale makes a bob taller and longer', async () => {
  const hair = await readStyle('bob');
  const [small, large] = [0.8, 1.25].map((hairScale) =>
    fitHair(hair, wideHead, { ...DEFAULT_HAIR_PLACEMENT, hairScale }).filter(
      (_, index) => index % 3 === 1,
    ),
  );
  expect(Math.max(...large)).toBeGreaterThan(Math.max(...small) + 0.05);
  expect(Math.min(...large)).toBeLessThan(Math.min(...small) - 0.15);
});

test('an offset of format 1 beyond MAX_HAIR_OFFSET is clamped', async () => {
  const hair = await readStyle('buzz');
  const [stored, clamped] = [256, MAX_HAIR_OFFSET].map((hairOffsetY) =>
    fitHair(hair, wideHead, { ...DEFAULT_HAIR_PLACEMENT, hairOffsetY }),
  );
  expect(stored).toEqual(clamped);
});
