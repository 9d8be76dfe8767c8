import sharp, { type Sharp } from 'sharp';
import type { ImportedFile } from '../../scripts/evaluate/importFile';
import { FACE_GUIDE } from '../../src/constants/limits';
import { measureDistance } from '../../src/core/layout/geometry';
import { validateLayout } from '../../src/core/layout/validation';
import { TEMPLATE_LAYOUT } from '../../src/data/templateLayout';
import { getChangedPixelRatio } from '../e2e/support/pixels';
import { composePhoto, openDefaultPhoto } from '../support/photoVariants';
import { expect } from './support/fixtures';
import { test } from './support/photoFixtures';

const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };

/** Stores the pixels so that EXIF `orientation` restores them. sharp mirrors before it rotates. */
function encodeOriented(image: Sharp, orientation: number) {
  const angle = [0, 0, 180, 180, 270, 270, 90, 90][orientation - 1];
  return image
    .flop([2, 4, 5, 7].includes(orientation))
    .rotate(angle)
    .withMetadata({ orientation })
    .jpeg();
}

const EQUIVALENT_FILES: Record<string, (image: Sharp) => Sharp> = {
  ...Object.fromEntries(
    [2, 3, 4, 5, 6, 7, 8].map((orientation) => [
      `exif-${orientation}.jpg`,
      (image: Sharp) => encodeOriented(image, orientation),
    ]),
  ),
  'Été + 50% #1.JPG': (image) => image.withExif(GPS_EXIF).jpeg({ progressive: true }),
  'cmyk.jpg': (image) => image.withIccProfile('cmyk').toColourspace('cmyk').jpeg(),
  'greyscale.jpg': (image) => image.toColourspace('b-w').jpeg(),
  '16-bit.png': (image) => image.toColourspace('rgb16').png(),
  'palette.gif': (image) => image.gif({ effort: 1 }),
  'webp-with-wrong-extension.jpg': (image) => image.webp(),
};

/** The black rectangle beside the head makes a mirrored import differ from the reference. */
async function createReferenceFile() {
  const create = { width: 80, height: 160, channels: 3 as const, background: 'black' };
  return sharp(await composePhoto(512, 600, [{ left: 0, top: 20, size: 512 }]))
    .composite([{ input: { create }, left: 20, top: 60 }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

function openStoredPhoto({ project }: ImportedFile) {
  return sharp(Buffer.from(project.photo!, 'base64'));
}

function computeMean(values: number[]) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** Returns the fraction of pixels that differ by more than a conversion from CMYK changes them. */
async function measurePictureDifference(first: Sharp, second: Sharp) {
  const [firstFile, secondFile] = await Promise.all(
    [first, second].map((image) => image.greyscale().toBuffer()),
  );
  return getChangedPixelRatio(firstFile, secondFile, { size: 32, threshold: 64 });
}

/** Returns the mean distance between corresponding points, in pupil distances. */
function measureOutlineDifference(first: ImportedFile, second: ImportedFile) {
  const [firstPoints, secondPoints] = [first, second].map(({ project }) =>
    project.fit.featureGroups.flatMap(({ points }) => points),
  );
  const distances = firstPoints.map((point, index) => measureDistance(point, secondPoints[index]));
  return computeMean(distances) / FACE_GUIDE.pupilDistance;
}

test('every encoding of a photo gives the same picture and outlines, without metadata', async ({
  importPhoto,
}) => {
  const referenceFile = await createReferenceFile();
  const reference = await importPhoto(referenceFile);
  const mirrored = openStoredPhoto(reference).flop();
  expect(await measurePictureDifference(mirrored, openStoredPhoto(reference))).toBeGreaterThan(
    0.05,
  );
  for (const [fileName, encodeImage] of Object.entries(EQUIVALENT_FILES)) {
    await test.step(fileName, async () => {
      const imported = await importPhoto(
        await encodeImage(sharp(referenceFile)).toBuffer(),
        fileName,
      );
      const { format, width, height, exif, xmp } = await openStoredPhoto(imported).metadata();
      expect
        .soft({ format, width, height, exif, xmp })
        .toEqual({ format: 'jpeg', width: 1024, height: 1024 });
      const source = await sharp(
        Buffer.from(imported.project.sourcePicture.picture.data, 'base64'),
      ).metadata();
      expect.soft([source.format, source.exif, source.xmp]).toEqual(['jpeg', undefined, undefined]);
      expect.soft(imported.hasDetectedFit).toBe(true);
      expect
        .soft(await measurePictureDifference(openStoredPhoto(imported), openStoredPhoto(reference)))
        .toBeLessThan(0.01);
      expect.soft(measureOutlineDifference(imported, reference)).toBeLessThan(0.03);
      const sourceCenters = [imported, reference].map((file) =>
        file.convertToSource({ x: 0.4, y: 0.4 }),
      );
      expect.soft(measureDistance(sourceCenters[0], sourceCenters[1])).toBeLessThan(4);
    });
  }
});

test('transparency becomes light grey, also in a PNG that is named .jpg', async ({
  importPhoto,
}) => {
  const oval = Buffer.from(
    '<svg width="512" height="512"><ellipse cx="256" cy="256" rx="170" ry="250"/></svg>',
  );
  const file = await (
    await openDefaultPhoto()
  )
    .resize(512)
    .composite([{ input: oval, blend: 'dest-in' }])
    .png()
    .toBuffer();
  const imported = await importPhoto(file);
  const pixel = await openStoredPhoto(imported)
    .extract({ left: 100, top: 150, width: 1, height: 1 })
    .raw()
    .toBuffer();
  for (const value of pixel) expect(Math.abs(value - 218)).toBeLessThan(6);
  expect(imported.hasDetectedFit).toBe(true);
});

test('a short side of 256 px passes and one of 255 px is rejected', async ({ importPhoto }) => {
  const imported = await importPhoto(
    await composePhoto(256, 320, [{ left: 0, top: 0, size: 256 }]),
  );
  expect(imported.hasDetectedFit).toBe(true);
  expect(validateLayout(imported.project.fit.featureGroups)).toEqual([]);
  await expect(importPhoto(await composePhoto(255, 320, []))).rejects.toThrow(/^Photo too small$/);
});

test('a 48-megapixel photo is fitted in its own pixel coordinates', async ({ importPhoto }) => {
  const file = await sharp(await composePhoto(750, 1000, [{ left: 250, top: 400, size: 500 }]))
    .resize(6000, 8000, { kernel: 'nearest' })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  const imported = await importPhoto(file);
  expect(validateLayout(imported.project.fit.featureGroups)).toEqual([]);
  expect(
    measureDistance(imported.convertToSource({ x: 0.5, y: 0.5 }), { x: 4000, y: 5200 }),
  ).toBeLessThan(120);
});

test('a small head in a 12-megapixel photo keeps its detail', async ({ importPhoto }) => {
  const measureSharpness = async (width: number, height: number) => {
    const imported = await importPhoto(
      await composePhoto(width, height, [{ left: 96, top: 96, size: 560 }]),
    );
    const face = await openStoredPhoto(imported)
      .extract({ left: 352, top: 400, width: 320, height: 360 })
      .png()
      .toBuffer();
    return (await sharp(face).stats()).sharpness;
  };
  const ratio = (await measureSharpness(4032, 3024)) / (await measureSharpness(800, 800));
  expect(ratio).toBeGreaterThan(0.85);
});

test('an empty, truncated or non-image file is rejected with its cause', async ({
  importPhoto,
}) => {
  await expect(importPhoto(Buffer.alloc(0))).rejects.toThrow('This file is empty.');
  await expect(importPhoto((await createReferenceFile()).subarray(0, 120))).rejects.toThrow(
    'damaged',
  );
  await expect(importPhoto(Buffer.from('name,age\n'))).rejects.toThrow('format');
});

test('a photo without a face gets the template and a notice', async ({ importPhoto }) => {
  const imported = await importPhoto(await composePhoto(400, 300, []));
  expect(imported.project.fit).toEqual({ featureGroups: TEMPLATE_LAYOUT, hasOpenMouth: false });
  expect(imported.notice).toBe('noFace');
  expect(await openStoredPhoto(imported).metadata()).toMatchObject({ width: 1024, height: 1024 });
});
