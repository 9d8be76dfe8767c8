import { PerspectiveCamera, Raycaster, Vector3 } from 'three';
import { GLASSES_IDS } from '../../../src/constants/accessories';
import {
  createFaceMesh,
  createPose,
  listDrawnMeshes,
  listVisiblePoints,
  listWorldVertices,
  loadTestScene,
} from './sceneFixtures';

const HEAD_MESH_NAMES = ['face', 'skull', 'eyes', 'teeth', 'torso'];
const faceMesh = createFaceMesh();
const listDrawnNames = (root) => listDrawnMeshes(root).map(({ name }) => name);

test('a hairstyle shades the skin under its edge, and not the nose', async () => {
  const { root } = await loadTestScene(faceMesh, { hairStyleId: 'layered' });
  const { position, hairShadows } = root.getObjectByName('face').geometry.attributes;
  const listShadows = (minY, maxY) =>
    [...Array(position.count).keys()]
      .filter(
        (vertex) =>
          position.getZ(vertex) > 0.8 &&
          Math.abs(position.getX(vertex)) < 0.2 &&
          position.getY(vertex) > minY &&
          position.getY(vertex) < maxY,
      )
      .map((vertex) => hairShadows.getX(vertex));
  expect(Math.max(...listShadows(0.2, 0.4))).toBeGreaterThan(0.15);
  expect(Math.max(...listShadows(-0.5, -0.3))).toBe(0);
});

test('a face mesh of another head asset is rejected', async () => {
  await expect(loadTestScene({ ...faceMesh, morphDeltas: new Float32Array(3) })).rejects.toThrow(
    'morphDeltas.length=3',
  );
});

test('the generic head wears neither hair nor glasses', async () => {
  const { root, applyPose, appearanceStore } = await loadTestScene(faceMesh, {
    hairStyleId: 'bob',
  });
  applyPose(createPose({}, { switchWeight: 1 }));
  appearanceStore.setState({ glassesOn: true });
  expect(listDrawnNames(root)).toEqual(HEAD_MESH_NAMES);
  applyPose(createPose());
  expect(listDrawnNames(root)).toContain('glassesFrame');
});

test.each(GLASSES_IDS)('%s cover both eyes until they are removed', async (glassesId) => {
  const { root, appearanceStore } = await loadTestScene(faceMesh, { glassesOn: true, glassesId });
  expect(listVisiblePoints(root, 'eyes')).toEqual([]);
  appearanceStore.setState({ glassesOn: false });
  expect(listDrawnNames(root)).toEqual(HEAD_MESH_NAMES);
});

test.each([{}, { contour: 1.25, nose: 1.4 }, { contour: 0.85 }])(
  'the glasses clear the skin in front of the ears at scales %j',
  async (scales) => {
    const { root } = await loadTestScene(createFaceMesh(scales), { glassesOn: true });
    const [face, skull] = listDrawnMeshes(root);
    const samples = listWorldVertices(root.getObjectByName('glassesFrame')).filter(
      ({ x, z }, index) => x >= 0 && z > 0.35 && index % 3 === 0,
    );
    const buriedSamples = samples.filter((sample) => {
      const direction = sample.x > 0.5 ? new Vector3(-1, 0, 0) : new Vector3(0, 0, -1);
      return (
        new Raycaster(sample.clone().sub(direction), direction, 0, 1).intersectObjects([
          face,
          skull,
        ]).length > 0
      );
    });
    expect(samples.length).toBeGreaterThan(100);
    expect(buriedSamples).toEqual([]);
  },
);

test.each([0.6, 1])('an afro stays in the view at aspect %d', async (aspect) => {
  const { root, placeCamera } = await loadTestScene(faceMesh, {
    hairStyleId: 'afro',
    glassesOn: true,
  });
  const vertices = listDrawnMeshes(root)
    .filter(({ name }) => name !== 'torso')
    .flatMap(listWorldVertices);
  const camera = new PerspectiveCamera();
  for (const yaw of [0, 35, -80]) {
    placeCamera(camera, { yaw, pitch: 0, zoom: 1 }, aspect);
    camera.updateMatrixWorld();
    const extent = vertices
      .map((vertex) => vertex.clone().project(camera))
      .reduce((max, { x, y }) => Math.max(max, Math.abs(x), Math.abs(y)), 0);
    expect(extent).toBeLessThan(1);
    expect(extent).toBeGreaterThan(0.7);
  }
});

test('dispose releases every geometry, material and texture', async () => {
  const { root, textures, appearanceStore, dispose } = await loadTestScene(faceMesh, {
    hairStyleId: 'bob',
    glassesOn: true,
  });
  const liveResources = new Set([
    ...textures,
    ...listDrawnMeshes(root).flatMap(({ geometry, material }) => [geometry, material]),
  ]);
  for (const resource of liveResources)
    resource.addEventListener('dispose', () => liveResources.delete(resource));
  appearanceStore.setState({ glassesOn: false });
  dispose();
  expect(liveResources.size).toBe(0);
});
