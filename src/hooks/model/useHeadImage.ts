import { useEffect, useState } from 'react';
import { useProjectStoreApi } from '../../contexts/ProjectStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import { createTaskQueue } from '../../core/taskQueue';
import {
  renderHeadImage,
  type HeadImage,
  type HeadImageRequest,
} from '../../services/model/headImages';

export interface HeadImageState {
  /** The latest successful render, which belongs to an earlier request while `isLoading`. */
  image: HeadImage | null;
  isLoading: boolean;
  hasFailed: boolean;
  retryRender(): void;
}

/**
 * Renders a project's head in the media worker, unless `request` is null. One job runs at a time,
 * and a request that is superseded while it waits is skipped.
 */
export function useHeadImage(projectId: string, request: HeadImageRequest | null): HeadImageState {
  const services = useServices();
  const projectStore = useProjectStoreApi();
  const [enqueueTask] = useState(createTaskQueue);
  const [image, setImage] = useState<HeadImageState['image']>(null);
  const [outcome, setOutcome] = useState<{ requestJson: string; hasFailed: boolean } | null>(null);
  const requestJson = request && JSON.stringify(request);
  const isSettled = outcome?.requestJson === requestJson;

  useEffect(() => {
    if (requestJson === null || isSettled) return undefined;
    let isCurrent = true;

    enqueueTask(async () => {
      if (!isCurrent) return;
      const record = projectStore.getState().records[projectId];
      const renderedImage = await renderHeadImage(services, record, JSON.parse(requestJson));
      if (!isCurrent) return;
      setImage(renderedImage);
      setOutcome({ requestJson, hasFailed: false });
    }).catch(() => isCurrent && setOutcome({ requestJson, hasFailed: true }));
    return () => {
      isCurrent = false;
    };
  }, [enqueueTask, isSettled, projectId, projectStore, requestJson, services]);

  const hasFailed = isSettled && outcome.hasFailed;
  return {
    image,
    isLoading: request !== null && !isSettled,
    hasFailed,
    retryRender: () => setOutcome(hasFailed ? null : outcome),
  };
}
