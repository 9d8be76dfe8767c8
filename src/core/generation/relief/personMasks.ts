import { applyRamp } from '../../math';
import { createField, selectConnectedCells } from '../../raster/field';
import { computeMean } from '../../raster/profile';
import { MASK_SIZE, type PortraitMasks } from '../parsing/parsedPhoto';
import { getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import { isFaceSegmented, sampleMaskInView } from '../shape/silhouetteRays';
import { createFrameField, extendMasks, fillContour } from './frameFields';
import type { SubjectMasks } from './reliefSubject';

/** Lengths are in view space units. */
const HEAD_REGION = {
  /** Hair and accessories below this height hang on the body. */
  minHairY: -0.7,
  /** Clothes above this height and within this distance of the midline are a hood or a headscarf. */
  minHoodY: -0.15,
  maxHoodX: 1.25,
  /** The head of a face that the segmentation missed, as radii about the origin. */
  defaultRadii: { x: 0.9, y: 1.25 },
  defaultRamp: [1.04, 0.96],
} as const;

/** The accessory mask is sampled at these distances under the brows, in view space units. */
const SPECTACLES = { drops: [0, 0.05, 0.1, 0.15, 0.2, 0.25, 0.3, 0.35, 0.4], minCoverage: 0.08 };

export function createPersonMasks(masks: PortraitMasks, shape: FaceShape): SubjectMasks {
  const { hair, faceSkin, accessory, clothes, person, valid } = masks;
  const { minHairY, minHoodY, maxHoodX, defaultRadii, defaultRamp } = HEAD_REGION;
  if (!isFaceSegmented(masks, shape)) {
    const matte = createFrameField(shape.camera, (_, x, y) =>
      applyRamp(defaultRamp, Math.hypot(x / defaultRadii.x, y / defaultRadii.y)),
    );
    return { matte, headMask: matte, skullMask: matte, hairMask: matte };
  }
  const contour = fillContour(shape);
  const candidates = createFrameField(
    shape.camera,
    (cell, x, y) =>
      contour[cell] +
      faceSkin[cell] +
      (y > minHairY ? hair[cell] + accessory[cell] : 0) +
      (y > minHoodY && Math.abs(x) < maxHoodX + y ? clothes[cell] : 0),
  );
  const [matte, headMask] = extendMasks(
    [
      createField(MASK_SIZE, (cell) => Math.max(person[cell], 0.7 * contour[cell])),
      selectConnectedCells(candidates, contour),
    ],
    valid,
  );
  return { matte, headMask, skullMask: headMask, hairMask: hair };
}

export function detectSpectacles(
  { accessory }: PortraitMasks,
  { camera, viewPoints }: FaceShape,
): boolean {
  const samples = (['browL', 'browR'] as const)
    .flatMap((groupId) => getGroupControls(viewPoints, groupId))
    .flatMap(({ x, y }) =>
      SPECTACLES.drops.map((drop) => sampleMaskInView(accessory, camera, { x, y: y - drop })),
    );
  return computeMean(samples) > SPECTACLES.minCoverage;
}
