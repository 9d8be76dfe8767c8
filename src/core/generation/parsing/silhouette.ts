import { lerp, smoothstep } from '../../math';
import { CHART_SIZE, EQUATOR_ROW, getChartPoint } from '../../mesh/headChart';
import type { PhotoAnalysis } from './analyzePhoto';
import { CELLS_PER_UNIT, sampleFrame } from './viewFrame';

const STEP = 1 / CELLS_PER_UNIT;
const START_RADIUS = 0.35;
const END_RADIUS = 1.85;

/** A ray has left the head after this much background. */
const MAX_GAP = 0.1;

/** Measurements along the chart's rays in the XY plane on one side of the head, one per row. */
export interface SilhouetteSide {
  /** Distance to the outline of hair and skin. */
  outlineRadii: number[];
  /** Distance to the outer edge of the hair; 0 if there is none. */
  hairRadii: number[];
  /** Distance to the outer edge of the skin. */
  skinRadii: number[];
  /** Length of the ray that lies in hair. */
  hairDepths: number[];
  /** True where the photo ends before the head does. */
  isCropped: boolean[];
  /** 1 if hair hides the ear and 0 if the ear shows. */
  earCoverage: number;
  /** Greatest width of skin beside the face at the height of the ear. */
  earWidth: number;
  /** Height of that skin's centroid. */
  earY: number;
}

/** The image's left side, then its right side. */
export type Silhouette = [SilhouetteSide, SilhouetteSide];

/** Returns the mean of `values` over the rows whose height is from `minY` to `maxY`, at most 0. */
export function averageRows(values: number[], minY: number, maxY: number): number {
  const selected = values.filter((_, row) => {
    const { y } = getChartPoint(0, row, 1);
    return y >= minY && y <= maxY;
  });
  return selected.reduce((sum, value) => sum + value / selected.length, 0);
}

/** Returns the `earCoverage` of `side`. A head that `symmetry` makes symmetric has one for both ears. */
export function getEarCoverage(
  side: SilhouetteSide,
  otherSide: SilhouetteSide,
  symmetry: number,
): number {
  return Math.max(side.earCoverage, symmetry > 0.5 ? otherSide.earCoverage : 0);
}

function measureEarHeight(earDepths: number[]): number {
  let weightSum = 1e-3;
  let heightSum = -0.25 * weightSum;
  for (let row = EQUATOR_ROW; row < EQUATOR_ROW + 11; row++) {
    weightSum += earDepths[row] ** 2;
    heightSum += earDepths[row] ** 2 * getChartPoint(0, row, 1).y;
  }
  return heightSum / weightSum;
}

function measureSide(
  { hair, skin, frame, regions }: PhotoAnalysis,
  column: number,
): SilhouetteSide {
  const rays = Array.from({ length: CHART_SIZE }, (_, row) => {
    const origin = getChartPoint(column, row, 0);
    const unitPoint = getChartPoint(column, row, 1);
    const ray = {
      outline: START_RADIUS,
      hairRadius: 0,
      skinRadius: 0,
      hairDepth: 0,
      earDepth: 0,
      isCropped: false,
    };
    let gap = 0;
    for (let radius = START_RADIUS; radius < END_RADIUS && gap < MAX_GAP; radius += STEP) {
      const x = unitPoint.x * radius;
      const y = lerp(origin.y, unitPoint.y, radius);
      if (sampleFrame(frame.photoArea, x, y) < 0.5) {
        ray.isCropped = gap < 3 * STEP;
        break;
      }
      const hairValue = sampleFrame(hair, x, y);
      const skinValue = sampleFrame(skin, x, y);
      // Below the ears, a collar or a shadow can lie between the neck and the hair.
      const isBeforeHair = row > EQUATOR_ROW && ray.hairDepth < STEP && radius < 0.8;
      const isForehead =
        row < EQUATOR_ROW - 4 && ray.hairDepth < STEP && sampleFrame(frame.person, x, y) > 0.97;
      const opacity = Math.max(
        hairValue + skinValue,
        sampleFrame(regions.face, x, y),
        Number(isForehead),
      );
      gap = opacity > 0.5 || isBeforeHair ? 0 : gap + STEP;
      ray.outline += opacity * STEP;
      ray.hairDepth += hairValue * STEP;
      ray.earDepth += skinValue * (1 - sampleFrame(regions.face, x, y)) * STEP;
      if (skinValue > 0.5 && ray.hairDepth < 2 * STEP) ray.skinRadius = radius;
      if (hairValue > 0.5) {
        ray.hairRadius = row > EQUATOR_ROW ? lerp(ray.outline, radius, 0.5) : ray.outline;
      }
    }
    return ray;
  });
  const hairDepths = rays.map((ray) => ray.hairDepth);
  const earDepths = rays.map((ray) => ray.earDepth);
  const hairDepthAtEar = averageRows(hairDepths, -0.5, -0.15);
  return {
    outlineRadii: rays.map((ray) => ray.outline),
    hairRadii: rays.map((ray) => ray.hairRadius),
    hairDepths,
    skinRadii: rays.map((ray) => ray.skinRadius),
    isCropped: rays.map((ray) => ray.isCropped),
    earWidth: Math.max(...earDepths.slice(EQUATOR_ROW - 1, EQUATOR_ROW + 7)),
    earY: measureEarHeight(earDepths),
    earCoverage: smoothstep(
      0.4,
      0.6,
      smoothstep(0.07, 0.13, hairDepthAtEar) *
        smoothstep(
          0.07,
          0.04,
          averageRows(earDepths, -0.35, -0.05) -
            0.5 *
              Math.max(0, Math.min(hairDepthAtEar, averageRows(hairDepths, -1.1, -0.85)) - 0.18),
        ),
    ),
  };
}

export function measureSilhouette(analysis: PhotoAnalysis): Silhouette {
  const lastColumn = CHART_SIZE - 1;
  return [measureSide(analysis, lastColumn * 0.25), measureSide(analysis, lastColumn * 0.75)];
}
