import { PerspectiveCamera, Vector3 } from 'three';
import {
  createFaceMesh,
  createOwnHairCap,
  createPose,
  listDrawnMeshes,
  loadTestScene,
} from './sceneFixtures';

const faceMesh = createFaceMesh();
const friendMesh = {
  ...faceMesh,
  positions: faceMesh.positions.map((value, index) => (index % 3 === 0 ? 1.1 : 1) * value),
};

const getSwitchWeight = (root) => root.getObjectByName('face').material.uniforms.switchWeight.value;
const findMax = (attribute, axis, sign = 1) =>
  attribute.array.reduce(
    (max, value, index) => (index % 3 === axis ? Math.max(max, sign * value) : max),
    0,
  );

test.each([
  [0.3, 0, 0.3],
  [0.3, 1, 1],
  [0.9, 1, 0],
])(
  'switchBlend=%d and a pose with switchWeight=%d show %d of the friend',
  async (switchBlend, switchWeight, expected) => {
    const { root, applyPose } = await loadTestScene(faceMesh, { switchBlend }, [friendMesh]);
    applyPose(createPose({}, { switchWeight }));
    expect(getSwitchWeight(root)).toBeCloseTo(expected);
  },
);

test('without its friend, a head ignores switchBlend', async () => {
  const { root, applyPose } = await loadTestScene(faceMesh, {
    friendId: 'deleted',
    switchBlend: 0.7,
  });
  applyPose(createPose());
  expect(getSwitchWeight(root)).toBe(0);
});

test('each hair morph runs in its own task, and a single head loads without a yield', async () => {
  expect((await loadTestScene(faceMesh, {}, [friendMesh])).yieldCount).toBe(3);
  expect((await loadTestScene(faceMesh)).yieldCount).toBe(0);
});

test('long hair retracts to short hair, and glasses widen with the head', async () => {
  const { root } = await loadTestScene(faceMesh, { hairStyleId: 'long', glassesOn: true }, [
    friendMesh,
    { hairStyleId: 'buzz' },
  ]);
  const hair = root.getObjectByName('hair').children[0].geometry.attributes;
  expect(findMax(hair.position, 1, -1)).toBeGreaterThan(2);
  const { array } = hair.mergedPosition;
  const rearHeights = array.filter(
    (_, index) => index % 3 === 1 && hair.position.array[index + 1] < 0,
  );
  expect(Math.min(...rearHeights)).toBeGreaterThan(-1);
  const frame = root.getObjectByName('glassesFrame').geometry.attributes;
  expect(findMax(frame.switchPosition, 0) / findMax(frame.position, 0)).toBeCloseTo(1.1, 1);
});

test.each([
  ['the person', 0.8],
  ['the friend', 0.2],
])('the headwear of %s is whole at switchWeight=%d', async (wearer, switchWeight) => {
  const heads = [
    [{ ...faceMesh, ...createOwnHairCap(), hasHeadwear: true }, {}],
    [friendMesh, {}],
  ];
  const [person, friend] = wearer === 'the person' ? heads : heads.reverse();
  const { root, applyPose } = await loadTestScene(...person, friend);
  applyPose(createPose({}, { switchWeight }));
  const { opacity, mergeWeight } = root.getObjectByName('hair').children[0].material.uniforms;
  expect([opacity.value, mergeWeight.value]).toEqual([1, 0]);
});

test("a hat stays in the view on the friend's taller hair", async () => {
  const { root, placeCamera } = await loadTestScene(faceMesh, { hatId: 'crown' }, [
    friendMesh,
    { hairStyleId: 'afro' },
  ]);
  const camera = new PerspectiveCamera();
  placeCamera(camera, { yaw: 0, pitch: 0, zoom: 1 }, 1);
  camera.updateMatrixWorld();
  const topY = findMax(root.getObjectByName('crown').geometry.attributes.switchPosition, 1);
  expect(new Vector3(0, topY, 0).project(camera).y).toBeLessThan(1);
});

test('two hairstyles, glasses and a hat stay within 16 draw calls and 40,000 triangles', async () => {
  const appearance = { hairStyleId: 'bob', glassesOn: true, glassesId: 'aviators', hatId: 'crown' };
  const { root, applyPose } = await loadTestScene(faceMesh, appearance, [
    friendMesh,
    { hairStyleId: 'slick' },
  ]);
  for (const switchWeight of [0, 0.03, 0.07, 0.5, 0.93, 1]) {
    applyPose(createPose({}, { switchWeight }));
    const indexCounts = listDrawnMeshes(root).map(({ geometry }) =>
      Math.min(geometry.index.count, geometry.drawRange.count),
    );
    expect(indexCounts.length).toBeLessThanOrEqual(16);
    expect(indexCounts.reduce((sum, count) => sum + count) / 3).toBeLessThanOrEqual(40_000);
  }
});
