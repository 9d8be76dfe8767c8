import { rasterizeMesh } from '../../../src/core/raster/rasterize';
import type { TexturedFace, Vertex } from './surface';
import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../../src/constants/headSpace';

/** Calls `visit` with the interpolated attributes of each texel of `triangles` in an atlas `size` pixels wide. */
export function forEachTexel(
  triangles: readonly TexturedFace[],
  size: number,
  getAttributes: (vertex: Vertex) => number[],
  visit: (pixelIndex: number, attributes: Float64Array) => void,
): void {
  const vertices = triangles.flatMap((triangle) => triangle.vertices);
  const coordinates = triangles.flatMap(({ texels }) => texels.flatMap(({ x, y }) => [x, y]));
  const mesh = {
    points: Float32Array.from(coordinates, (value) => (value * size) / ATLAS_SIZE - 0.5),
    indices: [...vertices.keys()],
    attributes: Float32Array.from(vertices.flatMap(getAttributes)),
  };
  rasterizeMesh(mesh, size, (size * ATLAS_HEIGHT) / ATLAS_SIZE, (start, end, values, steps) => {
    for (let pixelIndex = start; pixelIndex < end; pixelIndex++) {
      visit(
        pixelIndex,
        values.map((value, index) => value + (pixelIndex - start) * steps[index]),
      );
    }
  });
}
