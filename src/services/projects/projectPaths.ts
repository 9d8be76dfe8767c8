import { randomUUID } from 'expo-crypto';
import type { ProjectRecord } from '../../types/project';

/** Holds the files that cannot be recreated. It is in the device backup. */
const PROJECTS_DIRECTORY = 'projects';
/** Holds source pictures and regenerable files. `plugins/withBackupRules.js` excludes it. */
const LOCAL_DIRECTORY = 'local';
export const ROOT_DIRECTORIES = [PROJECTS_DIRECTORY, LOCAL_DIRECTORY];

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

export function getLocalDirectory(projectId: string): string {
  return `${LOCAL_DIRECTORY}/${projectId}`;
}

export function listProjectDirectories(projectId: string): string[] {
  return [getProjectDirectory(projectId), getLocalDirectory(projectId)];
}

/** Returns the id of the project whose directory contains `path`. */
export function getOwnerProjectId(path: string): string {
  return path.split('/')[1];
}

/** Returns an unused name ending in `fileName`, so that a write never replaces a referenced file. */
export function createUniqueFileName(fileName: string): string {
  return `${randomUUID().slice(0, 8)}-${fileName}`;
}

/** Returns an unused path outside the device backup. */
export function createLocalFilePath(projectId: string, fileName: string): string {
  return `${getLocalDirectory(projectId)}/${createUniqueFileName(fileName)}`;
}

/** Returns an unused path in the device backup. */
export function createProjectFilePath(projectId: string, fileName: string): string {
  return `${getProjectDirectory(projectId)}/${createUniqueFileName(fileName)}`;
}

/** Returns the path of every file that `record` refers to. */
export function listReferencedPaths(record: ProjectRecord): string[] {
  const { project, faceModel, speechClips, exports } = record;
  return [
    project.photoPath,
    project.thumbPath,
    record.sourcePicture?.path,
    faceModel?.meshPath,
    faceModel?.texturePath,
    faceModel?.hairTexturePath,
    ...Object.values(faceModel?.relief ?? {}),
    ...speechClips.flatMap((clip) => [clip.audioFile, clip.timingFile].filter(Boolean)),
    ...exports.map((exportRecord) => exportRecord.filePath),
  ].filter((path) => typeof path === 'string');
}
