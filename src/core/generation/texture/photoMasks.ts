import type { PhotoAnalysis } from '../parsing/analyzePhoto';
import { createSubjectField, FRAME_SIZE, listCells } from '../parsing/viewFrame';
import { lerp, smoothstep } from '../../math';
import { blurField } from '../../raster/blur';

import { computeLuma } from '../../raster/image';
import { computeMean } from '../../raster/profile';

const BROW_OPACITY = 0.7;

/** Fields of the frame: the weight with which each atlas may show the photo. */
export interface PhotoMasks {
  /** For the head under the person's own hair. */
  ownHair: Float32Array;
  shell: Float32Array;
  bare: Float32Array;
  /** Where the bare atlas needs a drawn eyebrow, because a fringe hides the real one. */
  hiddenBrows: Float32Array | null;
  /** The skin whose colour may spread to the parts that the photo does not show. */
  fillSource: Float32Array;
}

export function createPhotoMasks({
  frame,
  regions,
  hair,
  skin,
  skinColor,
  hairColor,
}: PhotoAnalysis): PhotoMasks {
  const [red, green, blue] = frame.channels;
  const skinLuma = computeLuma(...skinColor) + 10;
  const hairProximity = blurField(hair, 8);
  // Loose strands and the shadow of a fringe are darker than the forehead.
  const clearSkin = createSubjectField(frame, (cell, _, y) => {
    if (skin[cell] === 0) return 0;
    const ratio = (computeLuma(red[cell], green[cell], blue[cell]) + 10) / skinLuma;
    const isSuspect =
      smoothstep(0.01, 0.1, hairProximity[cell]) *
      smoothstep(-0.25, 0, y) *
      (1 - Math.max(regions.brows[cell], regions.innerFace[cell]));
    return skin[cell] * lerp(1, smoothstep(0.6, 0.8, ratio), isSuspect);
  });
  const skinProximity = blurField(clearSkin, 2, 2);
  const wideSkinProximity = blurField(skinProximity, 6);
  const getSkinWeight = (cell: number, y: number): number =>
    smoothstep(0.7, 0.99, skinProximity[cell]) *
    lerp(1, smoothstep(0.65, 1, wideSkinProximity[cell]), smoothstep(0.05, 0.25, y));
  // A fringe that reaches a brow covers the cells just above it.
  const browCells = listCells(regions.brows);
  const hiddenBrowRatios = [false, true].map((isRight) =>
    computeMean(
      browCells
        .filter((cell) => cell % FRAME_SIZE >= FRAME_SIZE / 2 === isRight)
        .map((cell) => hair[cell - 7 * FRAME_SIZE] ?? 0),
    ),
  );
  const isBrowHidden = (x: number): boolean =>
    Math.max(hiddenBrowRatios[Number(x > 0)], 2 * Math.min(...hiddenBrowRatios)) > 0.5;
  const personProximity = blurField(frame.person, 4);
  // Background that shows between hanging strands is finer than a cell.
  const gapLuma = 1.6 * computeLuma(...hairColor) + 45;
  const gapProximity = blurField(
    createSubjectField(frame, (cell) => {
      const luma = computeLuma(red[cell], green[cell], blue[cell]);
      return Number(skin[cell] < 0.5 && luma * (1 + 2 * frame.contrast[cell]) > gapLuma);
    }),
    2,
  );
  // Grey glare on dark hair gives way to strands, completely so if it shows none of its own.
  const glare = blurField(
    createSubjectField(frame, (cell) => {
      const excess = smoothstep(
        0.7,
        1.1,
        computeLuma(red[cell], green[cell], blue[cell]) / gapLuma,
      );
      const isGrey = smoothstep(1.3, 1.12, red[cell] / (blue[cell] + 1));
      const smoothness = lerp(0.6, 1, smoothstep(0.1, 0.05, frame.contrast[cell]));
      return (
        excess *
        isGrey *
        smoothness *
        (1 - skin[cell]) *
        smoothstep(0.15, 0.35, hairProximity[cell])
      );
    }),
    2,
  );
  // Above the eyes both layers show the whole head, with the shadow under a fringe.
  const createLayerMask = (layer: Float32Array): Float32Array => {
    const membership = createSubjectField(frame, (cell, _, y) => {
      const head = Math.min(
        1,
        hair[cell] + skin[cell] + smoothstep(0.9, 0.98, personProximity[cell]),
      );
      return lerp(layer[cell], head, smoothstep(-0.1, 0.1, y));
    });
    const proximity = blurField(membership, 1, 2);
    return createSubjectField(
      frame,
      (cell) => smoothstep(0.65, 0.95, proximity[cell]) * (1 - glare[cell]),
    );
  };
  return {
    ownHair: createLayerMask(skin),
    shell: createLayerMask(
      createSubjectField(frame, (cell) => hair[cell] * smoothstep(0.05, 0, gapProximity[cell])),
    ),
    bare: createSubjectField(frame, (cell, x, y) => {
      const weight = Math.max(regions.brows[cell] * (1 - hair[cell]), getSkinWeight(cell, y));
      return Math.max(
        regions.innerFace[cell],
        weight * (isBrowHidden(x) ? smoothstep(0.12, 0.04, y) : 1),
      );
    }),
    hiddenBrows:
      isBrowHidden(-1) || isBrowHidden(1)
        ? blurField(
            createSubjectField(frame, (cell, x) =>
              isBrowHidden(x) && regions.brows[cell] > 0.99 ? BROW_OPACITY : 0,
            ),
            1,
          )
        : null,
    fillSource: createSubjectField(
      frame,
      (cell, _, y) =>
        getSkinWeight(cell, y) ** 2 * smoothstep(0.2, 0, regions.brows[cell] + regions.eyes[cell]),
    ),
  };
}
