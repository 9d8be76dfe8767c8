import type { PolygonMesh } from './meshes';

export interface TriangleMesh {
  positions: Float32Array;
  uvs: Float32Array;
  indices: Uint16Array;
  /** For each vertex, its position index in the polygon mesh. */
  sourceIndices: Uint16Array;
}

/** Returns `mesh` as triangles with one vertex per distinct pair of position and UV in use. */
export function triangulateMesh(mesh: PolygonMesh): TriangleMesh {
  const vertexIndexByKey = new Map<string, number>();
  const sourceIndices: number[] = [];
  const positions: number[] = [];
  const uvs: number[] = [];
  const indices: number[] = [];
  for (const { vertexIndices, uvIndices } of mesh.polygons) {
    const corners = vertexIndices.map((sourceIndex, cornerIndex) => {
      const uvIndex = uvIndices[cornerIndex];
      const key = `${sourceIndex}/${uvIndex}`;
      const existingIndex = vertexIndexByKey.get(key);
      if (existingIndex !== undefined) return existingIndex;
      vertexIndexByKey.set(key, sourceIndices.length);
      positions.push(...mesh.positions.subarray(sourceIndex * 3, sourceIndex * 3 + 3));
      uvs.push(...mesh.uvs.subarray(uvIndex * 2, uvIndex * 2 + 2));
      return sourceIndices.push(sourceIndex) - 1;
    });
    for (let cornerIndex = 2; cornerIndex < corners.length; cornerIndex++) {
      indices.push(corners[0], corners[cornerIndex - 1], corners[cornerIndex]);
    }
  }
  return {
    positions: Float32Array.from(positions),
    uvs: Float32Array.from(uvs),
    indices: Uint16Array.from(indices),
    sourceIndices: Uint16Array.from(sourceIndices),
  };
}
