import { Matrix4, Mesh, SphereGeometry, Texture, Vector3, type Object3D } from 'three';
import { nodeAssets } from '../../../scripts/support/nodeAssets';
import { createNeutralPose } from '../../../src/core/animation/pose';
import { scaleFeatureGroup } from '../../../src/core/layout/featureGroups';
import { encodeFaceMesh } from '../../../src/core/mesh/faceMesh';
import { DEFAULT_APPEARANCE } from '../../../src/core/projects/appearance';
import { createSolidImage } from '../../../src/core/raster/image';
import { rasterizeMesh } from '../../../src/core/raster/rasterize';
import { createWeightArray } from '../../../src/data/morphTargets';
import { loadHeadScene } from '../../../src/rendering/headScene';
import { blendVertex } from '../../../src/rendering/morphTable';
import { generateHead } from '../../support/generateHead';
import { createGenericFit, genericHead } from '../generation/headFixtures';
import { createParsedPhoto } from '../../support/parsedPhoto';

const VIEW_SIZE = 300;
const PIXELS_PER_UNIT = 220;
const VIEW_CENTER = new Vector3(0, -0.5, 1);

/** Returns the face mesh of the generic layout with each group scaled by `scales[groupId]`. */
export function createFaceMesh(scales = {}) {
  const featureGroups = createGenericFit().featureGroups.map((group) =>
    scaleFeatureGroup(group, scales[group.groupId] ?? 1),
  );
  const photo = createSolidImage([190, 140, 115], 128);
  return generateHead(genericHead, {
    parsed: createParsedPhoto(photo),
    fit: { featureGroups, hasOpenMouth: false },
  }).mesh;
}

/** Returns the fields of a face mesh for own hair that is a dome above `minY`. */
export function createOwnHairCap(minY = 0) {
  const cap = new SphereGeometry(1, 64, 32, 0, 2 * Math.PI, 0, Math.PI / 2)
    .scale(0.88, 1.3, 1)
    .translate(0, minY, 0);
  return { hairPositions: cap.attributes.position.array, hairIndices: cap.index.array };
}

/** `friend` holds the first two arguments for the head into which Switch morphs. */
export async function loadTestScene(faceMesh, appearance = {}, friend = undefined) {
  const textures: Texture[] = [];
  const loadTexture = async (name) =>
    textures[textures.push(Object.assign(new Texture(), { name })) - 1];
  let yieldCount = 0;
  const createSource = (mesh, overrides) => ({
    loader: {
      loadAssetBytes: nodeAssets.readAssetBytes,
      loadAssetTexture: loadTexture,
      loadHairTexture: loadTexture,
      loadAtlas: loadTexture,
      loadFaceMesh: async () => encodeFaceMesh(mesh),
      yieldToEventLoop: async () => void yieldCount++,
    },
    appearance: { ...DEFAULT_APPEARANCE, ...overrides },
  });
  const source = createSource(faceMesh, appearance);
  const scene = await loadHeadScene(
    source.loader,
    source.appearance,
    friend && createSource(...friend),
  );
  return { ...scene, textures, yieldCount };
}

export const createPose = (weights = {}, overrides = {}) => ({
  ...createNeutralPose(),
  morphWeights: createWeightArray(weights),
  ...overrides,
});

export function listDrawnMeshes(root: Object3D) {
  const meshes = [];
  root.updateMatrixWorld();
  root.traverseVisible((child) => {
    if (child instanceof Mesh && child.material.visible) meshes.push(child);
  });
  return meshes;
}

export function listWorldVertices(mesh) {
  const { position, morphRange } = mesh.geometry.attributes;
  const { morphEntries, morphWeights } = mesh.material.uniforms;
  const table = morphRange && { entries: morphEntries.value.image.data, ranges: morphRange.array };
  return Array.from({ length: position.count }, (_, index) =>
    new Vector3()
      .fromBufferAttribute(position, index)
      .add(table ? blendVertex(table, index, morphWeights.value, new Vector3()) : new Vector3())
      .applyMatrix4(mesh.matrixWorld),
  );
}

/** Returns the view space XY of each pixel that shows `meshName` in an orthographic view from `yaw` degrees. */
export function listVisiblePoints(root: Object3D, meshName: string, yaw = 0) {
  const depths = new Float32Array(VIEW_SIZE ** 2).fill(-Infinity);
  const matches = new Uint8Array(VIEW_SIZE ** 2);
  const viewMatrix = new Matrix4().makeRotationY((-yaw * Math.PI) / 180);
  for (const mesh of listDrawnMeshes(root)) {
    const vertices = listWorldVertices(mesh).map((vertex) =>
      vertex.sub(VIEW_CENTER).applyMatrix4(viewMatrix),
    );
    const points = Float32Array.from(
      vertices.flatMap(({ x, y }) => [x, y]),
      (value) => VIEW_SIZE / 2 + value * PIXELS_PER_UNIT,
    );
    const attributes = Float32Array.from(vertices, ({ z }) => z);
    const match = mesh.name === meshName ? 1 : 0;
    rasterizeMesh(
      { points, attributes, indices: mesh.geometry.index.array },
      VIEW_SIZE,
      VIEW_SIZE,
      (start, end, values, steps) => {
        for (let pixel = start, depth = values[0]; pixel < end; pixel++, depth += steps[0]) {
          if (depth <= depths[pixel]) continue;
          depths[pixel] = depth;
          matches[pixel] = match;
        }
      },
    );
  }
  const toViewSpace = (pixel) => (pixel - VIEW_SIZE / 2) / PIXELS_PER_UNIT;
  const visiblePoints = [];
  matches.forEach((match, pixel) => {
    if (match)
      visiblePoints.push({
        x: toViewSpace(pixel % VIEW_SIZE),
        y: VIEW_CENTER.y + toViewSpace(Math.floor(pixel / VIEW_SIZE)),
      });
  });
  return visiblePoints;
}
