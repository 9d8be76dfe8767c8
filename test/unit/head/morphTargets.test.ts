import {
  BLINK_WEIGHTS,
  EXPRESSIONS,
  VISEME_WEIGHTS,
  WINK_WEIGHTS,
} from '../../../src/data/expressions';
import { createFaceMesh, createPose, listVisiblePoints, loadTestScene } from './sceneFixtures';

const POSES = {
  ...VISEME_WEIGHTS,
  ...Object.fromEntries(
    Object.values(EXPRESSIONS).map(({ id, morphWeights }) => [id, morphWeights]),
  ),
  wink: WINK_WEIGHTS.left,
};

let scene;
beforeAll(async () => {
  scene = await loadTestScene(createFaceMesh());
});

test.each([0.5, 1, 1.5, 2])('a blink hides both eyeballs at eye scale %d', async (scale) => {
  const { root, applyPose } = await loadTestScene(createFaceMesh({ eyeL: scale, eyeR: scale }));
  expect(listVisiblePoints(root, 'eyes').length).toBeGreaterThan(1000 * scale ** 2);
  for (const cheekWeight of [0, 0.5, 1]) {
    applyPose(
      createPose({ ...BLINK_WEIGHTS, cheekSquintLeft: cheekWeight, cheekSquintRight: cheekWeight }),
    );
    for (const yaw of [0, 35]) expect(listVisiblePoints(root, 'eyes', yaw)).toHaveLength(0);
  }
});

test.each(Object.keys(EXPRESSIONS))(
  'a left wink during %s leaves only the right eyeball visible',
  (name) => {
    scene.applyPose(
      createPose({ ...POSES[name], eyeSquintLeft: 0, eyeWideLeft: 0, ...WINK_WEIGHTS.left }),
    );
    const points = listVisiblePoints(scene.root, 'eyes');
    expect(points.length).toBeGreaterThan(200);
    expect(points.filter(({ x, y }) => x > 0 || Math.abs(y) > 0.08)).toEqual([]);
  },
);

test.each(['rest', 'MBP', 'sadness', 'wink'])('%s shows no teeth', (name) => {
  scene.applyPose(createPose(POSES[name]));
  for (const yaw of [0, 35]) expect(listVisiblePoints(scene.root, 'teeth', yaw)).toHaveLength(0);
});

test.each([
  'happiness',
  'anger',
  'surprise',
  'fear',
  'disgust',
  'A',
  'E',
  'O',
  'FV',
  'TH',
  'DD',
  'SS',
  'CH',
])('%s shows teeth only in the mouth', (name) => {
  scene.applyPose(createPose(POSES[name]));
  const points = listVisiblePoints(scene.root, 'teeth');
  expect(points.length).toBeGreaterThan(200);
  expect(points.filter(({ x, y }) => Math.abs(x) > 0.33 || y > -0.57 || y < -0.9)).toEqual([]);
});
