import {
  BufferAttribute,
  BufferGeometry,
  DoubleSide,
  Mesh,
  MeshBasicMaterial,
  type Texture,
} from 'three';
import type { OwnHairMesh } from '../core/mesh/faceMesh';
import type { HeadAccessory } from './headLoader';

/** Returns the person's own hair, or null if the head has none. The caller disposes `atlas`. */
export function createOwnHair(mesh: OwnHairMesh, atlas: Texture): HeadAccessory | null {
  if (mesh.hairIndices.length === 0) return null;
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(mesh.hairPositions, 3))
    .setAttribute('uv', new BufferAttribute(mesh.hairUvs, 2, true))
    .setAttribute('color', new BufferAttribute(mesh.hairVertexColors, 4, true))
    .setIndex(new BufferAttribute(mesh.hairIndices, 1));
  // Back faces are drawn first and fill the gap behind a soft hairline. The shell precedes the
  // strands in `hairIndices`, so the front faces blend in the right order.
  const material = new MeshBasicMaterial({
    map: atlas,
    vertexColors: true,
    transparent: true,
    side: DoubleSide,
  });
  const object = new Mesh(geometry, material);
  object.name = 'ownHair';
  return {
    object,
    setOpacity(opacity) {
      material.opacity = opacity;
      material.visible = opacity > 0;
    },
    dispose() {
      geometry.dispose();
      material.dispose();
    },
  };
}
