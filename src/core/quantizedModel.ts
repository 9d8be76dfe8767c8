import { decodeContainer, encodeContainer } from './mesh/arrayContainer';

/** The float32 weights of one layer inside a model file. */
export interface WeightTensor {
  byteOffset: number;
  valueCount: number;
  /** The output channel of value `index` is `floor(index / channelStride) % channelCount`. */
  channelCount: number;
  channelStride: number;
}

interface QuantizedModel {
  /** Sorted by `byteOffset`. */
  tensors: WeightTensor[];
  /** The model file without the bytes of `tensors`. */
  structure: Uint8Array;
  values: Int8Array;
  /** One per channel of each tensor. */
  scales: Float32Array;
}

/** Returns `model` with `tensors` rounded to int8 per output channel, at a quarter of the size. */
export function quantizeModel(model: Uint8Array, weightTensors: WeightTensor[]): Uint8Array {
  const tensors = [...weightTensors].sort((first, second) => first.byteOffset - second.byteOffset);
  const values = new Int8Array(tensors.reduce((sum, { valueCount }) => sum + valueCount, 0));
  const structure = new Uint8Array(model.length - 4 * values.length);
  const scales: number[] = [];
  let modelOffset = 0;
  let valueOffset = 0;
  for (const { byteOffset, valueCount, channelCount, channelStride } of tensors) {
    structure.set(model.subarray(modelOffset, byteOffset), modelOffset - 4 * valueOffset);
    modelOffset = byteOffset + 4 * valueCount;
    const weights = new Float32Array(
      new Uint8Array(model.subarray(byteOffset, modelOffset)).buffer,
    );
    const getChannel = (index: number): number => Math.floor(index / channelStride) % channelCount;
    const channelScales = new Float32Array(channelCount);
    weights.forEach((weight, index) => {
      const channel = getChannel(index);
      channelScales[channel] = Math.max(channelScales[channel], Math.abs(weight) / 127);
    });
    for (let index = 0; index < valueCount; index++) {
      values[valueOffset++] = Math.round(weights[index] / (channelScales[getChannel(index)] || 1));
    }
    scales.push(...channelScales);
  }
  structure.set(model.subarray(modelOffset), modelOffset - 4 * valueOffset);
  const content: QuantizedModel = { tensors, structure, values, scales: new Float32Array(scales) };
  return encodeContainer(content);
}

/** Returns the float32 model file for the result of `quantizeModel`. */
export function dequantizeModel(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const { tensors, structure, values, scales } = decodeContainer<QuantizedModel>(bytes);
  const model = new Uint8Array(structure.length + 4 * values.length);
  const view = new DataView(model.buffer);
  let modelOffset = 0;
  let valueOffset = 0;
  let scaleOffset = 0;
  for (const { byteOffset, valueCount, channelCount, channelStride } of tensors) {
    const removedByteCount = 4 * valueOffset;
    model.set(
      structure.subarray(modelOffset - removedByteCount, byteOffset - removedByteCount),
      modelOffset,
    );
    for (let index = 0; index < valueCount; index++) {
      const scale = scales[scaleOffset + (((index / channelStride) | 0) % channelCount)];
      view.setFloat32(byteOffset + 4 * index, values[valueOffset++] * scale, true);
    }
    modelOffset = byteOffset + 4 * valueCount;
    scaleOffset += channelCount;
  }
  model.set(structure.subarray(modelOffset - 4 * valueOffset), modelOffset);
  return model;
}
