import {
  CEPSTRUM_LENGTH,
  GAUSSIAN_COUNT,
  STATES_PER_PHONE,
  STREAM_COUNT,
  type AcousticModel,
} from './acousticModel';

/** A Gaussian whose log density is this far below the best of its codebook is omitted. */
const GAUSSIAN_BEAM = 2.5;
/** Adjacent frames overlap, so their log likelihoods overstate the evidence. */
const ACOUSTIC_SCALE = 0.25;

/** Adds the log likelihoods of one stream under one phone's states to `logLikelihoods`. */
function scoreCodebook(
  { means, halfPrecisions, logPeaks, mixtureWeights }: AcousticModel,
  codebookIndex: number,
  frames: readonly Float64Array[],
  logLikelihoods: readonly Float64Array[],
): void {
  const firstGaussian = codebookIndex * GAUSSIAN_COUNT;
  const firstState = Math.floor(codebookIndex / STREAM_COUNT) * STATES_PER_PHONE;
  const scores = new Float64Array(GAUSSIAN_COUNT);
  const densities = new Float64Array(STATES_PER_PHONE);

  for (let frame = 0; frame < frames.length; frame++) {
    const features = frames[frame];
    let bestScore = -Infinity;
    let offset = firstGaussian * CEPSTRUM_LENGTH;
    for (let index = 0; index < GAUSSIAN_COUNT; index++) {
      let score = logPeaks[firstGaussian + index];
      for (let order = 0; order < CEPSTRUM_LENGTH; order++, offset++) {
        const deviation = features[order] - means[offset];
        score -= deviation * deviation * halfPrecisions[offset];
      }
      scores[index] = score;
      if (score > bestScore) bestScore = score;
    }

    for (let index = 0; index < GAUSSIAN_COUNT; index++) {
      if (scores[index] < bestScore - GAUSSIAN_BEAM) continue;
      const density = Math.exp(scores[index] - bestScore);
      const weightOffset = (firstGaussian + index) * STATES_PER_PHONE;
      for (let state = 0; state < STATES_PER_PHONE; state++) {
        densities[state] += density * mixtureWeights[weightOffset + state];
      }
    }
    for (let state = 0; state < STATES_PER_PHONE; state++) {
      logLikelihoods[frame][firstState + state] += bestScore + Math.log(densities[state]);
      densities[state] = 0;
    }
  }
}

/** Returns likelihoods relative to each frame's best state, indexed [frame][state]. */
function computeStateLikelihoods(model: AcousticModel, streams: Float64Array[][]): Float64Array[] {
  const logLikelihoods = streams[0].map(
    () => new Float64Array(model.phones.length * STATES_PER_PHONE),
  );
  for (let index = 0; index < model.phones.length * STREAM_COUNT; index++) {
    scoreCodebook(model, index, streams[index % STREAM_COUNT], logLikelihoods);
  }
  return logLikelihoods.map((scores) => {
    const bestScore = Math.max(...scores);
    return scores.map((score) => Math.exp((score - bestScore) * ACOUSTIC_SCALE) + Number.EPSILON);
  });
}

/** Returns the element-wise product, scaled to a sum of 1. */
function multiplyDistributions(left: Float64Array, right: Float64Array): Float64Array {
  const product = new Float64Array(left.length);
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index] * right[index];
  for (let index = 0; index < left.length; index++)
    product[index] = (left[index] * right[index]) / sum;
  return product;
}

/** Applies one transition of the loop in which any phone follows any other, forwards or backwards. */
function applyTransitions(
  { phones, selfLoopProbabilities }: AcousticModel,
  input: Float64Array,
  direction: 1 | -1,
): Float64Array {
  const output = new Float64Array(input.length);
  const lastPosition = STATES_PER_PHONE - 1;
  const [entryPosition, exitPosition] = direction === 1 ? [0, lastPosition] : [lastPosition, 0];
  // The exit probability belongs to the earlier state: the source forwards, the target backwards.
  const outflows =
    direction === 1
      ? input.map((value, state) => value * (1 - selfLoopProbabilities[state]))
      : input;
  let loopFlow = 0;
  for (let state = exitPosition; state < input.length; state += STATES_PER_PHONE) {
    loopFlow += outflows[state] / phones.length;
  }
  for (let state = 0; state < input.length; state++) {
    const selfLoop = selfLoopProbabilities[state];
    const inflow =
      state % STATES_PER_PHONE === entryPosition ? loopFlow : outflows[state - direction];
    output[state] = input[state] * selfLoop + inflow * (direction === 1 ? 1 : 1 - selfLoop);
  }
  return output;
}

/** Runs the forward-backward algorithm. Returns probabilities indexed [frame][phone]. */
export function computePhonePosteriors(
  model: AcousticModel,
  streams: Float64Array[][],
): Float64Array[] {
  const likelihoods = computeStateLikelihoods(model, streams);
  const uniform: Float64Array = new Float64Array(model.phones.length * STATES_PER_PHONE).fill(1);
  let forward = uniform;
  const forwardByFrame = likelihoods.map((likelihood) => {
    forward = multiplyDistributions(applyTransitions(model, forward, 1), likelihood);
    return forward;
  });

  const posteriors = likelihoods.map(() => new Float64Array(model.phones.length));
  let backward = uniform;
  for (let frame = likelihoods.length - 1; frame >= 0; frame--) {
    multiplyDistributions(forwardByFrame[frame], backward).forEach((probability, state) => {
      posteriors[frame][Math.floor(state / STATES_PER_PHONE)] += probability;
    });
    backward = applyTransitions(model, multiplyDistributions(backward, likelihoods[frame]), -1);
  }
  return posteriors;
}
