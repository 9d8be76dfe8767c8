import type { HeadAsset } from '../../mesh/headAsset';
import { computeVertexNormals } from '../../mesh/normals';
import { fitBody, type FittedBody } from '../body/fitBody';
import { shapeBody } from '../body/shapeBody';
import { projectMesh, type MeshProjection } from '../camera/projectMesh';
import type { ParsedPhoto } from '../parsing/parsedPhoto';
import { deformHead, type DeformedHead } from './deformHead';
import type { FaceShape } from './faceShape';
import { estimateBeardWeight, fitBeard } from './fitBeard';
import { fitEars } from './fitEars';
import { fitSkull } from './fitSkull';
import { isFaceSegmented } from './silhouetteRays';
import { computeViewOffsets } from './viewOffsets';

export interface FittedHead extends DeformedHead, MeshProjection {
  normals: Float32Array;
  /** 0 for a shaven chin and 1 for a bearded one. */
  beardWeight: number;
  /** The sign of X of each ear that the photo shows. */
  visibleEarSides: number[];
  body: FittedBody;
}

/** Returns the generic head deformed to the outlines and the silhouette. */
export function fitShape(asset: HeadAsset, shape: FaceShape, parsed: ParsedPhoto): FittedHead {
  const deformed = deformHead(asset, shape);
  const { positions } = deformed;
  const viewOffsets = computeViewOffsets(asset, shape, positions);
  const beardWeight = estimateBeardWeight(parsed, shape);
  let visibleEarSides: number[] = [];
  if (isFaceSegmented(parsed.masks, shape)) {
    const { viewPoints } = projectMesh(shape.camera, positions, asset.normals, viewOffsets);
    fitSkull(asset, positions, viewPoints, shape, parsed.masks);
    visibleEarSides = fitEars(asset, positions, viewOffsets, shape, parsed.masks);
    fitBeard(asset, positions, viewPoints, shape, parsed, beardWeight);
  }
  const body = fitBody(shape, parsed.masks);
  shapeBody(asset, positions, body.shape);
  const normals = computeVertexNormals(positions, asset.indices, asset.weldIndices);
  return {
    ...deformed,
    beardWeight,
    visibleEarSides,
    body,
    normals,
    ...projectMesh(shape.camera, positions, normals, viewOffsets),
  };
}
