import { readFileSync } from 'node:fs';
import { CatmullRomCurve3, Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../../src/core/math';
import { HEAD_ASSET_NAME, parseHeadAsset } from '../../../src/core/mesh/headAsset';
import { createBodyMap, createSkullMap } from '../../../src/core/mesh/headRadii';
import { convertToCapsule, sampleRadius, type RadiusMap } from '../../../src/core/mesh/radiusMap';

/** Y of the hairline by azimuth in degrees: the forehead, temple, sideburn, ear and nape. */
// prettier-ignore
const HAIRLINE = [[0, 0.65], [18, 0.655], [33, 0.64], [43, 0.5], [49, 0.3], [58, 0.1], [64, -0.16], [73, -0.2], [77, 0.02], [90, 0.08], [103, 0], [112, -0.28], [130, -0.6], [180, -0.7]];

const asset = parseHeadAsset(new Uint8Array(readFileSync(`assets/head/${HEAD_ASSET_NAME}.bin`)));

/** The surfaces on which every style is modelled. */
export const SKULL_MAP = createSkullMap(asset, asset.positions);
export const BODY_MAP = createBodyMap(asset, asset.positions, SKULL_MAP);

/** Returns the direction in which the capsule radius of `point` grows. */
export function getRadialDirection({ x, y, z }: Vector3): Vector3 {
  return new Vector3(x, Math.max(y, 0), z).normalize();
}

export function measureHeight({ x, y, z }: Vector3, map: RadiusMap = SKULL_MAP): number {
  const { column, row, radius } = convertToCapsule(x, y, z);
  return radius - sampleRadius(map, column, row);
}

/** Returns `point` moved radially to `height` above the skull. */
export function projectToSkull(point: Vector3, height = 0): Vector3 {
  return point.clone().addScaledVector(getRadialDirection(point), height - measureHeight(point));
}

const hairlinePoints = new CatmullRomCurve3(
  HAIRLINE.map(([azimuth, y]) => {
    let point = new Vector3().setFromCylindricalCoords(1, azimuth * RADIANS_PER_DEGREE, y);
    for (let step = 0; step < 12; step++) point = projectToSkull(point).setY(y);
    return point;
  }),
).getSpacedPoints(240);

/** Returns the distance from the hairline of the skin under `point`; negative outside the scalp. */
export function measureScalpDepth(point: Vector3): number {
  const skinPoint = projectToSkull(point.clone().setX(Math.abs(point.x)));
  const azimuth = Math.atan2(skinPoint.x, skinPoint.z);
  const boundary = hairlinePoints.find(({ x, z }) => Math.atan2(x, z) >= azimuth - 1e-6);
  const distance = Math.min(...hairlinePoints.map((other) => other.distanceTo(skinPoint)));
  return skinPoint.y > (boundary ?? hairlinePoints[0]).y ? distance : -distance;
}
