import { createPictureShot } from '../../core/export/pictureShot';
import type { ExportOptions } from '../../types/export';
import { useHeadImage } from '../model/useHeadImage';

const PREVIEW_SIZE = 720;

export interface ExportPreviewImage {
  /** The latest render, with a transparent background; null until one has succeeded. */
  uri: string | null;
  isLoading: boolean;
}

export function useExportPreview(projectId: string, options: ExportOptions): ExportPreviewImage {
  const { image, isLoading, hasFailed } = useHeadImage(projectId, {
    appearance: { glassesOn: options.glassesOn },
    shot: createPictureShot(options.format === 'png' ? options.picturePose : 'neutral'),
    size: PREVIEW_SIZE,
    background: null,
  });
  return { uri: image && !hasFailed ? image.uri : null, isLoading };
}
