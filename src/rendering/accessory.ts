import { BufferAttribute, Group, type Texture } from 'three';
import type { ShadedMesh } from './shaderMaterial';

/** Blended meshes are drawn after what shows through them. Own hair has 0 to 1. */
export const RENDER_ORDER = { solid: -1, hairStyle: 2, lenses: 9 };

export const ACCESSORY_SHADER_CHUNK = /* glsl */ `
uniform float switchWeight;
in vec3 switchPosition;

vec3 getAccessoryPosition() { return mix(position, switchPosition, switchWeight); }
`;

/** Hair, glasses or a hat, with its vertices in head space. */
export interface HeadAccessory {
  object: Group;
  meshes: ShadedMesh[];
  /** Fades the accessory: 0 is invisible and 1 is its normal appearance. */
  setOpacity(opacity: number): void;
  /** Moves the vertices by `weight` to the attribute `switchPosition`, their shape on the other head. */
  setSwitchWeight(weight: number): void;
  /** Also removes `object` from its parent. */
  dispose(): void;
}

/** Gives `meshes` one new attribute with the XYZ `positions`. */
export function replacePositions(
  meshes: ShadedMesh[],
  attributeName: string,
  positions: Float32Array,
): void {
  const attribute = new BufferAttribute(positions, 3);
  for (const { geometry } of meshes) {
    // three frees the buffer of a replaced attribute only with its geometry, which it then uploads again.
    geometry.dispose();
    geometry.setAttribute(attributeName, attribute);
  }
}

/** Groups `meshes`, gives their materials the uniform `opacity`, and owns them and `textures`. */
export function createAccessory(
  name: string,
  meshes: ShadedMesh[],
  textures: Texture[] = [],
): HeadAccessory {
  const object = Object.assign(new Group().add(...meshes), { name });
  const uniforms = { opacity: { value: 1 }, switchWeight: { value: 0 } };
  for (const { geometry, material } of meshes) {
    geometry.setAttribute('switchPosition', geometry.attributes.position);
    Object.assign(material.uniforms, uniforms);
  }
  return {
    object,
    meshes,
    setOpacity(opacity) {
      uniforms.opacity.value = opacity;
      for (const { material } of meshes) material.visible = opacity > 0;
    },
    setSwitchWeight(weight) {
      uniforms.switchWeight.value = weight;
    },
    dispose() {
      object.removeFromParent();
      for (const { geometry, material } of meshes) {
        geometry.dispose();
        material.dispose();
      }
      for (const texture of textures) texture.dispose();
    },
  };
}
