import type { PhotoFraming } from '../../types/appearance';
import type { Bounds } from '../layout/geometry';
import { clamp } from '../math';
import type { ReliefModel } from '../mesh/reliefModel';

export const DEFAULT_PHOTO_FRAMING: PhotoFraming = { x: 0, y: 0, zoom: 1 };

const MAX_ZOOM = 2.5;

/** The fraction of the head's outline that may be cut off to avoid a thin blurred border. */
const MAX_HEAD_TRIM = 0.04;

type FramedPicture = Pick<ReliefModel, 'cropBounds' | 'pictureBounds' | 'headBounds'>;

/** Rectangles of picture space. Both lie inside the picture. */
export interface PhotoWindow {
  /** The part that the camera fits into its frame. */
  framed: Bounds;
  /** The part that may be shown. It exceeds `framed` only above and below, as far as the crop does. */
  visible: Bounds;
}

function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    minX: Math.max(first.minX, second.minX),
    minY: Math.max(first.minY, second.minY),
    maxX: Math.min(first.maxX, second.maxX),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

/** Returns the centre and the size of `bounds`. */
export function measureBounds({
  minX,
  minY,
  maxX,
  maxY,
}: Bounds): Record<'x' | 'y' | 'width' | 'height', number> {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2, width: maxX - minX, height: maxY - minY };
}

/** Returns the part of the crop that the picture covers, trimmed to a square unless that would cut the head. */
function getInitialBounds({ cropBounds, pictureBounds, headBounds }: FramedPicture): Bounds {
  const covered = intersectBounds(cropBounds, pictureBounds);
  const [head, { width, height }] = [intersectBounds(headBounds, covered), covered].map(
    measureBounds,
  );
  const radius = Math.min(width, height) / 2;
  if ((width > height ? head.width : head.height) > 2 * radius * (1 + MAX_HEAD_TRIM))
    return covered;
  const x = clamp(head.x, covered.minX + radius, covered.maxX - radius);
  const y = clamp(head.y, covered.minY + radius, covered.maxY - radius);
  return { minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius };
}

/** Returns the nearest framing that shows no more than the whole picture and nothing beside it. */
export function clampFraming(placement: FramedPicture, framing: PhotoFraming): PhotoFraming {
  const [crop, picture] = [getInitialBounds(placement), placement.pictureBounds].map(measureBounds);
  const minZoom = Math.min(crop.width / picture.width, crop.height / picture.height);
  const zoom = clamp(framing.zoom, minZoom, MAX_ZOOM);
  const clampOffset = (axis: 'x' | 'y', side: 'width' | 'height'): number => {
    const slack = Math.max(0, picture[side] - crop[side] / zoom) / 2;
    const offset = picture[axis] - crop[axis];
    return clamp(framing[axis], offset - slack, offset + slack);
  };
  return { x: clampOffset('x', 'width'), y: clampOffset('y', 'height'), zoom };
}

export function computePhotoWindow(placement: FramedPicture, framing: PhotoFraming): PhotoWindow {
  const { x, y, zoom } = clampFraming(placement, framing);
  const crop = getInitialBounds(placement);
  const { width, height, ...center } = measureBounds(crop);
  const framed = intersectBounds(placement.pictureBounds, {
    minX: center.x + x - width / zoom / 2,
    maxX: center.x + x + width / zoom / 2,
    minY: center.y + y - height / zoom / 2,
    maxY: center.y + y + height / zoom / 2,
  });
  // A magnified picture fills a tall frame with the rest of the crop's height.
  const visible = {
    ...framed,
    minY: Math.min(framed.minY, crop.minY),
    maxY: Math.max(framed.maxY, crop.maxY),
  };
  const halfHeight = height / Math.min(zoom, 1) / 2;
  const limit = { ...framed, minY: center.y + y - halfHeight, maxY: center.y + y + halfHeight };
  return { framed, visible: intersectBounds(visible, limit) };
}
