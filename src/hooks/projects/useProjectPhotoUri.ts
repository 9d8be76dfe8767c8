import { useServices } from '../../contexts/ServicesContext';
import { hasCompleteImage } from '../../services/projects/storedImage';
import type { Project } from '../../types/project';
import { useAsyncResource } from '../common/useAsyncResource';

/** Returns the photo's URI: undefined while it resolves, and null if the file cannot be shown. */
export function useProjectPhotoUri({
  photoPath,
  defaultPhotoAsset,
}: Project): string | null | undefined {
  const { assetReader, storage } = useServices();
  const resource = useAsyncResource({
    operation: 'getPhotoUri',
    key: photoPath ?? defaultPhotoAsset,
    async loadValue() {
      if (photoPath === null) return assetReader.getAssetUri(defaultPhotoAsset);
      return (await hasCompleteImage(storage, photoPath)) ? storage.getFileUri(photoPath) : null;
    },
  });
  if (resource.status === 'loading') return undefined;
  return resource.status === 'ready' ? resource.value : null;
}
