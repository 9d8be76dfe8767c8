import { applyRamp } from '../../math';
import type { Rgb } from '../../../types/model';
import { HAIR_TILE_COUNT, HAIR_TILE_SIZE, HAIR_TILES } from '../../mesh/ownHairMesh';
import type { RgbaImage } from '../../raster/image';
import { packPixel, viewPackedPixels } from '../../raster/packedPixels';
import type { ParsedPhoto } from '../parsing/parsedPhoto';
import { brightenLining, darkenStubble, findMaterial, type Material } from './material';
import { createField } from '../../raster/field';
import type { CoverRegions } from './coverRegions';
import type { HairChart } from './hairChart';
import type { HairContext } from './hairContext';
import { measureClothHeight, type HeadwearShape } from './headwearShape';
import { cutOutCover, type PhotoTile } from './photoTile';
import type { QuiltLayout } from './quiltLayout';
import { overlayQuilt, quiltMaterial } from './quiltTile';
import { CELLS_PER_UNIT, getCellAt, GRID_SIZE } from './viewGrid';
import { drawCapSeams } from './capSeams';
import type { TileView } from './exemplars';
import { HAIR } from './hairParameters';
import type { CoverBounds } from './coverBounds';

interface TextureInput {
  parsed: ParsedPhoto;
  browColor: Rgb;
  chart: HairChart;
  headwear: HeadwearShape | null;
  bounds: CoverBounds;
  layout: QuiltLayout;
}

/** The lower part of a drape's region is often another garment, so it is sampled apart. */
function findCloth(
  { headwear: region, pictureDistances }: CoverRegions,
  view: TileView,
  headwear: HeadwearShape,
): Material | null {
  const hemCell = getCellAt(0, HAIR.drape.minExemplarY);
  const findPart = (isHem: boolean): Material | null =>
    findMaterial(
      createField(
        GRID_SIZE,
        (cell) => region[cell] * Number(cell >= hemCell === isHem && pictureDistances[cell] > 0),
      ),
      view,
      headwear,
    );
  const cloth = findPart(false);
  return cloth && headwear.kind === 'draped' ? brightenLining(cloth, findPart(true)) : cloth;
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
  { parsed, browColor, chart, headwear, bounds, layout }: TextureInput,
): { texture: RgbaImage; hairColor: Rgb | null } {
  const { regions } = context;
  const tile = cutOutCover(context, parsed, bounds);
  const view = {
    colors: tile.colors,
    bounds,
    cover: regions.cover,
    bodyDistances: context.body.distances,
    backgroundDistances: regions.backgroundDistances,
    roughness: context.roughness,
  };
  const visibleHair = regions.hasHair ? findMaterial(regions.hair, view) : null;
  // Under headwear, a narrow strip of hair is no sign of stubble.
  const hair = visibleHair && !headwear ? darkenStubble(visibleHair, browColor) : visibleHair;
  const cloth = headwear && findCloth(regions, view, headwear);
  const source = { colors: tile.colors, scale: (CELLS_PER_UNIT * HAIR_TILE_SIZE) / bounds.size };
  const createQuilt = (material: Material | null, side: number): Int32Array | null =>
    material &&
    quiltMaterial(
      { ...layout, radii: chart.radii },
      source,
      material,
      ({ y, z }) => side * measureClothHeight(headwear, y, z) > -2 * material.halfLength,
    );
  const hairQuilt = createQuilt(headwear?.kind === 'draped' ? null : hair, -1);
  const clothQuilt = createQuilt(cloth, 1);
  if (clothQuilt && headwear?.kind === 'peaked') drawCapSeams(clothQuilt, layout);
  if (hairQuilt && clothQuilt) {
    const overlap = headwear?.brim ? HAIR.brim.clothOverlap : 0;
    overlayQuilt(hairQuilt, clothQuilt, layout, (y, z) =>
      applyRamp(
        HAIR.clothEdgeRamp,
        measureClothHeight(headwear, y, z) + overlap * Math.max(0, z) ** 2,
      ),
    );
  }
  const quilt = hairQuilt ?? clothQuilt ?? tile.colors;
  return { texture: joinTiles(tile, quilt), hairColor: hair?.color ?? null };
}
