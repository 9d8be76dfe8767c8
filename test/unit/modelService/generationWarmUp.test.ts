import { JobCancelledError } from '../../../src/services/mediaWorker/errors';
import { warmUpGeneration } from '../../../src/services/model/generationWarmUp';
import { createModelFixture } from './serviceFixtures';

test('the warm-up is cancellable, and is repeated until it has completed once', async () => {
  const { services, mediaWorker } = await createModelFixture();
  const { signal } = new AbortController();
  mediaWorker.generateModel.mockRejectedValueOnce(new JobCancelledError());
  for (let index = 0; index < 3; index++) await warmUpGeneration(services, signal);
  expect(mediaWorker.generateModel).toHaveBeenCalledTimes(2);
  expect(mediaWorker.generateModel.mock.calls[0][1].signal).toBe(signal);
});
