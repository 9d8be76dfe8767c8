import type { Rgb } from '../../../types/model';
import { HAIR_TILE_COUNT, HAIR_TILE_SIZE, HAIR_TILES } from '../../mesh/ownHairMesh';
import type { RgbaImage } from '../../raster/image';
import { packPixel, viewPackedPixels } from '../../raster/packedPixels';
import type { ParsedPhoto } from '../parsing/parsedPhoto';
import { findMaterial } from './exemplars';
import type { HairChart } from './hairChart';
import type { HairContext } from './hairContext';
import { measureClothHeight, type HeadwearShape } from './headwearShape';
import { cutOutCover, type CoverBounds, type PhotoTile } from './photoTile';
import { quiltMaterial } from './quiltTile';
import { CELLS_PER_UNIT } from './viewGrid';

interface TextureInput {
  parsed: ParsedPhoto;
  chart: HairChart;
  headwear: HeadwearShape | null;
  bounds: CoverBounds;
  /** The chart rows that the quilt spans. */
  rowCount: number;
}

function joinTiles({ colors, matte }: PhotoTile, quilt: Int32Array): RgbaImage {
  const width = HAIR_TILE_COUNT * HAIR_TILE_SIZE;
  const data = new Uint8ClampedArray(4 * width * HAIR_TILE_SIZE);
  const pixels = viewPackedPixels(data);
  const black = packPixel(0, 0, 0);
  for (let row = 0; row < HAIR_TILE_SIZE; row++) {
    const [start, end] = [row * HAIR_TILE_SIZE, (row + 1) * HAIR_TILE_SIZE];
    pixels.set(colors.subarray(start, end), row * width + HAIR_TILES.photo * HAIR_TILE_SIZE);
    pixels.set(quilt.subarray(start, end), row * width + HAIR_TILES.quilt * HAIR_TILE_SIZE);
    let target = row * width + HAIR_TILES.matte * HAIR_TILE_SIZE;
    for (let texel = start; texel < end; texel++)
      pixels[target++] = black | (matte[texel] * 0x10101);
  }
  return { data, width, height: HAIR_TILE_SIZE };
}

/** Returns the texture of `OwnHairMesh`, and the hair's mean colour if the photo shows hair. */
export function paintHairTexture(
  context: HairContext,
  { parsed, chart, headwear, bounds, rowCount }: TextureInput,
): { texture: RgbaImage; hairColor: Rgb | null } {
  const { regions } = context;
  const tile = cutOutCover(context, parsed, bounds);
  const hair = regions.hasHair ? findMaterial('hair', regions.hair, { ...tile, bounds }) : null;
  const cloth = headwear && findMaterial('cloth', regions.headwear, { ...tile, bounds });
  const layout = {
    radii: chart.radii,
    rowCount,
    sourceColors: tile.colors,
    sourceScale: (CELLS_PER_UNIT * HAIR_TILE_SIZE) / bounds.size,
  };
  const hiddenHair = headwear?.kind === 'draped' ? null : hair;
  const baseColor = (hiddenHair ?? cloth)?.color ?? [0, 0, 0];
  const quilt = new Int32Array(HAIR_TILE_SIZE ** 2).fill(packPixel(...baseColor));
  if (hiddenHair) {
    quiltMaterial(
      quilt,
      layout,
      hiddenHair,
      ({ y, z }) => measureClothHeight(headwear, y, z) < hiddenHair.radius,
    );
  }
  if (cloth) {
    quiltMaterial(
      quilt,
      layout,
      cloth,
      ({ y, z }) => !hiddenHair || measureClothHeight(headwear, y, z) > cloth.radius / 2,
    );
  }
  return { texture: joinTiles(tile, quilt), hairColor: hair?.color ?? null };
}
