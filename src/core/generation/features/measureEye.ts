import type { Point } from '../../../types/layout';
import type { Rgb } from '../../../types/model';
import { sampleOutline } from '../../layout/outline';
import { computeTrimmedMean } from '../../raster/image';
import { getGroupControls } from '../shape/controls';
import { createOpening, sampleOpening, type Opening, type ViewSampler } from './opening';

/** In the order of `EYE_SIDES`. */
export const EYE_GROUP_IDS = ['eyeL', 'eyeR'] as const;

/** One photographed eye, in view space. */
export interface EyeAppearance {
  opening: Opening;
  scleraColor: Rgb;
}

export function createEyeOpening(controls: readonly Point[], groupId: 'eyeL' | 'eyeR'): Opening {
  return createOpening(sampleOutline({ groupId, points: getGroupControls(controls, groupId) }));
}

export function measureEye(sampleView: ViewSampler, opening: Opening): EyeAppearance {
  const samples = sampleOpening(sampleView, opening, [0.15, 0.75]).slice(4, -4).flat();
  const colors = samples.map(({ color }) => color);
  // The iris covers about half of the opening, and catchlights are its brightest pixels.
  return { opening, scleraColor: computeTrimmedMean(colors, 0.72, 0.95) };
}
