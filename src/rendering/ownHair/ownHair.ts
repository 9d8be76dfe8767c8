import { BufferAttribute, BufferGeometry, Mesh } from 'three';
import type { OwnHairMesh } from '../../core/mesh/ownHairMesh';
import { createHairAccessory, type HairAccessory } from '../hair/hairAccessory';
import type { HeadLoader } from '../headLoader';
import { createOwnHairMaterial } from './ownHairMaterial';

/** Returns the person's own hair and headwear, or null for a bare head. */
export async function loadOwnHair(
  loader: HeadLoader,
  mesh: OwnHairMesh,
): Promise<HairAccessory | null> {
  if (mesh.hairIndices.length === 0) return null;
  const texture = await loader.loadHairTexture();
  const attributes = {
    position: new BufferAttribute(mesh.hairPositions, 3),
    normal: new BufferAttribute(mesh.hairNormals, 3, true),
    tileUvs: new BufferAttribute(mesh.hairUvs, 4, true),
    blendWeights: new BufferAttribute(mesh.hairBlendWeights, 4, true),
    materialWeights: new BufferAttribute(mesh.hairMaterialWeights, 2, true),
  };
  // The card is drawn first and writes no depth, so it shows only outside the volume's outline.
  const meshes = [
    mesh.hairIndices.subarray(0, mesh.hairCardIndexCount),
    mesh.hairIndices.subarray(mesh.hairCardIndexCount),
  ].map((indices, renderOrder) => {
    const geometry = new BufferGeometry().setIndex(new BufferAttribute(indices, 1));
    geometry.attributes = { ...attributes };
    const material = createOwnHairMaterial(texture, renderOrder > 0);
    return Object.assign(new Mesh(geometry, material), { renderOrder });
  });
  const accessory = createHairAccessory(meshes, undefined, [texture]);
  // Headwear does not fade in Switch, which would bare the head.
  return mesh.hasHeadwear ? { ...accessory, setOpacity: () => undefined } : accessory;
}
