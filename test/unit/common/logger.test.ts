import { z } from 'zod';
import { describeError } from '../../../src/core/describeError';
import {
  attachLogStorage,
  getLogLines,
  logError,
  MAX_LOG_LINE_COUNT,
} from '../../../src/services/common/logger';
import { JobCancelledError } from '../../../src/services/mediaWorker/errors';
import { createMemoryStorage } from '../../fakes/memoryStorage';

test('describeError includes the chain of causes', () => {
  const cause = z
    .object({ project: z.object({ id: z.string() }) })
    .safeParse({ project: {} }).error;
  expect(describeError(new RangeError('byteLength=3', { cause }))).toBe(
    'RangeError: byteLength=3; caused by ZodError: project.id invalid_type',
  );
});

test.each([
  'Cannot read file:///cache/ImagePicker/Secret party.jpg',
  "ENOSPC: write '/data/user/0/files/Secret.mp4'",
  'No file at path=projects/1/Secret.mp4',
  'Unknown phone in word=Secret',
  'Unexpected token in "name":"Secret"',
  `Cannot decode ${'Secret'.repeat(20)}==`,
])('describeError removes private data from %j', (message) => {
  expect(describeError(new Error(message))).toMatch(/^Error: \w+.*<removed>/);
  expect(describeError(new Error(message))).not.toContain('Secret');
});

test('the log continues the stored one, omits cancellations, is bounded and survives a failed write', async () => {
  const storage = createMemoryStorage();
  await storage.writeValue('facelet/log', 'earlier line');
  await attachLogStorage(storage);
  logError('exportMedia', new JobCancelledError());
  logError('detectFaces', new Error('status=1'));
  await new Promise(setImmediate);
  expect(storage.contents.values.get('facelet/log')).toMatch(
    /^earlier line\n\S+ detectFaces Error: status=1$/,
  );

  storage.failWrites();
  for (let index = 0; index < MAX_LOG_LINE_COUNT; index++) logError('writeProject', index);
  await new Promise(setImmediate);
  expect(getLogLines()).toHaveLength(MAX_LOG_LINE_COUNT);
  expect(getLogLines().filter((line) => line.includes('saveLog'))).toHaveLength(1);
});
