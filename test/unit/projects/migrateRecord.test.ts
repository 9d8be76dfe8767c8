import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { migrateRecord } from '../../../src/core/projects/migrateRecord';
import { readProjectPhoto } from '../../../src/services/projects/projectPhoto';
import { SCHEMA_VERSION } from '../../../src/types/project';

const format1Json = readFileSync('test/fixtures/format1/record.json', 'utf8');
const format1Record = JSON.parse(format1Json);
const projectId = format1Record.project.id;

const migrateValue = (value) => migrateRecord(projectId, JSON.stringify(value));

test('format 1 keeps its project fields, outlines and initial fit', () => {
  const { project, featureGroups, hasOpenMouth, initialFit } = format1Record;
  expect(migrateValue(format1Record)).toMatchObject({
    status: 'migrated',
    record: { schemaVersion: SCHEMA_VERSION, project, featureGroups, hasOpenMouth, initialFit },
  });
});

test('format 1 wears the sunglasses, and has no hat, dye or funny face', () => {
  const project = { ...format1Record.project, glassesOn: true };
  expect(migrateValue({ ...format1Record, project }).record.project).toMatchObject({
    glassesOn: true,
    glassesId: 'sunglasses',
    hatId: null,
    hairDyeId: null,
    funnyFaceId: null,
  });
});

test('format 1 loses the references to its stale model files', () => {
  const { meshPath, texturePath, bareTexturePath } = format1Record.faceModel;
  const json = JSON.stringify(migrateValue(format1Record).record);
  for (const path of [meshPath, texturePath, bareTexturePath]) expect(json).not.toContain(path);
});

test('a migration is deterministic and its result is current', () => {
  const outcome = migrateValue(format1Record);
  expect(migrateValue(format1Record)).toEqual(outcome);
  expect(migrateValue(outcome.record)).toEqual({ status: 'current', record: outcome.record });
});

test('a greater schemaVersion is newer, whatever its other fields', () => {
  expect(migrateValue({ schemaVersion: SCHEMA_VERSION + 1 })).toEqual({ status: 'newer' });
});

test.each([
  ['truncated JSON', format1Json.slice(0, 50)],
  ['null', 'null'],
  ['schemaVersion=0', JSON.stringify({ ...format1Record, schemaVersion: 0 })],
  ['no featureGroups', JSON.stringify({ ...format1Record, featureGroups: undefined })],
  ['another project id', format1Json.replaceAll(projectId, 'other')],
])('a record with %s is corrupt and has a cause', (_, json) => {
  expect(migrateRecord(projectId, json)).toMatchObject({
    status: 'corrupt',
    cause: { message: expect.any(String) },
  });
});

test('a default face of format 1 keeps the photo that its outlines fit', async () => {
  const project = { ...format1Record.project, source: 'default', photoPath: null };
  const { record } = migrateValue({ ...format1Record, project });
  const assetReader = {
    readAsset: async (name) => readFileSync(`assets/default_face/${name}.bin`),
  };
  const { data } = await readProjectPhoto({ assetReader }, record.project);
  // The digest of the photo that release 1.1.0 bundled.
  expect(createHash('sha1').update(data).digest('hex')).toBe(
    '9a2b2073b89603cdbdc195ee96b74d9d9803b8cf',
  );
});
