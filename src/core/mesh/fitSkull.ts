import { averageRows, type Silhouette } from '../analysis/silhouette';
import { clamp, lerp, smoothstep } from '../math';
import { smoothProfile } from '../raster/profile';
import { getGroupControls, readControls } from './controls';
import type { FaceShape } from './faceShape';
import type { HeadAsset } from './headAsset';
import { EQUATOR_ROW, getChartRow } from './headChart';

// An arc holds one value per ray of the XY plane, from the image's left over the crown to its right.
const ARC_LENGTH = 2 * EQUATOR_ROW + 1;

const SKULL_SCALE_RANGE = { min: 0.8, max: 1.1 };
const NECK_SCALE_RANGE = { min: 0.85, max: 1.3 };

/** Distance from the origin within which the skull's fit moves nothing. */
const FIXED_RADIUS = 0.45;

const MIN_HAIR_THICKNESS = 0.025;
const MAX_HAIR_THICKNESS = 0.7;

export interface FittedSkull {
  positions: Float32Array;
  /** Arc of distances from the skull to the hair's outline. */
  hairThicknesses: number[];
}

function getArcPosition(x: number, y: number): number {
  return EQUATOR_ROW + Math.sign(x) * getChartRow(Math.abs(x), Math.max(y, 1e-6));
}

/** Returns the value of `arc` in the direction `x`, `y`. */
export function sampleArc(arc: number[], x: number, y: number): number {
  const position = Math.min(getArcPosition(x, y), ARC_LENGTH - 1.001);
  return lerp(arc[Math.floor(position)], arc[Math.floor(position) + 1], position % 1);
}

/** Joins the upper rows of the image's left and right side into an arc. */
export function joinArc<Value>([left, right]: Value[][]): Value[] {
  return [...left.slice(1, EQUATOR_ROW + 1).reverse(), ...right.slice(0, EQUATOR_ROW + 1)];
}

function symmetrizeArc(arc: number[], symmetry: number): number[] {
  return arc.map((value, index) => lerp(value, arc[ARC_LENGTH - 1 - index], symmetry / 2));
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

/** Returns the arc from the skull to the photographed outline, rounded off where it is cropped. */
function measureMargins(silhouette: Silhouette, skullRadii: number[]): number[] {
  const isCropped = joinArc(silhouette.map((side) => side.isCropped));
  const margins = joinArc(silhouette.map((side) => side.outlineRadii)).map(
    (radius, index) => radius - skullRadii[index],
  );
  return margins.map((margin, index) => {
    if (!isCropped[index]) return margin;
    const [before, after] = [isCropped.lastIndexOf(false, index), isCropped.indexOf(false, index)];
    const estimate =
      before < 0 || after < 0
        ? (margins[Math.max(before, after)] ?? MIN_HAIR_THICKNESS)
        : lerp(margins[before], margins[after], (index - before) / (after - before));
    return Math.max(margin, estimate);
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
  const hairDepths = smoothProfile(joinArc(silhouette.map((side) => side.hairDepths)), 2);
  const margins = symmetrizeArc(smoothProfile(measureMargins(silhouette, skullRadii), 2), symmetry);
  const rawOffsets = margins.map((margin, index) => {
    const depth = hairDepths[index];
    const offset = margin - clamp(margin, Math.min(depth, MIN_HAIR_THICKNESS), depth);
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
  }
  const hairThicknesses = margins.map((margin, index) =>
    clamp(Math.min(margin - offsets[index], hairDepths[index]), 0, MAX_HAIR_THICKNESS),
  );
  return { positions: fitted, hairThicknesses };
}

/** Returns `positions` with the neck as wide as the photographed one, if the photo shows it. */
export function fitNeck(
  asset: HeadAsset,
  positions: Float32Array,
  silhouette: Silhouette,
): Float32Array {
  const chinY = getGroupControls(readControls(positions, asset.controlIndices), 'contour')[9].y;
  let halfWidth = 0.1;
  asset.neckWeights.forEach((weight, vertex) => {
    if (weight > 127 && Math.abs(positions[vertex * 3 + 1] - chinY) < 0.06) {
      halfWidth = Math.max(halfWidth, Math.abs(positions[vertex * 3]));
    }
  });
  const [left, right] = silhouette.map(({ outlineRadii, hairDepths }) =>
    averageRows(
      outlineRadii.map((radius, row) => radius - hairDepths[row]),
      chinY - 0.04,
      chinY + 0.1,
    ),
  );
  const measuredScale = (left + right) / 2 / halfWidth;
  // A collar or hair hides a neck that seems too thin; a hand or a shoulder widens one side.
  const confidence =
    smoothstep(0.36, 0.4, Math.min(left, right)) * smoothstep(0.3, 0.2, Math.abs(left - right));
  const scale = lerp(
    1,
    clamp(measuredScale, NECK_SCALE_RANGE.min, NECK_SCALE_RANGE.max),
    confidence,
  );
  const fitted = positions.slice();
  asset.neckWeights.forEach((weight, vertex) => {
    const y = positions[vertex * 3 + 1];
    const ratio =
      (weight / 255) * smoothstep(-0.55, -1.05, y) * lerp(0.6, 1, smoothstep(-1.6, -1.2, y));
    fitted[vertex * 3] *= lerp(1, scale, ratio);
    fitted[vertex * 3 + 2] += (positions[vertex * 3 + 2] + 0.2) * (scale - 1) * 0.5 * ratio;
  });
  return fitted;
}
