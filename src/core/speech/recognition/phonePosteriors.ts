import {
  CEPSTRUM_LENGTH,
  GAUSSIAN_COUNT,
  MIDDLE_STATE,
  PHONE_COUNT,
  STATES_PER_PHONE,
  STREAM_COUNT,
  WEIGHT_BY_BYTE,
  type AcousticModel,
} from './acousticModel';

const STATE_COUNT = PHONE_COUNT * STATES_PER_PHONE;
/** A Gaussian whose log density is this far below the best of its codebook is omitted. */
const GAUSSIAN_BEAM = 4;
/** Adjacent frames overlap, so likelihoods overstate the evidence: their fourth root is used. */
const ACOUSTIC_SCALE = 0.25;

const gaussianScores = new Float64Array(GAUSSIAN_COUNT);
const stateDensities = new Float64Array(STATES_PER_PHONE);

/** Writes the densities of a codebook's states to `stateDensities`, and returns their log scale. */
function scoreCodebook(
  { means, halfPrecisions, logPeaks, mixtureWeights }: AcousticModel,
  codebookIndex: number,
  features: Float64Array,
): number {
  const firstGaussian = codebookIndex * GAUSSIAN_COUNT;
  let bestScore = -Infinity;
  for (let index = 0; index < GAUSSIAN_COUNT; index++) {
    const offset = (firstGaussian + index) * CEPSTRUM_LENGTH;
    let score = logPeaks[firstGaussian + index];
    for (let order = 0; order < CEPSTRUM_LENGTH; order++) {
      const deviation = features[order] - means[offset + order];
      score -= deviation * deviation * halfPrecisions[offset + order];
    }
    gaussianScores[index] = score;
    if (score > bestScore) bestScore = score;
  }

  stateDensities.fill(0);
  for (let index = 0; index < GAUSSIAN_COUNT; index++) {
    if (gaussianScores[index] < bestScore - GAUSSIAN_BEAM) continue;
    const density = Math.exp(gaussianScores[index] - bestScore);
    const weightOffset = (firstGaussian + index) * STATES_PER_PHONE;
    for (let state = 0; state < STATES_PER_PHONE; state++) {
      stateDensities[state] += density * WEIGHT_BY_BYTE[mixtureWeights[weightOffset + state]];
    }
  }
  return bestScore;
}

/** Returns the scaled likelihood of each state for one frame's `features`, up to a factor. */
function computeStateLikelihoods(
  model: AcousticModel,
  features: Float64Array[],
  isPossible: (phone: number) => boolean,
): Float32Array {
  const likelihoods = new Float32Array(STATE_COUNT).fill(1);
  const logScales = new Float64Array(PHONE_COUNT);
  for (let phone = 0; phone < PHONE_COUNT; phone++) {
    if (!isPossible(phone)) {
      logScales[phone] = -Infinity;
      continue;
    }
    for (let stream = 0; stream < STREAM_COUNT; stream++) {
      logScales[phone] += scoreCodebook(model, phone * STREAM_COUNT + stream, features[stream]);
      for (let state = 0; state < STATES_PER_PHONE; state++) {
        likelihoods[phone * STATES_PER_PHONE + state] *= stateDensities[state];
      }
    }
  }
  const maxLogScale = Math.max(...logScales);
  for (let phone = 0; phone < PHONE_COUNT; phone++) {
    const scale = Math.exp((logScales[phone] - maxLogScale) * ACOUSTIC_SCALE) + Number.EPSILON;
    for (let state = phone * STATES_PER_PHONE; state < (phone + 1) * STATES_PER_PHONE; state++) {
      likelihoods[state] = scale * Math.sqrt(Math.sqrt(likelihoods[state]));
    }
  }
  return likelihoods;
}

/** Multiplies `target` by `factors` element-wise, and scales it to a sum of 1. */
function multiplyDistribution(target: Float32Array, factors: Float32Array): Float32Array {
  let sum = 0;
  for (let state = 0; state < STATE_COUNT; state++) sum += target[state] * factors[state];
  const scale = 1 / sum;
  for (let state = 0; state < STATE_COUNT; state++) target[state] *= factors[state] * scale;
  return target;
}

/** Applies one transition of the network of phones, forwards or backwards in time. */
function applyTransitions(
  { selfLoopProbabilities, successorProbabilities }: AcousticModel,
  input: Float32Array,
  isForward: boolean,
): Float32Array {
  const output = new Float32Array(STATE_COUNT);
  const addEdge = (source: number, target: number, probability: number): void => {
    if (isForward) output[target] += input[source] * probability;
    else output[source] += input[target] * probability;
  };
  for (let phone = 0; phone < PHONE_COUNT; phone++) {
    const entryLoop = selfLoopProbabilities[3 * phone];
    const middleLoop = selfLoopProbabilities[3 * phone + 1];
    const exitLoop = selfLoopProbabilities[3 * phone + 2];
    const middle = phone * STATES_PER_PHONE + MIDDLE_STATE;
    addEdge(middle, middle, middleLoop);
    for (let neighbor = 0; neighbor < PHONE_COUNT; neighbor++) {
      const entry = phone * STATES_PER_PHONE + neighbor;
      const exit = middle + 1 + neighbor;
      addEdge(entry, entry, entryLoop);
      addEdge(entry, middle, 1 - entryLoop);
      addEdge(
        middle,
        exit,
        (1 - middleLoop) * successorProbabilities[phone * PHONE_COUNT + neighbor],
      );
      addEdge(exit, exit, exitLoop);
      addEdge(exit, neighbor * STATES_PER_PHONE + phone, 1 - exitLoop);
    }
  }
  return output;
}

/** Runs the forward-backward algorithm. Returns probabilities indexed [frame][phone]. */
export function computePhonePosteriors(
  model: AcousticModel,
  streams: Float64Array[][],
  isPossible: (frame: number, phone: number) => boolean,
): Float64Array[] {
  const likelihoods: Float32Array[] = [];
  const frameCount = streams[0].length;
  // Each pair of frames is scored once, at its mean, which halves the time without loss of accuracy.
  for (let frame = 0; frame < frameCount; frame += 2) {
    const nextFrame = Math.min(frame + 1, frameCount - 1);
    const features = streams.map((stream) =>
      stream[frame].map((value, order) => (value + stream[nextFrame][order]) / 2),
    );
    likelihoods[frame] = computeStateLikelihoods(model, features, (phone) =>
      isPossible(frame, phone),
    );
    likelihoods[nextFrame] = likelihoods[frame];
  }
  const uniform: Float32Array = new Float32Array(STATE_COUNT).fill(1);
  let forward = uniform;
  const forwardByFrame = likelihoods.map((likelihood) => {
    forward = multiplyDistribution(applyTransitions(model, forward, true), likelihood);
    return forward;
  });

  const posteriors = likelihoods.map(() => new Float64Array(PHONE_COUNT));
  let backward = uniform;
  for (let frame = likelihoods.length - 1; frame >= 0; frame--) {
    const probabilities = multiplyDistribution(forwardByFrame[frame], backward);
    for (let phone = 0, state = 0; phone < PHONE_COUNT; phone++) {
      let sum = 0;
      for (; state < (phone + 1) * STATES_PER_PHONE; state++) sum += probabilities[state];
      posteriors[frame][phone] = sum;
    }
    backward = applyTransitions(model, multiplyDistribution(backward, likelihoods[frame]), false);
  }
  return posteriors;
}
