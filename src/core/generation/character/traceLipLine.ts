import type { Point } from '../../../types/layout';
import { blurField } from '../../raster/blur';
import { createField, sampleField } from '../../raster/field';
import { computeLuma } from '../../raster/image';
import { computeMean } from '../../raster/profile';

/** Lengths are in radii of the expected head. Y is down. */
export const MOUTH_PATCH = { cellCount: 128, side: 1.6 };

const LIP_SEARCH = {
  minHalfWidth: 0.22,
  maxHalfWidth: 0.56,
  step: 0.02,
  /** Offsets of the line's middle from the tap. */
  offsetsX: [-0.05, -0.025, 0, 0.025, 0.05],
  offsetsY: [-0.06, -0.045, -0.03, -0.015, 0, 0.015, 0.03, 0.045, 0.06],
  /** The line is y = tilt·x + slope·|x| + curvature·x². */
  tilts: [-0.3, -0.12, 0, 0.12, 0.3],
  slopes: [-0.2, 0, 0.2, 0.4, 0.6, 0.8],
  curvatures: [-3.2, -2.2, -1.5, -1, -0.6, -0.3, 0, 0.3, 0.7, 1.2],
  /** Cells from the middle of a dark line to its sides. */
  lineRadii: [2, 4],
  /** A boundary between two colours counts this much as a dark line of the same contrast. */
  edgeWeight: 0.3,
  /** The contrast that counts as half a line. */
  lineContrast: 0.1,
  /** The line ends where its response falls under this share of that in its middle. */
  endRatio: 0.7,
  /** It also ends under this response of both sides together, or where jowls hang this far. */
  minResponse: 0.72,
  maxCornerDrop: 0.17,
  offsetPenalty: 250,
  tiltPenalty: 12,
  /** Red over green that marks a tongue, the share of a patch that it must fill, and that patch's radius. */
  tongueRedness: 1.3,
  tongueCoverage: 0.7,
  tongueRadius: 0.1,
  /** An open mouth ends within this distance of a tap on the tongue. */
  maxOpeningHeight: 0.55,
  /** The share of the way to the tongue's tip that stretches as the mouth opens further. */
  gapShare: 0.5,
};

const SIZE = MOUTH_PATCH.cellCount;
const CELLS_PER_UNIT = SIZE / MOUTH_PATCH.side;

export interface LipLine extends Point {
  halfWidth: number;
  /** The height of the opening below the line; 0 for a closed mouth. */
  gap: number;
  tilt: number;
  slope: number;
  curvature: number;
}

export const DEFAULT_LIP_LINE: LipLine = {
  x: 0,
  y: 0,
  halfWidth: 0.28,
  gap: 0,
  tilt: 0,
  slope: 0,
  curvature: 0,
};

export function getLipY({ y, tilt, slope, curvature }: LipLine, offset: number): number {
  return y + tilt * offset + slope * Math.abs(offset) + curvature * offset * offset;
}

function samplePatch(field: Float32Array, x: number, y: number): number {
  return sampleField(
    field,
    SIZE,
    x * CELLS_PER_UNIT + (SIZE - 1) / 2,
    y * CELLS_PER_UNIT + (SIZE - 1) / 2,
  );
}

/** Returns how much each cell looks like a part of a roughly horizontal lip line, in [0, 1). */
function computeResponses(lumas: Float32Array): Float32Array {
  return createField(SIZE, (cell) => {
    const contrasts = LIP_SEARCH.lineRadii.map((radius) => {
      const [above, below] = [-radius, radius].map(
        (rows) => lumas[cell + rows * SIZE] ?? lumas[cell],
      );
      const contrast =
        Math.max(0, Math.min(above, below) - lumas[cell]) +
        LIP_SEARCH.edgeWeight * Math.abs(above - below);
      return contrast / (Math.max(above, below) + 0.25);
    });
    const contrast = computeMean(contrasts);
    return contrast / (contrast + LIP_SEARCH.lineContrast);
  });
}

/** Returns the upper lip and the tongue's tip if the tap is in an open mouth that shows its tongue. */
function findOpenMouth(
  [red, green, blue]: Float32Array[],
  lumas: Float32Array,
): { topY: number; bottomY: number } | null {
  const { tongueRedness, tongueRadius, tongueCoverage, maxOpeningHeight, step } = LIP_SEARCH;
  // Ginger fur is as red as a tongue, but has far less blue than green.
  const isTongue = createField(SIZE, (cell) =>
    Number(red[cell] > tongueRedness * green[cell] + 0.04 && blue[cell] > 0.88 * green[cell]),
  );
  const coverage = blurField(isTongue, Math.round(tongueRadius * CELLS_PER_UNIT));
  const tongueY = [0, tongueRadius].find((y) => samplePatch(coverage, 0, y) > tongueCoverage);
  if (tongueY === undefined) return null;
  const findEnd = (sign: number): number | null => {
    for (let y = tongueY; Math.abs(y) < maxOpeningHeight; y += (sign * step) / 2) {
      const isInMouth =
        Math.max(samplePatch(isTongue, 0, y), samplePatch(coverage, 0, y)) > 0.5 ||
        (sign < 0 && samplePatch(lumas, 0, y) < 0.2);
      if (!isInMouth) return y - sign * step;
    }
    return null;
  };
  const bottomY = findEnd(1);
  // A black muzzle has no edge above the tongue, and pink paint has none below it.
  return bottomY === null ? null : { topY: findEnd(-1) ?? -tongueRadius, bottomY };
}

/** Returns `line` with the width over which `responses` support it, and the total of that support. */
function measureLine(responses: Float32Array, line: LipLine): { line: LipLine; score: number } {
  const { minHalfWidth, maxHalfWidth, step, endRatio, minResponse, maxCornerDrop } = LIP_SEARCH;
  const sampleBothSides = (offset: number): number =>
    samplePatch(responses, line.x - offset, getLipY(line, -offset)) +
    samplePatch(responses, line.x + offset, getLipY(line, offset));
  let [sum, offset] = [0, step / 2];
  for (; offset < minHalfWidth; offset += step) sum += sampleBothSides(offset);
  const threshold = Math.max(minResponse, (endRatio * sum * step) / minHalfWidth);
  let score = sum;
  for (
    line.halfWidth = minHalfWidth;
    offset < maxHalfWidth && sum > score - threshold;
    offset += step
  ) {
    if (line.slope * offset + line.curvature * offset ** 2 > maxCornerDrop) break;
    sum += sampleBothSides(offset) - threshold;
    if (sum <= score) continue;
    score = sum;
    line.halfWidth = offset;
  }
  return { line, score };
}

/** Returns the line along which the mouth opens, relative to its tap. `patch` is the RGB of `MOUTH_PATCH`. */
export function traceLipLine(patch: Float32Array[]): LipLine {
  const lumas = blurField(
    createField(SIZE, (cell) => computeLuma(patch[0][cell], patch[1][cell], patch[2][cell])),
    1,
  );
  const responses = computeResponses(lumas);
  const { topY: startY, bottomY } = findOpenMouth(patch, lumas) ?? { topY: 0, bottomY: 0 };
  const gap = LIP_SEARCH.gapShare * (bottomY - startY);
  const { offsetsX, offsetsY, tilts, slopes, curvatures, offsetPenalty, tiltPenalty } = LIP_SEARCH;
  const shapes = tilts.flatMap((tilt) =>
    slopes.flatMap((slope) => curvatures.map((curvature) => ({ tilt, slope, curvature }))),
  );
  let best = { line: { ...DEFAULT_LIP_LINE, y: startY, gap }, score: 1 };
  for (const x of offsetsX) {
    for (const y of offsetsY) {
      for (const { tilt, slope, curvature } of shapes) {
        const candidate = measureLine(responses, {
          x,
          y: startY + y,
          halfWidth: 0,
          gap,
          tilt,
          slope,
          curvature,
        });
        candidate.score -= offsetPenalty * (x * x + y * y) + tiltPenalty * tilt * tilt;
        if (candidate.score > best.score) best = candidate;
      }
    }
  }
  return best.line;
}
