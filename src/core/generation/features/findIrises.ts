import type { Point } from '../../../types/layout';
import { clamp, lerp } from '../../math';
import { computeLuma } from '../../raster/image';
import { computeMean } from '../../raster/profile';
import type { EyeAppearance } from './measureEye';
import { getLowerY, getUpperY, measureInset, type ViewSampler } from './opening';

const IRIS_SEARCH = {
  /** The expected radius relative to the distance between the eye's corners. */
  radiusRatio: 0.215,
  radiusFactors: [0.85, 0.9, 0.95, 1, 1.05, 1.1, 1.15],
  /** The expected height of the centre, from the lower lid (0) to the upper lid (1). */
  heightRatio: 0.6,
  /** Greatest distance of the centre from the middle of the eye, relative to the eye's width. */
  maxOffsetRatio: 0.3,
  /** Radii at which the limbus is probed, relative to its own. */
  innerProbe: 0.84,
  outerProbe: 1.16,
  /** Loss of score for a centre that is one radius above or below the expected height. */
  heightPenalty: 0.5,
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
    const inner = sampleLuma(direction, IRIS_SEARCH.innerProbe);
    contrast += weight * (sampleLuma(direction, IRIS_SEARCH.outerProbe) - inner) * (1.3 - inner);
    totalWeight += weight;
  }
  const heightError = (iris.y - getExpectedY(eye)) / iris.radius;
  return contrast / (totalWeight + 3) - IRIS_SEARCH.heightPenalty * heightError ** 2;
}

/** Returns the iris of each of the two `eyes`. They share their radius and, nearly, their direction. */
export function findIrises(sampleView: ViewSampler, eyes: EyeAppearance[]): Iris[] {
  const width = computeMean(eyes.map(({ opening }) => opening.maxX - opening.minX));
  const scorePair = (pair: Iris[]): number =>
    computeMean(pair.map((iris, index) => scoreIris(sampleView, eyes[index], iris)));
  const refineCenters = (pair: Iris[], step: number, stepCount: number): Iris[] =>
    pair.map(({ x, y, radius }, index) =>
      findBest(
        listSteps(x, step, stepCount).flatMap((nextX) =>
          listSteps(y, step, 2).map((nextY) => ({ x: nextX, y: nextY, radius })),
        ),
        (iris) => scoreIris(sampleView, eyes[index], iris),
      ),
    );

  const directions = listSteps(0, (IRIS_SEARCH.maxOffsetRatio * width) / 10, 10).flatMap((offset) =>
    // The outline includes the caruncle, so the iris lies a little towards the temple.
    listSteps(0.02 * width, 0.03 * width, 1).map((spread) =>
      eyes.map((eye, index) => ({
        x: (eye.opening.minX + eye.opening.maxX) / 2 + offset + (index === 0 ? spread : -spread),
        y: getExpectedY(eye),
        radius: IRIS_SEARCH.radiusRatio * width,
      })),
    ),
  );
  const coarsePair = refineCenters(findBest(directions, scorePair), 0.02 * width, 2);
  const sizes = IRIS_SEARCH.radiusFactors.map((factor) =>
    coarsePair.map((iris) => ({ ...iris, radius: iris.radius * factor })),
  );
  return refineCenters(findBest(sizes, scorePair), 0.008 * width, 2);
}
