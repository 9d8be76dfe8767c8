/** Angles are in degrees and lengths in head space units. */
export const CAMERA = {
  maxYaw: 45,
  /** Over the apparent yaw: a smaller one counts as the face's own asymmetry. */
  yawRamp: [6, 12.5],
  maxPitch: 25,
  /** The landmarks' mean pitch among level heads, and the deviation that is a trait of the face. */
  levelPitch: 1.3,
  pitchTolerance: 10,
  /** The eyelids and nostrils keep the photo's viewpoint, and look distorted after a full correction. */
  pitchGain: 0.7,
  /** The vertices that can form the silhouette beside a point of the contour. */
  silhouette: { maxFacing: 0.4, halfWidth: 0.05 },
  /** On the near side the outline follows the jaw's edge, which is further back by this times the sine of the yaw. */
  nearJawline: { depth: 0.17, heightRamp: [0.2, -0.8] },
  iterationCount: 4,
  /** Bounds the magnification of a degenerate layout, in photo widths per unit. */
  minScale: 0.05,
  /** A camera 22 cm from the eyes. */
  maxPerspective: 0.32,
  /** A camera 1.25 m away, which is the distance of an ordinary portrait. */
  perspectiveTolerance: 0.08,
  /** From afar, hardly any head is narrower than this with its ears, relative to its features. */
  minHeadWidth: 1.47,
  /** The distance from the plane of the ears to that of the features. */
  featureDepth: 0.72,
  /** The heights at which the head's width is measured. */
  widthRows: [-0.2, -0.1, 0, 0.1, 0.2, 0.3, 0.4],
  /** Over the yaw: a turned head's width is no measure of distance. */
  frontalRamp: [15, 8],
} as const;
