import type { HeadRotation } from '../../types/animation';
import type { TrackedPose } from '../../types/tracking';
import { scaleWeights } from '../../data/morphTargets';
import type { Landmarks } from '../detection/landmarks';
import { applyRamp, clamp } from '../math';
import { alignHead } from './alignHead';
import { mapMeasures, MEASURE_PRIORS, measureFace, type MeasureGroup } from './faceMeasures';
import { createNeutralFaceEstimator } from './neutralFace';
import { createOneEuroFilter, type FilterSettings } from './oneEuroFilter';
import { solveGaze, solveWeights } from './solveExpression';

/** Speeds are in degrees per second for angles, and in centimetres per second otherwise. */
const FILTERS: Record<MeasureGroup | 'gazeAngle', FilterSettings> = {
  posture: { minCutoffHz: 1.5, speedGain: 0.25 },
  // A blink can last three frames, so a slower filter would never close the eye.
  eyelids: { minCutoffHz: 3, speedGain: 12 },
  gaze: { minCutoffHz: 30, speedGain: 0 },
  gazeAngle: { minCutoffHz: 4, speedGain: 0.5 },
  brows: { minCutoffHz: 2, speedGain: 5 },
  mouth: { minCutoffHz: 3, speedGain: 4 },
};

const ESTIMATION = {
  /** After a longer gap the filters restart, and the face may be another person's. */
  maxGapS: 2,
  /** The range of the duration for which one frame counts in the calibration. */
  sampleDurationS: [0.001, 0.1],
  /** The calibration weight is a Gaussian of the yaw and the pitch with these deviations. */
  frontalYaw: 12,
  frontalPitch: 14,
  /** Yaw over which the expression fades out, because half of the face is hidden. */
  profileYawRamp: [40, 65],
  /** The irises have no depth of their own, so a turn displaces them by this ratio of its yaw. */
  gazeYawBias: 0.1,
  /** A frontal face is covered if its presence logit is below this ratio of the recent peak. */
  coveredLogitRatio: 0.55,
  maxCoveredAngle: 22,
  peakLogitDecayPerS: 0.3,
} as const;

/** Returns the pose for the landmarks of the frame at `tMs`, or null while the face is covered. */
export type PoseEstimator = (
  prediction: { landmarks: Landmarks; presenceLogit: number },
  tMs: number,
) => TrackedPose | null;

function computeFrontalWeight({ yaw, pitch }: HeadRotation): number {
  const pitchRatio = (pitch - MEASURE_PRIORS.pitch.mean) / ESTIMATION.frontalPitch;
  return Math.exp(-((yaw / ESTIMATION.frontalYaw) ** 2 + pitchRatio ** 2) / 2);
}

/** Returns a causal estimator for consecutive frames of one camera. */
export function createPoseEstimator(): PoseEstimator {
  const neutralFace = createNeutralFaceEstimator();
  const measureFilters = mapMeasures((name) =>
    createOneEuroFilter(FILTERS[MEASURE_PRIORS[name].group]),
  );
  const [filterYaw, filterRoll, filterGazeYaw, filterGazePitch] = (
    ['posture', 'posture', 'gazeAngle', 'gazeAngle'] as const
  ).map((name) => createOneEuroFilter(FILTERS[name]));
  let previousPoseMs = -Infinity;
  let previousFrameMs = -Infinity;
  let peakLogit = 0;

  function isCovered(presenceLogit: number, { yaw, pitch }: HeadRotation, tMs: number): boolean {
    const gapS = (tMs - previousFrameMs) / 1000;
    previousFrameMs = tMs;
    const decay = gapS > ESTIMATION.maxGapS ? Infinity : ESTIMATION.peakLogitDecayPerS * gapS;
    peakLogit = Math.max(presenceLogit, peakLogit - decay);
    return (
      presenceLogit < ESTIMATION.coveredLogitRatio * peakLogit &&
      Math.hypot(yaw, pitch) < ESTIMATION.maxCoveredAngle
    );
  }

  return ({ landmarks, presenceLogit }, tMs) => {
    const head = alignHead(landmarks);
    if (isCovered(presenceLogit, head.rotation, tMs)) return null;

    const gapS = (tMs - previousPoseMs) / 1000;
    previousPoseMs = tMs;
    const intervalS = gapS > ESTIMATION.maxGapS ? Infinity : gapS;
    if (intervalS === Infinity) neutralFace.reduceConfidence();

    const rawMeasures = measureFace(head);
    const measures = mapMeasures((name) => measureFilters[name](rawMeasures[name], intervalS));
    const neutral = neutralFace.addSample(
      measures,
      clamp(intervalS, ...ESTIMATION.sampleDurationS),
      computeFrontalWeight(head.rotation),
    );
    const yaw = filterYaw(head.rotation.yaw, intervalS);
    const offsets = mapMeasures((name) => measures[name] - neutral[name]);
    const weights = solveWeights({ measures, neutral, offsets, yaw });
    const gaze = solveGaze(offsets, weights);
    // The eyes keep their direction through a blink.
    const gazeIntervalS = gaze.reliability && gaze.reliability * intervalS;
    const expressionWeight = 1 - applyRamp(ESTIMATION.profileYawRamp, Math.abs(yaw));
    return {
      yaw,
      pitch: measures.pitch,
      roll: filterRoll(head.rotation.roll, intervalS),
      neutralPitch: neutral.pitch,
      gazeYaw:
        expressionWeight * filterGazeYaw(gaze.gazeYaw, gazeIntervalS) -
        ESTIMATION.gazeYawBias * yaw,
      gazePitch: expressionWeight * filterGazePitch(gaze.gazePitch, gazeIntervalS),
      weights: scaleWeights(weights, expressionWeight),
    };
  };
}
