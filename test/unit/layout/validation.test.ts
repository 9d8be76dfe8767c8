import { validateLayout } from '../../../src/core/layout/validation';
import { DEFAULT_FACE_FIT } from '../../../src/data/defaultFace';
import { createLayout } from './layoutFixtures';

test('the template and the default face are valid', () => {
  expect(validateLayout(createLayout({}))).toEqual([]);
  expect(validateLayout(DEFAULT_FACE_FIT.featureGroups)).toEqual([]);
});

test.each([
  ['eyes 15.1% apart', { eyeR: { x: 0.42 }, eyeL: { x: 0.571 } }],
  ['a brow below the mouth', { browL: { y: 0.9 } }],
])('accepts %s', (_name, centers) => {
  expect(validateLayout(createLayout(centers))).toEqual([]);
});

test.each([
  [
    'outlines across the edge',
    { browL: { x: 0.99 }, browR: { y: 0 } },
    'insideImage',
    ['browL', 'browR'],
  ],
  ['eyes 14.9% apart', { eyeR: { x: 0.42 }, eyeL: { x: 0.569 } }, 'eyeDistance', ['eyeL', 'eyeR']],
  ['swapped eyes', { eyeR: { x: 0.6 }, eyeL: { x: 0.4 } }, 'eyeOrder', ['eyeL', 'eyeR']],
  ['a nose above the eyes', { nose: { y: 0.4 } }, 'noseHeight', ['nose']],
  ['a nose below the mouth', { nose: { y: 0.8 } }, 'noseHeight', ['nose']],
  ['a mouth corner outside the contour', { mouth: { x: 0.65 } }, 'mouthInsideContour', ['mouth']],
])('rejects %s', (_name, centers, rule, groupIds) => {
  expect(validateLayout(createLayout(centers))).toEqual([{ rule, groupIds }]);
});

test('reports every violated rule', () => {
  const violations = validateLayout(createLayout({ eyeR: { x: 0.55 }, mouth: { y: 0 } }));
  expect(violations.map(({ rule }) => rule)).toEqual([
    'insideImage',
    'eyeDistance',
    'noseHeight',
    'mouthInsideContour',
  ]);
});
