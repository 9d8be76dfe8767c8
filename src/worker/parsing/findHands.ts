import { getCropToPhotoMatrix, transformPoint } from '../../core/crop/cropTransform';
import { decodeBoxes, PALM_DETECTOR } from '../../core/detection/detectorBoxes';
import { HAND_POINT_COUNT, type Hand } from '../../core/generation/parsing/clearHand';
import { PARSING } from '../../core/generation/parsing/parsingParameters';
import { defineImageModel } from '../detection/liteRtModel';

const LANDMARK_INPUT_SIZE = 224;

export const palmModel = defineImageModel({
  assetName: 'palm_detection_model',
  inputSize: PALM_DETECTOR.inputSize,
  minValue: 0,
});

/** It loads with the first palm, which most photos lack. */
const landmarkModel = defineImageModel({
  assetName: 'hand_landmark_model',
  inputSize: LANDMARK_INPUT_SIZE,
  minValue: 0,
});

/** Returns the hands near the head and the chest in the square portrait frame `frame`. */
export async function findHands(frame: ImageBitmap): Promise<Hand[]> {
  const { window: frameWindow, maxCount, minPresence } = PARSING.hands;
  const window = {
    centerX: frameWindow.centerX * frame.width,
    centerY: frameWindow.centerY * frame.width,
    size: frameWindow.size * frame.width,
    rotation: 0,
    isMirrored: false,
  };
  const palms = decodeBoxes(PALM_DETECTOR, await palmModel.runOnCrop(frame, window), window);
  const hands: Hand[] = [];
  for (const { crop } of palms.slice(0, maxCount)) {
    const [coordinates, [presence]] = await landmarkModel.runOnCrop(frame, crop);
    if (presence < minPresence) continue;
    const matrix = getCropToPhotoMatrix(crop, LANDMARK_INPUT_SIZE);
    hands.push(
      Array.from({ length: HAND_POINT_COUNT }, (_, index) => {
        const point = { x: coordinates[3 * index], y: coordinates[3 * index + 1] };
        const { x, y } = transformPoint(matrix, point);
        return { x: x / frame.width, y: y / frame.width };
      }),
    );
  }
  return hands;
}
