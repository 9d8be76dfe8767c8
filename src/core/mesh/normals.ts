/** Returns area-weighted unit vertex normals, equal among vertices that `weldIndices` joins. */
export function computeVertexNormals(
  positions: Float32Array,
  indices: Uint16Array,
  weldIndices?: Uint16Array,
): Float32Array {
  const sums = new Float32Array(positions.length);
  for (let start = 0; start < indices.length; start += 3) {
    const first = indices[start] * 3;
    const second = indices[start + 1] * 3;
    const third = indices[start + 2] * 3;
    for (let axis = 0; axis < 3; axis++) {
      const next = (axis + 1) % 3;
      const last = (axis + 2) % 3;
      const component =
        (positions[second + next] - positions[first + next]) *
          (positions[third + last] - positions[first + last]) -
        (positions[second + last] - positions[first + last]) *
          (positions[third + next] - positions[first + next]);
      for (let corner = start; corner < start + 3; corner++) {
        sums[(weldIndices ? weldIndices[indices[corner]] : indices[corner]) * 3 + axis] +=
          component;
      }
    }
  }
  const normals = new Float32Array(positions.length);
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const source = (weldIndices ? weldIndices[vertex] : vertex) * 3;
    const length = Math.sqrt(sums[source] ** 2 + sums[source + 1] ** 2 + sums[source + 2] ** 2);
    for (let axis = 0; axis < 3; axis++) {
      normals[vertex * 3 + axis] = length > 0 ? sums[source + axis] / length : Number(axis === 2);
    }
  }
  return normals;
}
