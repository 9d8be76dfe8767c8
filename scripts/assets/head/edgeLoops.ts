import { listEdges, type Face, type Vertex } from './surface';

/** Returns the vertices that share an edge with `vertex`. */
export function findNeighbors(faces: readonly Face[], vertex: Vertex): Vertex[] {
  const edges = faces
    .filter((face) => face.vertices.includes(vertex))
    .flatMap((face) => listEdges(face.vertices))
    .filter((edge) => edge.includes(vertex));
  return [...new Set(edges.flat())].filter((neighbor) => neighbor !== vertex);
}

/** Follows the edge from `first` to `second` straight through `quads` until it closes or ends. */
export function traceEdgeLoop(
  quads: readonly Face[],
  first: Vertex,
  second: Vertex,
  maxLength = Infinity,
): Vertex[] {
  const loop = [first, second];
  while (loop.length < maxLength) {
    const [previous, current] = loop.slice(-2);
    const sideVertices = quads
      .filter(({ vertices }) => vertices.includes(previous) && vertices.includes(current))
      .flatMap(({ vertices }) => vertices);
    const next = findNeighbors(quads, current).find((vertex) => !sideVertices.includes(vertex));
    if (!next || next === first) break;
    loop.push(next);
  }
  return loop;
}
