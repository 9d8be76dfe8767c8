import sharp from 'sharp';
import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../src/constants/headSpace';
import { parseFaceMesh } from '../../src/core/mesh/faceMesh';
import { DEFAULT_APPEARANCE } from '../../src/core/projects/appearance';
import { blurField } from '../../src/core/raster/blur';
import { createField, selectConnectedCells } from '../../src/core/raster/field';
import { computeLuma } from '../../src/core/raster/image';
import { DEFAULT_FACE_FIT } from '../../src/data/defaultFace';
import { DEFAULT_PHOTO_ASSETS } from '../../src/types/project';
import { expect, test } from './support/fixtures';
import { generateModel } from '../../scripts/support/generateModel';

const RENDER_SIZE = 192;

/** Returns the numbers of head pixels and of transparent pixels that the head encloses. */
async function countPixels(image: { data: string }) {
  const alphas = await sharp(Buffer.from(image.data, 'base64'))
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const outside = selectConnectedCells(
    createField(RENDER_SIZE, (cell) => Number(alphas[cell] < 255)),
    createField(RENDER_SIZE, (_, column) => Number(column % (RENDER_SIZE - 1) === 0)),
  );
  // Curls enclose specks of background along the outline.
  const outsideProximity = blurField(outside, 4);
  return {
    headPixelCount: alphas.filter((alpha) => alpha === 255).length,
    holePixelCount: alphas.filter((alpha, cell) => alpha < 200 && outsideProximity[cell] < 0.01)
      .length,
  };
}

test('the default face becomes a head with its own hair and no hole at any angle', async ({
  mediaWorker,
  assetReader,
}) => {
  const photo = await assetReader.readAsset(DEFAULT_PHOTO_ASSETS.current);
  const model = await generateModel(mediaWorker, { photo, fit: DEFAULT_FACE_FIT });

  const mesh = parseFaceMesh(Buffer.from(model.mesh, 'base64'));
  expect(mesh.positions.length).toBe(model.vertexCount * 3);
  expect(mesh.hairIndices.length).toBeGreaterThan(0);
  expect(computeLuma(...mesh.hairColor)).toBeLessThan(0.6 * computeLuma(...mesh.skinColor));
  const metadata = await sharp(Buffer.from(model.texture, 'base64')).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: ATLAS_SIZE, height: ATLAS_HEIGHT });

  const views = [-80, -35, 0, 35, 80].flatMap((yaw) =>
    [-40, 0, 40].map((pitch) => ({ yaw, pitch, zoom: 1 })),
  );
  const appearance = {
    ...DEFAULT_APPEARANCE,
  };
  const images = await mediaWorker.renderImages({
    head: { ...model, appearance },
    size: RENDER_SIZE,
    background: null,
    mimeType: 'image/png',
    shots: views.map((view) => ({ view })),
  });
  for (const [index, view] of views.entries()) {
    const { headPixelCount, holePixelCount } = await countPixels(images[index]);
    expect(headPixelCount, JSON.stringify(view)).toBeGreaterThan(0.15 * RENDER_SIZE ** 2);
    // Where a shoulder overlaps the loose curls, it encloses a pixel or two.
    expect(holePixelCount, JSON.stringify(view)).toBeLessThan(4);
  }
});
