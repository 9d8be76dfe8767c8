import { BufferAttribute, BufferGeometry, Mesh } from 'three';
import { selectHairColor } from '../../core/hair/hairColor';
import type { FaceMesh } from '../../core/mesh/faceMesh';
import { createHairAccessory, type HairAccessory } from '../hair/hairAccessory';
import type { HeadLoader } from '../headLoader';
import { createOwnHairMaterial } from './ownHairMaterial';

/** The name of both meshes: the card, then the volume. */
export const OWN_HAIR_NAME = 'ownHair';

/** Returns the person's own hair and headwear, or null for a bare head. */
export async function loadOwnHair(
  loader: HeadLoader,
  mesh: FaceMesh,
  hairDyeId: string | null,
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
    return Object.assign(new Mesh(geometry, material), { name: OWN_HAIR_NAME, renderOrder });
  });
  return createHairAccessory(meshes, {
    surfaceIndices: mesh.hairIndices.subarray(mesh.hairCardIndexCount),
    textures: [texture],
    hairColor: mesh.hairColor,
    dyeColor: hairDyeId === null ? undefined : selectHairColor(hairDyeId, mesh),
  });
}
