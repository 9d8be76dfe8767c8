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
  coveredEarRatio: 2,

  /** Heights over which hair changes from following the head to following the body in the photo. */
  bodyYRamp: createPair(-1, -2),
  /** Heights above the lower edge of headwear over which hair changes to cloth. */
  clothEdgeRamp: createPair(-0.03, 0.03),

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
    /** Together these continue a wide cover by about 0.2 past the picture's edge. */
    completionRadius: 8,
    completionDamping: 0.05,
    /** Per row under the picture, which continues hanging hair by about 0.6. */
    hangingDecay: 0.972,
  },

  farSide: {
    minYaw: 0.17,
    /** Short hair ends above this height. */
    minY: -0.8,
    /** The far side's width over the near side's, and the cells that it gains over `yRamp`. */
    widthRatio: 0.45,
    upperCellCount: 30,
    yRamp: createPair(0.3, 1.1),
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
    /** The hairline over a covered ear, from this share of the way to the nape. */
    coveredEar: { y: -0.6, turnRatio: 0.4 },
    hairlineRamp: createPair(-0.16, 0.16),
    backAzimuthRamp: createPair(1.57, 2.36),
    /** Lower rows take the density of this one. */
    sideDensityRow: 24,
    /** Under a full crown, sides that look bare are a fade with this opacity, from its top down. */
    fade: {
      crownRowCount: 12,
      backRise: 0.5,
      yRamp: createPair(-0.6, 0.75),
      opacities: createPair(0.36, 0.8),
    },
    densityRamp: createPair(0.15, 0.6),
    maxNapeThickness: 0.45,
    /** Heights above the lower edge over which the nape gains its thickness. */
    hairTaperRamp: createPair(0, 0.6),
    clothTaperRamp: createPair(0, 0.15),
    /** Hair at the back bridges this many rows in which the ears hide it. */
    maxHiddenRowCount: 18,
    backTaperPerRow: 0.006,
    backClearance: 0.14,
    /** Depth of the surface inside skin that has no cover. */
    bareInset: 0.04,
  },

  /** Depths are Z in view space. */
  depth: {
    outline: -0.1,
    /** A head is longer than wide, so a turn moves its outline forwards on the far side. */
    outlineSkew: 0.2,
    outlineBlurRadius: 3,
    /** Hair that exposed skin hides ends here, behind the ears. */
    hidden: -0.25,
    /** Heights over which hair comes to lie on the torso. */
    hangingYRamp: createPair(-1, -1.4),
    torsoClearance: 0.06,
    edgeWidth: 0.04,
    /** The cover rises from the skin towards `maxRise`, and has half of it at `halfRiseDistance`. */
    maxRise: 0.5,
    halfRiseDistance: 0.35,
    /** The share of that rise which cloth loses on the torso. */
    drapeFlattening: 0.65,
    recessSlope: 5,
    /** A point behind the ear, and the gain in depth per squared unit above and below it. */
    ear: { x: 0.7, y: -0.35, z: -0.2, upperAdvance: 4, lowerAdvance: 0.5 },
  },

  volume: {
    /** Radius of curvature of buns, puffs and locks at their outline. */
    inflationRadius: 0.33,
    outlineInset: 0.015,
    blendRadius: 0.08,
    /** Beyond this distance from the surface, a bound replaces the exact value. */
    exactDistance: 0.2,
    maxSkullRadius: 1.4,
    /** Distances inside exposed skin over which the far side comes to mirror the near one. */
    hiddenRamp: createPair(-0.03, 0.1),
    /** The lower face as the front view shows it. Hair beside it recedes per unit of X. */
    face: {
      centerY: -0.3,
      halfWidth: 0.7,
      halfHeight: 0.88,
      minZ: 0.1,
      maxZ: 1.25,
      recession: 0.7,
      recessionYRamp: createPair(1.6, 0.4),
    },
    /** The crown of a hat with a brim or a peak, and the hair that can hang below it. */
    hatMinY: -0.1,
    crownThickness: 0.1,
    /** Limits under a raised brim, which hides the crown, and over a level one. */
    crownHeights: createPair(0.2, 0.7),
    levelSlopeRamp: createPair(0.6, 0.25),
    crownYRamp: createPair(0.6, 1.4),
    hangingY: -0.6,
    minHangingArea: 0.08,
  },

  clumps: {
    smoothingRadius: 5,
    /** Standard deviation of a smooth outline from its blur. Any excess times `gain` is the height. */
    smoothDeviation: 0.008,
    gain: 4,
    maxHeight: 0.05,
    /** Radians per unit. */
    frequency: 13,
    hangingAspect: 3,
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
    minThickness: 0.07,
  },

  brim: {
    minHalfWidth: 1.25,
    maxSideRise: 0.3,
    slopeLimits: createPair(-0.5, 0.75),
    lengthRatio: 1.05,
    /** Height above the edge on the forehead. */
    lift: 0.05,
    /** The band that shows under the brim. */
    bandHeight: 0.09,
    halfThickness: 0.018,
    faceOverlap: 0.03,
    minSpokeRatio: 0.5,
    maxCroppedDistance: 0.12,
    /** A brim takes the quilt of the crown's back, as a level plate about this point would. */
    quiltCenter: { y: 2.2, z: -1.3 },
    spokeCount: 48,
    ringCount: 9,
  },

  peak: {
    length: 0.7,
    shape: { halfWidth: 0.9, curvature: 0.35 },
    edgeSlope: 0.3,
    slopeLimits: createPair(-0.5, 0.8),
    maxSideDrop: 0.3,
    minRootY: 0.45,
    /** A front edge above this height belongs to a peak that is seen from below. */
    minRaisedY: 0.62,
    /** From `minYaw`, a peak extends further to the facing side by `minOverhang`. */
    minYaw: 0.17,
    minOverhang: 0.22,
    /** A peak shades the forehead to under this ratio of the cheeks' luma. */
    maxLightRatio: 0.62,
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
    sortOriginZ: -0.4,
  },

  hairline: {
    temple: { minX: 0.25, minY: 0.3, minZ: -0.1 },
    /** An edge of the mesh counts as level above this ratio. */
    minRunPerFall: 2,
    hiddenFacingRamp: createPair(0.55, 0.3),
    /** Coverages over which hair is dense enough to continue. */
    denseRamp: createPair(0.6, 0.9),
    relaxation: 0.85,
  },

  observation: {
    /** Distances behind the nearest surface over which a point becomes visible. */
    occlusionDepthRamp: createPair(0.3, 0.12),
    /** Cosines over which the photo replaces the average hairline. */
    facingRamp: createPair(0.1, 0.4),
    outlineDistanceRamp: createPair(0.03, 0.11),
    /** Evidence, with a bias per unit of Z from the temple, over which a point changes its class. */
    decision: { ramp: createPair(0.3, 0.7), templeZ: 0.5, bias: 1 },
    mirrorTrust: 0.8,
    /** The weight with which a better view of a point's mirror image discounts its own view. */
    mirrorDominance: 2,
    thinLayerRamp: createPair(0.32, 0.2),
  },

  vertex: {
    jawY: -0.3,
    /** The mirror image's advantage in cosine over which its photo is used. */
    mirrorAdvantageRamp: createPair(0.25, 0.5),
    /** Depths behind exposed skin over which a point lies on the same cheek or jaw. */
    jawGapRamp: createPair(-0.5, -0.25),
    /** Heights above the skin over which the cover becomes opaque. */
    opaqueHeightRamp: createPair(0.05, 0.1),
    faceHalfWidth: 0.6,
    faceMargin: 0.08,
    /** The matte cuts what is this near to the skin behind it, and this far inside the outline. */
    matteGapRamp: createPair(0.6, 0.35),
    matteInsetRamp: createPair(0.03, 0.1),
    matteTrustRamp: createPair(0.1, 0.6),
    detailRamp: createPair(-0.08, -0.02),
    /** The cosine to the viewer under which hair fades out. */
    hairSoftness: 0.36,
    /** Changes of brightness. A crease has little free distance, as a ratio of `probeDistance`. */
    topLight: 0.16,
    creaseShade: 0.35,
    creaseRamp: createPair(0.6, -0.2),
    probeDistance: 0.15,
    /** A drape's folds fan out from the throat. Those of a wrap run along its edge. */
    folds: {
      originY: -1.7,
      originZ: 1.1,
      frequency: 30,
      depth: 0.18,
      wrapFrequency: 20,
      wrapDepth: 0.1,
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
    /** Distances outside the outline: of the furthest wisp and of the nearest pure background. */
    wispDistance: 0.16,
    clearDistance: 0.06,
    /** Distances inside the outline over which the cover's colour becomes pure. */
    solidRamp: createPair(0, 0.08),
    /** Distances outside and inside the outline, and exposures, over which colour comes to decide. */
    outerTrustRamp: createPair(0.16, 0.05),
    innerTrustRamp: createPair(0.14, 0.05),
    exposureRamp: createPair(1, 0.8),
    /** Squared errors of a pixel's colour, over the squared contrast, at which it is trusted. */
    errorRamp: createPair(0.28, 0.02),
    /** The error that is expected: in squared 8-bit levels, and per variance of the background. */
    noiseVariance: 220,
    varianceGain: 2.5,
    /** These map the mask, and the position between the two colours, to opacity. */
    maskRamp: createPair(0.35, 0.75),
    colorRamp: createPair(0.08, 0.92),
    /** The share of background that is removed even from an opaque pixel. */
    opaqueSpill: 0.15,
  },

  quilt: {
    minRadius: 0.05,
    maxRadius: 0.24,
    swatchRadius: 0.04,
    /** The outline of stubble is mostly sheen, so it takes this share of the brows' colour. */
    stubbleBrowWeight: 0.6,
    /** The distance of a hat's edge from the head's origin. */
    meanRadius: 1.15,
    gapRadius: 3,
    exemplarCount: 100,
    /** The share of the exemplars that is kept, and the weight of their length in that choice. */
    typicalRatio: 0.5,
    lengthPreference: 0.4,
    /** In 8-bit levels. */
    noiseLevel: 4,
    minStrandCoherence: 0.27,
    /** Strands with less coherence than this tend to be taken as vertical. */
    verticalBias: 0.15,
    maxAspect: 2.5,
    /** The coherence and the height of the hair's ends over which patches reach `maxStretch`. */
    stretchCoherenceRamp: createPair(0.42, 0.62),
    stretchYRamp: createPair(0.4, -1.3),
    maxStretch: 2.6,
    maxHalfLength: 0.8,
    /** Between the centres of patches, in their half extents. */
    spacing: 1.1,
    reliefWeight: 0.2,
    /** The weight of horizontal against vertical distance in the choice of exemplars and colours. */
    sideWeight: 0.25,
    /** Contrast of a swatch in 8-bit levels, over which a material counts as patterned. */
    patternRamp: createPair(5, 11),
    maxDetailGain: 1.3,
    /** Small patches with much contrast look like scales. These limits span `radiusRamp`. */
    maxRelativeContrasts: createPair(0.2, 0.55),
    radiusRamp: createPair(0.06, 0.18),
    /** Brightness past one standard deviation loses this share. */
    highlightCompression: 0.65,
    hair: {
      /** The share of the area that is too near its edge for an exemplar's centre. */
      radiusQuantile: 0.72,
      typicalQuantiles: { luma: 0.45, contrast: 0.5 },
      /** Rim light, and scalp that shows through, make the visible hair brighter than the rest. */
      lumaQuantiles: [0, 0.65],
      /** No swatch is brighter than this many times their median. */
      maxLumaRatio: 1.15,
      /** A patch has more contrast than a small swatch, by these factors if plain and if patterned. */
      contrastGains: createPair(1.6, 1.6),
      brightnessJitter: 0.05,
      feather: 0.45,
      /** Swatches within this distance of a patch's height decide its colour. */
      localityDistance: 0.6,
    },
    cloth: {
      radiusQuantile: 0.85,
      typicalQuantiles: { luma: 0.55, contrast: 0.2 },
      /** The lining of a hood and the underside of a brim are darker than the outside. */
      lumaQuantiles: [0.3, 0.95],
      maxLumaRatio: 3,
      contrastGains: createPair(1.1, 2),
      brightnessJitter: 0,
      feather: 0.7,
      localityDistance: 2,
    },
  },
};
