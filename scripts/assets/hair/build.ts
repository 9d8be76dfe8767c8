// Writes the mesh and the texture of the hairstyles named by the arguments, or of all of them.
import { writeFileSync } from 'node:fs';
import { Vector3 } from 'three';
import { HAIR_STYLE_IDS } from '../../../src/constants/hair';
import { getHairAssetName } from '../../../src/core/hair/hairMesh';
import { encodeContainer } from '../../../src/core/mesh/arrayContainer';
import { HEAD_ASSET_NAME, parseHeadAsset } from '../../../src/core/mesh/headAsset';
import { nodeAssets } from '../../support/nodeAssets';
import { readBaseMesh, readProxyMesh } from '../makehuman/meshes';
import { triangulateMesh } from '../makehuman/triangulate';
import { bakeShell } from './bakeShell';
import { createGreyTexture, encodeGreyTexture } from './greyTexture';
import { createHairMesh } from './hairGeometry';
import { createRadiusMap, liftAboveScalp } from './scalpClearance';
import { simplifyHair } from './simplify';
import { HAIR_SOURCES } from './sources';
import { tessellateHair } from './tessellate';
import { computeVisibility } from './visibility';

async function buildHairStyles(requestedIds: string[]): Promise<void> {
  const head = parseHeadAsset(await nodeAssets.readAssetBytes(HEAD_ASSET_NAME));
  const radiusMap = createRadiusMap(head);
  const basePositions = readBaseMesh().positions;

  for (const styleId of HAIR_STYLE_IDS) {
    if (requestedIds.length > 0 && !requestedIds.includes(styleId)) continue;
    const {
      proxyName,
      reshapes = [],
      volume = 1,
      gloss = 1,
      isBakedToShell,
      strands,
    } = HAIR_SOURCES[styleId];
    const proxy = readProxyMesh(`hair/${proxyName}`, basePositions);
    const source = triangulateMesh(proxy);
    const sourcePoints = Array.from(source.sourceIndices, (_, index) =>
      new Vector3().fromArray(source.positions, 3 * index),
    );
    const points = reshapes
      .reduce((current, reshape) => reshape(current, source), sourcePoints)
      .map((point) => liftAboveScalp(point, radiusMap, volume));
    const cards = {
      triangles: tessellateHair(points, source),
      texture: await createGreyTexture(proxy.texturePath, source, strands),
    };
    const { triangles, texture } = isBakedToShell ? bakeShell(cards) : cards;
    const mesh = createHairMesh(
      computeVisibility(await simplifyHair(triangles), texture, head),
      gloss,
    );

    writeFileSync(
      `assets/hair/${getHairAssetName(styleId, 'texture')}.bin`,
      await encodeGreyTexture(texture),
    );
    writeFileSync(`assets/hair/${getHairAssetName(styleId, 'mesh')}.bin`, encodeContainer(mesh));
    console.log(
      `${styleId}: ${mesh.opaqueIndices.length / 3} opaque, ${mesh.cutoutIndices.length / 3} cutout and ${mesh.blendedIndices.length / 3} blended triangles`,
    );
  }
}

void buildHairStyles(process.argv.slice(2));
