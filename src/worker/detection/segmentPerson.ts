import { createCenteredCrop } from '../../core/crop/cropEditing';
import { defineImageModel } from './liteRtModel';

const segmentationModel = defineImageModel({
  assetName: 'person_segmentation_model',
  inputSize: 256,
  minValue: 0,
});

/** Returns the person probability of the square `bitmap` as 256×256 bytes, row-major from the top. */
export async function segmentPerson(bitmap: ImageBitmap): Promise<Uint8Array> {
  const [probabilities] = await segmentationModel.runOnCrop(bitmap, createCenteredCrop(bitmap));
  return new Uint8Array(probabilities.map((probability) => Math.round(probability * 255)));
}
