/** The two edges of a `smoothstep`. */
const range = (start: number, end: number): [number, number] => [start, end];

/**
 * Lengths and heights are in head space units (decimetres), areas in their squares, angles in
 * radians and radii of filters in cells of the view grid. Rows are those of the head chart.
 */
export const HAIR = {
  browY: 0.25,
  /** The face lies in front of this plane. */
  faceMinZ: 0.25,
  /** Height of the shortest hair above the skin. */
  skinClearance: 0.02,
  /** Yaw over which the far side changes from its own outline to the near side's mirror image. */
  mirrorYawRange: range(0.12, 0.35),
  /** An ear is covered if this many times more of it lies under the cover than is exposed. */
  coveredEarRatio: 2.5,

  regions: {
    crown: { halfWidth: 0.7, minY: 0.5 },
    minCrownClothArea: 0.04,
    clothErosionRadius: 2,
    /** Reach of a region's soft edge past its core. */
    edgeRadius: 6,
    ornamentRadius: 8,
    /** A hood or a headscarf fades into the torso's clothes at this height. */
    drapeMinY: -1.85,
    drapeFade: 0.3,
    /** A drape has `minDrapeArea` on each side in the quarter unit under each of these heights. */
    drapeTestYs: [0.5, -0.45],
    minDrapeArea: 0.015,
    /** Lowest cloth of a hat that the model labels as clothes, and as an accessory. */
    hatClothesMinY: -0.3,
    hatMinY: -1.1,
    minHairArea: 0.004,
    maxHairAnchorX: 1.1,
    maxBaldHairArea: 0.04,
  },

  outline: {
    rayStep: 0.02,
    maxRadius: 2.8,
    /** A ray ends after this much background. */
    maxGap: 0.12,
    /** Loss of density per step over exposed skin. */
    densityDecay: 0.1,
    minHangingWidth: 0.1,
    /** Thickness of hair that the picture cuts off. */
    croppedThickness: 0.14,
    /** A peak of the outline that is narrower than twice this many rows does not run round the head. */
    featureRowRadius: 6,
  },

  chart: {
    aboveEarRow: 26,
    /** An average hairline every 10° from the forehead to the nape. */
    // prettier-ignore
    hairlineYs: [
      0.74, 0.74, 0.74, 0.72, 0.62, 0.44, 0.2, -0.1, 0.02, 0.08, 0.04, -0.16, -0.4, -0.54, -0.62,
      -0.66, -0.68, -0.68, -0.68,
    ],
    hairlineFade: 0.16,
    densityRange: range(0.15, 0.6),
    maxNapeThickness: 0.45,
    napeTaperHeight: 0.6,
    /** Hair at the back bridges this many rows in which the ears hide it. */
    maxHiddenRowCount: 18,
    backTaperPerRow: 0.006,
    backClearance: 0.14,
    /** Depth of the surface inside skin that has no cover. */
    bareInset: 0.04,
  },

  volume: {
    /** Depths are Z in view space. */
    outlineDepth: -0.1,
    /** Hair that exposed skin hides ends at this depth, behind the ears. */
    hiddenDepth: -0.25,
    /** Heights over which hair comes to lie on the torso. */
    hangingYRange: range(-1, -1.4),
    torsoClearance: 0.06,
    /** The cover rises from the skin towards `maxRise`, and has half of it at `halfRiseDistance`. */
    maxRise: 0.5,
    halfRiseDistance: 0.35,
    recessSlope: 5,
    /** Radius of curvature of buns, puffs and locks at their outline. */
    inflationRadius: 0.25,
    outlineInset: 0.015,
    blendRadius: 0.08,
    /** Beyond this distance from the surface, a bound replaces the exact value. */
    exactDistance: 0.25,
    /** The crown of a hat with a brim or a peak. */
    hatMinY: -0.1,
    crownThickness: 0.1,
    crownHeight: 0.2,
  },

  headwear: {
    edgeRowRange: range(8, 40),
    minBrimHalfWidth: 1.25,
    minBrimY: -0.3,
    maxBrimSine: 0.7,
    /** At least half the diagonal of a cell of the surface. */
    plateHalfThickness: 0.06,
    cheekSamples: { xs: [-0.42, -0.32, 0.32, 0.42], y: -0.35, z: 0.85 },
    peak: {
      tipZ: 1.65,
      minRootY: 0.5,
      halfWidth: 0.82,
      curvature: 0.4,
      /** A camera that is lower than this sees a peak from below. */
      minPitch: 0.2,
      /** A peak shades the forehead to under this ratio of the cheeks' luma. */
      maxLightRatio: 0.55,
    },
  },

  surface: {
    minCellSize: 0.07,
    cellsPerSide: 44,
    maxTriangleCount: 12_000,
    minHalfWidth: 1.1,
    minTopY: 1.9,
    napeY: -1.1,
    torsoY: -1.7,
    /** Distance behind the nearest surface over which a vertex becomes visible. */
    occlusionDepthRange: range(0.3, 0.12),
    /** Cosines over which the photo replaces the average hairline. */
    seenFacingRange: range(0.15, 0.4),
    /** Heights above the skin over which the cover becomes opaque. */
    opaqueHeightRange: range(0.05, 0.1),
    /** Distance in front of the skin over which the photo's matte comes to cut the surface. */
    matteGapRange: range(0.6, 0.35),
    minCoverage: 0.08,
    /** Cosines to the viewer under which the surface fades out. */
    hairSoftness: 0.4,
    clothSoftness: 0.06,
    occlusionProbeDistance: 0.15,
    /** Greatest loss of brightness. */
    undersideShade: 0.25,
    occlusionShade: 0.3,
  },

  card: { cellCount: 26, outerDistance: 0.1, innerDistance: 0.2, edgeSoftness: 0.8 },

  matte: {
    /** Signed distances from the outline: the furthest wisp and the nearest pure background. */
    wispDistance: 0.16,
    clearDistance: 0.06,
    /** The nearest pure cover, and the start of the part that is copied unchanged. */
    solidDistance: 0.08,
    opaqueDistance: 0.14,
    /** Euclidean distances between the cover and its surroundings, in 8-bit levels. */
    minContrast: 20,
    fullContrast: 60,
    /** Squared distance from the line between the two colours, over their squared contrast. */
    maxResidual: 0.25,
  },

  quilt: {
    minRadius: 0.05,
    maxRadius: 0.24,
    /** The share of a material's area that is too near its edge for an exemplar's centre. */
    radiusQuantile: 0.62,
    exemplarCount: 120,
    typicalRatio: 0.6,
    /** Coherence over which patches are stretched to `strandHalfLength`. */
    coherenceRange: range(0.35, 0.7),
    strandHalfLength: 0.36,
    /** Between the centres of patches, in their half extents. */
    spacing: 1.05,
    /** The share of a patch's area that is translucent. */
    feather: 0.45,
    reliefWeight: 0.35,
    /** Exemplars within this distance of a patch's height decide its colour. */
    localityDistance: 0.55,
    /** 1 gives every patch the local mean colour; 0 keeps its own. */
    colorMatch: 0.85,
  },
};
