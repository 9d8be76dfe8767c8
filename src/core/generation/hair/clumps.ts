import { clamp } from '../../math';
import { blurField } from '../../raster/blur';
import type { CoverRegions } from './coverRegions';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT } from './viewGrid';

const { clumps: CLUMPS } = HAIR;

/** Returns the height of clumps that make every outline as uneven as the photo's. */
export function measureRoughness(regions: CoverRegions): number {
  const { backgroundDistances: distances, hair } = regions;
  const smoothDistances = blurField(distances, CLUMPS.smoothingRadius);
  let [count, sum, squaredSum] = [1, 0, 0];
  for (let cell = 0; cell < distances.length; cell++) {
    if (hair[cell] < HAIR.regions.hairThreshold || distances[cell] < -1 / CELLS_PER_UNIT) continue;
    const offset = distances[cell] - smoothDistances[cell];
    count++;
    sum += offset;
    squaredSum += offset * offset;
  }
  const deviation = Math.sqrt(squaredSum / count - (sum / count) ** 2);
  return clamp(CLUMPS.gain * (deviation - CLUMPS.smoothDeviation), 0, CLUMPS.maxHeight);
}

/** Returns smooth noise in [-1, 1]. Below the eyes, where hair hangs, its cells are longer. */
export function computeClumps(x: number, y: number, z: number): number {
  const { frequency } = CLUMPS;
  const waveY = frequency * (y > 0 ? y : y / CLUMPS.hangingAspect);
  const warp = Math.sin(waveY + (frequency * (x + z)) / Math.E);
  return Math.sin(frequency * x + 2 * warp) * Math.sin(frequency * z + waveY / 2 - warp);
}
