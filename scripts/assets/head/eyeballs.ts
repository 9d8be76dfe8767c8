import { Vector3 } from 'three';
import { EYEBALL } from '../../../src/constants/headSpace';
import { RADIANS_PER_DEGREE } from '../../../src/core/math';
import { ATLAS_TILES, mapToAtlas } from './atlasLayout';
import { createRange } from './curves';
import { createVertex, triangulateGrid, type GridNode, type TexturedFace } from './surface';

/** Angles of the rings from the pupil in degrees. The last one stays hidden at any gaze. */
const RING_ANGLES = [12, 24, 36, 50, 64, 80, 96, 112];
const SEGMENT_COUNT = 20;

/** Returns the unit vector from the centre of the nearer eyeball to `position`. */
export function computeEyeballNormal({ x, y, z }: Vector3): Vector3 {
  return new Vector3(
    x - Math.sign(x) * EYEBALL.centerX,
    y - EYEBALL.centerY,
    z - EYEBALL.centerZ,
  ).normalize();
}

/** Returns a sphere without its back. `sign` is 1 for the left eye and -1 for the right. */
export function createEyeball(sign: 1 | -1): TexturedFace[] {
  const center = new Vector3(sign * EYEBALL.centerX, EYEBALL.centerY, EYEBALL.centerZ);
  const tile = sign > 0 ? ATLAS_TILES.leftEyeball : ATLAS_TILES.rightEyeball;
  const createNode = (polarAngle: number, azimuth: number): GridNode => {
    const [x, y] = [Math.cos(azimuth), Math.sin(azimuth)].map(
      (value) => value * Math.sin(polarAngle),
    );
    const position = new Vector3(x, y, Math.cos(polarAngle)).multiplyScalar(EYEBALL.radius);
    return {
      vertex: createVertex(position.add(center)),
      texel: mapToAtlas(tile, (1 + x) / 2, (1 - y) / 2),
    };
  };
  const azimuths = createRange(0, 2 * Math.PI, SEGMENT_COUNT + 1).slice(0, -1);
  const rings = RING_ANGLES.map((angle) => {
    const nodes = azimuths.map((azimuth) => createNode(angle * RADIANS_PER_DEGREE, azimuth));
    return [...nodes, nodes[0]];
  });
  const pole = createNode(0, 0);
  return triangulateGrid([rings[0].map(() => pole), ...rings], 'eyeball').filter(
    ({ vertices }) => new Set(vertices).size === 3,
  );
}
