import type { Viseme } from '../../../types/viseme';
import { gateVisemes } from '../intervals';
import { normalizeLoudness } from '../loudness';
import { FRAME_MS, type Pcm } from '../pcm';
import {
  convertArticulationsToVisemes,
  getArticulation,
  type TimedArticulation,
} from '../phonemes';
import { detectVoiceActivity } from '../voiceActivity';
import type { AcousticModel } from './acousticModel';
import { computeFeatures } from './features';
import { computePhonePosteriors } from './phonePosteriors';

/** The gain per correct frame: a missed lip shape is more visible than a missed tongue consonant. */
const GAIN_BY_ARTICULATION = {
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
type RecognizedArticulation = keyof typeof GAIN_BY_ARTICULATION;
const ARTICULATIONS = Object.keys(GAIN_BY_ARTICULATION) as RecognizedArticulation[];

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

/** The recogniser cannot tell the tongue consonants apart reliably, so they get no own shapes. */
function getRecognizedArticulation(phone: string): RecognizedArticulation {
  const articulation = phone === 'L' ? 'dorsal' : getArticulation(phone);
  return ARTICULATIONS.find((name) => name === articulation) ?? 'coronal';
}

/**
 * Segments `samples` by articulation. Phones that look alike pool their probabilities.
 * No dictionary is used, so any language works.
 */
function recognizeArticulations(model: AcousticModel, samples: Float32Array): TimedArticulation[] {
  const classIndices = model.phones.map((phone) =>
    ARTICULATIONS.indexOf(getRecognizedArticulation(phone)),
  );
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
      : { articulation: ARTICULATIONS[classIndex], endMs: (frame + 1) * FRAME_MS },
  );
}

/** Returns the mouth shapes of a recording at `MODEL_SAMPLE_RATE`; none if it has no voice. */
export function recognizeVisemes(model: AcousticModel, pcm: Pcm): Viseme[] {
  const intervals = detectVoiceActivity(pcm);
  if (intervals.length === 0) return [];
  const articulations = recognizeArticulations(model, normalizeLoudness(pcm).samples);
  return gateVisemes(convertArticulationsToVisemes(articulations), intervals);
}
