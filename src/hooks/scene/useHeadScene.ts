import { useEffect, useState } from 'react';
import { useProjectStoreApi } from '../../contexts/ProjectStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import { computePointsHash } from '../../core/mesh/pointsHash';
import { getReloadKey, selectAppearance } from '../../core/projects/appearance';
import { loadHeadScene, type HeadScene } from '../../rendering/headScene';
import { createStoredHeadLoader } from '../../rendering/storedHeadLoader';
import type { GenerationResult } from '../../services/model/modelGenerator';
import { showErrorToast } from '../../services/common/toast';
import type { ProjectRecord } from '../../types/project';
import { useModelService } from '../model/useModelService';

/** Shown with the previous model when it could not be replaced. */
const OUTDATED_MODEL_MESSAGES: Partial<Record<GenerationResult, string>> = {
  invalidLayout: 'This is your earlier face. Tap Edit Points to fix the outlines.',
  failed: 'Could not update your 3D face. This is the earlier one.',
};

interface HeadSceneState {
  /** Null while loading and after a failure. */
  head: HeadScene | null;
  hasFailed: boolean;
  retryLoad(): void;
}

/** Loads the head of `record` while `isEnabled`, regenerating a stale or unreadable model. */
export function useHeadScene(record: ProjectRecord, isEnabled: boolean): HeadSceneState {
  const services = useServices();
  const store = useProjectStoreApi();
  const modelService = useModelService();
  const [attemptCount, setAttemptCount] = useState(0);
  const [loaded, setLoaded] = useState<{ key: string; head: HeadScene | null } | null>(null);

  const { id } = record.project;
  const key = [id, computePointsHash(record), getReloadKey(record.project), attemptCount].join();
  const isLoaded = loaded?.key === key;

  useEffect(() => {
    if (!isEnabled || isLoaded) return undefined;
    let isCurrent = true;

    async function loadHead(isForced: boolean): Promise<HeadScene> {
      const generation = modelService.ensureModel(id, { isForced });
      const storedModel = generation.then((result) => {
        const { faceModel } = store.getState().records[id];
        if (faceModel) return faceModel;
        throw new Error(`projectId=${id} has faceModel=null after result=${result}`);
      });
      const { project } = store.getState().records[id];
      const head = await loadHeadScene(
        createStoredHeadLoader(services, storedModel),
        project,
      ).catch(async (error: unknown) => {
        if (isForced || (await generation) !== 'ready') throw error;
        return loadHead(true);
      });
      const message = OUTDATED_MODEL_MESSAGES[await generation];
      if (message && isCurrent) showErrorToast(message);
      return head;
    }

    loadHead(false).then(
      (head) => (isCurrent ? setLoaded({ key, head }) : head.dispose()),
      () => isCurrent && setLoaded({ key, head: null }),
    );
    return () => {
      isCurrent = false;
    };
  }, [id, isEnabled, isLoaded, key, modelService, services, store]);

  useEffect(() => () => loaded?.head?.dispose(), [loaded]);

  useEffect(
    () => loaded?.head?.appearanceStore.setState(selectAppearance(record.project)),
    [loaded, record.project],
  );

  return {
    head: isLoaded ? loaded.head : null,
    hasFailed: isLoaded && loaded.head === null,
    retryLoad: () => setAttemptCount((count) => count + 1),
  };
}
