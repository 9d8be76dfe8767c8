import { applyRamp } from '../../math';
import { relaxValues } from '../../mesh/surfaceNets';
import type { HairVertex } from './hairGeometry';
import { HAIR } from './hairParameters';

const { hairline: HAIRLINE } = HAIR;

/** Hair that the photo shows at a temple continues backwards, where the photo does not see it. */
function extendBackwards(vertices: HairVertex[], indices: Uint16Array): void {
  const edges: [HairVertex, HairVertex][] = [];
  for (let corner = 0; corner < indices.length; corner++) {
    const front = vertices[indices[corner]];
    const { x, y, z } = front.position;
    if (y < HAIRLINE.temple.minY || z < HAIRLINE.temple.minZ || Math.abs(x) < HAIRLINE.temple.minX)
      continue;
    const rear = vertices[indices[corner % 3 === 2 ? corner - 2 : corner + 1]];
    if (z - rear.position.z > HAIRLINE.minRunPerFall * Math.abs(y - rear.position.y))
      edges.push([front, rear]);
  }
  edges.sort(([first], [second]) => second.position.z - first.position.z);
  for (const [front, rear] of edges) {
    const hiddenWeight = applyRamp(HAIRLINE.hiddenFacingRamp, rear.photoFacing);
    rear.coverage +=
      hiddenWeight *
      applyRamp(HAIRLINE.denseRamp, front.coverage) *
      Math.max(0, front.coverage - rear.coverage);
  }
}

/** Closes notches in the hairline, and smooths it where grazing angles magnify the mask's noise. */
export function refineHairline(vertices: HairVertex[], indices: Uint16Array): void {
  extendBackwards(vertices, indices);
  const coverages = vertices.map(({ coverage }) => coverage);
  relaxValues(coverages, 1, indices, HAIRLINE.relaxation);
  vertices.forEach((vertex, index) => (vertex.coverage = coverages[index]));
}
