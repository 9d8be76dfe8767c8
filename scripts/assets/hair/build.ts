// Writes the mesh and the texture of every bundled hairstyle.
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { getHairAssetName } from '../../../src/core/hair/hairMesh';
import { encodeContainer } from '../../../src/core/mesh/arrayContainer';
import { readBaseMesh, readProxyMesh } from '../makehuman/meshes';
import { triangulateMesh } from '../makehuman/triangulate';
import { createGreyTexture, TEXTURE_SIZE } from './greyTexture';
import { createHairMesh } from './hairGeometry';
import { reshapeHair } from './reshape';
import { HAIR_SOURCES } from './sources';

async function buildHairStyles(): Promise<void> {
  const basePositions = readBaseMesh().positions;
  for (const [styleId, source] of Object.entries(HAIR_SOURCES)) {
    const proxy = readProxyMesh(`hair/${source.proxyName}`, basePositions);
    reshapeHair(proxy.positions, source);
    const texture = await createGreyTexture(proxy.texturePath);
    const mesh = createHairMesh(triangulateMesh(proxy), texture);
    const png = await sharp(texture, { raw: { width: TEXTURE_SIZE, height: TEXTURE_SIZE, channels: 2 } })
      .toColourspace('b-w')
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toBuffer();
    writeFileSync(`assets/hair/${getHairAssetName(styleId, 'texture')}.bin`, png);
    writeFileSync(`assets/hair/${getHairAssetName(styleId, 'mesh')}.bin`, encodeContainer({ ...mesh }));
    console.log(`${styleId}: ${mesh.solidIndices.length / 3} solid and ${mesh.edgeIndices.length / 3} edge triangles`);
  }
}

void buildHairStyles();
