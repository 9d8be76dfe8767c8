import type { Viseme } from '../../../types/viseme';
import { gateVisemes } from '../intervals';
import { normalizeLoudness } from '../loudness';
import { FRAME_MS, type Pcm } from '../pcm';
import {
  convertArticulationsToVisemes,
  getArticulation,
  type TimedArticulation,
} from '../phonemes';
import { detectVoiceActivity } from './voiceActivity';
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
/** A closure whose probability never reaches this is more likely a tongue consonant. */
const MIN_CLOSURE_PROBABILITY = 0.22;
/** A held note takes the vowel that is likeliest within this many frames, so it does not flicker. */
const NOTE_SMOOTHING_RADIUS = 25;
const VOWELS: readonly RecognizedArticulation[] = ['A', 'E', 'O', 'U'];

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

/** Returns probabilities indexed [frame][articulation]. Phones that look alike are pooled. */
function computeArticulationProbabilities(
  model: AcousticModel,
  pcm: Pcm,
  isHeld: Uint8Array,
): number[][] {
  const classIndices = model.phones.map((phone) =>
    ARTICULATIONS.indexOf(getRecognizedArticulation(phone)),
  );
  const features = computeFeatures(normalizeLoudness(pcm).samples, isHeld);
  const vowelMask = classIndices.map((classIndex) => VOWELS.includes(ARTICULATIONS[classIndex]));
  return computePhonePosteriors(
    model,
    features,
    (frame, phone) => !isHeld[frame] || vowelMask[phone],
  ).map((posteriors) => {
    const probabilities = ARTICULATIONS.map(() => 0);
    classIndices.forEach((classIndex, phone) => (probabilities[classIndex] += posteriors[phone]));
    return probabilities;
  });
}

function selectArticulations(probabilities: number[][], isHeld: Uint8Array): TimedArticulation[] {
  const gainsByFrame = probabilities.map((_, frame) => {
    const radius = isHeld[frame] * NOTE_SMOOTHING_RADIUS;
    const frames = probabilities.slice(Math.max(0, frame - radius), frame + radius + 1);
    return ARTICULATIONS.map(
      (name, index) =>
        (GAIN_BY_ARTICULATION[name] * frames.reduce((sum, row) => sum + row[index], 0)) /
        frames.length,
    );
  });
  let peakProbability = 0;
  return findBestPath(gainsByFrame).flatMap((classIndex, frame, path) => {
    if (classIndex !== path[frame - 1]) peakProbability = 0;
    peakProbability = Math.max(peakProbability, probabilities[frame][classIndex]);
    if (classIndex === path[frame + 1]) return [];
    const articulation = ARTICULATIONS[classIndex];
    const isUnlikely = articulation === 'MBP' && peakProbability < MIN_CLOSURE_PROBABILITY;
    return { articulation: isUnlikely ? 'coronal' : articulation, endMs: (frame + 1) * FRAME_MS };
  });
}

/**
 * Returns the mouth shapes of a recording at `MODEL_SAMPLE_RATE`; none if it has no voice. No
 * dictionary is used, so any language works.
 */
export function recognizeVisemes(
  model: AcousticModel,
  pcm: Pcm,
  speechProbabilities: Float32Array,
): Viseme[] {
  const { intervals, isHeld } = detectVoiceActivity(pcm, speechProbabilities);
  if (intervals.length === 0) return [];
  const articulations = selectArticulations(
    computeArticulationProbabilities(model, pcm, isHeld),
    isHeld,
  );
  return gateVisemes(convertArticulationsToVisemes(articulations), intervals);
}
