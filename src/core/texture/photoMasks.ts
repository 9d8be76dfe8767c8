import type { PhotoAnalysis } from '../analysis/analyzePhoto';
import { createSubjectField } from '../analysis/viewFrame';
import { lerp, smoothstep } from '../math';
import { blurField } from '../raster/blur';

import { computeLuma } from '../raster/image';

/** Fields of the frame: the weight with which each atlas may show the photo. */
export interface PhotoMasks {
  /** For the head under the person's own hair. */
  ownHair: Float32Array;
  shell: Float32Array;
  bare: Float32Array;
  /** The skin whose colour may spread to the parts that the photo does not show. */
  fillSource: Float32Array;
}

export function createPhotoMasks({
  frame,
  regions,
  hair,
  skin,
  skinColor,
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
  const personProximity = blurField(frame.person, 4);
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
    return createSubjectField(frame, (cell) => smoothstep(0.65, 0.95, proximity[cell]));
  };
  return {
    ownHair: createLayerMask(skin),
    shell: createLayerMask(hair),
    bare: createSubjectField(frame, (cell) => {
      const features =
        Math.max(regions.innerFace[cell], regions.brows[cell]) * frame.photoArea[cell];
      return Math.max(features, smoothstep(0.7, 0.99, skinProximity[cell]));
    }),
    fillSource: createSubjectField(
      frame,
      (cell) =>
        smoothstep(0.75, 0.99, skinProximity[cell]) *
        smoothstep(0.2, 0, regions.brows[cell] + regions.eyes[cell]),
    ),
  };
}
