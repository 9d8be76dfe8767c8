import type { Point } from '../../../types/layout';
import { measureDistance } from '../../layout/geometry';
import { clamp, lerp } from '../../math';
import { computeLuma } from '../../raster/image';
import { computeMean } from '../../raster/profile';
import type { EyeAppearance } from './measureEye';
import { getLowerY, getSideRatio, getUpperY, measureInset, type ViewSampler } from './opening';

const IRIS_SEARCH = {
  /** The expected radius relative to the distance between the eye's corners. */
  radiusRatio: 0.215,
  radiusFactors: [0.9, 0.95, 1, 1.04, 1.08],
  /** The expected height of the centre, from the lower lid (0) to the upper lid (1). */
  heightRatio: 0.6,
  /** Greatest distance of the centre from the middle of the eye, relative to the eye's width. */
  maxOffsetRatio: 0.3,
  /** Radii at which the limbus is probed, relative to its own. */
  innerProbe: 0.84,
  outerProbe: 1.16,
  /** Loss of score for a centre that is one radius from its first estimate. */
  offsetPenalty: 0.8,
};

/** Directions from the centre to the limbus. The lids hide its top and its bottom. */
const PROBE_DIRECTIONS = [-1, 1].flatMap((sign) =>
  [-0.95, -0.75, -0.55, -0.35, -0.15, 0.05, 0.25, 0.45].map((angle) => ({
    x: sign * Math.cos(angle),
    y: Math.sin(angle),
  })),
);

/** A circle in view space. */
export interface Iris extends Point {
  radius: number;
}

function listSteps(center: number, step: number, stepCount: number): number[] {
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => center + (index - stepCount) * step,
  );
}

function findBest<Candidate>(
  candidates: Candidate[],
  getScore: (candidate: Candidate) => number,
): Candidate {
  const scores = candidates.map(getScore);
  // A tie, as in a uniform picture, goes to the middle candidate.
  const middle = candidates.length >> 1;
  const maxScore = Math.max(...scores);
  return candidates[maxScore > scores[middle] + 1e-6 ? scores.indexOf(maxScore) : middle];
}

function getExpectedY({ opening }: EyeAppearance): number {
  const x = (opening.minX + opening.maxX) / 2;
  return lerp(getLowerY(opening, x), getUpperY(opening, x), IRIS_SEARCH.heightRatio);
}

/** Returns the contrast from the inside of `iris` to its outside, along its visible limbus. */
function scoreIris(sampleView: ViewSampler, eye: EyeAppearance, iris: Iris): number {
  const color = new Float64Array(3);
  const scleraLuma = computeLuma(...eye.scleraColor) + 1;
  const sampleLuma = ({ x, y }: Point, ratio: number): number => {
    sampleView(iris.x + x * ratio * iris.radius, iris.y + y * ratio * iris.radius, color);
    return Math.min(1, computeLuma(color[0], color[1], color[2]) / scleraLuma);
  };
  let contrast = 0;
  let totalWeight = 0;
  for (const direction of PROBE_DIRECTIONS) {
    const inset = measureInset(
      eye.opening,
      iris.x + direction.x * iris.radius,
      iris.y + direction.y * iris.radius,
    );
    const weight = clamp(inset / (0.15 * iris.radius), 0, 1);
    if (weight === 0) continue;
    contrast +=
      weight *
      (sampleLuma(direction, IRIS_SEARCH.outerProbe) -
        sampleLuma(direction, IRIS_SEARCH.innerProbe));
    totalWeight += weight;
  }
  return contrast / (totalWeight + 3);
}

function scorePair(sampleView: ViewSampler, eyes: EyeAppearance[], pair: Iris[]): number {
  return computeMean(pair.map((iris, index) => scoreIris(sampleView, eyes[index], iris)));
}

/** Returns irises of the typical size, in the common direction that has the most contrast. */
function searchDirections(sampleView: ViewSampler, eyes: EyeAppearance[]): Iris[] {
  const width = computeMean(eyes.map(({ opening }) => opening.maxX - opening.minX));
  const pairs = listSteps(0, (IRIS_SEARCH.maxOffsetRatio * width) / 10, 10).flatMap((offset) =>
    // The outline includes the caruncle, so the iris lies a little towards the temple.
    listSteps(0.02 * width, 0.03 * width, 1).map((spread) =>
      eyes.map((eye, index) => ({
        x: (eye.opening.minX + eye.opening.maxX) / 2 + offset + (index === 0 ? spread : -spread),
        y: getExpectedY(eye),
        radius: IRIS_SEARCH.radiusRatio * width,
      })),
    ),
  );
  return findBest(pairs, (pair) => scorePair(sampleView, eyes, pair));
}

/**
 * Returns the iris of the left and the right of `eyes`. The search starts from `detectedIrises`
 * unless there are none or the user has moved an outline off them.
 */
export function findIrises(
  sampleView: ViewSampler,
  eyes: EyeAppearance[],
  detectedIrises: Iris[] | null,
): Iris[] {
  const isInOutline = ({ x, y, radius }: Iris, index: number): boolean =>
    Math.abs(getSideRatio(eyes[index].opening, x)) < 0.8 &&
    measureInset(eyes[index].opening, x, y) > -0.3 * radius;
  const estimates = detectedIrises?.every(isInOutline)
    ? detectedIrises
    : searchDirections(sampleView, eyes);
  const meanRadius = computeMean(estimates.map(({ radius }) => radius));
  const refineCenters = (pair: Point[], radius: number, stepRatio: number): Iris[] =>
    pair.map((center, index) =>
      findBest(
        listSteps(center.x, stepRatio * radius, 2).flatMap((x) =>
          listSteps(center.y, stepRatio * radius, 2).map((y) => ({ x, y, radius })),
        ),
        (iris) =>
          scoreIris(sampleView, eyes[index], iris) -
          IRIS_SEARCH.offsetPenalty * (measureDistance(iris, estimates[index]) / radius) ** 2,
      ),
    );
  const centers = refineCenters(estimates, meanRadius, 0.1);
  const sizedPair = findBest(
    IRIS_SEARCH.radiusFactors.map((factor) =>
      centers.map((iris) => ({ ...iris, radius: factor * meanRadius })),
    ),
    (pair) => scorePair(sampleView, eyes, pair),
  );
  return refineCenters(sizedPair, sizedPair[0].radius, 0.04);
}
