import {
  BufferGeometry,
  Float32BufferAttribute,
  Group,
  Mesh,
  MeshBasicMaterial,
  Scene,
  Vector3,
} from 'three';
import { resolveEyelids } from '../../../core/animation/eyelids';
import { listGridTriangles } from '../../../core/generation/relief/sheetGrid';
import { lerp } from '../../../core/math';
import { ASSET_TARGET_NAMES } from '../../../core/mesh/morphEntries';
import {
  EDGE_COLUMN_COUNT,
  MORPH_FIXED_POINT,
  type ReliefEye,
  type ReliefModel,
  type ReliefSheet,
} from '../../../core/mesh/reliefModel';
import { computeLidTravel, resolveReliefWeights } from '../../../core/photoView/reliefPose';
import { sampleField } from '../../../core/raster/field';
import { rasterizeMesh } from '../../../core/raster/rasterize';
import { createWeightArray } from '../../../data/morphTargets';
import { blendVertex } from '../../../rendering/morphTable';
import type { ReliefScene } from '../../../rendering/relief/reliefScene';
import { createAvatarAnimation } from './avatarAnimation';
import { AVATAR_TARGETS } from './avatarTargets';
import { listVisibleMeshes, METRES_PER_HEAD_UNIT, removeShaderAttributes } from './buildAvatar';
import { createCharacterTexture, mapToCharacterTile } from './characterTexture';
import { convertMeshes } from './convertMeshes';

/** glTF has no shader to draw lids, so each is a strip of quads that unfolds over its eye. */
const LID_STRIP = {
  /** Per row: its share of the way from the lid's root to its edge, and its brightness. */
  rows: [
    [0, 1],
    [0.3, 1],
    [0.6, 1],
    [0.88, 0.9],
    [1, 0.08],
  ],
  /** In view space units. */
  clearance: 0.012,
};

const DEPTH_MAP_SIZE = 32;

interface AvatarVertex {
  uv: number[];
  brightness: number;
  /** `weights` are those of `resolveReliefWeights`. */
  getPosition(weights: Float32Array): Vector3;
}

function listSheetVertices(model: ReliefModel, sheet: ReliefSheet): AvatarVertex[] {
  const morphTable = {
    entries: new Float32Array(sheet.morphEntries),
    ranges: new Float32Array(sheet.morphRanges),
  };
  return Array.from({ length: sheet.positions.length / 3 }, (_, vertex) => {
    const rest = new Vector3().fromArray(sheet.positions, 3 * vertex);
    return {
      uv: mapToCharacterTile(model, sheet.vertexWeights[4 * vertex + 3] ? 'rear' : 'front', rest),
      brightness: 1,
      getPosition: (weights) =>
        blendVertex(morphTable, vertex, weights, new Vector3())
          .divideScalar(MORPH_FIXED_POINT)
          .add(rest),
    };
  });
}

/** Returns a function that gives the depth of the front of `sheet` around `eye`. */
function measureDepths(
  { positions, indices }: ReliefSheet,
  { tile }: ReliefEye,
): (x: number, y: number) => number {
  const size = DEPTH_MAP_SIZE;
  const mapToCell = (value: number, axis: number): number =>
    (0.5 + (value - tile[axis]) / tile[2] / 2) * size;
  const mesh = {
    indices,
    points: positions
      .filter((_, offset) => offset % 3 < 2)
      .map((value, offset) => mapToCell(value, offset % 2)),
    attributes: positions.filter((_, offset) => offset % 3 === 2),
  };
  const depths = new Float32Array(size * size);
  rasterizeMesh(mesh, size, size, (start, end, [depth], [step]) => {
    for (let cell = start; cell < end; cell++)
      depths[cell] = Math.max(depths[cell], depth + step * (cell - start));
  });
  return (x, y) => sampleField(depths, size, mapToCell(x, 0), mapToCell(y, 1));
}

/** Returns one lid as a grid of `EDGE_COLUMN_COUNT` columns, from the top. */
function listLidVertices(
  model: ReliefModel,
  sheet: ReliefSheet,
  eyeIndex: number,
  lid: 'upper' | 'lower',
): AvatarVertex[] {
  const eye = model.eyes[eyeIndex];
  const getDepth = measureDepths(sheet, eye);
  const rows = lid === 'upper' ? LID_STRIP.rows : [...LID_STRIP.rows].reverse();
  return rows.flatMap(([share, brightness]) =>
    Array.from({ length: EDGE_COLUMN_COUNT }, (_, column): AvatarVertex => {
      const angle = (Math.PI * column) / (EDGE_COLUMN_COUNT - 1);
      const x = eye.centerX - (eye.halfWidth + eye.lashHeight) * Math.cos(angle);
      const edges = [-1, 1].map(
        (sign, index) => eye.edges[3 * column + index] + sign * eye.lashHeight * Math.sin(angle),
      );
      const [rootY, oppositeY] = lid === 'upper' ? edges.reverse() : edges;
      const tileName = eyeIndex === 0 ? 'leftLid' : 'rightLid';
      return {
        brightness,
        uv: mapToCharacterTile(model, tileName, { x, y: lerp(rootY, oppositeY, share / 2) }),
        getPosition(weights) {
          const y = lerp(rootY, oppositeY, share * computeLidTravel(eye, weights)[lid]);
          return new Vector3(x, y, getDepth(x, y) + LID_STRIP.clearance);
        },
      };
    }),
  );
}

function createFaceGeometry(model: ReliefModel, sheet: ReliefSheet): BufferGeometry {
  const vertices = listSheetVertices(model, sheet);
  // The flat fringe around the rim needs a matte, which an opaque material lacks.
  const indices = [...sheet.indices].filter((_, corner) =>
    sheet.indices
      .subarray(corner - (corner % 3))
      .subarray(0, 3)
      .some((vertex) => sheet.positions[3 * vertex + 2] !== 0),
  );
  for (const eyeIndex of model.eyes.keys()) {
    for (const lid of ['lower', 'upper'] as const) {
      const grid = {
        vertices: listLidVertices(model, sheet, eyeIndex, lid),
        columnCount: EDGE_COLUMN_COUNT,
      };
      indices.push(
        ...listGridTriangles(grid, () => true).map((vertex) => vertices.length + vertex),
      );
      vertices.push(...grid.vertices);
    }
  }

  const weights = new Float32Array(ASSET_TARGET_NAMES.length);
  const listPositions = (): number[] =>
    vertices.flatMap(({ getPosition }) => getPosition(weights).toArray());
  const rest = listPositions();
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(rest, 3))
    .setAttribute(
      'uv',
      new Float32BufferAttribute(
        vertices.flatMap(({ uv }) => uv),
        2,
      ),
    )
    .setAttribute(
      'color',
      new Float32BufferAttribute(
        vertices.flatMap(({ brightness }) => Array(3).fill(brightness)),
        3,
      ),
    )
    .setIndex(indices);
  geometry.morphTargetsRelative = true;
  geometry.morphAttributes.position = Object.entries(AVATAR_TARGETS).map(([name, target]) => {
    const morphWeights = createWeightArray(target);
    resolveEyelids(morphWeights);
    resolveReliefWeights(morphWeights, 0, weights);
    const deltas = listPositions().map((value, offset) => value - rest[offset]);
    return Object.assign(new Float32BufferAttribute(deltas, 3), { name });
  });
  return geometry;
}

/** Returns a character's head in metres, with the targets of a person's and without a skeleton. */
export function buildCharacterAvatar(relief: ReliefScene): Scene {
  const { model, root } = relief;
  const material = new MeshBasicMaterial({
    map: createCharacterTexture(relief),
    vertexColors: true,
  });
  const face = Object.assign(
    new Mesh(createFaceGeometry(model, model.headSheet ?? model.sheet), material),
    { name: 'face' },
  );
  root.updateMatrixWorld(true);
  const worn = listVisibleMeshes(root).filter(({ name }) => name !== 'sheet');
  const accessories = convertMeshes(worn).map((mesh, index) => {
    removeShaderAttributes(mesh.geometry);
    mesh.applyMatrix4(worn[index].matrixWorld);
    return mesh;
  });
  const head = Object.assign(new Group().add(face, ...accessories), { name: 'Head' });
  const neck = Object.assign(new Group().add(head), { name: 'Neck' });
  neck.scale.setScalar(METRES_PER_HEAD_UNIT);
  return Object.assign(new Scene().add(neck), {
    name: 'Facelet',
    animations: [createAvatarAnimation(face.name)],
  });
}
