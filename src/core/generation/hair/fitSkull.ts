import type { Silhouette } from '../parsing/silhouette';
import { clamp, lerp, smoothstep } from '../../math';
import { sampleProfile, smoothProfile } from '../../raster/profile';

import type { FaceShape } from '../shape/faceShape';
import type { HeadAsset } from '../../mesh/headAsset';
import { EQUATOR_ROW, getChartRow } from '../../mesh/headChart';

// An arc holds one value per ray of the XY plane, from the image's left over the crown to its right.
const ARC_LENGTH = 2 * EQUATOR_ROW + 1;

const SKULL_SCALE_RANGE = { min: 0.8, max: 1.1 };

/** Distance from the origin within which the skull's fit moves nothing. */
const FIXED_RADIUS = 0.45;

const MIN_HAIR_THICKNESS = 0.025;
const MAX_HAIR_THICKNESS = 0.7;
const MAX_ASYMMETRY = 0.22;

export interface FittedSkull {
  positions: Float32Array;
  /** Arc of distances from the skull to the hair's outline. */
  hairThicknesses: number[];
  /** Arc of the width of the hair that the photo shows along the outline. */
  hairDepths: number[];
}

function getArcPosition(x: number, y: number): number {
  return EQUATOR_ROW + Math.sign(x) * getChartRow(Math.abs(x), Math.max(y, 1e-6));
}

/** Returns the value of `arc` in the direction `x`, `y`. */
export function sampleArc(arc: number[], x: number, y: number): number {
  return sampleProfile(arc, getArcPosition(x, y));
}

/** Joins the upper rows of the image's left and right side into an arc. */
export function joinArc<Value>([left, right]: Value[][]): Value[] {
  return [...left.slice(1, EQUATOR_ROW + 1).reverse(), ...right.slice(0, EQUATOR_ROW + 1)];
}

/**
 * Moves an outline's `value` towards its mirror image. An excess over `MAX_ASYMMETRY` is cut off,
 * since it is more often an arm, another person or the wind than a hairstyle.
 */
export function limitAsymmetry(value: number, mirrorValue: number, symmetry: number): number {
  const maxValue = Math.min(value, mirrorValue) + MAX_ASYMMETRY * (1 + symmetry);
  return lerp(Math.min(value, maxValue), Math.min(mirrorValue, maxValue), symmetry / 2);
}

function symmetrizeArc(arc: number[], symmetry: number): number[] {
  return arc.map((value, index) => limitAsymmetry(value, arc[ARC_LENGTH - 1 - index], symmetry));
}

/** Returns the arc of the skull's outline as the photo's camera sees it. */
function measureSkullArc(asset: HeadAsset, positions: Float32Array, yaw: number): number[] {
  const radii = new Array<number>(ARC_LENGTH).fill(0);
  for (let vertex = 0; vertex < asset.parts.length; vertex++) {
    const y = positions[vertex * 3 + 1];
    if (y < -0.03 || asset.earWeights[vertex] > 0) continue;
    const x = positions[vertex * 3] * Math.cos(yaw) + positions[vertex * 3 + 2] * Math.sin(yaw);
    const position = getArcPosition(x, y);
    for (const index of [Math.floor(position), Math.ceil(position)]) {
      radii[index] = Math.max(radii[index], Math.sqrt(x * x + y * y));
    }
  }
  return smoothProfile(radii, 3).map((radius) => Math.max(radius, FIXED_RADIUS + 0.05));
}

/** Raises each cropped entry of `arc` to the interpolation of the complete entries beside it. */
function completeArc(arc: number[], isCropped: boolean[]): number[] {
  return arc.map((value, index) => {
    if (!isCropped[index]) return value;
    const before = Math.max(0, isCropped.lastIndexOf(false, index));
    const after = (isCropped.indexOf(false, index) + ARC_LENGTH) % ARC_LENGTH;
    return Math.max(value, lerp(arc[before], arc[after], (index - before) / (after - before)));
  });
}

/** Scales the skull radially so that it stays inside the hair, or follows a bald outline. */
export function fitSkull(
  asset: HeadAsset,
  positions: Float32Array,
  silhouette: Silhouette,
  { camera, symmetry }: FaceShape,
): FittedSkull {
  const skullRadii = measureSkullArc(asset, positions, camera.yaw);
  const isCropped = joinArc(silhouette.map((side) => side.isCropped));
  const regularizeArc = (arc: number[]): number[] =>
    smoothProfile(symmetrizeArc(completeArc(arc, isCropped), symmetry), 2);
  const outlineRadii = joinArc(silhouette.map((side) => side.outlineRadii));
  const margins = regularizeArc(outlineRadii.map((radius, index) => radius - skullRadii[index]));
  const hairDepths = regularizeArc(joinArc(silhouette.map((side) => side.hairDepths)));
  const rawOffsets = margins.map((margin, index) => {
    const depth = hairDepths[index];
    const offset = margin - clamp(margin, Math.min(depth, MIN_HAIR_THICKNESS), 2 * depth);
    const scale = clamp(
      1 + offset / skullRadii[index],
      SKULL_SCALE_RANGE.min,
      SKULL_SCALE_RANGE.max,
    );
    const distanceFromEar = Math.min(index, ARC_LENGTH - 1 - index);
    return (scale - 1) * skullRadii[index] * smoothstep(1, 7, distanceFromEar);
  });
  const offsets = smoothProfile(smoothProfile(rawOffsets, 4), 4);
  const fitted = positions.slice();
  for (let offset = 0; offset < positions.length; offset += 3) {
    const [x, y] = [positions[offset], positions[offset + 1]];
    const radius = Math.sqrt(x * x + y * y);
    if (y <= 0 || radius <= FIXED_RADIUS) continue;
    const ratio = (radius - FIXED_RADIUS) / (sampleArc(skullRadii, x, y) - FIXED_RADIUS);
    const scale = 1 + (sampleArc(offsets, x, y) * Math.min(ratio, 1.2) ** 1.5) / radius;
    fitted[offset] *= scale;
    fitted[offset + 1] *= scale;
    // The back of the crown follows, so that a lowered skull stays round in profile.
    if (positions[offset + 2] < 0) fitted[offset + 2] *= scale;
  }
  const hairThicknesses = margins.map((margin, index) =>
    clamp(Math.min(margin - offsets[index], 2 * hairDepths[index]), 0, MAX_HAIR_THICKNESS),
  );
  return { positions: fitted, hairThicknesses, hairDepths };
}
