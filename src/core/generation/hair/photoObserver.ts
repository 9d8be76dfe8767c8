import { applyRamp, clamp, lerp } from '../../math';

import { computeCameraRotation } from '../camera/photoCamera';
import type { Point3 } from '../shape/controls';

import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { sampleGrid } from './viewGrid';

const { observation: OBSERVATION } = HAIR;

/** What the photo shows at the projection of a point of the cover. */
export interface Observation {
  /** The cosine at which the photo sees the point; 0 if it is hidden or far outside the picture. */
  facing: number;
  cover: number;
  cloth: number;
  exposure: number;
  /** Signed distances inside the cover, inside the person and inside the bare body's outline. */
  coverDistance: number;
  personDistance: number;
  bodyDistance: number;
  /** The width of the cover between exposed skin and the background. */
  coverWidth: number;
  /** The depth in front of the bare body. */
  skinGap: number;
}

/** `side` -1 observes the point's mirror image. */
export type PhotoObserver = (position: Point3, normal: Point3, side: 1 | -1) => Observation;

/** `depths` is the depth buffer of the body and the cover together. */
export function createPhotoObserver(context: HairContext, depths: Float32Array): PhotoObserver {
  const { camera, project, body, regions } = context;
  const [axisX, axisY, axisZ] = computeCameraRotation(camera).slice(6);

  return ({ x, y, z }, normal, side) => {
    const rayX = side * axisX - camera.perspective * x;
    const rayY = axisY - camera.perspective * y;
    const rayZ = axisZ - camera.perspective * z;
    const cosine =
      (normal.x * rayX + normal.y * rayY + normal.z * rayZ) /
      Math.sqrt(rayX * rayX + rayY * rayY + rayZ * rayZ);
    const point = project(side * x, y, z);
    const visibility =
      applyRamp(OBSERVATION.occlusionDepthRamp, sampleGrid(depths, point) - point.depth) *
      applyRamp(HAIR.completion.reflectionRamp, sampleGrid(regions.pictureDistances, point));
    const cover = sampleGrid(regions.cover, point);
    const personDistance = -sampleGrid(regions.backgroundDistances, point);
    return {
      facing: Math.max(0, cosine) * visibility,
      cover,
      cloth: sampleGrid(regions.headwear, point),
      exposure: sampleGrid(regions.exposed, point),
      coverDistance: sampleGrid(regions.coverDistances, point),
      personDistance,
      bodyDistance: sampleGrid(body.distances, point),
      coverWidth: personDistance - sampleGrid(regions.exposedDistances, point),
      skinGap: point.depth - sampleGrid(body.depths, point),
    };
  };
}

/**
 * Returns how far `own` is trusted, in [0, 1]. A thin layer that is seen at a grazing angle can lie
 * anywhere along the ray, so a better view of its mirror image overrules it.
 */
export function computeTrust(own: Observation, mirror: Observation, y: number): number {
  const thinWeight = y < HAIR.browY ? 1 : applyRamp(OBSERVATION.thinLayerRamp, own.coverWidth);
  const discount =
    OBSERVATION.mirrorDominance * thinWeight * Math.max(0, mirror.facing - own.facing);
  return clamp(1 - discount / (own.facing + 0.001), 0, 1);
}

/** Moves the expected `coverage` of skin to what `observation` shows. */
export function applyObservation(
  coverage: number,
  observation: Observation,
  trust: number,
  y: number,
  z: number,
): number {
  const { facing, cover, exposure, bodyDistance } = observation;
  const { ramp, templeZ, bias } = OBSERVATION.decision;
  const isBesideEar = cover < exposure && y < HAIR.browY;
  const facingRamp = isBesideEar ? OBSERVATION.bareFacingRamp : OBSERVATION.facingRamp;
  const evidence = (cover - exposure) * applyRamp(facingRamp, facing * trust);
  // One pixel spans a whole temple. The bias puts the hairline at one depth along it.
  const skinBias = 1 + clamp(bias * (z - templeZ), -0.3, 0.3);
  if (evidence < 0) {
    // The photographed ear rarely lines up with the mesh's, and would bare the scalp behind it.
    const { yRamp, zRamp } = OBSERVATION.behindEar;
    const earWeight = applyRamp(yRamp, y) * applyRamp(zRamp, z);
    return coverage * (1 - applyRamp(ramp, -evidence * skinBias) * (1 - earWeight));
  }
  // Hair at the very outline of the head is more often behind it than on it.
  const outlineWeight = applyRamp(OBSERVATION.outlineDistanceRamp, bodyDistance);
  // So is a thin layer beside the eye.
  const { sideburn } = OBSERVATION;
  const cheekWeight =
    applyRamp(OBSERVATION.thinLayerRamp, observation.coverWidth) *
    applyRamp(sideburn.zRamp, z - sideburn.advance * Math.max(0, y - HAIR.browY));
  return lerp(
    coverage,
    1,
    applyRamp(ramp, (evidence * outlineWeight * (1 - cheekWeight)) / skinBias),
  );
}
