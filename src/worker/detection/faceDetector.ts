import { decodeBoxes, FACE_DETECTOR, type DetectedBox } from '../../core/detection/detectorBoxes';
import type { Crop } from '../../types/photo';
import { defineImageModel } from './liteRtModel';

const detectorModel = defineImageModel({
  assetName: 'face_detection_model',
  inputSize: FACE_DETECTOR.inputSize,
  minValue: -1,
});

export const warmUpFaceDetector = detectorModel.warmUp;

export async function predictFaceBoxes(
  image: CanvasImageSource,
  window: Crop,
): Promise<DetectedBox[]> {
  return decodeBoxes(FACE_DETECTOR, await detectorModel.runOnCrop(image, window), window);
}
