import type { Rgb } from '../../../types/model';

// Lengths are in head space units (decimetres) and angles are in radians.

export const BODY_FIT = {
  /** The point about which the body rolls: the base of the neck. */
  pivotY: -1.3,
  /** The depth of the shoulders' outline, which a turn of the body does not move. */
  outlineZ: -0.2,
  /** An average neck's radius per half-width of the face, and the range of a measured one. */
  neckRatio: { typical: 0.73, min: 0.68, max: 0.87 },
  /** Heights in the photo at which the neck is measured, from the pivot. */
  neckScanYs: [0.4, 0.35, 0.3, 0.25, 0.2, 0.15, 0.1],
  faceHalfWidthRange: [0.6, 0.82],
  scanStep: 0.02,
  /** Distances on both sides of the shoulder line at which the masks are compared with it. */
  outlineProbes: [0.04, 0.12, 0.25, 0.45],
  /** Standard deviations of the unknowns among everyday portraits. */
  deviations: { offsetX: 0.14, roll: 0.2, widthScale: 0.2, lift: 0.3, armLift: 0.12 },
  /** Mismatched probes that one standard deviation costs. */
  priorWeight: 1,
  searchSteps: [1, 0.4, 0.15],
  /** The portrait stands upright, so it takes only this much of a photographed posture. */
  postureLimits: { widthScale: [0.84, 1.06], lift: [-0.1, 0.2], armLift: [-0.08, 0.08] },
  /** The lowest skin of a neckline lies this far in front of `outlineZ`. */
  necklineDepth: 0.62,
  necklineHeight: 0.15,
  maxNecklineDrop: 1.5,
  maxYawSine: 0.55,
  collar: {
    sampleCount: 7,
    maxHeight: 0.5,
    /** No collar rises above the earlobes. */
    maxY: -0.66,
    /** The side of a collar is searched this far outside the neck. */
    sideOffset: 0.08,
    /** The thickness is measured at this share of the height. */
    thicknessHeightShare: 0.7,
    thickness: { min: 0.05, max: 0.3 },
  },
} as const;

export const CLOTHES = {
  /** The square of body view space that the maps cover. */
  map: { size: 128, cellSize: 0.05, left: -3.2, top: 0.4 },
  /** A neighbourhood with a lower share of known cells is not painted from the photo. */
  knownShare: { min: 0.72, full: 0.97 },
  /** Skin is a hand or an arm if this area of it has `coverHeight` of cloth above it. */
  limb: { minArea: 0.16, coverHeight: 0.25, minNeckDistance: 0.3 },
  /** Accessories below this height are necklaces and badges. */
  maxAccessoryY: -1.55,
  /** With less visible cloth than this area, the person wears the plain T-shirt. */
  minClothArea: 0.12,
  tShirtColor: [62, 72, 96] as Rgb,
  /** The T-shirt's neckline: its distance from the side of the neck and its drop at the throat. */
  crewNeck: { margin: 0.1, drop: 0.2 },
  /** Colours within this `measureColorDistance` are one fabric. */
  fabricTolerance: 0.3,
  /** `blackLevel` is added to the sum of the sRGB channels, so that noise in black is no difference. */
  colorDistance: { blackLevel: 90, hueWeight: 1.2 },
  colorSampleCount: 150,
  /** Radius in cells of the blur that removes a pattern from a fabric. */
  patternRadius: 4,
  /** A local colour gives way to the main one within twice this many cells of the known ones. */
  colorReach: 8,
  /** The share of known cells within `colorReach` from which the local colour alone counts. */
  fullProximity: 0.25,
  /** Radii in cells within which known cells vote on the neckline, against the crew neck. */
  necklineVote: { radii: [1, 4], crewNeckWeight: 0.08 },
  /** Steepens the opening's blurred edge to about two texels. */
  necklineSharpness: 8,
  /** The main fabric is judged outside this distance from the midline, and a shirt inside it. */
  innerHalfWidth: 0.75,
  /** Where the photo ends, a shirt under a jacket narrows by this much on each side per unit. */
  lapelSlope: 0.2,
  minInnerWidth: 0.25,
  /** Cosines between the normal and the camera over which the photo fades in. */
  facing: { min: 0.12, full: 0.42 },
  /** The neck takes the torso's colours between these heights above its base. */
  neckBlendRange: [0.34, 0.05],
  /** Heights over which a neckline becomes a raised collar. */
  raisedCollarRange: [0.03, 0.12],
  /** Brightness of unseen neck skin relative to the face. */
  neckShade: 0.84,
  /** Relative darkening of continued fabric. */
  shading: {
    side: 0.14,
    underside: 0.5,
    armCrease: 0.3,
    folds: 0.05,
    hem: 0.14,
    lining: 0.55,
    collarFoot: 0.18,
  },
} as const;

export const FABRIC = {
  /** Pixels per side of the repeating tile; a power of two. */
  tileSize: 256,
  pixelsPerUnit: 150,
  /** Pixels between patches, tried in order until the photo has `minPatchCount` clean ones. */
  patchSteps: [64, 32, 16],
  overlapRatio: 0.25,
  minFabricShare: 0.97,
  minPatchCount: 10,
  maxPatchCount: 48,
  /** Patches of higher contrast hold lettering, seams and folds, unless the fabric is patterned. */
  contrastQuantile: { plain: 0.3, patterned: 0.85 },
  /** RMS contrast in sRGB levels from which even the calmest patches count as a pattern. */
  patternContrast: 14,
  /** Amplitude in sRGB levels of the grain of a fabric that the photo does not show. */
  grain: 5,
} as const;
