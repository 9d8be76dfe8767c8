import { clamp, lerp, smoothstep } from '../../math';
import { CHART_CELL_SIZE, CHART_SIZE, getChartPoint } from '../../mesh/headChart';
import { createRandom } from '../../random';
import { sampleField } from '../../raster/field';
import type { HairGeometry, ShellSurface } from './hairMesh';
import type { HairShell } from './hairShell';
import type { HairTraits } from './hairTraits';

/** Tufts per square head space unit of thick hair. */
const TUFT_DENSITY = 260;

/** Total length per square unit of the tufts that lie on the shell. It bounds their overdraw. */
const MAX_LENGTH_DENSITY = 11;

/** Hair that is thinner than this lies flat. */
const MIN_THICKNESS = 0.02;

const TIP_OPACITY = 0.15;

interface ChartPosition {
  column: number;
  row: number;
}

/** Appends a vertex `height` above the shell, textured like the shell below it. */
function addVertex(
  geometry: HairGeometry,
  fields: { radii: Float32Array; us: Float32Array; vs: Float32Array },
  { column, row }: ChartPosition,
  height: number,
  opacity: number,
): void {
  const radius = sampleField(fields.radii, CHART_SIZE, column, row) + height;
  const { x, y, z } = getChartPoint(column, row, radius);
  geometry.positions.push(x, y, z);
  geometry.uvs.push(
    sampleField(fields.us, CHART_SIZE, column, row),
    sampleField(fields.vs, CHART_SIZE, column, row),
  );
  geometry.colors.push(1, 1, 1, opacity);
}

/**
 * Appends thin three-sided pyramids that follow the strands and lift off the shell. They have the
 * colour of the shell under them, so they show only at its outline, which they soften at any angle.
 */
export function addHairTufts(
  geometry: HairGeometry,
  shell: HairShell,
  { positions, uvs, opacities }: ShellSurface,
  { curl, strandLength, sweep, roughness }: HairTraits,
): void {
  const getRandom = createRandom(3);
  const fields = {
    radii: shell.radii,
    us: opacities.map((_, cell) => uvs[cell * 2]),
    vs: opacities.map((_, cell) => uvs[cell * 2 + 1]),
  };
  const meanLength = clamp(strandLength * lerp(0.4, 0.15, curl), 0.03, 0.24);
  const retainedRatio = Math.min(0.6, MAX_LENGTH_DENSITY / (TUFT_DENSITY * meanLength));
  const isOnShell = ({ column, row }: ChartPosition): boolean =>
    row > 0 && sampleField(opacities, CHART_SIZE, column, row) > 0.9;
  const getRadius = ({ column, row }: ChartPosition): number =>
    sampleField(shell.radii, CHART_SIZE, column, row);
  const cells = [...opacities.keys()]
    .filter((cell) => opacities[cell] === 1 && shell.thicknesses[cell] > MIN_THICKNESS)
    .sort((first, second) => positions[first * 3 + 2] - positions[second * 3 + 2]);

  for (const cell of cells) {
    const [x, y, z] = positions.subarray(cell * 3, cell * 3 + 3);
    const axisDistance = Math.max(0.08, Math.hypot(x, z));
    const cellWidth = (2 * Math.PI * axisDistance) / CHART_SIZE;
    const expectedCount = TUFT_DENSITY * cellWidth * CHART_CELL_SIZE;
    // Angle from down the chart's column towards higher columns.
    const backwardRate = sweep * smoothstep(-0.6, 0, y);
    const flowAngle = Math.atan2(
      backwardRate * x,
      axisDistance - backwardRate * z * Math.max(0, y),
    );
    for (let count = expectedCount + getRandom(); count >= 1; count--) {
      const rootColumn = (cell % CHART_SIZE) + getRandom() - 0.5;
      const rootRow = Math.floor(cell / CHART_SIZE) + getRandom() - 0.5;
      const angle = flowAngle + (getRandom() - 0.5) * lerp(0.3, 5, curl * curl);
      const getPosition = (along: number, across: number): ChartPosition => ({
        column: rootColumn + (along * Math.sin(angle) + across * Math.cos(angle)) / cellWidth,
        row: rootRow + (along * Math.cos(angle) - across * Math.sin(angle)) / CHART_CELL_SIZE,
      });
      const length = meanLength * (0.5 + getRandom());
      const maxHeight = Math.min(
        lerp(0.025, 0.11, roughness),
        0.01 + 0.7 * shell.thicknesses[cell],
      );
      const halfWidth = lerp(0.012, 0.026, roughness);
      const tip = getPosition(length, 0);
      const root = getPosition(-2 * halfWidth, 0);
      // Where the shell curves under at the ends of long hair, the tufts keep falling.
      const isHanging = y < -0.5 && y - length > -1.45 && shell.thicknesses[cell] > 0.07;
      if (!isOnShell(root) || !(isHanging || isOnShell(tip))) continue;
      if (isOnShell(tip) && getRandom() > retainedRatio) continue;
      const overhang = isHanging ? Math.max(0, getRadius(root) - getRadius(tip) - 0.05) : 0;
      const start = geometry.positions.length / 3;
      addVertex(
        geometry,
        fields,
        tip,
        overhang + maxHeight * lerp(0.35, 1, getRandom() ** 2),
        TIP_OPACITY,
      );
      addVertex(geometry, fields, root, 0, 1);
      addVertex(geometry, fields, getPosition(length / 3, -halfWidth), 0, 1);
      addVertex(geometry, fields, getPosition(length / 3, halfWidth), 0, 1);
      // Past the shell's edge the atlas has no hair.
      if (!isOnShell(tip))
        geometry.uvs.splice(
          start * 2,
          8,
          ...[0, 1, 2, 3].flatMap(() => [uvs[cell * 2], uvs[cell * 2 + 1]]),
        );
      for (let side = 1; side <= 3; side++) {
        geometry.indices.push(start, start + side, start + (side % 3) + 1);
      }
    }
  }
}
