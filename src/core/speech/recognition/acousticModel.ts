export const MODEL_SAMPLE_RATE = 16_000;
export const CEPSTRUM_LENGTH = 13;
/** The cepstrum, its first difference and its second difference are modelled independently. */
export const STREAM_COUNT = 3;
export const GAUSSIAN_COUNT = 32;
export const STATES_PER_PHONE = 3;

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
  /** Indexed [phone][stream][Gaussian][state]. */
  mixtureWeights: Float32Array;
  /** Indexed [phone][state]. */
  selfLoopProbabilities: Float32Array;
}
