/** Every hairstyle's texture is grey, with this mean in linear light. */
export const HAIR_TEXTURE_MEAN = 0.42;

/** Texels with at least this alpha count as opaque. */
export const SOLID_ALPHA = 0.9;

/** A bundled hairstyle on the generic head. */
export interface HairMesh {
  positions: Float32Array;
  /** 65535 stands for 1. */
  uvs: Uint16Array;
  /** Baked light per vertex, with 255 for 1: scattered by the hair, and reflected by its surface. */
  diffuseLight: Uint8Array;
  sheenLight: Uint8Array;
  /** Triangles whose texels are all opaque, outermost first. */
  opaqueIndices: Uint16Array;
  /** Other triangles whose opaque texels must write depth, outermost first. */
  cutoutIndices: Uint16Array;
  /** Triangles that show translucent texels, innermost first. */
  blendedIndices: Uint16Array;
}

export function getHairAssetName(styleId: string, part: 'mesh' | 'texture' | 'overlay'): string {
  return `hair_${styleId}_${part}`;
}
