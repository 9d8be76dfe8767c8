import { applyRamp } from '../../math';
import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import {
  computeLift,
  computeNeckShapeWeight,
  computeTorsoPositions,
  getNeckCenterZ,
  moveOntoNeck,
  type TorsoShape,
} from '../../mesh/torsoSurface';
import { measureJawDistance } from '../shape/jawline';
import { BODY_FIT } from './bodyParameters';

/** Returns the cosine of the azimuth about the neck's axis of the XYZ point at `offset`. */
export function measureNeckCosine(positions: Float32Array, offset: number): number {
  const z = positions[offset + 2] - getNeckCenterZ(positions[offset + 1]);
  return z / Math.hypot(positions[offset], z);
}

/** Gives the neck and the torso in `positions` the measures of `shape`. */
export function shapeBody(asset: HeadAsset, positions: Float32Array, shape: TorsoShape): void {
  asset.parts.forEach((part, vertex) => {
    if (part !== HEAD_PART.skin || asset.neckWeights[vertex] + asset.torsoWeights[vertex] === 0)
      return;
    const offset = 3 * vertex;
    const genericY = asset.positions[offset + 1];
    // The end of the neck follows the torso, whatever the length of the face.
    const y = genericY + computeLift(shape.lift, measureNeckCosine(asset.positions, offset));
    positions[offset + 1] += ((y - positions[offset + 1]) * asset.torsoWeights[vertex]) / 255;
    // The warp of a narrow jaw would pinch the neck behind it, which would then bulge further down.
    const genericZ = asset.positions[offset + 2];
    const { jawRamp, heightRamp, depthRamp, napeRamp } = BODY_FIT.upperNeck;
    const weight = Math.max(
      computeNeckShapeWeight(genericY, genericZ),
      applyRamp(jawRamp, measureJawDistance(genericY, genericZ)) *
        applyRamp(heightRamp, genericY) *
        applyRamp(depthRamp, genericZ) *
        applyRamp(napeRamp, genericZ),
    );
    moveOntoNeck(positions, offset, shape.neckRadius, weight);
  });
  positions.set(computeTorsoPositions(shape), 3 * asset.parts.indexOf(HEAD_PART.torso));
}
