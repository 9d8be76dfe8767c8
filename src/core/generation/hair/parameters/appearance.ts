/** The part of `HAIR` that decides what each vertex and texel shows. */
export const APPEARANCE_PARAMETERS = {
  hairline: {
    temple: { minX: 0.25, minY: 0.3, minZ: -0.1 },
    /** An edge of the mesh counts as level above this ratio. */
    minRunPerFall: 2,
    hiddenFacingRamp: [0.55, 0.3],
    /** Coverages over which hair is dense enough to continue. */
    denseRamp: [0.6, 0.9],
    relaxation: 0.85,
  },

  observation: {
    /** Distances behind the nearest surface over which a point becomes visible. */
    occlusionDepthRamp: [0.3, 0.12],
    /** Cosines over which the photo replaces the average hairline. */
    facingRamp: [0.1, 0.4],
    outlineDistanceRamp: [0.03, 0.11],
    /** Evidence, with a bias per unit of Z from the temple, over which a point changes its class. */
    decision: { ramp: [0.3, 0.7], templeZ: 0.5, bias: 1 },

    mirrorTrust: 0.8,
    /** The weight with which a better view of a point's mirror image discounts its own view. */
    mirrorDominance: 2,
    thinLayerRamp: [0.32, 0.2],
  },

  vertex: {
    jawY: -0.3,
    /** The mirror image's advantage in cosine over which its photo is used. */
    mirrorAdvantageRamp: [0.25, 0.5],
    /** Depths behind exposed skin over which a point lies on the same cheek or jaw. */
    jawGapRamp: [-0.5, -0.25],
    /** Heights above the skin over which the cover becomes opaque. */
    opaqueHeightRamp: [0.05, 0.1],
    faceHalfWidth: 0.6,
    faceMargin: 0.08,
    /** The matte cuts what is this near to the skin behind it, and this far inside the outline. */
    matteGapRamp: [0.6, 0.35],
    matteInsetRamp: [0.03, 0.1],
    matteTrustRamp: [0.1, 0.6],
    detailRamp: [-0.08, -0.02],
    /** The cosine to the viewer under which hair fades out. */
    hairSoftness: 0.36,
    /** Changes of brightness. A crease has little free distance, as a ratio of `probeDistance`. */
    topLight: 0.16,
    creaseShade: 0.35,
    creaseRamp: [0.6, -0.2],
    probeDistance: 0.15,
    /** A drape's folds fan out from the throat. Those of a wrap run along its edge. */
    folds: {
      originY: -1.7,
      originZ: 1.1,
      frequency: 30,
      depth: 0.18,
      wrapFrequency: 20,
      wrapDepth: 0.1,
      yRamp: [0.9, -0.8],
    },
  },

  matte: {
    /** Distances outside the outline: of the furthest wisp and of the nearest pure background. */
    wispDistance: 0.16,
    clearDistance: 0.06,
    /** Distances inside the outline over which the cover's colour becomes pure. */
    solidRamp: [0, 0.08],
    /** Distances outside and inside the outline, and exposures, over which colour comes to decide. */
    outerTrustRamp: [0.16, 0.05],
    innerTrustRamp: [0.14, 0.05],
    exposureRamp: [1, 0.8],
    /** Squared errors of a pixel's colour, over the squared contrast, at which it is trusted. */
    errorRamp: [0.28, 0.02],
    /** The error that is expected: in squared 8-bit levels, and per variance of the background. */
    noiseVariance: 220,
    varianceGain: 2.5,
    /** These map the mask, and the position between the two colours, to opacity. */
    maskRamp: [0.35, 0.75],
    colorRamp: [0.08, 0.92],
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
    stretchCoherenceRamp: [0.42, 0.62],
    stretchYRamp: [0.4, -1.3],
    maxStretch: 2.6,
    maxHalfLength: 0.8,
    /** Between the centres of patches, in their half extents. */
    spacing: 1.1,
    reliefWeight: 0.2,
    /** The weight of horizontal against vertical distance in the choice of exemplars and colours. */
    sideWeight: 0.25,
    /** Contrast of a swatch in 8-bit levels, over which a material counts as patterned. */
    patternRamp: [5, 11],
    maxDetailGain: 1.3,
    /** Small patches with much contrast look like scales. These limits span `radiusRamp`. */
    maxRelativeContrasts: [0.2, 0.55],
    radiusRamp: [0.06, 0.18],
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
      contrastGains: [1.6, 1.6],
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
      contrastGains: [1.1, 2],
      brightnessJitter: 0,
      feather: 0.7,
      localityDistance: 2,
    },
  },
} as const;
