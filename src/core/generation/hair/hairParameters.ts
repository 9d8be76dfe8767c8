const createPair = (start: number, end: number): [number, number] => [start, end];

/**
 * Lengths and heights are in head space units (decimetres), areas in their squares, angles in
 * radians and radii of filters in cells of the view grid. Rows are those of the head chart. A ramp
 * is the two edges of a smooth step.
 */
export const HAIR = {
  browY: 0.25,
  /** The face lies in front of this plane. */
  faceMinZ: 0.25,
  /** Height of the shortest hair above the skin. */
  skinClearance: 0.02,
  /** Yaw over which the far side changes from its own outline to the near side's mirror image. */
  mirrorYawRamp: createPair(0.12, 0.35),
  /** An ear is covered if this many times more of it lies under the cover than is exposed. */
  coveredEarRatio: 2.5,

  /** Heights over which hair changes from following the head to following the body in the photo. */
  bodyYRamp: createPair(-1, -2),
  /** Heights above the lower edge of headwear over which hair changes to cloth. */
  clothEdgeRamp: createPair(-0.05, 0.05),

  regions: {
    crown: { halfWidth: 0.7, minY: 0.5 },
    minCrownClothArea: 0.04,
    clothErosionRadius: 2,
    clothThreshold: 0.8,
    /** Lowest cloth of a hat that the model labels as clothes, and as an accessory. */
    hatClothesMinY: -0.3,
    hatMinY: -1.1,
    hairThreshold: 0.4,
    minHairAnchorArea: 0.004,
    hairAnchor: { headHalfWidth: 1.1, neckHalfWidth: 0.75, neckY: -0.3 },
    /** A head has hair if it has enough anywhere, or above the ears. */
    hairTests: [
      { yRange: [-2, 2.5], minArea: 0.12 },
      { yRange: [-0.3, 0.4], minArea: 0.025 },
    ],
    /** Reach of a region's soft edge past its core. */
    edgeRadius: 6,
    /** The share of hair within `ornamentRadius` over which cloth joins it, above and below the brows. */
    ornamentRadius: 14,
    upperOrnamentRamp: createPair(0.01, 0.04),
    lowerOrnamentRamp: createPair(0.25, 0.4),
    /** Together these continue a wide cover by about 0.3 past the picture's edge. */
    completionRadius: 8,
    completionDamping: 0.03,
  },

  drape: {
    /** Degrees from the crown. Cloth must border `minBorderRatio` of each. */
    sectors: [
      [-130, -95],
      [-95, -45],
      [-45, 45],
      [45, 95],
      [95, 130],
    ],
    rayStepDegrees: 5,
    rayRadii: createPair(0.5, 1.45),
    minBorderRatio: 0.55,
    upperHead: { xRange: [-1.5, 1.5], yRange: [0.25, 2] },
    throat: { xRange: [-0.3, 0.3], yRange: [-1.55, -1.3] },
    minThroatArea: 0.1,
    faceHalfWidth: 0.55,
    /** The drape fades into the torso's clothes. The hem rises per squared unit of X. */
    hemYRamp: createPair(-2.3, -1.8),
    hemCurvature: 0.15,
    edgeY: -4,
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
      0.74, 0.74, 0.74, 0.72, 0.62, 0.44, 0.2, -0.1, 0.02, 0.08, 0.04, -0.16, -0.36, -0.5, -0.57,
      -0.6, -0.62, -0.62, -0.62,
    ],
    hairlineFade: 0.16,
    /** Under a full crown, sides that look bare are a fade with this opacity, from its top down. */
    fade: { crownRowCount: 12, yRamp: createPair(-0.6, 0.75), opacities: createPair(0.36, 0.8) },
    densityRamp: createPair(0.15, 0.6),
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
    hangingYRamp: createPair(-1, -1.4),
    torsoClearance: 0.06,
    /** The cover rises from the skin towards `maxRise`, and has half of it at `halfRiseDistance`. */
    maxRise: 0.5,
    halfRiseDistance: 0.35,
    recessSlope: 5,
    /** Radius of curvature of buns, puffs and locks at their outline. */
    inflationRadius: 0.33,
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
    edgeRows: createPair(8, 34),
    extremeBand: 0.06,
    /** The lower edge above the ears is this quantile of the heights of the cloth at the sides. */
    sideMinX: 0.6,
    sideQuantile: 0.06,
    maxEdgeY: 0.45,
    maxEdgeSlope: 0.6,
    napeY: -0.65,
  },

  brim: {
    minHalfWidth: 1.25,
    maxSideRise: 0.3,
    slopeLimits: createPair(-0.5, 1),
    lengthRatio: 1.1,
    /** Height above the edge on the forehead. */
    lift: 0.05,
    halfThickness: 0.018,
    faceOverlap: 0.03,
    minSpokeRatio: 0.5,
    spokeCount: 48,
    ringCount: 9,
  },

  peak: {
    length: 0.7,
    shape: { halfWidth: 0.9, curvature: 0.35 },
    edgeSlope: 0.3,
    minRootY: 0.45,
    /** A front edge above this height belongs to a peak that is seen from below. */
    minRaisedY: 0.62,
    /** From `minYaw`, a peak extends further to the facing side by `minOverhang`. */
    minYaw: 0.17,
    minOverhang: 0.22,
    /** A peak shades the forehead to under this ratio of the cheeks' luma. */
    maxLightRatio: 0.68,
    foreheadSamples: { xs: [-0.08, 0, 0.08], drop: 0.16 },
    cheekSamples: { xs: [-0.42, -0.32, 0.32, 0.42], y: -0.35, z: 0.85 },
  },

  surface: {
    minCellSize: 0.07,
    cellsPerSide: 44,
    maxTriangleCount: 12_000,
    /** The sampled box holds at least this, and the cover's outline with `margin`. */
    minBox: { halfWidth: 1.3, halfDepth: 1.7, minY: -1.1, maxY: 1.7 },
    margin: 0.3,
    /** Taubin's alternating steps smooth without shrinking. */
    relaxationWeights: [0.55, -0.5, 0.55, -0.5],
    maxLift: 0.1,
    minCoverage: 0.08,
    /** Triangles are drawn by their distance from a vertical line at the back of the head. */
    sortOriginZ: -1,
  },

  vertex: {
    /** Distance behind the nearest surface over which a vertex becomes visible. */
    occlusionDepthRamp: createPair(0.3, 0.12),
    /** Cosines over which the photo replaces the average hairline. */
    seenFacingRamp: createPair(0.1, 0.4),
    mirrorFacingPenalty: 0.15,
    /** Heights above the skin over which the cover becomes opaque. */
    opaqueHeightRamp: createPair(0.05, 0.1),
    faceHalfWidth: 0.6,
    faceMargin: 0.08,
    /** The matte cuts what is this near to the skin behind it, and this far inside the outline. */
    matteGapRamp: createPair(0.6, 0.35),
    matteInsetRamp: createPair(0.03, 0.1),
    detailRamp: createPair(-0.08, -0.02),
    /** The cosine to the viewer under which hair fades out. */
    hairSoftness: 0.42,
    /** Changes of brightness. A crease has little free distance, as a ratio of `probeDistance`. */
    topLight: 0.16,
    creaseShade: 0.25,
    creaseRamp: createPair(0.6, -0.2),
    probeDistance: 0.15,
    /** A drape's folds fan out from the throat. */
    folds: {
      originY: -1.7,
      originZ: 1.1,
      frequency: 34,
      depth: 0.16,
      yRamp: createPair(0.9, -0.8),
    },
  },

  card: {
    cellCount: 26,
    outerDistance: 0.1,
    innerDistance: 0.2,
    edgeSoftness: 0.8,
    clothRadius: 8,
    maxClothProximity: 0.02,
  },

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
    /** The share of the exemplars that is kept: those nearest to a quantile of luma and contrast. */
    typicalRatio: 0.5,
    typicalQuantile: 0.45,
    lengthPreference: 0.4,
    /** In 8-bit levels. */
    noiseLevel: 4,
    maxLumaQuantiles: { hair: 0.75, cloth: 1 },
    /** Strands with less coherence than this tend to be taken as vertical. */
    verticalBias: 0.15,
    maxAspect: 3,
    /** Coherence over which patches come to be stretched by `maxStretch`. */
    coherenceRamp: createPair(0.25, 0.6),
    maxStretch: 2.4,
    maxHalfLength: 0.8,
    /** Between the centres of patches, in their half extents. */
    spacing: 1.05,
    /** The share of a patch's area that is translucent. */
    feathers: { hair: 0.55, cloth: 0.8 },
    reliefWeight: 0.35,
    /** Exemplars within this distance of a patch's height decide its colour. */
    localityDistance: 0.55,
    sideWeight: 0.4,
    /** 1 gives every patch the local mean colour; 0 keeps its own. */
    colorMatch: 0.85,
  },
};
