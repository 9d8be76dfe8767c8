import { sampleFrame } from '../parsing/viewFrame';
import { computeChartPoints } from '../../mesh/headChart';

/** A mesh as the photo's camera sees it. */
export interface ProjectedSurface {
  positions: Float32Array;
  normals: Float32Array;
  /** XY per vertex in view space. */
  viewPoints: Float32Array;
  /** Column and row per vertex in the head chart. */
  chartPoints: Float32Array;
  /** Cosine between each normal and the direction to the camera. */
  facings: Float32Array;
}

/** `viewOffsets`, XYZ per vertex, are added to the projection. */
export function projectSurface(
  positions: Float32Array,
  normals: Float32Array,
  yaw: number,
  viewOffsets = new Float32Array(positions.length) as Float32Array,
): ProjectedSurface {
  const [sine, cosine] = [Math.sin(yaw), Math.cos(yaw)];
  const facings = new Float32Array(positions.length / 3);
  const viewPoints = new Float32Array(facings.length * 2);
  for (let vertex = 0, offset = 0; vertex < facings.length; vertex++, offset += 3) {
    viewPoints[vertex * 2] =
      positions[offset] * cosine + positions[offset + 2] * sine + viewOffsets[offset];
    viewPoints[vertex * 2 + 1] = positions[offset + 1] + viewOffsets[offset + 1];
    facings[vertex] = normals[offset + 2] * cosine - normals[offset] * sine;
  }
  return { positions, normals, viewPoints, chartPoints: computeChartPoints(positions), facings };
}

/** Returns the value of the frame's `field` where the photo shows `vertex`. */
export function sampleAtVertex(
  field: Float32Array,
  { viewPoints }: ProjectedSurface,
  vertex: number,
): number {
  return sampleFrame(field, viewPoints[vertex * 2], viewPoints[vertex * 2 + 1]);
}
