// Writes each hairstyle's overlay: its front render, with the generic head as an occluder.
import sharp from 'sharp';
import { HAIR_STYLE_IDS } from '../../../src/constants/hair';
import { getHairAssetName } from '../../../src/core/hair/hairMesh';
import { DEFAULT_APPEARANCE } from '../../../src/core/projects/appearance';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { DEFAULT_PHOTO_ASSET } from '../../../src/services/projects/projectPhoto';
import { openMediaWorker } from '../../support/mediaWorker';
import { generateModel } from '../../support/generateModel';

const OVERLAY_SIZE = 512;

async function buildOverlays(): Promise<void> {
  const { mediaWorker, assetReader, close } = await openMediaWorker();
  try {
    const { mesh, texture } = await generateModel(mediaWorker, {
      photo: await assetReader.readAsset(DEFAULT_PHOTO_ASSET),
      fit: { featureGroups: TEMPLATE_LAYOUT, hasOpenMouth: false },
    });
    for (const hairStyleId of HAIR_STYLE_IDS) {
      const appearance = {
        ...DEFAULT_APPEARANCE,
        hairStyleId,
        hairColorId: 'brown',
      };
      const [image] = await mediaWorker.renderImages({
        head: { mesh, texture, hairTexture: null, appearance },
        size: 2 * OVERLAY_SIZE,
        background: null,
        mimeType: 'image/png',
        shots: [{ layer: 'hair', framing: 'fixed' }],
      });
      await sharp(Buffer.from(image.data, 'base64'))
        .resize(OVERLAY_SIZE)
        .png({ palette: true, dither: 0, compressionLevel: 9 })
        .toFile(`assets/hair/${getHairAssetName(hairStyleId, 'overlay')}.png`);
    }
  } finally {
    await close();
  }
}

void buildOverlays();
