import { getPhotoToCropMatrix } from '../../../src/core/crop/cropTransform';
import { FACE_PATCH_SIZE } from '../../../src/core/detection/facePatch';
import { getEyeFrame, transformOutlines } from '../../../src/core/detection/outlines';
import { refineOutlines } from '../../../src/core/detection/refineOutlines';
import { isPointInPolygon } from '../../../src/core/layout/geometry';
import { createDetectedFace } from '../../fakes/detectionJobs';

const BLANK_PATCH = new Uint8Array(4 * FACE_PATCH_SIZE ** 2);
const { outlines: photoOutlines } = createDetectedFace();
const outlines = transformOutlines(
  photoOutlines,
  getPhotoToCropMatrix(getEyeFrame(photoOutlines), 1),
);

test('the contour of a frontal face stays where no edge is visible', () => {
  expect(refineOutlines(BLANK_PATCH, outlines, false).contour).toEqual(outlines.contour);
});

test.each([-0.65, 0.65])('the contour encloses a mouth that a turn displaced by %d', (offset) => {
  const turnedMouth = outlines.mouth.map(({ x, y }) => ({ x: x + offset, y }));
  expect(turnedMouth.every((point) => isPointInPolygon(point, outlines.contour))).toBe(false);
  const { mouth, contour } = refineOutlines(
    BLANK_PATCH,
    { ...outlines, mouth: turnedMouth },
    false,
  );
  expect(mouth.every((point) => isPointInPolygon(point, contour))).toBe(true);
});
