import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  CEPSTRUM_LENGTH,
  GAUSSIAN_COUNT,
  MIDDLE_STATE,
  PHONE_COUNT,
  STATES_PER_PHONE,
  STREAM_COUNT,
  WEIGHT_BY_BYTE,
  type AcousticModel,
} from '../../../src/core/speech/recognition/acousticModel';
import { estimateSuccessorProbabilities } from './phoneBigrams';

/** The model's first phones are noise fillers, which are omitted. */
const FILLER_COUNT = 2;
const GAUSSIANS_PER_PHONE = STREAM_COUNT * GAUSSIAN_COUNT;
const SENONES_PER_PHONE = 3;
const MIN_VARIANCE = 1e-4;

/** Reads the last `count` floats of a Sphinx-3 parameter file, which precede its checksum. */
function readTrailingFloats(filePath: string, count: number): number[] {
  const file = readFileSync(filePath);
  const startOffset = file.length - 4 * (count + 1);
  return Array.from({ length: count }, (_, index) => file.readFloatLE(startOffset + 4 * index));
}

interface ModelDefinition {
  phones: string[];
  senoneCount: number;
  /** The phones are indices into `phones`. */
  triphones: { phone: number; left: number; right: number; senones: number[] }[];
}

/** Parses the binary `mdef`, whose header describes its format. */
function readModelDefinition(filePath: string): ModelDefinition {
  const file = readFileSync(filePath);
  const countsOffset = 12 + file.readInt32LE(8);
  const [baseCount, entryCount, , , senoneCount, , , , treeNodeCount] = Array.from(
    { length: 10 },
    (_, index) => file.readInt32LE(countsOffset + 4 * index),
  );
  const names = file.toString('latin1', countsOffset + 40).split('\0', baseCount);
  const entriesOffset =
    4 * Math.ceil((countsOffset + 41 + names.join(' ').length) / 4) + 8 * treeNodeCount;
  const sequencesOffset = entriesOffset + 12 * entryCount + 4;
  const triphones = Array.from({ length: entryCount - baseCount }, (_, index) => {
    const offset = entriesOffset + 12 * (baseCount + index);
    const sequenceOffset = sequencesOffset + 2 * SENONES_PER_PHONE * file.readInt32LE(offset);
    const [phone, left, right] = [9, 10, 11].map((field) => file[offset + field] - FILLER_COUNT);
    return {
      phone,
      left,
      right,
      senones: [0, 2, 4].map((field) => file.readUInt16LE(sequenceOffset + field)),
    };
  });
  return { phones: names.slice(FILLER_COUNT), senoneCount, triphones };
}

/** Returns each senone's share of each state, indexed [phone][state]. The shares sum to 1. */
function listSenoneShares(
  { phones, triphones }: ModelDefinition,
  successorProbabilities: Float32Array,
): { senone: number; share: number }[][][] {
  // A context without triphones falls back to the context-independent senone.
  const countsByPhone = phones.map((_, phone) =>
    Array.from({ length: STATES_PER_PHONE }, (_, state) => {
      const senone =
        (FILLER_COUNT + phone) * SENONES_PER_PHONE + 1 + Math.sign(state - MIDDLE_STATE);
      return new Map([[senone, Number.EPSILON]]);
    }),
  );
  for (const { phone, left, right, senones } of triphones) {
    const count =
      successorProbabilities[left * PHONE_COUNT + phone] *
      successorProbabilities[phone * PHONE_COUNT + right];
    [left, MIDDLE_STATE, MIDDLE_STATE + 1 + right].forEach((state, position) => {
      const counts = countsByPhone[phone][state];
      counts.set(senones[position], (counts.get(senones[position]) ?? 0) + count);
    });
  }
  return countsByPhone.map((states) =>
    states.map((counts) => {
      const total = [...counts.values()].reduce((sum, count) => sum + count);
      return [...counts].map(([senone, count]) => ({ senone, share: count / total }));
    }),
  );
}

function readMixtureWeights(
  filePath: string,
  definition: ModelDefinition,
  successorProbabilities: Float32Array,
): Uint8Array {
  const { senoneCount } = definition;
  // Indexed [stream][Gaussian][senone].
  const weightBytes = readFileSync(filePath).subarray(-GAUSSIANS_PER_PHONE * senoneCount);
  const weights = listSenoneShares(definition, successorProbabilities).flatMap((states) =>
    Array.from({ length: GAUSSIANS_PER_PHONE }, (_, gaussian) =>
      states.map((shares) =>
        shares.reduce(
          (sum, { senone, share }) =>
            sum + share * WEIGHT_BY_BYTE[weightBytes[gaussian * senoneCount + senone]],
          0,
        ),
      ),
    ).flat(),
  );
  return Uint8Array.from(weights, (weight) =>
    Math.round(Math.log(weight) / Math.log(WEIGHT_BY_BYTE[1])),
  );
}

/** Reads a CMU Sphinx model, and averages its triphones into states that depend on one neighbour. */
export function extractAcousticModel(directory: string): AcousticModel {
  const definition = readModelDefinition(join(directory, 'mdef'));
  const successorProbabilities = estimateSuccessorProbabilities(definition.phones);
  const gaussianCount = PHONE_COUNT * GAUSSIANS_PER_PHONE;
  const valueCount = gaussianCount * CEPSTRUM_LENGTH;
  const variances = readTrailingFloats(join(directory, 'variances'), valueCount).map((variance) =>
    Math.max(variance, MIN_VARIANCE),
  );
  const rowCount = PHONE_COUNT * SENONES_PER_PHONE;
  // Indexed [phone][source state][target state], where the last target is the exit.
  const transitionCounts = readTrailingFloats(
    join(directory, 'transition_matrices'),
    rowCount * (SENONES_PER_PHONE + 1),
  );

  return {
    phones: definition.phones,
    means: Float32Array.from(readTrailingFloats(join(directory, 'means'), valueCount)),
    halfPrecisions: Float32Array.from(variances, (variance) => 0.5 / variance),
    logPeaks: Float32Array.from({ length: gaussianCount }, (_, index) =>
      variances
        .slice(index * CEPSTRUM_LENGTH, (index + 1) * CEPSTRUM_LENGTH)
        .reduce((sum, variance) => sum - Math.log(variance) / 2, 0),
    ),
    mixtureWeights: readMixtureWeights(
      join(directory, 'sendump'),
      definition,
      successorProbabilities,
    ),
    selfLoopProbabilities: Float32Array.from({ length: rowCount }, (_, row) => {
      const offset = row * (SENONES_PER_PHONE + 1) + (row % SENONES_PER_PHONE);
      return transitionCounts[offset] / (transitionCounts[offset] + transitionCounts[offset + 1]);
    }),
    successorProbabilities,
  };
}
