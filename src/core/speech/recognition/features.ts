import FFT from 'fft.js';
import { clamp, lerp } from '../../math';
import { FRAME_MS, getSampleCount } from '../pcm';
import { CEPSTRUM_LENGTH, MODEL_SAMPLE_RATE } from './acousticModel';

// These values are fixed by the front end with which the acoustic model was trained.
const HOP_LENGTH = getSampleCount(FRAME_MS, MODEL_SAMPLE_RATE);
const WINDOW_LENGTH = 410;
const FFT_SIZE = 512;
const PRE_EMPHASIS = 0.97;
const BAND_COUNT = 25;
const FREQUENCY_RANGE_HZ = { min: 130, max: 6800 };
const LIFTER_LENGTH = 22;

/** About the band energy of 16-bit quantisation noise; it bounds the logarithm of silence. */
const MIN_ENERGY = 1e-9;
const NOISE_PERCENTILE = 0.1;
/** The mean of noise energy is about twice its 10th percentile. */
const NOISE_OVERESTIMATE = 2;
const MIN_NOISE_GAIN = 0.05;
const ENERGY_SMOOTHING = 0.3;
const GAIN_SMOOTHING_RADIUS = 4;
/** The mean of the bundled phrases. A held vowel's own mean would cancel its formants. */
const TYPICAL_MEAN_CEPSTRUM = [
  -48.6, 0.8, 0.9, 6.1, -1.9, -1.5, -0.3, 0.6, -1.2, -3.1, 2.9, 0.6, -1.6,
];

function createVector(length: number, getValue: (index: number) => number): Float64Array {
  return new Float64Array(length).map((_, index) => getValue(index));
}

function multiplyMatrix(rows: readonly Float64Array[], vector: Float64Array): Float64Array {
  return createVector(rows.length, (rowIndex) => {
    const row = rows[rowIndex];
    let sum = 0;
    for (let index = 0; index < row.length; index++) sum += row[index] * vector[index];
    return sum;
  });
}

/** Returns triangular filters of unit area over FFT bins, evenly spaced on the mel scale. */
function createMelFilters(): Float64Array[] {
  const binHz = MODEL_SAMPLE_RATE / FFT_SIZE;
  const { min, max } = FREQUENCY_RANGE_HZ;
  const edges = createVector(BAND_COUNT + 2, (index) => {
    const mel = lerp(Math.log1p(min / 700), Math.log1p(max / 700), index / (BAND_COUNT + 1));
    return Math.round((700 * Math.expm1(mel)) / binHz);
  });
  return Array.from({ length: BAND_COUNT }, (_, band) => {
    const [start, peak, end] = edges.subarray(band);
    return createVector(end, (bin) => {
      const height = Math.min((bin - start) / (peak - start), (end - bin) / (end - peak));
      return (2 * Math.max(0, height)) / ((end - start) * binHz);
    });
  });
}

function computeMelSpectra(samples: Float32Array): Float64Array[] {
  const filters = createMelFilters();
  const fft = new FFT(FFT_SIZE);
  const hammingWindow = createVector(
    WINDOW_LENGTH,
    (index) => 0.54 - 0.46 * Math.cos((2 * Math.PI * index) / (WINDOW_LENGTH - 1)),
  );
  // The padding centres each window on its frame.
  const padded = new Float32Array(samples.length + WINDOW_LENGTH);
  padded.set(samples, (WINDOW_LENGTH - HOP_LENGTH) / 2 + 1);
  const windowed = new Float64Array(FFT_SIZE);
  const powers = new Float64Array(FFT_SIZE / 2);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  return Array.from({ length: Math.floor(samples.length / HOP_LENGTH) }, (_, frame) => {
    for (let offset = 0, index = frame * HOP_LENGTH; offset < WINDOW_LENGTH; offset++, index++) {
      windowed[offset] = (padded[index + 1] - PRE_EMPHASIS * padded[index]) * hammingWindow[offset];
    }
    fft.realTransform(spectrum, windowed);
    for (let bin = 0; bin < FFT_SIZE / 2; bin++) {
      powers[bin] = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
    }
    return multiplyMatrix(filters, powers);
  });
}

/** Attenuates each band by its share of steady noise, with gains smoothed in time and frequency. */
function suppressNoise(spectra: readonly Float64Array[], isHeld: Uint8Array): Float64Array[] {
  const unheldSpectra = spectra.filter((_, frame) => !isHeld[frame]);
  const noise = createVector(BAND_COUNT, (band) => {
    const energies = Float64Array.from(unheldSpectra, (spectrum) => spectrum[band]).sort();
    return NOISE_OVERESTIMATE * energies[Math.floor(energies.length * NOISE_PERCENTILE)];
  });
  let smoothed = spectra[0];
  return spectra.map((spectrum, frame) => {
    if (isHeld[frame]) return spectrum;
    smoothed = smoothed.map((energy, band) => lerp(energy, spectrum[band], ENERGY_SMOOTHING));
    const gains = smoothed.map((energy, band) =>
      Math.max(MIN_NOISE_GAIN, 1 - noise[band] / (energy + MIN_ENERGY)),
    );
    return spectrum.map((energy, band) => {
      const start = Math.max(0, band - GAIN_SMOOTHING_RADIUS);
      const end = Math.min(BAND_COUNT, band + GAIN_SMOOTHING_RADIUS + 1);
      let gainSum = 0;
      for (let index = start; index < end; index++) gainSum += gains[index];
      return (energy * gainSum) / (end - start);
    });
  });
}

/** Subtracting the mean cepstrum cancels the microphone's frequency response and gain. */
function computeCepstra(spectra: readonly Float64Array[], isHeld: Uint8Array): Float64Array[] {
  const cosineTransform = Array.from({ length: CEPSTRUM_LENGTH }, (_, order) => {
    const lifter = 1 + (LIFTER_LENGTH / 2) * Math.sin((Math.PI * order) / LIFTER_LENGTH);
    const scale = lifter * Math.sqrt((order === 0 ? 1 : 2) / BAND_COUNT);
    return createVector(
      BAND_COUNT,
      (band) => scale * Math.cos((Math.PI * order * (band + 0.5)) / BAND_COUNT),
    );
  });
  const cepstra = spectra.map((spectrum) =>
    multiplyMatrix(
      cosineTransform,
      spectrum.map((energy) => Math.log(energy + MIN_ENERGY)),
    ),
  );
  const unheldCepstra = cepstra.filter((_, frame) => !isHeld[frame]);
  const mean = createVector(
    CEPSTRUM_LENGTH,
    (order) =>
      unheldCepstra.reduce((sum, cepstrum) => sum + cepstrum[order], 0) / unheldCepstra.length,
  );
  return cepstra.map((cepstrum, frame) =>
    cepstrum.map((value, order) => value - (isHeld[frame] ? TYPICAL_MEAN_CEPSTRUM : mean)[order]),
  );
}

/**
 * Returns the features of `samples` at `MODEL_SAMPLE_RATE`, indexed [stream][frame][coefficient].
 * The frames of `isHeld` are steady but are not noise.
 */
export function computeFeatures(samples: Float32Array, isHeld: Uint8Array): Float64Array[][] {
  const cepstra = computeCepstra(suppressNoise(computeMelSpectra(samples), isHeld), isHeld);
  const differentiateFrames = (frames: Float64Array[], radius: number): Float64Array[] =>
    frames.map((_, frame) => {
      const previous = frames[clamp(frame - radius, 0, frames.length - 1)];
      const next = frames[clamp(frame + radius, 0, frames.length - 1)];
      return next.map((value, order) => value - previous[order]);
    });
  const differences = differentiateFrames(cepstra, 2);
  return [cepstra, differences, differentiateFrames(differences, 1)];
}
