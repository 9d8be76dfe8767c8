import type { EyeSide } from '../../../types/animation';
import { measureIris } from '../../detection/landmarks';
import { measureDistance } from '../../layout/geometry';
import { clamp } from '../../math';
import {
  EYE_SIDES,
  getEyeballRange,
  measureEyeball,
  SIDE_SUFFIXES,
  type Sphere,
} from '../../mesh/eyeballs';
import { HEAD_PART } from '../../mesh/headAsset';
import { getTargetEntries } from '../../mesh/morphEntries';
import { computeMean } from '../../raster/profile';
import { mapPhotoToView } from '../camera/photoCamera';
import type { FittedPortrait } from '../fittedPortrait';
import { getGroupControls, readControls, type Point3 } from '../shape/controls';
import { findIrises, type Iris } from './findIrises';
import { createEyeOpening, EYE_GROUP_IDS, measureEye, type EyeAppearance } from './measureEye';
import { createViewSampler, getLowerY, getSideRatio, getUpperY, type Opening } from './opening';

const EYE_FIT = {
  /** The eyeball's radius relative to the distance from its axis to the furthest point of the lids. */
  radiusRatio: 1.1,
  /** Offset of a centred iris towards the temple, relative to half the eye's width. */
  spreadRange: { min: -0.05, max: 0.16 },
  /** Skin keeps its generic distance from the eyeball up to this, in head space units. */
  maxClearance: 0.02,
  /** Distance from the eyeball to the middle of the lids' margins, in head space units. */
  marginClearance: 0.005,
  /** The height of the generic eye's opening relative to its eyeball's radius. */
  genericHeightRatio: 0.6,
  /** A greater gain would close a narrow eye when it looks down. */
  maxFollowGain: 1.7,
  /** From this yaw in radians, the photo shows too little of the far eye, which takes the near one's colours. */
  minMirrorYaw: 0.42,
};

const LID_ACTIONS = ['Blink', 'Squeeze', 'Squint', 'Wide', 'LookUp', 'LookDown'] as const;

export interface FittedEye extends EyeAppearance {
  iris: Iris;
  /** The eyeball, the lids and the iris of the head at rest, in head space. */
  sphere: Sphere;
  restOpening: Opening;
  restIrisRadius: number;
  /** True if the appearance and the iris are those of the other eye. */
  isMirrored: boolean;
}

function readPoint(
  values: Float32Array,
  index: number,
  origin: Point3 = { x: 0, y: 0, z: 0 },
): Point3 {
  return {
    x: origin.x + values[3 * index],
    y: origin.y + values[3 * index + 1],
    z: origin.z + values[3 * index + 2],
  };
}

/** Returns the Z that puts `point` on the same side of `sphere` as `genericPoint` is of `generic`. */
function clampDepth(point: Point3, sphere: Sphere, genericPoint: Point3, generic: Sphere): number {
  const clearance =
    Math.hypot(genericPoint.x - generic.x, genericPoint.y - generic.y, genericPoint.z - generic.z) -
    generic.radius;
  const squaredDepth =
    (sphere.radius + Math.min(clearance, EYE_FIT.maxClearance)) ** 2 -
    measureDistance(point, sphere) ** 2;
  const surfaceZ = sphere.z + Math.sqrt(Math.max(0, squaredDepth));
  if (clearance < -0.002) return Math.min(point.z, surfaceZ);
  return squaredDepth > 0 ? Math.max(point.z, surfaceZ) : point.z;
}

/** The lids' targets are proportional to the eye's opening, but lids that follow or uncover the iris travel with the radius. */
function scaleLidFollow({ asset, head }: FittedPortrait, side: EyeSide, gain: number): void {
  for (const action of ['LookUp', 'LookDown', 'Wide'] as const) {
    const { deltas } = getTargetEntries(
      asset,
      head.morphDeltas,
      `eye${action}${SIDE_SUFFIXES[side]}`,
    );
    for (let offset = 1; offset < deltas.length; offset += 3) deltas[offset] *= gain;
  }
}

/** Moves one eyeball onto `sphere`, and the skin along Z so that the lids enclose it in every target. */
function placeEyeball({ asset, head }: FittedPortrait, side: EyeSide, sphere: Sphere): void {
  const { positions, morphDeltas } = head;
  const [start, end] = getEyeballRange(asset, side);
  const center = [sphere.x, sphere.y, sphere.z];
  for (let offset = 3 * start; offset < 3 * end; offset++) {
    positions[offset] = center[offset % 3] + sphere.radius * asset.normals[offset];
  }
  const generic = measureEyeball(asset, asset.positions, side);
  const reach = sphere.radius + EYE_FIT.maxClearance;
  for (let vertex = 0; vertex < asset.parts.length; vertex++) {
    if (
      asset.parts[vertex] !== HEAD_PART.skin ||
      asset.positions[3 * vertex + 2] < generic.z - generic.radius ||
      Math.abs(positions[3 * vertex + 1] - sphere.y) > reach
    )
      continue;
    positions[3 * vertex + 2] = clampDepth(
      readPoint(positions, vertex),
      sphere,
      readPoint(asset.positions, vertex),
      generic,
    );
  }
  for (const action of LID_ACTIONS) {
    const name = `eye${action}${SIDE_SUFFIXES[side]}` as const;
    const genericDeltas = getTargetEntries(asset, asset.morphDeltas, name).deltas;
    const { vertices, deltas } = getTargetEntries(asset, morphDeltas, name);
    vertices.forEach((vertex, entry) => {
      const rest = readPoint(positions, vertex);
      const genericPoint = readPoint(genericDeltas, entry, readPoint(asset.positions, vertex));
      deltas[3 * entry + 2] =
        clampDepth(readPoint(deltas, entry, rest), sphere, genericPoint, generic) - rest.z;
    });
  }
}

function listDetectedIrises({ landmarks, camera }: FittedPortrait): Iris[] | null {
  if (!landmarks) return null;
  return EYE_GROUP_IDS.map((groupId) => {
    const { center, radius } = measureIris(landmarks, groupId);
    return {
      ...mapPhotoToView(camera, center),
      radius: radius / Math.hypot(camera.axisX.x, camera.axisX.y),
    };
  });
}

/**
 * Gives `portrait.head` spherical eyeballs that look straight ahead, wherever the photo looks.
 * Returns the eyes in the order of `EYE_SIDES`.
 */
export function fitEyes(portrait: FittedPortrait): FittedEye[] {
  const { asset, photo, camera, shape, head } = portrait;
  const sampleView = createViewSampler(photo, camera);
  const eyes = EYE_GROUP_IDS.map((groupId) =>
    measureEye(sampleView, createEyeOpening(shape.viewPoints, groupId)),
  );
  const irises = findIrises(sampleView, eyes, listDetectedIrises(portrait));
  // The offset that both irises share is the photo's gaze. The rest is the person's anatomy.
  const [leftRatio, rightRatio] = eyes.map(({ opening }, index) =>
    getSideRatio(opening, irises[index].x),
  );
  const spread = clamp(
    (leftRatio - rightRatio) / 2,
    EYE_FIT.spreadRange.min,
    EYE_FIT.spreadRange.max,
  );
  const controls = readControls(head.positions, asset.controlIndices);

  return EYE_GROUP_IDS.map((groupId, index) => {
    const side = EYE_SIDES[index];
    const isMirrored = (side === 'left' ? camera.yaw : -camera.yaw) > EYE_FIT.minMirrorYaw;
    const sourceIndex = isMirrored ? 1 - index : index;
    const [{ opening }, iris] = [eyes[sourceIndex], irises[sourceIndex]];
    const points = getGroupControls(controls, groupId);
    const restOpening = createEyeOpening(controls, groupId);
    const restIrisRadius = iris.radius * (1 - camera.perspective * points[2].z);
    const { minX, maxX } = restOpening;
    const x = (minX + maxX + (side === 'left' ? spread : -spread) * (maxX - minX)) / 2;

    const viewX = (opening.minX + opening.maxX) / 2;
    const photoRise = iris.y - (getLowerY(opening, viewX) + getUpperY(opening, viewX)) / 2;
    const halfHeight = (getUpperY(restOpening, x) - getLowerY(restOpening, x)) / 2;
    // A level gaze shows the pupil, and no sclera under the iris.
    const maxRise = Math.max(0, Math.min(0.4 * halfHeight, restIrisRadius - halfHeight));
    const y = getLowerY(restOpening, x) + halfHeight + clamp(photoRise, 0.3 * maxRise, maxRise);

    const distances = points.map((point) => measureDistance(point, { x, y }));
    const radius = EYE_FIT.radiusRatio * Math.max(...distances, 0.01);
    const z = computeMean(
      [2, 6].map(
        (pointIndex) =>
          points[pointIndex].z -
          Math.sqrt((radius + EYE_FIT.marginClearance) ** 2 - distances[pointIndex] ** 2),
      ),
    );
    const sphere = { x, y, z, radius };
    scaleLidFollow(
      portrait,
      side,
      Math.min(
        EYE_FIT.maxFollowGain,
        (EYE_FIT.genericHeightRatio * radius) / (2 * halfHeight + 1e-4),
      ),
    );
    placeEyeball(portrait, side, sphere);
    return { ...eyes[sourceIndex], iris, sphere, restOpening, restIrisRadius, isMirrored };
  });
}
