import { useEffect } from 'react';
import { useModelStoreApi } from '../../contexts/ModelStoreContext';
import { useProjectStore } from '../../contexts/ProjectStoreContext';

/** Lets an edit be drawn first. The next edit cancels the job, so an early start costs little. */
const PREFETCH_DEBOUNCE_MS = 50;

/** After this time the scene opens, and creates its GL context while the generation completes. */
const SCENE_OPEN_DELAY_MS = 250;

/**
 * Prefetches the project's model on mount and whenever its outlines are idle. The returned function
 * starts to bring the model up to date, and resolves to true once the 3D Scene should open. False
 * means a failed write, which the user has been shown; the scene explains any other failure.
 */
export function useModelGeneration(projectId: string): () => Promise<boolean> {
  const { prefetchModel, ensureModel } = useModelStoreApi().getState();
  const featureGroups = useProjectStore((state) => state.records[projectId]?.featureGroups);

  useEffect(() => prefetchModel(projectId), [prefetchModel, projectId]);

  useEffect(() => {
    const timer = setTimeout(() => prefetchModel(projectId), PREFETCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [featureGroups, prefetchModel, projectId]);

  return () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(true), SCENE_OPEN_DELAY_MS);
      void ensureModel(projectId).then(({ status }) => {
        clearTimeout(timer);
        resolve(status !== 'notSaved');
      });
    });
}
