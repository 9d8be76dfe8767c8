import { decodeContainer } from './arrayContainer';

/** Base name of the generic head's `.bin` file. */
export const HEAD_ASSET_NAME = 'head_mesh';

/** Base name of the generic head's atlas, a JPEG. */
export const GENERIC_ATLAS_NAME = 'head_atlas';

/** Base name of the map of skin creases that expressions reveal, a PNG in the atlas's layout. */
export const CREASE_MAP_NAME = 'head_creases';

/** Values of `HeadAsset.parts`. The three vertices of a triangle belong to the same part. */
export const HEAD_PART = {
  /** Face, ears, scalp and neck: one UV island. */
  skin: 0,
  /** Collar, shoulders and chest: the grid of `torsoSurface.ts`, in which the neck ends. */
  torso: 1,
  eyeball: 2,
  /** Mouth cavity, gums, teeth and tongue. */
  mouthInterior: 3,
} as const;

/** The triangles of one draw call. They use only the vertices in the section's range. */
export interface HeadSection {
  name: 'face' | 'skull' | 'eyes' | 'teeth' | 'torso';
  vertexStart: number;
  vertexEnd: number;
  indexStart: number;
  indexEnd: number;
}

/** The generic head in head space. Every `Uint8Array` holds one value per vertex; 255 stands for 1. */
export interface HeadAsset {
  positions: Float32Array;
  normals: Float32Array;
  /** V = 0 is the top row of the atlas. */
  uvs: Float32Array;
  indices: Uint16Array;
  sections: HeadSection[];
  /** For each vertex, the first of its copies along UV seams and section borders. */
  weldIndices: Uint16Array;
  /** One vertex per layout point, in the order of `FEATURE_GROUP_IDS` and `POINT_COUNTS`. */
  controlIndices: Uint16Array;
  /** XYZ of each layout point, which can lie beside its control vertex. */
  outlineAnchors: Float32Array;
  parts: Uint8Array;
  /** Ambient occlusion under a soft frontal light, as a factor for sRGB values. */
  occlusion: Uint8Array;
  /** Upper eyelid skin that an open eye hides, so that no photo shows it. */
  eyelidWeights: Uint8Array;
  /** The edge of the upper eyelid, which the lashes darken when the eye is closed. */
  lashWeights: Uint8Array;
  /** The share of a lip's motion that a vertex takes: up to 127 above the lips' line, to -127 below. */
  partingWeights: Int8Array;
  earWeights: Uint8Array;
  /** Skin below the jaw and the skull. */
  neckWeights: Uint8Array;
  /** The share of each vertex that follows the torso instead of the head. */
  torsoWeights: Uint8Array;
  /** Target `t` of `MORPH_TARGET_NAMES` owns the entries from `morphOffsets[t]` to `morphOffsets[t + 1]`. */
  morphOffsets: Uint32Array;
  /** One vertex per entry, ascending within a target. */
  morphVertexIndices: Uint16Array;
  /** One XYZ position delta per entry. */
  morphDeltas: Float32Array;
}

/** Returns views of `bytes` without copying them. */
export function parseHeadAsset(bytes: Uint8Array): HeadAsset {
  return decodeContainer<HeadAsset>(bytes);
}

export function listVertices(
  { parts }: HeadAsset,
  predicate: (vertex: number) => boolean,
): number[] {
  const vertices: number[] = [];
  for (let vertex = 0; vertex < parts.length; vertex++)
    if (predicate(vertex)) vertices.push(vertex);
  return vertices;
}

export function getSection({ sections }: HeadAsset, name: HeadSection['name']): HeadSection {
  return sections.find((section) => section.name === name)!;
}
