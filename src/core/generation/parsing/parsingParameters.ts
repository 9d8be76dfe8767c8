/** Lengths are in mask cells unless stated; a centred face is about 110 cells wide. */
export const PARSING = {
  /** Side of the model's window on the head, in sides of the portrait frame. */
  headWindowSize: 0.56,
  /** A picture whose bounding square is smaller, in sides of the frame, needs no second window. */
  maxSingleWindowSize: 0.7,
  /** Width over which the head's window fades into the wide one, in sides of that window. */
  windowFeather: 0.12,
  /** A darker picture is brought towards this mean luma for the model. */
  shadowLift: { meanLuma: 90, minGamma: 0.55 },
  /** Multiplies the logits. The model's probabilities stay near 0.9 inside a class. */
  logitGain: 1.6,
  filterRadius: 3,
  /** Variance of colours in [0, 1]. */
  filterEpsilon: 0.0008,
  /** Erosion that separates two faces that touch. */
  faceErosionRadius: 9,
  /** Standard deviation of the prior for the subject's distance from the frame's centre. */
  subjectDeviation: 60,
  /** Smallest face of another person, as a ratio of the subject's face area. */
  minBystanderAreaRatio: 0.08,
  /** Largest offset between parts of one face that spectacles or a mask divide. */
  maxFacePartOffset: { column: 50, row: 130 },
  /** Hair is wholly the subject's if this much of its border with faces is with the subject's. */
  minHairContactRatio: 0.65,
  /** Distance from the subject within which translucent hair is kept. */
  wispRadius: 5,
  hands: {
    /** The detector's window, in sides of the frame. */
    window: { centerX: 0.5, centerY: 0.6, size: 0.78 },
    maxCount: 3,
    /** The landmark model rates a hand over 0.9, and the detector's false finds under 0.65. */
    minPresence: 0.8,
    /** In lengths of the palm. */
    radii: { bone: 0.1, finger: 0.19, palm: 0.3, forearm: 0.5 },
    forearmLength: 2,
    heldMargin: 0.15,
    feather: 2,
  },
  /** The fill of crops that were stored without their source picture. */
  paddingColor: [217, 217, 220],
  /** Sum over the channels, in 8-bit levels. */
  paddingTolerance: 5,
  minPaddingCellCount: 150,
} as const;
