import { getLandmarkCrop, LANDMARK_COUNT } from '../../core/detection/landmarks';
import { listSearchWindows } from '../../core/detection/searchWindows';
import { createPoseEstimator } from '../../core/tracking/poseEstimator';
import { selectFace, type FaceSighting } from '../../core/tracking/selectFace';
import type { Crop, ImageSize } from '../../types/photo';
import type { TrackedPose } from '../../types/tracking';
import { predictLandmarks } from '../detection/attentionMesh';
import { predictFaceBoxes } from '../detection/faceDetector';

/** Resolves to null without a usable face. Calls must not overlap, and `tMs` must increase. */
export type FaceTracker = (
  image: CanvasImageSource,
  size: ImageSize,
  tMs: number,
) => Promise<TrackedPose | null>;

/** Runs the landmark model once per frame, on the previous frame's face. Only a loss runs the detector. */
export function createFaceTracker(): FaceTracker {
  const estimatePose = createPoseEstimator();
  const landmarks = new Float32Array(3 * LANDMARK_COUNT);
  let lastSighting: FaceSighting | null = null;
  let isLost = true;

  async function detectFace(
    image: CanvasImageSource,
    size: ImageSize,
    tMs: number,
  ): Promise<Crop | undefined> {
    const [window] = listSearchWindows(size, Math.max(size.width, size.height), 0);
    const crops = (await predictFaceBoxes(image, window)).map(({ crop }) => crop);
    const crop = selectFace(crops, lastSighting, tMs);
    return crop && getLandmarkCrop((await predictLandmarks(image, crop, landmarks)).landmarks);
  }

  return async (image, size, tMs) => {
    const crop = isLost ? await detectFace(image, size, tMs) : lastSighting?.crop;
    if (!crop) return null;
    const prediction = await predictLandmarks(image, crop, landmarks);
    isLost = prediction.presenceLogit <= 0;
    if (isLost) return null;
    lastSighting = { crop: getLandmarkCrop(landmarks), tMs };
    return estimatePose(prediction, tMs);
  };
}
