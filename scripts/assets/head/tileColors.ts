import { Vector3, type Vector2 } from 'three';
import { hashToUnit } from '../../../src/core/animation/curves';
import { lerp, smoothstep } from '../../../src/core/math';
import { ARCH_HEIGHT } from '../../../src/core/mesh/dentalArches';
import { NEUTRAL_EYE_SHADE } from '../../../src/core/mesh/featureTiles';
import { computeFalloff } from './curves';
import { locateTooth, mapTileToDistance, type DentalArch } from './teeth';

// Colours are sRGB in [0, 255]. Every `compute…Color` takes tile coordinates in [0, 1].

/** The generic head is a clay bust, so that no skin tone stands for the default. */
export const CLAY_COLOR = new Vector3(214, 205, 222);

const ENAMEL_COLOR = new Vector3(240, 229, 213);
const INCISAL_COLOR = new Vector3(205, 196, 190);
const DENTINE_COLOR = new Vector3(222, 194, 162);
const INTERDENTAL_COLOR = new Vector3(140, 92, 70);
const GUM_COLOR = new Vector3(196, 120, 116);
const TONGUE_COLOR = new Vector3(200, 118, 122);
const TONGUE_SHEEN_COLOR = new Vector3(240, 184, 184);
const INNER_LIP_COLOR = new Vector3(128, 52, 54);
const THROAT_COLOR = new Vector3(50, 18, 18);
const SCLERA_COLOR = new Vector3(214, 208, 222);
const IRIS_COLOR = new Vector3(104, 88, 136);
const PUPIL_COLOR = new Vector3(36, 30, 48);
const HIGHLIGHT_COLOR = new Vector3(255, 255, 255);

export function computeTeethColor(arch: DentalArch, { x: u, y: v }: Vector2): Vector3 {
  const distance = mapTileToDistance(arch, u);
  const { toothIndex, offset, edgeInset } = locateTooth(arch, distance);
  const edgeDistance = v * ARCH_HEIGHT;
  const height = edgeDistance + edgeInset - arch.edgeInsets[toothIndex];
  const gumDistance = 0.104 - 0.005 * toothIndex - 0.026 * Math.abs(offset) ** 2.4 - height;
  const borderDistance =
    ((1 - Math.abs(offset)) * (arch.borders[toothIndex + 1] - arch.borders[toothIndex])) / 2;
  // Each tooth behind the incisors stands in the shadow of the one before it.
  const overlapShadow = smoothstep(0.05, 0.3, distance) * smoothstep(0.1, -1, offset);
  const depthShadow = smoothstep(0.12, 0.6, distance);
  const isLower = arch.name === 'lower';
  return ENAMEL_COLOR.clone()
    .lerp(
      DENTINE_COLOR,
      0.55 * smoothstep(0.07, 0, gumDistance) +
        0.2 * offset ** 4 +
        0.25 * smoothstep(0.08, 0.2, distance),
    )
    .lerp(INCISAL_COLOR, 0.45 * smoothstep(0.016, 0, edgeDistance))
    .lerp(
      HIGHLIGHT_COLOR,
      0.5 * computeFalloff((offset + 0.2) / 0.3, (height - 0.045) / 0.016, distance / 0.2),
    )
    .lerp(INTERDENTAL_COLOR, 0.36 * computeFalloff(borderDistance / 0.0045) + 0.3 * overlapShadow)
    .lerp(GUM_COLOR, smoothstep(0.005, -0.005, gumDistance))
    .lerp(INTERDENTAL_COLOR, lerp(isLower ? 0.14 : 0, 0.7, depthShadow))
    .lerp(THROAT_COLOR, 0.45 * smoothstep(0.1, 0.17, height))
    .lerp(THROAT_COLOR, lerp(isLower ? 0.08 : 0, isLower ? 0.85 : 0.55, depthShadow));
}

export function computeTongueColor({ x: u, y: v }: Vector2): Vector3 {
  const sideRatio = Math.abs(2 * u - 1);
  const groove = computeFalloff(sideRatio / 0.07) * smoothstep(0.98, 0.75, v);
  const papilla = hashToUnit(Math.round(u * 70), Math.round(v * 110));
  return TONGUE_COLOR.clone()
    .lerp(
      TONGUE_SHEEN_COLOR,
      (0.25 + 0.4 * papilla) * computeFalloff((sideRatio - 0.35) / 0.32, (v - 0.7) / 0.17),
    )
    .lerp(INNER_LIP_COLOR, 0.1 * papilla + 0.3 * groove)
    .lerp(
      INNER_LIP_COLOR,
      0.7 * Math.max(smoothstep(0.6, 1.05, sideRatio), smoothstep(0.88, 1.04, v)),
    )
    .lerp(THROAT_COLOR, smoothstep(0.62, 0.05, v));
}

export function computeCavityColor({ x: u, y: v }: Vector2): Vector3 {
  return INNER_LIP_COLOR.clone()
    .lerp(THROAT_COLOR, smoothstep(-0.1, 0.5, v))
    .lerp(THROAT_COLOR, 0.5 * smoothstep(0.1, 0.25, Math.abs(u - 0.5)));
}

export function computeEyeballColor({ x: u, y: v }: Vector2): Vector3 {
  const radius = Math.hypot(u - 0.5, v - 0.5);
  return SCLERA_COLOR.clone()
    .lerp(IRIS_COLOR, smoothstep(0.2, 0.185, radius))
    .lerp(
      PUPIL_COLOR,
      Math.max(0.45 * computeFalloff((radius - 0.18) / 0.02), smoothstep(0.085, 0.07, radius)),
    );
}

export function computeEyeShadeColor({ x: u, y: v }: Vector2): Vector3 {
  const shadow = 0.4 * smoothstep(0.48, 0.25, v) + 0.25 * smoothstep(0.25, 0.5, Math.abs(u - 0.5));
  return new Vector3().setScalar(NEUTRAL_EYE_SHADE * (1 - shadow));
}

export function computeCatchlightColor({ x: u, y: v }: Vector2): Vector3 {
  return HIGHLIGHT_COLOR.clone().multiplyScalar(
    computeFalloff((u - 0.42) / 0.045, (v - 0.36) / 0.07),
  );
}
