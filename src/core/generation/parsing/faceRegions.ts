import type { FeatureGroupId, Point } from '../../../types/layout';
import { computeCentroid, type Bounds } from '../../layout/geometry';
import { sampleOutline } from '../../layout/outline';
import { lerp, smoothstep } from '../../math';
import { getGroupControls } from '../shape/controls';
import { blurField } from '../../raster/blur';
import { createField, fillPolygons } from '../../raster/field';
import { FRAME_SIZE, getViewY, mapViewToFrame } from './viewFrame';

const BROW_HALF_HEIGHT = 0.06;

/** Fields of the frame that follow from the outlines alone. */
export interface FaceRegions {
  /** Inside the contour. */
  face: Float32Array;
  /** `face` blurred over about 15 mm: 1 deep inside, 0.5 on the contour and 0 far outside. */
  faceProximity: Float32Array;
  /** Eyes, nose, mouth and the skin between them, where nothing counts as scalp hair. */
  innerFace: Float32Array;
  brows: Float32Array;
  /** The eyes, fading out over the lashes. */
  eyes: Float32Array;
  /** Skin that is reliably bare: from below the eyes to the nose's base. */
  cheeks: Float32Array;
}

export function sampleViewOutline(viewPoints: Point[], groupId: FeatureGroupId): Point[] {
  return sampleOutline({ groupId, points: getGroupControls(viewPoints, groupId) });
}

export type VerticalRange = Pick<Bounds, 'minY' | 'maxY'>;

/** Returns the extent of `polygon` along the vertical line at `x`; empty if the line misses it. */
export function measureVerticalRange(polygon: Point[], x: number): VerticalRange {
  const crossings = polygon.flatMap((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    return start.x > x === end.x > x
      ? []
      : [lerp(start.y, end.y, (x - start.x) / (end.x - start.x))];
  });
  if (crossings.length === 0) crossings.push(polygon[0].y);
  return { minY: Math.min(...crossings), maxY: Math.max(...crossings) };
}

/** Returns a band around the brow's centre line that tapers towards the temple. */
function createBrowPolygon(centerLine: Point[]): Point[] {
  const [inner, second] = centerLine;
  const extended = [
    { x: inner.x + Math.sign(inner.x - second.x) * 0.04, y: inner.y },
    ...centerLine,
  ];
  const offsetLine = (sign: number): Point[] =>
    extended.map(({ x, y }, index) => ({
      x,
      y: y + sign * BROW_HALF_HEIGHT * (1 - 0.6 * (index / extended.length) ** 2),
    }));
  return [...offsetLine(1), ...offsetLine(-1).reverse()];
}

function fillViewPolygons(polygons: Point[][]): Float32Array {
  return fillPolygons(
    FRAME_SIZE,
    polygons.map((polygon) => polygon.map(mapViewToFrame)),
  );
}

export function createFaceRegions(viewPoints: Point[]): FaceRegions {
  const [eyeL, eyeR, nose, mouth, contour] = (
    ['eyeL', 'eyeR', 'nose', 'mouth', 'contour'] as const
  ).map((groupId) => getGroupControls(viewPoints, groupId));
  const offsetPoint = ({ x, y }: Point, offsetX: number, offsetY: number): Point => ({
    x: x + offsetX,
    y: y + offsetY,
  });
  const innerFacePolygon = [
    offsetPoint(eyeR[0], -0.06, 0.02),
    offsetPoint(eyeR[1], -0.02, 0.05),
    offsetPoint(eyeL[3], 0.02, 0.05),
    offsetPoint(eyeL[4], 0.06, 0.02),
    offsetPoint(mouth[6], 0.08, 0),
    offsetPoint(contour[8], -0.05, 0.06),
    offsetPoint(contour[10], 0.05, 0.06),
    offsetPoint(mouth[0], -0.08, 0),
  ];
  const browPolygons = [
    createBrowPolygon(sampleViewOutline(viewPoints, 'browL')),
    createBrowPolygon(sampleViewOutline(viewPoints, 'browR').reverse()),
  ];
  const face = fillViewPolygons([sampleViewOutline(viewPoints, 'contour')]);
  const faceProximity = blurField(face, 5, 2);
  const cheekTopY = computeCentroid([...eyeL, ...eyeR]).y - 0.13;
  return {
    face,
    faceProximity,
    innerFace: blurField(
      fillViewPolygons([innerFacePolygon]).map((value, cell) => value * face[cell]),
      1,
      2,
    ),
    brows: blurField(fillViewPolygons(browPolygons), 1),
    eyes: blurField(fillViewPolygons([eyeL, eyeR]), 2),
    cheeks: createField(FRAME_SIZE, (cell, _, row) => {
      const y = getViewY(row);
      const isInBand = y < cheekTopY && y > Math.min(nose[3].y, cheekTopY - 0.2);
      return isInBand ? smoothstep(0.7, 0.9, faceProximity[cell]) : 0;
    }),
  };
}
