/**
 * Positions and lengths are in head space units on the generic head, radii are in cells of the grid
 * that they blur, and a ramp is the argument of `applyRamp`. The values were chosen by comparing
 * renders with photos.
 */
export const SKIN = {
  /** Ellipses on the front of the face, mirrored about X = 0. */
  regions: {
    eye: { x: 0.32, y: 0.01, radiusX: 0.21, radiusY: 0.115 },
    brow: { x: 0.36, y: 0.19, radiusX: 0.29, radiusY: 0.12 },
    nose: { x: 0, y: -0.25, radiusX: 0.28, radiusY: 0.38 },
    nostrils: { x: 0, y: -0.42, radiusX: 0.2, radiusY: 0.09 },
    mouth: { x: 0, y: -0.68, radiusX: 0.33, radiusY: 0.16 },
    lips: { x: 0, y: -0.685, radiusX: 0.24, radiusY: 0.1 },
  },
  /** Over the distance from a region's centre, in radii, and over Z. */
  regionEdgeRamp: [1.2, 0.9],
  regionDepthRamp: [0.5, 0.65],
  /** Over Y: the skin above brows and spectacles. */
  foreheadRamp: [0.28, 0.36],
  /** Over the distance from the jaw's edge and over Y: the skin that has the neck's colour. */
  neck: { jawRamp: [-0.1, 0.2], heightRamp: [-0.4, -0.95] },

  /** The skin around an ear, onto which a misaligned photo would put a second ear. */
  earSurround: { y: -0.24, radiusY: 0.48, radiusZ: 0.37, sideRamp: [0.4, 0.5] },

  ears: {
    /** The photo's share of the atlas where an ear faces the camera. */
    photoWeight: 0.7,
    gainRange: [0.3, 1.5],
    maskRamp: [0.5, 0.9],
    /** Over the yaw in degrees: the cheek hides the far ear, and the near one shows its side. */
    farSideRamp: [6, 2],
    frontalRamp: [28, 14],
    /** The frontal shade of an ear that the photo does not show, and the exponent of its occlusion. */
    typicalGain: 0.88,
    occlusion: 0.5,
  },

  /** Where a beard can grow: under the cheekbone, before the ear and above the throat. */
  beardZone: {
    /** Over Y less the sideburn's rise, which follows `sideburnRamp` over Z. */
    topRamp: [-0.15, -0.4],
    sideburnRise: 0.35,
    sideburnRamp: [0.55, 0.25],
    /** Over Z plus `sideburnSlope` times Y: the strip before the ear that joins a beard to the hair. */
    sideburnFrontRamp: [0.42, 0.22],
    sideburnSlope: 0.15,
    /** Over Z plus `backSlope` times the depth below the earlobe at `lobeY`. */
    backRamp: [-0.06, 0.24],
    backSlope: -0.25,
    lobeY: -0.55,
    /** Over the share of a vertex that follows the torso. */
    throatRamp: [0.55, 0.15],
  },

  mask: {
    /** Each of these ramps is over the share of its class within one of the radii. */
    nearRadius: 2,
    shadowRadius: 5,
    erosionRamp: [0.62, 0.95],
    edgeRamp: [0.98, 0.8],
    occluderRamp: [0.02, 0.42],
    shadowRamp: [0, 0.2],
    hairlineRamp: [0.1, 0.2],
    accessoryRamp: [0.008, 0.02],
    featherRamp: [0.2, 1],
    /** Over the luma relative to that of the skin nearby: darker pixels belong to the accessory. */
    darknessRamp: [0.7, 0.45],
    mirrorDarknessRamp: [0.3, 0.12],
    darkDilation: 3,
    /** The rectangle before the eyes in which a frame that was not lifted stays on the face. */
    spectacleCorners: [
      [-0.62, -0.36, 0.9],
      [0.62, -0.36, 0.9],
      [0.62, 0.26, 0.9],
      [-0.62, 0.26, 0.9],
    ],
    /** Over the accessory mask, which is faint on a thin boom or cable before the cheek. */
    wireRamp: [0.05, 0.16],
    /** With this share of the lower face under an accessory or cloth, the covering stays on. */
    minCoveredRatio: 0.55,
    /** Body skin further than this from the neck's axis and above `minY` is a hand. */
    hand: { minX: 0.75, minY: -1.1, areaRamp: [0.02, 0.06] },
  },

  /** Over the cosine between the normal and the camera's direction. */
  facing: {
    skinRamp: [0.22, 0.55],
    beardRamp: [0.18, 0.5],
    visibleRamp: [0, 0.2],
    rimRamp: [0.75, 0.4],
    /** Added to `rimRamp` on the neck, where the jaw's shadow would become a streak. */
    neckRimOffset: 0.3,
    /** Over the amount by which the mirror image faces the camera more. */
    mirrorRamp: [0.25, 0.45],
    /** The mirror image replaces only skin that is itself seen this obliquely. */
    obliqueRamp: [0.7, 0.5],
    blurRadius: 2,
    /** A vertex further than this behind the nearest surface is hidden. */
    depthTolerance: 0.1,
    /** Over the visible share within `radius`, and over the distance from the atlas's middle in half-widths. */
    jawMargin: { radius: 1, shareRamp: [1, 0.75], sideRamp: [0.15, 0.35] },
  },

  fill: {
    blurRadius: 2,
    smoothingRadius: 4,
    /** The photo's colours fade to the skin tone over this radius. */
    reachRadius: 12,
    /** The chin's shadow on the throat must not spread around the neck. */
    neckReachRadius: 4,
    /** The share of the neck's own tone against the face's, where the photo does not show it. */
    neckToneWeight: 0.5,
    reachRamp: [0, 0.3],
    toneQuantiles: [0.3, 0.8],
    /** Weight of a sample from the other side of the head. */
    mirrorWeight: 0.12,
    /** Standard deviations of the luma, relative to its mean. */
    skinContrastRange: [0.021, 0.04],
    /** A beard's locks are coarser than the patches in which contrast is measured. */
    beardContrastGain: 1.4,
    maxBeardContrast: 0.32,
    /** A cell is beard by its luma relative to the skin's, or by its contrast. */
    beardDarknessRamp: [0.75, 0.5],
    beardContrastRamp: [0.04, 0.09],
    /** Over the beard's weight at the mirrored cell, relative to that at the cell. */
    bareMirrorRamp: [0.25, 0.7],
    /** Contrast that is added across the beard's edge, per unit of its difference from the skin. */
    beardEdgeContrast: 0.22,
    stubbleOpacity: 0.55,
    /** Over the log ratio of the beard's luma to the skin's. */
    beardOpacityRamp: [0.4, 0.85],
    beardEdgeRamp: [0.1, 0.8],
    /** Ears and lips get these multiples of the skin's own redness, so a monochrome photo stays so. */
    saturation: { perShade: 0.5, ear: 0.1, lips: 0.5 },
    redTint: [0.9, -0.8, -1],
    maxRedness: 0.4,
    lipShade: 0.8,
  },

  /** The light that is drawn where the photo shows nothing. */
  shading: {
    /** Exponents of the ambient occlusion; an ear gets the rest of its own per vertex. */
    occlusion: 0.85,
    earOcclusion: 0.7,
    earGain: 1.04,
    topLight: 0.06,
    /** The sides get less of the frontal light, over the normal's Z. */
    sideShade: 0.94,
    sideRamp: [0.65, 0.1],
    earTopLight: 0.14,
    closedEyelid: 0.8,
    /** Outlines the jaw. The ramps are over the distance from its edge, over Z and over Y. */
    jawShadow: {
      strength: 0.2,
      edgeRamp: [-0.04, 0.08],
      fadeRamp: [0.5, 0.05],
      depthRamp: [-0.3, 0.3],
      heightRamp: [-0.3, -0.5],
    },
    /** The chin's shadow on the neck, over Z. */
    throatShadow: { strength: 0.16, depthRamp: [-0.3, 0.4] },
    /** The hollow under the cheekbone. */
    cheekHollow: { y: -0.5, z: 0.48, radius: 0.17, strength: 0.04 },
  },

  /** A detail tile has the photo's scale on the side of the head. */
  detail: {
    columnsPerRadian: 220,
    rowsPerTexel: 0.75,
    patchSize: 32,
    minFacing: 0.55,
    maxDeviation: 2.2,
  },

  brows: {
    /** Over the photo's mean weight along a brow. */
    hiddenRamp: [0.8, 0.5],
    hairCount: 650,
    /** In texels. */
    halfHeight: 12,
    hairLength: 16,
    opacity: 0.26,
    maxLumaRatio: 0.45,
  },

  /** Natural logarithms of ratios to the skin tone. Within the tolerances they are the skin's own, or mild shading. */
  sideLight: {
    radius: 6,
    lumaTolerance: 0.25,
    lumaStrength: 0.45,
    chromaTolerance: 0.06,
    chromaStrength: 0.9,
    gainRange: [0.55, 1.4],
  },
  edgeLight: {
    gainRange: [0.35, 2.6],
    maxRestoredGain: 1.9,
    /** Over the share of a vertex that follows the torso, which has no shades. */
    torsoRamp: [0.95, 0.5],
    /** Over the share of visible skin within `reachRadius`. */
    reachRadius: 5,
    /** The frontal view foreshortens the whole temple, which takes the shade of its front edge. */
    frontalReachRadius: 14,
    reachRamp: [0, 0.1],
    /** The shade of edge-on skin where the photo gives no measurement, over the normal's Z. */
    typicalShade: 0.8,
    normalRamp: [0.6, 0.05],
    /** Over the amount by which skin faces the photo's camera more than the frontal view's. */
    unseen: { minGain: 0.72, facingRamp: [0, -0.03] },
    /** The same for the nose, over the photo's yaw in radians. */
    turnedNose: { normalRamp: [0.95, 0.25], yawRamp: [0.25, 0.7] },
    /** Over the blue gain: light near the hair that is no shadow holds in the frontal view only. */
    shadowRamp: [1, 0.9],
    /** Over the normal's Z: on the temple, the photographed shadow would stretch into a stain. */
    shadowNormalRamp: [0.3, 0.8],
  },
} as const;
