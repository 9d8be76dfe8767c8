import type { EyeSide } from '../../../types/animation';
import type { Rgb } from '../../../types/model';
import { sampleNoise } from '../../animation/curves';
import { measureDistance } from '../../layout/geometry';
import { applyRamp, clamp, lerp, smoothstep } from '../../math';
import { EYE_SIDES } from '../../mesh/eyeballs';
import { EYE_TILE_EXTENTS, FEATURE_TILES, NEUTRAL_EYE_SHADE } from '../../mesh/featureTiles';
import { computeLuma, computeTrimmedMean } from '../../raster/image';
import type { Atlas } from '../texture/atlas';
import type { FittedEye } from './fitEyes';
import {
  getLowerY,
  getSideRatio,
  getUpperY,
  measureInset,
  sampleOpening,
  type ViewSampler,
} from './opening';
import { mixColor, paintTile, scaleColor } from './tilePainter';

// The photographed eye is split into three layers, whose composite at rest is the photo again:
// eyeball × shade, screened with the catchlight.

/** Distances from the pupil are in radii of the iris. */
const EYE_LAYERS = {
  ringCount: 13,
  ringSpacing: 0.1,
  ringSampleCount: 32,
  /** The upper lid's shadow at its edge, and its reach. */
  lidShadow: 0.36,
  lidShadowReach: 0.6,
  /** The photo gives the iris within these distances from the pupil and from the lids. */
  photoIrisRamp: [0.95, 0.78],
  lidInsetRamp: [0.04, 0.24],
  limbusRamp: [0.98, 1.2],
  /** The photo gives the shade beyond this distance from the pupil, and in the eye's corners. */
  photoShadeRamp: [1.08, 1.65],
  cornerRamp: [0.8, 0.95],
  /** Relative variation of luma within a ring: of a photographed iris, and of a completed one. */
  textureContrast: 0.15,
  fibreContrast: 0.09,
  /** Excess of luma beyond that variation, over which a pixel comes to count as a reflection. */
  reflectionRamp: [14, 40],
  /** An eye whose strongest reflection is within or below this ramp gets a catchlight of that strength. */
  weakReflectionRamp: [0.3, 0.12],
  addedCatchlight: 0.5,
} as const;

const sample = new Float64Array(3);

function getLuma(color: ArrayLike<number>): number {
  return computeLuma(color[0], color[1], color[2]);
}

/** Returns the factor by which the upper lid darkens a point of view space. */
function computeLidShade({ opening, iris }: FittedEye, x: number, y: number): number {
  const reach = Math.min(
    EYE_LAYERS.lidShadowReach * iris.radius,
    0.45 * (opening.maxY - opening.minY) + 1e-4,
  );
  return 1 - EYE_LAYERS.lidShadow * smoothstep(reach, 0, getUpperY(opening, x) - y);
}

/** Returns the colour of the sclera beside the iris, which the sclera behind the iris continues. */
function measureAdjacentSclera(
  sampleView: ViewSampler,
  { opening, iris, scleraColor }: FittedEye,
): Rgb {
  const colors = sampleOpening(sampleView, opening, [0.2, 0.7])
    .flat()
    .filter((point) => Math.abs(measureDistance(point, iris) / iris.radius - 1.35) < 0.22)
    .map(({ color }) => color);
  return colors.length > 0 ? computeTrimmedMean(colors, 0.4, 0.95) : scleraColor;
}

/** Returns the colours of concentric rings from the pupil to the sclera, without shade or reflections. */
function measureRings(sampleView: ViewSampler, eye: FittedEye): Rgb[] {
  const { ringCount, ringSpacing, ringSampleCount } = EYE_LAYERS;
  const { iris, opening, scleraColor } = eye;
  return Array.from({ length: ringCount }, (_, ring) => {
    const colors: Rgb[] = [];
    for (let index = 0; index < ringSampleCount; index++) {
      const angle = (2 * Math.PI * index) / ringSampleCount;
      const x = iris.x + ring * ringSpacing * iris.radius * Math.cos(angle);
      const y = iris.y + ring * ringSpacing * iris.radius * Math.sin(angle);
      if (measureInset(opening, x, y) < 0.12 * (opening.maxY - opening.minY)) continue;
      sampleView(x, y, sample);
      scaleColor(sample, 1 / computeLidShade(eye, x, y));
      colors.push([sample[0], sample[1], sample[2]]);
    }
    if (colors.length > 0)
      return computeTrimmedMean(colors, 0.15, ring * ringSpacing < 0.6 ? 0.45 : 0.7);
    return scleraColor.map((value) => value * (ring * ringSpacing > 1 ? 1 : 0.3)) as Rgb;
  }).map((color, ring, rings) =>
    // A reflection can cover the whole of a small ring, but the pupil is never brighter than the iris.
    ring > 3
      ? color
      : rings
          .slice(ring, 7)
          .reduce((darkest, next) => (getLuma(next) < getLuma(darkest) ? next : darkest)),
  );
}

/**
 * Writes the eyeball's colour at an offset from the pupil to `color`, and returns the strength of
 * the photo's reflection there. What the lids hide is completed from `rings`.
 */
function separateIris(
  sampleView: ViewSampler,
  eye: FittedEye,
  rings: Rgb[],
  offsetX: number,
  offsetY: number,
  color: Float64Array,
): number {
  const { iris, opening, scleraColor } = eye;
  const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
  const ringPosition = distance / EYE_LAYERS.ringSpacing;
  if (ringPosition >= rings.length - 1) {
    mixColor(color, scleraColor, 1);
    return 0;
  }
  const ring = Math.floor(ringPosition);
  mixColor(color, rings[ring], 1);
  mixColor(color, rings[ring + 1], ringPosition - ring);

  const unshadedLuma = getLuma(color);
  const fibre = sampleNoise(0, 6 * (Math.atan2(offsetY, offsetX) + Math.PI));
  scaleColor(
    color,
    1 + EYE_LAYERS.fibreContrast * fibre * applyRamp(EYE_LAYERS.photoIrisRamp, distance),
  );
  mixColor(color, scleraColor, applyRamp(EYE_LAYERS.limbusRamp, distance));

  const x = iris.x + offsetX * iris.radius;
  const y = iris.y + offsetY * iris.radius;
  const visibility =
    applyRamp(EYE_LAYERS.lidInsetRamp, measureInset(opening, x, y) / iris.radius) *
    applyRamp(EYE_LAYERS.photoIrisRamp, distance);
  if (visibility === 0) return 0;
  const shade = computeLidShade(eye, x, y);
  const ringLuma = shade * unshadedLuma;
  sampleView(x, y, sample);
  const excess = getLuma(sample) - ringLuma;
  const reflectionWeight = applyRamp(
    EYE_LAYERS.reflectionRamp,
    excess - EYE_LAYERS.textureContrast * ringLuma,
  );
  scaleColor(sample, 1 / shade);
  mixColor(color, sample, visibility * (1 - reflectionWeight));
  return (visibility * reflectionWeight * excess) / Math.max(1, 255 - ringLuma);
}

/** Paints the ratio of the photo to the sclera's colour, which holds the lids' shadows and the caruncle. */
function paintShade(atlas: Atlas, sampleView: ViewSampler, eye: FittedEye, side: EyeSide): void {
  const { opening, restOpening, sphere, iris, scleraColor } = eye;
  paintTile(atlas, FEATURE_TILES[`${side}EyeShade`], (u, v, color) => {
    const restX = sphere.x + (2 * u - 1) * EYE_TILE_EXTENTS.shade.x * sphere.radius;
    const restY = sphere.y + (1 - 2 * v) * EYE_TILE_EXTENTS.shade.y * sphere.radius;
    const lowerY = getLowerY(restOpening, restX);
    const heightRatio = clamp(
      (restY - lowerY) / (getUpperY(restOpening, restX) - lowerY + 1e-4),
      0,
      1,
    );
    const sideRatio = (eye.isMirrored ? -1 : 1) * clamp(getSideRatio(restOpening, restX), -1, 1);
    const x = lerp(opening.minX, opening.maxX, (sideRatio + 1) / 2);
    const y = lerp(getLowerY(opening, x), getUpperY(opening, x), heightRatio);
    const irisDistance = Math.sqrt((x - iris.x) ** 2 + 0.6 * (y - iris.y) ** 2) / iris.radius;
    const photoWeight = Math.max(
      applyRamp(EYE_LAYERS.photoShadeRamp, irisDistance),
      applyRamp(EYE_LAYERS.cornerRamp, Math.abs(sideRatio)),
    );
    sampleView(x, y, sample);
    for (let channel = 0; channel < 3; channel++)
      sample[channel] = (sample[channel] + 1) / (scleraColor[channel] + 1);
    color.fill(
      computeLidShade(eye, x, y) *
        (1 - 0.3 * sideRatio ** 2) *
        (1 - 0.3 * smoothstep(0.8, 1, heightRatio)) *
        (1 - 0.12 * smoothstep(0.2, 0, heightRatio)),
    );
    mixColor(color, sample, photoWeight);
    scaleColor(color, NEUTRAL_EYE_SHADE);
  });
}

function paintEye(atlas: Atlas, sampleView: ViewSampler, eye: FittedEye, side: EyeSide): void {
  const rings = measureRings(sampleView, eye);
  const scale = eye.sphere.radius / eye.restIrisRadius;
  paintTile(atlas, FEATURE_TILES[`${side}Eyeball`], (u, v, color) => {
    separateIris(sampleView, eye, rings, (2 * u - 1) * scale, (1 - 2 * v) * scale, color);
  });
  paintShade(atlas, sampleView, eye, side);

  const tile = FEATURE_TILES[`${side}Catchlight`];
  const [scaleX, scaleY] = [
    EYE_TILE_EXTENTS.catchlight.x * scale,
    EYE_TILE_EXTENTS.catchlight.y * scale,
  ];
  let maxStrength = 0;
  paintTile(atlas, tile, (u, v, color) => {
    const reflection = separateIris(
      sampleView,
      eye,
      rings,
      (2 * u - 1) * scaleX,
      (1 - 2 * v) * scaleY,
      color,
    );
    // The shader clamps to the tile's border, which must therefore be black.
    const strength =
      reflection * smoothstep(0.48, 0.42, Math.max(Math.abs(u - 0.5), Math.abs(v - 0.5)));
    maxStrength = Math.max(maxStrength, strength);
    color.fill(255 * strength);
  });
  // An eye that is closed or behind dark lenses has no contrast, and gets no catchlight.
  const contrast = smoothstep(15, 80, getLuma(eye.scleraColor) - getLuma(rings[0]));
  const addedStrength =
    contrast * EYE_LAYERS.addedCatchlight * applyRamp(EYE_LAYERS.weakReflectionRamp, maxStrength);
  if (addedStrength === 0) return;
  paintTile(atlas, tile, (u, v, color) => {
    const distance = Math.sqrt(
      ((2 * u - 1) * scaleX + 0.25) ** 2 + ((1 - 2 * v) * scaleY - 0.15) ** 2,
    );
    color.fill(Math.max(color[0], 255 * addedStrength * smoothstep(0.2, 0.04, distance)));
  });
}

/** Paints the three tiles of each of `eyes`, which are in the order of `EYE_SIDES`. */
export function paintEyes(atlas: Atlas, sampleView: ViewSampler, eyes: FittedEye[]): void {
  EYE_SIDES.forEach((side, index) => {
    const scleraColor = measureAdjacentSclera(sampleView, eyes[index]);
    paintEye(atlas, sampleView, { ...eyes[index], scleraColor }, side);
  });
}
