import { useEffect } from 'react';
import { useModelStoreApi } from '../../contexts/ModelStoreContext';

/** Keeps the worker's job away from the scene's first frames. */
const PREFETCH_DELAY_MS = 800;

/** Prepares Photo view of a new face while `isEnabled`, so that the first switch to it is quick. */
export function useReliefPrefetch(projectId: string, isEnabled: boolean): void {
  const { prefetchRelief } = useModelStoreApi().getState();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(() => prefetchRelief(projectId), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, prefetchRelief, projectId]);
}
