import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { listReferencedPaths } from '../../../src/services/projects/projectPaths';
import { commitModel, createNewProject, openProjectStore } from '../../support/projectFixtures';

const OPEN_MOUTH_FIT = { featureGroups: TEMPLATE_LAYOUT, hasOpenMouth: true };

async function openStoreWithProject() {
  const context = await openProjectStore();
  const projectId = await context.actions.createProject(createNewProject());
  const { values, files } = context.storage.contents;
  return {
    ...context,
    projectId,
    getRecord: () => context.getRecords()[projectId],
    readStoredRecord: () => JSON.parse(values.get(`facelet/project/${projectId}`) ?? 'null'),
    listPaths: () => [...files.keys()].sort(),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('autosave writes once, 1 s after the last edit', async () => {
  const { actions, projectId, storage, readStoredRecord } = await openStoreWithProject();
  storage.beforeCall = jest.fn();

  actions.editFit(projectId, OPEN_MOUTH_FIT);
  await jest.advanceTimersByTimeAsync(600);
  actions.editFit(projectId, OPEN_MOUTH_FIT);
  await jest.advanceTimersByTimeAsync(999);
  expect(readStoredRecord().hasOpenMouth).toBe(false);

  await jest.advanceTimersByTimeAsync(1);
  expect(readStoredRecord().hasOpenMouth).toBe(true);
  expect(storage.beforeCall).toHaveBeenCalledTimes(1);
});

test('flushPendingWrites and updateProject write without the debounce', async () => {
  const { actions, projectId, readStoredRecord } = await openStoreWithProject();
  actions.editFit(projectId, OPEN_MOUTH_FIT);
  await actions.flushPendingWrites();
  expect(readStoredRecord().hasOpenMouth).toBe(true);

  await actions.updateProject(projectId, { glassesOn: true });
  expect(readStoredRecord().project.glassesOn).toBe(true);
});

test('a commit writes files, the record and the index, then removes replaced files', async () => {
  const { actions, projectId, storage, getRecord, listPaths } = await openStoreWithProject();
  await commitModel(actions, projectId);
  expect(listPaths()).toEqual(listReferencedPaths(getRecord()).sort());
  jest.advanceTimersByTime(1);
  await actions.createProject(createNewProject());
  jest.advanceTimersByTime(1);

  const calls = [];
  storage.beforeCall = (methodName, key) =>
    calls.push(methodName === 'writeValue' ? key : methodName);
  await commitModel(actions, projectId);
  expect([...new Set(calls)]).toEqual([
    'writeFile',
    `facelet/project/${projectId}`,
    'facelet/index',
    'removePath',
  ]);
});

test('queued failed writes restore the last written record and show one error', async () => {
  const { actions, projectId, storage, showError, getRecord } = await openStoreWithProject();
  const expectedRecord = getRecord();
  storage.failWrites();

  actions.editFit(projectId, OPEN_MOUTH_FIT);
  const results = await Promise.all([
    actions.updateProject(projectId, { name: 'Renamed' }),
    actions.updateProject(projectId, { glassesOn: true }),
  ]);
  await jest.runAllTimersAsync();

  expect(results).toEqual([false, false]);
  expect(getRecord()).toEqual(expectedRecord);
  expect(showError).toHaveBeenCalledTimes(1);
});

test('a failed commit keeps the previous model and removes its own files', async () => {
  const { actions, projectId, storage, getRecord, listPaths } = await openStoreWithProject();
  await commitModel(actions, projectId, 'first');
  const expectedPaths = listPaths();
  storage.failWrites(['writeValue']);

  expect(await commitModel(actions, projectId, 'second')).toBe(false);
  expect(await actions.createProject(createNewProject())).toBeNull();
  expect(getRecord().faceModel.pointsHash).toBe('first');
  expect(listPaths()).toEqual(expectedPaths);
});

test('a record that violates the schema is never written', async () => {
  const { actions, projectId, readStoredRecord } = await openStoreWithProject();
  expect(await actions.updateProject(projectId, { hairOffsetX: NaN })).toBe(false);
  expect(readStoredRecord().project.hairOffsetX).toBe(0);
});

test('an edit during a commit and the commit are both stored', async () => {
  const { actions, projectId, storage, readStoredRecord } = await openStoreWithProject();
  storage.beforeCall = (methodName) =>
    methodName === 'writeFile' && actions.editFit(projectId, OPEN_MOUTH_FIT);
  await commitModel(actions, projectId);
  await jest.runAllTimersAsync();
  expect(readStoredRecord()).toMatchObject({ hasOpenMouth: true, project: { status: 'model' } });
});

test('deletion aborts jobs, and no pending or later write recreates the project', async () => {
  const { actions, projectId, getRecord, readStoredRecord, listPaths } =
    await openStoreWithProject();
  const signal = actions.getDeletionSignal(projectId);
  actions.editFit(projectId, OPEN_MOUTH_FIT);

  await Promise.all([
    commitModel(actions, projectId),
    actions.deleteProject(projectId),
    commitModel(actions, projectId),
  ]);
  await actions.updateProject(projectId, { glassesOn: true });
  await jest.runAllTimersAsync();

  expect(signal.aborted).toBe(true);
  expect([getRecord(), readStoredRecord(), listPaths()]).toEqual([undefined, null, []]);
});

test('a failed deletion leaves an editable project', async () => {
  const { actions, projectId, storage, showError, listPaths } = await openStoreWithProject();
  storage.failWrites(['removeValue']);

  expect(await actions.deleteProject(projectId)).toBe(false);
  expect(showError).toHaveBeenCalledTimes(1);
  expect(listPaths()).toHaveLength(2);
  expect(await actions.updateProject(projectId, { name: 'Renamed' })).toBe(true);
});

test('preservesUpdatedAt leaves updatedAt unchanged', async () => {
  const { actions, projectId, getRecord } = await openStoreWithProject();
  jest.advanceTimersByTime(5000);
  await actions.commitRecord(projectId, (record) => ({ ...record }), { preservesUpdatedAt: true });
  expect(getRecord().project.updatedAt).toBe(getRecord().project.createdAt);
});

test('default names continue after the highest number in use', async () => {
  const { actions, projectId, getRecords } = await openStoreWithProject();
  await actions.createProject(createNewProject());
  await actions.deleteProject(projectId);
  await actions.createProject(createNewProject());
  expect(Object.values(getRecords()).map(({ project }) => project.name)).toEqual([
    'Face 2',
    'Face 3',
  ]);
});
