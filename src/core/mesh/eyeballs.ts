import type { EyeSide } from '../../types/animation';
import { getSection, type HeadAsset } from './headAsset';

export const EYE_SIDES = ['left', 'right'] as const;

/** The ending of the names of each side's targets. */
export const SIDE_SUFFIXES = { left: 'Left', right: 'Right' } as const;

export interface Sphere {
  x: number;
  y: number;
  z: number;
  radius: number;
}

/** Returns the start and the end of the vertices of one eyeball. Their normals are radial. */
export function getEyeballRange(asset: HeadAsset, side: EyeSide): [start: number, end: number] {
  const { vertexStart, vertexEnd } = getSection(asset, 'eyes');
  const middle = (vertexStart + vertexEnd) / 2;
  return side === 'left' ? [vertexStart, middle] : [middle, vertexEnd];
}

/** Returns the sphere on which the vertices of one eyeball lie in `positions`. */
export function measureEyeball(asset: HeadAsset, positions: Float32Array, side: EyeSide): Sphere {
  const [start, end] = getEyeballRange(asset, side);
  const [firstZ, lastZ] = [3 * start + 2, 3 * end - 1];
  const radius =
    (positions[firstZ] - positions[lastZ]) / (asset.normals[firstZ] - asset.normals[lastZ]);
  const [x, y, z] = [0, 1, 2].map(
    (axis) => positions[3 * start + axis] - radius * asset.normals[3 * start + axis],
  );
  return { x, y, z, radius };
}
