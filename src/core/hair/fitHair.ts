import { HAIR_RENDER_SIZE } from '../../constants/hair';
import { FIXED_FRAME } from '../../constants/headSpace';
import type { HairPlacement } from '../../types/appearance';
import { clamp, lerp, smoothstep } from '../math';
import {
  convertFromCapsule,
  convertToCapsule,
  EQUATOR_ROW,
  sampleRadius,
  type RadiusMap,
} from '../mesh/radiusMap';
import { HAIR_FIXED_POINT, type HairMesh } from './hairMesh';
import { translatePlacement } from './placement';

const UNITS_PER_PIXEL = FIXED_FRAME.size / HAIR_RENDER_SIZE;

/** Lengths are in head space units. */
const FIT = {
  /** Loose hair hangs from the skull's width at this row, just above the ears. */
  supportRow: EQUATOR_ROW - 2,
  /** Loose hair below this Y lengthens with the square root of the scale. */
  lengthOriginY: -0.1,
  /** The height that scaling leaves unchanged, so that no hair touches the skin. */
  baseHeight: 0.02,
  /** Height added to thick hair per unit of scale above 1, and the height that counts as thick. */
  growth: 0.26,
  thickHeight: 0.25,
  /** Distances of the innermost and the outermost loose layer from the ears, neck and torso. */
  minClearance: 0.005,
  maxClearance: 0.07,
  /** Hair that would have to move further to clear a shoulder ends inside it. */
  maxLift: 0.3,
};

export interface HeadSurfaces {
  skullMap: RadiusMap;
  bodyMap: RadiusMap;
}

/**
 * Returns the XYZ positions of `hair` on a head. Each vertex keeps its height above the skull, so no
 * placement can tear the style or sink it: offsets slide it over the head, and the scale changes
 * its thickness and length.
 */
export function fitHair(
  hair: HairMesh,
  { skullMap, bodyMap }: HeadSurfaces,
  placement: HairPlacement,
): Float32Array {
  // Format 1 allowed greater offsets.
  const { hairOffsetX, hairOffsetY, hairScale } = translatePlacement(placement, 0, 0);
  const lengthGrowth = Math.sqrt(hairScale) - 1;
  const fitted = new Float32Array(hair.positions.length);
  for (let offset = 0; offset < fitted.length; offset += 3) {
    const looseLayer = hair.looseLayers[offset / 3];
    const maxRow = looseLayer > 0 ? FIT.supportRow : Infinity;
    let x = hair.positions[offset] / HAIR_FIXED_POINT;
    let y = hair.positions[offset + 1] / HAIR_FIXED_POINT;
    const z = hair.positions[offset + 2] / HAIR_FIXED_POINT;
    const source = convertToCapsule(x, y, z);
    let height =
      source.radius - sampleRadius(hair.skullMap, source.column, Math.min(source.row, maxRow));
    const thickness = clamp(height - FIT.baseHeight, 0, 2 * FIT.thickHeight);
    height +=
      (hairScale - 1) *
      (hairScale < 1 ? 1.3 * thickness : FIT.growth * Math.min(1, thickness / FIT.thickHeight));

    // Hair around the ears and beside the face stays there.
    const slide = UNITS_PER_PIXEL * smoothstep(-0.3, 0.7, y);
    x += hairOffsetX * slide;
    if (looseLayer > 0) y += lengthGrowth * Math.min(0, y - FIT.lengthOriginY);
    y -= hairOffsetY * (looseLayer > 0 ? UNITS_PER_PIXEL : slide);

    const { column, row } = convertToCapsule(x, y, z);
    let fittedRadius = sampleRadius(skullMap, column, Math.min(row, maxRow)) + height;
    if (looseLayer > 0) {
      const obstacleRadius = lerp(
        sampleRadius(skullMap, column, row),
        sampleRadius(bodyMap, column, row),
        smoothstep(FIT.supportRow - 2, FIT.supportRow + 1, row),
      );
      const clearance = lerp(
        FIT.minClearance,
        FIT.maxClearance,
        (looseLayer / 255) * smoothstep(0.5, 0, y),
      );
      fittedRadius += clamp(obstacleRadius + clearance - fittedRadius, 0, FIT.maxLift);
    }
    fitted.set(convertFromCapsule(column, row, fittedRadius), offset);
  }
  return fitted;
}
