/** Lengths are in head space units (decimetres), and colour distances in sRGB levels. */
export const EYEWEAR = {
  /** The frame's front stands this far before the bridge of the nose, and curves back by `wrap`·X². */
  front: { clearance: 0.07, wrap: 0.2 },
  /** The rays that cross a rim start here, relative to the left eye. */
  lensOffset: { x: 0.02, y: -0.04 },
  rayCount: 48,
  /** Rays are shortened by this factor along Y, so that a typical lens is a circle among them. */
  lensAspect: 0.75,
  radii: { min: 0.13, step: 0.004, count: 84 },
  /** Steps to either side at which a ridge is compared with its surroundings: wire and plastic. */
  ridgeOffsets: [3, 8],
  ridgeContrast: 70,
  /** Cost per squared step by which the rim's radius changes from one ray to the next. */
  smoothness: 0.003,
  maxJump: 9,
  harmonicCount: 9,
  dentIterationCount: 12,
  /** A frame is lifted if the accessory mask exceeds `minMask` on this share of one rim. */
  detection: { minMask: 0.08, minShare: 0.7, minBridgeMask: 0.1 },
  halfWidth: { min: 0.008, max: 0.03 },
  /** From this yaw in radians, only the near lens is trusted. */
  maxFrontalYaw: 0.12,
  /** Heights between which the bridge is searched. */
  bridgeYRange: [-0.08, 0.16],
  /** A bridge is this many times as thick as the top of the rim. */
  bridgeRatio: 1.5,
  /** A round bar looks thinner than the flat one in the photo. */
  widthGain: 1.3,
  /** The hinge's height between the rim's lowest and highest points. */
  hingeHeightRatio: 0.78,
  /** A lens is dark if the accessory mask covers it this much. */
  minDarkLensMask: 0.5,
  removal: {
    /** The square around the eyes that is repainted, and its cells per side. */
    side: 2.1,
    size: 256,
    margin: 0.009,
    /** Outside the lenses, pads, hinges and temples are removed where the mask exceeds this. */
    maskRamp: [0.12, 0.3],
  },
  /** A frame that stays on the skin stills it within this band, over this range of the mask. */
  pinning: { minY: -0.4, maxY: 0.22, minZ: 0.5, radius: 0.012, maskRamp: [0.06, 0.2] },
} as const;
