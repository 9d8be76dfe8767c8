import { Vector3 } from 'three';
import { readBaseMesh, type Polygon } from '../makehuman/meshes';
import { createVertex, type Face, type Vertex } from './surface';

/** Base vertices that lie in one UV island only. */
const CAVITY_SEED_INDEX = 591;
const SOCKET_SEED_INDICES = [7852, 1160];

export interface BaseSurface {
  /** Indexed like MakeHuman's base mesh. */
  vertices: Vertex[];
  faces: Face[];
}

function findUvIsland(polygons: readonly Polygon[], seedIndex: number): Polygon[] {
  const island = new Set(polygons.filter((polygon) => polygon.vertexIndices.includes(seedIndex)));
  for (const { uvIndices } of island) {
    for (const polygon of polygons) {
      if (polygon.uvIndices.some((uvIndex) => uvIndices.includes(uvIndex))) island.add(polygon);
    }
  }
  return [...island];
}

/** Returns the quads of the head and shoulders, without the sockets, which the eyeballs hide. */
export function readBaseSurface(): BaseSurface {
  const mesh = readBaseMesh();
  const vertices = Array.from({ length: mesh.positions.length / 3 }, (_, index) =>
    createVertex(new Vector3().fromArray(mesh.positions, index * 3)),
  );
  const polygons = mesh.polygons.filter((polygon) =>
    polygon.vertexIndices.every((index) => {
      const { x, y } = vertices[index].position;
      return y > -2.4 && Math.abs(x) < 1.6;
    }),
  );
  const cavity = new Set(findUvIsland(polygons, CAVITY_SEED_INDEX));
  const sockets = new Set(SOCKET_SEED_INDICES.flatMap((index) => findUvIsland(polygons, index)));
  const faces = polygons
    .filter((polygon) => !sockets.has(polygon))
    .map((polygon): Face => ({
      vertices: polygon.vertexIndices.map((index) => vertices[index]),
      part: cavity.has(polygon) ? 'mouthInterior' : 'skin',
    }));
  return { vertices, faces };
}
