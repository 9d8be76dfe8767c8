import { rasterizeMesh } from '../../../src/core/raster/rasterize';

/** Calls `visit` for each pixel of a triangle. A corner is X and Y in pixels, then its attributes. */
export function forEachFragment(
  corners: number[][],
  size: number,
  visit: (pixelIndex: number, attributes: Float64Array) => void,
): void {
  const mesh = {
    points: new Float32Array(corners.flatMap((corner) => corner.slice(0, 2))),
    indices: [0, 1, 2],
    attributes: new Float32Array(corners.flatMap((corner) => corner.slice(2))),
  };
  rasterizeMesh(mesh, size, size, (start, end, values, steps) => {
    for (let pixelIndex = start; pixelIndex < end; pixelIndex++) {
      visit(pixelIndex, values);
      for (let index = 0; index < values.length; index++) values[index] += steps[index];
    }
  });
}
