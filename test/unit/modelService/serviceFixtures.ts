import {
  getFeatureGroup,
  replaceFeatureGroup,
  translateFeatureGroup,
} from '../../../src/core/layout/featureGroups';
import { createModelGenerator } from '../../../src/services/model/modelGenerator';
import { createThumbnailUpdater } from '../../../src/services/model/thumbnailUpdater';
import { createNewProject, encodeText, openProjectStore } from '../../support/projectFixtures';

export const GENERATED_MODEL = {
  mesh: encodeText('mesh'),
  texture: encodeText('own-hair atlas'),
  bareTexture: encodeText('bare atlas'),
  vertexCount: 3,
};

/** Returns the model services over an in-memory store that holds one project without a model. */
export async function createModelFixture(projectOverrides = {}) {
  const { storage, store, actions, showError, getRecords } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject(projectOverrides));
  const mediaWorker = {
    parsePhoto: jest.fn().mockResolvedValue(undefined),
    generateModel: jest.fn().mockResolvedValue(GENERATED_MODEL),
    renderImages: jest.fn(async ({ head }) => [
      { data: encodeText(`head glassesOn=${head.appearance.glassesOn}`) },
    ]),
  };
  const services = {
    storage,
    mediaWorker,
    assetReader: { readAsset: async (name) => encodeText(name) },
    imageManipulator: { createSquareJpeg: async (image) => image },
  } as never;
  const getRecord = () => getRecords()[projectId];

  return {
    ...createModelGenerator(services, store),
    ...createThumbnailUpdater(services, store),
    projectId,
    services,
    storage,
    actions,
    showError,
    mediaWorker,
    getRecord,
    readText: (path) => storage.contents.files.get(path).toString(),
    translateGroup(groupId, x) {
      const { featureGroups } = getRecord();
      const group = translateFeatureGroup(getFeatureGroup(featureGroups, groupId), x, 0);
      const fit = { featureGroups: replaceFeatureGroup(featureGroups, group), hasOpenMouth: false };
      actions.editFit(projectId, fit);
      return actions.flushPendingWrites();
    },
  };
}
