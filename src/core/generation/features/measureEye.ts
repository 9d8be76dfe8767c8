import type { Point } from '../../../types/layout';
import type { Rgb } from '../../../types/model';
import { computeBounds, type Bounds } from '../../layout/geometry';
import { clamp, lerp } from '../../math';
import type { FaceShape } from '../shape/faceShape';
import { mapViewToPhoto } from '../camera/photoCamera';
import { computeLuma, computeTrimmedMean, sampleImage, type RgbaImage } from '../../raster/image';
import { computeMean } from '../../raster/profile';
import {
  measureVerticalRange,
  sampleViewOutline,
  type VerticalRange,
} from '../parsing/faceRegions';

const COLUMN_COUNT = 64;
const ROW_COUNT = 10;
const RING_COUNT = 6;
const LID_MARGIN = 0.004;

/** Radius of the iris relative to the distance between the eye's corners. */
const IRIS_RATIO = 0.215;

/** One photographed eye, in view space. */
export interface EyeAppearance {
  bounds: Bounds;
  /** The opening between the lids at `COLUMN_COUNT` positions across `bounds`. */
  lidRanges: VerticalRange[];
  irisCenter: Point;
  irisRadius: number;
  /** Colours of concentric rings from the pupil to the limbus. */
  irisColors: Rgb[];
  scleraColor: Rgb;
}

export function getLidRange({ bounds, lidRanges }: EyeAppearance, x: number): VerticalRange {
  const column = Math.floor(
    ((x - bounds.minX) / (bounds.maxX - bounds.minX + 1e-6)) * COLUMN_COUNT,
  );
  return lidRanges[clamp(column, 0, COLUMN_COUNT - 1)];
}

/** Returns the height nearest to `y` at which the vertical line `x` meets a lid, not the eyeball. */
export function clampToLids(eye: EyeAppearance, x: number, y: number): number {
  if (x < eye.bounds.minX || x > eye.bounds.maxX) return y;
  const { minY, maxY } = getLidRange(eye, x);
  const margin = Math.min(LID_MARGIN, (maxY - minY) / 4);
  return y > (minY + maxY) / 2 ? Math.max(y, maxY + margin) : Math.min(y, minY - margin);
}

export function measureEye(
  photo: RgbaImage,
  { camera, viewPoints }: FaceShape,
  groupId: 'eyeL' | 'eyeR',
): EyeAppearance {
  const outline = sampleViewOutline(viewPoints, groupId);
  const bounds = computeBounds(outline);
  const getColumnX = (column: number): number =>
    lerp(bounds.minX, bounds.maxX, (column + 0.5) / COLUMN_COUNT);
  const lidRanges = Array.from({ length: COLUMN_COUNT }, (_, column) =>
    measureVerticalRange(outline, getColumnX(column)),
  );
  const sample = new Float64Array(3);
  const columns = lidRanges.map(({ minY, maxY }, column) =>
    Array.from({ length: ROW_COUNT }, (_, row) => {
      const point = { x: getColumnX(column), y: lerp(minY, maxY, 0.15 + (0.65 * row) / ROW_COUNT) };
      const { x, y } = mapViewToPhoto(camera, point);
      sampleImage(photo, x, y, sample);
      return { point, color: [sample[0], sample[1], sample[2]] as Rgb };
    }),
  );

  // The iris is the darkest run of columns of its width.
  const lumas = columns.map((column) =>
    computeMean(column.map(({ color }) => computeLuma(...color))),
  );
  const halfWidth = Math.round(IRIS_RATIO * COLUMN_COUNT);
  const runLumas = lumas.map((_, column) =>
    Math.abs(column / COLUMN_COUNT - 0.5) > 0.22
      ? Infinity
      : computeMean(lumas.slice(column - halfWidth, column + halfWidth + 1)),
  );
  const irisColumn = runLumas.indexOf(Math.min(...runLumas));
  const irisRadius = Math.max(0.01, IRIS_RATIO * (bounds.maxX - bounds.minX));
  const { minY, maxY } = lidRanges[irisColumn];
  const irisCenter = { x: getColumnX(irisColumn), y: lerp(minY, maxY, 0.58) };

  const samples = columns.flat().map(({ point, color }) => ({
    color,
    ratio: Math.hypot(point.x - irisCenter.x, point.y - irisCenter.y) / irisRadius,
  }));
  const selectColors = (minRatio: number, maxRatio: number): Rgb[] =>
    samples.filter(({ ratio }) => ratio >= minRatio && ratio < maxRatio).map(({ color }) => color);
  const irisColors = Array.from({ length: RING_COUNT }, (_, ring) =>
    computeTrimmedMean(selectColors(ring / RING_COUNT, (ring + 1) / RING_COUNT), 0.1, 0.6),
  );
  const scleraColor = computeTrimmedMean(selectColors(1.1, 2), 0.55, 0.95);
  return { bounds, lidRanges, irisCenter, irisRadius, irisColors, scleraColor };
}
