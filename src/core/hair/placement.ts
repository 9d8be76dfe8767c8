import { HAIR_RENDER_SIZE, MAX_HAIR_OFFSET } from '../../constants/hair';
import { HAIR_SCALE_RANGE } from '../../constants/limits';
import type { HairPlacement } from '../../types/appearance';
import { clamp } from '../math';

/** A style's outline in the front view grows with about this power of `hairScale`. */
const OUTLINE_SCALE_EXPONENT = 0.16;

/** Returns `placement` moved by pixels of the front render, within `MAX_HAIR_OFFSET`. */
export function translatePlacement(
  placement: HairPlacement,
  deltaX: number,
  deltaY: number,
): HairPlacement {
  'worklet';
  return {
    ...placement,
    hairOffsetX: clamp(placement.hairOffsetX + deltaX, -MAX_HAIR_OFFSET, MAX_HAIR_OFFSET),
    hairOffsetY: clamp(placement.hairOffsetY + deltaY, -MAX_HAIR_OFFSET, MAX_HAIR_OFFSET),
  };
}

/** Returns `placement` scaled by `factor`, within `HAIR_SCALE_RANGE`. */
export function scalePlacement(placement: HairPlacement, factor: number): HairPlacement {
  'worklet';
  return {
    ...placement,
    hairScale: clamp(placement.hairScale * factor, HAIR_SCALE_RANGE.min, HAIR_SCALE_RANGE.max),
  };
}

/**
 * Returns the transform that shows at `target` an overlay image that was rendered at `source`:
 * `scale` about the image's centre, then a translation in fractions of its size.
 */
export function computeOverlayTransform(
  source: HairPlacement,
  target: HairPlacement,
  anchorY: number,
): { translateX: number; translateY: number; scale: number } {
  'worklet';
  const scale = (target.hairScale / source.hairScale) ** OUTLINE_SCALE_EXPONENT;
  return {
    translateX: (target.hairOffsetX - scale * source.hairOffsetX) / HAIR_RENDER_SIZE,
    translateY:
      (target.hairOffsetY - scale * source.hairOffsetY) / HAIR_RENDER_SIZE +
      (1 - scale) * (anchorY - 0.5),
    scale,
  };
}
