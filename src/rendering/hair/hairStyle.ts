import {
  BufferAttribute,
  BufferGeometry,
  Color,
  DoubleSide,
  Mesh,
  type ShaderMaterialParameters,
} from 'three';
import { fitHair } from '../../core/hair/fitHair';
import { computeHairVertexColors, selectHairColor } from '../../core/hair/hairColor';
import { getHairAssetName, SOLID_ALPHA, type HairMesh } from '../../core/hair/hairMesh';
import { decodeContainer } from '../../core/mesh/arrayContainer';
import type { FaceMesh } from '../../core/mesh/faceMesh';
import type { HeadAsset } from '../../core/mesh/headAsset';
import type { HeadAppearance } from '../../types/appearance';
import type { HeadLoader } from '../headLoader';
import type { ShadedMesh } from '../shaderMaterial';
import { createHairAccessory, type HairAccessory } from './hairAccessory';
import { createHairMaterial } from './hairMaterial';

/** Inner layers receive less `diffuseLight` than this. */
const MIN_OUTER_LIGHT = 120;

/** Returns the hairstyle of `appearance`, whose `hairStyleId` must be set, fitted to `faceMesh`. */
export async function loadHairStyle(
  loader: HeadLoader,
  asset: HeadAsset,
  faceMesh: FaceMesh,
  appearance: HeadAppearance,
): Promise<HairAccessory> {
  const { hairStyleId, hairColorId } = appearance;
  if (hairStyleId === null) throw new RangeError('loadHairStyle requires a non-null hairStyleId');
  const [bytes, map] = await Promise.all([
    loader.loadAssetBytes(getHairAssetName(hairStyleId, 'mesh')),
    loader.loadAssetTexture(getHairAssetName(hairStyleId, 'texture')),
  ]);
  const hair = decodeContainer<HairMesh>(bytes);
  const position = new BufferAttribute(fitHair(hair.positions, asset, faceMesh, appearance), 3);
  const uv = new BufferAttribute(hair.uvs, 2, true);
  const tint = new Color(selectHairColor(hairColorId, faceMesh)).toArray();
  const vertexColor = new BufferAttribute(computeHairVertexColors(hair, tint), 4);

  function createPass(indices: Uint16Array, parameters: ShaderMaterialParameters): ShadedMesh {
    const geometry = new BufferGeometry()
      .setAttribute('position', position)
      .setAttribute('uv', uv)
      .setAttribute('color', vertexColor)
      .setIndex(new BufferAttribute(indices, 1));
    return new Mesh(geometry, createHairMaterial(map, { ...parameters, side: DoubleSide }));
  }
  // Blended triangles cannot be sorted exactly, so where that shows, a cutout writes their depth.
  const passes = [
    createPass(hair.opaqueIndices, {}),
    createPass(hair.cutoutIndices, { alphaTest: SOLID_ALPHA }),
    createPass(hair.blendedIndices, { transparent: true, depthWrite: false }),
  ].filter(({ geometry }) => geometry.index?.count);
  // All follow the skin, with which they blend.
  passes.forEach((pass, index) => (pass.renderOrder = 2 + index));
  const outerIndices = hair.opaqueIndices.filter(
    (vertex) => hair.diffuseLight[vertex] > MIN_OUTER_LIGHT,
  );
  return createHairAccessory(passes, outerIndices, map);
}
