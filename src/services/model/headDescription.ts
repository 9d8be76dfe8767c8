import { selectAppearance } from '../../core/projects/appearance';
import { selectModelFiles } from '../../core/projects/selectModelFiles';
import type { HeadAppearance } from '../../types/appearance';
import type { HeadDescription } from '../../types/head';
import type { ProjectRecord } from '../../types/project';
import type { AppStorage } from '../../types/storage';

/** Reads the model files of `record` for a media worker job. Rejects if it or its friend has no model. */
export async function readHeadDescription(
  storage: AppStorage,
  record: ProjectRecord,
  appearance: HeadAppearance = record.project,
  friendRecord?: ProjectRecord,
): Promise<HeadDescription> {
  const { project, isCharacter } = record;
  if (!record.faceModel) throw new Error(`projectId=${project.id} has faceModel=null`);
  const faceModel = selectModelFiles(record, record.faceModel, appearance.viewMode);
  const hasHairTexture =
    appearance.viewMode === '3d' && (isCharacter || appearance.hairStyleId === null);
  const [mesh, texture, hairTexture, friend] = await Promise.all([
    storage.readFile(faceModel.meshPath),
    storage.readFile(faceModel.texturePath),
    hasHairTexture ? storage.readFile(faceModel.hairTexturePath) : null,
    friendRecord &&
      readHeadDescription(storage, friendRecord, { ...friendRecord.project, viewMode: '3d' }),
  ]);
  return {
    mesh,
    texture,
    hairTexture,
    friend,
    isCharacter,
    appearance: selectAppearance(appearance),
  };
}
