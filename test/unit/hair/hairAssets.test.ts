import { nodeAssets } from '../../../scripts/support/nodeAssets';
import { HAIR_STYLE_IDS } from '../../../src/constants/hair';
import { getHairAssetName, type HairMesh } from '../../../src/core/hair/hairMesh';
import { decodeContainer } from '../../../src/core/mesh/arrayContainer';

test.each(HAIR_STYLE_IDS)(
  '%s has finite positions and at most 6,000 triangles',
  async (styleId) => {
    const bytes = await nodeAssets.readAssetBytes(getHairAssetName(styleId, 'mesh'));
    const { positions, opaqueIndices, cutoutIndices, blendedIndices } =
      decodeContainer<HairMesh>(bytes);
    expect(positions.every(Number.isFinite)).toBe(true);
    expect(
      (opaqueIndices.length + cutoutIndices.length + blendedIndices.length) / 3,
    ).toBeLessThanOrEqual(6_000);
  },
);
