import fc from 'fast-check';
import { getPhotoToCropMatrix, transformPoint } from '../../../src/core/crop/cropTransform';
import { mapFrameToCrop, MASK_SIZE } from '../../../src/core/generation/parsing/parsedPhoto';
import { placePicture } from '../../../src/core/generation/relief/placePicture';
import {
  computePhotoWindow,
  DEFAULT_PHOTO_FRAMING,
} from '../../../src/core/photoView/photoFraming';
import { createField } from '../../../src/core/raster/field';

const CAMERA = {
  yaw: 0,
  pitch: 0,
  perspective: 0,
  origin: { x: 0.5, y: 0.47 },
  axisX: { x: 0.3, y: 0 },
};
const PICTURE = { width: 1200, height: 1600, isCrop: false };
const CROP = { centerX: 600, centerY: 700, size: 600, rotation: 0, isMirrored: false };

const placeCrop = (crop) => ({
  ...placePicture({ ...PICTURE, crop }, CAMERA, new Float32Array()).placement,
  headBounds: { minX: -0.9, minY: -1.1, maxX: 0.9, maxY: 1.3 },
});

/** Returns the corners of `bounds` in pixels of an unturned picture. */
function listCorners({ pictureBounds: whole }, bounds, isMirrored = false) {
  return [bounds.minX, bounds.maxX].flatMap((x) =>
    [bounds.maxY, bounds.minY].map((y) => ({
      x:
        (PICTURE.width * (isMirrored ? whole.maxX - x : x - whole.minX)) /
        (whole.maxX - whole.minX),
      y: (PICTURE.height * (whole.maxY - y)) / (whole.maxY - whole.minY),
    })),
  );
}

test('the initial window lies inside both the crop and the picture, for any crop', () => {
  const crops = fc.record({
    centerX: fc.integer({ min: 50, max: 1150 }),
    centerY: fc.integer({ min: 50, max: 1550 }),
    size: fc.integer({ min: 128, max: 3000 }),
    rotation: fc.integer({ min: -59, max: 59 }),
    isMirrored: fc.boolean(),
  });
  fc.assert(
    fc.property(crops, (crop) => {
      const placement = placeCrop(crop);
      const { visible } = computePhotoWindow(placement, DEFAULT_PHOTO_FRAMING);
      for (const corner of listCorners(placement, visible, crop.isMirrored)) {
        const { x, y } = transformPoint(getPhotoToCropMatrix(crop, 1), corner);
        for (const ratio of [x, y, corner.x / PICTURE.width, corner.y / PICTURE.height]) {
          expect(Math.abs(ratio - 0.5)).toBeLessThan(0.5 + 1e-6);
        }
      }
    }),
  );
});

test.each([
  [{ x: 0, y: 0, zoom: 1 }, [300, 400, 900, 1000]],
  [{ x: 0, y: 0, zoom: 2 }, [450, 550, 750, 850]],
  [{ x: 99, y: 99, zoom: 1 }, [600, 0, 1200, 600]],
  [{ x: 1, y: 0, zoom: 0.01 }, [0, 0, 1200, 1600]],
])('framing=%j frames the pixels %j', (framing, expected) => {
  const placement = placeCrop(CROP);
  const [first, , , last] = listCorners(placement, computePhotoWindow(placement, framing).framed);
  expect([first.x, first.y, last.x, last.y]).toEqual(
    expected.map((value) => expect.closeTo(value)),
  );
});

test.each([
  [25, false, -25],
  [25, true, 25],
  [100, false, -10],
  [340, false, 20],
])('rotation=%d isMirrored=%s leans the face by %d degrees', (rotation, isMirrored, expected) => {
  expect((placeCrop({ ...CROP, rotation, isMirrored }).roll * 180) / Math.PI).toBeCloseTo(expected);
});

test('a photo without a source picture is trimmed to its unpadded part', () => {
  const valid = createField(MASK_SIZE, (_, column, row) =>
    Number(mapFrameToCrop(row / MASK_SIZE) >= 0.125),
  );
  const crop = { ...CROP, centerX: 512, centerY: 512, size: 1024 };
  const { pictureBounds } = placePicture(
    { width: 1024, height: 1024, crop, isCrop: true },
    CAMERA,
    valid,
  ).placement;
  expect(pictureBounds.maxY).toBeCloseTo((0.47 - 0.125) / 0.3);
  expect(pictureBounds.maxX - pictureBounds.minX).toBeCloseTo(1 / 0.3);
});
