import { computePointsHash } from '../../core/mesh/pointsHash';
import type { GeneratedModel } from '../../types/model';
import type { FaceModel, ProjectRecord } from '../../types/project';
import type { AppStorage, FileWrite } from '../../types/storage';
import { createLocalFilePath } from '../projects/projectPaths';
import { hasCompleteImage } from '../projects/storedImage';

/** Returns the files and the record field that store `model`, which was generated from `record`. */
export function createModelFiles(
  record: ProjectRecord,
  model: GeneratedModel,
): { faceModel: FaceModel; files: FileWrite[] } {
  const projectId = record.project.id;
  const faceModel: FaceModel = {
    projectId,
    meshPath: createLocalFilePath(projectId, 'mesh.bin'),
    texturePath: createLocalFilePath(projectId, 'texture.jpg'),
    hairTexturePath: createLocalFilePath(projectId, 'hair-texture.jpg'),
    vertexCount: model.vertexCount,
    generatedAt: new Date().toISOString(),
    pointsHash: computePointsHash(record),
  };
  const files = [
    { path: faceModel.meshPath, data: model.mesh },
    { path: faceModel.texturePath, data: model.texture },
    { path: faceModel.hairTexturePath, data: model.hairTexture },
  ];
  return { faceModel, files };
}

/** Returns false if a file is missing or a texture is truncated. A damaged mesh fails to parse. */
export async function hasModelFiles(storage: AppStorage, faceModel: FaceModel): Promise<boolean> {
  const checks = await Promise.all([
    storage.hasFile(faceModel.meshPath),
    hasCompleteImage(storage, faceModel.texturePath),
    hasCompleteImage(storage, faceModel.hairTexturePath),
  ]);
  return checks.every(Boolean);
}

/** Returns the files and the field of `FaceModel` that store a person's relief. */
export function createReliefFiles(
  projectId: string,
  { mesh, texture }: GeneratedModel,
): { relief: FaceModel['relief']; files: FileWrite[] } {
  const meshPath = createLocalFilePath(projectId, 'relief.bin');
  const texturePath = createLocalFilePath(projectId, 'relief.jpg');
  const files = [
    { path: meshPath, data: mesh },
    { path: texturePath, data: texture },
  ];
  return { relief: { meshPath, texturePath }, files };
}
