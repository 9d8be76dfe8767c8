import type { PhotoAnalysis } from '../analysis/analyzePhoto';
import { FRAME_SIZE, listCells } from '../analysis/viewFrame';
import { clamp, lerp, smoothstep } from '../math';
import { blurField } from '../raster/blur';
import { createField } from '../raster/field';
import { computeLuma } from '../raster/image';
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

export function estimateHairTraits({ frame, hair }: PhotoAnalysis, shell: HairShell): HairTraits {
  const [red, green, blue] = frame.channels;
  const logLuma = createField(FRAME_SIZE, (cell) =>
    hair[cell] > 0 ? Math.log(computeLuma(red[cell], green[cell], blue[cell]) + 20) : 0,
  );
  const interiorCells = listCells(blurField(hair, 2).map((value) => Number(value > 0.97))).filter(
    (cell) => cell >= FRAME_SIZE && cell < hair.length - FRAME_SIZE,
  );
  const contrasts = Float32Array.from(interiorCells, (cell) => frame.contrast[cell]).sort();
  const curl = smoothstep(0.52, 0.3, measureCoherence(logLuma, interiorCells));
  return {
    curl,
    // Parallel strands that lie flat are long and tied back.
    strandLength: clamp(
      Math.max(shell.strandLength, lerp(0.6, -0.6, curl)),
      0.03,
      lerp(0.9, 0.25, curl),
    ),
    contrast: clamp(2.2 * (contrasts[contrasts.length >> 1] ?? 0.1), 0.04, 0.3),
    sweep: 0.9 * (1 - shell.looseness),
  };
}

/** Returns the coordinate that is constant along a strand through `x`, `y`, `z`. */
export function getStrandAzimuth(x: number, y: number, z: number, sweep: number): number {
  return Math.atan2(Math.abs(x), z - sweep * (y > 0 ? y : 0.4 * Math.tanh(y / 0.4)));
}
