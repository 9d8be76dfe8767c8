import { Vector3, type Vector2 } from 'three';
import { lerp, smoothstep } from '../../../src/core/math';
import { computeFalloff } from './curves';
import { ARCH_HEIGHT, locateTooth, type DentalArch } from './teeth';

// Colours are sRGB in [0, 255]. Every `compute…Color` takes tile coordinates in [0, 1].

/** The generic head is a clay bust, so that no skin tone stands for the default. */
export const CLAY_COLOR = new Vector3(214, 205, 222);

const ENAMEL_COLOR = new Vector3(218, 205, 190);
const DENTINE_COLOR = new Vector3(196, 170, 146);
const GUM_COLOR = new Vector3(168, 92, 92);
const TONGUE_COLOR = new Vector3(166, 88, 92);
const INNER_LIP_COLOR = new Vector3(118, 54, 56);
const THROAT_COLOR = new Vector3(34, 12, 14);
const SCLERA_COLOR = new Vector3(214, 208, 222);
const IRIS_COLOR = new Vector3(104, 88, 136);
const PUPIL_COLOR = new Vector3(36, 30, 48);
const HIGHLIGHT_COLOR = new Vector3(255, 255, 255);

export function computeTeethColor(arch: DentalArch, { x: u, y: v }: Vector2): Vector3 {
  const distance = Math.abs(2 * u - 1) * arch.borders.at(-1)!;
  const height = v * ARCH_HEIGHT;
  const { toothIndex, offset } = locateTooth(arch, distance);
  const gumHeight = 0.112 - 0.004 * toothIndex - 0.036 * Math.abs(offset) ** 2.5;
  const gap = smoothstep(0.74, 1.04, Math.abs(offset));
  const depthShadow = smoothstep(0.02, 0.52, distance);
  return ENAMEL_COLOR.clone()
    .lerp(DENTINE_COLOR, 0.7 * smoothstep(0.02, 0.12, height) + 0.25 * offset ** 2)
    .lerp(HIGHLIGHT_COLOR, 0.3 * computeFalloff((offset + 0.15) / 0.35, (height - 0.042) / 0.02))
    .lerp(INNER_LIP_COLOR, 0.36 * gap + 0.45 * depthShadow)
    .lerp(GUM_COLOR, smoothstep(-0.005, 0.005, height - gumHeight))
    .lerp(THROAT_COLOR, 0.5 * smoothstep(0.07, 0.17, height))
    .lerp(THROAT_COLOR, lerp(arch.rootDirection > 0 ? 0 : 0.16, 0.92, depthShadow));
}

export function computeTongueColor({ x: u, y: v }: Vector2): Vector3 {
  const groove = computeFalloff((u - 0.5) / 0.04) * smoothstep(1, 0.85, v);
  return TONGUE_COLOR.clone()
    .lerp(INNER_LIP_COLOR, 0.35 * groove + 0.6 * smoothstep(0.15, 0.5, Math.abs(u - 0.5)))
    .lerp(THROAT_COLOR, smoothstep(1.1, 0.25, v));
}

export function computeCavityColor({ x: u, y: v }: Vector2): Vector3 {
  return INNER_LIP_COLOR.clone()
    .lerp(THROAT_COLOR, smoothstep(-0.1, 0.5, v))
    .lerp(THROAT_COLOR, 0.6 * smoothstep(0.1, 0.25, Math.abs(u - 0.5)));
}

export function computeEyeColor({ x: u, y: v }: Vector2): Vector3 {
  const radius = Math.hypot(u - 0.5, v - 0.49);
  return SCLERA_COLOR.clone()
    .lerp(IRIS_COLOR, smoothstep(0.2, 0.185, radius))
    .lerp(
      PUPIL_COLOR,
      Math.max(0.45 * computeFalloff((radius - 0.18) / 0.02), smoothstep(0.085, 0.07, radius)),
    )
    .lerp(PUPIL_COLOR, 0.4 * smoothstep(0.48, 0.32, v) + 0.25 * smoothstep(0.25, 0.5, radius))
    .lerp(HIGHLIGHT_COLOR, smoothstep(0.035, 0.015, Math.hypot(u - 0.45, v - 0.44)));
}
