import {
  JobCancelledError,
  WebAssemblyUnavailableError,
} from '../../../src/services/mediaWorker/errors';
import { createModelFixture } from './modelFixtures';

const { signal } = new AbortController();

test('the warm-up resumes at the step that was cancelled, and completes once', async () => {
  const { warmUpWorker, mediaWorker } = await createModelFixture();
  mediaWorker.generateModel.mockRejectedValueOnce(new JobCancelledError());
  for (let index = 0; index < 3; index++) await warmUpWorker(signal);
  expect(mediaWorker.warmUpDetection).toHaveBeenCalledTimes(1);
  expect(mediaWorker.generateModel).toHaveBeenCalledTimes(2);
  expect(mediaWorker.generateModel.mock.calls[0][1].signal).toBe(signal);
});

test('a page without WebAssembly is unsupported', async () => {
  const { warmUpWorker, mediaWorker, modelStore } = await createModelFixture();
  mediaWorker.warmUpDetection.mockRejectedValue(new WebAssemblyUnavailableError());
  await warmUpWorker(signal);
  expect(modelStore.getState().warmUp.status).toBe('unsupported');
});
