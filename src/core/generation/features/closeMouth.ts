import { mirrorWeights, MORPH_TARGET_NAMES } from '../../../data/morphTargets';
import type { Point } from '../../../types/layout';
import { clamp, smoothstep } from '../../math';
import type { HeadAsset } from '../../mesh/headAsset';
import { getGroupControls, INNER_LIP_PAIRS, readControls } from '../shape/controls';

/** Largest gap between the lips that closing the mouth accounts for, in head space units. */
export const MAX_MOUTH_GAP = 0.3;

/**
 * Fractions of the gap between the lips by which each feature moves when the mouth closes, measured
 * between smiling and neutral portraits of the same people. The corners move only part of the way,
 * since the cheeks keep the smile.
 */
const CLOSING_RATIOS = {
  upperLip: 0.4,
  upperLipGrowth: 0.14,
  lowerLipGrowth: 0.18,
  cornerInward: 0.35,
  cornerDownward: 0.1,
  ala: 0.16,
  chin: 0.3,
};

/** Proportions of the morph targets that part the lips as a smile does. */
const OPEN_MOUTH_WEIGHTS = mirrorWeights({ jawOpen: 0.3, mouthUpperUp: 1, mouthLowerDown: 0.8 });

/** Moves the lips of `points` together and raises the jaw with them. */
export function closeMouth(points: Point[], mouthGap: number): void {
  const mouth = getGroupControls(points, 'mouth');
  const [leftGap, , rightGap] = INNER_LIP_PAIRS.map(({ upper, lower }) =>
    clamp(points[upper].y - points[lower].y, 0, MAX_MOUTH_GAP),
  );
  const columns = [
    { gap: leftGap, upperIndices: [1, 10], lowerIndices: [9, 13] },
    { gap: mouthGap, upperIndices: [2, 3, 4, 11], lowerIndices: [8, 14] },
    { gap: rightGap, upperIndices: [5, 12], lowerIndices: [7, 15] },
  ];
  for (const { gap, upperIndices, lowerIndices } of columns) {
    for (const index of upperIndices) mouth[index].y -= gap * CLOSING_RATIOS.upperLip;
    for (const index of lowerIndices) mouth[index].y += gap * (1 - CLOSING_RATIOS.upperLip);
  }
  // A smile stretches the lips thin, and lifts and widens the mouth's corners and the alae.
  for (const point of mouth.slice(1, 6)) point.y += mouthGap * CLOSING_RATIOS.upperLipGrowth;
  for (const point of mouth.slice(7, 10)) point.y -= mouthGap * CLOSING_RATIOS.lowerLipGrowth;
  const nose = getGroupControls(points, 'nose');
  for (const index of [1, 2, 4, 5]) {
    nose[index].x += Math.sign(index - 3) * mouthGap * CLOSING_RATIOS.ala;
    nose[index].y -= mouthGap * CLOSING_RATIOS.ala;
  }
  const centerX = (mouth[0].x + mouth[6].x) / 2;
  const halfWidth = Math.max(mouth[6].x - centerX, mouthGap);
  for (const point of mouth) {
    const ratio = clamp((point.x - centerX) / halfWidth, -1, 1);
    point.x -= ratio * mouthGap * CLOSING_RATIOS.cornerInward;
    point.y -= ratio ** 2 * mouthGap * CLOSING_RATIOS.cornerDownward;
  }
  for (const corner of [mouth[0], mouth[6]]) {
    corner.y -= clamp((corner.y - mouth[11].y) / 2, 0, mouthGap * CLOSING_RATIOS.upperLip);
  }
  getGroupControls(points, 'contour').forEach((point, index) => {
    point.y += mouthGap * CLOSING_RATIOS.chin * smoothstep(5, 1, Math.abs(index - 9));
  });
}

/** Returns the generic head's per-vertex XYZ displacement that parts its lips by `mouthGap`. */
export function computeMouthOpening(asset: HeadAsset, mouthGap: number): Float32Array {
  const deltas = new Float32Array(asset.positions.length);
  if (mouthGap === 0) return deltas;
  MORPH_TARGET_NAMES.forEach((name, target) => {
    const weight = OPEN_MOUTH_WEIGHTS[name] ?? 0;
    for (let entry = asset.morphOffsets[target]; entry < asset.morphOffsets[target + 1]; entry++) {
      deltas[asset.morphVertexIndices[entry] * 3 + 1] += weight * asset.morphDeltas[entry * 3 + 1];
    }
  });
  const controlDeltas = readControls(deltas, asset.controlIndices);
  const { upper, lower } = INNER_LIP_PAIRS[1];
  const scale = mouthGap / (controlDeltas[upper].y - controlDeltas[lower].y);
  return deltas.map((delta) => delta * scale);
}
