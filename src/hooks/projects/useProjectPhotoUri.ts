import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { DEFAULT_PHOTO_ASSET } from '../../services/projects/projectPhoto';

/** Returns the photo's URI: undefined while it resolves, and null if the file is missing. */
export function useProjectPhotoUri(photoPath: string | null): string | null | undefined {
  const { assetReader, storage } = useServices();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    const resolveUri = async (): Promise<string | null> => {
      if (photoPath === null) return assetReader.getAssetUri(DEFAULT_PHOTO_ASSET);
      return (await storage.hasFile(photoPath)) ? storage.getFileUri(photoPath) : null;
    };
    resolveUri().then(setUri, () => setUri(null));
  }, [assetReader, photoPath, storage]);

  return uri;
}
