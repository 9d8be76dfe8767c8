import { smoothstep } from '../../../src/core/math';
import { computeEarWeight } from './regions';
import type { Vertex } from './surface';

const LOBE_ROOT_X = 0.66;
const LOBE_CURVATURE = 7;

/** Lifts the outer corner of each earlobe, which is square from the front in the base mesh. */
export function roundEarlobes(vertices: readonly Vertex[]): void {
  for (const { position } of vertices) {
    const protrusion = Math.max(0, Math.abs(position.x) - LOBE_ROOT_X);
    const lobeWeight = computeEarWeight(position) * smoothstep(-0.2, -0.48, position.y);
    position.y += LOBE_CURVATURE * protrusion ** 2 * lobeWeight;
  }
}
