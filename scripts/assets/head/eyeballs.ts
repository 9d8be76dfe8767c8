import { Euler, Vector3 } from 'three';
import { EYEBALL } from '../../../src/constants/headSpace';
import { RADIANS_PER_DEGREE } from '../../../src/core/math';
import { MAX_GAZE } from '../../../src/data/morphTargets';
import { ATLAS_TILES, mapToAtlas } from './atlasLayout';
import { createRange } from './curves';
import { createVertex, triangulateGrid, type TexturedFace } from './surface';

const MAX_LONGITUDE = 1.4;
const MAX_LATITUDE = 0.85;
const WIDE_STRETCH = 0.22;

/** Returns the visible front of one eyeball. `sign` is 1 for the left eye and -1 for the right. */
export function createEyeball(sign: 1 | -1): TexturedFace[] {
  const center = new Vector3(sign * EYEBALL.centerX, EYEBALL.centerY, EYEBALL.centerZ);
  const tile = sign > 0 ? ATLAS_TILES.leftEye : ATLAS_TILES.rightEye;
  const rows = createRange(MAX_LATITUDE, -MAX_LATITUDE, 9).map((latitude) =>
    createRange(-MAX_LONGITUDE, MAX_LONGITUDE, 13).map((longitude) => {
      const computePosition = (yaw: number, pitch: number): Vector3 =>
        new Vector3()
          .setFromSphericalCoords(EYEBALL.radius, Math.PI / 2 - latitude, longitude)
          .applyEuler(new Euler(pitch * RADIANS_PER_DEGREE, yaw * RADIANS_PER_DEGREE))
          .add(center);
      const vertex = createVertex(computePosition(0, 0));
      const side = sign > 0 ? 'Left' : 'Right';
      vertex.deltas[`eyeLookOut${side}`] = computePosition(sign * MAX_GAZE.yaw, 0).sub(
        vertex.position,
      );
      vertex.deltas[`eyeLookIn${side}`] = computePosition(-sign * MAX_GAZE.yaw, 0).sub(
        vertex.position,
      );
      vertex.deltas[`eyeLookUp${side}`] = computePosition(0, -MAX_GAZE.pitch).sub(vertex.position);
      vertex.deltas[`eyeLookDown${side}`] = computePosition(0, MAX_GAZE.pitch).sub(vertex.position);
      // A widening eye stretches the photographed part of the eyeball along with its lids.
      const stretch = WIDE_STRETCH * Math.max(0, 1 - (latitude / MAX_LATITUDE) ** 2);
      vertex.deltas[sign > 0 ? 'eyeWideLeft' : 'eyeWideRight'].y =
        stretch * (vertex.position.y - center.y + 0.02);
      const offset = vertex.position
        .clone()
        .sub(center)
        .divideScalar(2 * EYEBALL.radius);
      return { vertex, texel: mapToAtlas(tile, 0.5 + offset.x, 0.5 - offset.y) };
    }),
  );
  return triangulateGrid(rows, 'eyeball');
}
