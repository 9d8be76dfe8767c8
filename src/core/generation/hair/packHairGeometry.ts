import { clamp } from '../../math';
import { MAX_HAIR_SHADE, type OwnHairMesh } from '../../mesh/ownHairMesh';
import type { CoverBounds } from './coverBounds';
import { getQuiltUv, type QuiltLayout } from './quiltLayout';
import type { HairContext } from './hairContext';
import type { HairGeometry, HairVertex } from './hairGeometry';

const AXES = ['x', 'y', 'z'] as const;

/** Writes two values in [0, 1] as normalised integers. */
function writeRatios(
  array: Uint8Array | Uint16Array,
  offset: number,
  first: number,
  second: number,
): void {
  const maxValue = array instanceof Uint8Array ? 0xff : 0xffff;
  array[offset] = Math.round(maxValue * clamp(first, 0, 1));
  array[offset + 1] = Math.round(maxValue * clamp(second, 0, 1));
}

/** Joins `card` and `surface`, without the vertices that no triangle uses. */
export function packHairGeometry(
  card: HairGeometry,
  surface: HairGeometry,
  context: HairContext,
  { left, top, size }: CoverBounds,
  layout: QuiltLayout,
): Omit<OwnHairMesh, 'hasHeadwear' | 'coveredEars'> {
  const usedVertices: HairVertex[] = [];
  const [cardIndices, surfaceIndices] = [card, surface].map(({ vertices, indices }) => {
    const newIndices = new Int32Array(vertices.length).fill(-1);
    return indices.map((index) =>
      newIndices[index] < 0
        ? (newIndices[index] = usedVertices.push(vertices[index]) - 1)
        : newIndices[index],
    );
  });
  const vertexCount = usedVertices.length;
  const mesh = {
    hairPositions: new Float32Array(3 * vertexCount),
    hairNormals: new Int8Array(3 * vertexCount),
    hairUvs: new Uint16Array(4 * vertexCount),
    hairBlendWeights: new Uint8Array(4 * vertexCount),
    hairMaterialWeights: new Uint8Array(2 * vertexCount),
    hairIndices: new Uint16Array(cardIndices.concat(surfaceIndices)),
    hairCardIndexCount: cardIndices.length,
  };

  usedVertices.forEach((vertex, index) => {
    const { x, y, z } = vertex.position;
    const { column, row } = context.project(vertex.layer === 'mirror' ? -x : x, y, z);
    AXES.forEach((axis, offset) => {
      mesh.hairPositions[3 * index + offset] = vertex.position[axis];
      mesh.hairNormals[3 * index + offset] = Math.round(127 * vertex.normal[axis]);
    });
    const [u, v] = getQuiltUv(layout, vertex.quiltPoint);
    writeRatios(mesh.hairUvs, 4 * index, u, v);
    writeRatios(mesh.hairUvs, 4 * index + 2, (column - left) / size, (row - top) / size);
    writeRatios(mesh.hairBlendWeights, 4 * index, vertex.photoFacing, vertex.coverage);
    writeRatios(mesh.hairBlendWeights, 4 * index + 2, vertex.matteWeight, vertex.edgeSoftness);
    writeRatios(
      mesh.hairMaterialWeights,
      2 * index,
      vertex.shade / MAX_HAIR_SHADE,
      vertex.hairWeight,
    );
  });
  return mesh;
}
