/** Connected triangles. */
export interface Sheet {
  indices: ArrayLike<number>;
  /** Per edge, its two vertices and the third vertex of the triangle on each side of it. */
  edges: number[][];
}

/** Returns, for each vertex, the first one with the same position. */
function weldVertices(positions: Float32Array): Uint16Array {
  const vertexByPosition = new Map<string, number>();
  const bits = new Int32Array(positions.buffer, positions.byteOffset, positions.length);
  return new Uint16Array(positions.length / 3).map((_, vertex) => {
    const key = `${bits[3 * vertex]},${bits[3 * vertex + 1]},${bits[3 * vertex + 2]}`;
    const firstVertex = vertexByPosition.get(key) ?? vertex;
    vertexByPosition.set(key, firstVertex);
    return firstVertex;
  });
}

/** Splits a mesh into its connected components. An open edge lists its one third vertex twice. */
export function splitIntoSheets(positions: Float32Array, sourceIndices: number[]): Sheet[] {
  const weldIndices = weldVertices(positions);
  const indices = sourceIndices.map((vertex) => weldIndices[vertex]);

  const parents = weldIndices.slice();
  function findRoot(start: number): number {
    let vertex = start;
    while (parents[vertex] !== vertex) vertex = parents[vertex] = parents[parents[vertex]];
    return vertex;
  }
  indices.forEach((vertex, corner) => {
    parents[findRoot(vertex)] = findRoot(indices[corner - (corner % 3)]);
  });

  const sheets = new Map<number, Sheet & { indices: number[] }>();
  const edges = new Map<number, number[]>();
  indices.forEach((start, corner) => {
    const sheet = sheets.get(findRoot(start)) ?? { indices: [] as number[], edges: [] };
    sheets.set(findRoot(start), sheet);
    sheet.indices.push(start);

    const firstCorner = corner - (corner % 3);
    const end = indices[firstCorner + ((corner + 1) % 3)];
    const apex = indices[firstCorner + ((corner + 2) % 3)];
    const key = Math.min(start, end) * weldIndices.length + Math.max(start, end);
    const edge = edges.get(key) ?? [start, end, apex, apex];
    if (!edges.has(key)) sheet.edges.push(edge);
    edges.set(key, edge);
    if (apex !== edge[2]) edge[3] = apex;
  });
  return [...sheets.values()];
}
