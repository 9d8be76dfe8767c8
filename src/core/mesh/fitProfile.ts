import type { Point } from '../../types/layout';
import { lerp, smoothstep } from '../math';
import { getGroupControls, readControls } from './controls';
import { HEAD_PART, type HeadAsset } from './headAsset';

/** The generic jaw's angle lies this much further back than an average one. */
const JAW_ANGLE_OFFSET = 0.07;

function evaluateGaussian(x: number, y: number): number {
  return Math.exp(-x * x - y * y);
}

/**
 * Adjusts the depth of the nose, cheeks and lips in `positions`. A front view holds no depth, so this
 * follows proportions: a long, narrow nose projects further, and so do full lips.
 */
export function fitProfile(asset: HeadAsset, positions: Float32Array, targets: Point[]): void {
  const [nose, mouth] = [getGroupControls(targets, 'nose'), getGroupControls(targets, 'mouth')];
  const nasalIndex = (nose[1].x - nose[5].x) / Math.max(0.1, nose[0].y - nose[3].y);
  const lipFullness = smoothstep(0.12, 0.26, mouth[3].y - mouth[8].y);
  const prominence = (smoothstep(1.1, 0.8, nasalIndex) + 1 - lipFullness) / 2;
  const noseOffset = lerp(0.015, 0.075, prominence);
  const cheekOffset = lerp(-0.02, -0.06, prominence);
  const lipOffset = lerp(-0.005, 0.04, lipFullness);

  const controls = readControls(asset.positions, asset.controlIndices);
  const tipY = getGroupControls(controls, 'nose')[6].y;
  const lipLineY = getGroupControls(controls, 'mouth')[11].y;
  asset.parts.forEach((part, vertex) => {
    const x = asset.positions[vertex * 3];
    const y = asset.positions[vertex * 3 + 1];
    const z = asset.positions[vertex * 3 + 2];
    if (part === HEAD_PART.eyeball) return;
    const noseWeight =
      // The flat top keeps the tip round.
      Math.tanh(2 * evaluateGaussian(x / 0.115, (y - tipY) / (y > tipY ? 0.29 : 0.16))) *
      smoothstep(0.9, 1.02, z);
    const lipWeight = evaluateGaussian(x / 0.28, (y - lipLineY) / 0.16) * smoothstep(0.5, 0.8, z);
    const cheekWeight =
      part === HEAD_PART.skin
        ? evaluateGaussian((Math.abs(x) - 0.42) / 0.18, (y + 0.42) / 0.24) * smoothstep(0.2, 0.6, z)
        : 0;
    const jawWeight =
      smoothstep(0.25, 0.45, Math.abs(x)) * evaluateGaussian((y + 0.75) / 0.28, (z - 0.3) / 0.35);
    positions[vertex * 3 + 2] +=
      JAW_ANGLE_OFFSET * jawWeight +
      noseOffset * noseWeight +
      lipOffset * lipWeight +
      cheekOffset * cheekWeight;
  });
}
