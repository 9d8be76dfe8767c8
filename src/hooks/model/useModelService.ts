import { useProjectStoreApi } from '../../contexts/ProjectStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import { createModelGenerator, type ModelGenerator } from '../../services/model/modelGenerator';
import {
  createThumbnailUpdater,
  type ThumbnailUpdater,
} from '../../services/model/thumbnailUpdater';
import type { ProjectStore } from '../../types/projectStore';
import type { Services } from '../../types/services';

type ModelService = ModelGenerator & ThumbnailUpdater;

const modelServices = new WeakMap<ProjectStore, ModelService>();

function getModelService(services: Services, store: ProjectStore): ModelService {
  const modelService = modelServices.get(store) ?? {
    ...createModelGenerator(services, store),
    ...createThumbnailUpdater(services, store),
  };
  modelServices.set(store, modelService);
  return modelService;
}

/** Returns the one instance per project store, whose queues and cache outlive every screen. */
export function useModelService(): ModelService {
  return getModelService(useServices(), useProjectStoreApi());
}
