import { createStore } from 'zustand';
import { createLibrarySlice, readProjectFields } from './librarySlice';
import { createPlaybackSlice } from './playbackSlice';
import { createRecordingSlice } from './recordingSlice';
import type { SpeechState, SpeechStore, SpeechStoreOptions } from './speechState';
import { createTakeSlice } from './takeSlice';
import { createTypingSlice } from './typingSlice';

function createSpeechStore(options: SpeechStoreOptions): SpeechStore {
  return createStore<SpeechState>()((_setState, _getState, store) => ({
    ...createLibrarySlice(store, options),
    ...createPlaybackSlice(store, options),
    ...createTypingSlice(store, options),
    ...createRecordingSlice(store, options),
    ...createTakeSlice(store, options),
  }));
}

function disposeSpeechStore(store: SpeechStore): void {
  const { stopPlayback, cancelSynthesis, setSheetActive } = store.getState();
  stopPlayback();
  cancelSynthesis();
  setSheetActive(false);
}

/** Returns the accessor of each project's store, which lasts until the project is deleted. */
export function createSpeechStores(
  services: SpeechStoreOptions['services'],
  projectStore: SpeechStoreOptions['projectStore'],
  showError: SpeechStoreOptions['showError'],
): (projectId: string) => SpeechStore {
  const stores = new Map<string, SpeechStore>();
  const getOptions = (projectId: string): SpeechStoreOptions => ({
    projectId,
    projectStore,
    services,
    showError,
  });

  projectStore.subscribe(({ records }, previous) => {
    for (const [projectId, store] of stores) {
      if (!(projectId in records)) {
        stores.delete(projectId);
        disposeSpeechStore(store);
      } else if (records[projectId] !== previous.records[projectId]) {
        store.setState(readProjectFields(getOptions(projectId), store.getState().phraseStyles));
      }
    }
  });

  return (projectId) => {
    const store = stores.get(projectId) ?? createSpeechStore(getOptions(projectId));
    stores.set(projectId, store);
    return store;
  };
}
