/** The part of `HAIR` that decides the volume and its mesh. */
export const GEOMETRY_PARAMETERS = {
  outline: {
    rayStep: 0.02,
    maxRadius: 2.8,
    /** A ray ends after this much background. */
    maxGap: 0.12,
    /** Loss of density per step over exposed skin. */
    densityDecay: 0.1,
    densityRowRadius: 5,
    minHangingWidth: 0.1,

    /** A peak of the outline that is narrower than twice this many rows does not run round the head. */
    featureRowRadius: 6,
    /** On the crown, this much of such a peak does. */
    maxCrownPeak: 0.12,
    crownRowRamp: [16, 8],
  },

  completion: {
    maxRadius: 2.6,
    /** Cover beyond this much background is not part of the outline. */
    maxGap: 0.25,
    /** An outline this near to the picture's edge is cut off. */
    edgeMargin: 0.055,
    /** Of hair whose whole outline is cut off. */
    defaultThickness: 0.14,
    /** The radius of a hairline that is cut off, over the skull's. */
    hairlineRatio: 0.72,
    /** Per row, which continues hanging hair by about 0.45. */
    hangingDecay: 0.962,
    /** Distances inside the picture over which the reflected photo replaces the quilt. */
    reflectionRamp: [-0.12, 0.04],
    /** The masks are unreliable this near to the picture's edge, so the completion starts there. */
    inset: 0.03,
    /** Distances inside the completed outline over which the reflection appears, and becomes opaque. */
    outlineRamp: [-0.03, 0.02],
    opaqueRamp: [0.02, 0.12],
  },

  chart: {
    aboveEarRow: 26,
    /** An average hairline every 10° from the forehead to the nape. */
    // prettier-ignore
    hairlineYs: [
      0.74, 0.74, 0.74, 0.72, 0.62, 0.42, 0.06, -0.28, -0.24, 0.05, 0.04, -0.16, -0.36, -0.5, -0.57,
      -0.6, -0.62, -0.62, -0.62,
    ],
    /** The hairline over a covered ear, from this share of the way to the nape. */
    coveredEar: { y: -0.6, turnRatio: 0.4 },
    /** The hairline behind the ears where hair hangs in `row`. */
    hanging: { y: -0.9, turnRatio: 0.6, row: 45 },
    /** A hood that is this thick beside the cheeks does not lie on them. */
    looseHood: { row: 40, minThickness: 0.2, minY: -1.1 },
    hairlineRamp: [-0.16, 0.16],
    /** Thicknesses above the ears over which hair counts as short, and how much that widens `hairlineRamp` at the nape. */
    shortRamp: [0.22, 0.1],
    napeTaper: 1.6,
    /** The side of a turned head is on neither outline. It has at least this share of the crown's thickness. */
    turnedSide: {
      crownRatio: 0.7,
      thicknessLimits: [0.08, 0.13],
      rowRamp: [31, 20],
      farRatio: 1.2,
      maxExcess: 0.015,
    },
    /** Locks end up to this many rows early. The frequency is in radians per column. */
    unevenEnds: { rowCount: 3.5, frequency: 1.3 },
    backAzimuthRamp: [1.57, 2.36],
    /** Lower rows take the density of this one. */
    sideDensityRow: 24,
    /** Under a full crown, sides that look bare are a fade with this opacity, from its top down. */
    fade: {
      crownRowCount: 12,
      /** Under a hat, the sides are bare if they show less hair than this. */
      sideHair: { yRange: [-1, 0.3], minArea: 0.025 },
      backRise: 0.35,
      yRamp: [-0.3, 0.9],
      opacities: [0.36, 0.68],
      sideYRange: [0, 0.45],
      crownYRange: [0.8, 1.6],
      lumaQuantiles: [0.3, 0.7],
      /** The Euclidean distance between the crown's colour and the skin's, in 8-bit levels. */
      minContrast: 45,
      /** Hair on the sides is a fade over its area outside the skull, and its share of that contrast. */
      outerAreaRamp: [0.07, 0.04],
      skinShareRamp: [0.3, 0.7],
      blendRamp: [0.1, 1],
    },
    densityRamp: [0.15, 0.6],
    maxNapeThickness: 0.45,
    /** Heights above the lower edge over which the nape gains its thickness. */
    hairTaperRamp: [0, 0.6],
    clothTaperRamp: [0, 0.15],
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
    perspectiveAdvance: 1.5,
    /** The near outline recedes until it is within `widthRatio` of the far side's width, by at most `slope` times its height. */
    rear: {
      yawRamp: [0.22, 0.45],
      minHalfWidth: 0.2,
      widthRatio: 0.75,
      slope: 2,
      maxSetback: 0.65,
    },
    outlineBlurRadius: 3,
    /** Hair that exposed skin hides ends here, behind the ears. */
    hidden: -0.25,
    /** Heights over which hair comes to lie on the torso. */
    hangingYRamp: [-1, -1.4],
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
    outlineInset: 0.002,
    /** The card cannot restore the faded edge of a turned head's hair in the front view. Widening it does. */
    turnedExpansion: { ratio: 0.045, yawRamp: [0.04, 0.16], yRamp: [-0.5, 0.2] },
    blendRadius: 0.08,
    /** Beyond this distance from the surface, a bound replaces the exact value. */
    exactDistance: 0.2,
    maxSkullRadius: 1.4,

    /** The crown of a hat with a brim or a peak, and the hair that can hang below it. */
    hatMinY: -0.1,
    crownThickness: 0.1,
    /** Limits under a raised brim, which hides the crown, and over a level one. */
    crownHeights: [0.2, 0.7],
    capHeight: 0.07,
    levelSlopeRamp: [0.6, 0.25],
    crownYRamp: [0.6, 1.4],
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
    /** Heights above the skin over which hair is long enough to form clumps. */
    heightRamp: [0.08, 0.25],
  },

  surface: {
    minCellSize: 0.074,
    cellsPerSide: 41,
    maxTriangleCount: 9900,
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

  card: {
    /** A card at a greater yaw would stand out from the volume in the frontal view. */
    maxYaw: 0.42,
    cellCount: 26,
    outerDistance: 0.1,
    innerDistance: 0.2,
    edgeSoftness: 0.95,
    clothRadius: 8,
    maxClothProximity: 0.02,
  },
} as const;
