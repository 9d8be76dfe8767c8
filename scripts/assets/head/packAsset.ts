import type { Vector2 } from 'three';
import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../../src/constants/headSpace';
import { HEAD_PART, type HeadAsset, type HeadSection } from '../../../src/core/mesh/headAsset';
import { computeTorsoWeight } from '../../../src/core/mesh/skinning';
import { ASSET_TARGET_NAMES, type AssetTargetName } from '../../../src/core/mesh/morphEntries';
import type { HeadSurface } from './headSurface';
import { computePartingWeight } from './muscleFields';
import { computeEarWeight, computeNeckWeight } from './regions';
import {
  computeNormals,
  type Face,
  type GridNode,
  type TexturedFace,
  type Vertex,
} from './surface';

/** Shorter morph deltas are omitted. */
const MIN_DELTA_LENGTH = 0.0008;

/** The targets that the open smile corrects. */
const OPEN_SMILE_TARGETS = ASSET_TARGET_NAMES.filter((name) =>
  /^(jawOpen|mouth(Smile|UpperUp|LowerDown))/.test(name),
);

interface PackedVertex {
  vertex: Vertex;
  texel: Vector2;
  part: Face['part'];
}

function isMovedBy(vertex: Vertex, targetName: AssetTargetName): boolean {
  // The generator writes the deltas of the open smile, so the asset only reserves its entries.
  if (targetName === 'openSmile') return OPEN_SMILE_TARGETS.some((name) => isMovedBy(vertex, name));
  return vertex.deltas[targetName].length() >= MIN_DELTA_LENGTH;
}

function isAnimated({ vertices }: Face): boolean {
  return vertices.some((vertex) => ASSET_TARGET_NAMES.some((name) => isMovedBy(vertex, name)));
}

function packMorphTargets(
  packedVertices: readonly PackedVertex[],
): Pick<HeadAsset, 'morphOffsets' | 'morphVertexIndices' | 'morphDeltas'> {
  const offsets = [0];
  const vertexIndices: number[] = [];
  const deltas: number[] = [];
  for (const targetName of ASSET_TARGET_NAMES) {
    packedVertices.forEach(({ vertex }, index) => {
      if (!isMovedBy(vertex, targetName)) return;
      vertexIndices.push(index);
      deltas.push(...vertex.deltas[targetName]);
    });
    offsets.push(vertexIndices.length);
  }
  return {
    morphOffsets: Uint32Array.from(offsets),
    morphVertexIndices: Uint16Array.from(vertexIndices),
    morphDeltas: Float32Array.from(deltas),
  };
}

export function packHeadAsset(
  { shell, eyes, teeth, archNodes, torso, controls }: HeadSurface,
  occlusion: Map<Vertex, number>,
): Omit<HeadAsset, 'outlineAnchors'> {
  const packedVertices: PackedVertex[] = [];
  const indices: number[] = [];

  function packSection(
    name: HeadSection['name'],
    triangles: TexturedFace[],
    orderedNodes: GridNode[] = [],
  ): HeadSection {
    const [vertexStart, indexStart] = [packedVertices.length, indices.length];
    const copyIndices = new Map<Vertex, number[]>();
    for (const node of orderedNodes)
      copyIndices.set(node.vertex, [packedVertices.push({ ...node, part: triangles[0].part }) - 1]);
    for (const { vertices, texels, part } of triangles) {
      vertices.forEach((vertex, corner) => {
        const texel = texels[corner];
        const copies = copyIndices.get(vertex) ?? [];
        const index =
          copies.find((copyIndex) => packedVertices[copyIndex].texel.equals(texel)) ??
          packedVertices.push({ vertex, texel, part }) - 1;
        copyIndices.set(vertex, [...copies, index]);
        indices.push(index);
      });
    }
    return {
      name,
      vertexStart,
      vertexEnd: packedVertices.length,
      indexStart,
      indexEnd: indices.length,
    };
  }

  const sections = [
    packSection('face', shell.filter(isAnimated)),
    packSection(
      'skull',
      shell.filter((triangle) => !isAnimated(triangle)),
    ),
    packSection('eyes', eyes),
    packSection('teeth', teeth, archNodes),
    packSection('torso', torso.triangles, torso.nodes),
  ];
  const vertices = packedVertices.map(({ vertex }) => vertex);
  const normals = computeNormals([...shell, ...eyes, ...teeth, ...torso.triangles]);
  const packWeights = (getWeight: (vertex: Vertex) => number, parts?: Face['part'][]): Uint8Array =>
    Uint8Array.from(packedVertices, ({ vertex, part }) =>
      !parts || parts.includes(part) ? Math.round(255 * getWeight(vertex)) : 0,
    );

  return {
    positions: Float32Array.from(vertices.flatMap(({ position }) => [...position])),
    normals: Float32Array.from(vertices.flatMap((vertex) => [...normals.get(vertex)!])),
    uvs: Float32Array.from(
      packedVertices.flatMap(({ texel }) => [texel.x / ATLAS_SIZE, texel.y / ATLAS_HEIGHT]),
    ),
    indices: Uint16Array.from(indices),
    sections,
    weldIndices: Uint16Array.from(vertices, (vertex) => vertices.indexOf(vertex)),
    controlIndices: Uint16Array.from(controls, (vertex) => vertices.indexOf(vertex)),
    parts: Uint8Array.from(packedVertices, ({ part }) => HEAD_PART[part]),
    occlusion: packWeights((vertex) => occlusion.get(vertex) ?? 1),
    eyelidWeights: packWeights((vertex) => vertex.eyelidWeight),
    lashWeights: packWeights((vertex) => vertex.lashWeight),
    partingWeights: Int8Array.from(packedVertices, ({ vertex }, index) =>
      index < sections[0].vertexEnd
        ? Math.round(127 * computePartingWeight(vertex.position, vertex.jawWeight))
        : 0,
    ),
    earWeights: packWeights(({ position }) => computeEarWeight(position), ['skin']),
    neckWeights: packWeights(({ position }) => computeNeckWeight(position), ['skin', 'torso']),
    torsoWeights: packWeights(
      ({ position: { y, z } }) => computeTorsoWeight(y, z),
      ['skin', 'torso'],
    ),
    ...packMorphTargets(packedVertices),
  };
}
