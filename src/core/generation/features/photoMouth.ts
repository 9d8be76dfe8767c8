import { sampleMouthOpening } from '../../layout/outline';
import { lerp } from '../../math';
import type { HeadAsset } from '../../mesh/headAsset';
import { getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import { computeMouthOpening, type GapProfile } from './closeMouth';
import { createOpening, getLowerY, getSideRatio, getUpperY, type Opening } from './opening';

/** Returns the region between the photographed lips, in view space. */
export function createMouthOpening({ viewPoints }: FaceShape): Opening {
  return createOpening(
    sampleMouthOpening({ groupId: 'mouth', points: getGroupControls(viewPoints, 'mouth') }),
  );
}

/** Returns the gap between the photographed lips as a frontal view would show it. */
export function measureGapProfile(shape: FaceShape): GapProfile {
  if (shape.mouthGap === 0) return () => 0;
  const opening = createMouthOpening(shape);
  // The lips lie on an arch, so a turn of the head shifts their middle against their corners.
  const middleRatio = getSideRatio(opening, getGroupControls(shape.viewPoints, 'mouth')[11].x);
  const measureGap: GapProfile = (sideRatio) => {
    const x = lerp(
      opening.minX,
      opening.maxX,
      (1 + sideRatio + middleRatio * (1 - sideRatio ** 2)) / 2,
    );
    return getUpperY(opening, x) - getLowerY(opening, x);
  };
  const scale = shape.mouthGap / Math.max(measureGap(0), 1e-4);
  return (sideRatio) => scale * measureGap(sideRatio);
}

/** Returns the XYZ displacement of each vertex that parts the lips of `positions` as in the photo. */
export function computePhotoOpening(
  asset: HeadAsset,
  shape: FaceShape,
  positions: Float32Array,
): Float32Array {
  return computeMouthOpening(asset, positions, measureGapProfile(shape));
}
