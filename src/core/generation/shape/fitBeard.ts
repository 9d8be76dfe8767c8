import type { Point } from '../../../types/layout';
import { applyRamp, clamp, lerp } from '../../math';
import { HEAD_PART, listVertices, type HeadAsset } from '../../mesh/headAsset';
import { measurePatch } from '../../raster/image';
import { smoothProfile } from '../../raster/profile';
import { computeQuantile } from '../../statistics';
import { mapViewToPhoto, projectToView } from '../camera/photoCamera';
import { sampleMask, type ParsedPhoto, type PortraitMasks } from '../parsing/parsedPhoto';
import { CONTROL } from './controls';
import type { FaceShape } from './faceShape';
import { SHAPE } from './shapeParameters';
import {
  listRayDirections,
  measureHullRadii,
  sampleFan,
  symmetrizeFan,
  traceMask,
} from './silhouetteRays';

/** Positions of the samples along and across the line between two controls. */
const SAMPLE_RATIOS = [0.5, 0.6, 0.7, 0.8, 0.9];
const SAMPLE_OFFSETS = [-0.12, -0.08, -0.04, 0, 0.04, 0.08, 0.12];

function listSamples(start: Point, end: Point): Point[] {
  return SAMPLE_RATIOS.flatMap((ratio) =>
    SAMPLE_OFFSETS.map((offset) => ({
      x: lerp(start.x, end.x, ratio) + offset,
      y: lerp(start.y, end.y, ratio),
    })),
  );
}

/** Returns 1 if the chin is much darker or coarser than the cheeks, and 0 if it is like them. */
export function estimateBeardWeight(
  { photo, masks }: ParsedPhoto,
  { camera, viewPoints }: FaceShape,
): number {
  const listCheekSamples = (eyelid: Point): Point[] =>
    listSamples(eyelid, { x: eyelid.x, y: viewPoints[CONTROL.noseTip].y });
  const [chin, cheeks] = [
    listSamples(viewPoints[CONTROL.lowerLip], viewPoints[CONTROL.chin]),
    [viewPoints[CONTROL.lowerEyelidL], viewPoints[CONTROL.lowerEyelidR]].flatMap(listCheekSamples),
  ].map((samples) =>
    samples
      .map((sample) => mapViewToPhoto(camera, sample))
      .filter(({ x, y }) => sampleMask(masks.faceSkin, x, y) + sampleMask(masks.hair, x, y) > 0.5)
      .map(({ x, y }) => measurePatch(photo, x, y)),
  );
  if (chin.length === 0 || cheeks.length === 0) return 0;
  const getMedian = (patches: typeof chin, key: 'luma' | 'contrast'): number =>
    computeQuantile(
      patches.map((patch) => patch[key]),
      0.5,
    );
  return Math.max(
    applyRamp(
      SHAPE.beard.darknessRamp,
      (getMedian(chin, 'luma') + 1) / (getMedian(cheeks, 'luma') + 1),
    ),
    applyRamp(SHAPE.beard.contrastRamp, getMedian(chin, 'contrast')),
    applyRamp(
      SHAPE.beard.excessContrastRamp,
      getMedian(chin, 'contrast') - getMedian(cheeks, 'contrast'),
    ),
  );
}

/**
 * Extends the jaw in `positions` to the beard's outline. The beard is thus the jaw's own surface, and
 * every morph target moves it. `viewPoints` is the projection of `positions`.
 */
export function fitBeard(
  asset: HeadAsset,
  positions: Float32Array,
  viewPoints: Float32Array,
  { camera, symmetry }: FaceShape,
  masks: PortraitMasks,
  beardWeight: number,
): void {
  const { center, maxLength, heightRamp, radiusRamp, depthRamp, undersideRamp } = SHAPE.beard;
  const vertices = listVertices(
    asset,
    (vertex) => asset.parts[vertex] === HEAD_PART.skin && asset.earWeights[vertex] === 0,
  );
  const jawVertices = vertices.filter((vertex) => asset.neckWeights[vertex] < 128);
  const origin = projectToView(camera, center);
  const viewRadii = measureHullRadii(viewPoints, jawVertices, origin, -1);
  const rawLengths = listRayDirections(-1).map((direction, index) => {
    const radius = viewRadii[index];
    const length = traceMask(masks.faceSkin, camera, origin, direction, radius) - radius;
    return beardWeight * clamp(length, 0, lerp(maxLength.side, maxLength.chin, direction.y ** 6));
  });
  // Skin that extends one side only is more often a neighbour's face or a hand.
  const limitedLengths = rawLengths.map((length, index) =>
    Math.min(length, SHAPE.beard.maxSideRatio * rawLengths[SHAPE.rays.count - index]),
  );
  const lengths = smoothProfile(symmetrizeFan(limitedLengths, symmetry), 2);

  const frontalPoints = positions.filter((_, offset) => offset % 3 < 2);
  const jawRadii = measureHullRadii(frontalPoints, jawVertices, center, -1);
  for (const vertex of vertices) {
    const x = positions[vertex * 3] - center.x;
    const y = positions[vertex * 3 + 1] - center.y;
    const z = positions[vertex * 3 + 2];
    const radius = Math.sqrt(x * x + y * y) + Number.EPSILON;
    const fanY = Math.min(y, 0);
    const length =
      sampleFan(lengths, x, fanY) *
      applyRamp(heightRamp, y / radius) *
      applyRamp(radiusRamp, radius / sampleFan(jawRadii, x, fanY)) *
      lerp(applyRamp(depthRamp, z), applyRamp(undersideRamp, z), (y / radius) ** 2) *
      (1 - asset.torsoWeights[vertex] / 255);
    positions[vertex * 3] += (length * x) / radius;
    positions[vertex * 3 + 1] += (length * y) / radius;
    positions[vertex * 3 + 2] +=
      SHAPE.beard.maxAdvance *
      Math.tanh((length * SHAPE.beard.advancePerLength) / SHAPE.beard.maxAdvance);
  }
}
