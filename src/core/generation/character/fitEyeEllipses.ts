import type { Point } from '../../../types/layout';
import { measureDistance } from '../../layout/geometry';
import { smoothstep } from '../../math';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';

/** Lengths are in distances between the eyes. */
export const EYE_PATCH = { cellCount: 128, side: 1 };

const EYE_SEARCH = {
  /** The geometric mean of the two radii. */
  minRadius: 0.04,
  radiusStep: 1.13,
  radiusCount: 19,
  /** Height over width. */
  aspects: [0.45, 0.58, 0.72, 0.86, 1, 1.25, 1.7, 2.3],
  /** How far a tap can be from the eye's centre, and the spacing of the centres tried. */
  maxOffset: 0.09,
  offsetStep: 0.018,
  angleCount: 20,
  /** The colour step across two cells that counts as half an edge. */
  edgeContrast: 0.09,
  /** Fur or paint is sampled at these distances, on the side of the nose. */
  furDistances: [0.3, 0.33, 0.36, 0.39, 0.42, 0.45, 0.48],
  /** The distance of a colour from the fur's, over which it comes to count as part of an eye. */
  noveltyRamp: [0.05, 0.22],
  /** The colours inside and outside are read at these multiples of the radii. */
  innerRatio: 0.75,
  outerRatio: 1.3,
  noveltyWeight: 0.45,
  /** A pupil and an iris have outlines too, so a larger ellipse wins a tie. */
  sizeWeight: 0.06,
  /** Under this radius an ellipse is more likely a catchlight. */
  smallRadius: 0.11,
  smallPenalty: 0.2,
  typicalAspect: 0.85,
  aspectPenalty: 0.03,
  offsetPenalty: 0.06,
  asymmetryPenalty: 0.6,
  /** Added to both radii: a lid that is too large looks better than one that leaves the eye showing. */
  margin: 0.012,
} as const;

export interface Ellipse extends Point {
  radiusX: number;
  radiusY: number;
}

type ScoredEllipse = Ellipse & { score: number };

const SIZE = EYE_PATCH.cellCount;
const CELLS_PER_UNIT = SIZE / EYE_PATCH.side;

const DIRECTIONS = Array.from({ length: EYE_SEARCH.angleCount }, (_, index) => {
  const angle = (2 * Math.PI * index) / EYE_SEARCH.angleCount;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});

function getCell(x: number, y: number): number {
  const column = Math.max(1, Math.min(SIZE - 2, (x * CELLS_PER_UNIT + SIZE / 2) | 0));
  return Math.max(1, Math.min(SIZE - 2, (y * CELLS_PER_UNIT + SIZE / 2) | 0)) * SIZE + column;
}

/** Returns 1 for each cell whose colour the fur lacks. `noseSign` is the sign of X towards the nose. */
function computeNovelties([red, green, blue]: Float32Array[], noseSign: number): Float32Array {
  const furCells = DIRECTIONS.filter(({ x, y }) => x * noseSign > -0.1 && y > 0.1).flatMap(
    ({ x, y }) => EYE_SEARCH.furDistances.map((distance) => getCell(x * distance, y * distance)),
  );
  return createField(SIZE, (cell) => {
    let [nearest, secondNearest] = [Infinity, Infinity];
    for (const other of furCells) {
      const greenStep = green[cell] - green[other];
      const distance =
        greenStep ** 2 +
        4 * (red[cell] - red[other] - greenStep) ** 2 +
        4 * (blue[cell] - blue[other] - greenStep) ** 2;
      secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
      nearest = Math.min(nearest, distance);
    }
    return smoothstep(...EYE_SEARCH.noveltyRamp, Math.sqrt(secondNearest));
  });
}

/** Returns a function that rates an ellipse by the edges along it and the colours on both sides. */
function createEllipseScorer(
  patch: Float32Array[],
  noseSign: number,
): (ellipse: Ellipse) => number {
  const channels = patch.map((channel) => blurField(channel, 1));
  const [squaresX, products, squaresY] = [
    [1, 1],
    [1, SIZE],
    [SIZE, SIZE],
  ].map(([first, second]) =>
    createField(SIZE, (cell) =>
      channels.reduce(
        (sum, field) =>
          sum +
          ((field[cell + first] - field[cell - first]) *
            (field[cell + second] - field[cell - second])) /
            3,
        0,
      ),
    ),
  );
  const novelties = computeNovelties(channels, noseSign);
  const { edgeContrast, innerRatio, outerRatio } = EYE_SEARCH;
  return ({ x, y, radiusX, radiusY }) => {
    let sum = 0;
    for (const direction of DIRECTIONS) {
      const [offsetX, offsetY] = [radiusX * direction.x, radiusY * direction.y];
      const [normalX, normalY] = [radiusY * direction.x, radiusX * direction.y];
      const cell = getCell(x + offsetX, y + offsetY);
      const squaredStep = squaresX[cell] + squaresY[cell] + 1e-9;
      const alignment =
        (squaresX[cell] * normalX * normalX +
          2 * products[cell] * normalX * normalY +
          squaresY[cell] * normalY * normalY) /
        (squaredStep * (normalX * normalX + normalY * normalY));
      const step = Math.sqrt(squaredStep);
      sum +=
        (alignment * alignment * step) / (step + edgeContrast) +
        EYE_SEARCH.noveltyWeight *
          (novelties[getCell(x + innerRatio * offsetX, y + innerRatio * offsetY)] -
            novelties[getCell(x + outerRatio * offsetX, y + outerRatio * offsetY)]);
    }
    return (
      sum / DIRECTIONS.length +
      (EYE_SEARCH.sizeWeight * Math.log(radiusX * radiusY)) / 2 -
      EYE_SEARCH.smallPenalty *
        Math.max(0, Math.log(EYE_SEARCH.smallRadius / Math.sqrt(radiusX * radiusY))) -
      EYE_SEARCH.aspectPenalty * Math.log(radiusY / radiusX / EYE_SEARCH.typicalAspect) ** 2 -
      (EYE_SEARCH.offsetPenalty * (x * x + y * y)) / EYE_SEARCH.maxOffset ** 2
    );
  };
}

/** Returns the best position for each size and aspect of an ellipse. */
function listCandidates(scoreEllipse: (ellipse: Ellipse) => number): ScoredEllipse[] {
  const { minRadius, radiusStep, radiusCount, aspects, maxOffset, offsetStep } = EYE_SEARCH;
  const moveToBest = (start: ScoredEllipse, reach: number, step: number): ScoredEllipse => {
    let best = start;
    for (let y = start.y - reach; y < start.y + reach + step / 2; y += step) {
      for (let x = start.x - reach; x < start.x + reach + step / 2; x += step) {
        const ellipse = { x, y, radiusX: start.radiusX, radiusY: start.radiusY, score: 0 };
        if (measureDistance(ellipse, start) > 1.1 * reach + step / 2) continue;
        ellipse.score = scoreEllipse(ellipse);
        if (ellipse.score > best.score) best = ellipse;
      }
    }
    return best;
  };
  return Array.from({ length: radiusCount }, (_, index) => minRadius * radiusStep ** index).flatMap(
    (radius) =>
      aspects.map((aspect) => {
        const [radiusX, radiusY] = [radius / Math.sqrt(aspect), radius * Math.sqrt(aspect)];
        const coarse = moveToBest(
          { x: 0, y: 0, radiusX, radiusY, score: -Infinity },
          maxOffset,
          offsetStep,
        );
        return moveToBest(coarse, offsetStep / 2, offsetStep / 2);
      }),
  );
}

/**
 * Returns the outline of the eye on the left and on the right, relative to its tap. Each patch is
 * the RGB of `EYE_PATCH` around one tap, with the face upright.
 */
export function fitEyeEllipses(patches: Float32Array[][]): Ellipse[] {
  const [firstCandidates, secondCandidates] = patches.map((patch, index) =>
    listCandidates(createEllipseScorer(patch, index === 0 ? 1 : -1)),
  );
  let best = { score: -Infinity, pair: [firstCandidates[0], secondCandidates[0]] };
  for (const first of firstCandidates) {
    for (const second of secondCandidates) {
      const asymmetry =
        Math.log(first.radiusX / second.radiusX) ** 2 +
        2 * Math.log(first.radiusY / second.radiusY) ** 2;
      const score = first.score + second.score - EYE_SEARCH.asymmetryPenalty * asymmetry;
      if (score > best.score) best = { score, pair: [first, second] };
    }
  }
  const { margin } = EYE_SEARCH;
  return best.pair.map(({ x, y, radiusX, radiusY }) => ({
    x,
    y,
    radiusX: radiusX + margin,
    radiusY: radiusY + margin,
  }));
}
