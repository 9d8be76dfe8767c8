import type { HeadAsset } from '../../mesh/headAsset';
import { projectToView } from '../camera/photoCamera';
import { locateVisibleAnchors } from '../camera/visibleAnchors';
import { computePhotoOpening } from '../features/photoMouth';
import { INNER_LIP_PAIRS, readAnchors } from './controls';
import type { FaceShape } from './faceShape';
import { fitThinPlateSpline } from './thinPlateSpline';

/**
 * Returns, as XYZ per vertex, the view space offset from the projection of `positions` to the
 * vertex's position in the photo. It restores the mouth opening and asymmetry that `shape` removed.
 */
export function computeViewOffsets(
  asset: HeadAsset,
  shape: FaceShape,
  positions: Float32Array,
): Float32Array {
  const offsets = computePhotoOpening(asset, shape, positions);
  const opened = positions.map((value, index) => value + offsets[index]);
  const anchors = readAnchors(asset);
  const visibleAnchors = locateVisibleAnchors(asset, shape.camera);
  const controls = shape.targets.map(({ x, y }, index) => {
    const offset = asset.controlIndices[index] * 3;
    const depthChange = positions[offset + 2] - asset.positions[offset + 2];
    const [anchor, visible] = [anchors[index], visibleAnchors[index]];
    return {
      x: x + visible.x - anchor.x,
      y: y + visible.y - anchor.y + offsets[offset + 1],
      z: visible.z + depthChange,
    };
  });
  const residuals = controls.map((control, index) => {
    const projected = projectToView(shape.camera, control);
    const { x, y } = shape.viewPoints[index];
    return { x: x - projected.x, y: y - projected.y };
  });
  if (shape.mouthGap === 0) {
    for (const { upper, lower } of INNER_LIP_PAIRS) residuals[lower] = residuals[upper];
  }
  fitThinPlateSpline(controls, residuals)(opened, offsets);
  return offsets;
}
