import { sampleFrame } from '../parsing/viewFrame';
import { lerp, smoothstep } from '../../math';
import type { Point3 } from '../shape/controls';
import { sampleArc } from './fitSkull';
import {
  CHART_SIZE,
  EQUATOR_ROW,
  getChartAzimuth,
  getChartPoint,
  getChartRow,
} from '../../mesh/headChart';
import { projectToView } from '../camera/photoCamera';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import { computeMean, sampleProfile, smoothProfile } from '../../raster/profile';
import type { HairInput } from './hairInput';
import type { HangingHair } from './hangingHair';

/** Height of a typical hairline above the ear's centre, from Z = -0.6 in steps of 0.1. */
const HAIRLINE_HEIGHTS = [
  -0.45, -0.42, -0.34, -0.18, 0.1, 0.3, 0.32, 0.28, 0.04, 0.06, 0.32, 0.5, 0.78, 0.92, 0.95,
];

/** Azimuth in radians of the front edge of hair that hangs behind the ear, and over it. */
const FRONT_EDGE_AZIMUTH = { behindEar: 1.8, overEar: 1.02 };

/** Azimuth in radians by which that edge curves back at the ends of the hair. */
const END_ROUNDING = 0.4;

/** Long hair ends at the rim of the bust. */
const MIN_END_HEIGHT = { side: -1.47, back: -1.32 };

/** Returns 1 within the typical hairline of a head whose ears are at the height `earY`. */
function measureScalpWeight({ y, z }: Point3, earY: number): number {
  const baseY = lerp(earY, -0.25, smoothstep(0.3, 0.6, z));
  return computeMean(
    [z - 0.03, z, z + 0.03].map((sampleZ) =>
      smoothstep(-0.09, 0.09, y - baseY - sampleProfile(HAIRLINE_HEIGHTS, (sampleZ + 0.6) * 10)),
    ),
  );
}

/**
 * Returns a field of the head chart that is 1 where hair covers the head. It follows the photo
 * where the skull faces the camera, and a typical hairline and the hair's length elsewhere.
 */
export function computeHairCoverage(input: HairInput, hanging: HangingHair[]): Float32Array {
  const { analysis, skull, skullRadii, earY } = input;
  const { yaw } = input.shape.camera;
  const hair = blurField(analysis.hair, 1);
  const skin = blurField(analysis.skin, 1);
  const rimCoverage = smoothProfile(skull.hairDepths, 5).map((depth) =>
    smoothstep(0.005, 0.025, depth),
  );
  const backEndRow = Math.max(...hanging.map(({ endRow }) => endRow));
  return createField(CHART_SIZE, (cell, column, row) => {
    const point = getChartPoint(column, row, skullRadii[cell]);
    const { earCoverage, endRow: sideEndRow } = hanging[Number(point.x > 0)];
    const azimuth = Math.abs(getChartAzimuth(column));
    const edgeAzimuth =
      lerp(FRONT_EDGE_AZIMUTH.behindEar, FRONT_EDGE_AZIMUTH.overEar, earCoverage) +
      0.12 * smoothstep(0.2, -0.4, point.y) +
      END_ROUNDING * earCoverage * smoothstep(sideEndRow - 6, sideEndRow + 2, row);
    const endRow = Math.min(
      lerp(sideEndRow, backEndRow, smoothstep(2.2, 2.7, azimuth)),
      getChartRow(
        1,
        MIN_END_HEIGHT.side + (MIN_END_HEIGHT.side - MIN_END_HEIGHT.back) * Math.cos(azimuth),
      ),
    );
    const hangingCoverage =
      smoothstep(-0.1, 0.1, azimuth - edgeAzimuth) *
      smoothstep(
        endRow + 1,
        endRow - 1,
        row + 0.7 * Math.sin(1.7 * column) * Math.sin(0.6 * column),
      ) *
      smoothstep(EQUATOR_ROW, EQUATOR_ROW + 3, endRow) *
      smoothstep(0.6, 0.4, point.y);
    const rim = sampleArc(rimCoverage, point.x, Math.max(point.y, 0.3));
    const nape = smoothstep(0.6, 0.3, point.y) * smoothstep(0.1, -0.3, point.z);
    // Sideburns thin out, and long or tied hair has hardly any.
    const sideburn =
      1 -
      smoothstep(0.3, -0.05, point.y - earY) *
        smoothstep(0, 0.1, point.z) *
        (backEndRow > EQUATOR_ROW ? 0.8 : 0.4);
    const inferred = Math.max(
      measureScalpWeight(point, earY) * sideburn * Math.max(rim, nape),
      hangingCoverage,
    );

    const view = projectToView(input.shape.camera, point);
    const hairValue = sampleFrame(hair, view.x, view.y);
    const evidence = hairValue + sampleFrame(skin, view.x, view.y);
    const photographed =
      smoothstep(0.1, 0.9, hairValue / Math.max(evidence, 0.5)) * smoothstep(-0.2, 0, point.y);
    // The temples are so foreshortened that their shading passes for hair.
    const minDepth =
      0.38 + 0.18 * smoothstep(0.4, 0.15, point.y) + Math.max(0, 1.2 * yaw * point.x);
    const depth = Math.min(point.z * Math.cos(yaw) - point.x * Math.sin(yaw), point.z + 0.05);
    const visibility =
      smoothstep(minDepth, minDepth + 0.24, depth) * smoothstep(0.1, 0.5, evidence);
    return lerp(inferred, photographed, visibility);
  });
}
