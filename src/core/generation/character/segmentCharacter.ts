import type { CharacterTaps } from '../../../types/character';
import type { Point } from '../../../types/layout';
import { computeCentroid, measureDistance } from '../../layout/geometry';
import { applyRamp, clamp, lerp } from '../../math';
import { blurField } from '../../raster/blur';
import { findComponents } from '../../raster/components';
import { createField, fillPolygons, selectConnectedCells } from '../../raster/field';
import type { RgbaImage } from '../../raster/image';
import { readImageFields } from '../../raster/imageFields';
import { computeSignedDistances } from '../../raster/signedDistance';
import { clusterColors } from './clusterColors';
import { createCutSolver } from './minimizeCut';

/** Cells per side of the result of `segmentCharacter`. */
export const SEGMENT_SIZE = 256;

/** A distance is in radii of the expected head, and a gain is a log-likelihood ratio. */
const SEGMENTATION = {
  colorCount: 48,
  sharpnessCount: 10,
  sharpnessWeight: 0.8,
  /** The body is often out of focus. */
  bodySharpnessWeight: 0.15,
  maxGain: 2.5,
  /** The cost of a boundary per cell of the head's radius, in flat colour, and its share on an edge. */
  boundaryCost: 0.26,
  minBoundaryShare: 0.08,
  /** The colour step between cells at which the cost has halved. */
  edgeContrast: 0.045,
  seedMargin: 0.15,
  headGain: 0.9,
  headRamp: [1.15, 0.7],
  /** Ears end in this range. The body continues below the head. */
  backgroundGain: 2,
  backgroundRamp: [1.5, 3.4],
  /** The first sample of the background: beyond this distance, or that at the picture's edge. */
  minBackgroundDistance: 2.1,
  minEdgeDistance: 1.25,
  roundCount: 4,
  iterationCount: 45,
} as const;

/** Returns the circle that a head with `taps` typically fills. */
export function estimateHeadCircle({
  eyeR,
  eyeL,
  mouth,
}: CharacterTaps): Point & { radius: number } {
  const middle = computeCentroid([eyeR, eyeL]);
  return {
    x: lerp(middle.x, mouth.x, 0.25),
    y: lerp(middle.y, mouth.y, 0.25),
    radius: 0.4 * measureDistance(eyeR, eyeL) + 0.78 * measureDistance(middle, mouth),
  };
}

/** Returns a level of fine detail per cell. A mean of logarithms ignores a single edge. */
function classifySharpness({ data, width }: RgbaImage): Uint8Array {
  const factor = width / SEGMENT_SIZE;
  const logarithms = createField(SEGMENT_SIZE, (_, column, row) => {
    const offset = 4 * ((row * factor + 1) * width + column * factor + 1) + 1;
    const [across, down] = [4, 4 * width].map((step) =>
      Math.abs(data[offset - step] + data[offset + step] - 2 * data[offset]),
    );
    return Math.log2(1 + across + down);
  });
  return Uint8Array.from(blurField(logarithms, 1, 2), (level) =>
    Math.min(SEGMENTATION.sharpnessCount - 1, 2 * level),
  );
}

/** Returns the log-likelihood ratio of each class, between cells weighted by `inside` and by `outside`. */
function compareHistograms(
  classes: Uint8Array,
  cells: number[],
  inside: Float32Array,
  outside: Float32Array,
): Float64Array {
  const [first, second] = [inside, outside].map((weights) => {
    const counts = new Float64Array(SEGMENTATION.colorCount);
    for (const cell of cells) counts[classes[cell]] += weights[cell];
    const total = counts.reduce((sum, count) => sum + count, 1);
    return counts.map((count) => count / total + 0.002);
  });
  return first.map((share, index) => Math.log(share / second[index]));
}

function computeBoundaryCosts(
  channels: Float32Array[],
  isValid: Float32Array,
  flatCost: number,
): Float32Array {
  return createField(SEGMENT_SIZE, (cell) => {
    if (!(isValid[cell + 1] && isValid[cell + SEGMENT_SIZE])) return 0;
    let squaredStep = 0;
    for (const field of channels) {
      squaredStep +=
        (field[cell + 1] - field[cell]) ** 2 + (field[cell + SEGMENT_SIZE] - field[cell]) ** 2;
    }
    const flatness = 1 / (1 + squaredStep / SEGMENTATION.edgeContrast ** 2 / 3);
    return flatCost * lerp(SEGMENTATION.minBoundaryShare, 1, flatness);
  });
}

/** Sets the regions that `mask` encloses, such as the white of a drawn ear, to 1. */
export function fillHoles(mask: Float32Array, maxCellCount: number): Float32Array {
  for (const { cells } of findComponents(
    mask.map((value) => 1 - value),
    0.5,
  )) {
    if (cells.length < maxCellCount) for (const cell of cells) mask[cell] = 1;
  }
  return mask;
}

/**
 * Returns a mask of the pet or drawing whose face has `taps`, in cells. As in GrabCut, it alternates
 * between models of both regions and the cheapest boundary. `image` is square, a multiple of four
 * times as large, and transparent outside the picture. Cells of `knownMask` belong to the subject.
 */
export function segmentCharacter(
  image: RgbaImage,
  taps: CharacterTaps,
  knownMask?: Float32Array,
): Float32Array {
  const size = SEGMENT_SIZE;
  const [red, green, blue, alpha] = readImageFields(image, size, 4);
  const isValid = createField(size, (cell, column, row) =>
    Number(alpha[cell] > 0.99 && Math.min(column, row) > 0 && Math.max(column, row) < size - 1),
  );
  const cells = [...isValid.keys()].filter((cell) => isValid[cell]);
  const head = estimateHeadCircle(taps);
  const eyeDistance = measureDistance(taps.eyeR, taps.eyeL);
  const [axisX, axisY] = [
    (taps.eyeL.x - taps.eyeR.x) / eyeDistance,
    (taps.eyeL.y - taps.eyeR.y) / eyeDistance,
  ];
  const distances = createField(
    size,
    (_, x, y) => Math.sqrt((x - head.x) ** 2 + (y - head.y) ** 2) / head.radius,
  );
  const isUnderHead = createField(size, (_, x, y) => {
    const across = ((x - head.x) * axisX + (y - head.y) * axisY) / head.radius;
    const down = ((y - head.y) * axisX - (x - head.x) * axisY) / head.radius;
    return Number(down > 0 && Math.abs(across) < 1.2 + 0.5 * down);
  });
  // The background can show between eyes that stand on top of the head.
  const faceInsets = computeSignedDistances(
    fillPolygons(size, [[taps.eyeR, head, taps.eyeL, taps.mouth]]),
  );
  const seeds = createField(size, (cell) =>
    Math.max(
      knownMask?.[cell] ?? 0,
      Number(faceInsets[cell] > -SEGMENTATION.seedMargin * head.radius),
    ),
  );

  const coverage = blurField(isValid, 2);
  const inside = createField(
    size,
    (cell) => isValid[cell] * Math.max(seeds[cell], Number(distances[cell] < 0.75)),
  );
  let outside = createField(size, (cell) => {
    const minDistance =
      SEGMENTATION[coverage[cell] < 0.95 ? 'minEdgeDistance' : 'minBackgroundDistance'];
    return Number(distances[cell] > minDistance) * lerp(1, 0.1, isUnderHead[cell]);
  });
  const colors = clusterColors([red, green, blue], cells, SEGMENTATION.colorCount);
  const sharpnesses = classifySharpness(image);
  const priors = createField(
    size,
    (cell) =>
      SEGMENTATION.headGain * applyRamp(SEGMENTATION.headRamp, distances[cell]) -
      SEGMENTATION.backgroundGain *
        applyRamp(SEGMENTATION.backgroundRamp, distances[cell]) *
        lerp(1, 0.1, isUnderHead[cell]) +
      10 * seeds[cell],
  );
  const boundaryCosts = computeBoundaryCosts([red, green, blue], isValid, 1);
  const solveCut = createCutSolver({ boundaryCosts, cells: new Int32Array(cells) }, inside);
  const gains = new Float32Array(size * size);
  for (let round = 0; round < SEGMENTATION.roundCount; round++) {
    const [colorGains, sharpnessGains] = [colors, sharpnesses].map((classes) =>
      compareHistograms(classes, cells, inside, outside),
    );
    for (const cell of cells) {
      const gain =
        colorGains[colors[cell]] +
        lerp(SEGMENTATION.sharpnessWeight, SEGMENTATION.bodySharpnessWeight, isUnderHead[cell]) *
          sharpnessGains[sharpnesses[cell]];
      gains[cell] =
        (clamp(gain, -SEGMENTATION.maxGain, SEGMENTATION.maxGain) + priors[cell]) /
        (SEGMENTATION.boundaryCost * head.radius);
    }
    solveCut(gains, SEGMENTATION.iterationCount);
    // What is not yet labelled under the head may be the body, so it says little about the background.
    outside = createField(size, (cell) => (1 - inside[cell]) * lerp(1, 0.3, isUnderHead[cell]));
  }
  return fillHoles(selectConnectedCells(inside, seeds), head.radius ** 2);
}
