import { sampleFrame } from '../parsing/viewFrame';
import { computeChartPoints } from '../../mesh/headChart';
import type { PhotoCamera } from '../camera/photoCamera';
import { projectMesh, type MeshProjection } from '../camera/projectMesh';

export interface ProjectedSurface extends MeshProjection {
  positions: Float32Array;
  normals: Float32Array;
  /** Column and row per vertex in the head chart. */
  chartPoints: Float32Array;
}

export function projectSurface(
  positions: Float32Array,
  normals: Float32Array,
  camera: PhotoCamera,
  viewOffsets?: Float32Array,
): ProjectedSurface {
  const chartPoints = computeChartPoints(positions);
  return {
    positions,
    normals,
    chartPoints,
    ...projectMesh(camera, positions, normals, viewOffsets),
  };
}

/** Returns the value of the frame's `field` where the photo shows `vertex`. */
export function sampleAtVertex(
  field: Float32Array,
  { viewPoints }: ProjectedSurface,
  vertex: number,
): number {
  return sampleFrame(field, viewPoints[vertex * 2], viewPoints[vertex * 2 + 1]);
}
