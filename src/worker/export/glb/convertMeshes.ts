import {
  LinearMipmapLinearFilter,
  Mesh,
  MeshBasicMaterial,
  MeshStandardMaterial,
  type Material,
  type RawShaderMaterial,
  type Texture,
} from 'three';
import type { ShadedMesh } from '../../../rendering/shaderMaterial';
import { flattenEyes } from './flattenEyes';
import { OWN_HAIR_NAME } from '../../../rendering/ownHair/ownHair';
import { convertOwnHair } from './convertOwnHair';

/** glTF cannot both test and blend alpha. A material whose threshold is lower than this blends. */
const MIN_MASK_ALPHA = 0.1;

/** Returns the nearest material that glTF can express. */
function convertMaterial({
  uniforms,
  side,
  transparent,
  depthWrite,
  alphaTest,
  userData,
}: RawShaderMaterial): Material {
  if (userData.finish) {
    return new MeshStandardMaterial({ ...userData.finish, side, transparent: !depthWrite });
  }
  const texture = (uniforms.map?.value ?? null) as Texture | null;
  const map = texture && uniforms.morphEntries ? flattenEyes(texture) : texture;
  if (map) map.minFilter = LinearMipmapLinearFilter;
  const isMasked = alphaTest > MIN_MASK_ALPHA;
  return new MeshBasicMaterial({ map, side, ...(isMasked ? { alphaTest } : { transparent }) });
}

/** Returns `meshes` with built-in materials. Meshes that share a material still do. */
export function convertMeshes(allMeshes: ShadedMesh[]): Mesh[] {
  const [hairCard, hairVolume] = allMeshes.filter(({ name }) => name === OWN_HAIR_NAME);
  const meshes = allMeshes.filter(({ name }) => name !== OWN_HAIR_NAME);
  const shaderMaterials = new Set(meshes.map(({ material }) => material));
  const materials = new Map(
    [...shaderMaterials].map((material) => [material, convertMaterial(material)]),
  );
  const converted = meshes.map(({ geometry, material, name }) =>
    Object.assign(new Mesh(geometry, materials.get(material)), { name }),
  );
  return hairVolume ? [...converted, ...convertOwnHair(hairCard, hairVolume)] : converted;
}
