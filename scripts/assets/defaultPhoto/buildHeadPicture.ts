// Writes the picture of the default head that the empty Projects screen shows.
import sharp from 'sharp';
import { computePose } from '../../../src/core/animation/computePose';
import { createStillClip } from '../../../src/core/export/stillClip';
import { generateDefaultHead } from '../../support/exportRequests';
import { openMediaWorker } from '../../support/mediaWorker';

async function buildHeadPicture(): Promise<void> {
  const { mediaWorker, close } = await openMediaWorker();
  const head = await generateDefaultHead(mediaWorker);
  const { timeline, posterMs } = createStillClip('happiness', head.appearance);
  const pose = computePose(timeline, posterMs);
  const [image] = await mediaWorker.renderImages({
    head,
    size: 960,
    background: null,
    mimeType: 'image/png',
    shots: [
      {
        pose: { ...pose, morphWeights: [...pose.morphWeights] },
        view: { yaw: 16, pitch: 2, zoom: 1 },
      },
    ],
  });
  await close();
  await sharp(Buffer.from(image.data, 'base64'))
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile('assets/default_face/default_head.png');
}

void buildHeadPicture();
