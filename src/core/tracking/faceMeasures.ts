import type { AlignedHead } from './alignHead';

/** The measures of one group move together, so they share a filter setting and a calibration weight. */
export type MeasureGroup = 'posture' | 'eyelids' | 'gaze' | 'brows' | 'mouth';

interface MeasurePrior {
  group: MeasureGroup;
  /** The mean over neutral faces. */
  mean: number;
  /** About twice their standard deviation, so that an unusual face is not taken for an expression. */
  deviation: number;
}

/** Lengths are in centimetres on a head of the canonical size, and `pitch` is in degrees. */
export const MEASURE_PRIORS = {
  pitch: { group: 'posture', mean: -3, deviation: 12 },
  apertureLeft: { group: 'eyelids', mean: 0.86, deviation: 0.25 },
  apertureRight: { group: 'eyelids', mean: 0.86, deviation: 0.25 },
  irisX: { group: 'gaze', mean: 0, deviation: 0.12 },
  irisY: { group: 'gaze', mean: 0.18, deviation: 0.12 },
  innerBrow: { group: 'brows', mean: 2.07, deviation: 0.7 },
  outerBrowLeft: { group: 'brows', mean: 2.27, deviation: 0.7 },
  outerBrowRight: { group: 'brows', mean: 2.27, deviation: 0.7 },
  lowerLids: { group: 'brows', mean: -0.32, deviation: 0.1 },
  lipGap: { group: 'mouth', mean: 0.02, deviation: 0.5 },
  upperLip: { group: 'mouth', mean: -2.3, deviation: 0.45 },
  lipThickness: { group: 'mouth', mean: 1.8, deviation: 1 },
  mouthWidth: { group: 'mouth', mean: 5.24, deviation: 0.65 },
  cornerLift: { group: 'mouth', mean: -0.11, deviation: 0.22 },
  cornerTilt: { group: 'mouth', mean: 0, deviation: 0.25 },
  mouthShift: { group: 'mouth', mean: 0, deviation: 0.22 },
} as const satisfies Record<string, MeasurePrior>;

export type MeasureName = keyof typeof MEASURE_PRIORS;
export type FaceMeasures = Record<MeasureName, number>;

export const MEASURE_NAMES = Object.keys(MEASURE_PRIORS) as readonly MeasureName[];

/** An opening mouth lowers its centre below its corners by this fraction of the gap. */
const OPENING_LIFT_RATIO = 0.12;

const EYE_CORNERS = [33, 133, 362, 263];

export function mapMeasures<Value>(
  getValue: (name: MeasureName) => Value,
): Record<MeasureName, Value> {
  const entries = MEASURE_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<MeasureName, Value>;
}

/** The numbers are indices of MediaPipe's face mesh. */
export function measureFace({ rotation, getX, getY }: AlignedHead): FaceMeasures {
  const lipGap = getY(13) - getY(14);
  return {
    pitch: rotation.pitch,
    apertureLeft: getY(385, 386, 387) - getY(380, 374, 373),
    apertureRight: getY(158, 159, 160) - getY(153, 145, 144),
    irisX: getX(468, 473) - getX(...EYE_CORNERS),
    irisY: getY(468, 473) - getY(...EYE_CORNERS),
    innerBrow: getY(107, 336, 55, 285) - getY(133, 362),
    outerBrowLeft: getY(334, 293, 282, 283) - getY(362, 263),
    outerBrowRight: getY(105, 63, 52, 53) - getY(133, 33),
    lowerLids: getY(380, 374, 373, 153, 145, 144) - getY(...EYE_CORNERS),
    lipGap,
    upperLip: getY(13) - getY(2),
    lipThickness: getY(0) - getY(17) - lipGap,
    mouthWidth: getX(291) - getX(61),
    cornerLift: getY(61, 291) - getY(13, 14) - OPENING_LIFT_RATIO * lipGap,
    cornerTilt: getY(291) - getY(61),
    mouthShift: getX(0, 17, 61, 291) - getX(2),
  };
}
