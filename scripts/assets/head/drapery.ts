import { Vector2, type Vector3 } from 'three';
import { smoothstep } from '../../../src/core/math';
import { computeArmCreaseWeight } from '../../../src/core/mesh/torsoSurface';
import { computeFalloff } from './curves';

/** A ridge of cloth between two points of a plane. `sag` bends it and `contrast` is relative. */
type Fold = [
  startU: number,
  startY: number,
  endU: number,
  endY: number,
  sag: number,
  width: number,
  contrast: number,
];

/** Over X and Y. The two sides differ, as they do in worn clothes. */
const CHEST_FOLDS: Fold[] = [
  [1.78, -2.05, 1.5, -3.3, -0.06, 0.06, 0.1],
  [1.5, -2.0, 1.36, -2.9, 0.03, 0.07, 0.05],
  [1.7, -2.9, 0.75, -4.3, 0.1, 0.1, 0.09],
  [1.62, -3.5, 1.15, -4.9, 0.05, 0.08, 0.09],
  [0.95, -1.65, 0.3, -2.4, 0.1, 0.06, 0.04],
  [0.45, -3.2, 0.15, -5, 0.04, 0.16, 0.05],
  [-1.72, -2.1, -1.55, -3.3, 0.07, 0.06, -0.1],
  [-1.38, -1.9, -1.42, -2.75, -0.03, 0.06, -0.05],
  [-1.68, -3.0, -0.95, -4.1, -0.09, 0.09, -0.09],
  [-1.55, -3.6, -1.25, -4.9, -0.04, 0.08, -0.08],
  [-1.05, -1.7, -0.5, -2.5, -0.08, 0.07, -0.04],
  [-0.7, -3.4, -0.45, -5, -0.05, 0.14, -0.05],
];

/** Over Z and Y. */
const SLEEVE_FOLDS: Fold[] = [
  [0.35, -2.2, -0.5, -3.2, 0.1, 0.08, 0.07],
  [0.45, -2.9, -0.7, -3.9, 0.12, 0.1, 0.09],
  [0.3, -3.7, -0.5, -4.5, 0.06, 0.08, 0.07],
  [-0.6, -2.0, -0.85, -3.3, -0.05, 0.08, 0.06],
];

/** Relative darkening of the sides, the underside, the crease beside the arm and the sleeve's seam. */
const SHADING = {
  side: 0.12,
  top: -0.04,
  underside: 0.5,
  armCrease: 0.13,
  armCreaseLine: 0.2,
  seam: 0.07,
};

function sumFolds(folds: Fold[], u: number, y: number): number {
  return folds.reduce((sum, [startU, startY, endU, endY, sag, width, contrast]) => {
    const axis = new Vector2(endU - startU, endY - startY);
    const point = new Vector2(u - startU, y - startY);
    const ratio = point.dot(axis) / axis.lengthSq();
    const taper = Math.max(0, 4 * ratio * (1 - ratio));
    const offset = (axis.cross(point) / axis.length() - sag * taper) / width;
    return (
      sum -
      contrast * taper ** 2 * (1.8 * offset + 0.4 * Math.sign(contrast)) * computeFalloff(offset)
    );
  }, 0);
}

/** Returns the brightness of a plain garment on the generic torso; 1 in the middle of the chest. */
export function computeDraperyShade({ x, y, z }: Vector3, normal: Vector3): number {
  const sleeveWeight = smoothstep(1.75, 2.05, Math.abs(x));
  const creaseWeight = computeArmCreaseWeight(x, y);
  const seamX = 1.68 + 0.12 * smoothstep(-2.7, -1.7, y);
  return (
    (1 - SHADING.side * normal.x ** 2 - SHADING.top * Math.max(0, normal.y)) *
    (1 - SHADING.underside * smoothstep(0, -1, normal.y)) *
    (1 - SHADING.armCrease * creaseWeight - SHADING.armCreaseLine * creaseWeight ** 16) *
    (1 - SHADING.seam * computeFalloff((Math.abs(x) - seamX) / 0.014)) *
    (1 + sumFolds(CHEST_FOLDS, x, y) + sleeveWeight * sumFolds(SLEEVE_FOLDS, z, y))
  );
}
