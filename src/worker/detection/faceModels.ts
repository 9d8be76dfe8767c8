import { decodeFaceBoxes, DETECTOR_INPUT_SIZE, type FaceBox } from '../../core/detection/faceBoxes';
import {
  decodeLandmarks,
  LANDMARK_INPUT_SIZE,
  type Landmark,
} from '../../core/detection/landmarks';
import type { Crop } from '../../types/photo';
import { defineImageModel } from './liteRtModel';

export interface LandmarkPrediction {
  landmarks: Landmark[];
  /** Positive if the crop shows a face. */
  presenceLogit: number;
}

const detectorModel = defineImageModel({
  assetName: 'face_detection_model',
  inputSize: DETECTOR_INPUT_SIZE,
  minValue: -1,
});

const landmarkModel = defineImageModel({
  assetName: 'face_landmark_model',
  inputSize: LANDMARK_INPUT_SIZE,
  minValue: 0,
});

export async function warmUpFaceModels(): Promise<void> {
  await Promise.all([detectorModel.warmUp(), landmarkModel.warmUp()]);
}

export async function predictFaceBoxes(bitmap: ImageBitmap, window: Crop): Promise<FaceBox[]> {
  const [regressors, logits] = await detectorModel.runOnCrop(bitmap, window);
  return decodeFaceBoxes(regressors, logits, window);
}

export async function predictLandmarks(
  bitmap: ImageBitmap,
  crop: Crop,
): Promise<LandmarkPrediction> {
  const [coordinates, [presenceLogit]] = await landmarkModel.runOnCrop(bitmap, crop);
  return { landmarks: decodeLandmarks(coordinates, crop), presenceLogit };
}
