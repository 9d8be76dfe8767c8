import { BufferAttribute, DoubleSide, Mesh, MeshBasicMaterial, Texture, type Vector4 } from 'three';
import { dyeHairPixel } from '../../../core/hair/hairDye';
import { applyRamp } from '../../../core/math';
import { HAIR_TILE_SIZE, HAIR_TILES, MAX_HAIR_SHADE } from '../../../core/mesh/ownHairMesh';
import { rasterizeMesh } from '../../../core/raster/rasterize';
import type { ShadedMesh } from '../../../rendering/shaderMaterial';
import { createCanvasContext } from '../../support/images';

/** Cosines to the photo's camera over which the photo covers the quilt, for any viewer. */
const PHOTO_FACING_RAMP = [0.15, 0.45] as const;
/** Height of the photo layer over the quilt, in head space units. */
const PHOTO_LAYER_OFFSET = 0.008;
/** Loss of the quilt's opacity where the photo's finer hairline lies over it. */
const HAIRLINE_RETREAT = 0.4;
const SRGB_EXPONENT = 2.2;

type ColorTile = 'photo' | 'quilt';

function drawTile(
  { material }: ShadedMesh,
  tile: keyof typeof HAIR_TILES,
): CanvasRenderingContext2D {
  const context = createCanvasContext(HAIR_TILE_SIZE, HAIR_TILE_SIZE);
  const { image } = material.uniforms.map.value as Texture<ImageBitmap>;
  context.drawImage(image, -HAIR_TILES[tile] * HAIR_TILE_SIZE, 0);
  return context;
}

/** Dyes the texels of `pixels` that no cloth of `mesh` uses. */
function applyDye(
  { geometry, material }: ShadedMesh,
  uvs: Float32Array,
  pixels: Uint8ClampedArray,
): void {
  const [red, green, blue, dyeWeight] = (material.uniforms.dye.value as Vector4).toArray();
  if (dyeWeight === 0) return;
  const [hairColor, dyeColor] = [
    material.uniforms.hairColor.value as number[],
    [red, green, blue],
  ].map((color) => color.map((value) => 255 * value));
  const { materialWeights } = geometry.attributes;
  const isCloth = new Uint8Array(pixels.length / 4);
  const rasterMesh = {
    points: uvs.map((value) => value * HAIR_TILE_SIZE - 0.5),
    indices: geometry.index?.array ?? [],
    attributes: new Float32Array(materialWeights.count).map((_, vertex) =>
      materialWeights.getY(vertex),
    ),
  };
  rasterizeMesh(rasterMesh, HAIR_TILE_SIZE, HAIR_TILE_SIZE, (start, end, [hairWeight], [step]) => {
    for (let texel = start; texel < end; texel++)
      isCloth[texel] = Number(hairWeight + step * (texel - start) < 0.5);
  });
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (isCloth[offset / 4]) continue;
    pixels.set(
      dyeHairPixel([pixels[offset], pixels[offset + 1], pixels[offset + 2]], hairColor, dyeColor),
      offset,
    );
  }
}

function createTileTexture(mesh: ShadedMesh, tile: ColorTile, uvs: Float32Array): Texture {
  const context = drawTile(mesh, tile);
  const image = context.getImageData(0, 0, HAIR_TILE_SIZE, HAIR_TILE_SIZE);
  applyDye(mesh, uvs, image.data);
  if (tile === 'photo') {
    const matte = drawTile(mesh, 'matte').getImageData(0, 0, HAIR_TILE_SIZE, HAIR_TILE_SIZE).data;
    const { data } = image;
    for (let offset = 0; offset < matte.length; offset += 4) data[offset + 3] = matte[offset + 1];
  }
  context.putImageData(image, 0, 0);
  const userData = { mimeType: tile === 'photo' ? 'image/png' : 'image/jpeg' };
  return Object.assign(new Texture(context.canvas), { flipY: false, userData });
}

/**
 * Returns own hair as glTF can express it: the quilt as a cutout, the photo blended just above it,
 * and the outline's card.
 */
export function convertOwnHair(card: ShadedMesh, volume: ShadedMesh): Mesh[] {
  const { position, normal, tileUvs, blendWeights, materialWeights } = volume.geometry.attributes;
  const [quiltUvs, photoUvs, quiltColors, photoColors, photoPositions] = [2, 2, 4, 4, 3].map(
    (itemSize) => new BufferAttribute(new Float32Array(itemSize * position.count), itemSize),
  );
  for (let vertex = 0; vertex < position.count; vertex++) {
    const photoWeight = applyRamp(PHOTO_FACING_RAMP, blendWeights.getX(vertex));
    const retreat = HAIRLINE_RETREAT * photoWeight * blendWeights.getZ(vertex);
    const shade = Math.min(1, MAX_HAIR_SHADE * materialWeights.getX(vertex)) ** SRGB_EXPONENT;
    quiltUvs.setXY(vertex, tileUvs.getX(vertex), tileUvs.getY(vertex));
    photoUvs.setXY(vertex, tileUvs.getZ(vertex), tileUvs.getW(vertex));
    quiltColors.setXYZW(vertex, shade, shade, shade, blendWeights.getY(vertex) * (1 - retreat));
    photoColors.setXYZW(vertex, 1, 1, 1, photoWeight);
    for (let axis = 0; axis < 3; axis++) {
      const offset = PHOTO_LAYER_OFFSET * normal.getComponent(vertex, axis);
      photoPositions.setComponent(vertex, axis, position.getComponent(vertex, axis) + offset);
    }
  }
  const quiltMap = createTileTexture(volume, 'quilt', quiltUvs.array as Float32Array);
  const photoMaterial = new MeshBasicMaterial({
    map: createTileTexture(volume, 'photo', photoUvs.array as Float32Array),
    transparent: true,
  });
  const layers = [
    {
      name: 'hair',
      source: volume,
      attributes: { uv: quiltUvs, color: quiltColors },
      material: new MeshBasicMaterial({ map: quiltMap, alphaTest: 0.5, side: DoubleSide }),
    },
    {
      name: 'hairPhoto',
      source: volume,
      attributes: { uv: photoUvs, color: photoColors, position: photoPositions },
      material: photoMaterial,
    },
    { name: 'hairOutline', source: card, attributes: { uv: photoUvs }, material: photoMaterial },
  ];
  return layers
    .filter(({ source }) => source.geometry.index?.count)
    .map(({ name, source, attributes, material }) => {
      // The material is unlit, and 8-bit normals would need an extension of glTF.
      const geometry = source.geometry.clone().deleteAttribute('normal');
      Object.assign(geometry.attributes, attributes);
      return Object.assign(new Mesh(geometry, material), { name });
    });
}
