import type { Point } from '../../../types/layout';
import type { Rgb } from '../../../types/model';
import { computeBounds, type Bounds } from '../../layout/geometry';
import { lerp } from '../../math';
import { sampleImage, type RgbaImage } from '../../raster/image';
import { sampleProfile } from '../../raster/profile';
import { mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';

const COLUMN_COUNT = 49;

/** The region between two eyelids or two lips. Y is up. */
export interface Opening extends Bounds {
  /** The heights of each edge at evenly spaced positions from `minX` to `maxX`. */
  lowerEdge: number[];
  upperEdge: number[];
}

/** Writes the photo's colour at a point of view space to `color`. */
export type ViewSampler = (x: number, y: number, color: Float64Array) => void;

export function createViewSampler(photo: RgbaImage, camera: PhotoCamera): ViewSampler {
  return (x, y, color) => {
    const point = mapViewToPhoto(camera, { x, y });
    sampleImage(photo, point.x, point.y, color);
  };
}

export function createOpening(polygon: Point[]): Opening {
  const bounds = computeBounds(polygon);
  bounds.maxX = Math.max(bounds.maxX, bounds.minX + 1e-3);
  const crossings = Array.from({ length: COLUMN_COUNT }, (_, column) => {
    const x = lerp(bounds.minX + 1e-6, bounds.maxX - 1e-6, column / (COLUMN_COUNT - 1));
    const heights = polygon.flatMap((start, index) => {
      const end = polygon[(index + 1) % polygon.length];
      return start.x > x === end.x > x
        ? []
        : lerp(start.y, end.y, (x - start.x) / (end.x - start.x));
    });
    return heights.length > 0 ? heights : [polygon[0].y];
  });
  return {
    ...bounds,
    lowerEdge: crossings.map((heights) => Math.min(...heights)),
    upperEdge: crossings.map((heights) => Math.max(...heights)),
  };
}

/** Returns -1 at `minX` and 1 at `maxX`. */
export function getSideRatio({ minX, maxX }: Pick<Bounds, 'minX' | 'maxX'>, x: number): number {
  return (2 * x - minX - maxX) / (maxX - minX);
}

function sampleEdge(opening: Opening, edge: number[], x: number): number {
  return sampleProfile(edge, ((getSideRatio(opening, x) + 1) / 2) * (COLUMN_COUNT - 1));
}

export function getLowerY(opening: Opening, x: number): number {
  return sampleEdge(opening, opening.lowerEdge, x);
}

export function getUpperY(opening: Opening, x: number): number {
  return sampleEdge(opening, opening.upperEdge, x);
}

/** Returns the vertical distance to the nearer edge, which is negative outside `opening`. */
export function measureInset(opening: Opening, x: number, y: number): number {
  return Math.min(y - getLowerY(opening, x), getUpperY(opening, x) - y);
}

export interface OpeningSample extends Point {
  color: Rgb;
}

/** Returns columns of `rowCount` samples, between two ratios of the height of `opening`. */
export function sampleOpening(
  sampleView: ViewSampler,
  opening: Opening,
  [minRatio, maxRatio]: [number, number],
  rowCount = 8,
): OpeningSample[][] {
  const color = new Float64Array(3);
  return opening.lowerEdge.map((lowerY, column) =>
    Array.from({ length: rowCount }, (_, row) => {
      const x = lerp(opening.minX, opening.maxX, column / (COLUMN_COUNT - 1));
      const y = lerp(
        lowerY,
        opening.upperEdge[column],
        lerp(minRatio, maxRatio, (row + 0.5) / rowCount),
      );
      sampleView(x, y, color);
      return { x, y, color: [color[0], color[1], color[2]] };
    }),
  );
}
