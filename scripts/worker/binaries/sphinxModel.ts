import {
  CEPSTRUM_LENGTH,
  GAUSSIAN_COUNT,
  STATES_PER_PHONE,
  STREAM_COUNT,
  type AcousticModel,
} from '../../../src/core/speech/recognition/acousticModel';
import { readPackageFile } from '../packageFiles';
import { computeLogDeterminant, reduceMixture, type Gaussian } from './reduceMixture';

const MODEL_DIRECTORY = 'soundswallower/model/en-us';
/** The model's first phones are noise fillers, which are omitted. */
const FILLER_COUNT = 2;
const SOURCE_GAUSSIAN_COUNT = 128;
const GAUSSIANS_PER_PHONE = STREAM_COUNT * SOURCE_GAUSSIAN_COUNT;
const MIN_VARIANCE = 1e-4;
/** A byte `value` in `sendump` denotes the mixture weight `WEIGHT_BASE ** value`. */
const WEIGHT_BASE = 1.0001 ** -1024;

/** Reads the last `count` floats of a Sphinx-3 parameter file, which precede its checksum. */
function readTrailingFloats(fileName: string, count: number): number[] {
  const file = readPackageFile(`${MODEL_DIRECTORY}/${fileName}`);
  const startOffset = file.length - 4 * (count + 1);
  return Array.from({ length: count }, (_, index) => file.readFloatLE(startOffset + 4 * index));
}

/** The binary `mdef` holds a description, ten counts, then null-terminated phone names. */
function readModelDefinition(): { phones: string[]; senoneCount: number } {
  const file = readPackageFile(`${MODEL_DIRECTORY}/mdef`);
  const countsOffset = 12 + file.readInt32LE(8);
  const names = file
    .toString('latin1', countsOffset + 40)
    .split('\0', file.readInt32LE(countsOffset));
  return { phones: names.slice(FILLER_COUNT), senoneCount: file.readInt32LE(countsOffset + 16) };
}

/** Returns the Gaussians in the order [phone][stream][Gaussian], with their states' weights. */
function readGaussians(phoneCount: number, senoneCount: number): Gaussian[] {
  const gaussianCount = phoneCount * GAUSSIANS_PER_PHONE;
  const means = readTrailingFloats('means', gaussianCount * CEPSTRUM_LENGTH);
  const variances = readTrailingFloats('variances', gaussianCount * CEPSTRUM_LENGTH);
  // Indexed [stream][Gaussian][senone]. The context-independent senones come first.
  const weightBytes = readPackageFile(`${MODEL_DIRECTORY}/sendump`).subarray(
    -GAUSSIANS_PER_PHONE * senoneCount,
  );
  return Array.from({ length: gaussianCount }, (_, index) => {
    const firstSenone = (FILLER_COUNT + Math.floor(index / GAUSSIANS_PER_PHONE)) * STATES_PER_PHONE;
    const weightOffset = (index % GAUSSIANS_PER_PHONE) * senoneCount + firstSenone;
    const range = [index * CEPSTRUM_LENGTH, (index + 1) * CEPSTRUM_LENGTH];
    return {
      weights: Array.from(
        weightBytes.subarray(weightOffset, weightOffset + STATES_PER_PHONE),
        (value) => WEIGHT_BASE ** value,
      ),
      means: means.slice(...range),
      variances: variances.slice(...range).map((variance) => Math.max(variance, MIN_VARIANCE)),
    };
  });
}

/**
 * Extracts the context-independent part of the CMU Sphinx US English acoustic model and reduces
 * each codebook to `GAUSSIAN_COUNT` Gaussians.
 */
export function extractAcousticModel(): AcousticModel {
  const { phones, senoneCount } = readModelDefinition();
  const sourceGaussians = readGaussians(phones.length, senoneCount);
  const gaussians = Array.from({ length: phones.length * STREAM_COUNT }, () =>
    reduceMixture(sourceGaussians.splice(0, SOURCE_GAUSSIAN_COUNT), GAUSSIAN_COUNT),
  ).flat();
  const stateCount = phones.length * STATES_PER_PHONE;
  // Indexed [phone][source state][target state], where the last target is the exit.
  const transitionCounts = readTrailingFloats(
    'transition_matrices',
    stateCount * (STATES_PER_PHONE + 1),
  );

  return {
    phones,
    means: new Float32Array(gaussians.flatMap(({ means }) => means)),
    halfPrecisions: new Float32Array(
      gaussians.flatMap(({ variances }) => variances.map((variance) => 0.5 / variance)),
    ),
    logPeaks: Float32Array.from(gaussians, (gaussian) => -computeLogDeterminant(gaussian) / 2),
    mixtureWeights: new Float32Array(gaussians.flatMap(({ weights }) => weights)),
    selfLoopProbabilities: Float32Array.from({ length: stateCount }, (_, state) => {
      const offset = state * (STATES_PER_PHONE + 1) + (state % STATES_PER_PHONE);
      return transitionCounts[offset] / (transitionCounts[offset] + transitionCounts[offset + 1]);
    }),
  };
}
