import type { PhotoAnalysis } from '../parsing/analyzePhoto';
import { clamp, lerp, smoothstep } from '../../math';
import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import { computeLuma } from '../../raster/image';
import { ATTRIBUTE, ATTRIBUTE_COUNT } from './layers';
import { sampleAtVertex, type ProjectedSurface } from './projection';

const MIN_SHADE = 0.5;

/** The shade of edge-on skin where the photo gives no measurement. */
const TYPICAL_SHADE = 0.78;

interface RimInput {
  asset: HeadAsset;
  head: ProjectedSurface;
  analysis: PhotoAnalysis;
  /** That of `FaceShape`: the rim of a turned head is not that of the frontal view. */
  symmetry: number;
  /** The vertex attributes and the photo mask with which the skin was painted. */
  attributes: Float32Array;
  photoMask: Float32Array;
  /** The lighting correction per vertex, before the cheeks' shading is lifted. */
  gains: Float32Array;
}

/**
 * The atlas leaves out the shading at the edge of the face, which would stretch into stains on a
 * turned head. Returns the factor per vertex that restores it in the frontal view; 255 stands for 1.
 */
export function computeRimShades(input: RimInput): Uint8Array {
  const { asset, head, symmetry, attributes, photoMask, gains } = input;
  const { frame, regions, skin } = input.analysis;
  const [red, green, blue] = frame.channels;
  return asset.parts.map((part, vertex) => {
    const rimWeight = smoothstep(0.85, 0.7, head.positions[vertex * 3 + 2]);
    if (part !== HEAD_PART.skin || rimWeight === 0) return 255;
    const sampleValue = (field: Float32Array): number => sampleAtVertex(field, head, vertex);
    const readAttribute = (offset: number): number => attributes[vertex * ATTRIBUTE_COUNT + offset];
    const { skinColor, gain, photoWeight, hairCoverage } = ATTRIBUTE;
    const photoLuma = computeLuma(sampleValue(red), sampleValue(green), sampleValue(blue));
    const atlasLuma = lerp(
      computeLuma(
        readAttribute(skinColor),
        readAttribute(skinColor + 1),
        readAttribute(skinColor + 2),
      ) * Math.max(0.1, 1 - 1.4 * readAttribute(hairCoverage)),
      photoLuma * readAttribute(gain),
      readAttribute(photoWeight) * sampleValue(photoMask),
    );
    const faceProximity = sampleValue(regions.faceProximity);
    const shade = lerp(
      lerp(1, TYPICAL_SHADE, smoothstep(0.6, 0.05, head.normals[vertex * 3 + 2])),
      clamp((photoLuma * gains[vertex] + 1) / (atlasLuma + 1), MIN_SHADE, 1),
      sampleValue(skin) * (1 - symmetry) * smoothstep(-1.3, -1, head.positions[vertex * 3 + 1]),
    );
    // Well inside the contour, a vertex this far back is hidden behind the face.
    return Math.round(255 * lerp(1, shade, rimWeight * smoothstep(1, 0.95, faceProximity)));
  });
}
