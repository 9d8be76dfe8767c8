/** Every hairstyle's texture is grey, with this mean in linear light. */
export const HAIR_TEXTURE_MEAN = 0.25;

/** Texels with at least this alpha count as opaque. */
export const SOLID_ALPHA = 0.9;

/** A bundled hairstyle on the generic head. */
export interface HairMesh {
  positions: Float32Array;
  uvs: Float32Array;
  /** Normalised linear RGBA factors: the baked lighting. */
  vertexColors: Uint8Array;
  /** Triangles that contain opaque texels, outermost first. */
  solidIndices: Uint16Array;
  /** Triangles that contain translucent texels, innermost first. */
  edgeIndices: Uint16Array;
}

export function getHairAssetName(styleId: string, part: 'mesh' | 'texture'): string {
  return `hair_${styleId}_${part}`;
}
