import { computeCameraRotation, type PhotoCamera } from './photoCamera';

/** A mesh as the photo's camera sees it. */
export interface MeshProjection {
  /** XY per vertex in view space. */
  viewPoints: Float32Array;
  /** XY per vertex in photo coordinates. */
  photoPoints: Float32Array;
  /** Z per vertex in view space; a greater value is nearer to the camera. */
  depths: Float32Array;
  /** Cosine between each normal and the direction to the camera. */
  facings: Float32Array;
}

/** Projects XYZ `positions`. The X and Y of `viewOffsets`, XYZ per vertex, are added in view space. */
export function projectMesh(
  camera: PhotoCamera,
  positions: Float32Array,
  normals: Float32Array,
  viewOffsets?: Float32Array,
): MeshProjection {
  const { perspective, origin, axisX } = camera;
  const rotation = computeCameraRotation(camera);
  const vertexCount = positions.length / 3;
  const [viewPoints, photoPoints, depths, facings] = [2, 2, 1, 1].map(
    (stride) => new Float32Array(vertexCount * stride),
  );
  for (let vertex = 0, offset = 0; vertex < vertexCount; vertex++, offset += 3) {
    const x = positions[offset];
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    const depth = rotation[6] * x + rotation[7] * y + rotation[8] * z;
    const scale = 1 / (1 - perspective * depth);
    const viewX = (rotation[0] * x + rotation[2] * z) * scale + (viewOffsets?.[offset] ?? 0);
    const viewY =
      (rotation[3] * x + rotation[4] * y + rotation[5] * z) * scale +
      (viewOffsets?.[offset + 1] ?? 0);
    viewPoints[vertex * 2] = viewX;
    viewPoints[vertex * 2 + 1] = viewY;
    photoPoints[vertex * 2] = origin.x + axisX.x * viewX + axisX.y * viewY;
    photoPoints[vertex * 2 + 1] = origin.y + axisX.y * viewX - axisX.x * viewY;
    depths[vertex] = depth;
    const rayX = rotation[6] - perspective * x;
    const rayY = rotation[7] - perspective * y;
    const rayZ = rotation[8] - perspective * z;
    facings[vertex] =
      (normals[offset] * rayX + normals[offset + 1] * rayY + normals[offset + 2] * rayZ) /
      Math.sqrt(rayX * rayX + rayY * rayY + rayZ * rayZ);
  }
  return { viewPoints, photoPoints, depths, facings };
}

/** Returns XYZ `vectors` reflected in the plane X = 0. */
export function mirrorVectors(vectors: Float32Array): Float32Array {
  const mirrored = vectors.slice();
  for (let offset = 0; offset < mirrored.length; offset += 3) mirrored[offset] *= -1;
  return mirrored;
}
