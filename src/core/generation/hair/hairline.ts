import { applyRamp, clamp, lerp } from '../../math';
import { EQUATOR_ROW, getChartRow } from '../../mesh/headChart';
import { relaxValues } from '../../mesh/surfaceNets';
import { sampleProfile, smoothProfile } from '../../raster/profile';
import { sampleHairChart } from './bodySurface';
import { measureEarOverlap } from './ears';
import type { HairChart } from './hairChart';
import type { HairContext } from './hairContext';
import type { HairVertex } from './hairGeometry';
import { HAIR } from './hairParameters';
import { getMaxOpacity } from './sideOpacity';

const { hairline: HAIRLINE } = HAIR;

/**
 * Hair that the photo shows at a temple continues backwards and down, where the photo does not see
 * it. `side` is -1 or 1 along X.
 */
function extendTemple(
  vertices: HairVertex[],
  { opacities }: HairChart,
  side: number,
  yaw: number,
): void {
  const { azimuthRange, recessionsPerRow, cornerRamp, sweep, azimuthRamp } = HAIRLINE.temple;
  const points: { vertex: HairVertex; azimuth: number; row: number }[] = [];
  const denseAzimuths = new Array<number>(EQUATOR_ROW + 1).fill(Math.PI);
  for (const vertex of vertices) {
    const { x, y, z } = vertex.position;
    if (y < 0 || side * x < 0 || vertex.hairWeight < 0.5) continue;
    const azimuth = Math.atan2(side * x, z);
    if (azimuth > azimuthRange[1]) continue;
    const row = getChartRow(Math.sqrt(x * x + z * z), y);
    points.push({ vertex, azimuth, row });
    if (vertex.coverage < HAIRLINE.minDenseCoverage) continue;
    // Vertices are further apart than rows.
    for (const index of [Math.floor(row), Math.ceil(row)])
      denseAzimuths[index] = Math.min(denseAzimuths[index], azimuth);
  }
  // A fringe that is swept to this side descends over several rows, and goes on as steeply.
  const sweptRowCount = denseAzimuths.filter(
    (azimuth, row) => row > sweep.minRow && azimuth > sweep.minAzimuth && azimuth < cornerRamp[0],
  ).length;
  // On the far side of a strong turn, hair behind the forehead looks the same.
  const sweepWeight =
    applyRamp(sweep.rowCountRamp, sweptRowCount) *
    applyRamp(HAIR.symmetry.fringeYawRamp, side * yaw);
  for (let row = 1; row <= EQUATOR_ROW; row++) {
    const above = Math.max(azimuthRange[0], denseAzimuths[row - 1]);
    const recession = lerp(
      ...recessionsPerRow,
      Math.max(sweepWeight, applyRamp(cornerRamp, above)),
    );
    denseAzimuths[row] = clamp(denseAzimuths[row], azimuthRange[0], above + recession);
  }
  const hairlineAzimuths = smoothProfile(denseAzimuths, 1);
  for (const { vertex, azimuth, row } of points) {
    const { x, y, z } = vertex.position;
    const coverage =
      sampleHairChart(opacities, x, y, z) *
      applyRamp(azimuthRamp, azimuth - sampleProfile(hairlineAzimuths, row));
    vertex.coverage +=
      applyRamp(
        HAIRLINE.hiddenFacingRamp,
        Math.max(vertex.photoFacing, vertex.mirrorFacing * (1 - sweepWeight)),
      ) * Math.max(0, coverage - vertex.coverage);
  }
}

/** Closes notches in the hairline, and smooths it where grazing angles magnify the mask's noise. */
export function refineHairline(
  context: HairContext,
  vertices: HairVertex[],
  indices: Uint16Array,
  chart: HairChart,
): void {
  for (const side of [-1, 1]) extendTemple(vertices, chart, side, context.camera.yaw);
  const coverages = vertices.map(
    ({ coverage, hairWeight, position, height }) =>
      Math.min(
        coverage,
        lerp(
          getMaxOpacity(context, position.y, position.z),
          1,
          applyRamp(HAIR.vertex.opaqueHeightRamp, height),
        ),
      ) *
      (1 - hairWeight * measureEarOverlap(context, position, height)),
  );
  for (const weight of HAIRLINE.relaxationWeights) relaxValues(coverages, 1, indices, weight);
  vertices.forEach((vertex, index) => {
    vertex.coverage = coverages[index];
    // At a grazing angle, the matte would put a strip of hair in front of the hairline.
    vertex.matteWeight *= lerp(
      1,
      applyRamp(HAIRLINE.matteCoverageRamp, vertex.coverage),
      applyRamp(HAIRLINE.grazingRamp, vertex.photoFacing),
    );
  });
}
