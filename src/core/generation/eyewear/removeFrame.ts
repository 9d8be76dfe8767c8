import type { Point } from '../../../types/layout';
import { computeBounds, computeCentroid } from '../../layout/geometry';
import { applyRamp } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, fillPolygons, inpaintFields, sampleField } from '../../raster/field';
import { sampleImage, type RgbaImage } from '../../raster/image';
import { mapPhotoToView, mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';
import { samplePhotoOutline } from '../light/faceColors';
import { sampleMask, type ParsedPhoto } from '../parsing/parsedPhoto';
import type { FaceShape } from '../shape/faceShape';
import { EYEWEAR } from './eyewearParameters';

const { size, maskRamp } = EYEWEAR.removal;

/** The two edges of each rim, in photo coordinates. */
export interface RimOutlines {
  outer: Point[][];
  inner: Point[][];
}

/** Returns the strip across the head at the height of `rimPoints`. A hat or a mask lies outside it. */
function outlineBand(camera: PhotoCamera, rimPoints: Point[]): Point[] {
  const { minY, maxY } = computeBounds(rimPoints.map((point) => mapPhotoToView(camera, point)));
  const { side } = EYEWEAR.removal;
  return [
    { x: -side, y: minY },
    { x: side, y: minY },
    { x: side, y: maxY },
    { x: -side, y: maxY },
  ].map((point) => mapViewToPhoto(camera, point));
}

/** Returns a copy of the photo in which the skin beside the frame replaces it. */
export function removeFrame(
  { photo, masks }: ParsedPhoto,
  shape: FaceShape,
  rims: RimOutlines,
): RgbaImage {
  const { axisX } = shape.camera;
  const cellSize = (EYEWEAR.removal.side * Math.hypot(axisX.x, axisX.y)) / size;
  const center = computeCentroid([shape.camera.origin, computeCentroid(rims.outer.flat())]);
  const [left, top] = [center.x - (cellSize * size) / 2, center.y - (cellSize * size) / 2];
  const eyeOutlines = [samplePhotoOutline(shape, 'eyeL'), samplePhotoOutline(shape, 'eyeR')];
  const browOutlines = [samplePhotoOutline(shape, 'browL'), samplePhotoOutline(shape, 'browR')];
  const [outer, inner, eyes, brows, band] = [
    rims.outer,
    rims.inner,
    eyeOutlines,
    browOutlines,
    [outlineBand(shape.camera, rims.outer.flat())],
  ].map((polygons) =>
    fillPolygons(
      size,
      polygons.map((points) =>
        points.map(({ x, y }) => ({ x: (x - left) / cellSize, y: (y - top) / cellSize })),
      ),
    ),
  );
  const [accessory, faceSkin] = [masks.accessory, masks.faceSkin].map((mask) =>
    createField(size, (_, column, row) =>
      sampleMask(mask, left + column * cellSize, top + row * cellSize),
    ),
  );
  const frame = createField(
    size,
    (cell) =>
      (1 - inner[cell]) *
      Math.max(outer[cell], band[cell] * (1 - brows[cell]) * applyRamp(maskRamp, accessory[cell])),
  );
  const blurredFrame = blurField(frame, 1);
  const opacities = createField(
    size,
    (cell) => (1 - eyes[cell]) * Math.min(1, 1.5 * blurredFrame[cell]),
  );

  const color = new Float64Array(3);
  const channels = [0, 1, 2].map(() => new Float32Array(size * size));
  const sourceWeights = createField(size, (cell, column, row) => {
    if (opacities[cell] + eyes[cell] > 0.01 || faceSkin[cell] < 0.5) return 0;
    sampleImage(photo, left + column * cellSize, top + row * cellSize, color);
    for (let channel = 0; channel < 3; channel++) channels[channel][cell] = color[channel];
    return 1;
  });
  const fills = inpaintFields(channels, sourceWeights);

  const { width } = photo;
  const data = photo.data.slice();
  for (let y = 0; y < width; y++) {
    const row = ((y + 0.5) / width - top) / cellSize;
    for (let x = 0; x < width && row > 0 && row < size; x++) {
      const column = ((x + 0.5) / width - left) / cellSize;
      if (
        column < 0 ||
        column > size - 1 ||
        !opacities[((row + 0.5) | 0) * size + ((column + 0.5) | 0)]
      )
        continue;
      const opacity = sampleField(opacities, size, column, row);
      for (
        let channel = 0, offset = 4 * (y * width + x);
        channel < 3 && opacity > 0.01;
        channel++, offset++
      ) {
        data[offset] += (sampleField(fills[channel], size, column, row) - data[offset]) * opacity;
      }
    }
  }
  return { ...photo, data };
}
