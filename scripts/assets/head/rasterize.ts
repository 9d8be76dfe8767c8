import type { Point } from '../../../src/types/layout';

/**
 * Calls `visit` with the index and the barycentric weights of each pixel of a `size`×`size` image
 * whose centre lies in the triangle `corners`.
 */
export function forEachTrianglePixel(
  [a, b, c]: readonly Point[],
  size: number,
  visit: (pixelIndex: number, weightA: number, weightB: number, weightC: number) => void,
): void {
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  const [minX, minY] = [Math.min(a.x, b.x, c.x), Math.min(a.y, b.y, c.y)].map((value) => Math.max(0, Math.round(value)));
  const [maxX, maxY] = [Math.max(a.x, b.x, c.x), Math.max(a.y, b.y, c.y)].map((value) => Math.min(size, Math.round(value)));
  for (let y = minY; y < maxY; y++) {
    for (let x = minX; x < maxX; x++) {
      const offsetX = x + 0.5 - a.x;
      const offsetY = y + 0.5 - a.y;
      const weightB = (offsetX * (c.y - a.y) - (c.x - a.x) * offsetY) / area;
      const weightC = ((b.x - a.x) * offsetY - offsetX * (b.y - a.y)) / area;
      if (weightB >= 0 && weightC >= 0 && weightB + weightC <= 1) visit(y * size + x, 1 - weightB - weightC, weightB, weightC);
    }
  }
}
