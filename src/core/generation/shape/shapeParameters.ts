/**
 * Lengths and positions are in head space units (decimetres), and angles are in degrees. A ramp is
 * the argument of `applyRamp`. The values were chosen by comparing renders with photos.
 */
export const SHAPE = {
  /** Over the camera's yaw: asymmetry counts as the person's own at 0, and as error at 1. */
  symmetryRamp: [9, 20],
  /** The contour lies furthest from the features' plane, so a smaller turn already distorts it. */
  contourSymmetryRamp: [3, 9],

  /**
   * Added to the left half of the contour, from the forehead to the chin, per squared sine of the yaw.
   * It is the mean difference between frontal and three-quarter photos of the same eight people.
   */
  turnedContour: {
    xs: [0, 0, -0.12, -0.06, 0.015, 0, 0.04, 0.04, 0.085, 0],
    ys: [0.06, 0.05, 0.015, -0.06, -0.04, -0.06, -0.04, -0.05, -0.06, -0.08],
  },

  /** The ridge of the nose takes its texels from `inset` times the squared sine of the yaw further in. */
  turnedDorsum: { inset: 0.125, y: -0.14, radiusX: 0.1, radiusY: 0.26, minZ: 0.8 },

  /** The least skin around the features, whatever the layout. */
  margins: { besideEyes: 0.1, besideMouth: 0.1, belowLips: 0.15, belowLipLine: 0.28 },

  /** Folds are looked for below `maxY`, where they would expose the mouth's interior. */
  folds: {
    maxY: -0.05,
    gridSize: 24,
    minAreaScale: 0.08,
    /** The shares of the deformation that are tried in turn. */
    ratios: [1, 0.8, 0.6, 0.45, 0.3, 0.15],
  },

  warp: {
    neighborCount: 4,
    /** In grid cells, for each pass over the controls' residuals. */
    blurRadii: [4, 2, 1],
    /** Over Y: the warp fades out down the neck. */
    strengthRamp: [-1.9, -1.15],
    /** Over Z: the skin that follows the contour alone. */
    rearRamp: [0.5, 0.15],
    /** The contour marks no anatomical feature on the forehead, so it has only this weight there. */
    foreheadWeight: 0.25,
  },

  spline: {
    /** Keeps the system solvable when two controls coincide, as those of closed lips do. */
    regularization: 2e-5,
    /** Only the torso lies lower, and it has its own fit. */
    minY: -1.9,
    /** The ellipse around the head on which every spline is 0. */
    boundary: { pointCount: 10, radiusX: 1.1, radiusY: 1.35, centerY: -0.3 },
  },

  profile: {
    /** Over Z: the part of the head that a change of depth moves. */
    faceDepthRamp: [0.1, 0.55],
    /** Over the nose's width divided by its height. */
    narrowNoseRamp: [1.1, 0.8],
    /** Over the height of both lips. */
    fullLipsRamp: [0.12, 0.26],
    /** Ratio of the typical asymmetry of a face to the typical deviation of its depth. */
    asymmetryPerDepth: 0.4,
    maxMeasuredDepth: 0.06,
    regions: {
      browRidge: { x: 0, y: 0.2, radiusX: 0.35, radiusY: 0.14, depths: [-0.02, 0.004] },
      outerCanthus: { x: 0.48, y: 0, radiusX: 0.14, radiusY: 0.14, depths: [-0.035, -0.05] },
      eyeSocket: { x: 0.29, y: 0, radiusX: 0.17, radiusY: 0.13, depths: [-0.01, -0.025] },
      nasion: { x: 0, y: 0, radiusX: 0.12, radiusY: 0.12, depths: [0.006, 0.006] },
      dorsum: { x: 0, y: -0.2, radiusX: 0.115, radiusY: 0.19, depths: [-0.012, 0.042] },
      noseTip: { x: 0, y: -0.38, radiusX: 0.13, radiusY: 0.13, depths: [-0.04, -0.025] },
      ala: { x: 0.18, y: -0.4, radiusX: 0.08, radiusY: 0.1, depths: [-0.01, -0.028] },
      cheek: { x: 0.42, y: -0.42, radiusX: 0.18, radiusY: 0.24, depths: [0.003, -0.037] },
      faceSide: { x: 0.65, y: -0.4, radiusX: 0.22, radiusY: 0.45, depths: [0.04, 0.04] },
      lips: { x: 0, y: -0.7, radiusX: 0.32, radiusY: 0.18, depths: [0.025, -0.025] },
      chin: { x: 0, y: -1.05, radiusX: 0.3, radiusY: 0.18, depths: [-0.03, -0.02] },
    },
  },

  /** The shares of the layout's points that the masks of a person's face cover. */
  minMaskCoverage: { person: 0.7, faceSkin: 0.2 },

  /** Rays in view space that measure a silhouette. */
  rays: { count: 48, earRayCount: 6, step: 0.0125, maxRadius: 2, maxGap: 0.06 },

  skull: {
    /** Distance from the origin within which nothing moves. */
    fixedRadius: 0.45,
    offsetRange: [-0.2, 0.12],
    minHairThickness: 0.03,
    turnedWidthShare: 0.2,
    /** In rays. */
    smoothingRadius: 6,
    /** Over Y: the outlines decide the shape up to the brows. */
    heightRamp: [0, 0.85],
    /** Narrowing starts lower, since temples outside the silhouette would show beside the hair. */
    narrowingRamp: [0, 0.35],
  },

  ears: {
    searchRangeY: [-0.78, 0.25],
    /** How far an ear stands out from the face's silhouette. */
    widthRange: [0.1, 0.24],
    typicalWidth: 0.15,
    hiddenWidth: 0.12,
    /** Distance along Z from an ear's root to its rim. */
    rimDepth: 0.2,
    /** The lobe moves outwards by this share of the width, over the height above the ear's centre. */
    lobeRatio: 0.26,
    lobeRamp: [0.15, -0.1],
    maxShift: 0.14,
    heightRange: [0.57, 0.7],
    /** The lobe and the top of the helix are too close to the head to be measured. */
    unmeasuredHeight: 0.04,
    /** The segmentation misses this much of the helix. */
    unmeasuredWidth: 0.02,
    /** Beyond this yaw, the face hides the far ear. */
    maxFarYaw: 9,
    growthRange: [0, 0.2],
    /** Skin beside the contour is an ear where it is this wide, over at least this height. */
    minRowWidth: 0.03,
    minVisibleHeight: 0.2,
    /** The rim is at least this share of the ear's greatest width from the head. */
    minRimRatio: 0.35,
    /** A turn shows this much more of the cheek before the near ear, per sine of the yaw. */
    cheekDepth: 0.12,
    /** The mesh's rim takes its texels from this far inside the photographed one. */
    rimInset: 0.03,
    rootZ: 0.08,
    /** An ear moves forward by this share of its width, since it then stands out from the cheek. */
    advancePerWidth: 0.3,
    /** The ear's root slopes inwards towards the lobe by this much per unit of height. */
    rootSlope: 0.15,
    /** The ellipse of skin that moves with an ear. */
    influence: { radiusY: 0.75, radiusZ: 0.45, distanceRamp: [1, 0.4], sideRamp: [0.3, 0.55] },
  },

  /** The mandible's edge from the side: its angle, the normals of its two borders, and their fillet. */
  jawline: {
    angleY: -0.8,
    angleZ: 0.2,
    baseNormal: { y: -0.89, z: -0.45 },
    ramusNormal: { y: -0.3, z: -0.95 },
    rounding: 0.12,
  },

  beard: {
    /** The point from which the beard's outline is measured and towards which it is scaled. */
    center: { x: 0, y: -0.45, z: 0.55 },
    /** Positions along and across the lines from the lip to the chin and down the cheeks. */
    samples: {
      ratios: [0.5, 0.6, 0.7, 0.8, 0.9],
      edgeRatios: [0.76, 0.84, 0.92, 1, 1.08],
      rayRatios: [0.1, 0.25, 0.4, 0.55, 0.7, 0.85],
      offsets: [-0.12, -0.08, -0.04, 0, 0.04, 0.08, 0.12],
    },
    maxSideRatio: 2,
    /** The outline stays inside the superellipse of this exponent through its sides and its end. */
    maxSquareness: 2.2,
    maxLength: { side: 0.16, chin: 0.95 },
    /** Over a ray's Y direction: higher rays meet the ears. */
    heightRamp: [0.15, -0.3],
    /** Over the distance from `center`, relative to the jaw's: the lips stay where they are. */
    radiusRamp: [0.62, 1],
    /** Over Z: the underside tapers towards the throat, and the sides towards the ears. */
    depthRamp: [0.05, 0.4],
    undersideRamp: [0.15, 0.52],
    /** Forward growth per unit of length, and its limit. */
    advancePerLength: 0.3,
    maxAdvance: 0.09,
    /** Over the chin's luma relative to the cheeks', its contrast, and its excess over theirs. */
    darknessRamp: [0.64, 0.46],
    contrastRamp: [0.08, 0.12],
    excessContrastRamp: [0.02, 0.06],
    /** Over the chin's contrast relative to the cheeks': a dark chin with less is in shadow. */
    shadowContrastRamp: [0.8, 1],
  },
} as const;
