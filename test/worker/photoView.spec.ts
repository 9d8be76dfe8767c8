import { writeFileSync } from 'node:fs';
import { validateBytes } from 'gltf-validator';
import sharp from 'sharp';
import { createPoseShot, renderProject } from '../../scripts/evaluate/renderHead';
import { renderPhotoView } from '../../scripts/evaluate/renderPhotoView';
import { collectChunks } from '../../scripts/support/collectChunks';
import { createExportRequest } from '../../scripts/support/exportRequests';
import { generateRelief } from '../../scripts/support/generateModel';
import { getFeatureGroup } from '../../src/core/layout/featureGroups';
import { measureDistance } from '../../src/core/layout/geometry';
import { DEFAULT_APPEARANCE } from '../../src/core/projects/appearance';
import { DEFAULT_FACE_FIT } from '../../src/data/defaultFace';
import { BLINK_WEIGHTS } from '../../src/data/expressions';
import { decodePixels } from '../e2e/support/pixels';
import { CHARACTER_FUR, CHARACTER_TAPS, drawCharacter } from '../support/characterPicture';
import { composePhoto, openDefaultPhoto } from '../support/photoVariants';
import { expect } from './support/fixtures';
import { test as baseTest } from './support/photoFixtures';

const SIZE = 512;

const test = baseTest.extend({
  async importCharacter({ importPhoto }, provide, testInfo) {
    const points = Object.entries(CHARACTER_TAPS).map(([name, { x, y }]) => [name, [x, y]]);
    writeFileSync(
      testInfo.outputPath('cat.points.json'),
      JSON.stringify(Object.fromEntries(points)),
    );
    await provide(async (eyeRadius) =>
      importPhoto(
        await sharp(drawCharacter(eyeRadius)).jpeg({ quality: 95 }).toBuffer(),
        'cat.jpg',
      ),
    );
  },
});

/** Returns the mean difference per channel over the pixels for which `isCompared(x, y)`, in fractions of the side. */
async function measureDifference(first, second, isCompared = (_x, _y) => true) {
  const [{ data }, { data: otherData }] = await Promise.all(
    [first, second].map((file) => decodePixels(file)),
  );
  let [sum, count] = [0, 0];
  data.forEach((value, offset) => {
    const pixel = Math.floor(offset / 3);
    if (!isCompared((pixel % SIZE) / SIZE, pixel / SIZE ** 2)) return;
    sum += Math.abs(value - otherData[offset]);
    count++;
  });
  return sum / count;
}

async function countPixels(file, isMatch) {
  const { data } = await decodePixels(file);
  let count = 0;
  for (let offset = 0; offset < data.length; offset += 3)
    count += Number(isMatch(data[offset], data[offset + 1], data[offset + 2]));
  return count;
}

const isWhite = (...color) => Math.min(...color) > 225;
const isBlue = (red, _, blue) => blue > red + 60;
const isFur = (...color) =>
  color.every((value, channel) => Math.abs(value - CHARACTER_FUR[channel]) < 25);

async function exportProject(mediaWorker, { photo, sourcePicture, fit }, viewMode, options) {
  const model = await generateRelief(mediaWorker, { photo, source: sourcePicture, fit });
  const head = {
    ...model,
    isCharacter: fit.isCharacter,
    appearance: { ...DEFAULT_APPEARANCE, viewMode, hatId: options.hatId ?? null },
  };
  return collectChunks(mediaWorker.exportMedia, await createExportRequest(head, options));
}

test('a tilted person is the picture at rest, and only the head moves', async ({
  importPhoto,
  mediaWorker,
}) => {
  const tilted = await (
    await openDefaultPhoto()
  )
    .rotate(12, { background: 'teal' })
    .jpeg()
    .toBuffer();
  const frames = await renderPhotoView(mediaWorker, (await importPhoto(tilted)).project);
  const compareWithRest = (name, isCompared) =>
    measureDifference(frames['photo-rest'], frames[`photo-${name}`], isCompared);
  expect(await compareWithRest('source')).toBeLessThan(2.5);
  for (const name of ['turn', 'open', 'blink']) {
    expect(
      await compareWithRest(name, (x, y) => Math.hypot(x - 0.5, y - 0.5) > 0.62),
      name,
    ).toBeLessThan(0.05);
    expect(
      await compareWithRest(name, (x, y) => Math.hypot(x - 0.5, y - 0.6) < 0.22),
      name,
    ).toBeGreaterThan(0.5);
  }
});

test('a project without a source picture shows its photo', async ({ mediaWorker }) => {
  const photo = await (await openDefaultPhoto()).toBuffer();
  const project = {
    source: 'library',
    photo: photo.toString('base64'),
    sourcePicture: null,
    fit: DEFAULT_FACE_FIT,
  };
  const { files } = await renderProject(mediaWorker, project, 'photo', { rest: {} });
  expect(
    await measureDifference(files.rest, await sharp(photo).resize(SIZE).png().toBuffer()),
  ).toBeLessThan(2.5);
});

test('a story is filled without anything that the crop excludes', async ({
  importPhoto,
  mediaWorker,
}) => {
  const picture = await sharp(await composePhoto(1000, 1000, [{ left: 100, top: 100, size: 800 }]))
    .extend({ top: 300, bottom: 300, background: 'magenta' })
    .jpeg()
    .toBuffer();
  const options = {
    format: 'png',
    shape: 'story',
    hasPhotoBackground: true,
    backdrop: { kind: 'color', color: '#ff00ff' },
  };
  const file = await exportProject(
    mediaWorker,
    (await importPhoto(picture)).project,
    'photo',
    options,
  );
  expect(await countPixels(file, (red, green, blue) => Math.min(red, blue) > green + 25)).toBe(0);
});

for (const eyeRadius of [16, 44]) {
  test(`three taps outline eyes with eyeRadius=${eyeRadius}`, async ({ importCharacter }) => {
    const { project, convertToSource } = await importCharacter(eyeRadius);
    const points = getFeatureGroup(project.fit.featureGroups, 'eyeL').points.map(convertToSource);
    expect(Math.abs(measureDistance(points[0], points[4]) / 2 - eyeRadius)).toBeLessThan(5);
  });
}

test('a character blinks with its own fur and opens a mouth without teeth', async ({
  importCharacter,
  mediaWorker,
}) => {
  const frames = await renderPhotoView(mediaWorker, (await importCharacter()).project);
  const countChange = async (name, isMatch) =>
    (await countPixels(frames[name], isMatch)) - (await countPixels(frames['photo-rest'], isMatch));
  const scleraCount = await countPixels(frames['photo-rest'], isWhite);
  expect(await measureDifference(frames['photo-rest'], frames['photo-source'])).toBeLessThan(2.5);
  expect(await countChange('photo-blink', isWhite)).toBe(-scleraCount);
  expect(await countChange('photo-blink', isFur)).toBeGreaterThan(scleraCount);
  expect(Math.abs(await countChange('photo-open', isWhite))).toBeLessThan(20);
  expect(await countChange('photo-open', isFur)).toBeLessThan(-500);
});

test("a character's 3D head is without its background, and its 3D file is valid", async ({
  importCharacter,
  mediaWorker,
}) => {
  const { project } = await importCharacter();
  const shots = {
    front: createPoseShot(BLINK_WEIGHTS),
    side: { view: { yaw: 80, pitch: 0, zoom: 1 } },
  };
  const { files } = await renderProject(mediaWorker, project, '3d', shots);
  expect(await countPixels(files.front, isBlue)).toBeLessThan(100);
  const isGinger = (red, _, blue) => red > blue + 80;
  expect(
    (await countPixels(files.side, isGinger)) / (await countPixels(files.front, isGinger)),
  ).toBeGreaterThan(0.7);

  const file = await exportProject(mediaWorker, project, '3d', { format: 'glb', hatId: 'crown' });
  const { issues, info } = await validateBytes(new Uint8Array(file));
  expect(issues.messages.filter(({ severity }) => severity === 0)).toEqual([]);
  expect(info).toMatchObject({ hasMorphTargets: true, drawCallCount: 2 });
  expect(info.totalTriangleCount).toBeLessThan(25_000);
});
