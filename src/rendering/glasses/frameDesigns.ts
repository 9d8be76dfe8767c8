import type { GlassesId } from '../../constants/accessories';
import { GOLD, type Finish } from '../solids/surface';

/** Coordinates are in units of `GlassesFit.halfWidth`, and thicknesses in head space units. */
export interface FrameDesign {
  /** The centre line of the left rim, as XY pairs. */
  rimKnots: number[];
  /** Half the width of the rim at its bottom and at its top. */
  rimHalfWidths: [bottom: number, top: number];
  rimHalfDepth: number;
  /** The rim's half-width grows outwards by this much at the hinge. */
  hingeFlare?: number;
  /** Each bar runs from the midline at `centerY` to the rim at (`endX`, `endY`). */
  bridges: { centerY: number; endX: number; endY: number; radius: number }[];
  /** X at which the rim is level with the hinge. */
  hingeStartX: number;
  templeHalfHeight: number;
  finish: Finish;
  lens: Finish & { alphas: [bottom: number, top: number] };
}

const PLASTIC = { metalness: 0, roughness: 0.15 };

// prettier-ignore
const RIM_KNOTS = {
  sunglasses: [0.95, 0.19, 0.8, 0.265, 0.5, 0.275, 0.22, 0.235, 0.115, 0.11, 0.16, -0.12, 0.29, -0.31, 0.54, -0.37, 0.79, -0.31, 0.92, -0.09],
  aviators: [0.94, 0.14, 0.8, 0.265, 0.5, 0.295, 0.22, 0.25, 0.11, 0.1, 0.17, -0.13, 0.36, -0.36, 0.63, -0.47, 0.86, -0.37, 0.965, -0.12],
  round: [0.87, -0.03, 0.762, 0.218, 0.5, 0.32, 0.238, 0.218, 0.13, -0.03, 0.238, -0.278, 0.5, -0.38, 0.762, -0.278],
  hearts: [0.985, 0.13, 0.91, 0.32, 0.73, 0.38, 0.58, 0.3, 0.53, 0.235, 0.48, 0.3, 0.33, 0.365, 0.16, 0.3, 0.095, 0.12, 0.2, -0.14, 0.46, -0.41, 0.55, -0.48, 0.64, -0.41, 0.89, -0.14],
};

export const FRAME_DESIGNS: Record<Exclude<GlassesId, 'pixel'>, FrameDesign> = {
  sunglasses: {
    rimKnots: RIM_KNOTS.sunglasses,
    rimHalfWidths: [0.019, 0.034],
    rimHalfDepth: 0.022,
    bridges: [{ centerY: 0.15, endX: 0.15, endY: 0.165, radius: 0.03 }],
    hingeStartX: 0.93,
    templeHalfHeight: 0.042,
    finish: { ...PLASTIC, color: 0x0c0b10 },
    lens: { color: 0x140d20, metalness: 0, roughness: 0.1, alphas: [0.34, 0.64] },
  },
  aviators: {
    rimKnots: RIM_KNOTS.aviators,
    rimHalfWidths: [0.009, 0.009],
    rimHalfDepth: 0.012,
    bridges: [
      { centerY: 0.29, endX: 0.38, endY: 0.287, radius: 0.009 },
      { centerY: 0.17, endX: 0.115, endY: 0.125, radius: 0.009 },
    ],
    hingeStartX: 0.91,
    templeHalfHeight: 0.013,
    finish: GOLD,
    lens: { color: 0x1c3a33, metalness: 0.5, roughness: 0.1, alphas: [0.5, 0.88] },
  },
  round: {
    rimKnots: RIM_KNOTS.round,
    rimHalfWidths: [0.013, 0.016],
    rimHalfDepth: 0.016,
    bridges: [{ centerY: 0.16, endX: 0.155, endY: 0.1, radius: 0.013 }],
    hingeStartX: 0.79,
    templeHalfHeight: 0.017,
    finish: { color: 0x4a2a18, metalness: 0.5, roughness: 0.2 },
    lens: { color: 0xc8dcf0, metalness: 0, roughness: 0.1, alphas: [0.015, 0.03] },
  },
  hearts: {
    rimKnots: RIM_KNOTS.hearts,
    rimHalfWidths: [0.028, 0.03],
    rimHalfDepth: 0.024,
    bridges: [{ centerY: 0.16, endX: 0.1, endY: 0.145, radius: 0.027 }],
    hingeStartX: 0.97,
    templeHalfHeight: 0.032,
    finish: { ...PLASTIC, color: 0xf01848 },
    lens: { color: 0xf5286e, metalness: 0, roughness: 0.1, alphas: [0.38, 0.66] },
  },
};
