import { getPhotoToCropMatrix } from '../../../src/core/crop/cropTransform';
import { getEyeFrame, transformOutlines } from '../../../src/core/detection/outlines';
import { refineOutlines } from '../../../src/core/detection/refineOutlines';
import { isPointInPolygon, measureDistance } from '../../../src/core/layout/geometry';
import { createSolidImage } from '../../../src/core/raster/image';
import { createDetectedFace } from '../../fakes/detectionJobs';

const BLANK_PATCH = createSolidImage([0, 0, 0]);
const { outlines: photoOutlines } = createDetectedFace();
const outlines = transformOutlines(
  photoOutlines,
  getPhotoToCropMatrix(getEyeFrame(photoOutlines), 1),
);

test('the contour of a frontal face is unchanged in a patch without edges', () => {
  refineOutlines(BLANK_PATCH, outlines).contour.forEach((point, index) =>
    expect(measureDistance(point, outlines.contour[index])).toBeCloseTo(0, 6),
  );
});

test.each([-0.65, 0.65])('the contour encloses a mouth that a turn displaced by %d', (offset) => {
  const turnedMouth = outlines.mouth.map(({ x, y }) => ({ x: x + offset, y }));
  expect(turnedMouth.every((point) => isPointInPolygon(point, outlines.contour))).toBe(false);
  const { mouth, contour } = refineOutlines(BLANK_PATCH, { ...outlines, mouth: turnedMouth });
  expect(mouth.every((point) => isPointInPolygon(point, contour))).toBe(true);
});
