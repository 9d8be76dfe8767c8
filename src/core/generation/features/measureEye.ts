import type { Rgb } from '../../../types/model';
import { sampleOutline } from '../../layout/outline';
import { computeTrimmedMean, type RgbaImage } from '../../raster/image';
import { getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import {
  createOpening,
  createViewSampler,
  getLowerY,
  getUpperY,
  sampleOpening,
  type Opening,
} from './opening';

const LID_MARGIN = 0.004;

/** One photographed eye, in view space. */
export interface EyeAppearance {
  opening: Opening;
  scleraColor: Rgb;
}

/** Returns the height nearest to `y` at which the vertical line `x` meets a lid, not the eyeball. */
export function clampToLids({ opening }: EyeAppearance, x: number, y: number): number {
  if (x < opening.minX || x > opening.maxX) return y;
  const [minY, maxY] = [getLowerY(opening, x), getUpperY(opening, x)];
  const margin = Math.min(LID_MARGIN, (maxY - minY) / 4);
  return y > (minY + maxY) / 2 ? Math.max(y, maxY + margin) : Math.min(y, minY - margin);
}

export function measureEye(
  photo: RgbaImage,
  { camera, viewPoints }: FaceShape,
  groupId: 'eyeL' | 'eyeR',
): EyeAppearance {
  const opening = createOpening(
    sampleOutline({ groupId, points: getGroupControls(viewPoints, groupId) }),
  );
  const samples = sampleOpening(createViewSampler(photo, camera), opening, [0.15, 0.75]).slice(
    4,
    -4,
  );
  // The iris covers about half of the opening, and catchlights are its brightest pixels.
  const scleraColor = computeTrimmedMean(
    samples.flat().map(({ color }) => color),
    0.72,
    0.95,
  );
  return { opening, scleraColor };
}
