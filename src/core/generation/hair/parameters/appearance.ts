/** The part of `HAIR` that decides what each vertex and texel shows. */
export const APPEARANCE_PARAMETERS = {
  hairline: {
    temple: {
      azimuthRange: [0.38, 1.8],
      /** On its way down, a hairline recedes by at most this much before and behind `cornerRamp`. */
      recessionsPerRow: [0.35, 0.065],
      cornerRamp: [0.6, 1],
      sweep: { minRow: 10, minAzimuth: 0.13, rowCountRamp: [1.5, 3.5] },
      azimuthRamp: [-0.19, 0.09],
    },
    hiddenFacingRamp: [0.55, 0.3],
    /** Ratios of an ear's radius, and the heights over which hair clears it. Thick hair stays outside `freeRatio`. */
    ear: { radiusRamp: [1.03, 0.83], heightRamp: [0.14, 0.08], freeRatio: 0.95, meanRadius: 0.22 },
    /** Hair with this coverage is dense enough to continue. */
    minDenseCoverage: 0.6,
    relaxationWeights: [0.7, 0.7],
    /** Over these cosines, the matte comes to apply only where the quilt has this coverage. */
    grazingRamp: [0.7, 0.5],
    matteCoverageRamp: [0.2, 0.55],
  },

  /** The skin that takes the hair's colour, over the mean opacity of the hair within `blurRadius` cells of the chart. */
  scalp: { maxZ: 0.4, minY: -0.4, blurRadius: 1, coverRamp: [0.8, 0.97] },

  observation: {
    /** Distances behind the nearest surface over which a point becomes visible. */
    occlusionDepthRamp: [0.3, 0.12],
    /** Cosines over which the photo replaces the average hairline. */
    facingRamp: [0.1, 0.4],
    /** Skin that is seen at a grazing angle hides any sideburn behind it, so it needs a better view. */
    bareFacingRamp: [0.25, 0.5],
    outlineDistanceRamp: [-0.05, 0.02],
    /** Evidence, with a bias per unit of Z from the temple, over which a point changes its class. */
    decision: { ramp: [0.3, 0.7], templeZ: 0.5, bias: 1 },

    behindEar: { yRamp: [-0.7, -0.5], zRamp: [0, -0.12] },
    mirrorTrust: 0.8,
    /** The weight with which a better view of a point's mirror image discounts its own view. */
    mirrorDominance: 2,
    thinLayerRamp: [0.32, 0.2],

    /** The front edge of a sideburn, and its gain in Z per unit above the brows. */
    sideburn: { zRamp: [0.4, 0.6], advance: 2 },
  },

  vertex: {
    jawY: -0.3,
    /** Ratios of a point's cosine to its mirror image's over which the latter's photo is used. */
    mirrorRatioRamp: [0.65, 0.3],
    minMirrorFacing: 0.04,
    /** Depths behind exposed skin over which a point lies on the same cheek or jaw. */
    jawGapRamp: [-0.5, -0.25],
    /** Heights above the skin over which the cover becomes opaque. */
    opaqueHeightRamp: [0.05, 0.1],
    /** Hanging hair loses `thinning` of its coverage towards its ends, which these probes find. */
    ends: { yRamp: [-0.45, -0.8], drops: [0.08, 0.18, 0.3], inset: 0.1, thinning: 0.7 },
    faceHalfWidth: 0.6,
    faceMargin: 0.08,
    /** The matte cuts what is this near to the skin behind it, and this far inside the outline. */
    matteGapRamp: [0.6, 0.35],
    matteInsetRamp: [0.03, 0.1],
    matteTrustRamp: [0.1, 0.6],
    detailRamp: [-0.08, -0.02],
    /** The photo's weight at its outline, and the distances inside it over which that rises to 1. */
    rim: { weight: 0.68, insetRamp: [0.06, 0.2] },
    /** Distances inside the bare head's outline, and shares of cloth, over which a hood shows its quilt. */
    stray: { bodyRamp: [0, -0.06], minInset: 0.3, clothRamp: [0.95, 0.8] },
    /** The cosine to the viewer under which hair fades out. */
    hairSoftness: 0.36,
    /** Changes of brightness. A crease has little free distance, as a ratio of `probeDistance`. */
    topLight: 0.16,
    creaseShade: 0.35,
    creaseRamp: [0.6, -0.2],
    probeDistance: 0.15,
    /** The crown of a hat is darker above its brim, over the height above its lower edge. */
    brimShadow: { shade: 0.12, bottomRamp: [-0.02, 0.05], topRamp: [0.42, 0.26] },
    /** A drape's folds fan out from the throat. Those of a wrap run along its edge. */
    folds: {
      originY: -1.7,
      originZ: 1.1,
      frequency: 30,
      depth: 0.18,
      wrapFrequency: 20,
      wrapDepth: 0.14,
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
    /** Scales `outerTrustRamp` around a smooth outline, and rises to 1 over the roughness. */
    smoothWispScale: 0.25,
    roughnessRamp: [0.005, 0.03],
    innerTrustRamp: [0.14, 0.05],
    exposureRamp: [1, 0.8],
    /** Squared errors of a pixel's colour, over the squared contrast, at which it is trusted. */
    errorRamp: [0.28, 0.02],
    /** The error that is expected: in squared 8-bit levels, and per variance of the background. */
    noiseVariance: 220,
    varianceGain: 2.5,
    /** These map the mask, and the position between the two colours, to opacity. */
    maskRamp: [0.28, 0.68],
    colorRamp: [0.13, 0.92],
    /** The hairline: this far inside the bare head's outline and this high, from these opacities. */
    skin: { insetRamp: [0, 0.06], yRamp: [-0.6, -0.2], alphaRamp: [0, 0.3] },
    /** The share of background that is removed even from an opaque pixel. */
    opaqueSpill: 0.15,
  },

  quilt: {
    /** The angle from the crown back to the point where the strands meet. */
    poleTilts: { short: 1.95, bun: 0.35, ponytail: 1.5 },
    maxCombedHangingArea: 0.1,
    minRadius: 0.05,
    maxRadius: 0.24,
    swatchRadius: 0.04,
    /** Samples from the centre of a disc to its side. */
    tapRadius: 5,
    swatchTapRadius: 3,
    /** The outline of stubble is mostly sheen, so it takes this share of the brows' colour. */
    stubbleBrowWeight: 0.8,
    /** The scalp reddens it too, so it keeps only this share of its saturation. */
    stubbleSaturation: 0.75,
    /** The distance of a hat's edge from the head's origin. */
    meanRadius: 1.15,
    gapRadius: 3,
    exemplarCount: 80,
    swatchCount: 60,
    /** The share of the exemplars that is kept, and the weight of their length in that choice. */
    typicalRatio: 0.5,
    lengthPreference: 0.4,
    /** In 8-bit levels. */
    noiseLevel: 4,
    minStrandCoherence: 0.27,
    curls: { minRoughness: 0.03, maxCoherence: 0.4 },
    /** Strands with less coherence than this tend to be taken as vertical. */
    verticalBias: 0.15,
    maxAspect: 2.5,
    /** The direction of strands is averaged over the exemplars within this distance. */
    directionRadius: 0.3,
    /** The coherence over which patches of long hair go from `minStretchWeight` to all of `maxStretch`. */
    stretchCoherenceRamp: [0.28, 0.55],

    maxStretch: 2.6,
    minStretchWeight: 0.7,
    /** Areas below `vertex.jawY` over which hair counts as long. */
    hangingAreaRamp: [0.03, 0.3],
    maxHalfLength: 0.8,
    /** Between the centres of patches, in their half extents. */
    spacing: 1.24,
    reliefWeight: 0.2,
    /** The weight of horizontal against vertical distance in the choice of exemplars and colours. */
    sideWeight: 0.25,

    maxDetailGain: 1.3,
    /** Small patches with much contrast look like scales. These limits span `radiusRamp`. */
    maxRelativeContrasts: [0.2, 0.55],
    radiusRamp: [0.06, 0.2],
    /** Brightness past one standard deviation loses this share. */
    highlightCompression: 0.65,
    /** Light and shade that are wider than this many radii of a patch are removed from it. */
    flatteningRadius: 0.45,
    /** Heights above the skin, over the crown's, over which hair has more than `shortDetail` of its texture. */
    lengthRamp: [0.2, 0.85],
    shortDetail: 0.3,
    /** The weight of the height above the skin against the position in the choice of exemplars. */
    heightWeight: 2.2,
    /** Noise stands in for strands that the photo does not resolve. */
    grain: {
      width: 0.009,
      maxAspect: 16,
      coherenceRamp: [0.2, 0.4],
    },
    /** Hair is loose past `minHeight` from the skull. With `minArea` past twice that, it gives the texture. */
    loose: {
      minHeight: 0.1,
      minArea: 0.15,
      /** Hair below this height counts this many times, since a quiff is not loose. */
      side: { maxY: 0.5, weight: 3 },
      maxHeight: 0.3,
      radiusQuantile: 0.82,
      lumaQuantiles: [0.03, 0.72],
      maxLumaRatio: 1.2,
      sheenWeight: 0.6,
      /** Light shines through it, so it may exceed the hair on the skull by only this many 8-bit levels. */
      maxLumaExcess: 42,
    },
    /** Hair on the skull without the `rimRatio` nearest to its outline. Redness is red less green, in 8-bit levels. */
    inner: { rimRatio: 0.45, maxExcessRedness: 1, lumaQuantiles: [0.05, 0.8], maxLumaRatio: 1.15 },
    /** The ramps are over the distance from a seam. The peak takes its cloth from inside `polarAngleRamp`. */
    seams: {
      panelCount: 6,
      grooveShade: 0.3,
      grooveRamp: [0.022, 0.004],
      panelShade: 0.14,
      panelRamp: [0.2, 0],
      polarAngleRamp: [0.4, 0.55],
    },
    print: {
      /** A printed cloth has this contrast in a swatch, in 8-bit levels, and this deviation of hue. */
      minContrast: 11,
      minHueDeviation: 0.12,
      /** Discounts the hue of dark cloth, which is mostly noise. */
      lumaOffset: 60,
      /** A share of the cloth up to this can have any colours. */
      maxLogoRatio: 0.3,
      radiusQuantile: 0.62,
      /** The photo foreshortens the pattern, so its patches are enlarged by this factor. */
      scale: 2.4,
      feather: 0.5,
    },
    hair: {
      /** The share of the area that is too near its edge for an exemplar's centre. */
      radiusQuantile: 0.66,
      typicalQuantiles: { luma: 0.45, contrast: 0.5 },
      /** Rim light, and scalp that shows through, make the visible hair brighter than the rest. */
      lumaQuantiles: [0, 0.5],
      /** No swatch is brighter than this many times their median. */
      maxLumaRatio: 1.15,
      /** A patch has more contrast than a small swatch, by this factor. */
      contrastGain: 1.6,
      brightnessJitter: 0.05,
      /** The deviation of the grain in 8-bit levels, and per level of the colour. */
      grainLevels: { absolute: 2.5, relative: 0.13 },
      feather: 0.45,
      /** Swatches within this distance of a patch's height decide its colour. */
      localityDistance: 0.6,
    },
    cloth: {
      radiusQuantile: 0.82,
      typicalQuantiles: { luma: 0.55, contrast: 0.2 },
      /** The lining of a hood and the underside of a brim are darker than the outside. */
      lumaQuantiles: [0.3, 0.95],
      maxLumaRatio: 3,
      contrastGain: 0.7,
      brightnessJitter: 0,
      grainLevels: { absolute: 1.5, relative: 0.04 },
      feather: 0.7,
      localityDistance: 2,
    },
  },
} as const;
