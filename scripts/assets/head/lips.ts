import { CONTROL_VERTICES } from '../makehuman/controlVertices';
import type { BaseSurface } from './baseSurface';
import { evaluateCurve, type Curve } from '../../../src/core/curve';
import { computeFalloff, createCurve } from './curves';
import { findNeighbors, traceEdgeLoop } from './edgeLoops';
import { listVertices, type Vertex } from './surface';

/** Height by which the lips overlap inside the mouth, so that no tooth shows. */
const HIDDEN_OVERLAP = 0.021;

function traceLipEdge({ faces }: BaseSurface, center: Vertex): Curve {
  const neighbor = findNeighbors(faces, center).find(({ position }) => position.x > 0.01)!;
  const loop = traceEdgeLoop(faces, center, neighbor).map((vertex) => vertex.position);
  return createCurve(
    loop.slice(
      0,
      loop.findIndex(({ x }, index) => loop[index + 1].x < x),
    ),
  );
}

/** Closes the base mesh's parted lips, so that opposite inner control vertices coincide in XY. */
export function closeLips(surface: BaseSurface): void {
  const controls = CONTROL_VERTICES.mouth.map((index) => surface.vertices[index]);
  const [upperControls, lowerControls] = [controls.slice(10, 13), controls.slice(13)];
  const upperEdge = traceLipEdge(surface, upperControls[1]);
  const lowerEdge = traceLipEdge(surface, lowerControls[1]);
  const skinVertices = new Set(listVertices(surface.faces.filter((face) => face.part === 'skin')));
  for (const vertex of listVertices(surface.faces)) {
    const { x, y, z } = vertex.position;
    const [upperY, lowerY] = [upperEdge, lowerEdge].map((edge) => evaluateCurve(edge, Math.abs(x)));
    const distance = (upperY - lowerY) / 2 + HIDDEN_OVERLAP * (skinVertices.has(vertex) ? 0.2 : 1);
    const influence = computeFalloff((x / 0.255) ** 8, (y - lowerY) / 0.05, ((z - 1) / 0.2) ** 2);
    vertex.position.y += (vertex.jawWeight > 0.5 ? 1 : -1) * distance * influence;
  }
  upperControls.forEach(({ position }, index) => {
    const opposite = lowerControls[index].position;
    position.y = (position.y + opposite.y) / 2;
    opposite.setX(position.x).setY(position.y);
  });
}
