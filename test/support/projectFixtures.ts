import { TEMPLATE_LAYOUT } from '../../src/data/templateLayout';
import { createProjectFilePath } from '../../src/services/projects/projectPaths';
import { createProjectStore } from '../../src/stores/projectStore';
import { createMemoryStorage } from '../fakes/memoryStorage';

export const encodeText = (text) => Buffer.from(text).toString('base64');

/** Returns a file that ends like a complete JPEG. */
export const encodeFakeJpeg = (text) => btoa(`${text}\xff\xd9`);

export const SOURCE_PICTURE = {
  picture: { data: encodeFakeJpeg('source'), mimeType: 'image/jpeg', width: 1536, height: 2048 },
  crop: { centerX: 700, centerY: 900, size: 1000, rotation: 5, isMirrored: false },
};

export function createNewProject(overrides = {}) {
  return {
    source: 'library',
    photo: encodeFakeJpeg('photo'),
    sourcePicture: null,
    thumbnail: encodeFakeJpeg('thumbnail'),
    fit: { featureGroups: TEMPLATE_LAYOUT, hasOpenMouth: false },
    ...overrides,
  };
}

/** Returns a loaded project store over `storage`. */
export async function openProjectStore(storage = createMemoryStorage()) {
  const showError = jest.fn();
  const store = createProjectStore(storage, showError);
  await store.getState().loadProjects();
  return {
    storage,
    store,
    showError,
    actions: store.getState(),
    getRecords: () => store.getState().records,
  };
}

/** Commits a model with three new files, as generation does. */
export function commitModel(actions, projectId, pointsHash = 'hash') {
  const files = ['mesh.bin', 'texture.jpg', 'bare.jpg'].map((fileName) => ({
    path: createProjectFilePath(projectId, fileName),
    data: encodeText(pointsHash),
  }));
  const [meshPath, texturePath, hairTexturePath] = files.map(({ path }) => path);
  const faceModel = {
    projectId,
    meshPath,
    texturePath,
    hairTexturePath,
    vertexCount: 3,
    generatedAt: new Date().toISOString(),
    pointsHash,
  };
  return actions.commitRecord(
    projectId,
    (record) => ({ ...record, faceModel, project: { ...record.project, status: 'model' } }),
    { files },
  );
}
