import { mapPhotoToView } from '../../../src/core/generation/camera/photoCamera';
import { createParsedPhoto } from '../../support/parsedPhoto';
import { genericControls } from './headFixtures';

const PHOTO_SIZE = 512;
const BACKGROUND_COLOR = [0, 255, 0];

/**
 * Returns a frontal photo of the generic head's outlines, `width` head space units wide. The first
 * of `layers` that contains a head space point gives its class and its colour.
 */
export function drawPhoto(width: number, layers) {
  const camera = {
    yaw: 0,
    pitch: 0,
    perspective: 0,
    origin: { x: 0.5, y: 0.3 },
    axisX: { x: 1 / width, y: 0 },
  };
  const findLayer = (x, y) => {
    const point = mapPhotoToView(camera, { x, y });
    return layers.find(({ contains }) => contains(point.x, point.y));
  };
  const data = new Uint8ClampedArray(4 * PHOTO_SIZE ** 2).fill(255);
  for (let pixel = 0; pixel < PHOTO_SIZE ** 2; pixel++) {
    const layer = findLayer(
      ((pixel % PHOTO_SIZE) + 0.5) / PHOTO_SIZE,
      (((pixel / PHOTO_SIZE) | 0) + 0.5) / PHOTO_SIZE,
    );
    data.set(layer?.color ?? BACKGROUND_COLOR, 4 * pixel);
  }
  const photo = { data, width: PHOTO_SIZE, height: PHOTO_SIZE };
  return {
    parsed: createParsedPhoto(photo, (x, y) => findLayer(x, y)?.name ?? null),
    shape: { camera, targets: genericControls, viewPoints: genericControls },
  };
}
