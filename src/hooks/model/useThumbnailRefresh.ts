import { useEffect } from 'react';
import { useModelStoreApi } from '../../contexts/ModelStoreContext';
import { getThumbnailName } from '../../core/projects/thumbnailName';
import type { ProjectRecord } from '../../types/project';

/** Coalesces repeated changes, and keeps the worker's render away from the scene's first frames. */
const REFRESH_DEBOUNCE_MS = 1500;

/** Updates the thumbnail of `record` after a change while `isEnabled`, and on unmount. */
export function useThumbnailRefresh(record: ProjectRecord, isEnabled: boolean): void {
  const { repairThumbnail } = useModelStoreApi().getState();
  const projectId = record.project.id;
  const thumbnailName = getThumbnailName(record);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(() => void repairThumbnail(projectId), REFRESH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, projectId, repairThumbnail, thumbnailName]);

  useEffect(() => () => void repairThumbnail(projectId), [projectId, repairThumbnail]);
}
