import sharp from 'sharp';
import { SplineCurve, Vector2 } from 'three';
import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../../src/constants/headSpace';
import { smoothstep } from '../../../src/core/math';
import { computeFalloff } from './curves';
import { forEachTexel } from './rasterize';
import type { TexturedFace } from './surface';

/** Size of the crease map relative to the atlas. */
const MAP_SCALE = 0.5;
const CURVE_SEGMENT_COUNT = 48;

/** Returns the relative change of brightness at a point of the face's left half. */
type Shade = (point: Vector2) => number;

/** Returns a dark line through `knots` that tapers at both ends, with a lit ridge on each side. */
function createCrease(width: number, depth: number, knots: [number, number][]): Shade {
  const samples = new SplineCurve(knots.map(([x, y]) => new Vector2(x, y))).getSpacedPoints(
    CURVE_SEGMENT_COUNT,
  );
  return (point) => {
    let nearestIndex = 0;
    for (let index = 1; index < CURVE_SEGMENT_COUNT; index++) {
      if (samples[index].distanceToSquared(point) < samples[nearestIndex].distanceToSquared(point))
        nearestIndex = index;
    }
    const [start, end] = [samples[nearestIndex], samples[nearestIndex + 1]];
    const offset = end.clone().sub(start).normalize().cross(point.clone().sub(start)) / width;
    const taper = Math.sin((Math.PI * nearestIndex) / (CURVE_SEGMENT_COUNT - 1));
    return (
      depth *
      taper *
      (0.24 * computeFalloff((Math.abs(offset) - 2.2) / 1.3) - computeFalloff(offset))
    );
  };
}

function createPatch(
  change: number,
  [x, y]: [number, number],
  [width, height]: [number, number],
): Shade {
  return (point) => change * computeFalloff((point.x - x) / width, (point.y - y) / height);
}

function createForeheadLine(y: number, depth: number): Shade {
  return createCrease(0.015, depth, [
    [-0.55, y - 0.05],
    [-0.3, y + 0.02],
    [0, y],
    [0.3, y + 0.02],
    [0.55, y - 0.05],
  ]);
}

function createInnerForeheadLine(y: number, depth: number): Shade {
  return createCrease(0.015, depth, [
    [-0.34, y - 0.01],
    [-0.12, y + 0.004],
    [0, y - 0.004],
    [0.12, y + 0.004],
    [0.34, y - 0.01],
  ]);
}

const SMILE_FOLD: [number, number][] = [
  [0.14, -0.28],
  [0.22, -0.41],
  [0.3, -0.56],
  [0.325, -0.7],
  [0.27, -0.92],
];
const SNEER_FOLD: [number, number][] = [
  [0.06, -0.2],
  [0.17, -0.33],
  [0.255, -0.45],
  [0.3, -0.58],
  [0.31, -0.76],
];

/** Each channel holds patterns at different heights; `creaseShading.ts` weights them. */
const CHANNEL_SHADES: Shade[][] = [
  [
    // browOuterUp
    createForeheadLine(0.37, 0.19),
    createForeheadLine(0.46, 0.22),
    createForeheadLine(0.55, 0.14),
    // mouthSmile
    createCrease(0.018, 0.17, SMILE_FOLD),
    createCrease(0.055, 0.22, SMILE_FOLD),
    createPatch(0.13, [0.39, -0.3], [0.13, 0.11]),
    createPatch(-0.3, [0.262, -0.672], [0.03, 0.035]),
    // cheekSquint
    createPatch(0.1, [0.33, -0.078], [0.11, 0.018]),
    createCrease(0.024, 0.4, [
      [0.16, -0.06],
      [0.32, -0.128],
      [0.55, -0.07],
    ]),
    createCrease(0.01, 0.26, [
      [0.43, 0.005],
      [0.52, 0.012],
      [0.62, 0.045],
    ]),
    createCrease(0.01, 0.3, [
      [0.43, 0],
      [0.53, -0.028],
      [0.62, -0.07],
    ]),
    createCrease(0.01, 0.2, [
      [0.43, -0.03],
      [0.51, -0.08],
      [0.57, -0.16],
    ]),
  ],
  [
    // browDown
    createCrease(0.024, 0.36, [
      [0.05, 0.03],
      [0.055, 0.17],
      [0.085, 0.36],
    ]),
    createCrease(0.016, 0.2, [
      [-0.11, 0.04],
      [0, 0.06],
      [0.11, 0.04],
    ]),
    createPatch(-0.3, [0.22, 0.08], [0.16, 0.06]),
    // mouthFrown
    createCrease(0.022, 0.28, [
      [0.24, -0.6],
      [0.285, -0.71],
      [0.3, -0.88],
    ]),
    createCrease(0.026, 0.24, [
      [-0.22, -0.89],
      [0, -0.85],
      [0.22, -0.89],
    ]),
  ],
  [
    // browInnerUp
    createInnerForeheadLine(0.31, 0.2),
    createInnerForeheadLine(0.4, 0.22),
    createInnerForeheadLine(0.49, 0.16),
    // noseSneer
    createCrease(0.026, 0.3, SNEER_FOLD),
    createCrease(0.055, 0.3, SNEER_FOLD),
    createCrease(0.018, 0.34, [
      [-0.11, -0.01],
      [0, 0.015],
      [0.11, -0.01],
    ]),
    createCrease(0.017, 0.36, [
      [0.15, -0.01],
      [0.08, -0.05],
      [0.02, -0.12],
    ]),
    createCrease(0.017, 0.3, [
      [0.18, -0.07],
      [0.11, -0.12],
      [0.06, -0.21],
    ]),
  ],
];

/** Returns a PNG in the atlas's layout. A value of 128 leaves the skin unchanged and 0 makes it black. */
export function paintCreaseMap(skin: readonly TexturedFace[]): Promise<Buffer> {
  const [width, height] = [ATLAS_SIZE * MAP_SCALE, ATLAS_HEIGHT * MAP_SCALE];
  const pixels = new Uint8ClampedArray(width * height * 3).fill(128);
  forEachTexel(
    skin,
    width,
    ({ position }) => position.toArray(),
    (pixelIndex, [x, y, z]) => {
      const frontWeight = smoothstep(0.45, 0.65, z);
      if (frontWeight === 0) return;
      const point = new Vector2(Math.abs(x), y);
      CHANNEL_SHADES.forEach((shades, channel) => {
        const change = shades.reduce((sum, computeShade) => sum + computeShade(point), 0);
        pixels[pixelIndex * 3 + channel] = 128 * (1 + frontWeight * change);
      });
    },
  );
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toBuffer();
}
