import { readFileSync } from 'node:fs';
import path from 'node:path';
import { resolveDataPath } from './package';

/** The origin of head space in MakeHuman's coordinates. */
const HEAD_ORIGIN = [0, 7.284, 0.5];

const QUAD_FLAG = 1;

export interface Polygon {
  /** Three or four position indices, counter-clockwise. */
  vertexIndices: number[];
  uvIndices: number[];
}

export interface PolygonMesh {
  /** XYZ triples in head space. */
  positions: Float32Array;
  /** UV pairs; V = 0 is the top row of the image. */
  uvs: Float32Array;
  polygons: Polygon[];
}

export interface ProxyMesh extends PolygonMesh {
  /** Absolute path of the first material's diffuse texture. */
  texturePath: string;
}

/** The subset of three.js JSON 3.1 that the package uses. */
interface MeshJson {
  vertices: number[];
  uvs: [number[]];
  faces: number[];
  materials: { mapDiffuse: string }[];
}

interface ProxyJson extends MeshJson {
  ref_vIdxs: number[][];
  weights: number[][];
  offsets: number[][];
}

/** Returns the polygons of material 0. A face is `[flags, vertex × n, material, uv × n]`. */
function parsePolygons(faces: number[]): Polygon[] {
  const polygons: Polygon[] = [];
  for (let offset = 0; offset < faces.length;) {
    const cornerCount = faces[offset] & QUAD_FLAG ? 4 : 3;
    const materialOffset = offset + 1 + cornerCount;
    const endOffset = materialOffset + 1 + cornerCount;
    if (faces[materialOffset] === 0) {
      polygons.push({
        vertexIndices: faces.slice(offset + 1, materialOffset),
        uvIndices: faces.slice(materialOffset + 1, endOffset),
      });
    }
    offset = endOffset;
  }
  return polygons;
}

function parseUvs({ uvs }: MeshJson): Float32Array {
  return Float32Array.from(uvs[0], (value, index) => (index % 2 === 0 ? value : 1 - value));
}

/** Returns all 19,158 base vertices, helpers included, and the polygons of the body alone. */
export function readBaseMesh(): PolygonMesh {
  const json: MeshJson = JSON.parse(
    readFileSync(resolveDataPath('models/human_full_size.json'), 'utf8'),
  );
  return {
    positions: Float32Array.from(json.vertices, (value, index) => value - HEAD_ORIGIN[index % 3]),
    uvs: parseUvs(json),
    polygons: parsePolygons(json.faces),
  };
}

/** Returns the proxy `proxyName`, such as `hair/afro01`, fitted to `basePositions`. */
export function readProxyMesh(proxyName: string, basePositions: Float32Array): ProxyMesh {
  const proxyDirectory = resolveDataPath(`proxies/${proxyName}`);
  const json: ProxyJson = JSON.parse(
    readFileSync(path.join(proxyDirectory, `${path.basename(proxyName)}.json`), 'utf8'),
  );
  const positions = Float32Array.from(json.offsets.flat());
  json.ref_vIdxs.forEach((referenceIndices, vertexIndex) => {
    referenceIndices.forEach((baseIndex, referenceIndex) => {
      const weight = json.weights[vertexIndex][referenceIndex];
      for (let axis = 0; axis < 3; axis++) {
        positions[vertexIndex * 3 + axis] += weight * basePositions[baseIndex * 3 + axis];
      }
    });
  });
  return {
    positions,
    uvs: parseUvs(json),
    polygons: parsePolygons(json.faces),
    texturePath: path.join(proxyDirectory, json.materials[0].mapDiffuse),
  };
}
