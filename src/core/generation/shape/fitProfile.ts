import type { Point } from '../../../types/layout';
import { lerp, smoothstep } from '../../math';
import { getGroupControls } from './controls';
import type { HeadAsset } from '../../mesh/headAsset';

/** The generic jaw's angle and throat lie this much further back than average ones. */
const JAW_ANGLE_OFFSET = 0.08;
const THROAT_OFFSET = 0.09;

/** A Gaussian change of depth on the generic face, mirrored about X = 0. */
interface DepthOffset extends Point {
  radiusX: number;
  radiusY: number;
  /** Forward displacement at the centre. */
  depth: number;
}

function evaluateGaussian(x: number, y: number): number {
  const squaredDistance = x * x + y * y;
  return squaredDistance < 7 ? Math.exp(-squaredDistance) : 0;
}

/**
 * A front view holds no depth, so the offsets follow proportions: a long, narrow nose projects
 * further, with a stronger brow ridge and flatter cheeks, and so do full lips.
 */
function listDepthOffsets(targets: Point[]): DepthOffset[] {
  const [nose, mouth] = [getGroupControls(targets, 'nose'), getGroupControls(targets, 'mouth')];
  const nasalIndex = (nose[1].x - nose[5].x) / Math.max(0.1, nose[0].y - nose[3].y);
  const lipFullness = smoothstep(0.12, 0.26, mouth[3].y - mouth[8].y);
  const relief = (smoothstep(1.1, 0.8, nasalIndex) + 1 - lipFullness) / 2;
  return Object.values({
    browRidge: { x: 0, y: 0.2, radiusX: 0.35, radiusY: 0.14, depth: lerp(0.01, 0.035, relief) },
    browTail: { x: 0.54, y: 0.2, radiusX: 0.17, radiusY: 0.15, depth: 0.06 },
    outerCanthus: { x: 0.48, y: 0, radiusX: 0.14, radiusY: 0.14, depth: -0.033 },
    innerCanthus: { x: 0.17, y: 0, radiusX: 0.08, radiusY: 0.12, depth: 0.01 },
    dorsum: { x: 0, y: -0.2, radiusX: 0.115, radiusY: 0.19, depth: lerp(0.035, 0.09, relief) },
    nasalTip: { x: 0, y: -0.42, radiusX: 0.11, radiusY: 0.09, depth: lerp(-0.02, 0.01, relief) },
    ala: { x: 0.18, y: -0.4, radiusX: 0.08, radiusY: 0.1, depth: lerp(0.01, -0.02, relief) },
    cheek: { x: 0.42, y: -0.42, radiusX: 0.18, radiusY: 0.24, depth: lerp(0.01, -0.03, relief) },
    jowl: { x: 0.42, y: -0.8, radiusX: 0.18, radiusY: 0.22, depth: 0.025 },
    lips: { x: 0, y: -0.7, radiusX: 0.28, radiusY: 0.16, depth: lerp(-0.025, 0.03, lipFullness) },
    chin: { x: 0, y: -1.03, radiusX: 0.25, radiusY: 0.16, depth: lerp(0, -0.025, lipFullness) },
  });
}

/** Adjusts the depth of the face, the jaw and the throat in `positions`. */
export function fitProfile(asset: HeadAsset, positions: Float32Array, targets: Point[]): void {
  const depthOffsets = listDepthOffsets(targets);
  for (let start = 0; start < positions.length; start += 3) {
    const x = Math.abs(asset.positions[start]);
    const y = asset.positions[start + 1];
    const z = asset.positions[start + 2];
    const jawWeight =
      smoothstep(0.25, 0.45, x) * evaluateGaussian((y + 0.75) / 0.28, (z - 0.25) / 0.3);
    const throatWeight =
      smoothstep(-0.7, -1.1, y) * smoothstep(0.85, 0.35, z) * smoothstep(-1.2, 0.2, z);
    positions[start + 2] += JAW_ANGLE_OFFSET * jawWeight + THROAT_OFFSET * throatWeight;
    // The eyeballs and the teeth move with the skin in front of them.
    const faceWeight = smoothstep(0.1, 0.55, z);
    for (let index = 0; index < depthOffsets.length && faceWeight > 0; index++) {
      const offset = depthOffsets[index];
      positions[start + 2] +=
        faceWeight *
        offset.depth *
        evaluateGaussian((x - offset.x) / offset.radiusX, (y - offset.y) / offset.radiusY);
    }
  }
}
