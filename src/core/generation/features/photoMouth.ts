import type { Rgb } from '../../../types/model';
import { sampleMouthOpening, sampleOutline } from '../../layout/outline';
import { lerp } from '../../math';
import type { HeadAsset } from '../../mesh/headAsset';
import { computeTrimmedMean } from '../../raster/image';
import { getGroupControls } from '../shape/controls';
import type { FaceShape } from '../shape/faceShape';
import { computeMouthOpening, type GapProfile } from './closeMouth';
import {
  createOpening,
  getLowerY,
  getSideRatio,
  getUpperY,
  sampleOpening,
  type Opening,
  type ViewSampler,
} from './opening';

/** The ratios of a lip's height between which its colour is sampled. */
export const LIP_COLOR_BAND: [number, number] = [0.3, 0.7];

/** Returns the region between the photographed lips, in view space. */
export function createMouthOpening({ viewPoints }: FaceShape): Opening {
  return createOpening(
    sampleMouthOpening({ groupId: 'mouth', points: getGroupControls(viewPoints, 'mouth') }),
  );
}

/** Returns the regions of the lower and the upper lip. */
export function createLips(shape: FaceShape): Opening[] {
  const inner = createMouthOpening(shape);
  const outer = createOpening(
    sampleOutline({ groupId: 'mouth', points: getGroupControls(shape.viewPoints, 'mouth') }),
  );
  return [
    { ...outer, upperEdge: inner.lowerEdge },
    { ...outer, lowerEdge: inner.upperEdge },
  ];
}

export function measureLipColor(sampleView: ViewSampler, shape: FaceShape): Rgb {
  const samples = sampleOpening(sampleView, createLips(shape)[0], LIP_COLOR_BAND, 3)
    .slice(10, -10)
    .flat();
  return computeTrimmedMean(
    samples.map(({ color }) => color),
    0.25,
    0.75,
  );
}

/** Returns the height of `opening`, a part of the photographed one, as a frontal view would show it. */
export function measureGapProfile(
  shape: FaceShape,
  opening = createMouthOpening(shape),
): GapProfile {
  const points = getGroupControls(shape.viewPoints, 'mouth');
  const scale = shape.mouthGap / Math.max(points[11].y - points[14].y, 0.01);
  // The lips lie on an arch, so a turn of the head shifts their middle against their corners.
  const middleRatio = getSideRatio(opening, points[11].x);
  return (sideRatio) => {
    const x = lerp(
      opening.minX,
      opening.maxX,
      (1 + sideRatio + middleRatio * (1 - sideRatio ** 2)) / 2,
    );
    return scale * (getUpperY(opening, x) - getLowerY(opening, x));
  };
}

/** Returns the XYZ displacement of each vertex that parts the lips of `positions` as in the photo. */
export function computePhotoOpening(
  asset: HeadAsset,
  shape: FaceShape,
  positions: Float32Array,
): Float32Array {
  return computeMouthOpening(asset, positions, measureGapProfile(shape));
}
