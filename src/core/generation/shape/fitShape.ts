import type { HeadAsset } from '../../mesh/headAsset';
import { computeVertexNormals } from '../../mesh/normals';
import { GENERIC_TORSO_SHAPE } from '../../mesh/torsoSurface';
import { shapeBody } from '../body/shapeBody';
import type { Silhouette } from '../parsing/silhouette';
import { projectSurface, type ProjectedSurface } from '../texture/projection';
import { computeViewOffsets, deformHead, type DeformedHead } from './deformHead';
import type { FaceShape } from './faceShape';
import { fitEars } from './fitEars';

export type FittedHead = DeformedHead & ProjectedSurface;

/** Returns the generic head deformed to the outlines and the silhouette. */
export function fitShape(
  asset: HeadAsset,
  shape: FaceShape,
  silhouette: Silhouette | null,
): FittedHead {
  const deformed = deformHead(asset, shape);
  const { positions } = deformed;
  const viewOffsets = computeViewOffsets(asset, shape, positions);
  shapeBody(asset, positions, GENERIC_TORSO_SHAPE);
  if (silhouette) fitEars(asset, positions, silhouette, shape.symmetry);
  const normals = computeVertexNormals(positions, asset.indices, asset.weldIndices);
  return { ...deformed, ...projectSurface(positions, normals, shape.camera, viewOffsets) };
}
