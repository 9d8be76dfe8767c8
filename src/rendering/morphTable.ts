import { DataTexture, FloatType, RGBAFormat, type Vector3 } from 'three';
import type { HeadAsset } from '../core/mesh/headAsset';
import { ASSET_TARGET_NAMES } from '../core/mesh/morphEntries';

const TEXTURE_WIDTH = 256;

/**
 * The morph targets, grouped by vertex. three's own morph targets would take a dense layer per
 * target and a program per section of the head.
 */
export interface MorphTable {
  /** Per entry, an XYZ position delta and the index of its target. */
  entries: Float32Array;
  /** Per vertex, the start and the end of its entries. */
  ranges: Float32Array;
}

export const MORPH_SHADER_CHUNK = /* glsl */ `
uniform highp sampler2D morphEntries;
uniform highp sampler2D switchMorphEntries;
uniform float morphWeights[${ASSET_TARGET_NAMES.length}];
in vec2 morphRange;

vec3 blendMorphTargets(float switchWeight) {
  vec3 delta = vec3(0.0);
  for (int index = int(morphRange.x); index < int(morphRange.y); index++) {
    ivec2 texel = ivec2(index & ${TEXTURE_WIDTH - 1}, index >> ${Math.log2(TEXTURE_WIDTH)});
    vec4 entry = texelFetch(morphEntries, texel, 0);
    if (switchWeight > 0.0) entry.xyz = mix(entry.xyz, texelFetch(switchMorphEntries, texel, 0).xyz, switchWeight);
    delta += morphWeights[int(entry.w)] * entry.xyz;
  }
  return delta;
}
`;

export function createMorphTable(
  { parts, morphOffsets, morphVertexIndices }: HeadAsset,
  morphDeltas: Float32Array,
): MorphTable {
  const entryCounts = new Uint8Array(parts.length);
  for (let entry = 0; entry < morphVertexIndices.length; entry++) {
    entryCounts[morphVertexIndices[entry]]++;
  }
  const ranges = new Uint32Array(2 * parts.length);
  for (let vertex = 0, start = 0; vertex < parts.length; start += entryCounts[vertex++]) {
    ranges[2 * vertex] = ranges[2 * vertex + 1] = start;
  }

  const rowCount = Math.ceil(morphVertexIndices.length / TEXTURE_WIDTH);
  const entries = new Float32Array(4 * TEXTURE_WIDTH * rowCount);
  for (let target = 0; target < ASSET_TARGET_NAMES.length; target++) {
    for (let entry = morphOffsets[target]; entry < morphOffsets[target + 1]; entry++) {
      const offset = 4 * ranges[2 * morphVertexIndices[entry] + 1]++;
      entries[offset] = morphDeltas[3 * entry];
      entries[offset + 1] = morphDeltas[3 * entry + 1];
      entries[offset + 2] = morphDeltas[3 * entry + 2];
      entries[offset + 3] = target;
    }
  }
  return { entries, ranges: new Float32Array(ranges) };
}

/** Returns the value of the `morphEntries` uniform. */
export function createMorphTexture({ entries }: MorphTable): DataTexture {
  const rowCount = entries.length / (4 * TEXTURE_WIDTH);
  const texture = new DataTexture(entries, TEXTURE_WIDTH, rowCount, RGBAFormat, FloatType);
  texture.needsUpdate = true;
  return texture;
}

/** Sets `output` to the displacement of `vertex`, as `MORPH_SHADER_CHUNK` computes it. */
export function blendVertex(
  { entries, ranges }: MorphTable,
  vertex: number,
  weights: Float32Array,
  output: Vector3,
): Vector3 {
  output.set(0, 0, 0);
  for (let offset = 4 * ranges[2 * vertex]; offset < 4 * ranges[2 * vertex + 1]; offset += 4) {
    const weight = weights[entries[offset + 3]];
    if (weight === 0) continue;
    output.x += weight * entries[offset];
    output.y += weight * entries[offset + 1];
    output.z += weight * entries[offset + 2];
  }
  return output;
}
