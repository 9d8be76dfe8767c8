import { act, renderHook } from '@testing-library/react-native';
import { useProjectPersistence } from '../../src/hooks/projects/useProjectPersistence';
import { listReferencedPaths } from '../../src/services/projects/projectPaths';
import { createProjectStore } from '../../src/stores/projectStore';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createNewProject } from '../support/projectFixtures';

const flushTasks = () => act(() => new Promise(setImmediate));

test('a remount, as when Android recreates the activity, keeps the files of a pending write', async () => {
  const storage = createMemoryStorage();
  const store = createProjectStore(storage, jest.fn());
  const { unmount } = renderHook(() => useProjectPersistence(store));
  await flushTasks();
  let resumeWrite;
  const suspension = new Promise((resolve) => (resumeWrite = resolve));
  storage.beforeCall = (methodName) => methodName === 'writeValue' && suspension;
  const creation = store.getState().createProject(createNewProject());
  await flushTasks();

  unmount();
  renderHook(() => useProjectPersistence(store));
  await flushTasks();
  resumeWrite();

  const projectId = await creation;
  expect([...storage.contents.files.keys()]).toEqual(
    listReferencedPaths(store.getState().records[projectId]),
  );
});
