import type { HeadDescription } from '../../types/head';
import type { HeadAppearance, ProjectRecord } from '../../types/project';
import type { AppStorage } from '../../types/storage';

/** Returns only the appearance fields of `source`, which may be a whole project. */
export function selectAppearance(source: HeadAppearance): HeadAppearance {
  const { glassesOn, hairStyleId, hairColorId, hairOffsetX, hairOffsetY, hairScale } = source;
  return { glassesOn, hairStyleId, hairColorId, hairOffsetX, hairOffsetY, hairScale };
}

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
