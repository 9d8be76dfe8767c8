import type { PhotoAnalysis } from '../parsing/analyzePhoto';
import type { Silhouette } from '../parsing/silhouette';
import { createSubjectField, FRAME_SIZE } from '../parsing/viewFrame';
import { clamp, lerp, smoothstep } from '../../math';
import { joinArc } from './fitSkull';
import { blurField } from '../../raster/blur';

import { computeLuma } from '../../raster/image';
import { computeMean, smoothProfile } from '../../raster/profile';
import type { HairShell } from './hairShell';

/** What the strands look like where the photo does not show them. */
export interface HairTraits {
  /** 0 for parallel strands and 1 for tight curls. */
  curl: number;
  /** Visible length of a strand in head space units. */
  strandLength: number;
  /** Standard deviation of the strands' brightness, relative to its mean. */
  contrast: number;
  /** Distance that a strand moves backwards per unit that it falls. */
  sweep: number;
  /** 0 for a sleek outline and 1 for a ragged one. */
  roughness: number;
  /** Luma of the highlight that circles the crown of smooth hair. */
  sheen: number;
}

/** Returns the mean coherence of the structure tensor over `cells`: 1 if all edges are parallel. */
function measureCoherence(logLuma: Float32Array, cells: number[]): number {
  const tensor = [0, 1, 2].map(() => new Float32Array(logLuma.length));
  for (const cell of cells) {
    const gradientX = logLuma[cell + 1] - logLuma[cell - 1];
    const gradientY = logLuma[cell + FRAME_SIZE] - logLuma[cell - FRAME_SIZE];
    const magnitude = Math.sqrt(gradientX ** 2 + gradientY ** 2) + 1e-4;
    tensor[0][cell] = (gradientX ** 2 - gradientY ** 2) / magnitude;
    tensor[1][cell] = (2 * gradientX * gradientY) / magnitude;
    tensor[2][cell] = magnitude;
  }
  const [cosines, sines, magnitudes] = tensor.map((component) => blurField(component, 4));
  return cells.reduce(
    (sum, cell) => sum + Math.hypot(cosines[cell], sines[cell]) / magnitudes[cell] / cells.length,
    0,
  );
}

/** Returns the mean deviation of the outline above the ears from its smoothed version. */
function measureRaggedness(silhouette: Silhouette): number {
  const radii = joinArc(silhouette.map((side) => side.outlineRadii)).slice(5, -5);
  const smoothRadii = smoothProfile(radii, 1);
  return computeMean(
    radii.map((radius, index) => Math.min(0.03, Math.abs(radius - smoothRadii[index]))),
  );
}

export function estimateHairTraits(
  { frame, hair, hairColor }: PhotoAnalysis,
  silhouette: Silhouette,
  shell: HairShell,
): HairTraits {
  const [red, green, blue] = frame.channels;
  const logLuma = createSubjectField(frame, (cell) =>
    hair[cell] > 0 ? Math.log(computeLuma(red[cell], green[cell], blue[cell]) + 20) : 0,
  );
  const hairProximity = blurField(hair, 2);
  const interiorCells = frame.subjectCells.filter(
    (cell) => hairProximity[cell] > 0.97 && cell >= FRAME_SIZE && cell < hair.length - FRAME_SIZE,
  );
  const contrasts = Float32Array.from(interiorCells, (cell) => frame.contrast[cell]).sort();
  const roughness = smoothstep(0.002, 0.01, measureRaggedness(silhouette));
  // Sensor noise in dark hair is incoherent too, so thin hair with a sleek outline is not curly.
  const maxCurl = lerp(0.55, 1, Math.max(roughness, smoothstep(0.2, 0.35, shell.meanThickness)));
  const incoherence = smoothstep(0.5, 0.28, measureCoherence(logLuma, interiorCells));
  const curl = maxCurl * incoherence;
  return {
    curl,
    // Parallel strands that lie flat are long and tied back.
    strandLength: clamp(
      Math.max(
        3 * (shell.meanThickness - 0.015) + shell.hangingLength,
        lerp(0.6, -0.6, incoherence),
      ),
      0.02,
      lerp(0.9, 0.25, curl),
    ),
    contrast:
      lerp(1, 0.6, smoothstep(40, 140, computeLuma(...hairColor))) *
      clamp(
        3 * (contrasts[contrasts.length >> 1] ?? 0.1),
        0.16,
        Math.min(0.26, 0.14 + shell.meanThickness),
      ),
    sweep: 0.9 * (1 - shell.looseness),
    roughness,
    sheen: 16 * (1 - incoherence),
  };
}

/** Returns the coordinate that is constant along a strand through `x`, `y`, `z`. */
export function getStrandAzimuth(x: number, y: number, z: number, sweep: number): number {
  return Math.atan2(Math.abs(x), z - sweep * (y > 0 ? y : 0.4 * Math.tanh(y / 0.4)));
}
