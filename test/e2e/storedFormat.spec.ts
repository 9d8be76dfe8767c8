import { readdirSync, readFileSync } from 'node:fs';
import { computePointsHash } from '../../src/core/mesh/pointsHash';
import { expect, test } from './support/fixtures';
import { tapButton, tapOption } from './support/flows';
import { waitForHead } from './support/scene';
import {
  listStoredFiles,
  readStoredRecords,
  writeStoredFiles,
  writeStoredRecords,
} from './support/storedState';

const FIXTURE_DIRECTORY = 'test/fixtures/format1';

test('a project stored in format 1 opens whole', async ({ page }) => {
  const record = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/record.json`, 'utf8'));
  const files = readdirSync(`${FIXTURE_DIRECTORY}/files`).map((fileName) => [
    `projects/${record.project.id}/${fileName}`,
    readFileSync(`${FIXTURE_DIRECTORY}/files/${fileName}`, 'base64'),
  ]);
  await page.goto('/');
  await page.getByText('No faces yet').waitFor();
  await writeStoredFiles(page, Object.fromEntries(files));
  await writeStoredRecords(page, [record]);
  await page.reload();

  await tapButton(page, record.project.name);
  await waitForHead(page);
  await tapButton(page, 'Speech');
  await tapOption(page, 'Type');

  // The thumbnail and the model are derived data, which the current generator replaces.
  const { thumbPath: _, ...project } = record.project;
  const { featureGroups, initialFit, speechClips, exports } = record;
  const { visemes: _visemes, ...clip } = speechClips[0];
  await tapButton(page, clip.label);
  await expect(page.getByRole('button', { name: clip.label, pressed: true })).toBeVisible();
  expect(await readStoredRecords(page)).toMatchObject([
    { project, featureGroups, initialFit, speechClips: [clip], exports },
  ]);
  expect(await listStoredFiles(page)).toEqual(
    expect.arrayContaining([project.photoPath, speechClips[0].audioFile]),
  );

  const pointsHash = computePointsHash(record);
  await expect
    .poll(() => readStoredRecords(page))
    .toMatchObject([
      { faceModel: { pointsHash }, project: { thumbPath: expect.stringContaining(pointsHash) } },
    ]);
});
