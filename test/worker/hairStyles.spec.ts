import sharp from 'sharp';
import {
  BALD_STYLE_ID,
  DEFAULT_HAIR_PLACEMENT,
  HAIR_ANCHOR_Y,
  HAIR_STYLE_IDS,
} from '../../src/constants/hair';
import { EYEBALL, FIXED_FRAME } from '../../src/constants/headSpace';
import { computeOverlayTransform } from '../../src/core/hair/placement';
import { DEFAULT_APPEARANCE } from '../../src/core/projects/appearance';
import { DEFAULT_FACE_FIT } from '../../src/data/defaultFace';
import { DEFAULT_PHOTO_ASSETS } from '../../src/types/project';
import type { HeadLayer } from '../../src/types/head';
import { getChangedPixelRatio } from '../e2e/support/pixels';
import { expect, test } from './support/fixtures';
import { generateModel } from '../../scripts/support/generateModel';

const RENDER_SIZE = 256;

let renderLayer: (appearance: object, layer?: HeadLayer) => Promise<Buffer>;
let baldImage: Buffer;

test.beforeAll(async ({ mediaWorker, assetReader }) => {
  const photo = await assetReader.readAsset(DEFAULT_PHOTO_ASSETS.current);
  const { mesh, texture } = await generateModel(mediaWorker, {
    photo,
    fit: DEFAULT_FACE_FIT,
  });
  renderLayer = async (overrides, layer = 'hair') => {
    const appearance = {
      ...DEFAULT_APPEARANCE,
      hairStyleId: 'bob',
      ...overrides,
    };
    const [image] = await mediaWorker.renderImages({
      head: { mesh, texture, hairTexture: null, appearance },
      size: RENDER_SIZE,
      background: null,
      mimeType: 'image/png',
      shots: [{ layer, framing: 'fixed' }],
    });
    return Buffer.from(image.data, 'base64');
  };
  baldImage = await renderLayer({ hairStyleId: BALD_STYLE_ID }, 'all');
});

function decodeAlpha(image: Buffer) {
  return sharp(image).extractChannel('alpha').raw().toBuffer();
}

/** Returns the index of the pixel that shows the head space position (`x`, `y`). */
function getPixelIndex(x: number, y: number) {
  const [column, row] = [x, FIXED_FRAME.centerY - y].map((offset) =>
    Math.floor((0.5 + offset / FIXED_FRAME.size) * RENDER_SIZE),
  );
  return row * RENDER_SIZE + column;
}

/** Returns the first row with an opaque pixel, as a fraction of the height. */
async function findTopEdge(image: Buffer) {
  return (
    Math.floor((await decodeAlpha(image)).findIndex((alpha) => alpha > 128) / RENDER_SIZE) /
    RENDER_SIZE
  );
}

for (const hairStyleId of HAIR_STYLE_IDS.filter((id) => id !== BALD_STYLE_ID)) {
  test(`${hairStyleId} covers the crown and neither pupil`, async () => {
    const [head, hair] = await Promise.all(
      [baldImage, await renderLayer({ hairStyleId })].map(decodeAlpha),
    );
    const crown = head.subarray(0, getPixelIndex(0, 0.9));
    expect(crown).toContain(255);
    expect(crown.filter((alpha, index) => alpha === 255 && hair[index] < 128)).toHaveLength(0);
    for (const sign of [-1, 1])
      expect(hair[getPixelIndex(sign * EYEBALL.centerX, 0)]).toBeLessThan(64);
  });
}

test('the overlay on the front render matches the 3D hair', async () => {
  const appearance = { hairColorId: 'blue', hairOffsetX: 30, hairScale: 1.1 };
  const [hair, expected] = [await renderLayer(appearance), await renderLayer(appearance, 'all')];
  const composite = await sharp(baldImage)
    .composite([{ input: hair }])
    .toBuffer();
  expect(await getChangedPixelRatio(baldImage, expected)).toBeGreaterThan(0.05);
  expect(await getChangedPixelRatio(composite, expected)).toBeLessThan(0.003);
});

test('a scale raises the top of the 3D hair about as far as that of the overlay', async () => {
  const placement = { hairOffsetX: 0, hairOffsetY: 0, hairScale: 1.3 };
  const [source, target] = [await renderLayer({}), await renderLayer(placement)];
  const { translateY, scale } = computeOverlayTransform(
    DEFAULT_HAIR_PLACEMENT,
    placement,
    HAIR_ANCHOR_Y,
  );
  const expectedTop = 0.5 + scale * ((await findTopEdge(source)) - 0.5) + translateY;
  expect(Math.abs((await findTopEdge(target)) - expectedTop)).toBeLessThan(3 / RENDER_SIZE);
});
