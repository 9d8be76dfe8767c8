import type { Rgb } from '../../../types/model';
import type { PhotoAnalysis } from '../parsing/analyzePhoto';
import { clamp, lerp, smoothstep } from '../../math';
import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';
import { CHART_SIZE, sampleChart } from '../../mesh/headChart';
import { blurField } from '../../raster/blur';
import { inpaintFields } from '../../raster/field';
import { computeLuma, computeTrimmedMean } from '../../raster/image';
import { sampleAtVertex, type ProjectedSurface } from './projection';

/** Standard deviation of the brightness of smooth skin, relative to its mean. */
const SKIN_CONTRAST = 0.025;

/** Darkening of the jaw's underside and of the neck below it, which outlines the jaw from the side. */
const JAW_SHADOW = 0.24;

/** Brightness of a closed eyelid relative to the cheek. */
const LID_SHADE = 0.9;

/** Factors from the cheek tone to the colour of an ear. */
const EAR_TINT: Rgb = [0.98, 0.94, 0.96];

/** The photo as seen on the vertices of `surface`. */
export interface PhotoSamples {
  surface: ProjectedSurface;
  weights: Float32Array;
  /** Lighting correction per vertex. */
  gains: Float32Array;
}

/**
 * Returns red, green, blue and contrast as fields of the head chart: the photo's values where it
 * shows the surface, interpolated elsewhere, or `fallback` if it shows none of it.
 */
function diffusePhoto(
  { surface, weights, gains }: PhotoSamples,
  { frame }: PhotoAnalysis,
  fallback: Rgb,
): Float32Array[] {
  const sources = [...frame.channels, frame.contrast];
  const weightSums = new Float32Array(CHART_SIZE * CHART_SIZE).fill(1e-6);
  const sums = [...fallback, SKIN_CONTRAST].map((value) => weightSums.map((sum) => sum * value));
  weights.forEach((weight, vertex) => {
    if (weight === 0) return;
    const { chartPoints } = surface;
    const cell =
      Math.round(chartPoints[vertex * 2 + 1]) * CHART_SIZE + Math.round(chartPoints[vertex * 2]);
    weightSums[cell] += weight;
    sources.forEach((source, channel) => {
      const gain = channel < 3 ? gains[vertex] : 1;
      sums[channel][cell] += weight * gain * sampleAtVertex(source, surface, vertex);
    });
  });
  const means = sums.map((channel) => channel.map((sum, cell) => sum / weightSums[cell]));
  const confidences = weightSums.map((sum) => Math.min(1, sum));
  return inpaintFields(means, confidences).map((channel) => blurField(channel, 1));
}

/** Returns the cheek tone averaged with the skin at the photo's edge, which is less flushed and lit. */
function estimateSideTone(
  asset: HeadAsset,
  { surface, weights, gains }: PhotoSamples,
  { frame, regions, skinColor }: PhotoAnalysis,
): number[] {
  const colors: Rgb[] = [skinColor];
  weights.forEach((weight, vertex) => {
    if (weight < 0.3 || sampleAtVertex(regions.innerFace, surface, vertex) > 0.1) return;
    const gain = (gains[vertex] * 255) / asset.occlusion[vertex];
    colors.push(
      frame.channels.map((field) => gain * sampleAtVertex(field, surface, vertex)) as Rgb,
    );
  });
  return computeTrimmedMean(colors, 0.35, 0.85).map((value, channel) =>
    lerp(skinColor[channel], value, 0.7),
  );
}

/**
 * Returns red, green, blue and contrast per vertex of the head. They continue the photo's edge,
 * including a beard along the jaw, and blend to the cheek tone towards the ears and the back.
 */
export function computeSkinFill(
  asset: HeadAsset,
  samples: PhotoSamples,
  analysis: PhotoAnalysis,
): Float32Array {
  const { positions, normals, chartPoints } = samples.surface;
  const fields = diffusePhoto(samples, analysis, analysis.skinColor);
  const tone = estimateSideTone(asset, samples, analysis);
  const fill = new Float32Array(asset.parts.length * 4);
  asset.parts.forEach((part, vertex) => {
    const y = positions[vertex * 3 + 1];
    const z = positions[vertex * 3 + 2];
    const earWeight = asset.earWeights[vertex] / 255;
    const neckWeight = asset.neckWeights[vertex] / 255;
    const depthBelowJaw = -0.62 - 0.8 * z - y;
    const jawShadow =
      lerp(
        0.6 * neckWeight * smoothstep(0.6, 0.1, depthBelowJaw),
        1,
        smoothstep(-0.25, -0.7, normals[vertex * 3 + 1]),
      ) *
      smoothstep(-0.42, -0.85, y) *
      smoothstep(-0.3, 0.05, z) *
      smoothstep(0.75, 0.45, z) *
      (1 - earWeight);
    const lidWeight = Math.max(
      asset.eyelidWeights[vertex] / 255,
      smoothstep(0.74, 0.84, z) *
        smoothstep(0, 0.05, sampleAtVertex(analysis.regions.eyes, samples.surface, vertex)),
    );
    const photoRatio =
      Number(part === HEAD_PART.skin) *
      lerp(
        smoothstep(-0.15, lerp(0.35, 0.2, smoothstep(-0.4, -0.7, y)), z),
        smoothstep(-0.45, 0.25, z),
        neckWeight,
      ) *
      smoothstep(1.05, 0.5, y) *
      lerp(0.4, 1, smoothstep(-1.7, -1.3, y)) *
      (1 - earWeight);
    // An ear's folds need stronger shading than the ambient occlusion gives.
    const occlusion =
      (asset.occlusion[vertex] / 255) ** (1 + 0.8 * earWeight) *
      (1 + earWeight * (0.13 + 0.16 * normals[vertex * 3 + 1]));
    for (let channel = 0; channel < 3; channel++) {
      // Light that scatters in the skin keeps shadows warm.
      const shade = occlusion ** (0.92 + 0.08 * channel) * lerp(1, EAR_TINT[channel], earWeight);
      const diffused = sampleChart(fields[channel], chartPoints, vertex);
      const lidColor = lerp(diffused, LID_SHADE * analysis.skinColor[channel], 0.7);
      fill[vertex * 4 + channel] = lerp(
        // The diffused photo already holds a part of the jaw's shadow.
        lerp(tone[channel] * shade, diffused, photoRatio) *
          (1 - JAW_SHADOW * jawShadow * (1 - photoRatio / 2)),
        lidColor,
        lidWeight,
      );
    }
    const contrast = clamp(sampleChart(fields[3], chartPoints, vertex), SKIN_CONTRAST, 0.16);
    const contrastRatio =
      photoRatio * (1 - asset.eyelidWeights[vertex] / 255) * smoothstep(0, -0.3, y);
    fill[vertex * 4 + 3] = lerp(SKIN_CONTRAST, contrast, contrastRatio);
  });
  return fill;
}

/** Returns red, green and blue of the hair without its highlights, as fields of the head chart. */
export function computeHairFill(samples: PhotoSamples, analysis: PhotoAnalysis): Float32Array[] {
  const { hairColor } = analysis;
  const [red, green, blue] = diffusePhoto(samples, analysis, hairColor).map((field) =>
    blurField(field, 2),
  );
  const hairLuma = computeLuma(...hairColor) + 10;
  const photoRatios = red.map((_, cell) => {
    const lumaRatio = (computeLuma(red[cell], green[cell], blue[cell]) + 10) / hairLuma;
    const proximity = smoothstep(-0.4, 0.4, samples.surface.positions[cell * 3 + 2]);
    return lerp(0.3, 0.9, proximity) / Math.max(1, lumaRatio) ** 4;
  });
  return [red, green, blue].map((field, channel) =>
    field.map((value, cell) => lerp(hairColor[channel], value, photoRatios[cell])),
  );
}

/** Returns `samples` with each weight multiplied by the frame's `mask`. */
export function maskSamples(samples: PhotoSamples, mask: Float32Array): PhotoSamples {
  const weights = samples.weights.map(
    (weight, vertex) => weight * sampleAtVertex(mask, samples.surface, vertex),
  );
  return { ...samples, weights };
}
