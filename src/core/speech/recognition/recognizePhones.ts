import { FRAME_MS } from '../pcm';
import { getArticulation, type Articulation, type TimedPhone } from '../phonemes';
import type { AcousticModel } from './acousticModel';
import { computeFeatures } from './features';
import { computePhonePosteriors } from './phonePosteriors';

/** The gain per correct frame: a missed lip shape is more visible than a missed tongue consonant. */
const GAIN_BY_ARTICULATION: Record<Articulation, number> = {
  rest: 1,
  A: 1.4,
  E: 1,
  O: 1.3,
  U: 1.3,
  MBP: 2,
  FV: 1.8,
  coronal: 0.3,
  dorsal: 0.2,
};
const ARTICULATIONS = Object.keys(GAIN_BY_ARTICULATION) as Articulation[];

/** Subtracted per change of articulation, which suppresses shapes of one or two frames. */
const CHANGE_PENALTY = 0.05;

/** Returns the sequence of indices that maximises the sum of `gainsByFrame` less the penalties. */
function findBestPath(gainsByFrame: readonly number[][]): number[] {
  let totals = ARTICULATIONS.map(() => 0);
  const totalsByFrame = gainsByFrame.map((gains) => {
    const changedTotal = Math.max(...totals) - CHANGE_PENALTY;
    totals = totals.map((total, index) => Math.max(total, changedTotal) + gains[index]);
    return totals;
  });

  let pathIndex = totals.indexOf(Math.max(...totals));
  const reversedPath = totalsByFrame.reverse().map((frameTotals) => {
    const bestTotal = Math.max(...frameTotals);
    if (frameTotals[pathIndex] < bestTotal - CHANGE_PENALTY)
      pathIndex = frameTotals.indexOf(bestTotal);
    return pathIndex;
  });
  return reversedPath.reverse();
}

/**
 * Segments `samples` by articulation and names each segment after one phone of its class. Phones
 * that look alike pool their probabilities. No dictionary is used, so any language works.
 */
export function recognizePhones(model: AcousticModel, samples: Float32Array): TimedPhone[] {
  const classIndices = model.phones.map((phone) => ARTICULATIONS.indexOf(getArticulation(phone)));
  const gainsByFrame = computePhonePosteriors(model, computeFeatures(samples)).map((posteriors) => {
    const gains = ARTICULATIONS.map(() => 0);
    classIndices.forEach((classIndex, phoneIndex) => {
      gains[classIndex] += posteriors[phoneIndex] * GAIN_BY_ARTICULATION[ARTICULATIONS[classIndex]];
    });
    return gains;
  });
  return findBestPath(gainsByFrame).flatMap((classIndex, frame, path) =>
    classIndex === path[frame + 1]
      ? []
      : { phone: model.phones[classIndices.indexOf(classIndex)], endMs: (frame + 1) * FRAME_MS },
  );
}
