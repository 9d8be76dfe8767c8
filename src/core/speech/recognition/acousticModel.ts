export const MODEL_SAMPLE_RATE = 16_000;
export const CEPSTRUM_LENGTH = 13;
/** The cepstrum, its first difference and its second difference are modelled independently. */
export const STREAM_COUNT = 3;
export const GAUSSIAN_COUNT = 128;
/** 39 phones and silence. */
export const PHONE_COUNT = 40;
/** An entry state for each preceding phone, a middle state, and an exit for each next phone. */
export const STATES_PER_PHONE = 2 * PHONE_COUNT + 1;
export const MIDDLE_STATE = (STATES_PER_PHONE - 1) / 2;

/** CMU Sphinx's logarithmic code of mixture weights. */
export const WEIGHT_BY_BYTE = new Float64Array(256).map((_, value) => 1.0001 ** (-1024 * value));

/** Left-to-right hidden Markov models of phones. The states of a phone share its Gaussians. */
export interface AcousticModel {
  /** ARPAbet names, and `SIL`. */
  phones: string[];
  /** Indexed [phone][stream][Gaussian][coefficient]. */
  means: Float32Array;
  /** 1 / (2 × variance), indexed like `means`. */
  halfPrecisions: Float32Array;
  /** The log density at the mean, up to a constant. Indexed [phone][stream][Gaussian]. */
  logPeaks: Float32Array;
  /** Indices into `WEIGHT_BY_BYTE`, indexed [phone][stream][Gaussian][state]. */
  mixtureWeights: Uint8Array;
  /** Indexed [phone][entry, middle or exit]. */
  selfLoopProbabilities: Float32Array;
  /** Indexed [phone][next phone]. */
  successorProbabilities: Float32Array;
}
