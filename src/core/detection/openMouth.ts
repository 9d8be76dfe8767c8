import type { Point } from '../../types/layout';
import { computeCentroid } from '../layout/geometry';
import { sampleSpline } from '../layout/spline';
import { computeQuantile } from '../statistics';
import { sampleBrightness, sampleRedness, type FacePatch, type PatchChannel } from './facePatch';

/** Between these landmark gaps, in pupil distances, closed full lips and a smile look alike. */
const AMBIGUOUS_GAP_RANGE = { min: 0.04, max: 0.17 };

const ROW_HEIGHT = 0.008;
/** The profile extends this far onto each lip. */
const LIP_MARGIN = 0.04;
const CENTER_LINE = { pointIndices: [0, 1, 2], cornerIndices: [], isClosed: false };

/** A profile whose redness varies less than this is from a monochrome photo. */
const MIN_REDNESS_RANGE = 0.03;
const BRIGHTNESS_WEIGHTS = { color: 0.3, monochrome: 1.5 };
const MIN_TEETH_AREA = 0.008;

/** The cavity is at least this much darker than both lips, as a logarithm, and this high. */
const MIN_CAVITY_DEPTH = 0.45;
const MIN_CAVITY_HEIGHT = 0.035;

/** Returns the area of `profile` that lies above the minimum on each of its sides. */
function measurePeakArea(profile: number[], marginRowCount: number): number {
  let area = 0;
  for (let index = marginRowCount; index < profile.length - marginRowCount; index++) {
    const base = Math.max(Math.min(...profile.slice(0, index)), Math.min(...profile.slice(index)));
    area += Math.max(0, profile[index] - base) * ROW_HEIGHT;
  }
  return area;
}

/**
 * Returns true if `patch` shows teeth or the cavity between the lips. Teeth are a band that is
 * brighter and less red than both lips; closed lips are reddest where they meet.
 */
export function detectOpenMouth(patch: FacePatch, mouth: Point[]): boolean {
  const gap = mouth[14].y - mouth[11].y;
  if (gap < AMBIGUOUS_GAP_RANGE.min) return false;
  if (gap > AMBIGUOUS_GAP_RANGE.max) return true;

  const knots = [10, 11, 12].map((index) => computeCentroid([mouth[index], mouth[index + 3]]));
  const centerLine = sampleSpline(knots, CENTER_LINE, 8);
  const halfRowCount = Math.round((gap / 2 + LIP_MARGIN) / ROW_HEIGHT);
  const sampleProfile = (sampleChannel: PatchChannel): number[] =>
    Array.from({ length: 2 * halfRowCount + 1 }, (_, rowIndex) => {
      const offset = (rowIndex - halfRowCount) * ROW_HEIGHT;
      const row = centerLine.map(({ x, y }) => sampleChannel(patch, x, y + offset));
      return computeQuantile(row, 0.5);
    });
  const brightness = sampleProfile(sampleBrightness);
  const redness = sampleProfile(sampleRedness);

  const hasColor = Math.max(...redness) - Math.min(...redness) >= MIN_REDNESS_RANGE;
  const weight = hasColor ? BRIGHTNESS_WEIGHTS.color : BRIGHTNESS_WEIGHTS.monochrome;
  const whiteness = brightness.map((value, index) => weight * value - redness[index]);
  const teethArea = measurePeakArea(whiteness, Math.round(LIP_MARGIN / ROW_HEIGHT));

  const lipBrightness = Math.min(brightness[0], brightness[brightness.length - 1]);
  const cavityRows = brightness.filter((value) => value < lipBrightness - MIN_CAVITY_DEPTH);
  return teethArea >= MIN_TEETH_AREA || cavityRows.length * ROW_HEIGHT >= MIN_CAVITY_HEIGHT;
}
