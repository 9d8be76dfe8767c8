import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { evaluateDirectory } from '../../scripts/evaluate/evaluateDirectory';
import { getFeatureGroup } from '../../src/core/layout/featureGroups';
import { isPointInPolygon } from '../../src/core/layout/geometry';
import { DEFAULT_FACE_FIT } from '../../src/data/defaultFace';
import { FEATURE_GROUP_IDS } from '../../src/types/layout';
import { composePhoto } from '../support/photoVariants';
import { expect } from './support/fixtures';
import { test } from './support/photoFixtures';

test('evaluateDirectory writes a report per input, 14 renders per face and a contact sheet', async ({
  photoPage,
  mediaWorker,
}, testInfo) => {
  const inputDirectory = testInfo.outputPath('input');
  const outputDirectory = testInfo.outputPath('output');
  const inputFiles = {
    'a&b.jpg': await composePhoto(800, 600, [{ left: 200, top: 50, size: 500 }]),
    'a&b.tem': '',
    'blank.jpg': await composePhoto(300, 300, []),
    'small.jpg': await composePhoto(100, 100, []),
  };
  mkdirSync(inputDirectory);
  for (const [name, content] of Object.entries(inputFiles))
    writeFileSync(path.join(inputDirectory, name), content);

  const failureCount = await evaluateDirectory(
    { ...photoPage, mediaWorker },
    inputDirectory,
    outputDirectory,
    () => undefined,
  );

  expect(failureCount).toBe(0);
  expect(readdirSync(outputDirectory).sort()).toEqual([
    'a&b.anger.png',
    'a&b.disgust.png',
    'a&b.fear.png',
    'a&b.front.png',
    'a&b.happiness.png',
    'a&b.json',
    ...['blink', 'open', 'rest', 'source', 'turn'].map((name) => `a&b.photo-${name}.png`),
    'a&b.sadness.png',
    'a&b.surprise.png',
    'a&b.yaw35.png',
    'a&b.yaw80.png',
    'blank.json',
    'contact-sheet.jpg',
    'small.json',
  ]);
  const readReport = (name: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, `${name}.json`), 'utf8'));
  expect(readReport('blank')).toEqual({ groups: null });
  expect(readReport('small')).toEqual({ error: 'Photo too small' });
  const { groups, ...flags } = readReport('a&b');
  expect(flags).toEqual({ hasOpenMouth: false, isValid: true });
  expect(Object.keys(groups)).toEqual(FEATURE_GROUP_IDS);
  const { centerX, centerY } = getFeatureGroup(DEFAULT_FACE_FIT.featureGroups, 'eyeL');
  const outline = groups.eyeL.map(([x, y]: number[]) => ({ x, y }));
  expect(isPointInPolygon({ x: 200 + 500 * centerX, y: 50 + 500 * centerY }, outline)).toBe(true);
  expect(await sharp(path.join(outputDirectory, 'a&b.yaw35.png')).metadata()).toMatchObject({
    width: 512,
    height: 512,
  });
});
