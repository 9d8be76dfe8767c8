import { Raycaster, Vector3 } from 'three';
import { fitGlasses } from '../../../src/rendering/glasses/glassesFit';
import { asset } from '../generation/headFixtures';
import {
  createFaceMesh,
  createOwnHairCap,
  listDrawnMeshes,
  listWorldVertices,
  loadTestScene,
} from './sceneFixtures';

const faceMesh = createFaceMesh();

/** Returns the fraction of the frame's sampled vertices between two depths that have hair outside them. */
function measureHiddenFraction(root, minZ, maxZ) {
  const frame = listDrawnMeshes(root).find(({ name }) => name === 'glassesFrame');
  const samples = listWorldVertices(frame).filter(
    ({ z }, index) => z > minZ && z < maxZ && index % 3 === 0,
  );
  const hiddenSamples = samples.filter((sample) => {
    const outward = new Vector3(sample.x, 0, sample.z).normalize();
    const raycaster = new Raycaster(sample.clone().add(outward), outward.negate(), 0, 1);
    return raycaster.intersectObject(root.getObjectByName('hair')).length > 0;
  });
  return hiddenSamples.length / samples.length;
}

test('a fringe lies under the rims, and the temples enter hair that covers the ears', async () => {
  const { root } = await loadTestScene(faceMesh, {
    hairStyleId: 'layered',
    hairOffsetY: 30,
    glassesOn: true,
  });
  expect(measureHiddenFraction(root, 1, 2)).toBe(0);
  expect(measureHiddenFraction(root, -0.1, 0.35)).toBe(1);
});

test('the temples lie over short own hair, which regains its shape without them', async () => {
  const ownHair = createOwnHairCap(fitGlasses(asset, faceMesh.positions).earTopY - 0.1);
  const { root, appearanceStore } = await loadTestScene(
    { ...faceMesh, ...ownHair },
    { glassesOn: true },
  );
  expect(measureHiddenFraction(root, 0, 0.75)).toBe(0);

  const { attributes } = root.getObjectByName('hair').children[0].geometry;
  const countMovedValues = () =>
    attributes.position.array.filter((value, index) => value !== ownHair.hairPositions[index])
      .length;
  expect(countMovedValues()).toBeGreaterThan(50);
  appearanceStore.setState({ glassesOn: false });
  expect(countMovedValues()).toBe(0);
});
