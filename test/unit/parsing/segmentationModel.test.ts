import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  cachePublisherModel,
  MODEL_FILE_NAME,
  readSegmentationModel,
} from '../../../scripts/worker/binaries/segmentationSource';
import { dequantizeModel, quantizeModel } from '../../../src/core/quantizedModel';

describe('cachePublisherModel', () => {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'facelet-test-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  it('takes the model from a directory, after which no development copy is fetched', async () => {
    const model = readSegmentationModel();
    const cacheDirectory = path.join(directory, 'cache');
    writeFileSync(path.join(directory, MODEL_FILE_NAME), model);
    await cachePublisherModel(directory, cacheDirectory);
    expect(readSegmentationModel(cacheDirectory).equals(model)).toBe(true);
    expect(readdirSync(cacheDirectory)).toEqual(['publisher.tflite']);
  });

  it('rejects a file with another hash and caches nothing', async () => {
    writeFileSync(path.join(directory, MODEL_FILE_NAME), 'truncated');
    await expect(cachePublisherModel(directory, path.join(directory, 'cache'))).rejects.toThrow(
      'sha256=',
    );
    expect(readdirSync(directory)).toEqual([MODEL_FILE_NAME]);
  });
});

test.each([
  { channelStride: 1, weights: [100, 0.01, -30, 0.004] },
  { channelStride: 2, weights: [100, -30, 0.01, 0.004] },
])(
  'quantisation keeps each channel within 1% and all other bytes, with channelStride=$channelStride',
  ({ channelStride, weights }) => {
    const model = new Uint8Array(Float32Array.of(7.25, ...weights, -1.125).buffer);
    const tensor = { byteOffset: 4, valueCount: 4, channelCount: 2, channelStride };
    const restored = new Float32Array(dequantizeModel(quantizeModel(model, [tensor])).buffer);
    expect([restored.length, restored[0], restored[5]]).toEqual([6, 7.25, -1.125]);
    weights.forEach((weight, index) =>
      expect(Math.abs(restored[index + 1] / weight - 1)).toBeLessThan(0.01),
    );
  },
);
