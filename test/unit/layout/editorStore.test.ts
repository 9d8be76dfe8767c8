import { getFeatureGroup, translateFeatureGroup } from '../../../src/core/layout/featureGroups';
import { createEditorStore } from '../../../src/stores/editorStore';
import { createNewProject, openProjectStore } from '../../support/projectFixtures';

beforeEach(() => void jest.useFakeTimers());

async function openEditor(existingStorage) {
  const { store, storage, actions, getRecords } = await openProjectStore(existingStorage);
  const projectId =
    Object.keys(getRecords())[0] ?? (await actions.createProject(createNewProject()));
  const { getState: getEditor } = createEditorStore(store, projectId);
  store.subscribe(getEditor().reconcileWithRecord);
  const getRecord = () => getRecords()[projectId];
  const getGroup = (groupId) => getFeatureGroup(getRecord().featureGroups, groupId);
  const moveGroup = (groupId, deltaX) =>
    getEditor().editGroup(translateFeatureGroup(getGroup(groupId), deltaX, 0));
  return { storage, actions, getEditor, getRecord, getGroup, moveGroup };
}

test('undo restores the last 20 edits exactly and no more', async () => {
  const { getEditor, getGroup, moveGroup } = await openEditor();
  const states = [];
  for (let index = 0; index < 25; index++) {
    states.push(getGroup('nose'));
    moveGroup('nose', 0.003);
  }
  for (let index = 24; index >= 0; index--) {
    getEditor().undoEdit();
    expect(getGroup('nose')).toEqual(states[Math.max(index, 5)]);
  }
});

test('an edit that changes nothing adds no undo step and leaves the record untouched', async () => {
  const { getEditor, getRecord, moveGroup } = await openEditor();
  const record = getRecord();
  moveGroup('nose', 0);
  getEditor().resetAllGroups();
  expect(getEditor().undoStack).toEqual([]);
  expect(getRecord()).toBe(record);
});

test('each reset restores the initial fit and can be undone', async () => {
  const { getEditor, getRecord, getGroup, moveGroup } = await openEditor();
  const initialMouth = getGroup('mouth');
  moveGroup('nose', 0.02);
  getEditor().toggleMouth();
  const { featureGroups, initialFit } = getRecord();

  getEditor().setSelection({ groupId: 'mouth', handleIndex: 15 });
  getEditor().resetSelectedGroup();
  expect([getGroup('mouth'), getRecord().hasOpenMouth]).toEqual([initialMouth, false]);
  expect(getGroup('nose')).toEqual(getFeatureGroup(featureGroups, 'nose'));
  expect(getEditor().selection.handleIndex).toBe(0);

  getEditor().resetAllGroups();
  expect(getRecord()).toMatchObject(initialFit);
  getEditor().undoEdit();
  getEditor().undoEdit();
  expect(getRecord()).toMatchObject({ featureGroups, hasOpenMouth: true });
});

test.each([true, false])(
  'after a restart, Undo restores the fit before two resets, with isSameVisit=%s',
  async (isSameVisit) => {
    const first = await openEditor();
    first.moveGroup('nose', 0.02);
    first.moveGroup('mouth', 0.02);
    const { featureGroups } = first.getRecord();
    await first.actions.flushPendingWrites();

    const second = isSameVisit ? first : await openEditor(first.storage);
    second.getEditor().setSelection({ groupId: 'mouth', handleIndex: null });
    second.getEditor().resetSelectedGroup();
    second.getEditor().resetAllGroups();
    await second.actions.flushPendingWrites();

    const third = await openEditor(first.storage);
    third.getEditor().undoEdit();
    expect(third.getRecord().featureGroups).toEqual(featureGroups);
  },
);

test('violations become visible on submit, not during editing', async () => {
  const { getEditor, moveGroup } = await openEditor();
  moveGroup('eyeR', 0.15);
  expect(getEditor().areViolationsVisible).toBe(false);
  expect([getEditor().submitLayout(), getEditor().areViolationsVisible]).toEqual([false, true]);
  getEditor().undoEdit();
  expect(getEditor().submitLayout()).toBe(true);
});

test('a failed write removes the undo steps of the edits that it reverts', async () => {
  const { storage, actions, getEditor, getRecord, moveGroup } = await openEditor();
  moveGroup('nose', 0.01);
  await actions.flushPendingWrites();
  moveGroup('nose', 0.01);
  moveGroup('mouth', 0.01);
  storage.failWrites();
  await actions.flushPendingWrites();

  expect(getEditor().undoStack).toHaveLength(1);
  getEditor().undoEdit();
  expect(getRecord()).toMatchObject(getRecord().initialFit);
});
