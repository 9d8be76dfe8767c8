import sharp from 'sharp';
import { HAIR_TEXTURE_MEAN } from '../../../src/core/hair/hairMesh';
import { clamp, lerp, smoothstep } from '../../../src/core/math';
import { createRandom } from '../../../src/core/random';
import { sampleRange } from '../../../src/rendering/solids/surface';

export const ATLAS_SIZE = { width: 1024, height: 512 };
const STUBBLE_SIZE = 256;
const MEAN_GREY = 255 * HAIR_TEXTURE_MEAN ** (1 / 2.2);

/** In a tile of straight hair, roots start before this V and tips end after that one. */
export const STRAND_ZONES = { rootEnd: 0.12, tipStart: 0.6 };

export type TileKind = 'dense' | 'medium' | 'sparse' | 'short' | 'ringlet' | 'loc' | 'coils';

/** A rectangle of the atlas in pixels. Roots are at its top. */
interface Tile {
  kind: TileKind;
  left: number;
  top: number;
  width: number;
  height: number;
}

/** From the left: the kind, the number of columns, and the size of each tile in them. */
const TILE_GROUPS: [kind: TileKind, columnCount: number, width: number, height: number][] = [
  ['dense', 2, 64, 512],
  ['medium', 4, 64, 512],
  ['sparse', 2, 64, 512],
  ['short', 2, 64, 128],
  ['ringlet', 3, 64, 512],
  ['loc', 1, 64, 512],
  ['coils', 1, 128, 128],
];

function listTiles(): Tile[] {
  const tiles: Tile[] = [];
  let left = 0;
  for (const [kind, columnCount, width, height] of TILE_GROUPS) {
    for (let column = 0; column < columnCount; column++, left += width) {
      for (let top = 0; top < ATLAS_SIZE.height; top += height)
        tiles.push({ kind, left, top, width, height });
    }
  }
  return tiles;
}

export const TILES = listTiles();

const getRandom = createRandom(7);
const getBetween = (min: number, max: number): number => lerp(min, max, getRandom());

/** Returns an SVG element. `brightness` is relative to the mean grey. */
function drawLine(points: number[][], width: number, brightness: number, opacity = 1): string {
  const grey = Math.round(clamp(MEAN_GREY * brightness, 0, 255));
  const coordinates = points.flat().map((value) => value.toFixed(2));
  return `<polyline points="${coordinates}" stroke="rgb(${[grey, grey, grey]})" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

/** Draws `clumpCount` groups of `hairCount` hairs, each of which converges towards its tip. */
function drawStraightHair(
  { width, height }: Tile,
  clumpCount: number,
  hairCount: number,
): string[] {
  return sampleRange(clumpCount - 1, (ratio) => {
    const centerX = lerp(0.17, 0.83, ratio) + getBetween(-0.03, 0.03);
    const [clumpBrightness, clumpEnd] = [getBetween(0.84, 1.13), getBetween(0.84, 0.99)];
    return sampleRange(hairCount - 1, () => {
      const offset = 0.12 * (getRandom() - getRandom());
      const start = getBetween(0.005, STRAND_ZONES.rootEnd);
      const end = lerp(STRAND_ZONES.tipStart, clumpEnd, Math.sqrt(getRandom()));
      const [phase, frequency] = [getBetween(0, 7), getBetween(3, 9)];
      const points = sampleRange(24, (position) => {
        const v = lerp(start, end, position);
        const x = centerX + offset * (1 - 0.6 * smoothstep(0.5, 1, v));
        return [width * (x + 0.022 * Math.sin(phase + frequency * v)), height * v];
      });
      const brightness = clumpBrightness * getBetween(0.62, 1.38);
      return (
        drawLine(points, 0.7, brightness, 0.5) + drawLine(points.slice(1, -3), 1.3, brightness, 0.8)
      );
    });
  }).flat();
}

/** Draws a bundle of helices: first the halves that face away, then the lit ones. */
function drawRinglet({ width, height }: Tile): string[] {
  const [turnCount, phase] = [getBetween(5, 7.5), getBetween(0, 7)];
  const segments = sampleRange(70, (hairRatio) => {
    const isStray = hairRatio > 0.75;
    const offsetY = (isStray ? 34 : 19) * (getRandom() - getRandom());
    const [radius, brightness] = [getBetween(0.24, isStray ? 0.42 : 0.36), getBetween(0.75, 1.25)];
    const [start, end] = [getBetween(0.04, 0.16), getBetween(0.78, 0.95)];
    const nodes = sampleRange(150, (position) => {
      const v = lerp(start, end, position);
      const angle = phase + 2 * Math.PI * turnCount * v + 0.9 * Math.sin(phase + 11 * v);
      const x = radius * (1 - 0.3 * v * v) * Math.sin(angle) + 0.05 * Math.sin(phase + 8 * v);
      const point = [width * (0.5 + x), height * v + offsetY + 5 * Math.cos(angle)];
      return { point, depth: Math.cos(angle), highlight: Math.max(0, Math.cos(angle + 0.3)) ** 6 };
    });
    return nodes.slice(1).map(({ point, depth, highlight }, index) => ({
      depth: depth + hairRatio,
      line: drawLine(
        [nodes[index].point, point],
        isStray ? 0.6 : 1.3,
        brightness * (0.84 + 0.24 * depth + 0.3 * highlight),
      ),
    }));
  }).flat();
  return segments.sort((first, second) => first.depth - second.depth).map(({ line }) => line);
}

/** Draws an opaque strip of matted hair with uneven bands. */
function drawLoc({ width, height }: Tile): string[] {
  const ground = drawLine(
    [
      [width / 2, 0],
      [width / 2, height],
    ],
    width,
    0.8,
  );
  const hairs = sampleRange(4000, () => {
    const [x, y, angle] = [getBetween(-6, width), getBetween(0, height), getBetween(-0.3, 0.9)];
    const band = 0.13 * Math.sin(0.3 * y - (2 * Math.PI * x) / width + 2 * Math.sin(0.07 * y));
    const end = [x + 14 * Math.cos(angle), y + 7 * Math.sin(angle)];
    return drawLine([[x, y], end], 1.1, band + getBetween(0.6, 1.4), 0.8);
  });
  return [ground, ...hairs];
}

/** Draws a round tuft of tight coils that thins towards its edge. */
function drawCoils({ width }: Tile): string[] {
  return sampleRange(230, (ratio) => {
    const [distance, direction] = [0.4 * width * getRandom() ** 0.65, getBetween(0, 7)];
    const [radius, phase, heading] = [getBetween(2.5, 5), getBetween(0, 7), getBetween(0, 7)];
    const points = sampleRange(20, (position) =>
      [Math.cos, Math.sin].map(
        (project) =>
          width / 2 +
          distance * project(direction) +
          radius * project(phase + 10 * position) +
          12 * (position - 0.5) * project(heading),
      ),
    );
    return drawLine(points, 1.3, lerp(0.7, 1.15, ratio) * getBetween(0.8, 1.25), 0.85);
  });
}

const TILE_PAINTERS: Record<TileKind, (tile: Tile) => string[]> = {
  dense: (tile) => drawStraightHair(tile, 12, 34),
  medium: (tile) => drawStraightHair(tile, 5, 12),
  sparse: (tile) => drawStraightHair(tile, 4, 3),
  short: (tile) => drawStraightHair(tile, 5, 9),
  ringlet: drawRinglet,
  loc: drawLoc,
  coils: drawCoils,
};

/** Returns `elements` as a grey and alpha PNG whose transparent texels have the mean grey. */
async function encodeDrawing(width: number, height: number, elements: string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" fill="none" stroke-linecap="round">${elements.join('')}</svg>`;
  const pixels = await sharp(Buffer.from(svg), { unlimited: true }).raw().toBuffer();
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (pixels[offset + 3] < 8) pixels.fill(MEAN_GREY, offset, offset + 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .toColourspace('b-w')
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toBuffer();
}

export function createStrandTexture(): Promise<Buffer> {
  const elements = TILES.map(
    (tile) =>
      `<svg x="${tile.left}" y="${tile.top}" width="${tile.width}" height="${tile.height}">${TILE_PAINTERS[tile.kind](tile).join('')}</svg>`,
  );
  return encodeDrawing(ATLAS_SIZE.width, ATLAS_SIZE.height, elements);
}

/** Returns an opaque texture of very short hairs that repeats on both axes. */
export function createStubbleTexture(): Promise<Buffer> {
  const ground = drawLine(
    [
      [0, 0],
      [STUBBLE_SIZE, STUBBLE_SIZE],
    ],
    2 * STUBBLE_SIZE,
    1.25,
  );
  const hairs = sampleRange(9000, () => {
    const [x, y] = [getBetween(-4, STUBBLE_SIZE + 4), getBetween(-4, STUBBLE_SIZE + 4)];
    return drawLine(
      [
        [x, y],
        [x + getBetween(-2, 2), y + getBetween(-3, 3)],
      ],
      1.3,
      getBetween(0.3, 0.8),
      0.9,
    );
  });
  return encodeDrawing(STUBBLE_SIZE, STUBBLE_SIZE, [ground, ...hairs]);
}
