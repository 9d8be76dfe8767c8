import type { HeadAsset } from '../../mesh/headAsset';
import { projectToView } from '../camera/photoCamera';
import { locateVisibleAnchors } from '../camera/visibleAnchors';
import { computePhotoOpening } from '../features/photoMouth';
import { INNER_LIP_PAIRS, readAnchors } from './controls';
import type { FaceShape } from './faceShape';
import { SHAPE } from './shapeParameters';
import { fitThinPlateSpline } from './thinPlateSpline';

/** The ridge of a turned nose is next to its outline in the photo, beyond which lie a shadow and the far eye. */
function insetDorsum({ positions }: HeadAsset, offsets: Float32Array, yaw: number): void {
  const { inset, y, radiusX, radiusY, minZ } = SHAPE.turnedDorsum;
  const shift = -inset * Math.sin(yaw) * Math.abs(Math.sin(yaw));
  for (let start = 0; start < offsets.length; start += 3) {
    if (positions[start + 2] < minZ) continue;
    offsets[start] +=
      shift *
      Math.exp(-((positions[start] / radiusX) ** 2) - ((positions[start + 1] - y) / radiusY) ** 2);
  }
}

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
  insetDorsum(asset, offsets, shape.camera.yaw);
  return offsets;
}
