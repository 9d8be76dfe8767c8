import { Raycaster, SphereGeometry, Vector3 } from 'three';
import { createFaceMesh, listDrawnMeshes, listWorldVertices, loadTestScene } from './sceneFixtures';

const faceMesh = createFaceMesh();

/** Returns the samples of the frame that pass `isSampled` and have hair within `range` outside them. */
function listSamplesNearHair(root, isSampled, [near, far]: number[]) {
  const frame = listDrawnMeshes(root).find(({ name }) => name === 'glassesFrame');
  return listWorldVertices(frame)
    .filter(isSampled)
    .filter((sample) => {
      const outward = new Vector3(sample.x, 0, sample.z).normalize();
      const origin = sample.clone().addScaledVector(outward, 1);
      const [outerHit] = new Raycaster(origin, outward.negate(), 0, 1 - near).intersectObject(
        root.getObjectByName('hair'),
      );
      return outerHit?.distance > 1 - far;
    });
}

test.each(['bob', 'layered', 'pixie'])(
  'the fringe of %s lies over the glasses',
  async (hairStyleId) => {
    const { root } = await loadTestScene(faceMesh, { hairStyleId, glassesOn: true });
    const isSampled = ({ x, z }, index) => x < 0 && z > 0.4 && index % 4 === 0;
    expect(listSamplesNearHair(root, isSampled, [0, 1]).length).toBeGreaterThan(3);
    expect(listSamplesNearHair(root, isSampled, [-0.4, 0])).toEqual([]);
  },
);

test('the temples lie over short own hair', async () => {
  const cap = new SphereGeometry(1, 64, 32, 0, 2 * Math.PI, 0, 1.59).scale(0.88, 1.3, 1);
  const vertexCount = cap.attributes.position.count;
  const ownHair = {
    hairPositions: cap.attributes.position.array,
    hairUvs: new Uint16Array(2 * vertexCount),
    hairVertexColors: new Uint8Array(4 * vertexCount).fill(255),
    hairIndices: cap.index.array,
  };
  const { root, appearanceStore } = await loadTestScene(
    { ...faceMesh, ...ownHair },
    { glassesOn: true },
  );
  expect(listSamplesNearHair(root, ({ z }) => z > 0 && z < 0.75, [0, 1])).toEqual([]);

  const { position } = root.getObjectByName('hair').children[0].geometry.attributes;
  const countMovedValues = () =>
    position.array.filter((value, index) => value !== ownHair.hairPositions[index]).length;
  expect(countMovedValues()).toBeGreaterThan(50);
  appearanceStore.setState({ glassesOn: false });
  expect(countMovedValues()).toBe(0);
});
