/** The part of `HAIR` that decides which kind of cover the photo shows. */
export const RECOGNITION_PARAMETERS = {
  regions: {
    crown: { halfWidth: 0.7, minY: 0.5 },
    minCrownClothArea: 0.04,
    clothErosionRadius: 2,
    clothThreshold: 0.8,
    /** Lowest cloth of a hat that the model labels as clothes, and as an accessory. */
    hatClothesMinY: -0.3,
    hatMinY: -1.1,
    hairThreshold: 0.4,
    /** A detached part of the cover is dropped if it is this small and this far from the middle. */
    fragment: { threshold: 0.5, maxArea: 0.03, minDistance: 0.9 },
    minHairAnchorArea: 0.004,
    hairAnchor: { maxDistance: 0.08, headHalfWidth: 1.1, neckHalfWidth: 0.75, neckY: -0.3 },
    /** A head has hair if it has enough anywhere, or above the ears. */
    hairTests: [
      { yRange: [-2, 2.5], minArea: 0.12 },
      { yRange: [-0.3, 0.4], minArea: 0.075 },
    ],
    /** Headwear leaves less of it visible. */
    coveredHairTests: [{ yRange: [-2, 2.5], minArea: 0.04 }],
    /** Reach of a region's soft edge past its core. */
    edgeRadius: 6,
    /** The share of hair within `ornamentRadius` over which cloth joins it, above and below the brows. */
    ornamentRadius: 14,
    upperOrnamentRamp: [0.01, 0.04],
    lowerOrnamentRamp: [0.25, 0.4],
  },

  farSide: {
    minYaw: 0.17,
    /** Short hair ends above this height. */
    minY: -0.8,
    /** The far side's width over the near side's, and the cells that it gains over `yRamp`. */
    widthRatio: 0.45,
    upperCellCount: 30,
    yRamp: [0.3, 1.1],
  },

  /** A tuft exceeds the median outline over `rayRadii` rays to each side, and `minRadius`, by `excessRamp`. The top's spares a bun. */
  tufts: {
    rayRadii: { side: 5, top: 3 },
    minTopY: 0.9,
    minRadius: 1.2,
    excessRamp: [0.1, 0.17],
    yRamp: [0.35, 0.55],
  },
  /** Hair ends at `xRamp` beside the jaw. Above and below it, the limit grows by `widening` per unit, up to `maxHeight`. */
  spread: { xRamp: [1.6, 1.75], narrowestY: -0.5, widening: 0.3, maxHeight: 1.2 },
  /** The hairline is searched over these rows and azimuths of the head chart. A step is under one cell of the grid. */
  parting: {
    minHangingArea: 0.3,
    rowRange: [10, 25],
    rowStep: 0.25,
    maxAzimuth: 0.55,
    azimuthStep: 0.015,
  },
  bun: {
    /** The Y of the lowest ray that is traced, and of the lowest one on which a bun can peak. */
    minDirectionY: 0.55,
    minTopDirectionY: 0.9,
    minHeight: 0.22,
    /** The sum over both sides of its neck. */
    minConcavity: 0.05,
    baseThicknessLimits: [0.05, 0.18],
    radiusLimits: [0.3, 0.5],
    minLooseArea: 0.3,
    z: -0.42,
    /** The outline recedes to the bun over these distances from its surface. */
    outlineRamp: [0.3, 0.05],
  },
  ponytail: {
    /** The hair below this height is measured, and must reach `maxEndY`. */
    topY: -0.6,
    maxEndY: -0.95,
    minArea: 0.012,
    maxArea: 0.2,
    /** The limit if the lesser side has at most `maxSideRatio` of the area. */
    maxOneSidedArea: 0.55,
    maxSideRatio: 0.15,
    /** The hair beside the ears that is further than `earClearance` from them. */
    maxEarArea: 0.06,
    earClearance: 0.05,
    maxEndX: 0.7,
    rootY: 0.12,
    highRootY: 0.65,
    /** The root's height above the skin. */
    rootHeight: 0.07,
    /** The cross-sections from the tie to the tip, and their distances behind the straight line. */
    radii: [0.16, 0.2, 0.23, 0.23, 0.21, 0.17, 0.1],
    setbacks: [0, 0.13, 0.15, 0.1, 0.04, -0.02, -0.06],
    /** The ramps select the ponytail by its height above the skin, its Z and its Y above the root. */
    unrolling: {
      radius: 0.24,
      drop: 0.3,
      heightRamp: [0.1, 0.2],
      zRamp: [-0.5, -0.7],
      yRamp: [0.3, 0.15],
    },
    /** Heights over which the outline recedes to the ponytail. */
    outlineYRamp: [-0.1, -0.5],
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
    rayRadii: [0.5, 1.45],
    minBorderRatio: 0.55,
    upperHead: { xRange: [-1.5, 1.5], yRange: [0.25, 2] },
    throat: { xRange: [-0.3, 0.3], yRange: [-1.55, -1.3] },
    minThroatArea: 0.1,
    faceHalfWidth: 0.55,
    /** The drape fades into the torso's clothes. The hem rises per squared unit of X. */
    hemYRamp: [-2.3, -1.8],
    hemCurvature: 0.15,
    edgeY: -4,
    minExemplarY: -1.45,
    /** The hem has the cloth's own brightness if their shares of each channel differ by less than this. */
    lining: { maxShareDifference: 0.1, maxGain: 2.6 },
  },

  falseDrape: {
    hangingYRange: [-3, -0.8],
    minHangingArea: 0.25,
    /** Euclidean, in 8-bit levels. */
    maxColorDistance: 20,
    minY: -1.5,
  },

  headwear: {
    edgeRows: [8, 34],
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
    slopeLimits: [-0.5, 0.75],
    lengthRatio: 1.2,
    /** Height above the edge on the forehead. */
    lift: 0.05,
    /** The band that shows under the brim. */
    bandHeight: 0.09,
    /** Per squared unit of Z, the cloth's quilt reaches this much lower, since the crown overhangs the hair. */
    clothOverlap: 0.45,
    halfThickness: 0.018,
    faceOverlap: 0.03,
    minSpokeRatio: 0.5,
    maxCroppedDistance: 0.12,
    /** A brim takes the quilt of the crown's back, as a level plate about this point would. */
    quiltCenter: { y: 2.2, z: -1.3 },
    spokeCount: 48,
    smoothingRadius: 4,
    ringCount: 9,
  },

  peak: {
    length: 0.7,
    shape: { halfWidth: 0.9, curvature: 0.35 },
    edgeSlope: 0.3,
    slopeLimits: [-0.5, 0.62],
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
} as const;
