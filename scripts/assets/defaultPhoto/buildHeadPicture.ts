// Writes the picture of the default head that the empty Projects screen shows.
import sharp from 'sharp';
import { createPictureShot } from '../../../src/core/export/pictureShot';
import { generateDefaultHead } from '../../support/exportRequests';
import { openMediaWorker } from '../../support/mediaWorker';

async function buildHeadPicture(): Promise<void> {
  const { mediaWorker, close } = await openMediaWorker();
  const [image] = await mediaWorker.renderImages({
    head: await generateDefaultHead(mediaWorker),
    size: 960,
    background: null,
    mimeType: 'image/png',
    shots: [{ ...createPictureShot('happiness'), view: { yaw: 16, pitch: 2, zoom: 1 } }],
  });
  await close();
  await sharp(Buffer.from(image.data, 'base64'))
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile('assets/default_face/default_head.png');
}

void buildHeadPicture();
