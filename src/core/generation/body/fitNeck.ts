import { clamp, lerp, smoothstep } from '../../math';
import type { HeadAsset } from '../../mesh/headAsset';
import { averageRows, type Silhouette } from '../parsing/silhouette';
import { getGroupControls, readControls } from '../shape/controls';

const NECK_SCALE_RANGE = { min: 0.85, max: 1.3 };

/** Scales the neck in `positions` to the photographed width, if the photo shows the neck. */
export function fitNeck(
  asset: HeadAsset,
  positions: Float32Array,
  silhouette: Silhouette | null,
): void {
  if (!silhouette) return;
  const chinY = getGroupControls(readControls(positions, asset.controlIndices), 'contour')[9].y;
  let halfWidth = 0.1;
  asset.neckWeights.forEach((weight, vertex) => {
    if (weight > 127 && Math.abs(positions[vertex * 3 + 1] - chinY - 0.06) < 0.05) {
      halfWidth = Math.max(halfWidth, Math.abs(positions[vertex * 3]));
    }
  });
  const [left, right] = silhouette.map(({ skinRadii }) =>
    averageRows(skinRadii, chinY - 0.04, chinY + 0.1),
  );
  const measuredScale = clamp(
    (left + right) / 2 / halfWidth,
    NECK_SCALE_RANGE.min,
    NECK_SCALE_RANGE.max,
  );
  // A collar or hair hides a neck that seems too thin; a hand or a shoulder widens one side.
  const confidence =
    smoothstep(0.68, 0.76, left + right) *
    smoothstep(1.7, 1.5, left + right) *
    smoothstep(0.35, 0.25, Math.abs(left - right));
  asset.neckWeights.forEach((weight, vertex) => {
    const y = positions[vertex * 3 + 1];
    const falloff = smoothstep(-0.5, -0.95, y) * lerp(0.6, 1, smoothstep(-1.6, -1.2, y));
    const growth = (measuredScale - 1) * confidence * (weight / 255) * falloff;
    positions[vertex * 3] *= 1 + growth;
    positions[vertex * 3 + 2] += (positions[vertex * 3 + 2] + 0.3) * 0.7 * growth;
  });
}
