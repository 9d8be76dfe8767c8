import type { FeatureGroupId, Point } from '../../../types/layout';
import type { Rgb } from '../../../types/model';
import { computeBounds, isPointInPolygon } from '../../layout/geometry';
import { sampleOutline } from '../../layout/outline';
import { lerp } from '../../math';
import { computeTrimmedMean, sampleImage, type RgbaImage } from '../../raster/image';
import { mapViewToPhoto } from '../camera/photoCamera';
import { sampleMask, type ParsedPhoto } from '../parsing/parsedPhoto';
import { CONTROL, getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import { LIGHT } from './lightParameters';

export interface FaceColors {
  /** The cheek tone. */
  skin: Rgb;
  brow: Rgb;
}

const color = new Float64Array(3);

export function readColor(photo: RgbaImage, { x, y }: Point): Rgb {
  sampleImage(photo, x, y, color);
  return [color[0], color[1], color[2]];
}

/** Returns the smooth outline of a group in photo coordinates. */
export function samplePhotoOutline(
  { camera, viewPoints }: FaceShape,
  groupId: FeatureGroupId,
): Point[] {
  const points = getGroupControls(viewPoints, groupId).map((point) =>
    mapViewToPhoto(camera, point),
  );
  return sampleOutline({ groupId, points });
}

/** Returns the nodes of a regular grid that lie inside `polygon`, or its vertices if none does. */
export function listInteriorPoints(polygon: Point[]): Point[] {
  const { minX, minY, maxX, maxY } = computeBounds(polygon);
  const size = LIGHT.samplesPerSide;
  const points = Array.from({ length: size * size }, (_, index) => ({
    x: lerp(minX, maxX, ((index % size) + 0.5) / size),
    y: lerp(minY, maxY, (Math.floor(index / size) + 0.5) / size),
  })).filter((point) => isPointInPolygon(point, polygon));
  return points.length > 0 ? points : polygon;
}

export function measureFaceColors({ photo, masks }: ParsedPhoto, shape: FaceShape): FaceColors {
  const [eyelid, noseBase] = [CONTROL.lowerEyelidL, CONTROL.noseBase].map(
    (index) => shape.viewPoints[index].y,
  );
  const contour = getGroupControls(shape.viewPoints, 'contour');
  const cheekBand = contour.map(({ x, y }) => ({
    x,
    y: Math.max(noseBase, Math.min(y, eyelid - LIGHT.cheekBelowEyelid)),
  }));
  const [cheeks, face] = [cheekBand, contour].map((polygon) =>
    listInteriorPoints(polygon.map((point) => mapViewToPhoto(shape.camera, point))),
  );
  // A face mask hides the cheeks, and the segmentation finds no skin in a drawing.
  const skinPoints =
    [cheeks, face]
      .map((points) => points.filter(({ x, y }) => sampleMask(masks.faceSkin, x, y) > 0.5))
      .find((points) => points.length > cheeks.length * LIGHT.minSkinRatio) ?? cheeks;
  const browPoints = [...samplePhotoOutline(shape, 'browL'), ...samplePhotoOutline(shape, 'browR')];
  const [skinColors, browColors] = [skinPoints, browPoints].map((points) =>
    points.map((point) => readColor(photo, point)),
  );
  return {
    skin: computeTrimmedMean(skinColors, ...LIGHT.quantiles.skin),
    brow: computeTrimmedMean(browColors, ...LIGHT.quantiles.brow),
  };
}
