import type { ViewMode } from '../../types/appearance';
import type { FaceModel, ProjectRecord } from '../../types/project';

/** Returns true if `viewMode` draws `FaceModel.relief` instead of the model's own files. */
export function usesRelief({ isCharacter }: ProjectRecord, viewMode: ViewMode): boolean {
  return viewMode === 'photo' && !isCharacter;
}

/** Returns `faceModel` with the paths of the files that `viewMode` draws. */
export function selectModelFiles(
  record: ProjectRecord,
  faceModel: FaceModel,
  viewMode: ViewMode,
): FaceModel {
  if (!usesRelief(record, viewMode)) return faceModel;
  if (!faceModel.relief) throw new Error(`projectId=${faceModel.projectId} has no relief`);
  return { ...faceModel, ...faceModel.relief };
}
