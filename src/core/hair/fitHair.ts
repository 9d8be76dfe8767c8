import { FIXED_FRAME } from '../../constants/headSpace';
import { HAIR_ANCHOR_Y, HAIR_RENDER_SIZE } from '../../constants/hair';
import type { HairPlacement } from '../../types/appearance';
import { smoothstep } from '../math';
import { warpPositions, type DeformationGrid } from '../mesh/deformationGrid';
import { HEAD_PART, type HeadAsset } from '../mesh/headAsset';

const UNITS_PER_PIXEL = FIXED_FRAME.size / HAIR_RENDER_SIZE;
const ANCHOR_Y = FIXED_FRAME.centerY + (0.5 - HAIR_ANCHOR_Y) * FIXED_FRAME.size;

/** Hair below `max` above the skull is compressed into this range, so layers keep their order. */
const CLEARANCE = { min: 0.018, max: 0.04 };

/** The radius map is a stereographic projection of directions, centred on +Y. */
const MAP_SIZE = 32;
const MAP_EXTENT = 1.6;

/** Calls `visitNode` with the four map nodes around the direction of (`x`, `y`, `z`). */
function visitMapNodes(
  x: number,
  y: number,
  z: number,
  visitNode: (nodeIndex: number, weight: number) => void,
): void {
  const factor = (MAP_SIZE - 1) / (2 * MAP_EXTENT * (Math.hypot(x, y, z) + y));
  const column = x * factor + (MAP_SIZE - 1) / 2;
  const row = z * factor + (MAP_SIZE - 1) / 2;
  if (!(column >= 0 && row >= 0 && column < MAP_SIZE - 1 && row < MAP_SIZE - 1)) return;
  const nodeIndex = (row | 0) * MAP_SIZE + (column | 0);
  const ratioX = column % 1;
  const ratioZ = row % 1;
  visitNode(nodeIndex, (1 - ratioX) * (1 - ratioZ));
  visitNode(nodeIndex + 1, ratioX * (1 - ratioZ));
  visitNode(nodeIndex + MAP_SIZE, (1 - ratioX) * ratioZ);
  visitNode(nodeIndex + MAP_SIZE + 1, ratioX * ratioZ);
}

/** Returns 1 on the cranium, which extends lower behind the temples, and 0 on the face. */
function getCraniumWeight(y: number, z: number): number {
  return smoothstep(0.05, 0.2, y - Math.min(-0.45 * smoothstep(0.65, 0.4, z), z + 0.2));
}

/** Moves every vertex of `hair` that is inside the cranium of `head` radially to its surface. */
function pushOutsideSkull(
  hair: Float32Array,
  head: Float32Array,
  { parts, earWeights }: HeadAsset,
): void {
  const radiusSums = new Float32Array(MAP_SIZE * MAP_SIZE);
  const weightSums = new Float32Array(MAP_SIZE * MAP_SIZE);
  let radius = 0;
  const addSample = (nodeIndex: number, weight: number): void => {
    radiusSums[nodeIndex] += weight * radius;
    weightSums[nodeIndex] += weight;
  };
  for (let offset = 0; offset < head.length; offset += 3) {
    if (parts[offset / 3] !== HEAD_PART.skin || earWeights[offset / 3] > 32) continue;
    if (getCraniumWeight(head[offset + 1], head[offset + 2]) < 0.8) continue;
    radius = Math.hypot(head[offset], head[offset + 1], head[offset + 2]);
    visitMapNodes(head[offset], head[offset + 1], head[offset + 2], addSample);
  }

  for (let offset = 0; offset < hair.length; offset += 3) {
    const x = hair[offset];
    const y = hair[offset + 1];
    const z = hair[offset + 2];
    let radiusSum = 0;
    let weightSum = 0;
    visitMapNodes(x, y, z, (nodeIndex, weight) => {
      radiusSum += weight * radiusSums[nodeIndex];
      weightSum += weight * weightSums[nodeIndex];
    });
    if (weightSum === 0) continue;
    const distance = Math.hypot(x, y, z);
    const depth = radiusSum / weightSum + CLEARANCE.max - distance;
    if (depth <= 0) continue;
    const lift = depth ** 2 / (depth + CLEARANCE.max - CLEARANCE.min);
    const scale = 1 + (lift / distance) * getCraniumWeight(y, z);
    for (let axis = 0; axis < 3; axis++) hair[offset + axis] *= scale;
  }
}

/** Returns a style's generic `positions` on the head `faceMesh`, moved and scaled by `placement`. */
export function fitHair(
  positions: Float32Array,
  asset: HeadAsset,
  faceMesh: DeformationGrid & { positions: Float32Array },
  { hairOffsetX, hairOffsetY, hairScale }: HairPlacement,
): Float32Array {
  const fitted = warpPositions(faceMesh, positions);
  for (let offset = 0; offset < fitted.length; offset += 3) {
    fitted[offset] = fitted[offset] * hairScale + hairOffsetX * UNITS_PER_PIXEL;
    fitted[offset + 1] =
      (fitted[offset + 1] - ANCHOR_Y) * hairScale + ANCHOR_Y - hairOffsetY * UNITS_PER_PIXEL;
    fitted[offset + 2] *= hairScale;
  }
  pushOutsideSkull(fitted, faceMesh.positions, asset);
  return fitted;
}
