import { clamp } from '../../math';
import { JOINT_PIVOTS } from '../../mesh/skinning';
import { computeShoulderLine, GENERIC_TORSO_SHAPE, type TorsoShape } from '../../mesh/torsoSurface';
import { mapViewToPhoto, projectToView, type PhotoCamera } from '../camera/photoCamera';
import type { PortraitMasks } from '../parsing/parsedPhoto';
import { getGroupControls } from '../shape/controls';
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
  return { ...GENERIC_TORSO_SHAPE, neckRadius, widthScale: 1 + widthScale, lift, armLift };
}

/** Counts background inside the shoulder line and body outside it. Hair and the face are neutral. */
function countMismatches(camera: PhotoCamera, shape: TorsoShape, masks: PortraitMasks): number {
  const line = computeShoulderLine(shape);
  let count = 0;
  for (let index = 1; index < line.length; index++) {
    const [x, y] = line[index];
    const [tangentX, tangentY] = [x - line[index - 1][0], y - line[index - 1][1]];
    const length = Math.hypot(tangentX, tangentY);
    for (const side of [-1, 1]) {
      const sampleAt = (mask: Float32Array, distance: number): number =>
        sampleViewMask(
          camera,
          mask,
          side * (x - (distance * tangentY) / length),
          y + (distance * tangentX) / length,
        );
      for (const distance of BODY_FIT.outlineProbes) {
        count += sampleAt(masks.valid, -distance) - sampleAt(masks.person, -distance);
        // A collar or a hood rises above the shoulders beside the neck.
        if (index > 2)
          count += sampleAt(masks.clothes, distance) + sampleAt(masks.bodySkin, distance);
      }
    }
  }
  return count;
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
  const createCamera = ({ offsetX, roll }: Posture): PhotoCamera =>
    moveCamera(upright, neck.centerX + offsetX, roll);
  const posture = searchPosture((candidate) =>
    countMismatches(createCamera(candidate), createShape(neck.radius, candidate), masks),
  );
  const posed = createShape(neck.radius, posture);
  const level = createCamera(posture);
  const camera = { ...level, yaw: measureBodyYaw(level, posed, masks) };
  const photoShape = { ...posed, ...measureCollar(camera, posed, masks) };
  const shape = { ...photoShape };
  for (const name of ['widthScale', 'lift', 'armLift'] as const) {
    const [min, max] = BODY_FIT.postureLimits[name];
    shape[name] = clamp(shape[name], min, max);
  }
  return { camera, photoShape, shape };
}
