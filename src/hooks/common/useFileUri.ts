import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Returns the URI of the stored file at `path`; null while it resolves or if it cannot. */
export function useFileUri(path: string | null): string | null {
  const { storage } = useServices();
  const [resolved, setResolved] = useState<{ path: string; uri: string } | null>(null);

  useEffect(() => {
    if (path === null) return undefined;
    let isCurrent = true;
    storage.getFileUri(path).then(
      (uri) => isCurrent && setResolved({ path, uri }),
      () => isCurrent && setResolved(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [path, storage]);

  return resolved?.path === path ? resolved.uri : null;
}
