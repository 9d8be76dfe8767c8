import { clampToLids, type EyeAppearance } from '../features/measureEye';
import { clamp, lerp, smoothstep } from '../../math';
import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import { CHART_CELL_SIZE, sampleChart } from '../../mesh/headChart';
import type { HairShell } from '../hair/hairShell';
import { getStrandAzimuth } from '../hair/hairTraits';
import { blurField } from '../../raster/blur';
import type { PhotoSamples } from './colorFill';
import { STRAND_TILE_DENSITY } from './detailTiles';
import { ATTRIBUTE, ATTRIBUTE_COUNT, SHADOW_COVERAGE } from './layers';
import { sampleAtVertex, type ProjectedSurface } from './projection';

/** Converts the strand azimuth to a distance across the strands, in head space units. */
const MEAN_HAIR_RADIUS = 0.8;

/** Returns the attributes of each vertex, with those of the photo layer set. */
export function createAttributes({ surface, weights, gains }: PhotoSamples): Float32Array {
  const attributes = new Float32Array(weights.length * ATTRIBUTE_COUNT);
  for (let vertex = 0, start = 0; vertex < weights.length; vertex++, start += ATTRIBUTE_COUNT) {
    attributes[start + ATTRIBUTE.viewX] = surface.viewPoints[vertex * 2];
    attributes[start + ATTRIBUTE.viewY] = surface.viewPoints[vertex * 2 + 1];
    attributes[start + ATTRIBUTE.photoWeight] = weights[vertex];
    attributes[start + ATTRIBUTE.gain] = gains[vertex];
  }
  return attributes;
}

/** Sets the skin layer's attributes from `skinFill`, and keeps the eyeballs' image off the lids. */
export function setSkinAttributes(
  attributes: Float32Array,
  { parts }: HeadAsset,
  skinFill: Float32Array,
  eyes: EyeAppearance[],
): void {
  for (let vertex = 0, start = 0; vertex < parts.length; vertex++, start += ATTRIBUTE_COUNT) {
    for (let channel = 0; channel < 3; channel++) {
      attributes[start + ATTRIBUTE.skinColor + channel] = skinFill[vertex * 4 + channel];
    }
    attributes[start + ATTRIBUTE.skinContrast] = skinFill[vertex * 4 + 3];
    if (parts[vertex] !== HEAD_PART.skin) continue;
    const x = attributes[start + ATTRIBUTE.viewX];
    const y = attributes[start + ATTRIBUTE.viewY];
    attributes[start + ATTRIBUTE.viewY] = clampToLids(eyes[0], x, clampToLids(eyes[1], x, y));
  }
}

/** Returns the `hairCoverage` of each vertex of the head. `photoMask` is a field of the frame. */
export function computeScalpCoverages(
  asset: HeadAsset,
  { surface, weights }: PhotoSamples,
  shell: HairShell,
  photoMask: Float32Array,
): Float32Array {
  const nearbyThicknesses = blurField(shell.thicknesses, 2, 2);
  return weights.map((weight, vertex) => {
    // Where the photo shows, it holds the real shadow.
    const photoWeight = weight * sampleAtVertex(photoMask, surface, vertex);
    const thickness = sampleChart(nearbyThicknesses, surface.chartPoints, vertex);
    const earWeight = asset.earWeights[vertex] / 255;
    const shadow = clamp(thickness / 0.08 - 0.01, 0, 1) * (1 - photoWeight) * (1 - 0.7 * earWeight);
    const coverage = sampleChart(shell.coverage, surface.chartPoints, vertex) * (1 - earWeight);
    return lerp(SHADOW_COVERAGE * Math.max(shadow, smoothstep(0, 0.6, coverage)), 1, coverage);
  });
}

/** Sets the strand layer's attributes. `hair.fill` holds fields of the head chart. */
export function setStrandAttributes(
  attributes: Float32Array,
  { positions, normals, chartPoints }: ProjectedSurface,
  hair: { fill: Float32Array[]; sweep: number; sheen: number },
  coverages: Float32Array,
): void {
  for (let vertex = 0, start = 0; start < attributes.length; vertex++, start += ATTRIBUTE_COUNT) {
    const offset = vertex * 3;
    const shade = 0.94 + 0.26 * normals[offset + 1];
    const sheen = hair.sheen * smoothstep(0.3, 0, Math.abs(normals[offset + 1] - 0.42));
    for (let channel = 0; channel < 3; channel++) {
      attributes[start + ATTRIBUTE.hairColor + channel] =
        shade * sampleChart(hair.fill[channel], chartPoints, vertex) + sheen;
    }
    const azimuth = getStrandAzimuth(
      positions[offset],
      positions[offset + 1],
      positions[offset + 2],
      hair.sweep,
    );
    attributes[start + ATTRIBUTE.hairCoverage] = coverages[vertex];
    attributes[start + ATTRIBUTE.strandColumn] = azimuth * MEAN_HAIR_RADIUS * STRAND_TILE_DENSITY;
    attributes[start + ATTRIBUTE.strandRow] =
      chartPoints[vertex * 2 + 1] * CHART_CELL_SIZE * STRAND_TILE_DENSITY;
  }
}
