import type { Point } from '../../types/layout';
import { sampleSpline } from '../layout/spline';
import { sampleLogLuma, type FacePatch } from './facePatch';

const SAMPLES_PER_SEGMENT = 6;
/** Offsets are tested at this many steps on each side of the curve. */
const STEP_COUNT = 12;
const OFFSET_COUNT = 2 * STEP_COUNT + 1;

/** Differences of log luma above this value add little evidence. */
const LUMA_SATURATION = 0.25;
/** A curve whose score is higher by this value is e times as probable. */
const SCORE_TEMPERATURE = 0.06;

/** An edge's appearance, as weights of luma differences along the search. Lengths are in pupil distances. */
export interface EdgeModel {
  maxOffset: number;
  /** Distance from the curve to the samples on each side. */
  span: number;
  /** Cost of a knot at `maxOffset`; it grows quadratically. */
  offsetCost: number;
  /** Cost of adjacent knots whose offsets differ by `maxOffset`; it grows quadratically. */
  bendingCost: number;
  /** A step from dark to bright. */
  riseWeight?: number;
  /** A line that is darker than both sides. */
  darkLineWeight?: number;
  /** A step of either sign. */
  contrastWeight?: number;
}

function saturateDifference(difference: number): number {
  return difference / (LUMA_SATURATION + Math.abs(difference));
}

/** Returns the evidence for the edge at each offset from `origin` along `direction`. */
function computeEvidence(
  patch: FacePatch,
  origin: Point,
  direction: Point,
  model: EdgeModel,
): Float32Array {
  const { riseWeight = 0, darkLineWeight = 0, contrastWeight = 0 } = model;
  const stepLength = model.maxOffset / STEP_COUNT;
  const spanSteps = Math.max(1, Math.round(model.span / stepLength));
  const lumas = new Float32Array(OFFSET_COUNT + 2 * spanSteps).map((_, index) => {
    const offset = (index - STEP_COUNT - spanSteps) * stepLength;
    return sampleLogLuma(patch, origin.x + direction.x * offset, origin.y + direction.y * offset);
  });
  return new Float32Array(OFFSET_COUNT).map((_, before) => {
    const after = before + 2 * spanSteps;
    const rise = saturateDifference(lumas[after] - lumas[before]);
    const depth = saturateDifference(
      (lumas[before] + lumas[after]) / 2 - lumas[before + spanSteps],
    );
    return riseWeight * rise + contrastWeight * Math.abs(rise) + darkLineWeight * depth;
  });
}

/** Returns the likelihood of each pair of offsets of a segment's ends, at `start * OFFSET_COUNT + end`. */
function computeSegmentLikelihoods(evidence: Float32Array[], model: EdgeModel): Float64Array {
  return new Float64Array(OFFSET_COUNT ** 2).map((_, pairIndex) => {
    const start = Math.floor(pairIndex / OFFSET_COUNT);
    const slope = (pairIndex % OFFSET_COUNT) - start;
    let score = -model.bendingCost * (slope / STEP_COUNT) ** 2;
    for (let index = 0; index < SAMPLES_PER_SEGMENT; index++) {
      const offsetIndex = Math.round(start + (slope * (index + 0.5)) / SAMPLES_PER_SEGMENT);
      score += evidence[index][offsetIndex] / SAMPLES_PER_SEGMENT;
    }
    return Math.exp(score / SCORE_TEMPERATURE);
  });
}

/**
 * Returns the posterior mean offset of each knot, in [-1, 1] (forward-backward algorithm). Unlike the
 * most probable curve, the mean is continuous in the pixels when two edges have similar scores.
 */
function estimateOffsets(segments: Float64Array[], model: EdgeModel): number[] {
  const offsets = new Float64Array(OFFSET_COUNT).map((_, index) => index / STEP_COUNT - 1);
  const prior = offsets.map((offset) =>
    Math.exp((-model.offsetCost * offset ** 2) / SCORE_TEMPERATURE),
  );
  const propagateMessages = (
    orderedSegments: Float64Array[],
    sourceStride: number,
  ): Float64Array[] => {
    const messages = [new Float64Array(OFFSET_COUNT).fill(1)];
    orderedSegments.forEach((likelihoods, index) => {
      const sumSources = (target: number): number =>
        messages[index].reduce(
          (sum, value, source) =>
            sum +
            value *
              prior[source] *
              likelihoods[source * sourceStride + (target * OFFSET_COUNT) / sourceStride],
          0,
        );
      messages.push(offsets.map((_, target) => sumSources(target)));
    });
    return messages;
  };
  const backward = propagateMessages([...segments].reverse(), 1).reverse();
  return propagateMessages(segments, OFFSET_COUNT).map((forward, knotIndex) => {
    const weights = prior.map(
      (value, index) => value * forward[index] * backward[knotIndex][index],
    );
    const weightedSum = weights.reduce((sum, weight, index) => sum + weight * offsets[index], 0);
    return weightedSum / weights.reduce((sum, weight) => sum + weight);
  });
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
  const segments = knots
    .slice(1)
    .map((_, index) =>
      computeSegmentLikelihoods(evidence.slice(index * SAMPLES_PER_SEGMENT), model),
    );
  return estimateOffsets(segments, model).map((ratio, index) => {
    const { x, y } = knots[index];
    const direction = getDirection(knots[index]);
    const offset = ratio * model.maxOffset;
    return { x: x + direction.x * offset, y: y + direction.y * offset };
  });
}
