import { listWeightTensors } from '../../../src/core/detection/tfliteGraph';
import { quantizeModel } from '../../../src/core/quantizedModel';
import type { BinaryDeclarations } from '../packageFiles';
import { readSegmentationModel } from './segmentationSource';

/** Smaller tensors save few bytes and are the most sensitive to rounding. */
const MIN_QUANTIZED_VALUE_COUNT = 2048;

export const modelBinaries: BinaryDeclarations = {
  portrait_segmentation_model: () => {
    const model = readSegmentationModel();
    const tensors = listWeightTensors(model).filter(
      ({ valueCount }) => valueCount >= MIN_QUANTIZED_VALUE_COUNT,
    );
    return quantizeModel(model, tensors);
  },
};
