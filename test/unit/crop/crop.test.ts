import fc from 'fast-check';
import { FACE_GUIDE } from '../../../src/constants/limits';
import {
  createCenteredCrop,
  flipCrop,
  isCropSharp,
  panCrop,
  rotateCrop,
  zoomCrop,
} from '../../../src/core/crop/cropEditing';
import { getSquareRegion } from '../../../src/core/crop/cropRegion';
import {
  getCropToPhotoMatrix,
  getPhotoToCropMatrix,
  getPhotoViewTransform,
  transformPoint,
} from '../../../src/core/crop/cropTransform';
import { proposeCrop } from '../../../src/core/crop/faceCrop';
import { computeCentroid } from '../../../src/core/layout/geometry';
import type { Point } from '../../../src/types/layout';
import type { Crop } from '../../../src/types/photo';
import { createDetectedFace } from '../../fakes/detectionJobs';

const PHOTO = { width: 1200, height: 1600 };
const PHOTO_POINT = { x: 640, y: 750 };

const cropArbitrary = fc.record({
  centerX: fc.integer({ min: 500, max: 700 }),
  centerY: fc.integer({ min: 600, max: 1000 }),
  size: fc.integer({ min: 300, max: 900 }),
  rotation: fc.integer({ min: -360, max: 360 }),
  isMirrored: fc.boolean(),
});

function assertForAllCrops(assertCrop: (crop: Crop) => void) {
  fc.assert(fc.property(cropArbitrary, assertCrop), { seed: 5 });
}

function getFramePosition(crop: Crop, point = PHOTO_POINT) {
  return transformPoint(getPhotoToCropMatrix(crop, 1), point);
}

function expectPoint(actual: Point, { x, y }: Point) {
  expect(actual).toEqual({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
}

describe('at any rotation and mirroring', () => {
  test('the two matrices are inverses', () => {
    assertForAllCrops((crop) =>
      expectPoint(
        transformPoint(getCropToPhotoMatrix(crop, 1), getFramePosition(crop)),
        PHOTO_POINT,
      ),
    );
  });

  test('panCrop translates the displayed photo by delta', () => {
    assertForAllCrops((crop) => {
      const { x, y } = getFramePosition(crop);
      expectPoint(getFramePosition(panCrop(crop, PHOTO, { x: 0.1, y: -0.2 })), {
        x: x + 0.1,
        y: y - 0.2,
      });
    });
  });

  test('zoomCrop keeps the focus fixed', () => {
    assertForAllCrops((crop) => {
      const focus = getFramePosition(crop);
      const zoomed = zoomCrop(crop, PHOTO, 2, focus);
      expect(zoomed.size).toBe(crop.size / 2);
      expectPoint(getFramePosition(zoomed), focus);
    });
  });

  test('rotateCrop turns the display clockwise and flipCrop mirrors it horizontally', () => {
    assertForAllCrops((crop) => {
      const { x, y } = getFramePosition(crop);
      expectPoint(getFramePosition(rotateCrop(crop, 90)), { x: 1 - y, y: x });
      expectPoint(getFramePosition(flipCrop(crop)), { x: 1 - x, y });
    });
  });

  test('the view transform equals the crop matrix', () => {
    assertForAllCrops((crop) => {
      const [{ translateX }, { translateY }, { scaleX }, { scaleY }, { rotate }] =
        getPhotoViewTransform(crop, PHOTO, 300, PHOTO.width / 2);
      const angle = (parseFloat(rotate) * Math.PI) / 180;
      const x = (PHOTO_POINT.x - PHOTO.width / 2) / 2;
      const y = (PHOTO_POINT.y - PHOTO.height / 2) / 2;
      expectPoint(getFramePosition(crop), {
        x: 0.5 + (translateX + scaleX * (x * Math.cos(angle) - y * Math.sin(angle))) / 300,
        y: 0.5 + (translateY + scaleY * (x * Math.sin(angle) + y * Math.cos(angle))) / 300,
      });
    });
  });
});

test('size is clamped to 128 px and the centre to the photo, and isCropSharp needs 256 px', () => {
  const crop = createCenteredCrop(PHOTO);
  expect(zoomCrop(crop, PHOTO, 100, { x: 0.5, y: 0.5 }).size).toBe(128);
  expect([255, 256].map((size) => isCropSharp({ ...crop, size }))).toEqual([false, true]);
  expect(panCrop(crop, PHOTO, { x: 9, y: -9 })).toMatchObject({ centerX: 0, centerY: 1600 });
});

test('getSquareRegion accepts only an axis-aligned crop inside the photo', () => {
  const photo = { width: 301, height: 400 };
  const crop = createCenteredCrop(photo);
  expect(getSquareRegion(crop, photo)).toEqual({ left: 0, top: 50, size: 301 });
  for (const change of [{ rotation: 90 }, { isMirrored: true }, { centerX: 160 }]) {
    expect(getSquareRegion({ ...crop, ...change }, photo)).toBeNull();
  }
});

test.each([
  { rotation: 0, centerX: 600 },
  { rotation: 38, centerX: 600 },
  { rotation: 180, centerX: 600 },
  { rotation: 0, centerX: 150 },
])('proposeCrop aligns the face at %o with the guide', (placement) => {
  const face = createDetectedFace(placement);
  const crop = proposeCrop(face, PHOTO);
  const [eyeR, eyeL] = [face.outlines.eyeR, face.outlines.eyeL].map((eye) =>
    getFramePosition(crop, computeCentroid(eye)),
  );
  expectPoint(eyeR, { x: 1 - eyeL.x, y: FACE_GUIDE.eyeLineY });
  expect(eyeL.y).toBeCloseTo(FACE_GUIDE.eyeLineY, 3);
  expect(eyeL.x - eyeR.x).toBeCloseTo(FACE_GUIDE.pupilDistance, 2);
});
