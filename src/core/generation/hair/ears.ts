import { applyRamp } from '../../math';
import { listVertices } from '../../mesh/headAsset';
import type { FittedPortrait } from '../fittedPortrait';
import type { Point3 } from '../shape/controls';
import type { CoverMeasurements, EarBounds, HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { sampleGrid } from './viewGrid';

/** Returns the bounds of the ear at -X and of the ear at +X. */
export function measureEarBounds({ asset, head: { positions } }: FittedPortrait): EarBounds[] {
  return [-1, 1].map((side) => {
    const vertices = listVertices(
      asset,
      (vertex) => asset.earWeights[vertex] > 127 && side * positions[3 * vertex] > 0,
    );
    const [y, z] = [1, 2].map((axis) => {
      const values = vertices.map((vertex) => positions[3 * vertex + axis]);
      const [min, max] = [Math.min(...values), Math.max(...values)];
      return { center: (min + max) / 2, radius: (max - min) / 2 };
    });
    return { y, z };
  });
}

/** Returns the distance from an ear's centre in the side view, in its radii; infinite if the ear is covered. */
function measureEarRatio(
  { coveredEars, earBounds }: HairContext,
  x: number,
  y: number,
  z: number,
): number {
  if (coveredEars[Number(x > 0)]) return Infinity;
  const bounds = earBounds[Number(x > 0)];
  const ratioY = (y - bounds.y.center) / bounds.y.radius;
  const ratioZ = (z - bounds.z.center) / bounds.z.radius;
  return Math.sqrt(ratioY * ratioY + ratioZ * ratioZ);
}

/** Returns the signed distance from the space beside an exposed ear, which the volume leaves free. */
export function measureEarDistance(context: HairContext, x: number, y: number, z: number): number {
  const { freeRatio, meanRadius } = HAIR.hairline.ear;
  return Math.min(1, (measureEarRatio(context, x, y, z) - freeRatio) * meanRadius);
}

/** Returns 1 where short hair, `height` above the skull, would lie in an exposed ear. */
export function measureEarOverlap(
  context: HairContext,
  { x, y, z }: Point3,
  height: number,
): number {
  const { radiusRamp, heightRamp } = HAIR.hairline.ear;
  return applyRamp(radiusRamp, measureEarRatio(context, x, y, z)) * applyRamp(heightRamp, height);
}

/** An ear that a turn hides counts as the visible one does, unless its side has the fuller hair. */
export function findCoveredEars(
  { camera, project, body, regions, mirrorWeight }: CoverMeasurements,
  { asset, head: { positions } }: FittedPortrait,
): [boolean, boolean] {
  const balances = [0, 0];
  asset.earWeights.forEach((weight, vertex) => {
    if (weight < 255) return;
    const x = positions[3 * vertex];
    const point = project(x, positions[3 * vertex + 1], positions[3 * vertex + 2]);
    if (sampleGrid(body.lowerFace, point) > 0.5) return;
    balances[Number(x > 0)] +=
      sampleGrid(regions.cover, point) - HAIR.coveredEarRatio * sampleGrid(regions.exposed, point);
  });
  if (Math.abs(camera.yaw) > HAIR.mirrorYawRamp[0]) {
    const farIndex = Number(camera.yaw > 0);
    balances[farIndex] = mirrorWeight > 0 ? balances[1 - farIndex] : 1;
  }
  return [regions.isDraped || balances[0] > 0, regions.isDraped || balances[1] > 0];
}
