import type { MorphWeights } from '../../data/morphTargets';
import { applyRamp, clamp, lerp } from '../math';
import type { FaceMeasures } from './faceMeasures';

/** A range is the offset from the neutral face, in centimetres, at weights 0 and 1. */
const EYES = {
  /** The landmarks of a closed eye stay apart by this, plus `closedRatio` of its neutral aperture. */
  closedAperture: 0.07,
  closedRatio: 0.17,
  /** The lid starts to close at this ratio of the neutral aperture. */
  openRatio: 0.95,
  wideRange: [0.07, 0.3],
  /** Half the difference in closure over which two lids that move together become a wink. */
  winkRamp: [0.12, 0.26],
  /** The model under-reports a wink, and the other eye squints with it. */
  winkGain: 1.5,
  /** Yaw in degrees over which the nose hides the far eye, which then follows the near one. */
  occlusionYawRamp: [18, 32],
  /** Closure over which an iris becomes unreliable. */
  irisLossRamp: [0.3, 0.7],
  yawDegreesPerCentimetre: 45,
  pitchDegreesPerCentimetre: 100,
} as const;

const BROWS = {
  innerUpRange: [0.02, 0.8],
  outerUpRange: [0.02, 0.9],
  downRange: [-0.1, -0.42],
  /** A closed eye's corners are lower by this, which would read as a raised brow. */
  closedEyeDrop: 0.14,
  /** The model reports part of a raise as a fall of the lower lids, which counts by this ratio. */
  lowerLidRatio: 0.8,
} as const;

const MOUTH = {
  closedGap: 0.06,
  /** The gap at `jawOpen` 1. Below it the lips part more than the jaw, by `jawExponent`. */
  fullGap: 2.9,
  jawExponent: 1.9,
  /** A full smile parts the lips by this ratio of the gap without the jaw. */
  smileGapRatio: 0.25,
  /** The gap that each target opens on the portrait. */
  targetGaps: { jawOpen: 2.3, upperUp: 0.8, lowerDown: 1.25 },
  maxLowerDown: 0.4,
  upperUpRange: [0.05, 0.9],
  /** A smile is the rise of a corner plus this ratio of the mouth's widening. */
  smileWidthRatio: 0.45,
  smileRange: [0.16, 1.15],
  frownRange: [-0.14, -0.6],
  /** A pucker is the mouth's narrowing plus this ratio of the lips' thickening. */
  puckerThicknessRatio: 0.8,
  puckerRange: [0.05, 1],
  funnelGapRange: [0.2, 1.4],
  stretchRange: [0.5, 1.8],
  shiftRange: [0.1, 0.6],
  tiltDeadZone: 0.08,
  /** A turned head looks lopsided by up to this per degree of yaw. */
  asymmetryPerDegree: 0.008,
  /** The cheeks and lower lids, which the landmarks hardly show, follow the smile. */
  cheekSquintRatio: 0.6,
  eyeSquintRatio: 0.3,
} as const;

interface ExpressionInput {
  measures: FaceMeasures;
  neutral: FaceMeasures;
  /** `measures` less `neutral`. */
  offsets: FaceMeasures;
  yaw: number;
}

interface Gaze {
  gazeYaw: number;
  gazePitch: number;
  /** 0 while an iris is hidden. */
  reliability: number;
}

function mapToWeight([start, end]: readonly [number, number], value: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

function applyDeadZone(value: number, radius: number): number {
  return value - clamp(value, -radius, radius);
}

function measureClosure(aperture: number, neutralAperture: number): number {
  const closedAperture = EYES.closedAperture + EYES.closedRatio * neutralAperture;
  const openAperture = Math.max(EYES.openRatio * neutralAperture, 1.5 * closedAperture);
  return mapToWeight([openAperture, closedAperture], aperture);
}

function solveEyelids({ measures, neutral, offsets, yaw }: ExpressionInput): MorphWeights {
  const leftClosure = measureClosure(measures.apertureLeft, neutral.apertureLeft);
  const rightClosure = measureClosure(measures.apertureRight, neutral.apertureRight);
  const left = lerp(leftClosure, rightClosure, applyRamp(EYES.occlusionYawRamp, yaw));
  const right = lerp(rightClosure, leftClosure, applyRamp(EYES.occlusionYawRamp, -yaw));
  const halfDifference = (left - right) / 2;
  const wink = halfDifference * EYES.winkGain * applyRamp(EYES.winkRamp, Math.abs(halfDifference));
  const wide = mapToWeight(EYES.wideRange, Math.min(offsets.apertureLeft, offsets.apertureRight));
  return {
    eyeBlinkLeft: clamp((left + right) / 2 + wink, 0, 1),
    eyeBlinkRight: clamp((left + right) / 2 - wink, 0, 1),
    eyeWideLeft: wide,
    eyeWideRight: wide,
  };
}

function solveBrows(offsets: FaceMeasures, eyelids: MorphWeights): MorphWeights {
  const { innerBrow } = offsets;
  const lidDrop = -BROWS.lowerLidRatio * offsets.lowerLids;
  const outerBrowLeft = offsets.outerBrowLeft - BROWS.closedEyeDrop * (eyelids.eyeBlinkLeft ?? 0);
  const outerBrowRight =
    offsets.outerBrowRight - BROWS.closedEyeDrop * (eyelids.eyeBlinkRight ?? 0);
  return {
    browInnerUp: mapToWeight(BROWS.innerUpRange, innerBrow + lidDrop),
    browOuterUpLeft: mapToWeight(BROWS.outerUpRange, outerBrowLeft + lidDrop),
    browOuterUpRight: mapToWeight(BROWS.outerUpRange, outerBrowRight + lidDrop),
    browDownLeft: mapToWeight(BROWS.downRange, (2 * innerBrow + outerBrowLeft) / 3),
    browDownRight: mapToWeight(BROWS.downRange, (2 * innerBrow + outerBrowRight) / 3),
  };
}

function solveMouth({ measures, offsets, yaw }: ExpressionInput): MorphWeights {
  const yawError = MOUTH.asymmetryPerDegree * Math.abs(yaw);
  const tilt = applyDeadZone(offsets.cornerTilt, MOUTH.tiltDeadZone + yawError);
  const shift = applyDeadZone(offsets.mouthShift, yawError);
  const smileOffset = offsets.cornerLift + MOUTH.smileWidthRatio * offsets.mouthWidth;
  const smileLeft = mapToWeight(MOUTH.smileRange, smileOffset + tilt);
  const smileRight = mapToWeight(MOUTH.smileRange, smileOffset - tilt);
  const stretch =
    mapToWeight(MOUTH.stretchRange, offsets.mouthWidth) * (1 - Math.max(smileLeft, smileRight));
  const rounding = mapToWeight(
    MOUTH.puckerRange,
    MOUTH.puckerThicknessRatio * offsets.lipThickness - offsets.mouthWidth,
  );

  // The jaw opens first, and the lips supply the rest of the measured gap.
  const { targetGaps } = MOUTH;
  const gap = Math.max(0, measures.lipGap - MOUTH.closedGap);
  const jawGap = gap * (1 - MOUTH.smileGapRatio * mapToWeight(MOUTH.smileRange, smileOffset));
  const jawOpen = Math.min(1, jawGap / MOUTH.fullGap) ** MOUTH.jawExponent;
  const lipGap = (1 - rounding) * Math.max(0, gap - jawOpen * targetGaps.jawOpen);
  const upperUp = Math.min(
    mapToWeight(MOUTH.upperUpRange, offsets.upperLip),
    lipGap / targetGaps.upperUp,
  );
  const lowerGap = lipGap - upperUp * targetGaps.upperUp;
  const lowerDown = clamp(lowerGap / targetGaps.lowerDown, 0, MOUTH.maxLowerDown);
  return {
    jawOpen,
    mouthPucker: rounding,
    mouthFunnel: rounding * mapToWeight(MOUTH.funnelGapRange, gap),
    mouthLeft: mapToWeight(MOUTH.shiftRange, shift),
    mouthRight: mapToWeight(MOUTH.shiftRange, -shift),
    mouthSmileLeft: smileLeft,
    mouthSmileRight: smileRight,
    mouthFrownLeft: (1 - smileLeft) * mapToWeight(MOUTH.frownRange, offsets.cornerLift + tilt / 2),
    mouthFrownRight:
      (1 - smileRight) * mapToWeight(MOUTH.frownRange, offsets.cornerLift - tilt / 2),
    mouthStretchLeft: stretch,
    mouthStretchRight: stretch,
    mouthUpperUpLeft: upperUp,
    mouthUpperUpRight: upperUp,
    mouthLowerDownLeft: lowerDown,
    mouthLowerDownRight: lowerDown,
    cheekSquintLeft: MOUTH.cheekSquintRatio * smileLeft,
    cheekSquintRight: MOUTH.cheekSquintRatio * smileRight,
    eyeSquintLeft: MOUTH.eyeSquintRatio * smileLeft,
    eyeSquintRight: MOUTH.eyeSquintRatio * smileRight,
  };
}

export function solveWeights(input: ExpressionInput): MorphWeights {
  const eyelids = solveEyelids(input);
  return { ...eyelids, ...solveBrows(input.offsets, eyelids), ...solveMouth(input) };
}

/** Returns the common rotation of both eyes relative to the head. */
export function solveGaze(
  { irisX, irisY }: FaceMeasures,
  { eyeBlinkLeft = 0, eyeBlinkRight = 0 }: MorphWeights,
): Gaze {
  return {
    gazeYaw: EYES.yawDegreesPerCentimetre * irisX,
    gazePitch: -EYES.pitchDegreesPerCentimetre * irisY,
    reliability: 1 - applyRamp(EYES.irisLossRamp, Math.max(eyeBlinkLeft, eyeBlinkRight)),
  };
}
