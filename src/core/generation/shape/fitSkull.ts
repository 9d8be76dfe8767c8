import { applyRamp, clamp } from '../../math';
import { HEAD_PART, listVertices, type HeadAsset } from '../../mesh/headAsset';
import { smoothProfile } from '../../raster/profile';
import type { PortraitMasks } from '../parsing/parsedPhoto';
import type { FaceShape } from './faceShape';
import { SHAPE } from './shapeParameters';
import {
  advanceAlongRay,
  listRayDirections,
  measureHullRadii,
  sampleFan,
  sampleMaskInView,
  symmetrizeFan,
  traceMask,
} from './silhouetteRays';

const ORIGIN = { x: 0, y: 0 };

/**
 * Scales the skull in `positions` radially, so that it follows a bald outline, reaches the edge of
 * the forehead and stays inside hair or headwear. `viewPoints` is the projection of `positions`.
 */
export function fitSkull(
  asset: HeadAsset,
  positions: Float32Array,
  viewPoints: Float32Array,
  { camera, symmetry }: FaceShape,
  masks: PortraitMasks,
): void {
  const { fixedRadius, offsetRange, minHairThickness, heightRamp } = SHAPE.skull;
  const vertices = listVertices(
    asset,
    (vertex) => asset.parts[vertex] === HEAD_PART.skin && asset.earWeights[vertex] === 0,
  );
  const radii = measureHullRadii(viewPoints, vertices, ORIGIN, 1);
  const rawOffsets = listRayDirections(1).map((direction, index) => {
    const [outline, skinEdge] = [masks.person, masks.faceSkin].map((mask) =>
      traceMask(mask, camera, ORIGIN, direction, fixedRadius),
    );
    const outside = advanceAlongRay(ORIGIN, direction, outline + SHAPE.rays.maxGap);
    const isCropped = sampleMaskInView(masks.valid, camera, outside) < 0.5;
    const maxRadius = isCropped ? Infinity : Math.max(skinEdge, outline - minHairThickness);
    const offset = clamp(radii[index], skinEdge, maxRadius) - radii[index];
    return clamp(offset, ...offsetRange) * applyRamp(heightRamp, direction.y);
  });
  const offsets = smoothProfile(smoothProfile(symmetrizeFan(rawOffsets, symmetry), 4), 3);
  for (const vertex of vertices) {
    const [x, y] = [positions[vertex * 3], positions[vertex * 3 + 1]];
    const radius = Math.sqrt(x * x + y * y);
    if (y <= 0 || radius <= fixedRadius) continue;
    const ratio = (radius - fixedRadius) / (Math.max(radius, sampleFan(radii, x, y)) - fixedRadius);
    const scale = 1 + (sampleFan(offsets, x, y) * ratio * ratio) / radius;
    positions[vertex * 3] *= scale;
    positions[vertex * 3 + 1] *= scale;
    // The back of the crown follows, so that the skull stays round in profile.
    if (positions[vertex * 3 + 2] < 0) positions[vertex * 3 + 2] *= scale;
  }
}
