import type { Point } from '../../../types/layout';
import { computeBounds, type Bounds } from '../../layout/geometry';
import { sampleOutline } from '../../layout/outline';
import { blurField } from '../../raster/blur';
import { createField, fillPolygons, inpaintFields, sampleField } from '../../raster/field';
import { computeSignedDistances } from '../../raster/signedDistance';
import { mapPhotoToView, mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';
import { FRAME_SCALE, mapCropToFrame, mapFrameToCrop, MASK_SIZE } from '../parsing/parsedPhoto';
import { getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';

// Every field here covers the portrait frame, at any resolution.

/** A scalar function of view space. */
export type ViewField = (point: Point) => number;

export function mapViewToCell(camera: PhotoCamera, size: number, point: Point): Point {
  const { x, y } = mapViewToPhoto(camera, point);
  return { x: mapCropToFrame(x) * size - 0.5, y: mapCropToFrame(y) * size - 0.5 };
}

/** Returns the side in view space units of a cell of a field with `size` cells per side. */
export function getCellSize({ axisX }: PhotoCamera, size: number): number {
  return FRAME_SCALE / size / Math.hypot(axisX.x, axisX.y);
}

export function createViewField(camera: PhotoCamera, field: Float32Array): ViewField {
  const size = Math.sqrt(field.length);
  return (point) => {
    const { x, y } = mapViewToCell(camera, size, point);
    return sampleField(field, size, x, y);
  };
}

/** Returns a field of `computeValue` at each cell and its position in view space. */
export function createFrameField(
  camera: PhotoCamera,
  computeValue: (cell: number, x: number, y: number) => number,
  size = MASK_SIZE,
): Float32Array {
  const [origin, next] = [0.5, 1.5].map((column) =>
    mapPhotoToView(camera, { x: mapFrameToCrop(column / size), y: mapFrameToCrop(0.5 / size) }),
  );
  const [stepX, stepY] = [next.x - origin.x, next.y - origin.y];
  return createField(size, (cell, column, row) =>
    computeValue(
      cell,
      origin.x + column * stepX + row * stepY,
      origin.y + column * stepY - row * stepX,
    ),
  );
}

/** Returns a mask of the face's contour. */
export function fillContour({ camera, viewPoints }: FaceShape): Float32Array {
  const points = getGroupControls(viewPoints, 'contour').map((point) =>
    mapViewToCell(camera, MASK_SIZE, point),
  );
  return fillPolygons(MASK_SIZE, [sampleOutline({ groupId: 'contour', points })]);
}

/** Returns the distance from the outline of `mask` in view space units; positive inside. */
export function measureInsets(camera: PhotoCamera, mask: Float32Array): Float32Array {
  const size = Math.sqrt(mask.length);
  const [distances, cellSize] = [computeSignedDistances(mask), getCellSize(camera, size)];
  return createField(size, (cell) => distances[cell] * cellSize);
}

/** Returns the bilinear samples of `field` on a grid with `size` cells per side. */
export function resizeField(field: Float32Array, size: number): Float32Array {
  const sourceSize = Math.sqrt(field.length);
  const ratio = sourceSize / size;
  return createField(size, (_, column, row) =>
    sampleField(field, sourceSize, (column + 0.5) * ratio - 0.5, (row + 0.5) * ratio - 0.5),
  );
}

/** Continues `masks` past the picture's edge, so that a head which the edge cuts stays whole as it moves. */
export function extendMasks(masks: Float32Array[], valid: Float32Array): Float32Array[] {
  const coverage = blurField(valid, 2);
  return inpaintFields(
    masks,
    createField(MASK_SIZE, (cell) => Number(coverage[cell] > 0.99)),
  );
}

/** Returns the view space bounds of the origin and the cells of `mask` above 0.5, plus `margin`. */
export function measureMaskBounds(camera: PhotoCamera, mask: Float32Array, margin: number): Bounds {
  const coarseMask = resizeField(mask, MASK_SIZE / 4);
  const points = [{ x: 0, y: 0 }];
  createFrameField(
    camera,
    (cell, x, y) => (coarseMask[cell] > 0.5 ? points.push({ x, y }) : 0),
    MASK_SIZE / 4,
  );
  const { minX, minY, maxX, maxY } = computeBounds(points);
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}
