import { getCropToPhotoMatrix, transformPoint } from '../../src/core/crop/cropTransform';
import { TEMPLATE_LAYOUT } from '../../src/data/templateLayout';
import type { DetectedFace, DetectionJobs, FaceOutlines } from '../../src/types/detection';
import type { Crop } from '../../src/types/photo';

/** Returns a frontal face whose outlines are the template's when the photo is cropped to `crop`. */
export function createDetectedFace(crop: Partial<Crop> = {}): DetectedFace {
  const matrix = getCropToPhotoMatrix(
    { centerX: 600, centerY: 700, size: 900, rotation: 0, isMirrored: false, ...crop },
    1,
  );
  const outlines = Object.fromEntries(
    TEMPLATE_LAYOUT.map(({ groupId, points }) => [
      groupId,
      points.map((point) => transformPoint(matrix, point)),
    ]),
  ) as FaceOutlines;
  return { outlines, hasOpenMouth: false, yaw: 0, pitch: 0, highlightLuma: 0.8 };
}

export const fakeDetectionJobs: DetectionJobs = {
  warmUpDetection: async () => undefined,
  detectFaces: async ({ region }) => (region ? [] : [createDetectedFace()]),
  detectProfile: async () => false,
  fitCharacter: async () => ({ ...createDetectedFace(), isCharacter: true }),
  measureOcclusion: async () => 0,
  compositeImage: async ({ size }) => ({
    data: btoa('composite'),
    mimeType: 'image/jpeg',
    width: size,
    height: size,
  }),
  flattenImage: async ({ photo }) => ({ ...photo, mimeType: 'image/jpeg' }),
};
