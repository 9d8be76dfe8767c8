/** Texels per side of one tile of the hair texture. */
export const HAIR_TILE_SIZE = 672;

/** The hair texture's tiles from the left: the photo, its matte, and the synthesised hidden side. */
export const HAIR_TILES = { photo: 0, matte: 1, quilt: 2 } as const;
export const HAIR_TILE_COUNT = 3;

/** The greatest factor by which shading scales the quilt's sRGB values. */
export const MAX_HAIR_SHADE = 1.5;

/** The person's own hair and headwear. The arrays are empty for a bare head; 255 stands for 1. */
export interface OwnHairMesh {
  hairPositions: Float32Array;
  /** XYZ per vertex; 127 stands for 1. */
  hairNormals: Int8Array;
  /** Per vertex, UV in the quilt tile and UV in the photo tile; 65535 stands for a tile's side. */
  hairUvs: Uint16Array;
  /**
   * Per vertex: the cosine at which the photo sees it (0 if hidden), the opacity of the quilt, the
   * weight of the photo's matte, and the cosine to the viewer under which it fades out.
   */
  hairBlendWeights: Uint8Array;
  /** Per vertex: the quilt's shading over `MAX_HAIR_SHADE`, and 1 for hair or 0 for cloth. */
  hairMaterialWeights: Uint8Array;
  /** The card that shows the photo's outline, then the volume from the inside out. */
  hairIndices: Uint16Array;
  hairCardIndexCount: number;
  hasHeadwear: boolean;
  /** Whether the photo covers the ear at -X, and the ear at +X. */
  coveredEars: [boolean, boolean];
}

export const NO_OWN_HAIR: OwnHairMesh = {
  hairPositions: new Float32Array(),
  hairNormals: new Int8Array(),
  hairUvs: new Uint16Array(),
  hairBlendWeights: new Uint8Array(),
  hairMaterialWeights: new Uint8Array(),
  hairIndices: new Uint16Array(),
  hairCardIndexCount: 0,
  hasHeadwear: false,
  coveredEars: [false, false],
};
