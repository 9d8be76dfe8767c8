import { applyRamp, clamp, lerp } from '../../math';
import { HEAD_PART, listVertices, type HeadAsset } from '../../mesh/headAsset';
import { smoothProfile } from '../../raster/profile';
import { mirrorVectors, projectMesh } from '../camera/projectMesh';
import type { PortraitMasks } from '../parsing/parsedPhoto';
import type { FaceShape } from './faceShape';
import { SHAPE } from './shapeParameters';
import {
  advanceAlongRay,
  excludeEarRays,
  listRayDirections,
  measureHullRadii,
  sampleFan,
  sampleMaskInView,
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
  const { fixedRadius, offsetRange, minHairThickness, heightRamp, smoothingRadius } = SHAPE.skull;
  const vertices = listVertices(
    asset,
    (vertex) =>
      asset.parts[vertex] === HEAD_PART.skin &&
      asset.earWeights[vertex] === 0 &&
      asset.neckWeights[vertex] === 0,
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
    return clamp(offset, ...offsetRange);
  });
  const outlineOffsets = smoothProfile(
    smoothProfile(excludeEarRays(rawOffsets), smoothingRadius),
    smoothingRadius,
  );
  // The forehead and the occiput are on no outline, so they follow the crown's height.
  const crownOffset = sampleFan(outlineOffsets, 0, 1);
  const crownRadius = sampleFan(radii, 0, 1);
  const offsets = listRayDirections(1).map(
    ({ y }, index) => outlineOffsets[index] - crownOffset * y ** 3,
  );
  // A turned head shows its silhouette on one side of the forehead and on the other of the occiput.
  const sides = [positions, mirrorVectors(positions)].map(
    (side) => projectMesh(camera, side, asset.normals).viewPoints,
  );
  for (const vertex of vertices) {
    if (positions[vertex * 3 + 1] <= 0) continue;
    let [offsetSum, weightSum, maxWeight] = [0, Number.EPSILON, 0];
    for (let side = 0; side < 2; side++) {
      const [x, y] = [sides[side][vertex * 2], Math.max(0, sides[side][vertex * 2 + 1])];
      const ratio =
        (Math.sqrt(x * x + y * y) - fixedRadius) / (sampleFan(radii, x, y) - fixedRadius);
      const weight = clamp(ratio, 0, 1) ** 2 * (side === 0 ? 1 : symmetry);
      offsetSum += weight * sampleFan(offsets, x, y);
      weightSum += weight;
      maxWeight = Math.max(maxWeight, weight);
    }
    const [x, y, z] = [positions[vertex * 3], positions[vertex * 3 + 1], positions[vertex * 3 + 2]];
    const offset =
      (offsetSum / weightSum) *
      maxWeight *
      applyRamp(offsetSum < 0 ? SHAPE.skull.narrowingRamp : heightRamp, y);
    const growth = offset / Math.sqrt(x * x + y * y + z * z);
    // The outline of a turned head shows its length, which varies more than its width.
    const widthShare = lerp(1, SHAPE.skull.turnedWidthShare, growth > 0 ? symmetry : 0);
    positions[vertex * 3] *= 1 + growth * widthShare;
    positions[vertex * 3 + 1] =
      y * (1 + growth * widthShare) + crownOffset * (y / crownRadius) ** 2;
    positions[vertex * 3 + 2] *= 1 + growth;
  }
}
