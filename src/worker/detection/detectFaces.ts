import { getLandmarkCrop, selectOutlines } from '../../core/detection/landmarks';
import type { DetectedFace } from '../../types/detection';
import { predictFaceBoxes, predictLandmarks } from './faceModels';

export async function detectFaces(bitmap: ImageBitmap): Promise<DetectedFace[]> {
  const { width, height } = bitmap;
  const boxLists = [];
  for (const rotation of [0, 90, 180, 270]) {
    const size = Math.max(width, height);
    const window = { centerX: width / 2, centerY: height / 2, size, rotation, isMirrored: false };
    boxLists.push(await predictFaceBoxes(bitmap, window));
  }
  boxLists.sort((first, second) => (second[0]?.logit ?? 0) - (first[0]?.logit ?? 0));
  const faces: DetectedFace[] = [];
  for (const { crop } of boxLists[0].sort((first, second) => second.crop.size - first.crop.size)) {
    const coarse = await predictLandmarks(bitmap, crop);
    const { landmarks, presenceLogit } = await predictLandmarks(
      bitmap,
      getLandmarkCrop(coarse.landmarks),
    );
    if (presenceLogit < 0) continue;
    const outlines = selectOutlines(landmarks);
    const hasOpenMouth =
      Math.hypot(
        outlines.mouth[11].x - outlines.mouth[14].x,
        outlines.mouth[11].y - outlines.mouth[14].y,
      ) >
      crop.size * 0.02;
    faces.push({ outlines, hasOpenMouth, yaw: 0, pitch: 0, highlightLuma: 1 });
  }
  return faces;
}
