import { useEffect } from 'react';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import type { GenerationResult } from '../../services/model/modelGenerator';
import { showErrorToast } from '../../services/common/toast';
import { useModelService } from './useModelService';

/** Longer than the interval between repeated taps on an adjustment button. */
const PREFETCH_DEBOUNCE_MS = 400;

/** After this time the scene opens, and creates its GL context while the generation completes. */
const SCENE_OPEN_DELAY_MS = 250;

/**
 * Prefetches the project's model on mount and whenever its outlines are idle. The returned function
 * starts to bring the model up to date, and resolves to true once the 3D Scene should open. False
 * means a failure, which the user has been shown; the scene handles any later one.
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
    const result = await new Promise<GenerationResult | 'pending'>((resolve) => {
      const timer = setTimeout(() => resolve('pending'), SCENE_OPEN_DELAY_MS);
      void modelService
        .ensureModel(projectId)
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
    if (result === 'failed') showErrorToast('Could not build your 3D face. Try again.');
    return result === 'ready' || result === 'pending';
  };
}
