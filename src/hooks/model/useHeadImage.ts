import { useModelStoreApi } from '../../contexts/ModelStoreContext';
import type { HeadImage, HeadImageRequest } from '../../services/model/headImages';
import { useAsyncResource } from '../common/useAsyncResource';

export interface HeadImageState {
  /** The latest successful render, which belongs to an earlier request while `isLoading`. */
  image: HeadImage | null;
  isLoading: boolean;
  hasFailed: boolean;
  retryRender(): void;
}

/** Renders a project's head in the media worker, unless `request` is null. */
export function useHeadImage(projectId: string, request: HeadImageRequest | null): HeadImageState {
  const { renderImage } = useModelStoreApi().getState();
  const key = JSON.stringify(request);
  const { status, latestValue, retryLoad } = useAsyncResource({
    operation: 'renderImage',
    key,
    isEnabled: request !== null,
    loadValue: (signal) => renderImage(projectId, JSON.parse(key), signal),
  });
  return {
    image: latestValue,
    isLoading: request !== null && status === 'loading',
    hasFailed: status === 'failed',
    retryRender: retryLoad,
  };
}
