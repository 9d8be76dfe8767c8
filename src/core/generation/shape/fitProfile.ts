import { applyRamp, clamp, lerp } from '../../math';
import type { HeadAsset } from '../../mesh/headAsset';
import { computeMean } from '../../raster/profile';
import { unprojectToPlane } from '../camera/photoCamera';
import { CONTROL } from './controls';
import { applyDepthOffsets } from './depthOffsets';
import type { FaceShape } from './faceShape';
import { SHAPE } from './shapeParameters';

const { regions, narrowNoseRamp, fullLipsRamp, asymmetryPerDepth, maxMeasuredDepth } =
  SHAPE.profile;

/** Each list is symmetric about the face's midline. */
const REFERENCE_CONTROLS = [CONTROL.lowerEyelidL, CONTROL.lowerEyelidR];
const MEASURED_REGIONS = [
  { region: regions.dorsum, controls: [CONTROL.noseBridge] },
  { region: regions.noseTip, controls: [CONTROL.noseTip, CONTROL.noseBase] },
  { region: regions.lips, controls: [CONTROL.upperLip, CONTROL.lowerLip] },
  { region: regions.chin, controls: [CONTROL.chin] },
];

/** A long, narrow nose projects further, with a stronger brow ridge, and so do full lips. */
function applyProportions(asset: HeadAsset, positions: Float32Array, { targets }: FaceShape): void {
  const noseWidth = targets[CONTROL.alaL].x - targets[CONTROL.alaR].x;
  const noseHeight = targets[CONTROL.noseBridge].y - targets[CONTROL.noseBase].y;
  const thinLipsWeight =
    1 - applyRamp(fullLipsRamp, targets[CONTROL.upperLip].y - targets[CONTROL.lowerLip].y);
  const narrowNoseWeight = applyRamp(
    narrowNoseRamp,
    noseWidth / Math.max(Number.EPSILON, noseHeight),
  );
  const offsets = Object.values(regions).map((region) => {
    const followsLips = region === regions.lips || region === regions.chin;
    const ratio = followsLips ? thinLipsWeight : (narrowNoseWeight + thinLipsWeight) / 2;
    return { ...region, depth: lerp(region.depths[0], region.depths[1], ratio) };
  });
  applyDepthOffsets(asset.positions, positions, offsets);
}

/** In a turned head, a wrong depth moves a point off the midline. Moves each region back onto it. */
function applyParallax(
  asset: HeadAsset,
  positions: Float32Array,
  { camera, viewPoints }: FaceShape,
): void {
  const readDepth = (source: Float32Array, index: number): number =>
    source[3 * asset.controlIndices[index] + 2];
  const measureCenterX = (controls: number[]): number =>
    computeMean(
      controls.map((index) => {
        const z =
          asset.outlineAnchors[index * 3 + 2] +
          readDepth(positions, index) -
          readDepth(asset.positions, index);
        return unprojectToPlane(camera, viewPoints[index], z).x;
      }),
    );
  const slope = Math.tan(camera.yaw);
  const depthPerOffset = slope / (slope ** 2 + asymmetryPerDepth ** 2);
  // The regions overlap, so each is measured after the previous one has moved.
  for (const { region, controls } of MEASURED_REGIONS) {
    const offset = measureCenterX(controls) - measureCenterX(REFERENCE_CONTROLS);
    const depth = clamp(offset * depthPerOffset, -maxMeasuredDepth, maxMeasuredDepth);
    applyDepthOffsets(asset.positions, positions, [{ ...region, depth }]);
  }
}

/** Sets the depth of the face in `positions`. */
export function fitProfile(asset: HeadAsset, positions: Float32Array, shape: FaceShape): void {
  applyProportions(asset, positions, shape);
  applyParallax(asset, positions, shape);
}
