import { applyRamp } from '../../math';
import { createField, selectConnectedCells } from '../../raster/field';
import { MASK_SIZE, type PortraitMasks } from '../parsing/parsedPhoto';
import type { FaceShape } from '../shape/faceShape';
import { isFaceSegmented } from '../shape/silhouetteRays';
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
