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
import {
  computeHairVertexColors,
  formatCssColor,
  selectHairColor,
} from '../../core/hair/hairColor';
import {
  getHairAssetName,
  HAIR_FIXED_POINT,
  STRAND_TEXTURE_NAME,
  STUBBLE_TEXTURE_NAME,
  type HairMesh,
} from '../../core/hair/hairMesh';
import { computeHairShadows } from '../../core/hair/hairShadow';
import { decodeContainer } from '../../core/mesh/arrayContainer';
import type { FaceMesh } from '../../core/mesh/faceMesh';
import type { HeadAsset } from '../../core/mesh/headAsset';
import { createBodyMap, createSkullMap } from '../../core/mesh/headRadii';
import type { HeadAppearance } from '../../types/appearance';
import { RENDER_ORDER } from '../accessory';
import type { HeadLoader } from '../headLoader';
import { createHairAccessory, type HairAccessory } from './hairAccessory';
import { createStyleMaterial } from './styleMaterial';

/** The size of a wholly thinned style. */
const THINNED_TRIANGLE_COUNT = 9_600;

/** Returns the hairstyle of `appearance` fitted to `faceMesh`, or null if it has no hair. */
export async function loadHairStyle(
  loader: HeadLoader,
  asset: HeadAsset,
  faceMesh: FaceMesh,
  appearance: HeadAppearance,
): Promise<(HairAccessory & { shadows: Uint8Array }) | null> {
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
  const hairColor = selectHairColor(hairColorId, faceMesh);
  const tint = new Color(formatCssColor(hairColor)).toArray();
  const positions = fitHair(hair, { skullMap, bodyMap }, appearance);
  const attributes = {
    position: new BufferAttribute(positions, 3),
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
    { indices: hair.indices.subarray(0, hair.innerStart), map: stubbleMap, alphaTest: 0.01 },
    {
      indices: hair.indices.subarray(hair.innerStart, hair.outerStart),
      map: strandMap,
      alphaTest: 0.35,
    },
    { indices: hair.indices.subarray(hair.outerStart), map: strandMap, alphaTest: 0 },
  ]
    .filter(({ indices }) => indices.length > 0)
    .map(({ indices, ...options }, index) => {
      const geometry = new BufferGeometry().setIndex(new BufferAttribute(indices, 1));
      geometry.attributes = { ...attributes };
      const mesh = new Mesh(geometry, createStyleMaterial({ ...options, gloss: hair.gloss }));
      return Object.assign(mesh, { renderOrder: RENDER_ORDER.hairStyle + index });
    });
  const accessory = createHairAccessory(meshes, {
    hairColor,
    textures: [strandMap, stubbleMap],
    surfaceIndices: hair.indices,
  });
  const strandPositions = positions.subarray(
    3 * (hair.indices[hair.innerStart] ?? positions.length),
  );
  const { geometry: outerGeometry } = meshes[meshes.length - 1];
  const outerIndexCount = outerGeometry.index?.count ?? 0;
  const spareTriangleCount = Math.max(0, hair.indices.length / 3 - THINNED_TRIANGLE_COUNT);
  return {
    ...accessory,
    setThinning: (ratio) =>
      outerGeometry.setDrawRange(0, outerIndexCount - 3 * Math.round(ratio * spareTriangleCount)),
    shadows: computeHairShadows(faceMesh.positions, strandPositions, skullMap),
  };
}
