import { BufferAttribute, BufferGeometry } from 'three';
import type { FaceMesh } from '../core/mesh/faceMesh';
import type { HeadAsset, HeadSection } from '../core/mesh/headAsset';
import { computeEarRelief } from '../core/mesh/skinShades';
import type { MorphTable } from './morphTable';

type HeadShape = Pick<FaceMesh, 'positions' | 'normals' | 'skinShades'> & {
  /** Per vertex, the darkness under the hairstyle of this head and of the one that Switch shows. */
  hairShadows: Uint8Array;
};

/** Values of the W of the `feature` attribute; skin has 0. */
export const FEATURE_IDS = { leftEye: 1, rightEye: 2, mouth: 3 } as const;

/** Returns, per vertex, an eyeball's generic normal or the skin's relief shade in X, and the value of `FEATURE_IDS`. */
function createFeatureAttribute(
  asset: HeadAsset,
  { name, vertexStart, vertexEnd }: HeadSection,
): BufferAttribute {
  const { positions, normals } = asset;
  const values = new Float32Array(4 * (vertexEnd - vertexStart));
  for (let vertex = vertexStart; vertex < vertexEnd; vertex++)
    values[4 * (vertex - vertexStart)] = computeEarRelief(asset, vertex);
  if (name === 'teeth') values.fill(FEATURE_IDS.mouth);
  for (let vertex = vertexStart; name === 'eyes' && vertex < vertexEnd; vertex++) {
    const featureId = positions[3 * vertex] > 0 ? FEATURE_IDS.leftEye : FEATURE_IDS.rightEye;
    values.set(
      [...normals.subarray(3 * vertex, 3 * vertex + 3), featureId],
      4 * (vertex - vertexStart),
    );
  }
  return new BufferAttribute(values, 4);
}

/** Returns the geometry of `section`, with the extra attributes that the head material reads. */
export function createSectionGeometry(
  asset: HeadAsset,
  shape: HeadShape,
  morphTable: MorphTable,
  section: HeadSection,
): BufferGeometry {
  const { vertexStart, vertexEnd, indexStart, indexEnd } = section;
  const sliceAttribute = (values: Float32Array, itemSize: number): BufferAttribute =>
    new BufferAttribute(values.subarray(vertexStart * itemSize, vertexEnd * itemSize), itemSize);
  const sliceWeights = (weights: Uint8Array, itemSize = 1): BufferAttribute =>
    new BufferAttribute(
      weights.subarray(vertexStart * itemSize, vertexEnd * itemSize),
      itemSize,
      true,
    );

  const indices = asset.indices.slice(indexStart, indexEnd);
  for (let index = 0; index < indices.length; index++) indices[index] -= vertexStart;

  return new BufferGeometry()
    .setAttribute('position', sliceAttribute(shape.positions, 3))
    .setAttribute('normal', sliceAttribute(shape.normals, 3))
    .setAttribute('uv', sliceAttribute(asset.uvs, 2))
    .setAttribute('switchPosition', sliceAttribute(asset.positions, 3))
    .setAttribute('torsoWeight', sliceWeights(asset.torsoWeights))
    .setAttribute('lashWeight', sliceWeights(asset.lashWeights))
    .setAttribute('skinShade', sliceWeights(shape.skinShades, 4))
    .setAttribute(
      'hairShadows',
      new BufferAttribute(shape.hairShadows.subarray(2 * vertexStart, 2 * vertexEnd), 2, true),
    )
    .setAttribute('feature', createFeatureAttribute(asset, section))
    .setAttribute('morphRange', sliceAttribute(morphTable.ranges, 2))
    .setIndex(new BufferAttribute(indices, 1));
}
