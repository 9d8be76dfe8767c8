import { applyRamp } from '../../math';
import { smoothProfile } from '../../raster/profile';
import { listRayDirections, sampleFan } from '../shape/silhouetteRays';
import { HAIR } from './hairParameters';
import { getCellX, getCellY, traceOutlineRadius } from './viewGrid';

const { tufts: TUFTS, spread: SPREAD } = HAIR;

/**
 * Moves to `background` what would not look like hair on an upright head: single tufts or another
 * person's sleeve above the ears, and hair that wind or a tilt has swept far to one side.
 */
export function trimOutline({
  cover,
  hair,
  background,
}: Record<'cover' | 'hair' | 'background', Float32Array>): void {
  const outline = listRayDirections(1).map((direction) =>
    traceOutlineRadius(direction, (cell) => hair[cell] > 0.5),
  );
  const [sideRadii, topRadii] = [TUFTS.rayRadii.side, TUFTS.rayRadii.top].map((radius) =>
    smoothProfile(outline, radius),
  );
  const radii = listRayDirections(1).map(({ y }, index) =>
    Math.max(sideRadii[index], y > TUFTS.minTopY ? topRadii[index] : 0),
  );
  for (let cell = 0; cell < cover.length; cell++) {
    if (cover[cell] < 0.01) continue;
    const [x, y] = [getCellX(cell), getCellY(cell)];
    const excess = Math.sqrt(x * x + y * y) - Math.max(TUFTS.minRadius, sampleFan(radii, x, y));
    const ratio = Math.max(
      applyRamp(TUFTS.excessRamp, excess) * applyRamp(TUFTS.yRamp, y),
      applyRamp(
        SPREAD.xRamp,
        Math.abs(x) - SPREAD.widening * Math.min(SPREAD.maxHeight, Math.abs(y - SPREAD.narrowestY)),
      ),
    );
    background[cell] += ratio * cover[cell];
    cover[cell] *= 1 - ratio;
    hair[cell] *= 1 - ratio;
  }
}
