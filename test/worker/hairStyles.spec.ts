import sharp from 'sharp';
import { HAIR_ANCHOR_Y, HAIR_STYLE_IDS } from '../../src/constants/hair';
import { EYEBALL, FIXED_FRAME } from '../../src/constants/headSpace';
import { computeOverlayTransform } from '../../src/core/hair/placement';
import { DEFAULT_APPEARANCE } from '../../src/core/projects/appearance';
import { DEFAULT_FACE_FIT } from '../../src/data/defaultFace';
import { DEFAULT_PHOTO_ASSET } from '../../src/services/projects/projectPhoto';
import type { HeadLayer } from '../../src/types/head';
import { getChangedPixelRatio } from '../e2e/support/pixels';
import { expect, test } from './support/fixtures';
import { generateModel } from '../../scripts/support/generateModel';

const RENDER_SIZE = 256;

let renderLayers: (appearance: object, layers: HeadLayer[]) => Promise<Buffer[]>;

test.beforeAll(async ({ mediaWorker, assetReader }) => {
  const photo = await assetReader.readAsset(DEFAULT_PHOTO_ASSET);
  const { mesh, texture } = await generateModel(mediaWorker, {
    photo,
    fit: DEFAULT_FACE_FIT,
  });
  renderLayers = async (overrides, layers) => {
    const appearance = {
      ...DEFAULT_APPEARANCE,
      hairStyleId: 'bob',
      ...overrides,
    };
    const images = await mediaWorker.renderImages({
      head: { mesh, texture, hairTexture: null, appearance },
      size: RENDER_SIZE,
      background: null,
      mimeType: 'image/png',
      shots: layers.map((layer) => ({ layer, framing: 'fixed' })),
    });
    return images.map(({ data }) => Buffer.from(data, 'base64'));
  };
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

for (const hairStyleId of HAIR_STYLE_IDS) {
  test(`${hairStyleId} covers the crown and neither pupil`, async () => {
    const [head, hair] = await Promise.all(
      (await renderLayers({ hairStyleId }, ['head', 'hair'])).map(decodeAlpha),
    );
    const crown = head.subarray(0, getPixelIndex(0, 0.95));
    expect(crown).toContain(255);
    expect(crown.filter((alpha, index) => alpha === 255 && hair[index] < 128)).toHaveLength(0);
    expect([-1, 1].map((sign) => hair[getPixelIndex(sign * EYEBALL.centerX, 0)])).toEqual([0, 0]);
  });
}

test('the overlay on the front render matches the 3D hair', async () => {
  const appearance = { hairColorId: 'blue', hairOffsetX: 30, hairScale: 1.1 };
  const [head, hair, expected] = await renderLayers(appearance, ['head', 'hair', 'all']);
  const composite = await sharp(head)
    .composite([{ input: hair }])
    .toBuffer();
  expect(await getChangedPixelRatio(head, expected)).toBeGreaterThan(0.05);
  expect(await getChangedPixelRatio(composite, expected)).toBeLessThan(0.003);
});

test('a placement moves the 3D hair as it moves the overlay', async () => {
  const placement = { hairOffsetX: 0, hairOffsetY: -40, hairScale: 1.3 };
  const [[source], [target]] = [
    await renderLayers({}, ['hair']),
    await renderLayers(placement, ['hair']),
  ];
  const { translateY, scale } = computeOverlayTransform(
    DEFAULT_HAIR_PLACEMENT,
    placement,
    HAIR_ANCHOR_Y,
  );
  const expectedTop = 0.5 + scale * ((await findTopEdge(source)) - 0.5) + translateY;
  expect(Math.abs((await findTopEdge(target)) - expectedTop)).toBeLessThan(2 / RENDER_SIZE);
});

test('hair that is moved into the skull stays on its surface', async () => {
  const [head, hair] = await renderLayers({ hairOffsetY: 40, hairScale: 0.9 }, ['head', 'hair']);
  expect(await findTopEdge(hair)).toBeLessThanOrEqual(await findTopEdge(head));
});
