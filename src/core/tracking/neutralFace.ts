import { applyRamp, clamp, lerp } from '../math';
import {
  mapMeasures,
  MEASURE_NAMES,
  MEASURE_PRIORS,
  type FaceMeasures,
  type MeasureGroup,
  type MeasureName,
} from './faceMeasures';

/** A mass is in seconds of a face at the prior's mean. Positions are in deviations of the prior. */
const CALIBRATION = {
  binCount: 160,
  range: 4,
  priorMasses: { posture: 0.3, eyelids: 0.05, gaze: 2, brows: 0.3, mouth: 0.08 },
  /** Older samples are forgotten only as new mass arrives, of which an expression brings little. */
  maxMass: 15,
  /** Over this added mass, samples further than `inlierRadius` from the estimate fall to `outlierWeight`. */
  settlingMass: [0, 0.7],
  inlierRadius: 0.5,
  outlierWeight: 0.15,
  /** The time constant with which the estimate follows the median, which can jump. */
  smoothingS: 0.25,
} as const;

const BIN_WIDTH = (2 * CALIBRATION.range) / CALIBRATION.binCount;

interface Histogram {
  bins: Float64Array;
  mass: number;
  priorMass: number;
  estimate: number;
}

export interface NeutralFaceEstimator {
  /** Adds a frame that lasts `intervalS`, weighted by `reliability` in [0, 1]. Returns the estimate. */
  addSample(measures: FaceMeasures, intervalS: number, reliability: number): FaceMeasures;
  /** Keeps the estimate, but lets a different face replace it quickly. */
  reduceConfidence(): void;
}

function limitMass(histogram: Histogram, maxMass: number): void {
  const { bins, mass } = histogram;
  if (mass <= maxMass) return;
  for (let index = 0; index < bins.length; index++) bins[index] *= maxMass / mass;
  histogram.mass = maxMass;
}

function createPriorHistogram(name: MeasureName): Histogram {
  const bins = Float64Array.from({ length: CALIBRATION.binCount }, (_, index) =>
    Math.exp(-2 * ((index + 0.5) * BIN_WIDTH - CALIBRATION.range) ** 2),
  );
  const priorMass = CALIBRATION.priorMasses[MEASURE_PRIORS[name].group];
  const histogram = { bins, priorMass, mass: bins.reduce((sum, mass) => sum + mass), estimate: 0 };
  limitMass(histogram, priorMass);
  return histogram;
}

function findMedian({ bins, mass }: Histogram): number {
  let remainingMass = mass / 2;
  let index = 0;
  while (remainingMass > bins[index]) remainingMass -= bins[index++];
  return (index + remainingMass / bins[index]) * BIN_WIDTH - CALIBRATION.range;
}

function addMass(histogram: Histogram, position: number, mass: number, intervalS: number): void {
  const { settlingMass, inlierRadius, outlierWeight, range, binCount } = CALIBRATION;
  const settledRatio = applyRamp(settlingMass, histogram.mass - histogram.priorMass);
  const isOutlier = Math.abs(position - histogram.estimate) > inlierRadius;
  const addedMass = isOutlier ? mass * lerp(1, outlierWeight, settledRatio) : mass;
  histogram.bins[clamp(Math.floor((position + range) / BIN_WIDTH), 0, binCount - 1)] += addedMass;
  histogram.mass += addedMass;
  limitMass(histogram, CALIBRATION.maxMass);
  const ratio = intervalS / (intervalS + settledRatio * CALIBRATION.smoothingS);
  histogram.estimate = lerp(histogram.estimate, findMedian(histogram), ratio);
}

/**
 * Estimates the measures of the user's relaxed face as running medians. Each frame counts by the
 * likelihood that a neutral face has its measures, so that a held expression does not become neutral.
 */
export function createNeutralFaceEstimator(): NeutralFaceEstimator {
  const histograms = mapMeasures(createPriorHistogram);
  return {
    addSample(measures, intervalS, reliability) {
      const getPosition = (name: MeasureName): number =>
        (measures[name] - MEASURE_PRIORS[name].mean) / MEASURE_PRIORS[name].deviation;
      const likelihoods: Partial<Record<MeasureGroup, number>> = {};
      for (const name of MEASURE_NAMES) {
        const { group } = MEASURE_PRIORS[name];
        likelihoods[group] = (likelihoods[group] ?? 1) * Math.exp(-(getPosition(name) ** 2) / 2);
      }
      return mapMeasures((name) => {
        const { group, mean, deviation } = MEASURE_PRIORS[name];
        const mass = intervalS * reliability * (likelihoods[group] ?? 1);
        addMass(histograms[name], getPosition(name), mass, intervalS);
        return mean + deviation * histograms[name].estimate;
      });
    },

    reduceConfidence() {
      for (const histogram of Object.values(histograms)) limitMass(histogram, histogram.priorMass);
    },
  };
}
