import { getEarCoverage, type Silhouette, type SilhouetteSide } from '../parsing/silhouette';
import { limitAsymmetry } from './fitSkull';
import { CHART_SIZE, EQUATOR_ROW, getChartRow } from '../../mesh/headChart';
import { smoothProfile } from '../../raster/profile';

const EARLOBE_ROW = Math.round(getChartRow(1, -0.55));
const JAW_ROW = Math.round(getChartRow(1, -0.75));
const LAST_ROW = CHART_SIZE - 4;

/** Hair that is thinner than this beside the neck is a few loose strands. */
const MIN_DEPTH = 0.06;

/** Largest change per row of the outline's radius, outwards and inwards. */
const MAX_WIDENING = 0.018;
const MAX_NARROWING = 0.03;

/** Rows over which loose hair can curve inwards at its ends. */
const TAPER_ROW_COUNT = 6;

/** The hair below the eyes on one side of the head. */
export interface HangingHair {
  /** The last row of the head chart with hair; `EQUATOR_ROW` for short hair. */
  endRow: number;
  /** Distance from the Y axis to the hair's outline, per row. */
  radii: number[];
  earCoverage: number;
}

function findEndRow({ hairDepths, skinRadii, earCoverage, isCropped }: SilhouetteSide): number {
  const depths = smoothProfile(hairDepths, 1);
  const reachesJaw = depths[JAW_ROW] > MIN_DEPTH;
  if (!reachesJaw && earCoverage === 0) return EQUATOR_ROW;
  let endRow = reachesJaw ? JAW_ROW : EQUATOR_ROW;
  // Hair continues past the photo's edge, unless that edge is the bare neck of a cut-out.
  const hasHair = (row: number): boolean =>
    depths[row] > MIN_DEPTH || (reachesJaw && isCropped[row] && skinRadii[row] === 0);
  while (endRow < LAST_ROW && hasHair(endRow + 1)) endRow++;
  return endRow;
}

/** Hair changes width gradually as it falls: a step outwards is a shoulder and a notch is an ear. */
function limitSlopes(radii: number[], endRow: number, earCoverage: number): number[] {
  const limited = [...radii].fill(radii[EQUATOR_ROW], 0, EQUATOR_ROW);
  for (let row = EQUATOR_ROW + 1; row < CHART_SIZE; row++) {
    const radius = row > Math.max(endRow, EARLOBE_ROW) ? limited[row - 1] : radii[row];
    const narrowing =
      earCoverage > 0.5 && row < endRow - TAPER_ROW_COUNT ? MAX_NARROWING / 2 : MAX_NARROWING;
    const maxRadius = Math.max(0.8, limited[row - 1] + MAX_WIDENING);
    limited[row] = Math.max(limited[row - 1] - narrowing, Math.min(radius, maxRadius));
  }
  return smoothProfile(limited, 3);
}

/** Returns the hanging hair on the image's left and right. `symmetry` is that of `FaceShape`. */
export function measureHangingHair(silhouette: Silhouette, symmetry: number): HangingHair[] {
  const endRows = silhouette.map(findEndRow);
  return silhouette.map((side, sideIndex) => {
    const other = silhouette[1 - sideIndex];
    // Loose hair is cut to one length, and a turned head hides the hair of its far side.
    const isLoose = Math.min(side.earCoverage, other.earCoverage) > 0.5;
    const endRow = isLoose || symmetry > 0.5 ? Math.max(...endRows) : endRows[sideIndex];
    const earCoverage = getEarCoverage(side, other, symmetry);
    const radii = side.hairRadii.map((radius, row) => {
      const mirrorRadius = Math.max(other.hairRadii[row], row < JAW_ROW ? 0.7 : 0.6);
      return limitAsymmetry(Math.max(radius, 0.45), mirrorRadius, symmetry);
    });
    return { endRow, earCoverage, radii: limitSlopes(radii, endRow, earCoverage) };
  });
}
