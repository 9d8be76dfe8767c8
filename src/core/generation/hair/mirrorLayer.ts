import type { HairGeometry } from './hairGeometry';
import { HAIR } from './hairParameters';

/** Draws the side that a turn hides a second time, with the photo of the visible side over its quilt. */
export function addMirrorLayer({ vertices, indices }: HairGeometry): void {
  const copies = new Map<number, number>();
  const getCopy = (index: number): number => {
    if (!copies.has(index)) {
      const photoFacing = vertices[index].mirrorFacing;
      copies.set(index, vertices.length);
      vertices.push({
        ...vertices[index],
        layer: 'mirror',
        photoFacing,
        coverage: 0,
        matteWeight: 1,
      });
    }
    return copies.get(index) ?? index;
  };
  for (let start = 0, end = indices.length; start < end; start += 3) {
    if (vertices[indices[start]].mirrorFacing < HAIR.observation.facingRamp[0]) continue;
    indices.push(...indices.slice(start, start + 3).map(getCopy));
  }
}
