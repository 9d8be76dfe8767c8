import { applyRamp } from '../../math';
import { smoothProfile } from '../../raster/profile';
import { listRayDirections, sampleFan } from '../shape/silhouetteRays';
import { HAIR } from './hairParameters';
import type { GridMasks } from './headwearRegion';
import { getCellAt, getCellX, getCellY, traceOutlineRadius } from './viewGrid';

const { tufts: TUFTS } = HAIR;

/** Shortens the single tufts that stand up from the outline, which would be horns in three dimensions. */
export function trimTufts({ hair, person }: GridMasks): void {
  const radii = smoothProfile(
    listRayDirections(1).map((direction) =>
      traceOutlineRadius(direction, (cell) => person[cell] > 0.5 && hair[cell] > 0.3),
    ),
    TUFTS.rayRadius,
  );
  for (let cell = 0, end = getCellAt(0, TUFTS.yRamp[0]); cell < end; cell++) {
    if (hair[cell] < 0.01) continue;
    const [x, y] = [getCellX(cell), getCellY(cell)];
    const excess = Math.sqrt(x * x + y * y) - Math.max(TUFTS.minRadius, sampleFan(radii, x, y));
    const removed = hair[cell] * applyRamp(TUFTS.excessRamp, excess) * applyRamp(TUFTS.yRamp, y);
    person[cell] -= removed;
    hair[cell] -= removed;
  }
}
