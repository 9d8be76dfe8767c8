import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { ProjectStore } from '../../stores/projectState';

/** Loads `store` once and flushes its pending writes when the app leaves the foreground. */
export function useProjectPersistence(store: ProjectStore): void {
  useEffect(() => {
    const { loadState, loadProjects, flushPendingWrites } = store.getState();
    // Android remounts the app when it recreates the activity. A second load would remove the files
    // of a pending write as orphans.
    if (loadState !== 'ready') void loadProjects();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void flushPendingWrites();
    });
    return () => subscription.remove();
  }, [store]);
}
