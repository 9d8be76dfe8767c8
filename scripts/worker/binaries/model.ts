import { quantizeModel, type WeightTensor } from '../../../src/core/quantizedModel';
import type { BinaryDeclarations } from '../packageFiles';
import { readSegmentationModel } from './segmentationSource';

/** Smaller tensors save few bytes and are the most sensitive to rounding. */
const MIN_QUANTIZED_VALUE_COUNT = 2048;

/** Returns the float32 convolution and matrix weights of the TFLite file `model`. */
function listWeightTensors(model: Buffer): WeightTensor[] {
  const findField = (table: number, field: number): number | null => {
    const vtable = table - model.readInt32LE(table);
    const entry = 4 + 2 * field;
    const offset = entry < model.readUInt16LE(vtable) ? model.readUInt16LE(vtable + entry) : 0;
    return offset === 0 ? null : table + offset;
  };
  const followOffset = (position: number): number => position + model.readUInt32LE(position);
  const listElements = (table: number, field: number): number[] => {
    const position = findField(table, field);
    if (position === null) return [];
    const vector = followOffset(position);
    return Array.from({ length: model.readUInt32LE(vector) }, (_, index) => vector + 4 + 4 * index);
  };
  const root = followOffset(0);
  const buffers = listElements(root, 4).map(followOffset);
  const tensors = new Map<number, WeightTensor>();
  for (const tensor of listElements(followOffset(listElements(root, 2)[0]), 0).map(followOffset)) {
    const shape = listElements(tensor, 0).map((position) => model.readInt32LE(position));
    const valueCount = shape.reduce((product, length) => product * length, 1);
    const bufferField = findField(tensor, 2);
    const data = bufferField && findField(buffers[model.readUInt32LE(bufferField)], 0);
    const isFloat32 = findField(tensor, 1) === null;
    if (!data || !isFloat32 || valueCount < MIN_QUANTIZED_VALUE_COUNT) continue;
    // A depthwise filter has its output channels last.
    const isDepthwise = shape[0] === 1;
    const byteOffset = followOffset(data) + 4;
    tensors.set(byteOffset, {
      byteOffset,
      valueCount,
      channelCount: isDepthwise ? shape[shape.length - 1] : shape[0],
      channelStride: isDepthwise ? 1 : valueCount / shape[0],
    });
  }
  return [...tensors.values()];
}

export const modelBinaries: BinaryDeclarations = {
  portrait_segmentation_model: () => {
    const model = readSegmentationModel();
    return quantizeModel(model, listWeightTensors(model));
  },
};
