import { lerp, smoothstep } from '../math';
import type { FaceMesh } from './faceMesh';
import { HEAD_PART, type HeadAsset } from './headAsset';

/** A covered ear is scaled along X by this factor, which puts it inside the skull. */
const TUCKED_EAR_SCALE = 0.7;

/** Returns 1 on the part of the generic face that headwear leaves free. */
function computeOpenFaceWeight(y: number, z: number): number {
  return smoothstep(0.3, 0.65, z) * smoothstep(0.55, 0.25, y);
}

/**
 * Returns the head as it is drawn under the person's own hair and headwear. Covered ears cannot
 * pierce the cover, and under headwear only the face differs between `asset` and `faceMesh`, so that
 * Switch never bares the head.
 */
export function fitHeadUnderCover(
  asset: HeadAsset,
  faceMesh: FaceMesh,
): { asset: HeadAsset; faceMesh: FaceMesh } {
  const { hasHeadwear, coveredEars } = faceMesh;
  if (!hasHeadwear && !coveredEars.includes(true)) return { asset, faceMesh };
  const positions = faceMesh.positions.slice();
  const genericPositions = asset.positions.slice();
  asset.parts.forEach((part, vertex) => {
    const offset = 3 * vertex;
    if (coveredEars[Number(positions[offset] > 0)]) {
      positions[offset] *= lerp(1, TUCKED_EAR_SCALE, asset.earWeights[vertex] / 255);
    }
    if (!hasHeadwear || (part !== HEAD_PART.skin && part !== HEAD_PART.torso)) return;
    const weight =
      part === HEAD_PART.skin
        ? computeOpenFaceWeight(genericPositions[offset + 1], genericPositions[offset + 2])
        : 0;
    for (let index = offset; index < offset + 3; index++) {
      genericPositions[index] = lerp(positions[index], genericPositions[index], weight);
    }
  });
  return { asset: { ...asset, positions: genericPositions }, faceMesh: { ...faceMesh, positions } };
}
