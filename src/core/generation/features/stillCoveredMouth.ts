import { applyRamp } from '../../math';
import { HEAD_PART } from '../../mesh/headAsset';
import { scaleMorphDeltas } from '../../mesh/morphEntries';
import { computeMean } from '../../raster/profile';
import type { FittedPortrait } from '../fittedPortrait';
import { getGroupControls, readAnchors } from '../shape/controls';
import { sampleMaskInView } from '../shape/silhouetteRays';

const COVERED_MOUTH = {
  /** The share of the mouth's points under a face mask or a veil. */
  minCoverage: 0.6,
  /** Over the distance from the generic lips' line, in head space units. */
  mobilityRamp: [0.1, 0.45],
} as const;

/** Keeps lips that a face mask covers together in the morph targets of `portrait.head`. The chin still moves the mask. */
export function stillCoveredMouth({
  asset,
  parsed: { masks },
  camera,
  shape,
  head,
}: FittedPortrait): void {
  const coverages = getGroupControls(shape.viewPoints, 'mouth').map(
    (point) =>
      sampleMaskInView(masks.accessory, camera, point) +
      sampleMaskInView(masks.clothes, camera, point),
  );
  if (computeMean(coverages) < COVERED_MOUTH.minCoverage) return;
  const [corner] = getGroupControls(readAnchors(asset), 'mouth');
  const mobilities = Float32Array.from(asset.parts, (part, vertex) => {
    const offsetX = Math.max(0, Math.abs(asset.positions[3 * vertex]) - Math.abs(corner.x));
    const distance = Math.hypot(offsetX, asset.positions[3 * vertex + 1] - corner.y);
    return part === HEAD_PART.mouthInterior ? 0 : applyRamp(COVERED_MOUTH.mobilityRamp, distance);
  });
  scaleMorphDeltas(asset, head.morphDeltas, mobilities);
}
