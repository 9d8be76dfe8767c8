import { useEffect } from 'react';
import { showErrorToast } from '../services/toast';
import { useModelService } from './useModelService';

/**
 * Prefetches the project's model on mount. The returned function brings the model up to date and
 * resolves to true once it is stored; a failure has been shown to the user.
 */
export function useModelGeneration(projectId: string): () => Promise<boolean> {
  const modelService = useModelService();

  useEffect(() => modelService.prefetchModel(projectId), [modelService, projectId]);

  return async () => {
    const result = await modelService.ensureModel(projectId);
    if (result === 'failed') showErrorToast('Could not build your 3D face. Try again.');
    return result === 'ready';
  };
}
