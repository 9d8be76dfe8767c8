import { useServices } from '../../contexts/ServicesContext';
import { hasCompleteImage } from '../../services/projects/storedImage';
import { DEFAULT_PHOTO_ASSET } from '../../services/projects/projectPhoto';
import { useAsyncResource } from '../common/useAsyncResource';

/** Returns the photo's URI: undefined while it resolves, and null if the file cannot be shown. */
export function useProjectPhotoUri(photoPath: string | null): string | null | undefined {
  const { assetReader, storage } = useServices();
  const resource = useAsyncResource({
    operation: 'getPhotoUri',
    key: String(photoPath),
    async loadValue() {
      if (photoPath === null) return assetReader.getAssetUri(DEFAULT_PHOTO_ASSET);
      return (await hasCompleteImage(storage, photoPath)) ? storage.getFileUri(photoPath) : null;
    },
  });
  if (resource.status === 'loading') return undefined;
  return resource.status === 'ready' ? resource.value : null;
}
