import {
  BufferAttribute,
  BufferGeometry,
  Color,
  LinearMipmapLinearFilter,
  Mesh,
  RepeatWrapping,
} from 'three';
import { BALD_STYLE_ID } from '../../constants/hair';
import { fitHair } from '../../core/hair/fitHair';
import { computeHairVertexColors, selectHairColor } from '../../core/hair/hairColor';
import {
  getHairAssetName,
  HAIR_FIXED_POINT,
  STRAND_TEXTURE_NAME,
  STUBBLE_TEXTURE_NAME,
  type HairMesh,
} from '../../core/hair/hairMesh';
import { decodeContainer } from '../../core/mesh/arrayContainer';
import type { FaceMesh } from '../../core/mesh/faceMesh';
import type { HeadAsset } from '../../core/mesh/headAsset';
import { createBodyMap, createSkullMap } from '../../core/mesh/headRadii';
import type { HeadAppearance } from '../../types/appearance';
import { RENDER_ORDER } from '../accessory';
import type { HeadLoader } from '../headLoader';
import { createHairAccessory, type HairAccessory } from './hairAccessory';
import { createStyleMaterial } from './styleMaterial';

/** Returns the hairstyle of `appearance` fitted to `faceMesh`, or null if it has no hair. */
export async function loadHairStyle(
  loader: HeadLoader,
  asset: HeadAsset,
  faceMesh: FaceMesh,
  appearance: HeadAppearance,
): Promise<HairAccessory | null> {
  const { hairStyleId, hairColorId } = appearance;
  if (hairStyleId === null || hairStyleId === BALD_STYLE_ID) return null;
  const [bytes, strandMap, stubbleMap] = await Promise.all([
    loader.loadAssetBytes(getHairAssetName(hairStyleId, 'mesh')),
    loader.loadAssetTexture(STRAND_TEXTURE_NAME),
    loader.loadAssetTexture(STUBBLE_TEXTURE_NAME),
  ]);
  stubbleMap.wrapS = stubbleMap.wrapT = RepeatWrapping;
  stubbleMap.minFilter = strandMap.minFilter = LinearMipmapLinearFilter;
  const hair = decodeContainer<HairMesh>(bytes);
  const skullMap = createSkullMap(asset, faceMesh.positions);
  const bodyMap = createBodyMap(asset, faceMesh.positions, skullMap);
  const tint = new Color(selectHairColor(hairColorId, faceMesh)).toArray();
  const attributes = {
    position: new BufferAttribute(fitHair(hair, { skullMap, bodyMap }, appearance), 3),
    uv: new BufferAttribute(
      new Float32Array(hair.uvs).map((value) => value / HAIR_FIXED_POINT),
      2,
    ),
    color: new BufferAttribute(computeHairVertexColors(hair, tint), 4),
    hairNormal: new BufferAttribute(hair.normals, 3, true),
    hairTangent: new BufferAttribute(hair.tangents, 3, true),
  };

  // Blended triangles cannot be sorted for every view, so dense hair hides what lies behind it by depth.
  const meshes = [
    { indices: hair.scalpIndices, map: stubbleMap, alphaTest: 0.01 },
    { indices: hair.innerIndices, map: strandMap, alphaTest: 0.35 },
    { indices: hair.outerIndices, map: strandMap, alphaTest: 0 },
  ]
    .filter(({ indices }) => indices.length > 0)
    .map(({ indices, ...options }, index) => {
      const geometry = new BufferGeometry().setIndex(new BufferAttribute(indices, 1));
      geometry.attributes = { ...attributes };
      const mesh = new Mesh(geometry, createStyleMaterial({ ...options, gloss: hair.gloss }));
      return Object.assign(mesh, { renderOrder: RENDER_ORDER.hairStyle + index });
    });
  const looseIndices = hair.innerIndices.filter((vertex) => hair.looseLayers[vertex] > 0);
  return createHairAccessory(meshes, looseIndices, [strandMap, stubbleMap]);
}
