import { useEffect } from 'react';
import { useProjectStore } from '../contexts/ProjectStoreContext';
import { showErrorToast } from '../services/toast';
import { useModelService } from './useModelService';

/** Longer than the interval between repeated taps on an adjustment button. */
const PREFETCH_DEBOUNCE_MS = 400;

/**
 * Prefetches the project's model on mount and whenever its outlines are idle. The returned function
 * brings the model up to date and resolves to true once it is stored; a failure has been shown to
 * the user.
 */
export function useModelGeneration(projectId: string): () => Promise<boolean> {
  const modelService = useModelService();
  const featureGroups = useProjectStore((state) => state.records[projectId]?.featureGroups);

  useEffect(() => modelService.prefetchModel(projectId), [modelService, projectId]);

  useEffect(() => {
    const timer = setTimeout(() => modelService.prefetchModel(projectId), PREFETCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [featureGroups, modelService, projectId]);

  return async () => {
    const result = await modelService.ensureModel(projectId);
    if (result === 'failed') showErrorToast('Could not build your 3D face. Try again.');
    return result === 'ready';
  };
}
