// Writes each hairstyle's front render on the default head as two images: its mask and its shading.
import sharp from 'sharp';
import { HAIR_STYLE_IDS } from '../../../src/constants/hair';
import { getHairAssetName } from '../../../src/core/hair/hairMesh';
import { DEFAULT_APPEARANCE } from '../../../src/core/projects/appearance';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { DEFAULT_PHOTO_ASSETS } from '../../../src/types/project';
import { openMediaWorker } from '../../support/mediaWorker';
import { generateModel } from '../../support/generateModel';

const OVERLAY_SIZE = 384;
/** The sRGB level of the colour in which the styles are rendered. */
const SILVER_LEVEL = 156;

/** Writes a PNG whose grey level and alpha `convertPixel` derives from those of each RGBA pixel. */
async function writeLayer(
  name: string,
  pixels: Buffer,
  convertPixel: (grey: number, alpha: number) => number[],
): Promise<void> {
  const layer = Buffer.alloc(pixels.length / 2);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    layer.set(convertPixel(pixels[offset + 1], pixels[offset + 3]), offset / 2);
  }
  await sharp(layer, { raw: { width: OVERLAY_SIZE, height: OVERLAY_SIZE, channels: 2 } })
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toFile(`assets/hair/${name}.png`);
}

async function buildOverlays(): Promise<void> {
  const { mediaWorker, assetReader, close } = await openMediaWorker();
  try {
    const { mesh, texture } = await generateModel(mediaWorker, {
      photo: await assetReader.readAsset(DEFAULT_PHOTO_ASSETS.current),
      fit: { featureGroups: TEMPLATE_LAYOUT, hasOpenMouth: false },
    });
    for (const hairStyleId of HAIR_STYLE_IDS) {
      const appearance = {
        ...DEFAULT_APPEARANCE,
        hairStyleId,
        hairColorId: 'silver',
      };
      const [image] = await mediaWorker.renderImages({
        head: { mesh, texture, hairTexture: null, appearance },
        size: 2 * OVERLAY_SIZE,
        background: null,
        mimeType: 'image/png',
        shots: [{ layer: 'hair', framing: 'fixed' }],
      });
      const pixels = await sharp(Buffer.from(image.data, 'base64'))
        .resize(OVERLAY_SIZE)
        .raw()
        .toBuffer();
      await writeLayer(getHairAssetName(hairStyleId, 'overlay'), pixels, (_, alpha) => [
        SILVER_LEVEL,
        alpha,
      ]);
      await writeLayer(getHairAssetName(hairStyleId, 'shading'), pixels, (grey, alpha) =>
        grey < SILVER_LEVEL
          ? [0, alpha * (1 - grey / SILVER_LEVEL)]
          : [255, (alpha * (grey - SILVER_LEVEL)) / 255],
      );
    }
  } finally {
    await close();
  }
}

void buildOverlays();
