import { HAIR_STYLE_IDS } from '../../../src/constants/hair';
import { GLASSES_IDS, HAT_IDS } from '../../../src/constants/accessories';
import { generatePortraitHead, SHAPES } from '../generation/portraitFixtures';
import { listDrawnMeshes, loadTestScene } from './sceneFixtures';

const MAX_DRAW_CALL_COUNT = 16;
const MAX_TRIANGLE_COUNT = 40_000;

let faceMesh;
let heaviestAccessories;

function measureScene({ root }) {
  const meshes = listDrawnMeshes(root);
  const triangleCount = meshes.reduce((sum, { geometry }) => sum + geometry.index.count / 3, 0);
  return { drawCallCount: meshes.length, triangleCount };
}

beforeAll(async () => {
  faceMesh = (await generatePortraitHead({ hair: SHAPES.longHair })).mesh;
  const scene = await loadTestScene(faceMesh, { hairStyleId: 'bald', glassesOn: true });
  const findHeaviest = (field, ids) => {
    const counts = ids.map((id) => {
      scene.appearanceStore.setState({ [field]: id });
      return measureScene(scene).triangleCount;
    });
    return ids[counts.indexOf(Math.max(...counts))];
  };
  heaviestAccessories = {
    glassesOn: true,
    glassesId: findHeaviest('glassesId', GLASSES_IDS),
    hatId: findHeaviest('hatId', HAT_IDS),
  };
});

test.each([null, ...HAIR_STYLE_IDS])(
  'hairStyleId=%s with the heaviest glasses and hat is within the budgets',
  async (hairStyleId) => {
    expect(faceMesh.hairIndices.length).toBeGreaterThan(0);
    const { drawCallCount, triangleCount } = measureScene(
      await loadTestScene(faceMesh, { hairStyleId, ...heaviestAccessories }),
    );
    expect(drawCallCount).toBeLessThanOrEqual(MAX_DRAW_CALL_COUNT);
    expect(triangleCount).toBeLessThanOrEqual(MAX_TRIANGLE_COUNT);
  },
);
