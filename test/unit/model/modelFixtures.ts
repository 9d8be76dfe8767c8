import {
  getFeatureGroup,
  replaceFeatureGroup,
  translateFeatureGroup,
} from '../../../src/core/layout/featureGroups';
import { createModelStore } from '../../../src/stores/modelStore';
import {
  createNewProject,
  encodeFakeJpeg,
  encodeText,
  openProjectStore,
} from '../../support/projectFixtures';

export const GENERATED_MODEL = {
  mesh: encodeText('mesh'),
  texture: encodeFakeJpeg('atlas'),
  hairTexture: encodeFakeJpeg('hair texture'),
  vertexCount: 3,
};

/** Returns the model services over an in-memory store that holds one project without a model. */
export async function createModelFixture(projectOverrides = {}) {
  const { storage, store, actions, showError, getRecords } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject(projectOverrides));
  const mediaWorker = {
    warmUpDetection: jest.fn().mockResolvedValue(undefined),
    warmUpParsing: jest.fn().mockResolvedValue(undefined),
    clearPersonalData: jest.fn().mockResolvedValue(undefined),
    parsePhoto: jest.fn().mockResolvedValue(undefined),
    generateModel: jest.fn().mockResolvedValue(GENERATED_MODEL),
    renderImages: jest.fn(async ({ head }) => [
      { data: encodeFakeJpeg(`head glassesOn=${head.appearance.glassesOn}`) },
    ]),
  };
  const services = {
    storage,
    mediaWorker,
    assetReader: { readAsset: async (name) => encodeText(name) },
    imageManipulator: { createSquareJpeg: async (image) => image },
  } as never;
  const modelStore = createModelStore(services, store, showError);
  const getRecord = () => getRecords()[projectId];

  return {
    ...modelStore.getState(),
    modelStore,
    projectId,
    services,
    storage,
    actions,
    showError,
    mediaWorker,
    getRecord,
    readText: (path) => storage.contents.files.get(path).toString('latin1').replace('\xff\xd9', ''),
    translateGroup(groupId, x) {
      const { featureGroups } = getRecord();
      const group = translateFeatureGroup(getFeatureGroup(featureGroups, groupId), x, 0);
      const fit = { featureGroups: replaceFeatureGroup(featureGroups, group), hasOpenMouth: false };
      actions.editFit(projectId, fit);
      return actions.flushPendingWrites();
    },
  };
}
