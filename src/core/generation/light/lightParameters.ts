/**
 * Lumas are sRGB values in [0, 255]. Redness is ln(R/G) and yellowness is ln(G/B). The ranges are
 * those of studio portraits from the lightest to the darkest skin, with a margin.
 */
export const LIGHT = {
  samplesPerSide: 24,
  /** In head space units. */
  cheekBelowEyelid: 0.08,
  /** Share of the cheeks that must be bare for them to give the skin tone. */
  minSkinRatio: 0.15,
  /** The luma quantiles between which each colour is averaged. */
  quantiles: {
    skin: [0.35, 0.85],
    brow: [0.05, 0.4],
    sclera: [0.85, 0.97],
    highlight: [0.97, 1],
    black: [0, 0.03],
    pictureWhite: [0.9, 0.995],
  },

  cast: {
    skinRedness: [0.19, 0.52],
    skinYellownessPerRedness: [0.18, 0.85],
    scleraRedness: [0.02, 0.3],
    scleraYellowness: [0, 0.14],
    /** Over the sclera's luma relative to the skin's: a darker one is an eyelid or a shadow. */
    scleraVisibilityRamp: [0.5, 0.6],
    /** How far the skin's evidence counts beyond the sclera's, which face paint does not colour. */
    maxUnconfirmed: 0.1,
    /** Over the skin's saturation: a monochrome photo stays so. */
    colorRamp: [0.03, 0.08],
  },

  exposure: {
    /** Luma of the sclera and the highlights in a well-exposed photo. */
    whiteLuma: 150,
    /** A sclera in shadow counts as at least this share of the highlights. */
    whitePerHighlight: 0.7,
    /** Over the gain: a small shortfall is left as it is. */
    gainRamp: [1.12, 1.35],
    /** Over the luma of the picture's brightest tenth: a picture with true whites is well exposed. */
    darkPictureRamp: [210, 180],
    maxGain: 2.6,
  },

  /** Luma of pupils and the darkest shadows in a clear photo, and the most that haze adds to it. */
  haze: {
    maxBlackLuma: 22,
    maxLuma: 50,
    /** Removing more than this share of the skin's weakest channel would oversaturate it. */
    maxSkinShare: 0.33,
    /** Over the luma of the darkest shadows: a matte look is kept. */
    blackRamp: [30, 56],
  },

  balance: {
    /** Cells per side of the gain fields, which span the portrait frame. */
    gridSize: 128,
    blurRadius: 4,
    /** In cells: how far the gains reach beyond the face, over the ears and the hair. */
    reachRadius: 6,
    reachRamp: [0, 0.15],
    minFacing: 0.25,
    /** Over the mean log ratio of the two sides. Less is natural shading, and is kept. */
    imbalanceRamp: [0.28, 0.55],
    maxStrength: 0.6,
    gainRange: [0.85, 1.3],
  },

  /** Brightened values above this one are compressed instead of clipped. */
  shoulderValue: 215,
} as const;
