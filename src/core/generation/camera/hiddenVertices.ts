import { rasterizeMesh } from '../../raster/rasterize';
import type { MeshProjection } from './projectMesh';

/** Cells per side of the depth buffer, which spans the crop. */
const BUFFER_SIZE = 256;

/** Returns 1 for each vertex that lies more than `tolerance` behind the triangles `indices`. */
export function findHiddenVertices(
  { photoPoints, depths }: MeshProjection,
  indices: Uint16Array,
  tolerance: number,
): Uint8Array {
  const points = photoPoints.map((value) => value * BUFFER_SIZE - 0.5);
  const nearestDepths = new Float32Array(BUFFER_SIZE ** 2).fill(-Infinity);
  rasterizeMesh(
    { points, indices, attributes: depths },
    BUFFER_SIZE,
    BUFFER_SIZE,
    (start, end, values, steps) => {
      for (let cell = start; cell < end; cell++) {
        nearestDepths[cell] = Math.max(nearestDepths[cell], values[0] + steps[0] * (cell - start));
      }
    },
  );
  const isHidden = new Uint8Array(depths.length);
  for (let vertex = 0; vertex < depths.length; vertex++) {
    const cell = Math.round(points[vertex * 2 + 1]) * BUFFER_SIZE + Math.round(points[vertex * 2]);
    isHidden[vertex] = Number(nearestDepths[cell] > depths[vertex] + tolerance);
  }
  return isHidden;
}
