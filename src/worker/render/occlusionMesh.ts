import { DoubleSide, type BufferAttribute } from 'three';
import { TRIANGLE_FLAG, type OcclusionMesh } from '../../core/export/occlusion';
import type { ShadedMesh } from '../../rendering/shaderMaterial';

const { occluder, occludee } = TRIANGLE_FLAG;

/** Above this weight, the bust's outline moves too far in head space when the head turns. */
const MAX_TORSO_WEIGHT = 0.5;

/** A morph target may uncover the skin that it moves, but never what is behind the head. */
function computeSkinFlags({ geometry }: ShadedMesh): Uint8Array {
  const { morphRange, torsoWeight } = geometry.attributes;
  return new Uint8Array(morphRange.count).map((_, vertex) => {
    if (torsoWeight.getX(vertex) > MAX_TORSO_WEIGHT) return 0;
    const isRigid =
      morphRange.getX(vertex) === morphRange.getY(vertex) && torsoWeight.getX(vertex) === 0;
    return isRigid ? occluder | occludee : occluder;
  });
}

function computeHairFlags({ geometry, material }: ShadedMesh): Uint8Array {
  const { color } = geometry.attributes;
  const hasOpaqueTexels = material.depthWrite && material.alphaTest === 0;
  return new Uint8Array(color.count).map((_, vertex) =>
    hasOpaqueTexels && color.getW(vertex) === 1 ? occluder | occludee : occludee,
  );
}

/** Describes a mesh of the skin or the hair, with a copy of its indices. */
export function createOcclusionMesh(mesh: ShadedMesh): OcclusionMesh {
  const { attributes, index } = mesh.geometry;
  const indices = (index as BufferAttribute).array.slice() as Uint16Array;
  const vertexFlags = attributes.morphRange ? computeSkinFlags(mesh) : computeHairFlags(mesh);
  const flags = new Uint8Array(indices.length / 3).map(
    (_, triangle) =>
      vertexFlags[indices[3 * triangle]] &
      vertexFlags[indices[3 * triangle + 1]] &
      vertexFlags[indices[3 * triangle + 2]],
  );
  const positions = attributes.position.array as Float32Array;
  return { positions, indices, flags, isDoubleSided: mesh.material.side === DoubleSide };
}
