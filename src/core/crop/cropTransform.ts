import type { Point } from '../../types/layout';
import type { AffineMatrix, Crop, ImageSize } from '../../types/photo';
import { RADIANS_PER_DEGREE } from '../math';

export function transformPoint(matrix: AffineMatrix, { x, y }: Point): Point {
  'worklet';
  return {
    x: matrix[0] * x + matrix[2] * y + matrix[4],
    y: matrix[1] * x + matrix[3] * y + matrix[5],
  };
}

/** Returns the map from a `frameSize`×`frameSize` view of `crop` to pixels of the photo. */
export function getCropToPhotoMatrix(crop: Crop, frameSize: number): AffineMatrix {
  'worklet';
  const scale = crop.size / frameSize;
  const cosine = scale * Math.cos(crop.rotation * RADIANS_PER_DEGREE);
  const sine = scale * Math.sin(crop.rotation * RADIANS_PER_DEGREE);
  const sign = crop.isMirrored ? -1 : 1;
  const halfSize = frameSize / 2;
  return [
    sign * cosine,
    sign * sine,
    -sine,
    cosine,
    crop.centerX - halfSize * (sign * cosine - sine),
    crop.centerY - halfSize * (sign * sine + cosine),
  ];
}

/** Returns the inverse of `getCropToPhotoMatrix(crop, frameSize)`. */
export function getPhotoToCropMatrix(crop: Crop, frameSize: number): AffineMatrix {
  'worklet';
  const [a, b, c, d, e, f] = getCropToPhotoMatrix(crop, frameSize);
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

type ViewTransform = [
  { translateX: number },
  { translateY: number },
  { scaleX: number },
  { scaleY: number },
  { rotate: string },
];

/**
 * Returns the `transform` style that shows `crop` in a frame with side `frameSize`. It applies to a
 * view of the whole photo that is `viewWidth` wide and centred in the frame.
 */
export function getPhotoViewTransform(
  crop: Crop,
  photo: ImageSize,
  frameSize: number,
  viewWidth: number,
): ViewTransform {
  'worklet';
  const center = transformPoint(getPhotoToCropMatrix(crop, frameSize), {
    x: photo.width / 2,
    y: photo.height / 2,
  });
  const scale = (frameSize / crop.size) * (photo.width / viewWidth);
  return [
    { translateX: center.x - frameSize / 2 },
    { translateY: center.y - frameSize / 2 },
    { scaleX: crop.isMirrored ? -scale : scale },
    { scaleY: scale },
    { rotate: `${(-crop.rotation).toFixed(3)}deg` },
  ];
}
