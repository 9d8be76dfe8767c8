import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import {
  computeNeckShapeWeight,
  computeTorsoPositions,
  moveOntoNeck,
  type TorsoShape,
} from '../../mesh/torsoSurface';

/** Gives the neck and the torso in `positions` the measures of `shape`. */
export function shapeBody(asset: HeadAsset, positions: Float32Array, shape: TorsoShape): void {
  asset.parts.forEach((part, vertex) => {
    if (part !== HEAD_PART.skin || asset.torsoWeights[vertex] === 0) return;
    const offset = 3 * vertex;
    const genericY = asset.positions[offset + 1];
    const weight = computeNeckShapeWeight(genericY, asset.positions[offset + 2]);
    // A short face must not pull the end of the neck out of the torso.
    positions[offset + 1] += Math.min(0, genericY - positions[offset + 1]) * weight;
    moveOntoNeck(positions, offset, shape.neckRadius, weight);
  });
  positions.set(computeTorsoPositions(shape), 3 * asset.parts.indexOf(HEAD_PART.torso));
}
