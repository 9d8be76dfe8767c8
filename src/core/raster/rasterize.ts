export interface RasterMesh {
  /** XY per vertex, in pixels. Pixel centres are at integer coordinates. */
  points: Float32Array;
  indices: ArrayLike<number>;
  /** The same number of values for each vertex. */
  attributes: Float32Array;
}

/**
 * Receives the pixels `start` to `end - 1` of one row. `values` are the attributes at `start` and
 * `steps` are their increments per pixel.
 */
export type SpanShader = (
  start: number,
  end: number,
  values: Float64Array,
  steps: Float64Array,
) => void;

/** Calls `shadeSpan` for each row of each triangle of `mesh` in a `width`×`height` image. */
export function rasterizeMesh(
  { points, indices, attributes }: RasterMesh,
  width: number,
  height: number,
  shadeSpan: SpanShader,
): void {
  const stride = ((2 * attributes.length) / points.length) | 0;
  const topValues = new Float64Array(stride);
  const values = new Float64Array(stride);
  const stepsX = new Float64Array(stride);
  const stepsY = new Float64Array(stride);
  for (let start = 0; start < indices.length; start += 3) {
    let top = indices[start];
    let bottom = top;
    let middle = top;
    for (let corner = start + 1; corner < start + 3; corner++) {
      const vertex = indices[corner];
      if (points[vertex * 2 + 1] < points[top * 2 + 1]) top = vertex;
      else if (points[vertex * 2 + 1] >= points[bottom * 2 + 1]) bottom = vertex;
      middle += vertex;
    }
    middle -= top + bottom;
    const topX = points[top * 2];
    const topY = points[top * 2 + 1];
    const middleX = points[middle * 2] - topX;
    const middleY = points[middle * 2 + 1] - topY;
    const bottomX = points[bottom * 2] - topX;
    const bottomY = points[bottom * 2 + 1] - topY;
    const area = middleX * bottomY - bottomX * middleY;
    const firstRow = Math.max(0, Math.ceil(topY) | 0);
    const rowEnd = Math.min(height, Math.ceil(topY + bottomY) | 0);
    if (area === 0 || firstRow >= rowEnd) continue;
    const inverseArea = 1 / area;
    for (let index = 0; index < stride; index++) {
      const topValue = (topValues[index] = attributes[top * stride + index]);
      const middleDelta = attributes[middle * stride + index] - topValue;
      const bottomDelta = attributes[bottom * stride + index] - topValue;
      stepsX[index] = (middleDelta * bottomY - bottomDelta * middleY) * inverseArea;
      stepsY[index] = (bottomDelta * middleX - middleDelta * bottomX) * inverseArea;
    }
    const longSlope = bottomX / bottomY;
    const upperSlope = middleX / middleY;
    const lowerSlope = (bottomX - middleX) / (bottomY - middleY);
    for (let row = firstRow; row < rowEnd; row++) {
      const y = row - topY;
      const longEdgeX = topX + longSlope * y;
      const shortEdgeX =
        topX + (y < middleY ? upperSlope * y : middleX + lowerSlope * (y - middleY));
      const columnStart = Math.max(0, Math.ceil(area > 0 ? longEdgeX : shortEdgeX) | 0);
      const columnEnd = Math.min(width, Math.ceil(area > 0 ? shortEdgeX : longEdgeX) | 0);
      if (columnStart >= columnEnd) continue;
      const x = columnStart - topX;
      for (let index = 0; index < stride; index++) {
        values[index] = topValues[index] + stepsX[index] * x + stepsY[index] * y;
      }
      shadeSpan(row * width + columnStart, row * width + columnEnd, values, stepsX);
    }
  }
}
