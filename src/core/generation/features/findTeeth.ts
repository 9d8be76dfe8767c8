import type { Rgb } from '../../../types/model';
import { clamp, lerp, smoothstep } from '../../math';
import { computeTrimmedMean } from '../../raster/image';
import { computeMean } from '../../raster/profile';
import {
  getLowerY,
  getSideRatio,
  getUpperY,
  measureInset,
  sampleOpening,
  type Opening,
  type ViewSampler,
} from './opening';

/** Lengths are in view space units. */
const TEETH_SEARCH = {
  step: 0.004,
  /** The least visible height at which an arch is taken from the photo. */
  minUpperHeight: 0.03,
  minLowerHeight: 0.012,
  /** Enamel that starts further below the upper lip belongs to the lower teeth. */
  maxGumHeight: 0.08,
  /** A narrower band under the upper teeth, without lower teeth, is the lower lip. */
  minBiteGap: 0.05,
  /** Incisors are seldom taller, so an edge below this is that of the lower teeth. */
  maxCrownHeight: 0.105,
  /** Up to this much of a tooth's edge is cut off where its red excess shows it to be lip or tongue. */
  maxEdgeInset: 0.02,
  maxEdgeRedness: 0.28,
  /** Candidates for the rise of the biting edge from its middle to the mouth's corners. */
  edgeRises: [0, 0.025, 0.05, 0.075],
  /** Enamel's green relative to the lips', below which the opening shows no teeth. */
  minGreenRatio: 1.15,
};

const COLUMN_RATIOS = [
  -0.55, -0.45, -0.35, -0.27, -0.19, -0.11, -0.05, 0.05, 0.11, 0.19, 0.27, 0.35, 0.45, 0.55,
];

export interface PhotoTeeth {
  /** The mouth's opening without the inner side of a lower lip that touches the upper teeth. */
  opening: Opening;
  enamelColor: Rgb;
  /** Returns the height in view space of the upper teeth's biting edge. */
  getEdgeY(x: number): number;
  /** Returns the distance from that smooth curve up to the enamel of the tooth at `x`. */
  measureEdgeInset(x: number): number;
  /** The distance from that edge down to the lower teeth, or to the lip if it hides them. */
  biteGap: number;
  hasLowerTeeth: boolean;
}

/** Returns the ratio of red to green in `color`, less that in `enamelColor`. */
function computeRedExcess(color: ArrayLike<number>, enamelColor: Rgb): number {
  return color[0] / (color[1] + 1) - enamelColor[0] / (enamelColor[1] + 1);
}

/** Returns 1 for a colour as bright as `enamelColor` and no redder, and 0 for gums, tongue and shadow. */
function computeEnamelWeight(color: ArrayLike<number>, enamelColor: Rgb): number {
  return (
    smoothstep(0.25, 0.9, color[1] / (enamelColor[1] + 1)) *
    smoothstep(0.38, 0.12, computeRedExcess(color, enamelColor))
  );
}

function raiseLowerEdge(opening: Opening, getMinY: (x: number) => number): Opening {
  const lowerEdge = opening.lowerEdge.map((y, column, { length }) =>
    clamp(
      getMinY(lerp(opening.minX, opening.maxX, column / (length - 1))),
      y,
      (y + opening.upperEdge[column]) / 2,
    ),
  );
  return { ...opening, lowerEdge };
}

/** Locates the teeth in the photographed mouth, whose midline is at `middleX`. Returns null if too little shows. */
export function findTeeth(
  sampleView: ViewSampler,
  opening: Opening,
  middleX: number,
  lipColor: Rgb,
): PhotoTeeth | null {
  const { step, minUpperHeight, maxCrownHeight } = TEETH_SEARCH;
  const samples = sampleOpening(sampleView, opening, [0.3, 0.95]).slice(12, -12).flat();
  const enamelColor = computeTrimmedMean(
    samples.map(({ color }) => color),
    0.75,
    0.97,
  );
  if (enamelColor[1] < TEETH_SEARCH.minGreenRatio * lipColor[1]) return null;

  const color = new Float64Array(3);
  const halfWidth = (opening.maxX - opening.minX) / 2;
  const tilt = (getUpperY(opening, opening.maxX) - getUpperY(opening, opening.minX)) / 4;
  const [topY, bottomY] = [getUpperY(opening, middleX), getLowerY(opening, middleX)];
  const getCurveY = (depth: number, rise: number, x: number): number => {
    const sideRatio = getSideRatio(opening, x) - getSideRatio(opening, middleX);
    return topY - depth + rise * sideRatio ** 2 + tilt * sideRatio;
  };
  /** Returns the mean enamel weight along curves of the given `rise`, at each step below the upper lip. */
  const measureProfile = (rise: number): number[] =>
    Array.from({ length: Math.ceil((topY - bottomY) / step) + 4 }, (_, row) =>
      computeMean(
        COLUMN_RATIOS.map((ratio) => {
          const x = middleX + ratio * halfWidth;
          const y = getCurveY(row * step, rise, x);
          sampleView(x, y, color);
          return measureInset(opening, x, y) < -step ? 0 : computeEnamelWeight(color, enamelColor);
        }),
      ),
    );

  let best = { score: 0, row: 0, crownRow: 0, rise: 0, profile: [0] };
  for (const rise of TEETH_SEARCH.edgeRises) {
    const profile = measureProfile(rise);
    const crownRow = profile.findIndex((weight) => weight > 0.4);
    if (crownRow < 0 || crownRow * step > TEETH_SEARCH.maxGumHeight) continue;
    for (let row = crownRow + 2; row < profile.length - 2 && profile[row - 2] > 0.3; row++) {
      const drop = profile[row - 2] - Math.min(profile[row + 1], profile[row + 2]);
      const score =
        drop *
        lerp(1, 0.05, smoothstep(maxCrownHeight, 1.25 * maxCrownHeight, (row - crownRow) * step));
      if (score > best.score) best = { score, row, crownRow, rise, profile };
    }
  }
  if ((best.row - best.crownRow) * step < minUpperHeight) return null;

  const lowerProfile = best.profile.slice(best.row + 2, -4);
  const hasLowerTeeth =
    lowerProfile.filter((weight) => weight > 0.25).length * step >= TEETH_SEARCH.minLowerHeight;
  const gapRowCount = lowerProfile.findIndex((weight) => weight > 0.25);
  // Without a gap, the lower teeth continue behind the upper ones.
  const biteRowCount = gapRowCount === 0 ? -3 : gapRowCount + 1;
  const biteGap = step * (hasLowerTeeth ? biteRowCount : lowerProfile.length + 4);
  const getEdgeY = (x: number): number =>
    getCurveY(best.row * step, best.rise, clamp(x, opening.minX, opening.maxX));
  const touchesLip = !hasLowerTeeth && biteGap < TEETH_SEARCH.minBiteGap;
  return {
    opening: touchesLip ? raiseLowerEdge(opening, getEdgeY) : opening,
    enamelColor,
    getEdgeY,
    measureEdgeInset(x) {
      // Towards the corners, enamel in the lips' shadow is as red as they are.
      const maxInset =
        TEETH_SEARCH.maxEdgeInset * smoothstep(0.75, 0.3, Math.abs(getSideRatio(opening, x)));
      for (let inset = 0; inset < maxInset; inset += step / 2) {
        sampleView(x, getEdgeY(x) + inset + step, color);
        if (computeRedExcess(color, enamelColor) < TEETH_SEARCH.maxEdgeRedness) return inset;
      }
      return maxInset;
    },
    biteGap,
    hasLowerTeeth,
  };
}
