import { decodeFaceBoxes, DETECTOR_INPUT_SIZE, type FaceBox } from '../../core/detection/faceBoxes';
import type { Crop } from '../../types/photo';
import { defineImageModel } from './liteRtModel';

const detectorModel = defineImageModel({
  assetName: 'face_detection_model',
  inputSize: DETECTOR_INPUT_SIZE,
  minValue: -1,
});

export const warmUpFaceDetector = detectorModel.warmUp;

export async function predictFaceBoxes(image: CanvasImageSource, window: Crop): Promise<FaceBox[]> {
  const [regressors, logits] = await detectorModel.runOnCrop(image, window);
  return decodeFaceBoxes(regressors, logits, window);
}
