import fc from 'fast-check';
import {
  createFeatureGroup,
  getFeatureGroup,
  rotateFeatureGroup,
  scaleFeatureGroup,
  translateFeatureGroup,
} from '../../../src/core/layout/featureGroups';
import {
  getHandlePoints,
  toggleOpenMouth,
  translateHandle,
} from '../../../src/core/layout/fineTuning';
import { computeCentroid, measureDistance } from '../../../src/core/layout/geometry';
import { createOutlinePath, sampleOutline } from '../../../src/core/layout/outline';
import { createViewport, isGroupInFrame, projectPoint } from '../../../src/core/layout/viewport';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { getTemplateGroup } from './layoutFixtures';

const mouth = getTemplateGroup('mouth');
const measureWidth = ({ points }) => measureDistance(points[0], points[6]);

describe('group transforms', () => {
  test.each([
    [9, 2],
    [0.1, 0.5],
    [1.5, 1.5],
  ])('factor %d gives scale %d in the field and the points', (factor, expectedScale) => {
    const scaled = scaleFeatureGroup(mouth, factor);
    expect(scaled.scale).toBe(expectedScale);
    expect(measureWidth(scaled) / measureWidth(mouth)).toBeCloseTo(expectedScale, 9);
  });

  test('rotation is clockwise and stops at 30 degrees', () => {
    const rotated = rotateFeatureGroup(mouth, 80);
    expect(rotated.rotation).toBe(30);
    expect(rotated.points[6].y - rotated.points[0].y).toBeCloseTo(measureWidth(mouth) / 2, 9);
    expect(rotateFeatureGroup(mouth, -80).rotation).toBe(-30);
  });

  test('translation keeps the centre inside the image', () => {
    expect(translateFeatureGroup(mouth, -5, 5)).toMatchObject({ centerX: 0, centerY: 1 });
  });

  test('after any edit sequence, fitting the points recovers the placement', () => {
    const createRange = (min, max) => fc.double({ min, max, noNaN: true });
    const edits = fc.array(
      fc.tuple(createRange(-1, 1), createRange(-1, 1), createRange(0.1, 5), createRange(-90, 90)),
    );
    fc.assert(
      fc.property(fc.constantFrom(...TEMPLATE_LAYOUT), edits, (template, steps) => {
        const group = steps.reduce(
          (current, [deltaX, deltaY, factor, degrees]) =>
            rotateFeatureGroup(
              scaleFeatureGroup(translateFeatureGroup(current, deltaX, deltaY), factor),
              degrees,
            ),
          template,
        );
        const fitted = createFeatureGroup(group.groupId, group.points);
        for (const key of ['centerX', 'centerY', 'scale', 'rotation'])
          expect(fitted[key]).toBeCloseTo(group[key], 3);
      }),
      { seed: 1 },
    );
  });

  test('createFeatureGroup rejects a wrong point count', () => {
    expect(() => createFeatureGroup('nose', mouth.points)).toThrow(
      'requires 7 points, received 16',
    );
  });
});

describe('outlines', () => {
  test('a contour with unevenly spaced points on a circle samples that circle', () => {
    const points = Array.from({ length: 18 }, (_, index) => {
      const angle = ((index + 0.3 * (index % 2)) * Math.PI) / 9;
      return { x: Math.sin(angle), y: -Math.cos(angle) };
    });
    const samples = sampleOutline({ groupId: 'contour', points }, 4);
    expect(samples.filter((_, index) => index % 4 === 0)).toEqual(points);
    for (const { x, y } of samples) expect(Math.hypot(x, y)).toBeCloseTo(1, 2);
  });

  test.each(['eyeL', 'mouth'])('%s has a sharp corner and a smooth upper edge', (groupId) => {
    const samples = sampleOutline(getTemplateGroup(groupId), 200);
    const measureStraightness = (index) => {
      const [previous, point, next] = [samples.at(index - 1), samples[index], samples[index + 1]];
      return (
        measureDistance(previous, next) /
        (measureDistance(previous, point) + measureDistance(point, next))
      );
    };
    expect(measureStraightness(0)).toBeLessThan(0.85);
    expect(measureStraightness(200)).toBeGreaterThan(0.999);
  });

  test('the mouth path includes the line between the lips', () => {
    expect(createOutlinePath(mouth).match(/M/g)).toHaveLength(2);
  });

  test('coincident points give a finite path', () => {
    const points = mouth.points.map(() => ({ x: 5, y: 5 }));
    expect(createOutlinePath({ groupId: 'mouth', points })).toMatch(/^[MCZ 5.0]+$/);
  });
});

describe('fine-tuning', () => {
  const listMovedIndices = ({ points }) =>
    [...points.keys()].filter((index) => points[index] !== mouth.points[index]);

  test('a handle moves one point and updates the centre', () => {
    const edited = translateHandle(mouth, false, 8, 0, 0.016);
    expect(listMovedIndices(edited)).toEqual([8]);
    expect(edited.centerY).toBe(computeCentroid(edited.points).y);
  });

  test('the inner lip edges move together only in a closed mouth', () => {
    expect(listMovedIndices(translateHandle(mouth, false, 11, 0, 0.01))).toEqual([11, 14]);
    expect(listMovedIndices(translateHandle(mouth, true, 11, 0, 0.01))).toEqual([11]);
    expect([false, true].map((isOpen) => getHandlePoints(mouth, isOpen).length)).toEqual([13, 16]);
  });

  test('toggleOpenMouth separates and merges the inner lip edges', () => {
    const measureGap = ({ featureGroups }) => {
      const { points } = getFeatureGroup(featureGroups, 'mouth');
      return points[14].y - points[11].y;
    };
    const opened = toggleOpenMouth({ featureGroups: TEMPLATE_LAYOUT, hasOpenMouth: false });
    const closed = toggleOpenMouth(opened);
    expect([opened.hasOpenMouth, closed.hasOpenMouth]).toEqual([true, false]);
    expect(measureGap(opened)).toBeGreaterThan(0.01);
    expect(measureGap(closed)).toBe(0);
  });

  test('the viewport zooms into a group and keeps the image over the whole frame', () => {
    const cornerMouth = translateFeatureGroup(mouth, 0.4, 0.26);
    const viewport = createViewport(300, cornerMouth);
    expect(viewport.scale).toBeGreaterThan(900);
    expect(projectPoint(viewport, { x: 1, y: 1 }).y).toBeCloseTo(300);
    expect(isGroupInFrame(cornerMouth, cornerMouth)).toBe(true);
    expect(isGroupInFrame(mouth, cornerMouth)).toBe(false);
  });
});
