/** Angles are in degrees and lengths in head space units. */
export const CAMERA = {
  maxYaw: 45,
  /** The far contour lies on the cheek, which makes the outlines understate the yaw. */
  yawGain: 1.05,
  maxPitch: 25,
  /** The landmarks' mean pitch among level heads. Its deviation is 4°, so less is ignored. */
  levelPitch: 1.3,
  pitchRamp: [3, 14],
  /** Share of its distance to the chin's plane by which a hidden contour point moves forward. */
  contourAdvance: { perSineOfYaw: 0.7, nearCamera: 0.55, perspectiveRamp: [0, 0.06] },
  iterationCount: 5,
  /** Bounds the magnification of a degenerate layout, in photo widths per unit. */
  minScale: 0.05,
  /** A camera 22 cm from the eyes. */
  maxPerspective: 0.32,
  /** From afar, hardly any head is narrower than this with its ears, relative to its features. */
  minHeadWidth: 1.5,
  /** The distance from the plane of the ears to that of the features. */
  featureDepth: 0.8,
  /** The heights at which the head's width is measured. */
  widthRows: [-0.2, -0.1, 0, 0.1, 0.2, 0.3, 0.4],
  /** Over the yaw: a turned head's width is no measure of distance. */
  frontalRamp: [15, 8],
} as const;
