import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { ProjectStore } from '../types/projectStore';

/** Loads `store` on mount and flushes its pending writes when the app leaves the foreground. */
export function useProjectPersistence(store: ProjectStore): void {
  useEffect(() => {
    const { loadProjects, flushPendingWrites } = store.getState();
    void loadProjects();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void flushPendingWrites();
    });
    return () => subscription.remove();
  }, [store]);
}
