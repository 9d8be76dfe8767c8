import type { Point } from '../../../types/layout';
import { applyRamp, clamp, lerp } from '../../math';
import { JOINT_PIVOTS } from '../../mesh/skinning';
import { computeShoulderLine, GENERIC_TORSO_SHAPE, type TorsoShape } from '../../mesh/torsoSurface';
import { mapViewToPhoto, projectToView, type PhotoCamera } from '../camera/photoCamera';
import type { PortraitMasks } from '../parsing/parsedPhoto';
import { CONTROL, getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import { BODY_FIT } from './bodyParameters';
import { sampleViewMask } from './bodyView';
import { measureBodyYaw, measureCollar, measureNeck } from './measureNeck';

export interface FittedBody {
  /** Maps body view space to the photo. Its `yaw` is the body's own. */
  camera: PhotoCamera;
  /** The body in the photographed posture, which locates its texture. */
  photoShape: TorsoShape;
  /** The upright body of the portrait. */
  shape: TorsoShape;
}

/** Differences from an average body under the head. */
type Posture = Record<keyof typeof BODY_FIT.deviations, number>;

const POSTURE_NAMES = Object.keys(BODY_FIT.deviations) as (keyof Posture)[];

/** Returns the camera of a body that hangs straight below the head of `camera`. */
function createUprightCamera(camera: PhotoCamera): PhotoCamera {
  const [x, y, z] = JOINT_PIVOTS.head;
  const pivot = projectToView(camera, { x, y, z });
  const origin = mapViewToPhoto(camera, { x: pivot.x, y: pivot.y - y });
  return { ...camera, origin, yaw: 0, pitch: 0, perspective: 0 };
}

function moveCamera(camera: PhotoCamera, offsetX: number, roll: number): PhotoCamera {
  const [sine, cosine] = [Math.sin(roll), Math.cos(roll)];
  const { pivotY } = BODY_FIT;
  const { x, y } = camera.axisX;
  return {
    ...camera,
    origin: mapViewToPhoto(camera, { x: offsetX + pivotY * sine, y: pivotY * (1 - cosine) }),
    axisX: { x: x * cosine + y * sine, y: y * cosine - x * sine },
  };
}

function createShape(neckRadius: number, { widthScale, lift, armLift }: Posture): TorsoShape {
  return {
    ...GENERIC_TORSO_SHAPE,
    neckRadius,
    widthScale: Math.min(1, neckRadius * BODY_FIT.widthPerNeckRadius) + widthScale,
    lift,
    armLift,
  };
}

/** A point relative to the pivot, with a `weight` that is positive on the body and negative on the background. */
interface OutlineSample extends Point {
  weight: number;
}

/** Samples the masks beside the neck. Hair, the face and what lies outside the picture are neutral. */
function sampleShoulders(camera: PhotoCamera, masks: PortraitMasks): OutlineSample[] {
  const { spacing, neckRamp, maxX, minY, maxY } = BODY_FIT.samples;
  const samples: OutlineSample[] = [];
  for (let y = minY; y < maxY; y += spacing) {
    for (let x = -maxX; x < maxX; x += spacing) {
      const sampleAt = (mask: Float32Array): number =>
        sampleViewMask(camera, mask, x, y + BODY_FIT.pivotY);
      const evidence =
        sampleAt(masks.clothes) +
        sampleAt(masks.bodySkin) * Number(y < 0) +
        sampleAt(masks.person) -
        sampleAt(masks.valid);
      const weight = evidence * applyRamp(neckRamp, Math.abs(x)) * spacing ** 2;
      if (Math.abs(evidence) > 0.2 && weight !== 0) samples.push({ x, y, weight });
    }
  }
  return samples;
}

/** Returns the area of body minus the area of background that the shoulder line of `posture` encloses. */
function measureOverlap(
  samples: OutlineSample[],
  shape: TorsoShape,
  { offsetX, roll }: Posture,
): number {
  // In axes turned by 45°, the shoulder and the arm are one function with a bounded slope.
  const line = computeShoulderLine(shape);
  const alongs = line.map(([x, y]) => x - y);
  const acrosses = line.map(([x, y]) => x + y);
  const [sine, cosine] = [Math.sin(roll), Math.cos(roll)];
  let overlap = 0;
  for (const sample of samples) {
    const x = Math.abs((sample.x - offsetX) * cosine + sample.y * sine);
    const y = sample.y * cosine - (sample.x - offsetX) * sine + BODY_FIT.pivotY;
    let end = 1;
    while (end < line.length - 1 && alongs[end] < x - y) end++;
    const ratio = (x - y - alongs[end - 1]) / (alongs[end] - alongs[end - 1]);
    const inset = lerp(acrosses[end - 1], acrosses[end], ratio) - x - y;
    overlap += sample.weight * clamp(0.5 + inset / BODY_FIT.samples.edgeWidth, 0, 1);
  }
  return overlap;
}

/** Minimises `computeCost` plus the prior by pattern search. */
function searchPosture(computeCost: (posture: Posture) => number): Posture {
  const { deviations, priorWeight, searchSteps } = BODY_FIT;
  const computeTotal = (posture: Posture): number =>
    POSTURE_NAMES.reduce(
      (sum, name) => sum + priorWeight * (posture[name] / deviations[name]) ** 2,
      computeCost(posture),
    );
  let best: Posture = { offsetX: 0, roll: 0, widthScale: 0, lift: 0, armLift: 0 };
  let minCost = computeTotal(best);
  for (const step of searchSteps) {
    for (let previous = null; previous !== best;) {
      const start: Posture = (previous = best);
      for (const name of POSTURE_NAMES) {
        for (const sign of [-1, 1]) {
          const candidate = { ...start, [name]: start[name] + sign * step * deviations[name] };
          const cost = computeTotal(candidate);
          if (cost < minCost) [best, minCost] = [candidate, cost];
        }
      }
    }
  }
  return best;
}

/** Fits the neck, the shoulder line and the collar to the photo. */
export function fitBody(face: FaceShape, masks: PortraitMasks): FittedBody {
  const contourXs = getGroupControls(face.targets, 'contour').map(({ x }) => x);
  const upright = createUprightCamera(face.camera);
  const neck = measureNeck(upright, masks, (Math.max(...contourXs) - Math.min(...contourXs)) / 2);
  const centered = moveCamera(upright, neck.centerX, 0);
  const samples = sampleShoulders(centered, masks);
  const posture = searchPosture(
    (candidate) => -measureOverlap(samples, createShape(neck.radius, candidate), candidate),
  );
  const posed = createShape(neck.radius, {
    ...posture,
    lift: clamp(posture.lift, ...BODY_FIT.photoLiftRange),
  });
  const level = moveCamera(centered, posture.offsetX, posture.roll);
  const camera = { ...level, yaw: measureBodyYaw(level, posed, masks, face.camera.yaw) };
  const photoShape = { ...posed, ...measureCollar(camera, posed, masks) };
  // A neck wider than the jaw would stand out in a corner below it.
  const jawHalfWidth = Math.abs(face.targets[CONTROL.jawL].x - face.targets[CONTROL.jawR].x) / 2;
  const shape = {
    ...photoShape,
    neckRadius: clamp(jawHalfWidth, BODY_FIT.minNeckRadius, neck.radius),
  };
  // A turn makes one half of a collar look higher, and a far shoulder look like a collar.
  shape.collarHeights = shape.collarHeights.map((height, index, heights) => {
    const mirrorHeight = heights[heights.length - 1 - index];
    return Math.min(2 * height, 2 * mirrorHeight, (height + mirrorHeight) / 2);
  });
  for (const name of ['widthScale', 'lift', 'armLift'] as const) {
    const [min, max] = BODY_FIT.postureLimits[name];
    shape[name] = clamp(shape[name], min, max);
  }
  return { camera, photoShape, shape };
}
