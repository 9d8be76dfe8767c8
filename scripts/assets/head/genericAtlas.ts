import sharp from 'sharp';
import { Vector3, type Vector2 } from 'three';
import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../../src/constants/headSpace';
import { DRAPERY_LEVEL } from '../../../src/core/mesh/torsoSurface';
import { ATLAS_TILES, mapToTile } from './atlasLayout';
import { computeFalloff } from './curves';
import { computeDraperyShade } from './drapery';
import { forEachTexel } from './rasterize';
import { computeNormals, type TexturedFace, type Vertex } from './surface';
import { LOWER_ARCH, UPPER_ARCH } from './teeth';
import {
  CLAY_COLOR,
  computeCatchlightColor,
  computeCavityColor,
  computeEyeballColor,
  computeEyeShadeColor,
  computeTeethColor,
  computeTongueColor,
} from './tileColors';

const CLAY_SHADOW_COLOR = new Vector3(40, 28, 62);
const CLAY_LIGHT_DIRECTION = new Vector3(-0.25, 0.55, 0.8).normalize();

const TILE_PAINTERS: Record<keyof typeof ATLAS_TILES, (tileUv: Vector2) => Vector3> = {
  skin: () => computeGenericSkinColor(0.6),
  torso: () => computeGenericSkinColor(0.8),
  leftEyeball: computeEyeballColor,
  rightEyeball: computeEyeballColor,
  leftEyeShade: computeEyeShadeColor,
  rightEyeShade: computeEyeShadeColor,
  leftCatchlight: computeCatchlightColor,
  rightCatchlight: computeCatchlightColor,
  upperTeeth: (tileUv) => computeTeethColor(UPPER_ARCH, tileUv),
  lowerTeeth: (tileUv) => computeTeethColor(LOWER_ARCH, tileUv),
  tongue: computeTongueColor,
  cavity: computeCavityColor,
};

function computeGenericSkinColor(brightness: number): Vector3 {
  return CLAY_SHADOW_COLOR.clone().lerp(CLAY_COLOR, brightness);
}

function computeClayBrightness(vertex: Vertex, normal: Vector3, occlusion: number): number {
  const { x, y, z } = vertex.position;
  const browOffset = (Math.abs(x) - 0.35) / 0.22;
  const browWeight =
    z > 0 ? computeFalloff(browOffset ** 3, (y - 0.205 + 0.045 * browOffset ** 2) / 0.04) : 0;
  const keyLight = 0.66 + 0.36 * normal.dot(CLAY_LIGHT_DIRECTION);
  return occlusion ** 1.5 * keyLight * (1 - 0.3 * browWeight) * (1 - 0.5 * vertex.lashWeight);
}

/** Returns the generic head's atlas as a JPEG. */
export function paintGenericAtlas(
  skin: readonly TexturedFace[],
  torso: readonly TexturedFace[],
  occlusion: Map<Vertex, number>,
): Promise<Buffer> {
  const pixels = new Uint8ClampedArray(ATLAS_SIZE * ATLAS_HEIGHT * 3);
  for (const [tileName, tile] of Object.entries(ATLAS_TILES)) {
    const computeColor = TILE_PAINTERS[tileName as keyof typeof ATLAS_TILES];
    for (let y = tile.top; y < tile.top + tile.height; y++) {
      for (let x = tile.left; x < tile.left + tile.width; x++) {
        pixels.set([...computeColor(mapToTile(tile, x + 0.5, y + 0.5))], (y * ATLAS_SIZE + x) * 3);
      }
    }
  }

  const normals = computeNormals(skin);
  forEachTexel(
    skin,
    ATLAS_SIZE,
    (vertex) => [computeClayBrightness(vertex, normals.get(vertex)!, occlusion.get(vertex)!)],
    (pixelIndex, [brightness]) =>
      pixels.set([...computeGenericSkinColor(brightness)], pixelIndex * 3),
  );

  const torsoNormals = computeNormals(torso);
  forEachTexel(
    torso,
    ATLAS_SIZE,
    (vertex) => [...vertex.position, ...torsoNormals.get(vertex)!],
    (pixelIndex, values) => {
      const [position, normal] = [0, 3].map((offset) => new Vector3().fromArray(values, offset));
      const gain = (computeDraperyShade(position, normal) * DRAPERY_LEVEL) / CLAY_COLOR.y;
      pixels.set([...CLAY_COLOR.clone().multiplyScalar(gain)], pixelIndex * 3);
    },
  );

  return sharp(pixels, { raw: { width: ATLAS_SIZE, height: ATLAS_HEIGHT, channels: 3 } })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
