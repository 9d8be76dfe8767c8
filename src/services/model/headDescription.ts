import { selectAppearance } from '../../core/projects/appearance';
import type { HeadAppearance } from '../../types/appearance';
import type { HeadDescription } from '../../types/head';
import type { ProjectRecord } from '../../types/project';
import type { AppStorage } from '../../types/storage';

/** Reads the model files of `record` for a media worker job. Rejects if it or its friend has no model. */
export async function readHeadDescription(
  storage: AppStorage,
  { project, faceModel }: ProjectRecord,
  appearance: HeadAppearance = project,
  friendRecord?: ProjectRecord,
): Promise<HeadDescription> {
  if (!faceModel) throw new Error(`projectId=${project.id} has faceModel=null`);
  const [mesh, texture, hairTexture, friend] = await Promise.all([
    storage.readFile(faceModel.meshPath),
    storage.readFile(faceModel.texturePath),
    appearance.hairStyleId === null ? storage.readFile(faceModel.hairTexturePath) : null,
    friendRecord && readHeadDescription(storage, friendRecord),
  ]);
  return { mesh, texture, hairTexture, friend, appearance: selectAppearance(appearance) };
}
