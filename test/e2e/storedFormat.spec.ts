import { readdirSync, readFileSync } from 'node:fs';
import { computePointsHash } from '../../src/core/mesh/pointsHash';
import { SCHEMA_VERSION } from '../../src/types/project';
import { expect, test } from './support/fixtures';
import { tapButton, tapOption } from './support/flows';
import { waitForHead } from './support/scene';
import {
  listStoredFiles,
  readStoredRecords,
  writeStoredFiles,
  writeStoredRecords,
} from './support/storedState';

/** Returns the record of a fixture, and its base64 files by the paths that the record gives them. */
function readFixture(version: number) {
  const directory = `test/fixtures/format${version}`;
  const json = readFileSync(`${directory}/record.json`, 'utf8');
  const files = readdirSync(`${directory}/files`).map((fileName) => [
    json.split('"').find((value) => value.endsWith(`/${fileName}`)),
    readFileSync(`${directory}/files/${fileName}`, 'base64'),
  ]);
  return { record: JSON.parse(json), files: Object.fromEntries(files) };
}

async function playClip(page, { source, label }) {
  await tapButton(page, source === 'take' ? 'Copy me' : 'Speech');
  if (source === 'typed') await tapOption(page, 'Type');
  await tapButton(page, label);
  await expect(page.getByRole('button', { name: label, pressed: true })).toBeVisible();
  await expect(page.getByRole('button', { name: label, pressed: true })).toBeHidden();
  await tapButton(page, source === 'take' ? 'Back' : 'Close');
}

for (let version = 1; version <= SCHEMA_VERSION; version++) {
  test(`a project stored in format ${version} opens whole`, async ({ page }) => {
    const { record, files } = readFixture(version);
    await page.goto('/?permissions=denied');
    await page.getByText('No faces yet').waitFor();
    await writeStoredFiles(page, files);
    await writeStoredRecords(page, [record]);
    await page.reload();

    await tapButton(page, record.project.name);
    await waitForHead(page);
    for (const clip of record.speechClips) await playClip(page, clip);

    // The thumbnail and the model are derived data, which the current generator replaces.
    const pointsHash = computePointsHash(record);
    await expect
      .poll(() => readStoredRecords(page))
      .toMatchObject([
        {
          ...record,
          schemaVersion: SCHEMA_VERSION,
          project: { ...record.project, thumbPath: expect.stringContaining(pointsHash) },
          faceModel: { pointsHash },
          speechClips: record.speechClips.map(({ visemes: _, ...clip }) => clip),
        },
      ]);
    const userFilePaths = Object.keys(files).filter((path) =>
      /-(photo|source|speech)\./.test(path),
    );
    expect(await listStoredFiles(page)).toEqual(expect.arrayContaining(userFilePaths));
    expect(await page.evaluate(() => localStorage.getItem('facelet/log') ?? '')).not.toContain(
      'playClip',
    );
  });
}
