import type { WeightTensor } from '../quantizedModel';

/** Field indices in the TFLite FlatBuffer schema. */
const MODEL_FIELDS = { subgraphs: 2, buffers: 4 };
const SUBGRAPH_FIELDS = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
const OPERATOR_FIELDS = { inputs: 1, outputs: 2 };
const TENSOR_FIELDS = { shape: 0, type: 1, buffer: 2 };
const BUFFER_FIELDS = { data: 0 };

const WORD_BYTE_COUNT = 4;

/** Returns the position that the relative offset at `position` refers to. */
function resolveOffset(view: DataView, position: number): number {
  return position + view.getUint32(position, true);
}

function getFieldPosition(view: DataView, table: number, fieldIndex: number): number {
  const vtable = table - view.getInt32(table, true);
  return table + view.getUint16(vtable + WORD_BYTE_COUNT + 2 * fieldIndex, true);
}

/** A field that has its default value is absent. */
function hasField(view: DataView, table: number, fieldIndex: number): boolean {
  const vtableByteCount = view.getUint16(table - view.getInt32(table, true), true);
  return (
    WORD_BYTE_COUNT + 2 * fieldIndex < vtableByteCount &&
    getFieldPosition(view, table, fieldIndex) > table
  );
}

/** Returns the position of each element of a vector field with 32-bit elements. */
function listElementPositions(view: DataView, table: number, fieldIndex: number): number[] {
  const vector = resolveOffset(view, getFieldPosition(view, table, fieldIndex));
  const length = view.getUint32(vector, true);
  return Array.from({ length }, (_, index) => vector + WORD_BYTE_COUNT * (index + 1));
}

function writeVector(view: DataView, position: number, values: readonly number[]): void {
  [values.length, ...values].forEach((value, index) =>
    view.setInt32(position + WORD_BYTE_COUNT * index, value, true),
  );
}

/**
 * Returns a copy of the TFLite `model` that computes the tensors `outputIndices` from the tensors
 * `inputIndices`, and runs no other operator.
 */
export function extractSubgraph(
  model: Uint8Array,
  inputIndices: readonly number[],
  outputIndices: readonly number[],
): Uint8Array<ArrayBuffer> {
  // Offsets are unsigned, so the new input and output vectors are appended.
  const inputVector = Math.ceil(model.length / WORD_BYTE_COUNT) * WORD_BYTE_COUNT;
  const outputVector = inputVector + WORD_BYTE_COUNT * (inputIndices.length + 1);
  const bytes = new Uint8Array(outputVector + WORD_BYTE_COUNT * (outputIndices.length + 1));
  bytes.set(model);
  const view = new DataView(bytes.buffer);

  const [subgraphElement] = listElementPositions(
    view,
    resolveOffset(view, 0),
    MODEL_FIELDS.subgraphs,
  );
  const subgraph = resolveOffset(view, subgraphElement);
  const replaceVector = (fieldIndex: number, position: number, values: readonly number[]): void => {
    const field = getFieldPosition(view, subgraph, fieldIndex);
    view.setUint32(field, position - field, true);
    writeVector(view, position, values);
  };
  replaceVector(SUBGRAPH_FIELDS.inputs, inputVector, inputIndices);
  replaceVector(SUBGRAPH_FIELDS.outputs, outputVector, outputIndices);

  // Operators are in topological order, so one reverse pass finds every dependency.
  const elements = listElementPositions(view, subgraph, SUBGRAPH_FIELDS.operators);
  const requiredTensors = new Set(outputIndices);
  const requiredOperators: number[] = [];
  for (const operator of elements.map((element) => resolveOffset(view, element)).reverse()) {
    const readTensorIndices = (fieldIndex: number): number[] =>
      listElementPositions(view, operator, fieldIndex).map((element) =>
        view.getInt32(element, true),
      );
    if (!readTensorIndices(OPERATOR_FIELDS.outputs).some((index) => requiredTensors.has(index)))
      continue;
    requiredOperators.unshift(operator);
    for (const index of readTensorIndices(OPERATOR_FIELDS.inputs)) {
      if (!inputIndices.includes(index)) requiredTensors.add(index);
    }
  }
  const offsets = requiredOperators.map((operator, index) => operator - elements[index]);
  writeVector(view, elements[0] - WORD_BYTE_COUNT, offsets);
  return bytes;
}

/** Returns the constant float32 tensors of the TFLite `model`, one per buffer. */
export function listWeightTensors(model: Uint8Array): WeightTensor[] {
  const view = new DataView(model.buffer, model.byteOffset, model.byteLength);
  const listTables = (table: number, fieldIndex: number): number[] =>
    listElementPositions(view, table, fieldIndex).map((element) => resolveOffset(view, element));
  const root = resolveOffset(view, 0);
  const buffers = listTables(root, MODEL_FIELDS.buffers);
  const [subgraph] = listTables(root, MODEL_FIELDS.subgraphs);
  const tensors = new Map<number, WeightTensor>();
  for (const tensor of listTables(subgraph, SUBGRAPH_FIELDS.tensors)) {
    if (hasField(view, tensor, TENSOR_FIELDS.type) || !hasField(view, tensor, TENSOR_FIELDS.buffer))
      continue;
    const buffer =
      buffers[view.getUint32(getFieldPosition(view, tensor, TENSOR_FIELDS.buffer), true)];
    if (!hasField(view, buffer, BUFFER_FIELDS.data)) continue;
    const shape = listElementPositions(view, tensor, TENSOR_FIELDS.shape).map((element) =>
      view.getInt32(element, true),
    );
    const valueCount = shape.reduce((product, length) => product * length, 1);
    // A depthwise filter has its output channels last.
    const isDepthwise = shape[0] === 1;
    tensors.set(buffer, {
      byteOffset:
        resolveOffset(view, getFieldPosition(view, buffer, BUFFER_FIELDS.data)) + WORD_BYTE_COUNT,
      valueCount,
      channelCount: isDepthwise ? shape[shape.length - 1] : shape[0],
      channelStride: isDepthwise ? 1 : valueCount / shape[0],
    });
  }
  return [...tensors.values()];
}
