import { Vector3 } from 'three';
import {
  computeNormals,
  interpolateVertices,
  listEdges,
  memoizeByEdge,
  triangulateFaces,
  type Face,
  type Vertex,
} from './surface';

/** An edge is split if it is longer than this and further than `MAX_DEVIATION` from the smooth surface. */
const MIN_EDGE_LENGTH = 0.075;
const MAX_DEVIATION = 0.003;

/** Returns the polygons of the triangle `corners` after inserting the non-null `midpoints`. */
function splitTriangle(corners: Vertex[], midpoints: (Vertex | null)[]): Vertex[][] {
  const firstIndex = Math.max(
    0,
    midpoints.findIndex((midpoint, index) => midpoint && !midpoints.at(index - 1)),
  );
  const [a, b, c] = [0, 1, 2].map((step) => corners[(firstIndex + step) % 3]);
  const [ab, bc, ca] = [0, 1, 2].map((step) => midpoints[(firstIndex + step) % 3]);
  if (!ab) return [corners];
  if (!bc)
    return [
      [a, ab, c],
      [ab, b, c],
    ];
  if (!ca)
    return [
      [ab, b, bc],
      [a, ab, bc, c],
    ];
  return [
    [a, ab, ca],
    [ab, b, bc],
    [ca, bc, c],
    [ab, bc, ca],
  ];
}

/**
 * Splits the skin edges that would show as facets. Existing vertices stay in place, and each new one
 * lies on the cubic curve that the edge's end normals define.
 */
export function refineSkin(triangles: readonly Face[]): Face[] {
  const normals = computeNormals(triangles.filter((face) => face.part === 'skin'));
  const getMidpoint = memoizeByEdge((start, end) => {
    const [startNormal, endNormal] = [normals.get(start), normals.get(end)];
    const edge = end.position.clone().sub(start.position);
    if (!startNormal || !endNormal || edge.length() < MIN_EDGE_LENGTH) return null;
    const deviation = new Vector3()
      .addScaledVector(startNormal, -edge.dot(startNormal) / 8)
      .addScaledVector(endNormal, edge.dot(endNormal) / 8);
    if (deviation.length() < MAX_DEVIATION) return null;
    const midpoint = interpolateVertices(start, end, 0.5);
    midpoint.position.add(deviation);
    return midpoint;
  });
  return triangulateFaces(
    triangles.flatMap(({ vertices, part }) => {
      const midpoints = listEdges(vertices).map(([start, end]) => getMidpoint(start, end));
      return splitTriangle(vertices, midpoints).map((corners) => ({ vertices: corners, part }));
    }),
  );
}
