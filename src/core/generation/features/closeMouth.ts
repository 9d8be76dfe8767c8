import { createWeightArray } from '../../../data/morphTargets';
import type { Point } from '../../../types/layout';
import { applyRamp, clamp, lerp, smoothstep } from '../../math';
import type { HeadAsset } from '../../mesh/headAsset';
import { blendTargets } from '../../mesh/morphEntries';
import { getGroupControls, readControls } from '../shape/controls';
import { getSideRatio } from './opening';

/** Largest gap between the lips that closing the mouth accounts for, in head space units. */
export const MAX_MOUTH_GAP = 0.3;

/** How a gap between the lips divides among the upper lip, the jaw and the lower lip. */
const PARTING = {
  /** The upper lip's share of a small gap, and its greatest rise in head space units. */
  upperShare: 0.55,
  maxUpperRise: 0.062,
  /** The jaw's share of the remainder. */
  jawShare: 0.6,
  /** The gap at `jawOpen` = 1 in head space units, and the share of it by which two features drop. */
  jawOpenGap: 0.189,
  cornerRatio: 0.41,
  chinRatio: 0.63,
  /** Motion of a lip's outer edge relative to its inner edge. Lips that a smile thins fill out. */
  outerEdgeRatios: { thin: 0.45, full: 0.9 },
  /** Over the height of both lips in head space units. */
  fullLipsRamp: [0.1, 0.2],
  /** The share by which the closed lips' line approaches a parabola. */
  lineSmoothing: 0.6,
} as const;

/** Returns the gap between the lips at `sideRatio`, from -1 at one corner to 1 at the other. */
export type GapProfile = (sideRatio: number) => number;

/** Returns the profile of a typical smile with the gap `centerGap` in its middle. */
export function createSmileProfile(centerGap: number): GapProfile {
  return (sideRatio) => centerGap * Math.max(0, 1 - Math.abs(sideRatio) ** 2.6);
}

interface Parting {
  jawGap: number;
  /** The upper lip's share of the gap that the jaw leaves. */
  upperShare: number;
}

function divideGap(centerGap: number): Parting {
  const upperRise =
    PARTING.maxUpperRise * Math.tanh((PARTING.upperShare * centerGap) / PARTING.maxUpperRise);
  const jawGap = PARTING.jawShare * (centerGap - upperRise);
  return { jawGap, upperShare: upperRise / (centerGap - jawGap) };
}

/** Returns the share of the jaw's gap that shows between the lips at `sideRatio`. */
function computeJawProfile(sideRatio: number): number {
  return Math.max(0, 1 - Math.abs(sideRatio) ** 3) ** 0.8;
}

/** Moves the lips of `points` together and raises the jaw. It inverts `computeMouthOpening`. */
export function closeMouth(points: Point[], mouthGap: number): void {
  const { jawGap, upperShare } = divideGap(mouthGap);
  const mouth = getGroupControls(points, 'mouth');
  const getGap = createSmileProfile(mouthGap);
  const corners = { minX: mouth[0].x, maxX: Math.max(mouth[6].x, mouth[0].x + 1e-3) };
  const { thin, full } = PARTING.outerEdgeRatios;
  const outerEdgeRatio = lerp(
    thin,
    full,
    applyRamp(PARTING.fullLipsRamp, mouth[3].y - mouth[8].y - mouthGap),
  );
  mouth.forEach((point, index) => {
    const sideRatio = getSideRatio(corners, point.x);
    const jawProfile = computeJawProfile(sideRatio);
    const isUpper = index < 7 || (index >= 10 && index < 13);
    const lipGap = (getGap(sideRatio) - jawGap * jawProfile) * (index < 10 ? outerEdgeRatio : 1);
    point.y += jawGap * lerp(PARTING.cornerRatio, isUpper ? 0 : 1, jawProfile);
    point.y += lipGap * (isUpper ? -upperShare : 1 - upperShare);
  });
  // Parted lips curve more than the line along which they close.
  const middleY = (mouth[11].y + mouth[14].y) / 2;
  for (const point of [10, 12, 13, 15].map((index) => mouth[index])) {
    const sideRatio = getSideRatio(corners, point.x);
    const lineY = lerp(middleY, mouth[sideRatio < 0 ? 0 : 6].y, Math.min(1, sideRatio ** 2));
    point.y = lerp(point.y, lineY, PARTING.lineSmoothing);
  }
  getGroupControls(points, 'contour').forEach((point, index) => {
    point.y += jawGap * PARTING.chinRatio * smoothstep(5, 1, Math.abs(index - 9));
  });
}

/** Returns the XYZ displacement of each vertex that parts the lips of `positions` by `getGap`. */
export function computeMouthOpening(
  asset: HeadAsset,
  positions: Float32Array,
  getGap: GapProfile,
): Float32Array {
  const centerGap = clamp(getGap(0), 0, MAX_MOUTH_GAP);
  if (centerGap === 0) return new Float32Array(positions.length);
  const { jawGap, upperShare } = divideGap(centerGap);
  const offsets = blendTargets(
    asset,
    asset.morphDeltas,
    createWeightArray({ jawOpen: jawGap / PARTING.jawOpenGap }),
  );
  const mouth = getGroupControls(readControls(positions, asset.controlIndices), 'mouth');
  const corners = { minX: mouth[0].x, maxX: Math.max(mouth[6].x, mouth[0].x + 1e-3) };
  for (let vertex = 0; vertex < asset.partingWeights.length; vertex++) {
    offsets[3 * vertex] = 0;
    const weight = asset.partingWeights[vertex] / 127;
    if (weight === 0) continue;
    const sideRatio = clamp(getSideRatio(corners, positions[3 * vertex]), -1, 1);
    const lipGap =
      Math.min(getGap(sideRatio), MAX_MOUTH_GAP) - jawGap * computeJawProfile(sideRatio);
    offsets[3 * vertex + 1] += weight * lipGap * (weight > 0 ? upperShare : 1 - upperShare);
  }
  return offsets;
}
