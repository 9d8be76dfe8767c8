import fc from 'fast-check';
import { isLastTapValid, orderTaps } from '../../../src/core/crop/characterTaps';
import { getCropToPhotoMatrix } from '../../../src/core/crop/cropTransform';
import { proposeCrop } from '../../../src/core/crop/faceCrop';
import { isFaceValidInCrop } from '../../../src/core/detection/faceFit';
import { transformOutlines } from '../../../src/core/detection/outlines';
import { createCharacterOutlines } from '../../../src/core/generation/character/characterOutlines';
import { estimateHeadCircle } from '../../../src/core/generation/character/segmentCharacter';
import { DEFAULT_LIP_LINE } from '../../../src/core/generation/character/traceLipLine';

const createPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const createRange = (min, max) =>
  fc.integer({ min: 100 * min, max: 100 * max }).map((value) => value / 100);

test('orderTaps names the eyes by the side of the mouth', () => {
  const [left, right, below, above] = createPoints([100, 200], [200, 200], [150, 300], [150, 100]);
  expect(orderTaps([right, left, below])).toEqual({ eyeR: left, eyeL: right, mouth: below });
  expect(orderTaps([right, left, above])).toEqual({ eyeR: right, eyeL: left, mouth: above });
});

test.each([
  ['one eye twice', createPoints([100, 200], [104, 203])],
  ['a mouth on the eye line', createPoints([100, 200], [200, 200], [150, 203])],
  ['a mouth far to one side', createPoints([100, 200], [200, 200], [400, 260])],
])('isLastTapValid rejects %s', (_, taps) => {
  expect(isLastTapValid(taps)).toBe(false);
});

test('any valid taps, eye size and silhouette give outlines that are valid in the proposed crop', () => {
  const cases = fc.record({
    mouth: fc.record({ x: createRange(-1, 2), y: createRange(0.5, 8.5) }),
    eyeRadius: createRange(0.03, 0.5),
    halfWidth: createRange(0.22, 0.5),
    silhouette: fc.array(createRange(0, 4), { minLength: 18, maxLength: 18 }),
    rotation: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(cases, ({ mouth, eyeRadius, halfWidth, silhouette, rotation }) => {
      const [eyeR, eyeL] = createPoints([0, 0.5], [1, 0.5]);
      fc.pre(isLastTapValid([eyeR, eyeL, mouth]));
      const head = estimateHeadCircle({ eyeR, eyeL, mouth });
      const radii = [...silhouette];
      const outlines = createCharacterOutlines({
        eyes: [eyeR, eyeL].map((center) => ({ ...center, radiusX: eyeRadius, radiusY: eyeRadius })),
        lipLine: { ...DEFAULT_LIP_LINE, halfWidth },
        mouthTap: mouth,
        head,
        traceSilhouette: () => radii.pop() * head.radius,
      });
      const matrix = getCropToPhotoMatrix(
        { centerX: 1000, centerY: 1000, size: 80, rotation, isMirrored: false },
        1,
      );
      const face = {
        outlines: transformOutlines(outlines, matrix),
        hasOpenMouth: false,
        isCharacter: true,
      };
      expect(isFaceValidInCrop(face, proposeCrop(face, { width: 2000, height: 2000 }))).toBe(true);
    }),
    { numRuns: 500 },
  );
});
