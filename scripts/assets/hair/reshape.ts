import { smoothstep } from '../../../src/core/math';
import type { HairSource } from './sources';

/** Hair below `start` is compressed so that it ends above `limit`, near the base of the bust. */
const SHORTENING = { start: -0.9, limit: -2 };

/** Uncovers the right eye and shortens long hair, in `positions`. */
export function reshapeHair(positions: Float32Array, { fringeSweep = 0 }: HairSource): void {
  const range = SHORTENING.start - SHORTENING.limit;
  const minY = Math.min(...positions.filter((_, index) => index % 3 === 1));
  const lengthRatio = Math.min(1, range / Math.max(range, SHORTENING.start - minY));
  for (let offset = 0; offset < positions.length; offset += 3) {
    const [x, y, z] = positions.subarray(offset, offset + 3);
    const sweep = fringeSweep * smoothstep(0.45, 0.9, z) * Math.exp(-(((x + 0.3) / 0.45) ** 2) - ((y + 0.05) / 0.6) ** 2) * smoothstep(0.35, 0.05, x);
    positions[offset] = x - 0.65 * sweep;
    positions[offset + 1] = y + 0.85 * sweep + Math.max(0, SHORTENING.start - y) * (1 - lengthRatio);
  }
}
