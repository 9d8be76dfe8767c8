import type { Vector3 } from 'three';
import { smoothstep } from '../../../src/core/math';
import { evaluateCurve, type Curve } from '../../../src/core/curve';

/** Y of the border between the head and the neck as a function of Z. */
const JAWLINE: Curve = {
  inputs: [-0.6, 0, 0.2, 0.5, 0.8, 1],
  outputs: [-0.6, -0.55, -0.78, -1, -1.14, -1.2],
};

function measureDepthBelowJaw({ y, z }: Vector3): number {
  return evaluateCurve(JAWLINE, z) - y;
}

export function computeEarWeight({ x, y, z }: Vector3): number {
  const skullX = 0.715 + 0.16 * y + 0.1 * z;
  const radius = Math.hypot((y + 0.18) / 0.3, z / 0.19);
  return (
    smoothstep(1.2, 1, radius) *
    smoothstep(-0.02, 0.03, Math.abs(x) - skullX + 0.2 * smoothstep(0.65, 0.45, radius))
  );
}

export function computeNeckWeight(position: Vector3): number {
  return smoothstep(-0.03, 0.15, measureDepthBelowJaw(position));
}
