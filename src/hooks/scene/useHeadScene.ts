import { useEffect } from 'react';
import { useModelStoreApi } from '../../contexts/ModelStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import { computePointsHash } from '../../core/mesh/pointsHash';
import { getReloadKey, selectAppearance } from '../../core/projects/appearance';
import { loadHeadScene, type HeadScene } from '../../rendering/headScene';
import { createStoredHeadLoader } from '../../rendering/storedHeadLoader';
import type { ProjectRecord } from '../../types/project';
import { useAsyncResource } from '../common/useAsyncResource';

interface HeadSceneState {
  /** Null while loading and after a failure. */
  head: HeadScene | null;
  failure: { error: unknown } | null;
  retryLoad(): void;
}

/** Loads the head of `record` while `isEnabled`, and keeps its appearance up to date. */
export function useHeadScene(record: ProjectRecord, isEnabled: boolean): HeadSceneState {
  const services = useServices();
  const { loadModel } = useModelStoreApi().getState();
  const { project } = record;
  const resource = useAsyncResource({
    operation: 'loadHeadScene',
    key: [project.id, computePointsHash(record), getReloadKey(project)].join(),
    isEnabled,
    loadValue: () =>
      loadModel(project.id, (faceModel) =>
        loadHeadScene(createStoredHeadLoader(services, faceModel), project),
      ),
    disposeValue: (head) => head.dispose(),
  });
  const head = resource.status === 'ready' ? resource.value : null;

  useEffect(() => head?.appearanceStore.setState(selectAppearance(project)), [head, project]);

  return {
    head,
    failure: resource.status === 'failed' ? resource : null,
    retryLoad: resource.retryLoad,
  };
}
