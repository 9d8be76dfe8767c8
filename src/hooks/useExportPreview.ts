import { useEffect, useState } from 'react';
import { useProjectStoreApi } from '../contexts/ProjectStoreContext';
import { useServices } from '../contexts/ServicesContext';
import { createDataUri } from '../core/dataUri';
import { createPictureShot } from '../core/export/pictureShot';
import { readHeadDescription } from '../services/model/headDescription';
import type { ExportOptions } from '../types/export';

const PREVIEW_SIZE = 720;

export interface ExportPreviewImage {
  /** The latest render, with a transparent background; null until one has succeeded. */
  uri: string | null;
  isLoading: boolean;
}

export function useExportPreview(projectId: string, options: ExportOptions): ExportPreviewImage {
  const { storage, mediaWorker } = useServices();
  const projectStore = useProjectStoreApi();
  const [rendered, setRendered] = useState<{ key: string; uri: string | null } | null>(null);
  const { glassesOn } = options;
  const pose = options.format === 'png' ? options.picturePose : 'neutral';
  const key = [glassesOn, pose].join();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function renderPreview(): Promise<string> {
      const record = projectStore.getState().records[projectId];
      const head = await readHeadDescription(storage, record, { ...record.project, glassesOn });
      const shots = [createPictureShot(pose)];
      const [image] = await mediaWorker.renderImages(
        { head, shots, size: PREVIEW_SIZE, background: null, mimeType: 'image/png' },
        { signal },
      );
      return createDataUri(image);
    }

    void renderPreview()
      .catch(() => null)
      .then((uri) => signal.aborted || setRendered({ key, uri }));
    return () => controller.abort();
  }, [glassesOn, key, mediaWorker, pose, projectId, projectStore, storage]);

  return { uri: rendered?.uri ?? null, isLoading: rendered?.key !== key };
}
