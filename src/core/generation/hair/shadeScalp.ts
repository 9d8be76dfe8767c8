import type { Rgb } from '../../../types/model';
import { applyRamp, lerp } from '../../math';
import { HEAD_PART } from '../../mesh/headAsset';
import { CHART_SIZE, getChartColumn, getChartRow } from '../../mesh/headChart';
import { NEUTRAL_SKIN_SHADE } from '../../mesh/skinShades';
import { extendFields } from '../../raster/field';
import type { FittedPortrait } from '../fittedPortrait';
import { sampleHairChart } from './bodySurface';
import type { HairGeometry } from './hairGeometry';
import { HAIR } from './hairParameters';

const { scalp: SCALP } = HAIR;

/** Returns the mean opacity of the hair on and above each cell of the head chart. */
export function measureScalpCover({ vertices }: HairGeometry): Float32Array {
  const [sums, counts] = [0, 1].map(() => new Float32Array(CHART_SIZE ** 2));
  for (const { layer, position, coverage, hairWeight } of vertices) {
    const { x, y, z } = position;
    const row = Math.round(getChartRow(Math.sqrt(x * x + z * z), y));
    if (layer !== 'volume' || row >= CHART_SIZE) continue;
    const cell = row * CHART_SIZE + Math.round(getChartColumn(Math.atan2(x, z)));
    sums[cell] += coverage * hairWeight;
    counts[cell]++;
  }
  const means = sums.map((sum, cell) => sum / Math.max(1, counts[cell]));
  return extendFields([means], counts, SCALP.blurRadius)[0];
}

/** Gives the skin under opaque hair the hair's colour in `shades`, so that no gap in the hair shows skin. */
export function shadeScalp(
  shades: Uint8Array,
  { asset, head: { positions }, colors }: FittedPortrait,
  scalpCover: Float32Array,
  hairColor: Rgb,
): void {
  const factors = hairColor.map((value, channel) =>
    Math.min(1, value / (colors.skin[channel] + 1)),
  );
  asset.parts.forEach((part, vertex) => {
    const [x, y, z] = [positions[3 * vertex], positions[3 * vertex + 1], positions[3 * vertex + 2]];
    // A fringe hangs before the forehead, which shows beneath it from below.
    if (part !== HEAD_PART.skin || asset.earWeights[vertex] > 0 || z > SCALP.maxZ || y < SCALP.minY)
      return;
    const weight = applyRamp(SCALP.coverRamp, sampleHairChart(scalpCover, x, y, z));
    factors.forEach((factor, channel) => {
      shades[4 * vertex + channel] = lerp(
        shades[4 * vertex + channel],
        NEUTRAL_SKIN_SHADE * factor,
        weight,
      );
    });
    shades[4 * vertex + 3] = lerp(shades[4 * vertex + 3], 255, weight);
  });
}
