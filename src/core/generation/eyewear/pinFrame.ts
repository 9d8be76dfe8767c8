import { applyRamp } from '../../math';
import { HEAD_PART } from '../../mesh/headAsset';
import { scaleMorphDeltas } from '../../mesh/morphEntries';
import type { FittedPortrait } from '../fittedPortrait';
import { sampleMask } from '../parsing/parsedPhoto';
import { EYEWEAR } from './eyewearParameters';

/** Stills the skin under a frame that could not be lifted, in the morph targets of `portrait.head`. */
export function pinFrame({ asset, parsed, head }: FittedPortrait): void {
  const { minY, maxY, minZ, radius, maskRamp } = EYEWEAR.pinning;
  const mobilities = Float32Array.from(asset.parts, (part, vertex) => {
    const y = asset.positions[3 * vertex + 1];
    const isEyelid = asset.eyelidWeights[vertex] + asset.lashWeights[vertex] > 0;
    if (
      part !== HEAD_PART.skin ||
      isEyelid ||
      y < minY ||
      y > maxY ||
      asset.positions[3 * vertex + 2] < minZ
    )
      return 1;
    // A wire can pass between two rows of vertices.
    const values = [-radius, -radius / 2, 0, radius / 2, radius].map((offset) =>
      sampleMask(
        parsed.masks.accessory,
        head.photoPoints[2 * vertex],
        head.photoPoints[2 * vertex + 1] + offset,
      ),
    );
    return 1 - applyRamp(maskRamp, Math.max(...values));
  });
  scaleMorphDeltas(asset, head.morphDeltas, mobilities);
}
