import type { RadiusMap } from '../mesh/radiusMap';

/** Base names of the two grey and alpha PNGs that all styles share. */
export const STRAND_TEXTURE_NAME = 'hair_strands';
export const STUBBLE_TEXTURE_NAME = 'hair_stubble';

/** The mean of both textures in linear light. */
export const HAIR_TEXTURE_MEAN = 0.42;

/** The value that stands for 1 in `positions` and `uvs`. */
export const HAIR_FIXED_POINT = 8192;

/** A bundled hairstyle on the head that `skullMap` describes. */
export interface HairMesh {
  skullMap: RadiusMap;
  /** A factor for the highlights. */
  gloss: number;
  positions: Int16Array;
  uvs: Int16Array;
  /** Unit vectors out of the body of hair and along its strands; 127 stands for 1. */
  normals: Int8Array;
  tangents: Int8Array;
  /** A factor for the colour; 128 stands for 1. */
  shades: Uint8Array;
  alphas: Uint8Array;
  /** 0 for hair that follows the skull. Hair that hangs has 1 (innermost) to 255 (outermost). */
  looseLayers: Uint8Array;
  /**
   * From the inside out, as are the vertices: the layer of stubble that hides the skin, dense strands
   * from `innerStart`, which write depth, and thin ones from `outerStart`.
   */
  indices: Uint16Array;
  innerStart: number;
  outerStart: number;
}

export function getHairAssetName(styleId: string, part: 'mesh' | 'overlay' | 'shading'): string {
  return `hair_${styleId}_${part}`;
}
