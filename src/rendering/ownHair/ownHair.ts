import { BackSide, BufferAttribute, BufferGeometry, FrontSide, Mesh } from 'three';
import { selectHairColor } from '../../core/hair/hairColor';
import type { FaceMesh } from '../../core/mesh/faceMesh';
import { createHairAccessory, type HairAccessory } from '../hair/hairAccessory';
import type { HeadLoader } from '../headLoader';
import { createOwnHairMaterial } from './ownHairMaterial';

/** The name of each mesh: the card, the volume's outside and its inside. */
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
  const [cardIndex, volumeIndex] = [
    mesh.hairIndices.subarray(0, mesh.hairCardIndexCount),
    mesh.hairIndices.subarray(mesh.hairCardIndexCount),
  ].map((indices) => new BufferAttribute(indices, 1));
  const meshes = [
    // The card is drawn first and writes no depth, so it shows only outside the volume's outline.
    { index: cardIndex, renderOrder: 0, side: FrontSide, depthWrite: false },
    { index: volumeIndex, renderOrder: 1, side: FrontSide, depthWrite: true },
    // The inside shows through the translucent hairline, so it must be drawn before the outside.
    // It writes no depth, or its own translucent hairline would hide the opaque hair behind.
    { index: volumeIndex, renderOrder: 0.5, side: BackSide, depthWrite: false },
  ].map(({ index, renderOrder, ...options }) => {
    const geometry = new BufferGeometry().setIndex(index);
    geometry.attributes = { ...attributes };
    const material = createOwnHairMaterial(texture, options);
    return Object.assign(new Mesh(geometry, material), { name: OWN_HAIR_NAME, renderOrder });
  });
  return createHairAccessory(meshes, {
    surfaceIndices: volumeIndex.array,
    textures: [texture],
    hairColor: mesh.hairColor,
    dyeColor: hairDyeId === null ? undefined : selectHairColor(hairDyeId, mesh),
  });
}
