import { clamp } from '../../math';
import { computeNeckBaseY, computeNeckPoint, type TorsoShape } from '../../mesh/torsoSurface';
import { computeMean, smoothProfile } from '../../raster/profile';
import { computeQuantile } from '../../statistics';
import type { PhotoCamera } from '../camera/photoCamera';
import type { PortraitMasks } from '../parsing/parsedPhoto';
import { BODY_FIT } from './bodyParameters';
import { projectToBodyView, sampleViewMask } from './bodyView';

const { scanStep, collar: COLLAR } = BODY_FIT;

/** Returns the distance, at most `limit`, over which `sampleAt` stays above one half. */
function measureRun(sampleAt: (distance: number) => number, limit: number): number {
  let distance = 0;
  while (distance < limit && sampleAt(distance) > 0.5) distance += scanStep;
  return distance;
}

/** Measures the neck on the rows where both of its edges show; otherwise it suits the face. */
export function measureNeck(
  camera: PhotoCamera,
  { bodySkin, faceSkin }: PortraitMasks,
  faceHalfWidth: number,
): { radius: number; centerX: number } {
  const { typical, min, max } = BODY_FIT.neckRatio;
  const halfWidth = clamp(faceHalfWidth, ...BODY_FIT.faceHalfWidthRange);
  const rows = BODY_FIT.neckScanYs.flatMap((offsetY) => {
    const sampleAt = (mask: Float32Array, x: number): number =>
      sampleViewMask(camera, mask, x, BODY_FIT.pivotY + offsetY);
    const [right, left] = [-1, 1].map(
      (side) =>
        side *
        measureRun(
          (x) => sampleAt(bodySkin, side * x) + sampleAt(faceSkin, side * x),
          2 * halfWidth,
        ),
    );
    const radius = (left - right) / 2;
    const isNeck =
      Math.max(sampleAt(bodySkin, right + 3 * scanStep), sampleAt(bodySkin, left - 3 * scanStep)) >
        0.5 &&
      radius > halfWidth / 2 &&
      radius < halfWidth;
    return isNeck ? [{ radius, centerX: (left + right) / 2 }] : [];
  });
  if (rows.length === 0) return { radius: typical * halfWidth, centerX: 0 };
  const [radius, centerX] = (['radius', 'centerX'] as const).map((name) =>
    computeQuantile(
      rows.map((row) => row[name]),
      0.5,
    ),
  );
  return { radius: clamp(radius, min * halfWidth, max * halfWidth), centerX };
}

/** Returns the turn that puts the lowest point of the neckline on the body's midline. */
export function measureBodyYaw(
  camera: PhotoCamera,
  { neckRadius, lift }: TorsoShape,
  masks: PortraitMasks,
  headYaw: number,
): number {
  const { necklineDepth, maxYawSine, headYawShare } = BODY_FIT;
  const expectedX = necklineDepth * Math.sin(headYawShare * headYaw);
  const topY = computeNeckBaseY(lift, 0);
  const columns: { x: number; depth: number; isClosed: boolean }[] = [];
  for (let x = -neckRadius; x <= neckRadius; x += scanStep) {
    const sampleAt = (mask: Float32Array, distance: number): number =>
      sampleViewMask(camera, mask, x, topY - distance);
    const depth = measureRun(
      (distance) => sampleAt(masks.bodySkin, distance) + sampleAt(masks.faceSkin, distance),
      BODY_FIT.maxNecklineDrop,
    );
    const isClosed =
      sampleAt(masks.clothes, depth + 2 * scanStep) > 0.5 &&
      sampleAt(masks.bodySkin, depth - 2 * scanStep) > 0.5;
    columns.push({ x, depth, isClosed });
  }
  const minDepth = Math.max(...columns.map(({ depth }) => depth)) - BODY_FIT.necklineHeight;
  let [moment, totalWeight] = [0, 0];
  for (const { x, depth, isClosed } of columns) {
    const weight = Math.max(0, depth - minDepth);
    totalWeight += weight;
    // Where the chin, hair or the picture's edge ends the skin, the column votes for a typical turn.
    moment += (isClosed ? x : expectedX) * weight;
  }
  return Math.asin(clamp(moment / totalWeight / necklineDepth, -maxYawSine, maxYawSine));
}

type Collar = Pick<TorsoShape, 'collarHeights' | 'collarThickness'>;

/** Returns true if the chin or a beard reaches the clothes, and so hides the collar. */
function isThroatHidden(camera: PhotoCamera, { clothes, faceSkin }: PortraitMasks): boolean {
  const chinY =
    COLLAR.maxY -
    measureRun(
      (drop) => sampleViewMask(camera, faceSkin, 0, COLLAR.maxY - drop),
      BODY_FIT.maxNecklineDrop,
    );
  return sampleViewMask(camera, clothes, 0, chinY - 2 * scanStep) > 0.5;
}

/** Measures how far cloth rises around the neck, and how far it stands off at the sides. */
export function measureCollar(
  camera: PhotoCamera,
  shape: TorsoShape,
  masks: PortraitMasks,
): Collar {
  const sampleAt = (mask: Float32Array, azimuth: number, height: number, distance = 0): number => {
    const offset = distance + COLLAR.sideOffset * Math.sin(azimuth) ** 2;
    const { x, y } = projectToBodyView(
      camera,
      computeNeckPoint(shape, azimuth, height - COLLAR.hemHeight, offset),
    );
    return sampleViewMask(camera, mask, x, y);
  };
  const uprightLift = Math.min(shape.lift, BODY_FIT.postureLimits.lift[1]);
  const measureHeight = (azimuth: number): number =>
    measureRun(
      (height) => sampleAt(masks.clothes, azimuth, height),
      Math.min(COLLAR.maxHeight, COLLAR.maxY - computeNeckBaseY(uprightLift, Math.cos(azimuth))),
    );
  const hiddenHeight = isThroatHidden(camera, masks) ? COLLAR.hiddenHeight : 0;
  const maxRise = COLLAR.maxRise - COLLAR.riseLossPerLift * uprightLift;
  // Each half runs from the throat to one side.
  const [right, left] = [-1, 1].map((side) => {
    const heights = Array.from({ length: COLLAR.sampleCount }, (_, index) => {
      const azimuth = (side * index * Math.PI) / (2 * (COLLAR.sampleCount - 1));
      const height = measureHeight(azimuth);
      if (
        height > 0 ||
        COLLAR.skinProbes.some((probe) => sampleAt(masks.bodySkin, azimuth, probe) > 0.5)
      )
        return height;
      // Where the face or hair hides the collar, it is like the other half.
      return Math.max(hiddenHeight, measureHeight(-azimuth));
    });
    // No collar is lower at the side of the neck than nearer the throat.
    return heights.map((_, index) =>
      Math.min(Math.max(...heights.slice(0, index + 1)), heights[1] + maxRise),
    );
  });
  // The runs start below the neck's base, by which only a hem gains.
  const collarHeights = smoothProfile([...right.slice(1).reverse(), ...left], 1).map((run) =>
    clamp(run - COLLAR.hemHeight, Math.min(run, COLLAR.hemHeight), run),
  );
  const height = Math.max(...collarHeights);
  const { min, max } = COLLAR.thickness;
  const thicknesses = [-Math.PI / 2, Math.PI / 2].map((azimuth) =>
    measureRun(
      (distance) =>
        sampleAt(masks.clothes, azimuth, COLLAR.thicknessHeightShare * height, distance),
      max,
    ),
  );
  return {
    collarHeights,
    collarThickness: Math.min(min + computeMean(thicknesses), max, COLLAR.thicknessRatio * height),
  };
}
