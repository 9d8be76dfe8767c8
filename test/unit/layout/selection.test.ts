import { getGroupCenter } from '../../../src/core/layout/featureGroups';
import { resolveDrag, resolveTap } from '../../../src/core/layout/selection';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { getTemplateGroup } from './layoutFixtures';

const CHEEK = { x: 0.35, y: 0.6 };
const BACKGROUND = { x: 0.05, y: 0.05 };
const getCenter = (groupId) => getGroupCenter(getTemplateGroup(groupId));

function createTouch(point, groupId = null, handleIndex = null) {
  return {
    fit: { featureGroups: TEMPLATE_LAYOUT, hasOpenMouth: false },
    selection: groupId && { groupId, handleIndex },
    point,
    targetSize: handleIndex === null ? 0.12 : 0.03,
  };
}

test.each(['eyeL', 'eyeR', 'browL', 'browR', 'nose', 'mouth'])(
  'a tap on %s selects it among overlapping boxes',
  (groupId) => {
    expect(resolveTap(createTouch(getCenter(groupId)))).toEqual({ groupId, handleIndex: null });
  },
);

test('a thin box grows to the touch target size', () => {
  const { x, y } = getCenter('browL');
  expect(resolveTap(createTouch({ x, y: y - 0.05 })).groupId).toBe('browL');
});

test('a tap on the cheek selects the contour, and one on the background clears the selection', () => {
  expect(resolveTap(createTouch(CHEEK, 'nose')).groupId).toBe('contour');
  expect(resolveTap(createTouch(BACKGROUND, 'nose'))).toBeNull();
});

test.each([
  ['an unselected feature', getCenter('mouth'), 'eyeL', 1, 'mouth'],
  ["the brow, inside the selected eye's grown box", getCenter('browL'), 'eyeL', 1, 'browL'],
  ['the cheek', CHEEK, 'eyeL', 1, 'contour'],
  ['the background', BACKGROUND, 'eyeL', 1, 'eyeL'],
  ['a feature inside the selected contour', getCenter('nose'), 'contour', 1, 'nose'],
  ['another feature with two pointers', getCenter('mouth'), 'eyeL', 2, 'eyeL'],
  ['the background without a selection', BACKGROUND, null, 1, undefined],
])(
  'resolves a drag that starts on %s',
  (_name, point, selectedGroupId, pointerCount, expectedGroupId) => {
    const { target, selection } = resolveDrag(createTouch(point, selectedGroupId), pointerCount);
    expect([target?.groupId, selection?.groupId]).toEqual([expectedGroupId, expectedGroupId]);
  },
);

test('a handle is dragged only while fine-tuning, and a missed handle keeps the selection', () => {
  const corner = getTemplateGroup('mouth').points[6];
  expect(resolveDrag(createTouch(corner, 'mouth', 0), 1).target.handleIndex).toBe(6);
  expect(resolveDrag(createTouch(corner, 'mouth'), 1).target.handleIndex).toBeNull();
  expect(resolveTap(createTouch(CHEEK, 'mouth', 3))).toEqual({ groupId: 'mouth', handleIndex: 3 });
});
