import { Vector3 } from 'three';
import { applyRamp, lerp } from '../../../src/core/math';
import type { HeadAsset } from '../../../src/core/mesh/headAsset';

const EAR_FOLDS = {
  /** In head space units: about the width of a fold. */
  radius: 0.085,
  /** Over the mean sine by which the nearby vertices rise above a vertex's tangent plane. */
  concavityRamp: [0, 0.34],
  ridgeOcclusion: 0.93,
  hollowOcclusion: 0.55,
} as const;

type Geometry = Pick<HeadAsset, 'positions' | 'normals' | 'earWeights' | 'occlusion'>;

/** Returns `occlusion` with the ears shaded by concavity. A frontal light leaves their folds flat. */
export function shadeEarFolds({ positions, normals, earWeights, occlusion }: Geometry): Uint8Array {
  const { radius, concavityRamp, ridgeOcclusion, hollowOcclusion } = EAR_FOLDS;
  const points = Array.from(earWeights, (_, vertex) =>
    new Vector3().fromArray(positions, vertex * 3),
  );
  return occlusion.map((value, vertex) => {
    if (earWeights[vertex] === 0) return value;
    const normal = new Vector3().fromArray(normals, vertex * 3);
    const rises = points
      .filter((point) => point.distanceTo(points[vertex]) < radius)
      .map((point) => Math.max(0, point.clone().sub(points[vertex]).normalize().dot(normal)));
    const concavity = applyRamp(
      concavityRamp,
      rises.reduce((sum, rise) => sum + rise) / rises.length,
    );
    return lerp(
      value,
      255 * lerp(ridgeOcclusion, hollowOcclusion, concavity),
      earWeights[vertex] / 255,
    );
  });
}
