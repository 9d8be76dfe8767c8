import type { ProjectPictures } from '../../types/photo';
import type { Project, ProjectRecord } from '../../types/project';
import type { FileWrite } from '../../types/storage';
import { PHOTO_THUMBNAIL_NAME } from '../../core/projects/thumbnailName';
import { createLocalFilePath, createUniqueFileName, getProjectDirectory } from './projectPaths';

interface PhotoFiles extends Pick<ProjectRecord, 'sourcePicture'> {
  paths: Pick<Project, 'photoPath' | 'thumbPath'>;
  files: FileWrite[];
}

export function createPhotoFileName(): string {
  return createUniqueFileName('photo.jpg');
}

/** Returns the files and the record fields that store the pictures of a project. */
export function createPhotoFiles(
  projectId: string,
  { photo, photoFileName = createPhotoFileName(), sourcePicture, thumbnail }: ProjectPictures,
): PhotoFiles {
  const files: FileWrite[] = [];
  const addFile = (path: string, data: FileWrite['data']): string => {
    files.push({ path, data });
    return path;
  };
  return {
    files,
    paths: {
      photoPath:
        photo === null
          ? null
          : addFile(`${getProjectDirectory(projectId)}/${photoFileName}`, photo),
      thumbPath: addFile(createLocalFilePath(projectId, PHOTO_THUMBNAIL_NAME), thumbnail),
    },
    sourcePicture: sourcePicture && {
      path: addFile(createLocalFilePath(projectId, 'source.jpg'), sourcePicture.picture.data),
      width: sourcePicture.picture.width,
      height: sourcePicture.picture.height,
      crop: sourcePicture.crop,
    },
  };
}
