import sharp from 'sharp';
import { PHOTO_SIZE } from '../../src/constants/limits';
import { computePose } from '../../src/core/animation/computePose';
import { getFeatureGroup } from '../../src/core/layout/featureGroups';
import { DEFAULT_APPEARANCE } from '../../src/core/projects/appearance';
import { DEFAULT_FACE_FIT } from '../../src/data/defaultFace';
import { DEFAULT_PHOTO_ASSETS } from '../../src/types/project';
import type { EyeSide } from '../../src/types/animation';
import { decodePixels } from '../e2e/support/pixels';
import { expect, test } from './support/fixtures';
import { generateModel } from '../../scripts/support/generateModel';

const RENDER_SIZE = 512;

/** Returns `photo` with a green iris in the subject's left eye, which is on the image's right. */
async function markLeftIris(photo: Uint8Array) {
  const { centerX, centerY } = getFeatureGroup(DEFAULT_FACE_FIT.featureGroups, 'eyeL');
  expect(centerX).toBeGreaterThan(0.5);
  const overlay = `<svg width="${PHOTO_SIZE}" height="${PHOTO_SIZE}" viewBox="0 0 1 1">
    <ellipse cx="${centerX}" cy="${centerY}" rx="0.016" ry="0.008" fill="#00c000"/></svg>`;
  const jpeg = sharp(photo)
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg();
  return (await jpeg.toBuffer()).toString('base64');
}

/** Returns the column of each green pixel. */
async function listGreenColumns(image: { data: string }) {
  const { data } = await decodePixels(Buffer.from(image.data, 'base64'));
  const columns = [];
  for (let offset = 0; offset < data.length; offset += 3) {
    if (data[offset + 1] > Math.max(data[offset], data[offset + 2]) + 60)
      columns.push((offset / 3) % RENDER_SIZE);
  }
  return columns;
}

function createWinkShot(eye: EyeSide) {
  const pose = computePose({ tracks: [], winks: [{ eye, startMs: 0 }], idleSeed: null }, 150);
  return { pose: { ...pose, morphWeights: [...pose.morphWeights] } };
}

test("the left wink closes the subject's left eye", async ({ mediaWorker, assetReader }) => {
  const photo = await markLeftIris(await assetReader.readAssetBytes(DEFAULT_PHOTO_ASSETS.current));
  const model = await generateModel(mediaWorker, { photo, fit: DEFAULT_FACE_FIT });
  const appearance = {
    ...DEFAULT_APPEARANCE,
  };
  const images = await mediaWorker.renderImages({
    head: { ...model, appearance },
    size: RENDER_SIZE,
    background: '#000000',
    mimeType: 'image/png',
    shots: [createWinkShot('left'), createWinkShot('right')],
  });

  const [leftWinkColumns, rightWinkColumns] = await Promise.all(images.map(listGreenColumns));
  expect(leftWinkColumns).toEqual([]);
  expect(rightWinkColumns.length).toBeGreaterThan(10);
  expect(Math.min(...rightWinkColumns)).toBeGreaterThan(RENDER_SIZE / 2);
});
