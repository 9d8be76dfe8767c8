import { selectAppearance } from '../../core/projects/appearance';
import type { HeadAppearance } from '../../types/appearance';
import type { HeadDescription } from '../../types/head';
import type { ProjectRecord } from '../../types/project';
import type { AppStorage } from '../../types/storage';

/** Reads the model files of `record` for a media worker job. Rejects if it has no model. */
export async function readHeadDescription(
  storage: AppStorage,
  { project, faceModel }: ProjectRecord,
  appearance: HeadAppearance = project,
): Promise<HeadDescription> {
  if (!faceModel) throw new Error(`projectId=${project.id} has faceModel=null`);
  const [mesh, texture] = await Promise.all([
    storage.readFile(faceModel.meshPath),
    storage.readFile(
      appearance.hairStyleId === null ? faceModel.texturePath : faceModel.bareTexturePath,
    ),
  ]);
  return { mesh, texture, appearance: selectAppearance(appearance) };
}
