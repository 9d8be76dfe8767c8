import { Group, type Texture } from 'three';
import type { ShadedMesh } from './shaderMaterial';

/** Blended meshes are drawn after what shows through them. Own hair has the default, 0. */
export const RENDER_ORDER = { solid: -1, hairStyle: 2, lenses: 9 };

/** Hair, glasses or a hat, with its vertices in head space. */
export interface HeadAccessory {
  object: Group;
  /** Fades the accessory: 0 is invisible and 1 is its normal appearance. */
  setOpacity(opacity: number): void;
  /** Also removes `object` from its parent. */
  dispose(): void;
}

/** Groups `meshes`, whose materials have an `opacity` uniform, and owns them and `textures`. */
export function createAccessory(
  name: string,
  meshes: ShadedMesh[],
  textures: Texture[] = [],
): HeadAccessory {
  const object = Object.assign(new Group().add(...meshes), { name });
  return {
    object,
    setOpacity(opacity) {
      for (const { material } of meshes) {
        material.uniforms.opacity.value = opacity;
        material.visible = opacity > 0;
      }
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
