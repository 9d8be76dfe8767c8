import { useEffect, useState } from 'react';
import { useProjectStoreApi } from '../contexts/ProjectStoreContext';
import { useServices } from '../contexts/ServicesContext';
import { createDataUri } from '../core/dataUri';
import { createTaskQueue } from '../core/taskQueue';
import { readHeadDescription } from '../services/model/headDescription';
import type { ImageShot } from '../types/head';
import type { HeadAppearance } from '../types/project';

export interface HeadImageRequest {
  /** Overrides the project's stored appearance. */
  appearance: Partial<HeadAppearance>;
  shot: ImageShot;
  /** Side length in pixels. */
  size: number;
  /** CSS colour; null is transparent. */
  background: string | null;
}

export interface HeadImageState {
  /** The latest successful render, which belongs to an earlier request while `isLoading`. */
  image: { uri: string; appearance: HeadAppearance } | null;
  isLoading: boolean;
  hasFailed: boolean;
  retryRender(): void;
}

/**
 * Renders a project's head in the media worker, unless `request` is null. One job runs at a time,
 * and a request that is superseded while it waits is skipped.
 */
export function useHeadImage(projectId: string, request: HeadImageRequest | null): HeadImageState {
  const { storage, mediaWorker } = useServices();
  const projectStore = useProjectStoreApi();
  const [enqueueTask] = useState(createTaskQueue);
  const [image, setImage] = useState<HeadImageState['image']>(null);
  const [outcome, setOutcome] = useState<{ requestJson: string; hasFailed: boolean } | null>(null);
  const requestJson = request && JSON.stringify(request);
  const isSettled = outcome?.requestJson === requestJson;

  useEffect(() => {
    if (requestJson === null || isSettled) return undefined;
    const { appearance, shot, size, background } = JSON.parse(requestJson) as HeadImageRequest;
    let isCurrent = true;

    enqueueTask(async () => {
      if (!isCurrent) return;
      const record = projectStore.getState().records[projectId];
      const head = await readHeadDescription(storage, record, { ...record.project, ...appearance });
      const mimeType = background === null ? 'image/png' : 'image/jpeg';
      const [result] = await mediaWorker.renderImages({
        head,
        shots: [shot],
        size,
        background,
        mimeType,
      });
      if (!isCurrent) return;
      setImage({ uri: createDataUri(result), appearance: head.appearance });
      setOutcome({ requestJson, hasFailed: false });
    }).catch(() => isCurrent && setOutcome({ requestJson, hasFailed: true }));
    return () => {
      isCurrent = false;
    };
  }, [enqueueTask, isSettled, mediaWorker, projectId, projectStore, requestJson, storage]);

  const hasFailed = isSettled && outcome.hasFailed;
  return {
    image,
    isLoading: request !== null && !isSettled,
    hasFailed,
    retryRender: () => setOutcome(hasFailed ? null : outcome),
  };
}
