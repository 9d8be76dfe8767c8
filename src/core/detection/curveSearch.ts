import type { Point } from '../../types/layout';
import { sampleSpline } from '../layout/spline';
import { sampleBrightness, sampleRedness, type FacePatch } from './facePatch';

const SAMPLES_PER_SEGMENT = 6;
/** Offsets are tested at this many steps on each side of the curve. */
const STEP_COUNT = 12;
const OFFSET_COUNT = 2 * STEP_COUNT + 1;

/** Channel differences above these values add little evidence. */
const BRIGHTNESS_SATURATION = 0.25;
const REDNESS_SATURATION = 0.08;

/**
 * The appearance of an edge, as weights of channel differences in the search direction. Lengths are
 * in pupil distances.
 */
export interface EdgeModel {
  maxOffset: number;
  /** Distance from the curve to the samples on each side. */
  span: number;
  /** Cost of a knot at `maxOffset`; it grows quadratically. */
  offsetCost: number;
  /** Cost of adjacent knots whose offsets differ by `maxOffset`; it grows quadratically. */
  bendingCost: number;
  brightnessRise?: number;
  rednessRise?: number;
  /** A line that is darker than both sides. */
  darkLine?: number;
  /** A brightness step of either sign. */
  contrast?: number;
}

function saturateValue(value: number, scale: number): number {
  return value / (scale + Math.abs(value));
}

/** Returns the evidence for the edge at each offset from `origin` along `direction`. */
function computeEvidence(
  patch: FacePatch,
  origin: Point,
  direction: Point,
  model: EdgeModel,
): Float32Array {
  const { brightnessRise = 0, rednessRise = 0, darkLine = 0, contrast = 0 } = model;
  const stepLength = model.maxOffset / STEP_COUNT;
  const spanSteps = Math.max(1, Math.round(model.span / stepLength));
  const brightness: number[] = [];
  const redness: number[] = [];
  for (let step = -STEP_COUNT - spanSteps; step <= STEP_COUNT + spanSteps; step++) {
    const x = origin.x + direction.x * step * stepLength;
    const y = origin.y + direction.y * step * stepLength;
    brightness.push(sampleBrightness(patch, x, y));
    redness.push(rednessRise === 0 ? 0 : sampleRedness(patch, x, y));
  }
  return new Float32Array(OFFSET_COUNT).map((_, before) => {
    const after = before + 2 * spanSteps;
    const rise = saturateValue(brightness[after] - brightness[before], BRIGHTNESS_SATURATION);
    const depth = (brightness[before] + brightness[after]) / 2 - brightness[before + spanSteps];
    return (
      brightnessRise * rise +
      contrast * Math.abs(rise) +
      darkLine * saturateValue(depth, BRIGHTNESS_SATURATION) +
      rednessRise * saturateValue(redness[after] - redness[before], REDNESS_SATURATION)
    );
  });
}

/** Returns the offset step of each knot that maximises evidence less cost (Viterbi algorithm). */
function findBestSteps(evidence: Float32Array[], knotCount: number, model: EdgeModel): number[] {
  const computeOffsetCost = (index: number): number =>
    model.offsetCost * (index / STEP_COUNT - 1) ** 2;
  let paths = Array.from({ length: OFFSET_COUNT }, (_, index) => ({
    score: -computeOffsetCost(index),
    indices: [index],
  }));
  for (let segmentIndex = 0; segmentIndex < knotCount - 1; segmentIndex++) {
    paths = paths.map((_, end, previousPaths) => {
      let bestStart = 0;
      let bestScore = -Infinity;
      for (let start = 0; start < OFFSET_COUNT; start++) {
        let sum = 0;
        for (let sampleIndex = 0; sampleIndex < SAMPLES_PER_SEGMENT; sampleIndex++) {
          const index = Math.round(
            start + ((end - start) * (sampleIndex + 0.5)) / SAMPLES_PER_SEGMENT,
          );
          sum += evidence[segmentIndex * SAMPLES_PER_SEGMENT + sampleIndex][index];
        }
        const bending = model.bendingCost * ((end - start) / STEP_COUNT) ** 2;
        const score = previousPaths[start].score + sum / SAMPLES_PER_SEGMENT - bending;
        if (score > bestScore) {
          bestScore = score;
          bestStart = start;
        }
      }
      return {
        score: bestScore - computeOffsetCost(end),
        indices: [...previousPaths[bestStart].indices, end],
      };
    });
  }
  const best = paths.reduce((first, second) => (second.score > first.score ? second : first));
  return best.indices.map((index) => index - STEP_COUNT);
}

/**
 * Moves `knots`, in the eye frame, so that the spline through them lies on the edge that `model`
 * describes. `getDirection` returns the unit vector of the search at a point; the default is down.
 */
export function fitCurveToEdge(
  patch: FacePatch,
  knots: readonly Point[],
  model: EdgeModel,
  getDirection: (point: Point) => Point = (): Point => ({ x: 0, y: 1 }),
): Point[] {
  const spline = { pointIndices: [...knots.keys()], cornerIndices: [], isClosed: false };
  const evidence = sampleSpline(knots, spline, 2 * SAMPLES_PER_SEGMENT)
    .filter((_, index) => index % 2 === 1)
    .map((sample) => computeEvidence(patch, sample, getDirection(sample), model));
  return findBestSteps(evidence, knots.length, model).map((step, index) => {
    const { x, y } = knots[index];
    const direction = getDirection(knots[index]);
    const offset = (step * model.maxOffset) / STEP_COUNT;
    return { x: x + direction.x * offset, y: y + direction.y * offset };
  });
}
