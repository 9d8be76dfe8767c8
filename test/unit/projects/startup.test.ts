import { createProjectStore } from '../../../src/stores/projectStore';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import {
  commitModel,
  createNewProject,
  encodeText,
  openProjectStore,
} from '../../support/projectFixtures';

async function createStoredProjects(projectCount) {
  const { storage, actions } = await openProjectStore();
  const projectIds = [];
  jest.useFakeTimers();
  for (let index = 0; index < projectCount; index++) {
    projectIds.push(await actions.createProject(createNewProject()));
    await commitModel(actions, projectIds[index]);
    jest.advanceTimersByTime(1);
  }
  jest.useRealTimers();
  return { storage, actions, projectIds, ...storage.contents };
}

test.each([
  ['malformed JSON', (json) => json.slice(0, 50)],
  ['a newer schemaVersion', (json) => JSON.stringify({ ...JSON.parse(json), schemaVersion: 99 })],
])('a record with %s is left untouched and hides no other project', async (_, corruptJson) => {
  const { storage, values, files, projectIds } = await createStoredProjects(2);
  const key = `facelet/project/${projectIds[0]}`;
  const expectedJson = corruptJson(values.get(key));
  values.set(key, expectedJson);
  const expectedPaths = [...files.keys()];

  const { store, getRecords } = await openProjectStore(storage);

  expect(Object.keys(getRecords())).toEqual([projectIds[1]]);
  expect(store.getState().unreadableProjects).toHaveLength(1);
  expect(values.get(key)).toBe(expectedJson);
  expect([...files.keys()]).toEqual(expectedPaths);
});

test.each(['{', '["missing-id"]'])('the index %s is repaired from the records', async (json) => {
  const { storage, values, projectIds } = await createStoredProjects(3);
  values.set('facelet/index', json);
  await openProjectStore(storage);
  expect(JSON.parse(values.get('facelet/index'))).toEqual(projectIds.reverse());
});

test.each(['listKeys', 'readValues'])(
  'an error in %s is not an empty store',
  async (methodName) => {
    const { storage, files, projectIds } = await createStoredProjects(1);
    storage.failWrites([methodName]);
    const { store, actions, getRecords } = await openProjectStore(storage);
    expect(store.getState().loadState).toBe('failed');
    expect(files.size).toBe(5);

    storage.stopFailing();
    await actions.loadProjects();
    expect(Object.keys(getRecords())).toEqual(projectIds);
  },
);

test('an export found rendering becomes failed and loses its file', async () => {
  const {
    storage,
    actions,
    files,
    projectIds: [projectId],
  } = await createStoredProjects(1);
  const filePath = `projects/${projectId}/video.mp4`;
  const exports = [
    {
      id: 'export',
      projectId,
      durationS: 5,
      options: {},
      state: 'rendering',
      filePath,
      error: null,
    },
  ];
  await actions.commitRecord(projectId, (record) => ({ ...record, exports }), {
    files: [{ path: filePath, data: encodeText('video') }],
  });

  const { getRecords } = await openProjectStore(storage);

  expect(getRecords()[projectId].exports).toMatchObject([{ state: 'failed', filePath: null }]);
  expect(files.has(filePath)).toBe(false);
});

test('files resolve after the app directory has moved', async () => {
  const { storage, projectIds } = await createStoredProjects(1);
  const movedStorage = createMemoryStorage(storage.contents, 'file:///moved');
  const { getRecords } = await openProjectStore(movedStorage);
  const { photoPath } = getRecords()[projectIds[0]].project;

  expect(await movedStorage.getFileUri(photoPath)).toMatch(/^file:\/\/\/moved\/projects\//);
  expect(await movedStorage.readFile(photoPath)).toBe(createNewProject().photo);
});

test('500 projects load newest first and use under 60% of the 6 MB that Android allows', async () => {
  const { storage, values, projectIds } = await createStoredProjects(500);
  const store = createProjectStore(storage, jest.fn());
  const loadedIds = [];
  store.subscribe(
    ({ loadState, records }) => loadState === 'ready' && loadedIds.push(Object.keys(records)),
  );
  await store.getState().loadProjects();

  expect(loadedIds[0]).toEqual(projectIds.slice(-12).reverse());
  expect(loadedIds.at(-1)).toHaveLength(500);
  expect(Buffer.byteLength([...values].flat().join(''))).toBeLessThan(3.6e6);
});
