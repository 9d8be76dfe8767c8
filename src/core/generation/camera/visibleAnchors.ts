import { applyRamp, lerp } from '../../math';
import type { HeadAsset } from '../../mesh/headAsset';
import { CONTROL, getGroupControls, readAnchors, type Point3 } from '../shape/controls';
import { CAMERA } from './cameraParameters';
import type { CameraPose } from './photoCamera';

/**
 * Returns the points of the generic head that the outlines mark in a photo from `pose`. Where the
 * cheek hides the contour, on the far side or before a near camera, the outline lies further forward.
 */
export function locateVisibleAnchors(asset: HeadAsset, { yaw, perspective }: CameraPose): Point3[] {
  const { perSineOfYaw, nearCamera, perspectiveRamp } = CAMERA.contourAdvance;
  const anchors = readAnchors(asset);
  const frontZ = anchors[CONTROL.chin].z;
  for (const anchor of getGroupControls(anchors, 'contour')) {
    const ratio = Math.max(
      perSineOfYaw * Math.sin(yaw) * Math.sign(anchor.x),
      nearCamera * applyRamp(perspectiveRamp, perspective),
    );
    anchor.z = lerp(anchor.z, frontZ, ratio);
  }
  return anchors;
}
