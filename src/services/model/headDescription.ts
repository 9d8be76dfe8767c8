import type { HeadDescription } from '../../types/head';
import type { HeadAppearance, ProjectRecord } from '../../types/project';
import type { AppStorage } from '../../types/storage';

/** Reads the model files of `record` for a media worker job. Rejects if it has no model. */
export async function readHeadDescription(
  storage: AppStorage,
  { project, faceModel }: ProjectRecord,
  appearance: HeadAppearance = project,
): Promise<HeadDescription> {
  if (!faceModel) throw new Error(`projectId=${project.id} has faceModel=null`);
  const { glassesOn, hairStyleId, hairColorId, hairOffsetX, hairOffsetY, hairScale } = appearance;
  const [mesh, texture] = await Promise.all([
    storage.readFile(faceModel.meshPath),
    storage.readFile(hairStyleId === null ? faceModel.texturePath : faceModel.bareTexturePath),
  ]);
  return {
    mesh,
    texture,
    appearance: { glassesOn, hairStyleId, hairColorId, hairOffsetX, hairOffsetY, hairScale },
  };
}
