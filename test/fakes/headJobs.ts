import { nodeAssets } from '../../scripts/support/nodeAssets';
import { encodeFaceMesh } from '../../src/core/mesh/faceMesh';
import { decodeContainer } from '../../src/core/mesh/arrayContainer';
import { NO_OWN_HAIR } from '../../src/core/mesh/ownHairMesh';

/** Returns the undeformed, bald generic head. */
async function generateModel() {
  const { positions, normals, morphDeltas } = decodeContainer(
    await nodeAssets.readAssetBytes('head_mesh'),
  );
  const mesh = encodeFaceMesh({
    positions,
    normals,
    morphDeltas,
    skinShades: new Uint8Array((positions.length / 3) * 4),
    ...NO_OWN_HAIR,
    hairColor: [0, 0, 0],
    skinColor: [0, 0, 0],
  });
  return {
    mesh: Buffer.from(mesh).toString('base64'),
    texture: btoa('texture\xff\xd9'),
    hairTexture: btoa('hair texture\xff\xd9'),
    vertexCount: positions.length / 3,
  };
}

export const fakeHeadJobs = {
  generateModel,
  parsePhoto: async () => undefined,
  warmUpParsing: async () => undefined,
  renderImages: async ({ shots, size, mimeType }) =>
    shots.map(() => ({ data: btoa('render'), mimeType, width: size, height: size })),
};
