import { APPEARANCE_PARAMETERS } from './parameters/appearance';
import { GEOMETRY_PARAMETERS } from './parameters/geometry';
import { RECOGNITION_PARAMETERS } from './parameters/recognition';

/**
 * Lengths and heights are in head space units (decimetres), areas in their squares, angles in
 * radians and radii of filters in cells of the view grid. Rows are those of the head chart. A ramp
 * is the two edges of a smooth step.
 */
export const HAIR = {
  browY: 0.25,
  /** The face lies in front of this plane. */
  faceMinZ: 0.25,
  /** Height of the shortest hair above the skin. */
  skinClearance: 0.02,
  /** Yaw over which the far side changes from its own outline to the near side's mirror image. */
  mirrorYawRamp: [0.12, 0.35],
  /** Distances from the middle of the head over which it does, and their increase at the fringe. */
  symmetry: {
    xRamp: [0.15, 0.5],
    /** Beside the throat, the far side shows hair that hangs behind the neck. */
    throat: { xRamp: [0, 0.06], topRamp: [-0.7, -0.9], bottomRamp: [-2, -1.7] },
    fringeOffset: 0.35,
    /** Over `fringeYawRamp`, this offset gives way to the fringe's. */
    strongTurnOffset: -0.3,
    fringeYawRamp: [0.52, 0.4],
    fringeYRamp: [0.3, 0.8],
    fringeZRamp: [0, 0.5],
    /** The far side's hair beside the head over the near side's plus `minArea`, and the yaw up to which that counts. */
    fullerSide: { yRange: [-1.3, 0.2], minArea: 0.1, ratioRamp: [1, 1.3], yawRamp: [0.5, 0.42] },
    shoulderYawRamp: [0.45, 0.35],
  },
  /** An ear is covered if this many times more of it lies under the cover than is exposed. */
  coveredEarRatio: 2,

  /** Heights over which hair changes from following the head to following the body in the photo. */
  bodyYRamp: [-1, -2],
  /** Heights above the lower edge of headwear over which hair changes to cloth. */
  clothEdgeRamp: [-0.03, 0.03],

  ...RECOGNITION_PARAMETERS,
  ...GEOMETRY_PARAMETERS,
  ...APPEARANCE_PARAMETERS,
} as const;
