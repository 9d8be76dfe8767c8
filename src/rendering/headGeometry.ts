import { BufferAttribute, BufferGeometry } from 'three';
import type { FaceMesh } from '../core/mesh/faceMesh';
import type { HeadAsset, HeadSection } from '../core/mesh/headAsset';
import { MORPH_TARGET_NAMES } from '../data/morphTargets';

export type HeadShape = Pick<FaceMesh, 'positions' | 'normals' | 'morphDeltas'>;

/** Returns one named, dense attribute per morph target that moves a vertex of `section`. */
function createMorphAttributes(
  { morphOffsets, morphVertexIndices }: HeadAsset,
  morphDeltas: Float32Array,
  { vertexStart, vertexEnd }: HeadSection,
): BufferAttribute[] {
  return MORPH_TARGET_NAMES.flatMap((name, targetIndex) => {
    let deltas: Float32Array | null = null;
    for (let entry = morphOffsets[targetIndex]; entry < morphOffsets[targetIndex + 1]; entry++) {
      const vertex = morphVertexIndices[entry];
      if (vertex < vertexStart || vertex >= vertexEnd) continue;
      deltas ??= new Float32Array(3 * (vertexEnd - vertexStart));
      const offset = 3 * (vertex - vertexStart);
      deltas[offset] = morphDeltas[3 * entry];
      deltas[offset + 1] = morphDeltas[3 * entry + 1];
      deltas[offset + 2] = morphDeltas[3 * entry + 2];
    }
    return deltas ? [Object.assign(new BufferAttribute(deltas, 3), { name })] : [];
  });
}

/** Returns the geometry of `section`, with the extra attributes that the head material reads. */
export function createSectionGeometry(
  asset: HeadAsset,
  shape: HeadShape,
  section: HeadSection,
): BufferGeometry {
  const { vertexStart, vertexEnd, indexStart, indexEnd } = section;
  const sliceAttribute = (values: Float32Array, itemSize: number): BufferAttribute =>
    new BufferAttribute(values.subarray(vertexStart * itemSize, vertexEnd * itemSize), itemSize);
  const sliceWeights = (weights: Uint8Array): BufferAttribute =>
    new BufferAttribute(weights.subarray(vertexStart, vertexEnd), 1, true);

  const indices = asset.indices.slice(indexStart, indexEnd);
  for (let index = 0; index < indices.length; index++) indices[index] -= vertexStart;

  const geometry = new BufferGeometry()
    .setAttribute('position', sliceAttribute(shape.positions, 3))
    .setAttribute('normal', sliceAttribute(shape.normals, 3))
    .setAttribute('uv', sliceAttribute(asset.uvs, 2))
    .setAttribute('genericPosition', sliceAttribute(asset.positions, 3))
    .setAttribute('torsoWeight', sliceWeights(asset.torsoWeights))
    .setAttribute('lashWeight', sliceWeights(asset.lashWeights))
    .setIndex(new BufferAttribute(indices, 1));
  const morphAttributes = createMorphAttributes(asset, shape.morphDeltas, section);
  if (morphAttributes.length > 0) geometry.morphAttributes.position = morphAttributes;
  geometry.morphTargetsRelative = true;
  return geometry;
}
