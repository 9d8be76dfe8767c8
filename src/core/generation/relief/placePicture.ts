import type { Point } from '../../../types/layout';
import type { AffineMatrix, Crop, ImageSize } from '../../../types/photo';
import {
  getCropToPhotoMatrix,
  getPhotoToCropMatrix,
  transformPoint,
} from '../../crop/cropTransform';
import { computeBounds, measureDistance, type Bounds } from '../../layout/geometry';
import { RADIANS_PER_DEGREE } from '../../math';
import type { PicturePlacement } from '../../mesh/reliefModel';
import { mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';
import { mapCropToFrame, mapFrameToCrop, MASK_SIZE } from '../parsing/parsedPhoto';

/** A picture whose face leans by more degrees than this was saved on its side or upside down. */
const MAX_FACE_ROLL = 60;

/** A picture's size, and the user's crop in its pixels. */
export interface PictureGeometry extends ImageSize {
  crop: Crop;
  /** True if the picture is the stored crop itself, which can have padding. */
  isCrop: boolean;
}

export interface PlacedPicture {
  placement: PicturePlacement;
  /** From pixels of the picture to the unit square of its tile. */
  tileMatrix: AffineMatrix;
  /** The angle of the picture's axes in the crop, in radians. */
  pictureAngle: number;
}

/** Returns a large rectangle of the crop in which every cell is `valid`, in photo coordinates. */
function findUnpaddedBounds(valid: Float32Array): Bounds {
  const [start, end] = [0, 1].map((edge) => mapCropToFrame(edge) * MASK_SIZE);
  // Left, top, right and bottom, inclusive.
  const edges = [start, start, end - 1, end - 1];
  const measurePadding = (side: number): number => {
    const [first, last] = side % 2 === 0 ? [edges[1], edges[3]] : [edges[0], edges[2]];
    let count = 0;
    for (let index = first; index <= last; index++) {
      const cell =
        side % 2 === 0 ? index * MASK_SIZE + edges[side] : edges[side] * MASK_SIZE + index;
      if (valid[cell] < 0.5) count++;
    }
    return count / (last - first + 1);
  };
  // A plain wall can be misclassified as padding, so the middle half is always kept.
  const maxTrim = (end - start) / 4;
  for (;;) {
    const shares = edges.map((edge, side) =>
      Math.min(edge - start, end - 1 - edge) < maxTrim ? measurePadding(side) : 0,
    );
    const side = shares.indexOf(Math.max(...shares));
    if (shares[side] === 0) break;
    edges[side] += side < 2 ? 1 : -1;
  }
  const [minX, minY, maxX, maxY] = edges.map((edge, side) =>
    mapFrameToCrop((edge + Number(side >= 2)) / MASK_SIZE),
  );
  return { minX, minY, maxX, maxY };
}

/** Returns the multiple of 90 degrees by which the picture is turned to show `crop` upright. */
export function getPictureRotation({ rotation }: Crop): number {
  const fullTurns = 360 * Math.round(rotation / 360);
  return Math.abs(rotation - fullTurns) > MAX_FACE_ROLL
    ? 90 * Math.round(rotation / 90)
    : fullTurns;
}

/** Relates the picture, with its own axes, to the view space of `camera`. */
export function placePicture(
  { width, height, crop, isCrop }: PictureGeometry,
  camera: PhotoCamera,
  valid: Float32Array,
): PlacedPicture {
  const rotation = getPictureRotation(crop);
  // Upright coordinates are those of the crop without its tilt.
  const toUpright = getPhotoToCropMatrix({ ...crop, rotation }, 1);
  const [origin, unitX] = [0, 1].map((x) =>
    transformPoint(
      toUpright,
      transformPoint(getCropToPhotoMatrix(crop, 1), mapViewToPhoto(camera, { x, y: 0 })),
    ),
  );
  const scale = measureDistance(origin, unitX);
  const convertBounds = ({ minX, minY, maxX, maxY }: Bounds): Bounds => ({
    minX: (minX - origin.x) / scale,
    maxX: (maxX - origin.x) / scale,
    minY: (origin.y - maxY) / scale,
    maxY: (origin.y - minY) / scale,
  });

  const corners: Point[] = [
    { x: 0, y: 0 },
    { x: width, y: height },
  ];
  const bounds = isCrop
    ? findUnpaddedBounds(valid)
    : computeBounds(corners.map((corner) => transformPoint(toUpright, corner)));
  const tilt = (crop.rotation - rotation) * RADIANS_PER_DEGREE;
  const margin = 0.5 - 0.5 / (Math.abs(Math.cos(tilt)) + Math.abs(Math.sin(tilt)));
  const [spanX, spanY] = [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY];
  const [a, b, c, d, e, f] = toUpright;
  return {
    placement: {
      roll: Math.atan2(origin.y - unitX.y, unitX.x - origin.x),
      pictureBounds: convertBounds(bounds),
      cropBounds: convertBounds({ minX: margin, minY: margin, maxX: 1 - margin, maxY: 1 - margin }),
    },
    tileMatrix: [
      a / spanX,
      b / spanY,
      c / spanX,
      d / spanY,
      (e - bounds.minX) / spanX,
      (f - bounds.minY) / spanY,
    ],
    pictureAngle: crop.isMirrored ? tilt : -tilt,
  };
}
