import { Group, type Texture } from 'three';
import type { ShadedMesh } from './shaderMaterial';

/** Hair or glasses in head space. */
export interface HeadAccessory {
  object: Group;
  /** Fades the accessory: 0 is invisible and 1 is its normal appearance. */
  setOpacity(opacity: number): void;
  dispose(): void;
}

/** Groups `meshes`, whose materials have an `opacity` uniform, and owns them and `texture`. */
export function createAccessory(
  name: string,
  meshes: ShadedMesh[],
  texture?: Texture,
): HeadAccessory {
  return {
    object: Object.assign(new Group().add(...meshes), { name }),
    setOpacity(opacity) {
      for (const { material } of meshes) {
        material.uniforms.opacity.value = opacity;
        material.visible = opacity > 0;
      }
    },
    dispose() {
      for (const { geometry, material } of meshes) {
        geometry.dispose();
        material.dispose();
      }
      texture?.dispose();
    },
  };
}
