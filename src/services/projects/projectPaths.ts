import { randomUUID } from 'expo-crypto';
import type { ProjectRecord } from '../../types/project';

export const PROJECTS_DIRECTORY = 'projects';

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

/** Returns the id of the project whose directory contains `path`. */
export function getOwnerProjectId(path: string): string {
  return path.split('/')[1];
}

/** Returns an unused path ending in `fileName`, so that a write never replaces a referenced file. */
export function createProjectFilePath(projectId: string, fileName: string): string {
  return `${getProjectDirectory(projectId)}/${randomUUID().slice(0, 8)}-${fileName}`;
}

/** Returns the path of every file that `record` refers to. */
export function listReferencedPaths(record: ProjectRecord): string[] {
  const { project, faceModel, speechClips, exports } = record;
  return [
    project.photoPath,
    project.thumbPath,
    faceModel?.meshPath,
    faceModel?.texturePath,
    faceModel?.hairTexturePath,
    ...speechClips.flatMap((clip) => [clip.audioFile, clip.timingFile].filter(Boolean)),
    ...exports.map((exportRecord) => exportRecord.filePath),
  ].filter((path) => typeof path === 'string');
}
