import type { FaceLandmarks, ProportionName } from './faceLandmarks';
import type { WarpField } from './warpField';

/** The mean and the standard deviation of each proportion among adults, in head space units. */
const PROPORTION_NORMS: Record<ProportionName, [mean: number, deviation: number]> = {
  eyeHeight: [0.095, 0.017],
  browHeight: [0.18, 0.03],
  noseWidth: [0.37, 0.02],
  noseLength: [0.45, 0.022],
  mouthWidth: [0.535, 0.033],
  lipHeight: [0.195, 0.04],
  chinLength: [0.48, 0.06],
  jawWidth: [1.09, 0.075],
  templeWidth: [1.35, 0.04],
};

/** Standard scores are scaled to this root mean square, so a face near the average changes visibly too. */
const TARGET_SCORE = 1.1;
const MIN_SCORE = 0.3;

/** Returns fields that move each proportion of the face further from the average. */
export function createCaricatureFields({
  eyes,
  nose,
  mouth,
  chin,
  proportions,
}: FaceLandmarks): WarpField[] {
  const getScore = (name: ProportionName): number =>
    (proportions[name] - PROPORTION_NORMS[name][0]) / PROPORTION_NORMS[name][1];
  const scores = (Object.keys(proportions) as ProportionName[]).map(getScore);
  const gain = TARGET_SCORE / Math.max(MIN_SCORE, Math.hypot(...scores) / Math.sqrt(scores.length));
  /** Returns a value that approaches `maxIncrease` above the average and `-maxDecrease` below it. */
  const exaggerateProportion = (
    name: ProportionName,
    maxDecrease: number,
    maxIncrease: number,
  ): number => Math.tanh(gain * getScore(name)) * (getScore(name) < 0 ? maxDecrease : maxIncrease);

  const eyeGrowth = exaggerateProportion('eyeHeight', 0.3, 0.65);
  const noseGrowth = exaggerateProportion('noseLength', 0.25, 0.5);
  const chinGrowth = exaggerateProportion('chinLength', 0.35, 0.65);
  const templeGrowth = exaggerateProportion('templeWidth', 0.16, 0.25);
  return [
    ...eyes.map((center): WarpField => ({
      center,
      radii: [0.36, 0.3, 0.6],
      growth: [0.5 * eyeGrowth, eyeGrowth, 0],
    })),
    {
      center: [0, eyes[0][1] + 0.3, eyes[0][2]],
      radii: [1.1, 0.36, 0.8],
      growth: [0, 0, 0],
      shift: [0, exaggerateProportion('browHeight', 0.05, 0.1), 0],
    },
    {
      center: nose,
      radii: [0.5, 0.42, 0.6],
      growth: [exaggerateProportion('noseWidth', 0.3, 0.45), noseGrowth, noseGrowth],
      shift: [0, 0, 0.15 * noseGrowth],
    },
    {
      center: mouth,
      radii: [0.7, 0.36, 0.8],
      growth: [
        exaggerateProportion('mouthWidth', 0.33, 0.55),
        exaggerateProportion('lipHeight', 0.35, 0.4),
        0,
      ],
    },
    {
      center: [chin[0], mouth[1], 0.55],
      radii: [1.5, 1, 1.3],
      growth: [exaggerateProportion('jawWidth', 0.28, 0.42), 0, 0],
      shift: [0, -0.25 * noseGrowth, 0],
    },
    {
      center: [chin[0], chin[1] - 0.1, chin[2]],
      radii: [0.9, 0.6, 0.8],
      growth: [0, 0, 0],
      shift: [0, -0.33 * chinGrowth, 0.15 * chinGrowth],
    },
    { center: [0, 0.5, 0.2], radii: [2.4, 1.6, 2.6], growth: [templeGrowth, templeGrowth, 0] },
    // Caricatures have large heads.
    { center: [0, -0.1, 0.3], radii: [3, 2.2, 3], growth: [0.16, 0.14, 0.12] },
  ];
}
