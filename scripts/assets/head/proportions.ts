import { Vector3 } from 'three';
import {
  applyDepthOffsets,
  type DepthOffset,
} from '../../../src/core/generation/shape/depthOffsets';
import { smoothstep } from '../../../src/core/math';
import { HEAD_PART, type HeadAsset } from '../../../src/core/mesh/headAsset';
import { computeVertexNormals } from '../../../src/core/mesh/normals';
import { computeEyeballNormal } from './eyeballs';

/** Differences from MakeHuman's base mesh to an average adult, in head space units. */
const CORRECTIONS = { crownDrop: 0.13, jawAngleAdvance: 0.08 };

const DEPTH_OFFSETS: Record<string, DepthOffset> = {
  browRidge: { x: 0, y: 0.22, radiusX: 0.35, radiusY: 0.12, depth: 0.025 },
  browTail: { x: 0.56, y: 0.25, radiusX: 0.17, radiusY: 0.13, depth: 0.06 },
  dorsum: { x: 0, y: -0.2, radiusX: 0.11, radiusY: 0.19, depth: 0.06 },
  jowl: { x: 0.42, y: -0.8, radiusX: 0.18, radiusY: 0.22, depth: 0.025 },
};

type Geometry = Pick<HeadAsset, 'positions' | 'normals' | 'indices' | 'weldIndices' | 'parts'>;

function lowerCrown(positions: Float32Array): void {
  for (let offset = 1; offset < positions.length; offset += 3) {
    positions[offset] -= CORRECTIONS.crownDrop * smoothstep(0.45, 1.35, positions[offset]);
  }
}

/** Returns `geometry` with an average adult's crown, profile and jaw. The eyeballs do not change. */
export function correctProportions<Head extends Geometry>(geometry: Head): Head {
  const positions = geometry.positions.slice();
  applyDepthOffsets(geometry.positions, positions, Object.values(DEPTH_OFFSETS));
  lowerCrown(positions);
  geometry.parts.forEach((part, vertex) => {
    const [x, y, z] = geometry.positions.subarray(vertex * 3);
    if (part === HEAD_PART.eyeball) positions[vertex * 3 + 2] = z;
    if (part !== HEAD_PART.skin) return;
    const squaredDistance = ((y + 0.75) / 0.28) ** 2 + ((z - 0.25) / 0.3) ** 2;
    positions[vertex * 3 + 2] +=
      CORRECTIONS.jawAngleAdvance *
      smoothstep(0.25, 0.45, Math.abs(x)) *
      Math.exp(-squaredDistance);
  });
  const normals = computeVertexNormals(positions, geometry.indices, geometry.weldIndices);
  geometry.parts.forEach((part, vertex) => {
    if (part !== HEAD_PART.eyeball) return;
    computeEyeballNormal(new Vector3().fromArray(positions, vertex * 3)).toArray(
      normals,
      vertex * 3,
    );
  });
  return { ...geometry, positions, normals };
}
