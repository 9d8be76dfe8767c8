import type { Rgb } from '../../../types/model';
import { lerp, smoothstep } from '../../math';
import type { FaceShape } from '../shape/faceShape';
import { blurField } from '../../raster/blur';

import { computeLuma, computeTrimmedMean, type RgbaImage } from '../../raster/image';
import { createFaceRegions, type FaceRegions } from './faceRegions';
import { segmentHair } from './hairSegmentation';
import {
  CELLS_PER_UNIT,
  createSubjectField,
  createViewFrame,
  listCells,
  readCellColors,
  type ViewFrame,
} from './viewFrame';

/** Luma of cropped dark hair relative to the cheeks. */
const MAX_DARK_HAIR_RATIO = 0.33;

export interface PhotoAnalysis {
  frame: ViewFrame;
  regions: FaceRegions;
  /** False if the person mask is missing or does not outline this face. */
  hasSilhouette: boolean;
  /** Scalp hair. */
  hair: Float32Array;
  /** The face, and skin-coloured cells of the person such as the ears and the neck, less `hair`. */
  skin: Float32Array;
  /** The cheek tone. */
  skinColor: Rgb;
  hairColor: Rgb;
}

/** Returns true if the person mask covers the face. */
function checkSilhouette({ person }: ViewFrame, { innerFace }: FaceRegions): boolean {
  const faceCells = listCells(innerFace);
  return faceCells.filter((cell) => person[cell] > 0.5).length > 0.8 * faceCells.length;
}

/** Returns how well each cell matches the hue of `skinColor`, in light or in shadow. */
function matchSkinHue(frame: ViewFrame, skinColor: Rgb): Float32Array {
  const [red, green, blue] = frame.channels;
  const skinLuma = computeLuma(...skinColor) + 12;
  const skinRedness = (skinColor[0] - skinColor[1]) / skinLuma;
  const skinYellowness = (skinColor[1] - skinColor[2]) / skinLuma;
  const tolerance = 0.06 + 0.35 * Math.hypot(skinRedness, skinYellowness);
  return createSubjectField(frame, (cell) => {
    const luma = computeLuma(red[cell], green[cell], blue[cell]) + 12;
    const ratio = luma / skinLuma;
    // Skin in shadow is more saturated.
    const saturation = ratio < 1 ? 1.4 - 0.4 * ratio : 1;
    const redness = (red[cell] - green[cell]) / luma - skinRedness * saturation;
    const yellowness = (green[cell] - blue[cell]) / luma - skinYellowness * saturation;
    const distance = Math.sqrt(redness * redness + yellowness * yellowness) / tolerance;
    return (
      smoothstep(1.2, 0.8, distance) * smoothstep(0.25, 0.4, ratio) * smoothstep(2, 1.6, ratio)
    );
  });
}

/** Leaves out highlights, and more of them if they dominate, since they would turn black hair grey. */
function estimateHairColor(frame: ViewFrame, hairCells: number[], skinColor: Rgb): Rgb {
  const colors = readCellColors(frame, hairCells);
  const [shadowLuma, middleLuma] = [
    computeTrimmedMean(colors, 0.03, 0.25),
    computeTrimmedMean(colors, 0.4, 0.7),
  ].map((color) => computeLuma(...color) + 10);
  // Hair that is a thin rim is seen at a grazing angle, where it reflects the most.
  const thinness = smoothstep(0.8, 0.55, hairCells.length / CELLS_PER_UNIT ** 2);
  const glare = Math.max(thinness, smoothstep(1.5, 2.1, middleLuma / shadowLuma));
  const color = computeTrimmedMean(colors, lerp(0.15, 0.03, glare), lerp(0.7, 0.45, glare));
  // A dark grey rim is glare on dark hair; a lighter one is grey or fair hair.
  const lumaRatio = computeLuma(...color) / (computeLuma(...skinColor) + 1);
  const isDark = smoothstep(110, 80, computeLuma(...color));
  // Glare hides the hue of cropped hair, which is mostly that of the scalp under it.
  const scalpWeight = 0.6 * smoothstep(MAX_DARK_HAIR_RATIO, 0.6, lumaRatio);
  const croppedColor = skinColor.map(
    (value, channel) =>
      lerp(color[channel] / (lumaRatio + 1e-3), value, scalpWeight) *
      Math.min(lumaRatio, MAX_DARK_HAIR_RATIO),
  );
  return color.map((value, channel) =>
    lerp(value, croppedColor[channel], 0.9 * thinness * isDark),
  ) as Rgb;
}

/** Separates the hair, the skin and everything else in `photo`. */
export function analyzePhoto(
  photo: RgbaImage,
  personMask: Float32Array,
  shape: FaceShape,
): PhotoAnalysis {
  const regions = createFaceRegions(shape.viewPoints);
  const frame = createViewFrame(photo, personMask, shape.camera, regions.faceProximity);
  const hasSilhouette = checkSilhouette(frame, regions);
  if (!hasSilhouette) frame.person.fill(0);
  const measureColor = (cells: number[], minQuantile: number, maxQuantile: number): Rgb =>
    computeTrimmedMean(readCellColors(frame, cells), minQuantile, maxQuantile);

  const cheekCells = listCells(regions.cheeks);
  const skinColor = measureColor(
    cheekCells.length ? cheekCells : listCells(regions.face),
    0.3,
    0.8,
  );
  const hair = segmentHair(frame, regions, skinColor);
  const hairCells = listCells(hair);
  // Without colour, a highlight on the hair or the background above it matches the skin's hue.
  const isCrownAmbiguous = hairCells.length > 0 && Math.abs(skinColor[0] - skinColor[2]) < 6;
  const skinHue = blurField(matchSkinHue(frame, skinColor), 1);
  const skin = createSubjectField(frame, (cell, x, y) => {
    const proximity = regions.faceProximity[cell];
    const isInterior = smoothstep(0.6, 0.85, proximity);
    const isPerson = smoothstep(0.4, 0.8, frame.person[cell]);
    const isDarker = smoothstep(1.1, 0.9, frame.channels[2][cell] / (skinColor[2] + 8));
    // A beard and the chin's shadow lie below the contour and lack the skin's hue.
    const isUnderChin =
      smoothstep(0.01, 0.1, proximity) *
      smoothstep(-0.7, -0.85, y) *
      smoothstep(0.55, 0.42, Math.abs(x)) *
      isDarker;
    // Where the contour is slightly too wide, it takes in the background.
    const isFaceEdge = regions.face[cell] * (y > 0.2 ? 1 : isDarker);
    const membership = Math.max(
      isInterior,
      isPerson *
        Math.max(
          isCrownAmbiguous && y > 0.15 && proximity < 0.01 ? 0 : skinHue[cell],
          isFaceEdge,
          isUnderChin,
        ),
    );
    return membership * frame.photoArea[cell] * (1 - hair[cell]);
  });

  const hairColor = hairCells.length
    ? estimateHairColor(frame, hairCells, skinColor)
    : measureColor(listCells(regions.brows), 0.05, 0.3);
  return { frame, regions, hasSilhouette, hair, skin, skinColor, hairColor };
}
