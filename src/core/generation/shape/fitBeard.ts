import type { Point } from '../../../types/layout';
import { applyRamp, clamp, lerp } from '../../math';
import { HEAD_PART, listVertices, type HeadAsset } from '../../mesh/headAsset';
import { measurePatch } from '../../raster/image';
import { smoothProfile } from '../../raster/profile';
import { computeQuantile } from '../../statistics';
import { mapViewToPhoto, projectToView, type PhotoCamera } from '../camera/photoCamera';
import { sampleMask, type ParsedPhoto } from '../parsing/parsedPhoto';
import { CONTROL } from './controls';
import type { FaceShape } from './faceShape';
import { SHAPE } from './shapeParameters';
import {
  advanceAlongRay,
  excludeEarRays,
  listRayDirections,
  measureHullRadii,
  sampleFan,
  symmetrizeFan,
  traceMask,
} from './silhouetteRays';

type Surface = ReturnType<typeof measurePatch>;

/** Returns the median luma and contrast of the face at `ratios` of the way from `start` to `end`. */
function measureSurface(
  { photo, masks }: ParsedPhoto,
  camera: PhotoCamera,
  lines: [start: Point, end: Point][],
  ratios: readonly number[],
  offsets: readonly number[] = SHAPE.beard.samples.offsets,
): Surface | null {
  const patches = lines
    .flatMap(([start, end]) =>
      ratios.map((ratio) => ({ x: lerp(start.x, end.x, ratio), y: lerp(start.y, end.y, ratio) })),
    )
    .flatMap(({ x, y }) => offsets.map((offset) => mapViewToPhoto(camera, { x: x + offset, y })))
    .filter(({ x, y }) => sampleMask(masks.faceSkin, x, y) + sampleMask(masks.hair, x, y) > 0.5)
    .map(({ x, y }) => measurePatch(photo, x, y));
  if (patches.length === 0) return null;
  return {
    luma:
      computeQuantile(
        patches.map(({ luma }) => luma),
        0.5,
      ) + 1,
    contrast: computeQuantile(
      patches.map(({ contrast }) => contrast),
      0.5,
    ),
  };
}

function measureCheeks(parsed: ParsedPhoto, { camera, viewPoints }: FaceShape): Surface | null {
  const lines = [CONTROL.lowerEyelidL, CONTROL.lowerEyelidR].map((index): [Point, Point] => [
    viewPoints[index],
    { x: viewPoints[index].x, y: viewPoints[CONTROL.noseTip].y },
  ]);
  return measureSurface(parsed, camera, lines, SHAPE.beard.samples.ratios);
}

/** Returns 1 if `surface` is much darker or coarser than `cheeks`, and 0 if it is like them. */
function rateBeard(surface: Surface, cheeks: Surface): number {
  const { darknessRamp, shadowContrastRamp, contrastRamp, excessContrastRamp } = SHAPE.beard;
  return Math.max(
    applyRamp(darknessRamp, surface.luma / cheeks.luma) *
      applyRamp(
        shadowContrastRamp,
        (surface.contrast + Number.EPSILON) / (cheeks.contrast + Number.EPSILON),
      ),
    applyRamp(contrastRamp, surface.contrast),
    applyRamp(excessContrastRamp, surface.contrast - cheeks.contrast),
  );
}

/** Returns 0 for a shaven chin and 1 for a bearded one. */
export function estimateBeardWeight(parsed: ParsedPhoto, shape: FaceShape): number {
  const { camera, viewPoints } = shape;
  const { samples, darknessRamp, excessContrastRamp } = SHAPE.beard;
  const cheeks = measureCheeks(parsed, shape);
  const [chin, chinEdge] = [samples.ratios, samples.edgeRatios].map((ratios) =>
    measureSurface(
      parsed,
      camera,
      [[viewPoints[CONTROL.lowerLip], viewPoints[CONTROL.chin]]],
      ratios,
    ),
  );
  if (!chin || !cheeks) return 0;
  // The chin's edge is often in shadow, so there darkness alone is no evidence.
  const edgeWeight = chinEdge
    ? applyRamp(darknessRamp, chinEdge.luma / cheeks.luma) *
      applyRamp(excessContrastRamp, chinEdge.contrast - cheeks.contrast)
    : 0;
  return Math.max(edgeWeight, rateBeard(chin, cheeks));
}

/** Returns the fan `lengths` without the notches that an occluder cuts into a beard. */
function fillNotches(lengths: number[], jawRadii: number[]): number[] {
  const points = listRayDirections(-1).flatMap(({ x, y }, index) =>
    [x, y].map((value) => value * (jawRadii[index] + lengths[index])),
  );
  return measureHullRadii(Float32Array.from(points), [...lengths.keys()], { x: 0, y: 0 }, -1).map(
    (radius, index) => Math.max(0, radius - jawRadii[index]),
  );
}

/** Returns the fan `lengths` without the corners that a turn or an occluder adds to a beard. */
function roundOutline(lengths: number[], jawRadii: number[]): number[] {
  const directions = listRayDirections(-1);
  const [halfWidth, height] = (['x', 'y'] as const).map((axis) =>
    Math.max(
      ...directions.map((ray, index) => Math.abs(ray[axis]) * (jawRadii[index] + lengths[index])),
    ),
  );
  const exponent = SHAPE.beard.maxSquareness;
  return directions.map(({ x, y }, index) => {
    const maxRadius =
      (Math.abs(x / halfWidth) ** exponent + Math.abs(y / height) ** exponent) ** (-1 / exponent);
    return clamp(maxRadius - jawRadii[index], 0, lengths[index]);
  });
}

/**
 * Extends the jaw in `positions` to the beard's outline. The beard is thus the jaw's own surface, and
 * every morph target moves it. `viewPoints` is the projection of `positions`.
 */
export function fitBeard(
  asset: HeadAsset,
  positions: Float32Array,
  viewPoints: Float32Array,
  shape: FaceShape,
  parsed: ParsedPhoto,
  beardWeight: number,
): void {
  const cheeks = beardWeight > 0 && measureCheeks(parsed, shape);
  if (!cheeks) return;
  const { camera, symmetry } = shape;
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
    const length = Math.min(
      traceMask(parsed.masks.faceSkin, camera, origin, direction, radius) - radius,
      lerp(maxLength.side, maxLength.chin, direction.y ** 6),
    );
    // The near cheek of a turned head, and a face behind the far one, have the beard's class too.
    const [start, end] = [radius, radius + length].map((distance) =>
      advanceAlongRay(origin, direction, distance),
    );
    const surface = measureSurface(
      parsed,
      camera,
      [[start, end]],
      SHAPE.beard.samples.rayRatios,
      [0],
    );
    return surface ? beardWeight * rateBeard(surface, cheeks) * length : 0;
  });
  // Skin that extends one side only is more often a neighbour's face or a hand.
  const maxSideRatio = camera.yaw === 0 ? SHAPE.beard.maxSideRatio : 1;
  const limitedLengths = rawLengths.map((length, index) =>
    Math.min(length, maxSideRatio * rawLengths[SHAPE.rays.count - index]),
  );
  const frontalPoints = positions.filter((_, offset) => offset % 3 < 2);
  const jawRadii = measureHullRadii(frontalPoints, jawVertices, center, -1);
  const lengths = smoothProfile(
    roundOutline(
      fillNotches(symmetrizeFan(excludeEarRays(limitedLengths), symmetry), jawRadii),
      jawRadii,
    ),
    2,
  );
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
