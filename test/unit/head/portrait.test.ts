import { Group, Mesh, PerspectiveCamera, ShaderMaterial, Vector3 } from 'three';
import { CONTROL } from '../../../src/core/generation/shape/controls';
import { computeTorsoWeight } from '../../../src/core/mesh/skinning';
import { createSkinning } from '../../../src/rendering/skinning';
import { genericControls } from '../generation/headFixtures';
import { createFaceMesh, createPose, listWorldVertices, loadTestScene } from './sceneFixtures';

const faceMesh = createFaceMesh();

async function projectPoints(selectPoints, view, aspect) {
  const { root, placeCamera } = await loadTestScene(faceMesh);
  const camera = new PerspectiveCamera();
  placeCamera(camera, { yaw: 0, pitch: 0, zoom: 1, ...view }, aspect);
  camera.updateMatrixWorld();
  return selectPoints(root).map((point) => new Vector3().copy(point).project(camera));
}

describe.each([9 / 16, 0.75, 1])('at aspect %d', (aspect) => {
  test.each([-80, 80])('the nose and the lips stay in view at yaw %d and zoom 2', async (yaw) => {
    const selectProfile = () =>
      [CONTROL.noseTip, CONTROL.lowerLip, CONTROL.lowerEyelidL].map(
        (index) => genericControls[index],
      );
    for (const { x, y } of await projectPoints(selectProfile, { yaw, zoom: 2 }, aspect))
      expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThan(0.85);
  });

  test.each([0, 35, 80])('the torso runs out of the bottom of the frame at yaw %d', async (yaw) => {
    const selectUnderside = (root) =>
      listWorldVertices(root.getObjectByName('torso')).filter(({ y }) => y < -4.33);
    const points = await projectPoints(selectUnderside, { yaw }, aspect);
    expect(points.length).toBeGreaterThan(0);
    expect(Math.max(...points.map(({ y }) => y))).toBeLessThan(-1);
  });
});

describe('skinning', () => {
  const [NOSE, CHEST] = [new Vector3(0, -0.3, 1.2), new Vector3(0, -2.6, 0.8)];

  function posePoint(point, overrides) {
    const mesh = new Mesh(undefined, new ShaderMaterial());
    const head = new Group().add(mesh);
    const skinning = createSkinning(head);
    skinning.bindMaterials(head);
    skinning.applyPose(createPose({}, overrides));
    const onTorso = point.clone().applyMatrix4(mesh.material.uniforms.torsoMatrix.value);
    return point
      .clone()
      .lerp(onTorso, computeTorsoWeight(point.y, point.z))
      .applyMatrix4(head.matrix);
  }

  function measureTurn(point, yaw) {
    const { x, z } = posePoint(point.clone().setX(1), { yaw }).sub(posePoint(point, { yaw }));
    return (Math.atan2(-z, x) * 180) / Math.PI;
  }

  test('the face turns fully and the chest follows a little', () => {
    expect(measureTurn(NOSE, 30)).toBeCloseTo(30);
    expect(measureTurn(CHEST, 30)).toBeGreaterThan(2);
    expect(measureTurn(CHEST, 30)).toBeLessThan(10);
  });

  test('inhaling raises and expands the chest', () => {
    const { y, z } = posePoint(CHEST, { breath: 1 }).sub(CHEST);
    expect(Math.min(y, z)).toBeGreaterThan(0.005);
  });
});

test('own spectacles are worn until bundled glasses replace them', async () => {
  const spectacles = {
    rim: Array.from({ length: 12 }, (_, index) => ({
      x: 0.33 + 0.25 * Math.cos((index * Math.PI) / 6),
      y: 0.2 * Math.sin((index * Math.PI) / 6),
    })),
    rimHalfWidths: [0.01, 0.01],
    rimColors: [
      [255, 0, 0],
      [255, 0, 0],
    ],
    bridge: { y: 0.05, halfHeight: 0.01 },
    hingeY: 0.1,
    lensColor: null,
  };
  const { root, appearanceStore } = await loadTestScene({ ...faceMesh, spectacles });
  const listFrameReds = () =>
    root
      .getObjectsByProperty('name', 'glassesFrame')
      .map(({ geometry }) => Math.round(geometry.attributes.color.getX(0)));
  expect(listFrameReds()).toEqual([1]);
  appearanceStore.setState({ glassesOn: true });
  expect(listFrameReds()).toEqual([0]);
  appearanceStore.setState({ glassesOn: false });
  expect(listFrameReds()).toEqual([1]);
});
