import type { Rgb } from '../../../types/model';
import { lerp, smoothstep } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, inpaintFields, selectConnectedCells } from '../../raster/field';
import { computeLuma, computeTrimmedMean } from '../../raster/image';
import { computeMean } from '../../raster/profile';
import { computeColorFeatures, fitColorModel, measureColorDistances } from './colorModel';
import type { FaceRegions } from './faceRegions';
import {
  createSubjectField,
  FRAME_SIZE,
  getFrameRow,
  listCells,
  readCellColors,
  type ViewFrame,
} from './viewFrame';

/** Colour distance from the skin model beyond which a cell on the skull's rim counts as hair. */
const MIN_SEED_DISTANCE = 3;

/** A head is bald if less than this fraction of its rim differs from the skin. */
const MIN_SEED_RATIO = 0.15;

/** About half of the band of scalp that faces the camera. */
const MIN_SCALP_SEED_COUNT = 1000;

/** The background's colour is estimated at every fourth cell. */
const BACKGROUND_STRIDE = 4;
const BACKGROUND_SIZE = FRAME_SIZE / BACKGROUND_STRIDE;

/** Weight of a padding cell as a sample of the background, relative to a photographed cell. */
const PADDING_WEIGHT = 0.01;

/** Returns the distance from the head's centre, where 1 is the outline of a large skull. */
function measureSkullRadius(x: number, y: number): number {
  return Math.sqrt((x / 0.84) ** 2 + (y / 1.2) ** 2);
}

/** Returns the band just inside the person's outline above the ears, where any hair shows. */
function selectRim(frame: ViewFrame, { faceProximity }: FaceRegions): Float32Array {
  const { person } = frame;
  const narrowBlur = blurField(person, 2);
  const wideBlur = blurField(person, 10);
  return createSubjectField(frame, (cell, x, y) => {
    const isInside = narrowBlur[cell] > 0.92 && faceProximity[cell] < 0.45;
    const radius = measureSkullRadius(x, y);
    const isOuter = (wideBlur[cell] < 0.95 || radius > 0.88) && radius < 1.3;
    return Number(isInside && isOuter && y > 0.2);
  });
}

/** Returns `cells` less those that are smooth, grey and far brighter than the darkest fifth. */
function rejectHaze(frame: ViewFrame, cells: number[]): number[] {
  const colors = readCellColors(frame, cells);
  const maxLuma = 2 * computeLuma(...computeTrimmedMean(colors, 0.05, 0.2)) + 35;
  return cells.filter((cell, index) => {
    const [red, green, blue] = colors[index];
    return (
      computeLuma(red, green, blue) < maxLuma || frame.contrast[cell] > 0.08 || red > 1.25 * blue
    );
  });
}

/** Returns the person mask less the cells that have the colour of the background beside them. */
function removeBackground(frame: ViewFrame, hairCells: number[]): Float32Array {
  const { channels, person, photoArea, padding } = frame;
  const personProximity = blurField(person, 3);
  const subsampleField = (readValue: (cell: number) => number): Float32Array =>
    createField(BACKGROUND_SIZE, (_, column, row) =>
      readValue(BACKGROUND_STRIDE * (row * FRAME_SIZE + column)),
    );
  const background = inpaintFields(
    channels.map((channel) => subsampleField((cell) => channel[cell])),
    // The mask can cover all of a cut-out photo, whose only background is then the padding.
    subsampleField(
      (cell) =>
        (personProximity[cell] < 0.03 ? photoArea[cell] : 0) + PADDING_WEIGHT * padding[cell],
    ),
  );
  const hairColor = computeTrimmedMean(readCellColors(frame, hairCells), 0.2, 0.8);
  return createSubjectField(frame, (cell, x, y) => {
    const backgroundCell =
      Math.floor(cell / FRAME_SIZE / BACKGROUND_STRIDE) * BACKGROUND_SIZE +
      Math.floor((cell % FRAME_SIZE) / BACKGROUND_STRIDE);
    let cellDistance = 0;
    let hairDistance = 1;
    for (let channel = 0; channel < 3; channel++) {
      cellDistance += (channels[channel][cell] - background[channel][backgroundCell]) ** 2;
      hairDistance += (hairColor[channel] - background[channel][backgroundCell]) ** 2;
    }
    const opacity = smoothstep(0.15, 0.7, Math.sqrt(cellDistance / hairDistance));
    // Colour cannot separate hair from a background of the same colour, so the mask decides there.
    // Well inside the top of the head, such a cell is a highlight.
    const isCrown =
      smoothstep(1.05, 0.9, measureSkullRadius(x, y)) *
      smoothstep(0.85, 0.97, personProximity[cell]) *
      smoothstep(0.1, 0.4, y);
    const confidence = smoothstep(40, 90, Math.sqrt(hairDistance)) * (1 - isCrown);
    return smoothstep(0.3, 0.7, person[cell]) * (1 - confidence * (1 - opacity));
  });
}

/** Returns the chest and the tips of the shoulders, which long hair rarely covers. */
function listClothingCells(frame: ViewFrame): number[] {
  return listCells(
    createSubjectField(frame, (cell, x, y) => {
      const distance = Math.abs(x);
      return y < -1.35 && (distance > 1.15 || distance < 0.3) ? frame.person[cell] : 0;
    }),
  );
}

/** Returns the probability of scalp hair for each cell of the frame. */
export function segmentHair(frame: ViewFrame, regions: FaceRegions, skinColor: Rgb): Float32Array {
  const { cheeks, faceProximity, innerFace, brows } = regions;
  const features = computeColorFeatures(frame);
  const measureDistances = (cells: number[]): Float32Array =>
    measureColorDistances(features, fitColorModel(features, cells), frame.subjectCells);
  const skinDistances = measureDistances(
    listCells(cheeks).filter((cell) => frame.channels[0][cell] > 0.45 * skinColor[0]),
  );
  const rim = selectRim(frame, regions);
  const rimSeeds = createSubjectField(frame, (cell, x, y) =>
    skinDistances[cell] > MIN_SEED_DISTANCE || measureSkullRadius(x, y) > 1 ? rim[cell] : 0,
  );
  if (listCells(rimSeeds).length <= MIN_SEED_RATIO * listCells(rim).length) return rimSeeds.fill(0);

  // The mask can take in background, so hair on the scalp is a safer sample than the rim.
  const scalpSeeds = createSubjectField(frame, (cell, x, y) => {
    const radius = measureSkullRadius(x, y);
    const isScalp = y > 0.2 && radius > 0.72 && radius < 0.98 && faceProximity[cell] < 0.2;
    return Number(isScalp && frame.person[cell] > 0.98 && skinDistances[cell] > MIN_SEED_DISTANCE);
  });
  const seeds = listCells(scalpSeeds).length > MIN_SCALP_SEED_COUNT ? scalpSeeds : rimSeeds;
  const seedCells = rejectHaze(frame, listCells(seeds));

  const hairDistances = measureDistances(seedCells);
  const bodyCells = listClothingCells(frame);
  const clothingCells = bodyCells.filter((cell) => hairDistances[cell] > 1.6);
  const clothingDistances = measureDistances(clothingCells);
  const isClothingDistinct = clothingCells.length >= 0.7 * bodyCells.length;
  const foreground = removeBackground(frame, seedCells);
  const scores = createSubjectField(frame, (cell, x, y) => {
    if (foreground[cell] === 0) return 0;

    const lowness = smoothstep(-0.2, -0.7, y);
    const prior =
      4 * smoothstep(0.68, 0.95, measureSkullRadius(x, y)) * smoothstep(0.05, 0.3, y) -
      0.8 * faceProximity[cell];
    // Fair hair has the colour of skin, but there is no skin beyond the ears and beside the neck.
    const skinHalfWidth =
      lerp(0.88, 0.66, smoothstep(-0.45, -0.75, y)) + 1.5 * Math.max(0, -1.2 - y);
    const skinDistance = skinDistances[cell] + 4 * smoothstep(0, 0.12, Math.abs(x) - skinHalfWidth);
    const clothingDistance = clothingDistances[cell] + 6 * smoothstep(-1, -0.6, y) + 0.3;
    const maxDistance = lerp(
      10,
      4.5,
      Math.max(lowness, smoothstep(0.9, 1.05, measureSkullRadius(x, y))),
    );
    const otherDistance = Math.min(skinDistance + prior, clothingDistance, maxDistance);
    return smoothstep(-1, 1, otherDistance - hairDistances[cell]) * foreground[cell];
  });
  const smoothScores = blurField(scores, 1);
  const smoothForeground = blurField(foreground, 1);
  const chinScores = frame.subjectCells
    .filter((cell) => innerFace[cell] > 0.5 && cell > getFrameRow(-0.85) * FRAME_SIZE)
    .map((cell) => scores[cell]);
  const hasBeard = computeMean(chinScores) > 0.15;
  const looseHairProximity = blurField(
    createSubjectField(frame, (cell, _, y) =>
      y < -0.3 && faceProximity[cell] < 0.3 ? scores[cell] : 0,
    ),
    16,
  );
  const candidates = createSubjectField(frame, (cell, _, y) => {
    // Dark cells on the lower face are beard or shadow, unless loose hair hangs beside them.
    const jaw =
      smoothstep(0.35, 0.55, faceProximity[cell]) *
      smoothstep(-0.15, -0.35, y) *
      (hasBeard ? 1 : smoothstep(0.1, 0.04, looseHairProximity[cell]));
    const probability = smoothstep(
      0.25,
      0.75,
      smoothScores[cell] / (smoothForeground[cell] + 1e-3),
    );
    return probability * foreground[cell] * (1 - Math.max(innerFace[cell], jaw));
  });
  // A brow is scalp hair only under a fringe, that is, if the cells above it are hair too.
  const browHeight = 9 * FRAME_SIZE;
  for (let cell = browHeight; cell < candidates.length; cell++) {
    if (brows[cell] > 0) candidates[cell] *= candidates[cell - browHeight];
  }
  // An ear can separate the hair that hangs behind it from the rest.
  const roots = createSubjectField(frame, (cell, x, y) => {
    const isBelowEar = Math.abs(y + 0.58) < 0.1 && Math.abs(x) < 0.85;
    return seeds[cell] + Number(isClothingDistinct && isBelowEar && faceProximity[cell] < 0.25);
  });
  const connected = blurField(selectConnectedCells(candidates, roots), 2);
  return createSubjectField(
    frame,
    (cell) => candidates[cell] * smoothstep(0, 0.2, connected[cell]),
  );
}
