import { Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../../src/core/math';

// A guide is a flat XYZ list in head space, from the root to the tip. The guides of one list run
// from the edge of the face to the back of the head.

export function mirrorGuides(guides: number[][]): number[][] {
  return guides.map((guide) => guide.map((value, index) => (index % 3 === 0 ? -value : value)));
}

/** Returns each of `upperGuides` continued by the entry of `lowerGuides` at its index. */
export function joinGuides(upperGuides: number[][], lowerGuides: number[][]): number[][] {
  return upperGuides.map((guide, index) => [...guide, ...lowerGuides[index]]);
}

/** Returns `guides` continued downwards by one point per level. */
export function extendGuides(
  guides: number[][],
  levels: { y: number; radiusScale: number; forwardTurn: number }[],
): number[][] {
  return guides.map((guide) => {
    const end = new Vector3().fromArray(guide, guide.length - 3);
    const [radius, azimuth] = [Math.hypot(end.x, end.z), Math.atan2(end.x, end.z)];
    const points = levels.map(({ y, radiusScale, forwardTurn }) =>
      new Vector3().setFromCylindricalCoords(
        radius * radiusScale,
        azimuth - forwardTurn * RADIANS_PER_DEGREE * Math.sin(azimuth),
        y - 0.08 * end.z,
      ),
    );
    return [...guide, ...points.flatMap((point) => point.toArray())];
  });
}

/** From a parting to eye level, all on the +X side. */
// prettier-ignore
export const PARTED_GUIDES = {
  center: [
    [0, 0.68, 0.92,   0.25, 0.66, 0.88,  0.54, 0.42, 0.72,  0.7, 0, 0.55],
    [0, 0.95, 0.62,   0.34, 0.88, 0.58,  0.68, 0.5, 0.42,   0.82, 0, 0.28],
    [0, 1.1, 0.15,    0.38, 0.98, 0.12,  0.72, 0.52, 0.04,  0.86, 0, -0.02],
    [0, 1.08, -0.25,  0.32, 0.95, -0.35, 0.6, 0.52, -0.46,  0.68, 0, -0.5],
    [0, 1.06, -0.3,   -0.02, 0.9, -0.62, -0.04, 0.5, -0.9,  -0.05, 0, -0.93],
  ],
  /** The narrow side of a side parting. */
  narrow: [
    [0.32, 0.68, 0.86, 0.47, 0.6, 0.79,  0.63, 0.36, 0.66,  0.72, 0, 0.52],
    [0.32, 0.9, 0.58,  0.52, 0.76, 0.52, 0.72, 0.42, 0.38,  0.82, 0, 0.27],
    [0.28, 1.05, 0.15, 0.52, 0.86, 0.12, 0.74, 0.48, 0.04,  0.86, 0, -0.02],
    [0.18, 1.06, -0.25, 0.4, 0.9, -0.35, 0.62, 0.5, -0.46,  0.68, 0, -0.5],
    [0.15, 1.05, -0.3, 0.08, 0.9, -0.62, 0, 0.5, -0.9,      -0.05, 0, -0.93],
  ],
  /** The wide side, which crosses the forehead. */
  wide: [
    [-0.32, 0.68, 0.86, 0.05, 0.6, 0.98, 0.48, 0.36, 0.82,  0.71, 0, 0.56],
    [-0.32, 0.9, 0.58, 0.15, 0.92, 0.68, 0.66, 0.52, 0.48,  0.82, 0, 0.29],
    [-0.28, 1.05, 0.15, 0.22, 1.06, 0.16, 0.72, 0.54, 0.06, 0.86, 0, -0.02],
    [-0.18, 1.06, -0.25, 0.22, 1, -0.33, 0.6, 0.52, -0.46,  0.68, 0, -0.5],
    [-0.15, 1.05, -0.3, -0.1, 0.9, -0.62, -0.06, 0.5, -0.9, -0.05, 0, -0.93],
  ],
};

/** Continuations of the first three parted guides over the chest, and of the last three down the back. */
// prettier-ignore
export const LONG_GUIDES = {
  front: [
    [0.7, -0.55, 0.46,  0.6, -1.15, 0.42,  0.54, -1.8, 0.56,  0.52, -2.5, 0.84],
    [0.85, -0.55, 0.26, 0.82, -1.15, 0.26, 0.8, -1.8, 0.48,   0.76, -2.55, 0.83],
    [0.92, -0.55, 0.02, 0.96, -1.15, 0.08, 1.03, -1.8, 0.38,  1.02, -2.4, 0.7],
  ],
  back: [
    [0.9, -0.55, -0.1,   0.92, -1.1, -0.4,   0.95, -1.6, -0.86, 0.88, -2.3, -1.12],
    [0.68, -0.55, -0.55, 0.64, -1.15, -0.7,  0.58, -1.8, -1,    0.52, -2.45, -1.18],
    [-0.05, -0.55, -0.92, -0.05, -1.15, -0.92, -0.05, -1.8, -1.05, -0.05, -2.5, -1.2],
  ],
};

/** A fringe that is swept from a side parting towards -X. */
// prettier-ignore
export const SWEPT_FRINGE_GUIDES = [
  [0.36, 0.72, 0.82,  0.24, 0.6, 0.94,  0.05, 0.45, 1.02,  -0.2, 0.32, 1.02],
  [0.34, 0.84, 0.68,  0.04, 0.78, 0.86, -0.32, 0.52, 0.92, -0.6, 0.22, 0.76],
  [0.32, 0.98, 0.42,  -0.1, 0.98, 0.56, -0.55, 0.62, 0.58, -0.74, 0.12, 0.46],
  [0.26, 1.07, 0,     -0.15, 1.08, 0.1, -0.58, 0.75, 0.14, -0.78, 0.28, 0.12],
];

/** A fringe that falls straight to the eyebrows. */
// prettier-ignore
export const FULL_FRINGE_GUIDES = [
  [0.08, 1, 0.52,  0.38, 0.8, 0.74,  0.56, 0.48, 0.76,  0.65, 0.08, 0.68],
  [0.03, 1, 0.55,  0.17, 0.82, 0.82, 0.26, 0.54, 0.95,  0.3, 0.22, 1],
  [-0.03, 1, 0.55, -0.15, 0.82, 0.82, -0.24, 0.54, 0.95, -0.3, 0.22, 1],
  [-0.08, 1, 0.52, -0.38, 0.8, 0.74, -0.56, 0.48, 0.76, -0.65, 0.08, 0.68],
];

/** From a centre parting over the temple to a tie behind the crown, on the +X side. */
// prettier-ignore
export const TIED_GUIDES = [
  [0, 0.68, 0.92,  0.36, 0.62, 0.84,  0.72, 0.34, 0.42,  0.7, 0.36, -0.3,   0.05, 0.7, -0.82],
  [0, 0.93, 0.64,  0.34, 0.88, 0.54,  0.6, 0.7, 0.16,    0.5, 0.66, -0.42,  0.04, 0.73, -0.8],
  [0, 1.08, 0.2,   0.18, 1.06, 0.06,  0.28, 1, -0.2,     0.2, 0.9, -0.52,   0.02, 0.75, -0.78],
  [0, 1.05, -0.25, 0.02, 1, -0.4,     0.02, 0.93, -0.54, 0.01, 0.85, -0.66, 0, 0.76, -0.77],
];
