import { BufferAttribute, BufferGeometry, Mesh, type Texture } from 'three';
import type { OwnHairMesh } from '../core/mesh/faceMesh';
import { createHairAccessory, type HairAccessory } from './hair/hairAccessory';
import { createHairMaterial } from './hair/hairMaterial';

/** Returns `hairIndices` after a reversed copy of each opaque triangle. */
function addBackFaces({ hairIndices, hairVertexColors: colors }: OwnHairMesh): Uint16Array {
  const backIndices: number[] = [];
  for (let start = 0; start < hairIndices.length; start += 3) {
    const a = hairIndices[start];
    const b = hairIndices[start + 1];
    const c = hairIndices[start + 2];
    if ((colors[4 * a + 3] & colors[4 * b + 3] & colors[4 * c + 3]) === 255)
      backIndices.push(a, c, b);
  }
  const indices = new Uint16Array(backIndices.length + hairIndices.length);
  indices.set(backIndices);
  indices.set(hairIndices, backIndices.length);
  return indices;
}

/** Returns the person's own hair, or null if the head has none. The caller disposes `atlas`. */
export function createOwnHair(mesh: OwnHairMesh, atlas: Texture): HairAccessory | null {
  if (mesh.hairIndices.length === 0) return null;
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(mesh.hairPositions, 3))
    .setAttribute('uv', new BufferAttribute(mesh.hairUvs, 2, true))
    .setAttribute('color', new BufferAttribute(mesh.hairVertexColors, 4, true))
    .setIndex(new BufferAttribute(addBackFaces(mesh), 1));
  // Back faces are drawn first and fill the gap behind a soft hairline. The shell precedes the
  // strands in `hairIndices`, so the front faces blend in the right order.
  return createHairAccessory([
    new Mesh(geometry, createHairMaterial(atlas, { transparent: true })),
  ]);
}
