import {
  BufferAttribute,
  BufferGeometry,
  Color,
  CustomBlending,
  DoubleSide,
  Group,
  Mesh,
  MeshBasicMaterial,
  OneFactor,
  type MeshBasicMaterialParameters,
} from 'three';
import { fitHair } from '../../core/hair/fitHair';
import { computeHairVertexColors, selectHairColor } from '../../core/hair/hairColor';
import { getHairAssetName, SOLID_ALPHA, type HairMesh } from '../../core/hair/hairMesh';
import { decodeContainer } from '../../core/mesh/arrayContainer';
import type { FaceMesh } from '../../core/mesh/faceMesh';
import type { HeadAppearance } from '../../types/project';
import type { HeadAccessory, HeadLoader } from '../headLoader';

/** Returns the hairstyle of `appearance`, whose `hairStyleId` must be set, fitted to `faceMesh`. */
export async function loadHairStyle(
  loader: HeadLoader,
  faceMesh: FaceMesh,
  appearance: HeadAppearance,
): Promise<HeadAccessory> {
  const { hairStyleId, hairColorId } = appearance;
  if (hairStyleId === null) throw new RangeError('loadHairStyle requires a non-null hairStyleId');
  const [bytes, map] = await Promise.all([
    loader.loadAssetBytes(getHairAssetName(hairStyleId, 'mesh')),
    loader.loadAssetTexture(getHairAssetName(hairStyleId, 'texture')),
  ]);
  const hair = decodeContainer<HairMesh>(bytes);
  const position = new BufferAttribute(fitHair(hair.positions, faceMesh, appearance), 3);
  const uv = new BufferAttribute(hair.uvs, 2, true);
  const tint = new Color(selectHairColor(hairColorId, faceMesh)).toArray();
  const vertexColor = new BufferAttribute(computeHairVertexColors(hair, tint), 4);

  function createPass(
    indices: Uint16Array,
    parameters: MeshBasicMaterialParameters,
  ): Mesh<BufferGeometry, MeshBasicMaterial> {
    const geometry = new BufferGeometry()
      .setAttribute('position', position)
      .setAttribute('uv', uv)
      .setAttribute('color', vertexColor)
      .setIndex(new BufferAttribute(indices, 1));
    const shared = { map, vertexColors: true, side: DoubleSide, forceSinglePass: true };
    return new Mesh(geometry, new MeshBasicMaterial({ ...shared, ...parameters }));
  }
  // Blended triangles cannot be sorted exactly, so opaque texels write depth in a pass of their own.
  const solidPass = createPass(hair.solidIndices, {
    alphaTest: SOLID_ALPHA,
    blending: CustomBlending,
    blendSrcAlpha: OneFactor,
  });
  const edgePass = createPass(hair.edgeIndices, { transparent: true, depthWrite: false });
  // Both follow the skin, with which they blend.
  solidPass.renderOrder = 1;
  edgePass.renderOrder = 2;
  const object = new Group().add(solidPass, edgePass);
  object.name = 'hairStyle';

  return {
    object,
    setOpacity(opacity) {
      solidPass.material.alphaTest = SOLID_ALPHA * Math.max(opacity, 0.01);
      for (const { material } of [solidPass, edgePass]) {
        material.opacity = opacity;
        material.visible = opacity > 0;
      }
    },
    dispose() {
      for (const pass of [solidPass, edgePass]) {
        pass.geometry.dispose();
        pass.material.dispose();
      }
      map.dispose();
    },
  };
}
