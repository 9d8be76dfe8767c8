import { lerp } from '../../../src/core/math';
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

/** Far enough from the generic head for Switch to morph visibly. */
const SHAPE_WEIGHTS = {
  'macrodetails/african-female-young': 0.8,
};

/** Lifts the corners of the mouth and the brows, which frown in the base mesh. */
const EXPRESSION_WEIGHTS = {
  'mouth-corner-puller': 0.36,
  'mouth-compression': 0.1,
  'eyebrows-left-up': 0.3,
  'eyebrows-right-up': 0.3,
  'eyebrows-left-inner-up': 0.2,
  'eyebrows-right-inner-up': 0.2,
};

/** The corner of the eye texture that holds the transparent cornea starts at this U and V. */
const CORNEA_UV = 0.85;

export type Portrait = Record<'skin' | 'eyes' | 'corneas' | 'brows' | 'lashes' | 'hair', ProxyMesh>;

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

/** Returns the textured meshes of the default face. */
export function createPortrait(): Portrait {
  const body = readBaseMesh();
  for (const deltas of [blendTargets(SHAPE_WEIGHTS), blendExpressionUnits(EXPRESSION_WEIGHTS)]) {
    deltas.forEach((delta, index) => (body.positions[index] += delta));
  }
  closeLips(body);

  const eyes = readProxyMesh('eyes/HighPolyEyes', body.positions);
  const isCornea = ({ uvIndices: [index] }: Polygon): boolean =>
    Math.min(eyes.uvs[index * 2], eyes.uvs[index * 2 + 1]) > CORNEA_UV;
  const lashes = readProxyMesh('eyelashes/Eyelashes01', body.positions);
  const eyeCornerY = body.positions[CONTROL_VERTICES.eyeL[4] * 3 + 1];
  const isUpperLash = ({ vertexIndices }: Polygon): boolean =>
    vertexIndices.some((index) => lashes.positions[index * 3 + 1] > eyeCornerY);
  return {
    skin: {
      ...body,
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
    brows: readProxyMesh('eyebrows/eyebrow001', body.positions),
    lashes: { ...lashes, polygons: lashes.polygons.filter(isUpperLash) },
    // Defines only the area from which the strands grow.
    hair: readProxyMesh('hair/short04', body.positions),
  };
}
