import type { IUniform } from 'three';
import type { HeadAsset } from '../../core/mesh/headAsset';
import type { Pose } from '../../types/animation';
import type { MorphTable } from '../morphTable';

/** The shape and the morph targets of one head. */
export interface HeadRig {
  asset: HeadAsset;
  positions: Float32Array;
  morphDeltas: Float32Array;
  morphTable: MorphTable;
  /** See `FaceMesh`. */
  photoSmileWeight: number;
  hasOwnTeeth: boolean;
}

/** The uniforms of one part of the head's shader. */
export interface FeatureShading {
  uniforms: Record<string, IUniform>;
  /** `weights` are those of `pose` after `resolveCorrectives`. */
  applyPose(pose: Pose, weights: Float32Array): void;
}
