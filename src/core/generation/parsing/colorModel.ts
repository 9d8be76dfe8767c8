import { computeLuma } from '../../raster/image';
import type { ViewFrame } from './viewFrame';

/** Per cell: log luma, red-green chroma, green-blue chroma and log contrast. */
const FEATURE_COUNT = 4;

/** Added in quadrature to each feature's measured standard deviation. */
const MIN_DEVIATIONS = [0.16, 0.03, 0.03, 0.4];

const COMPONENT_COUNT = 4;
const COMPONENT_STRIDE = 2 * FEATURE_COUNT;

/** Axis-aligned Gaussians, one per luma quartile: their means, then their inverse variances. */
export type ColorModel = Float64Array;

export function computeColorFeatures({
  channels,
  smoothContrast,
  subjectCells,
}: ViewFrame): Float32Array {
  const [red, green, blue] = channels;
  const features = new Float32Array(red.length * FEATURE_COUNT);
  for (const cell of subjectCells) {
    const brightness = computeLuma(red[cell], green[cell], blue[cell]) + 16;
    features[cell * FEATURE_COUNT] = Math.log(brightness);
    features[cell * FEATURE_COUNT + 1] = (red[cell] - green[cell]) / brightness;
    features[cell * FEATURE_COUNT + 2] = (green[cell] - blue[cell]) / brightness;
    features[cell * FEATURE_COUNT + 3] = Math.log(smoothContrast[cell] + 0.015);
  }
  return features;
}

/** Fits a model to `cells`. With too few cells, every colour is far from the model. */
export function fitColorModel(features: Float32Array, cells: number[]): ColorModel {
  if (cells.length < 4 * COMPONENT_COUNT) return new Float64Array(0);
  const sorted = [...cells].sort(
    (first, second) => features[first * FEATURE_COUNT] - features[second * FEATURE_COUNT],
  );
  const model = new Float64Array(COMPONENT_COUNT * COMPONENT_STRIDE);
  const memberCount = Math.floor(cells.length / COMPONENT_COUNT);
  for (let component = 0; component < COMPONENT_COUNT; component++) {
    for (let feature = 0; feature < FEATURE_COUNT; feature++) {
      let mean = 0;
      let squaredMean = 0;
      for (let member = 0; member < memberCount; member++) {
        const value = features[sorted[component * memberCount + member] * FEATURE_COUNT + feature];
        mean += value / memberCount;
        squaredMean += (value * value) / memberCount;
      }
      const offset = component * COMPONENT_STRIDE + feature;
      model[offset] = mean;
      model[offset + FEATURE_COUNT] = 1 / (squaredMean - mean ** 2 + MIN_DEVIATIONS[feature] ** 2);
    }
  }
  return model;
}

/** Returns, for each of `cells`, its Mahalanobis distance to `model`, at most 10. */
export function measureColorDistances(
  features: Float32Array,
  model: ColorModel,
  cells: number[],
): Float32Array {
  const distances = new Float32Array(features.length / FEATURE_COUNT);
  for (const cell of cells) {
    let nearest = 100;
    for (let start = 0; start < model.length; start += COMPONENT_STRIDE) {
      let sum = 0;
      for (let feature = 0; feature < FEATURE_COUNT; feature++) {
        const difference = features[cell * FEATURE_COUNT + feature] - model[start + feature];
        sum += difference * difference * model[start + FEATURE_COUNT + feature];
      }
      if (sum < nearest) nearest = sum;
    }
    distances[cell] = Math.sqrt(nearest);
  }
  return distances;
}
