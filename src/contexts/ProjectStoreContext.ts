import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ProjectRecord } from '../types/project';
import type { ProjectState, ProjectStore } from '../stores/projectState';

export const ProjectStoreContext = createContext<ProjectStore | null>(null);

/** Returns the store without subscribing to it. */
export function useProjectStoreApi(): ProjectStore {
  const store = use(ProjectStoreContext);
  if (!store) throw new Error('useProjectStoreApi requires a ProjectStoreContext provider');
  return store;
}

export function useProjectStore<Selection>(
  selector: (state: ProjectState) => Selection,
): Selection {
  return useStore(useProjectStoreApi(), selector);
}

/** Returns undefined once the project is deleted. */
export function useProjectRecord(projectId: string): ProjectRecord | undefined {
  return useProjectStore((state) => state.records[projectId]);
}
