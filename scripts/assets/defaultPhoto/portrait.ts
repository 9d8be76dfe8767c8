import { Box3, Vector3 } from 'three';
import { EYEBALL } from '../../../src/constants/headSpace';
import { lerp } from '../../../src/core/math';
import {
  computeTorsoPositions,
  TORSO_COLUMN_COUNT,
  TORSO_ROW_COUNT,
  type TorsoShape,
} from '../../../src/core/mesh/torsoSurface';
import { CONTROL_VERTICES } from '../makehuman/controlVertices';
import {
  readBaseMesh,
  readProxyMesh,
  type Polygon,
  type PolygonMesh,
  type ProxyMesh,
} from '../makehuman/meshes';
import { resolveDataPath } from '../makehuman/package';
import { blendExpressionUnits, blendTargets } from '../makehuman/targets';
import { sculptPortrait } from './sculpt';

/** Far enough from the generic head for Switch to morph visibly. */
const SHAPE_WEIGHTS = {
  'macrodetails/african-female-young': 0.62,
  'macrodetails/caucasian-male-young': 0.12,
};

/** A slight smile with closed lips. The base mesh frowns. */
const EXPRESSION_WEIGHTS = {
  'mouth-corner-puller': 0.58,
  'mouth-compression': 0.14,
  'eyebrows-left-up': 0.3,
  'eyebrows-right-up': 0.25,
  'eyebrows-left-inner-up': 0.25,
  'eyebrows-right-inner-up': 0.25,
};

const SWEATER: TorsoShape = {
  neckRadius: 0.45,
  widthScale: 0.88,
  lift: 0.02,
  armLift: 0,
  collarHeights: [0.02, 0.05, 0.02],
  collarThickness: 0.2,
};

/** The corner of the eye texture that holds the transparent cornea starts at this U and V. */
const CORNEA_UV = 0.85;

export interface Portrait extends Record<'skin' | 'eyes' | 'corneas', ProxyMesh> {
  sweater: PolygonMesh;
}

/** Raises the jaw until the lips touch. */
function closeLips({ positions }: PolygonMesh): void {
  const [upperY, lowerY] = [11, 14].map(
    (index) => positions[CONTROL_VERTICES.mouth[index] * 3 + 1],
  );
  const jawDeltas = blendExpressionUnits({ 'mouth-open': 1 });
  const weight =
    (lerp(lowerY, upperY, 1.2) - lowerY) / jawDeltas[CONTROL_VERTICES.mouth[14] * 3 + 1];
  jawDeltas.forEach((delta, index) => (positions[index] += weight * delta));
}

/** Moves and scales both meshes so that the eyes are those of the generic head. */
function alignEyes(body: PolygonMesh, eyes: PolygonMesh): void {
  const leftEye = eyes.positions.filter((_, index, values) => values[index - (index % 3)] > 0);
  const center = new Box3().setFromArray(leftEye).getCenter(new Vector3());
  const target = [EYEBALL.centerX, EYEBALL.centerY, EYEBALL.centerZ];
  for (const { positions } of [body, eyes]) {
    positions.forEach((value, index) => {
      positions[index] =
        target[index % 3] + ((value - center.getComponent(index % 3)) * target[0]) / center.x;
    });
  }
}

function createSweater(): PolygonMesh {
  const positions = computeTorsoPositions(SWEATER);
  const vertices = [...Array(TORSO_COLUMN_COUNT * TORSO_ROW_COUNT).keys()];
  const uvs = vertices.flatMap((vertex) => [
    vertex % TORSO_COLUMN_COUNT,
    Math.floor(vertex / TORSO_COLUMN_COUNT),
  ]);
  const polygons = vertices
    .filter((vertex) => vertex % TORSO_COLUMN_COUNT > 0 && vertex > TORSO_COLUMN_COUNT)
    .map((vertex) => [
      vertex,
      vertex - TORSO_COLUMN_COUNT,
      vertex - TORSO_COLUMN_COUNT - 1,
      vertex - 1,
    ])
    .map((corners) => ({ vertexIndices: corners, uvIndices: corners }));
  return { positions, uvs: Float32Array.from(uvs), polygons };
}

/** Returns the meshes of the default face in head space. */
export function createPortrait(): Portrait {
  const body = readBaseMesh();
  for (const deltas of [blendTargets(SHAPE_WEIGHTS), blendExpressionUnits(EXPRESSION_WEIGHTS)]) {
    deltas.forEach((delta, index) => (body.positions[index] += delta));
  }
  closeLips(body);
  const eyes = readProxyMesh('eyes/HighPolyEyes', body.positions);
  alignEyes(body, eyes);
  sculptPortrait(body.positions, SWEATER.neckRadius);

  const isCornea = ({ uvIndices: [index] }: Polygon): boolean =>
    Math.min(eyes.uvs[index * 2], eyes.uvs[index * 2 + 1]) > CORNEA_UV;
  const isHeadOrNeck = ({ vertexIndices }: Polygon): boolean =>
    vertexIndices.every(
      (index) => body.positions[index * 3 + 1] > -1.9 && Math.abs(body.positions[index * 3]) < 1,
    );
  return {
    skin: {
      ...body,
      polygons: body.polygons.filter(isHeadOrNeck),
      texturePath: resolveDataPath(
        'skins/young_caucasian_female/textures/young_lightskinned_female_diffuse2.png',
      ),
    },
    eyes: {
      ...eyes,
      polygons: eyes.polygons.filter((polygon) => !isCornea(polygon)),
      texturePath: resolveDataPath('proxies/eyes/HighPolyEyes/textures/brownlight_eye.png'),
    },
    corneas: { ...eyes, polygons: eyes.polygons.filter(isCornea) },
    sweater: createSweater(),
  };
}
