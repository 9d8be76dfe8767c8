import sharp from 'sharp';
import { openMediaWorker } from '../../scripts/support/mediaWorker';
import { FACE_GUIDE } from '../../src/constants/limits';
import { getFaceCircle, proposeCrop } from '../../src/core/crop/faceCrop';
import { getFaceAdvice } from '../../src/core/detection/advice';
import { createFaceFit } from '../../src/core/detection/faceFit';
import { getFeatureGroup, getGroupCenter } from '../../src/core/layout/featureGroups';
import { measureDistance } from '../../src/core/layout/geometry';
import { validateLayout } from '../../src/core/layout/validation';
import { DEFAULT_FACE_FIT } from '../../src/data/defaultFace';
import { composePhoto, createEncodedImage, openDefaultPhoto } from '../support/photoVariants';
import { expect, test } from './support/fixtures';

for (const rotation of [0, 38, 90, 180, 270]) {
  test(`the outlines of a face rotated by ${rotation}° lie on its features`, async ({
    mediaWorker,
  }) => {
    const photo = await createEncodedImage(
      await (await openDefaultPhoto()).rotate(rotation).toBuffer(),
    );
    const faces = await mediaWorker.detectFaces({ photo });
    expect(faces).toHaveLength(1);

    const originalFrame = {
      centerX: photo.width / 2,
      centerY: photo.height / 2,
      size: 1024,
      rotation,
      isMirrored: false,
    };
    const fit = createFaceFit(faces[0], originalFrame);
    for (const groupId of ['eyeL', 'eyeR', 'mouth'] as const) {
      const [actual, expected] = [fit, DEFAULT_FACE_FIT].map(({ featureGroups }) =>
        getGroupCenter(getFeatureGroup(featureGroups, groupId)),
      );
      expect(measureDistance(actual, expected) / FACE_GUIDE.pupilDistance, groupId).toBeLessThan(
        0.05,
      );
    }
    expect(fit.hasOpenMouth).toBe(false);
    expect(getFaceAdvice(faces[0])).toBeNull();
    expect(
      validateLayout(createFaceFit(faces[0], proposeCrop(faces[0], photo)).featureGroups),
    ).toEqual([]);
  });
}

const SCENES = [
  {
    name: 'two people',
    width: 1400,
    height: 800,
    placements: [
      { left: 600, top: 0, size: 800 },
      { left: 0, top: 200, size: 600 },
    ],
  },
  { name: 'a panorama', width: 4000, height: 700, placements: [{ left: 3300, top: 0, size: 700 }] },
  {
    name: 'a group of small faces',
    width: 2000,
    height: 1200,
    placements: [
      { left: 850, top: 500, size: 300 },
      { left: 100, top: 900, size: 250 },
      { left: 1700, top: 50, size: 210 },
      { left: 400, top: 200, size: 170 },
    ],
  },
];

for (const { name, width, height, placements } of SCENES) {
  test(`each face in ${name} is found once, largest first`, async ({ mediaWorker }) => {
    const photo = await createEncodedImage(await composePhoto(width, height, placements));
    const faces = await mediaWorker.detectFaces({ photo });
    expect(faces).toHaveLength(placements.length);
    placements.forEach(({ left, top, size }, index) => {
      const expectedCenter = { x: left + size / 2, y: top + 0.55 * size };
      expect(measureDistance(getFaceCircle(faces[index]).center, expectedCenter)).toBeLessThan(
        0.1 * size,
      );
      expect(
        validateLayout(createFaceFit(faces[index], proposeCrop(faces[index], photo)).featureGroups),
      ).toEqual([]);
    });
  });
}

test('an underexposed photo is fitted and gets advice', async ({ mediaWorker }) => {
  const photo = await createEncodedImage(
    await (await openDefaultPhoto()).linear(0.25, 0).toBuffer(),
  );
  const [face] = await mediaWorker.detectFaces({ photo });
  expect(getFaceAdvice(face)).toBe('underexposed');
});

test('all 30 faces of a crowd are found', async ({ mediaWorker }) => {
  const placements = Array.from({ length: 30 }, (_, index) => ({
    left: 320 * (index % 6),
    top: 320 * Math.floor(index / 6),
    size: 320,
  }));
  const photo = await createEncodedImage(await composePhoto(1920, 1600, placements));
  expect(await mediaWorker.detectFaces({ photo })).toHaveLength(30);
});

test('the eyes and lips of a greyscale copy are within 5 px of the colour photo', async ({
  mediaWorker,
}) => {
  const [color, grey] = await Promise.all(
    [false, true].map(async (isGrey) => {
      const photo = await createEncodedImage(
        await (await openDefaultPhoto()).greyscale(isGrey).toBuffer(),
      );
      const [{ outlines }] = await mediaWorker.detectFaces({ photo });
      return [...outlines.eyeL, ...outlines.eyeR, ...outlines.mouth];
    }),
  );
  expect(
    Math.max(...color.map((point, index) => measureDistance(point, grey[index]))),
  ).toBeLessThan(5);
});

test('measureOcclusion is low on the face and high on the background', async ({ mediaWorker }) => {
  const photo = (await (await openDefaultPhoto()).toBuffer()).toString('base64');
  await mediaWorker.parsePhoto({ photoKey: 'occlusion', portrait: { photo, source: null } });
  const measureOcclusion = (points) =>
    mediaWorker.measureOcclusion({ photoKey: 'occlusion', points });
  expect(
    await measureOcclusion(getFeatureGroup(DEFAULT_FACE_FIT.featureGroups, 'mouth').points),
  ).toBeLessThan(0.2);
  expect(await measureOcclusion([{ x: 0.05, y: 0.05 }])).toBeGreaterThan(0.8);
});

test('compositeImage rotates, mirrors and pads', async ({ mediaWorker }) => {
  const svg =
    '<svg width="100" height="100"><rect width="50" height="50" fill="red"/><rect x="50" width="50" height="50" fill="lime"/></svg>';
  const photo = await createEncodedImage(await sharp(Buffer.from(svg)).png().toBuffer());
  const crop = { centerX: 50, centerY: 50, size: 200, rotation: 90, isMirrored: true };
  const { data } = await mediaWorker.compositeImage({ photo, crop, size: 128, fillColor: 'blue' });
  const pixels = await sharp(Buffer.from(data, 'base64')).raw().toBuffer();
  const readPixel = (x: number, y: number) =>
    [0, 1, 2].map((channel) => Math.round(pixels[3 * (y * 128 + x) + channel] / 255));
  expect(readPixel(80, 80)).toEqual([1, 0, 0]);
  expect(readPixel(80, 48)).toEqual([0, 1, 0]);
  expect(readPixel(48, 48)).toEqual([0, 0, 1]);
  expect(readPixel(112, 80)).toEqual([0, 0, 1]);
});

test('loading LiteRT requests no WebGPU adapter', async ({ browser }) => {
  const { mediaWorker, page, close } = await openMediaWorker({ browser });
  await page.evaluate(
    'GPU.prototype.requestAdapter = async () => void (window.isRequested = true); 0',
  );
  await mediaWorker.warmUpDetection();
  expect(await page.evaluate('window.isRequested')).toBeUndefined();
  await close();
});
