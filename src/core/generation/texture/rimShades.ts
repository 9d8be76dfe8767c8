import { applyRamp, clamp, lerp } from '../../math';
import { HEAD_PART } from '../../mesh/headAsset';
import { computeLuma, measurePatch } from '../../raster/image';
import type { FittedPortrait } from '../fittedPortrait';
import { sampleMask } from '../parsing/parsedPhoto';
import type { PhotoWeights } from './photoWeights';
import type { SkinFill } from './skinFill';
import { sampleAtVertex, type SkinGrid } from './skinGrid';
import { SKIN } from './skinParameters';

/**
 * The atlas leaves out the shading at the edge of the face, which would stretch into stains on a
 * turned head. Returns the factor per vertex that restores it in the frontal view; 255 stands for 1.
 */
export function computeRimShades(
  { asset, head, photo, parsed, shape }: FittedPortrait,
  grid: SkinGrid,
  { own, mirror }: PhotoWeights,
  { colors }: SkinFill,
): Uint8Array {
  const { minShade, typicalShade, normalRamp } = SKIN.rim;
  return asset.parts.map((part, vertex) => {
    if (part !== HEAD_PART.skin) return 255;
    const sampleValue = (field: Float32Array): number => sampleAtVertex(field, asset.uvs, vertex);
    const [x, y] = [head.photoPoints[vertex * 2], head.photoPoints[vertex * 2 + 1]];
    const photoLuma = measurePatch(photo, x, y).luma;
    const fillLuma = computeLuma(
      sampleValue(colors[0]),
      sampleValue(colors[1]),
      sampleValue(colors[2]),
    );
    const atlasLuma = lerp(fillLuma, photoLuma, sampleValue(own) + sampleValue(mirror));
    // The rim of a turned head is not that of the frontal view.
    const confidence =
      sampleMask(parsed.masks.faceSkin, x, y) * (1 - shape.symmetry) * (1 - sampleValue(grid.neck));
    const shade = lerp(
      lerp(1, typicalShade, applyRamp(normalRamp, head.normals[vertex * 3 + 2])),
      clamp((photoLuma + 1) / (atlasLuma + 1), minShade, 1),
      confidence,
    );
    return Math.round(
      255 * lerp(shade, 1, Math.max(sampleValue(grid.relief), asset.torsoWeights[vertex] / 255)),
    );
  });
}
