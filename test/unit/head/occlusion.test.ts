import { PerspectiveCamera } from 'three';
import { FRONT_VIEW } from '../../../src/core/animation/orbit';
import { splitIntoSheets } from '../../../src/core/occlusion/sheets';
import { findVisibleTriangles } from '../../../src/core/occlusion/visibleTriangles';
import { rasterizeMesh } from '../../../src/core/raster/rasterize';
import { EXPRESSIONS } from '../../../src/data/expressions';
import { createOcclusionCuller } from '../../../src/worker/render/occlusionCuller';
import {
  createFaceMesh,
  createPose,
  listDrawnMeshes,
  listWorldVertices,
  loadTestScene,
} from './sceneFixtures';

const VIEW_SIZE = 720;
const faceMesh = createFaceMesh();

const getDrawnIndices = ({ geometry }) =>
  geometry.index.array.subarray(0, geometry.drawRange.count);

const countHairIndices = (root) =>
  listDrawnMeshes(root.getObjectByName('hair')).reduce(
    (sum, mesh) => sum + getDrawnIndices(mesh).length,
    0,
  );

function renderDepths({ root, placeCamera }) {
  const camera = new PerspectiveCamera();
  placeCamera(camera, FRONT_VIEW, 1);
  camera.updateMatrixWorld();
  const depths = new Float32Array(VIEW_SIZE ** 2).fill(1);
  for (const mesh of listDrawnMeshes(root)) {
    const vertices = listWorldVertices(mesh).map((vertex) => vertex.project(camera));
    const points = Float32Array.from(
      vertices.flatMap(({ x, y }) => [x, y]),
      (value) => (VIEW_SIZE * (1 + value)) / 2,
    );
    const attributes = Float32Array.from(vertices, ({ z }) => z);
    rasterizeMesh(
      { points, attributes, indices: getDrawnIndices(mesh) },
      VIEW_SIZE,
      VIEW_SIZE,
      (start, end, values, steps) => {
        for (let pixel = start, depth = values[0]; pixel < end; pixel++, depth += steps[0]) {
          if (depth < depths[pixel]) depths[pixel] = depth;
        }
      },
    );
  }
  return depths;
}

test.each([
  [0, 0],
  [0.001, 1],
])('a triangle behind two cards with gapWidth=%d has visibility %d', (gapWidth, expected) => {
  const listCorners = (left, right) => [left, -1, 1, right, -1, 1, right, 1, 1, left, 1, 1];
  const positions = new Float32Array([
    ...listCorners(-1, 0.005),
    ...listCorners(0.005 + gapWidth, 1),
  ]);
  const sheets = splitIntoSheets(positions, [0, 1, 2, 0, 2, 3, 4, 5, 6, 4, 6, 7]);
  const triangle = {
    positions: new Float32Array([-0.2, 0, 0, 0.2, 0, 0, 0, 0.2, 0]),
    indices: new Uint16Array([0, 1, 2]),
    isDoubleSided: false,
  };
  const [[visibility]] = findVisibleTriangles([{ positions, sheets }], [triangle], {
    x: 0,
    y: 0,
    z: 24,
  });
  expect(visibility).toBe(expected);
});

test.each([{ hairStyleId: 'layered' }, { hairStyleId: 'braid', hairScale: 1.2, hairOffsetX: 40 }])(
  'culling omits only hidden triangles of %j',
  async (appearance) => {
    const scene = await loadTestScene(faceMesh, appearance);
    const culler = createOcclusionCuller(scene);
    const fullIndexCount = countHairIndices(scene.root);
    const pose = createPose(EXPRESSIONS.surprise.morphWeights, { yaw: 13, pitch: -5, roll: 2 });
    scene.applyPose(pose);
    const expected = renderDepths(scene);

    culler.cullTriangles(pose);
    expect(countHairIndices(scene.root)).toBeLessThan(0.95 * fullIndexCount);
    expect(
      renderDepths(scene).filter((depth, pixel) => depth !== expected[pixel]).length,
    ).toBeLessThan(10);

    culler.cullTriangles({ ...pose, genericWeight: 0.1 });
    expect(countHairIndices(scene.root)).toBe(fullIndexCount);
  },
);
