import { measureDistance } from '../../layout/geometry';
import { applyRamp } from '../../math';
import { HEAD_PART, listVertices, type HeadAsset } from '../../mesh/headAsset';
import {
  getControlIndex,
  getGroupControls,
  JAWLINE_INDICES,
  readAnchors,
  type Point3,
} from '../shape/controls';
import { CAMERA } from './cameraParameters';
import { projectToView, unprojectFromView, type CameraPose } from './photoCamera';
import { projectMesh } from './projectMesh';

const NO_PLACEMENT = { origin: { x: 0, y: 0 }, axisX: { x: 1, y: 0 } };

/**
 * Returns the points of the generic head that the outlines mark in a photo from `pose`. Where the
 * cheek or the chin hides an anchor of the contour, the outline follows their silhouette instead.
 */
export function locateVisibleAnchors(asset: HeadAsset, pose: CameraPose): Point3[] {
  const { positions, normals, parts, neckWeights } = asset;
  const anchors = readAnchors(asset);
  for (const anchor of getGroupControls(anchors, 'contour')) {
    const { depth, heightRamp } = CAMERA.nearJawline;
    anchor.z -=
      depth *
      applyRamp(heightRamp, anchor.y) *
      Math.max(0, -Math.sign(anchor.x) * Math.sin(pose.yaw));
  }
  const contour = getGroupControls(anchors, 'contour').map((anchor) => projectToView(pose, anchor));
  const { viewPoints, depths, facings } = projectMesh(
    { ...pose, ...NO_PLACEMENT },
    positions,
    normals,
  );
  const edgeOnVertices = listVertices(
    asset,
    (vertex) =>
      parts[vertex] === HEAD_PART.skin &&
      neckWeights[vertex] < 32 &&
      Math.abs(facings[vertex]) < CAMERA.silhouette.maxFacing,
  );
  for (const index of JAWLINE_INDICES) {
    const control = getControlIndex('contour', index);
    const [previous, point, next] = contour.slice(index - 1, index + 2);
    const length = measureDistance(previous, next);
    const [tangentX, tangentY] = [(next.x - previous.x) / length, (next.y - previous.y) / length];
    let [maxDistance, z] = [0, point.z];
    for (const vertex of edgeOnVertices) {
      const x = viewPoints[vertex * 2] - point.x;
      const y = viewPoints[vertex * 2 + 1] - point.y;
      const distance = y * tangentX - x * tangentY;
      const isOnNormal = Math.abs(x * tangentX + y * tangentY) < CAMERA.silhouette.halfWidth;
      if (isOnNormal && distance > maxDistance && positions[vertex * 3 + 2] > anchors[control].z) {
        [maxDistance, z] = [distance, depths[vertex]];
      }
    }
    anchors[control] = unprojectFromView(pose, {
      x: point.x - tangentY * maxDistance,
      y: point.y + tangentX * maxDistance,
      z,
    });
  }
  return anchors;
}
