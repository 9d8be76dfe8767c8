import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useProjectStoreApi } from '../../contexts/ProjectStoreContext';
import { createEditorStore, type EditorState } from '../../stores/editorStore';

/** Returns the state of an editor store that lives as long as the calling component. */
export function useEditorStore(projectId: string): EditorState {
  const projectStore = useProjectStoreApi();
  const [store] = useState(() => createEditorStore(projectStore, projectId));
  useEffect(
    () => projectStore.subscribe(store.getState().reconcileWithRecord),
    [projectStore, store],
  );
  return useStore(store);
}
