import type { Rgb } from '../../../types/model';

// Lengths are in head space units (decimetres) and angles are in radians.

export const BODY_FIT = {
  /** The point about which the body rolls: the base of the neck. */
  pivotY: -1.3,
  /** The depth of the shoulders' outline, which a turn of the body does not move. */
  outlineZ: -0.2,
  /** An average neck's radius per half-width of the face, and the range of a measured one. */
  neckRatio: { typical: 0.7, min: 0.68, max: 0.82 },
  minNeckRadius: 0.4,
  /** Over the distance from the jaw's edge, Y and Z: the skin behind the jaw that is cylindrical too. */
  upperNeck: {
    jawRamp: [0, 0.25],
    heightRamp: [-0.48, -0.95],
    depthRamp: [0.35, 0.05],
    napeRamp: [-0.9, -0.4],
  },
  /** Heights in the photo at which the neck is measured, from the pivot. */
  neckScanYs: [0.4, 0.35, 0.3, 0.25, 0.2, 0.15, 0.1],
  faceHalfWidthRange: [0.6, 0.82],
  scanStep: 0.02,
  /** The grid, about the pivot, on which the masks are compared with the shoulder line. */
  samples: {
    spacing: 0.12,
    maxX: 3,
    minY: -1.3,
    maxY: 1.1,
    neckRamp: [0.55, 1.1],
    edgeWidth: 0.25,
  },
  /** Standard deviations of the unknowns among everyday portraits. */
  deviations: { offsetX: 0.1, roll: 0.16, widthScale: 0.16, lift: 0.45, armLift: 0.12 },
  /** Shoulders that the photo does not show have this `widthScale` per unit of the neck's radius. */
  widthPerNeckRadius: 1.75,
  /** The mismatched area that one standard deviation costs. */
  priorWeight: 0.04,
  /** Shoulders above this belong to a leaning body, whose chest is no higher for it. */
  photoLiftRange: [-0.25, 0.45],
  searchSteps: [0.7, 0.4, 0.15],
  /** The portrait stands upright, so it takes only this much of a photographed posture. */
  postureLimits: { widthScale: [0.82, 1], lift: [-0.1, 0.15], armLift: [-0.08, 0.08] },
  /** The lowest skin of a neckline lies this far in front of `outlineZ`. */
  necklineDepth: 0.75,
  necklineHeight: 0.15,
  maxNecklineDrop: 1.5,
  maxYawSine: 0.55,
  /** A body typically turns by this share of the head's yaw. */
  headYawShare: 0.5,
  collar: {
    sampleCount: 7,
    maxHeight: 0.5,
    /** The least height if cloth reaches the chin, which hides the collar. */
    hiddenHeight: 0.15,
    /** Skin at these heights from the neck's base rules out a hidden collar. */
    skinProbes: [0, -0.1, -0.2],
    /** Cloth that just reaches the neck still has a hem of this height. */
    hemHeight: 0.05,
    /** An open collar is at most this much higher at the sides, and this thick per unit of height. */
    maxRise: 0.2,
    thicknessRatio: 0.75,
    /** Raised shoulders already lift its sides, and take this share of their lift from `maxRise`. */
    riseLossPerLift: 0.6,
    /** No collar rises above the earlobes. */
    maxY: -0.66,
    /** The side of a collar is searched this far outside the neck. */
    sideOffset: 0.08,
    /** The thickness is measured at this share of the height. */
    thicknessHeightShare: 0.9,
    thickness: { min: 0.04, max: 0.3 },
  },
} as const;

export const CLOTHES = {
  /** The square of body view space that the maps cover. */
  map: { size: 128, cellSize: 0.05, left: -3.2, top: 0.4 },
  /** A neighbourhood with a lower share of known cells is not painted from the photo. */
  knownShare: { min: 0.72, full: 0.97 },
  /** Skin is a hand or an arm if this area of it has `coverHeight` of cloth above it. */
  limb: {
    minArea: 0.16,
    coverHeight: 0.25,
    minNeckDistance: 0.3,
    maxIslandArea: 0.1,
  },
  /** Accessories below this height are necklaces and badges. */
  maxAccessoryY: -1.45,
  /** With less visible cloth than this area, the person wears the plain T-shirt. */
  minClothArea: 0.04,
  tShirtColor: [46, 47, 52] as Rgb,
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
  /** Steepens the opening's blurred edge to about two texels. */
  necklineSharpness: 8,
  /** The main fabric is judged outside this distance from the midline, and a shirt inside it. */
  innerHalfWidth: 0.75,
  /** Weight of other cloth against the main fabric in the colour that is continued. */
  secondFabricWeight: 0.3,
  /** Cloth within `radius` cells of the crew neck is a collar, whose colour goes round the neck and `pointRowCount` rows down the chest. */
  collarZone: {
    radius: 2,
    shareRamp: [0.05, 0.35],
    minArea: 0.015,
    minShare: 0.2,
    minDistance: 0.35,
    edgeRamp: [0.6, 0.85],
    pointRowCount: 4,
  },
  /** In cells: the furthest that a collar's texture slides, the erosion of the cloth, and the length that gives way. */
  collarSlide: { maxDistance: 9, margin: 0.5, reach: 20 },
  /** A fabric in the skin's colour continues darker and greyer, within `reach` cells of the photo. */
  skinLike: { shade: 0.66, saturation: 0.6, reach: 2 },
  /** The photo fades out over `radius` cells, at these distances from the neck. */
  edgeFade: { radius: 5, shareRamp: [0.5, 0.95], sideRamp: [0.8, 1.3], heightRamp: [-2.1, -2.7] },
  /** Near the neck, cloth continues below its end as its last rows, stretched. The length follows the cloth's height; both are in cells. */
  runOut: { lengthRange: [3, 16], heightRamp: [5, 15], stretch: 5, smoothingRadius: 4 },
  /** Cosines between the normal and the camera over which the photo fades in. */
  facingRamp: [0.12, 0.42],
  /** From this yaw of the head, the body's far half mirrors the near one, unless the cloth has a print. */
  mirror: { minYaw: 0.22, maxPrintArea: 0.015 },
  /** Rows below the neck's base over which the back becomes clothed, and stops following the shoulders; its half-width in cells. */
  back: { clothedRows: [2, 5], wrapRows: [4, 12], halfWidth: 16 },
  /** The neck takes the torso's colours between these heights above its base. */
  neckBlendRange: [0.34, 0.05],
  /** Heights over which a neckline becomes a raised collar. */
  raisedCollarRange: [0.005, 0.048],
  /** Brightness of unseen neck skin relative to the face. */
  neckShade: 0.8,
  /** Its loss of brightness in the chin's shadow, over Y and X. `radius` is the reach of known skin in cells. */
  unseenSkin: {
    radius: 3,
    shareRamp: [0.3, 0],
    chinShadow: 0.17,
    yRamp: [-1.95, -1.25],
    xRamp: [0.5, 0.15],
  },
  /** Relative darkening of what the photo does not show. */
  shading: { hem: 0.14, lining: 0.55, collarFoot: 0.2, underChin: 0.25 },
} as const;

export const OPENING = {
  /** Radius in cells within which known cells vote on the neckline, against the crew neck. */
  voteRadius: 3,
  nearVoteWeight: 6,
  crewNeckWeight: 0.04,
  /** Limits of the line along which the picture cuts an opening; `maxGap` is in cells. */
  minWidth: 0.12,
  maxHalfWidth: 1,
  maxGap: 4,
  maxSlope: 0.4,
  /** Depth per half-width of the curve that closes a cut neckline. */
  roundingRatio: 0.5,
  /** An inner garment has at most this height of the main fabric above it. */
  maxFabricHeight: 0.45,
  /** Below a cut, a shirt under a jacket narrows by this much on each side per unit. */
  lapelSlope: 0.21,
  wedge: {
    /** A cut less far below the shoulders runs through a collar, and a narrower one through a print. */
    minDrop: 0.4,
    minHalfWidth: 0.2,
    /** In cells: half a tie, and how far the wedge reaches up under the photo. */
    tieHalfWidth: 2.7,
    blendHeight: 3,
    /** Cells above the cut that give the colours. */
    sampleHeight: 10,
    /** The middle part of the cut, which has no lapels or straps. */
    innerWidthRatio: 0.7,
    /** The shadow of the lapels: its relative darkening and its width in cells. */
    lapelShadow: { strength: 0.28, width: 4 },
  },
} as const;

export const FABRIC = {
  /** Pixels per side of the repeating tile; a power of two. */
  tileSize: { plain: 128, patterned: 256 },
  pixelsPerUnit: 150,
  /** Pixels between patches, tried in order until the photo has `minPatchCount` clean ones. */
  patchSteps: [64, 32, 16],
  overlapRatio: 0.25,
  minFabricShare: 0.97,
  minPatchCount: 10,
  maxPatchCount: 48,
  /** Patches above this quantile of contrast hold lettering, seams and folds. */
  contrastQuantile: { plain: 0.35, patterned: 0.85 },
  /** A fabric is patterned if its calm patches have this median contrast in sRGB levels and it is this large. */
  pattern: { minContrast: 22, minArea: 0.8, minClothShare: 0.55 },
  /** A plain fabric keeps its weave: detail within `radius` pixels, up to `limit` times its median. */
  weave: { radius: 2, limit: 1.8, maxContrast: 7 },
  /** Amplitude in sRGB levels of the grain of a fabric that the photo does not show. */
  grain: 7,
} as const;
