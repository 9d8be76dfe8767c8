import { useEffect } from 'react';
import { useModelStoreApi } from '../../contexts/ModelStoreContext';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import { parseFaceMesh } from '../../core/mesh/faceMesh';
import { computePointsHash } from '../../core/mesh/pointsHash';
import { findFriend, getReloadKey, selectAppearance } from '../../core/projects/appearance';
import { selectModelFiles } from '../../core/projects/selectModelFiles';
import type { HeadScene } from '../../rendering/headScene';
import type { PersonSource } from '../../rendering/person';
import { loadPortraitScene } from '../../rendering/portraitScene';
import { createStoredHeadLoader } from '../../rendering/storedHeadLoader';
import { logError } from '../../services/common/logger';
import { showErrorToast } from '../../services/common/toast';
import type { ProjectRecord } from '../../types/project';
import { useAsyncResource } from '../common/useAsyncResource';

interface HeadSceneState {
  /** Null while loading and after a failure. */
  head: HeadScene | null;
  failure: { error: unknown } | null;
  retryLoad(): void;
}

function getModelKey(record: ProjectRecord): string {
  return [record.project.id, computePointsHash(record), getReloadKey(record.project)].join();
}

/** Loads the head of `record` while `isEnabled`, and keeps its appearance up to date. */
export function useHeadScene(record: ProjectRecord, isEnabled: boolean): HeadSceneState {
  const services = useServices();
  const { loadModel } = useModelStoreApi().getState();
  const { project } = record;
  const friend = useProjectStore(({ records }) => findFriend(records, project));

  /** Regenerates the friend's model if necessary. If that fails, Switch shows the plain head. */
  const prepareFriend = ({
    project: appearance,
  }: ProjectRecord): Promise<PersonSource | undefined> =>
    loadModel(appearance.id, async (faceModel) => {
      const loader = createStoredHeadLoader(services, faceModel);
      const bytes = await loader.loadFaceMesh();
      parseFaceMesh(bytes);
      return { appearance, loader: { ...loader, loadFaceMesh: async () => bytes } };
    }).catch((error: unknown) => {
      logError('loadFriend', error);
      showErrorToast(`Could not open ${appearance.name}, so Switch shows the plain head.`);
      return undefined;
    });

  const resource = useAsyncResource({
    operation: 'loadHeadScene',
    key: [getModelKey(record), friend && getModelKey(friend)].join(),
    isEnabled,
    loadValue: async () => {
      const friendSource = friend && (await prepareFriend(friend));
      return loadModel(project.id, (faceModel) => {
        const files = faceModel.then((model) => selectModelFiles(record, model, project.viewMode));
        const source = { loader: createStoredHeadLoader(services, files), appearance: project };
        return loadPortraitScene(source, record.isCharacter, friendSource);
      });
    },
    disposeValue: (head) => head.dispose(),
  });
  const head = resource.status === 'ready' ? resource.value : null;

  // Other changes of the project must not undo a slider's drag or a greeting's accessories.
  const appearanceJson = JSON.stringify(selectAppearance(project));
  useEffect(
    () => head?.appearanceStore.setState(JSON.parse(appearanceJson)),
    [head, appearanceJson],
  );

  return {
    head,
    failure: resource.status === 'failed' ? resource : null,
    retryLoad: resource.retryLoad,
  };
}
