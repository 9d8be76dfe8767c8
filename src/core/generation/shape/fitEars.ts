import type { Point } from '../../../types/layout';
import { getEarCoverage, type Silhouette } from '../parsing/silhouette';
import { computeCentroid } from '../../layout/geometry';
import { clamp, lerp, smoothstep } from '../../math';
import { getGroupControls, readControls } from './controls';
import type { HeadAsset } from '../../mesh/headAsset';

/** How far an ear stands out from the face's contour, in head space units. */
const EAR_WIDTH_RANGE = { min: 0.06, max: 0.19 };

/** The edge of an ear that blends with the background and is not measured as skin. */
const EAR_RIM_WIDTH = 0.025;

const TYPICAL_EAR_WIDTH = 0.13;
const MAX_EAR_SHIFT = 0.12;

/** The generic ears lie this much further back than average ones. */
const EAR_ADVANCE = 0.03;

/** Moves the ear beside `contourX` to the height `y` and makes it stand out by `width`. */
function fitEar(
  asset: HeadAsset,
  positions: Float32Array,
  contourX: number,
  ear: { width: number; y: number },
): void {
  const sign = Math.sign(contourX);
  const center = measureEarCenter(asset, positions);
  // The ear's root slopes inwards towards the lobe.
  const getProtrusion = (vertex: number): number =>
    Math.max(
      0,
      (positions[vertex * 3] - contourX) * sign - 0.15 * (positions[vertex * 3 + 1] - center.y),
    );
  const currentWidth = asset.earWeights.reduce(
    (width, weight, vertex) => (weight > 127 ? Math.max(width, getProtrusion(vertex)) : width),
    EAR_WIDTH_RANGE.min,
  );
  // An ear that stands out further tends to be larger.
  const enlargement = ear.width - 0.05;
  const shift = clamp(ear.y - center.y, -MAX_EAR_SHIFT, MAX_EAR_SHIFT);
  asset.earWeights.forEach((weight, vertex) => {
    const sideWeight = smoothstep(0.3, 0.55, positions[vertex * 3] * sign);
    if (sideWeight === 0) return;
    const growth = (ear.width / currentWidth - 1) * smoothstep(0, 128, weight);
    const lobeWeight =
      (weight / 255) * smoothstep(0.1, -0.15, positions[vertex * 3 + 1] - center.y);
    positions[vertex * 3] +=
      sign * (getProtrusion(vertex) * growth + 0.15 * ear.width * lobeWeight);
    const distance = Math.hypot(
      (positions[vertex * 3 + 1] - center.y) / 0.75,
      positions[vertex * 3 + 2] / 0.45,
    );
    const falloff = sideWeight * smoothstep(1, 0.4, distance);
    positions[vertex * 3 + 1] +=
      (shift + (positions[vertex * 3 + 1] - center.y) * enlargement) * falloff;
    positions[vertex * 3 + 2] += (EAR_ADVANCE + positions[vertex * 3 + 2] * enlargement) * falloff;
  });
}

/** Returns the centroid of both ears. */
export function measureEarCenter(asset: HeadAsset, positions: Float32Array): Point {
  const vertices = Uint16Array.from(asset.earWeights.keys()).filter(
    (vertex) => asset.earWeights[vertex] > 127,
  );
  return computeCentroid(readControls(positions, vertices));
}

/** Fits the ears in `positions` to `silhouette`. */
export function fitEars(
  asset: HeadAsset,
  positions: Float32Array,
  silhouette: Silhouette,
  symmetry: number,
): void {
  const contour = getGroupControls(readControls(positions, asset.controlIndices), 'contour');
  [contour[14], contour[4]].forEach(({ x }, sideIndex) => {
    const [own, other] = [silhouette[sideIndex], silhouette[1 - sideIndex]];
    // In a turned head, the face hides the far ear and the near one seems wider than it is.
    const width =
      lerp(lerp(own.earWidth, other.earWidth, 0.3) + EAR_RIM_WIDTH, TYPICAL_EAR_WIDTH, symmetry) *
      (1 - getEarCoverage(own, other, symmetry));
    fitEar(asset, positions, x, {
      width: clamp(width, EAR_WIDTH_RANGE.min, EAR_WIDTH_RANGE.max),
      y: lerp(own.earY, other.earY, other.earWidth / (own.earWidth + other.earWidth + 1e-6)) - 0.02,
    });
  });
}
