import { createRpcChannel } from '../../../src/core/rpc/rpcChannel';
import { createMediaWorkerClient } from '../../../src/services/mediaWorker/client';
import {
  JobCancelledError,
  WorkerUnavailableError,
} from '../../../src/services/mediaWorker/errors';
import {
  describeJobFailure,
  retryAfterRestart,
} from '../../../src/services/mediaWorker/jobFailures';

const STALL_TIMEOUT_MS = 5000;

const waitForever = () => new Promise(() => {});
const getRejection = (promise) => promise.catch((error) => error);

function createClient() {
  let page;
  const client = createMediaWorkerClient({
    assets: {},
    stallTimeoutMs: STALL_TIMEOUT_MS,
    postFrame: (header, payload) => page.receiveFrame(header + payload),
  });
  async function mountPage(runJob, hasWebAssembly = true) {
    const methods = { runJob: jest.fn(runJob), cancelJob: jest.fn() };
    const { connection } = client.pageStore.getState();
    page = createRpcChannel(methods, (header, payload) =>
      connection.receiveFrame(header + payload),
    );
    await page.rpc.reportReady.asEvent(hasWebAssembly);
    await jest.advanceTimersByTimeAsync(0);
    return { ...methods, host: page.rpc };
  }
  return { ...client, mountPage };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('queues calls until the page is ready, and leaves no timer', async () => {
  const { mediaWorker, mountPage } = createClient();
  const results = Promise.all([mediaWorker.parsePhoto('a'), mediaWorker.generateModel('b')]);

  await mountPage((_jobId, name, request) => `${name}:${request}`);

  expect(await results).toEqual(['parsePhoto:a', 'generateModel:b']);
  expect(jest.getTimerCount()).toBe(0);
});

test('delivers progress and chunks, and fails the job when a chunk is rejected', async () => {
  const { mediaWorker, mountPage } = createClient();
  const { host } = await mountPage(async (jobId) => {
    await host.reportProgress(jobId, 0.5);
    for (const data of ['first', 'second', 'third']) await host.writeChunk(jobId, data);
  });
  const onProgress = jest.fn();
  const onChunk = jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(mediaWorker.exportMedia({}, { onProgress, onChunk })).rejects.toThrow('ENOSPC');
  expect(onProgress.mock.calls).toEqual([[0.5]]);
  expect(onChunk.mock.calls).toEqual([['first'], ['second']]);
});

test('cancelling rejects without waiting for the page and drops later chunks', async () => {
  const { mediaWorker, mountPage } = createClient();
  const { host, cancelJob } = await mountPage(waitForever);
  const controller = new AbortController();
  const onChunk = jest.fn();
  const result = mediaWorker.exportMedia({}, { signal: controller.signal, onChunk });

  controller.abort();

  await expect(result).rejects.toBeInstanceOf(JobCancelledError);
  await host.writeChunk(0, 'late');
  expect(cancelJob.mock.calls).toEqual([[0]]);
  expect(onChunk).not.toHaveBeenCalled();
});

test('a job that is cancelled while queued never starts', async () => {
  const { mediaWorker, mountPage } = createClient();
  const controller = new AbortController();
  const rejection = getRejection(mediaWorker.exportMedia({}, { signal: controller.signal }));

  controller.abort();
  const { runJob } = await mountPage(waitForever);

  expect(await rejection).toBeInstanceOf(JobCancelledError);
  expect(runJob).not.toHaveBeenCalled();
});

test.each([
  ['terminates', (client) => client.restartPage('terminated')],
  ['stalls', () => jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS)],
  ['reloads', (client) => client.mountPage(waitForever)],
])('a page that %s fails its jobs and is replaced', async (_name, breakPage) => {
  const client = createClient();
  await client.mountPage(waitForever);
  const rejection = getRejection(client.mediaWorker.generateModel({}));

  await breakPage(client);

  expect(await rejection).toBeInstanceOf(WorkerUnavailableError);
  expect(client.pageStore.getState().key).toBe(1);
  const nextResult = client.mediaWorker.generateModel({});
  await client.mountPage(() => 'model');
  expect(await nextResult).toBe('model');
});

test('a page that never loads fails the queued jobs', async () => {
  const rejection = getRejection(createClient().mediaWorker.generateModel({}));

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await rejection).toBeInstanceOf(WorkerUnavailableError);
});

test('neither an idle page nor one that reports progress is stalled', async () => {
  const { mediaWorker, mountPage, pageStore } = createClient();
  const { host } = await mountPage(waitForever);
  await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);

  void mediaWorker.exportMedia({});
  for (const ratio of [0.25, 0.5, 0.75]) {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1000);
    await host.reportProgress(0, ratio);
  }

  expect(pageStore.getState().key).toBe(0);
});

test('a page without WebAssembly runs no job, and the message names Lockdown Mode', async () => {
  const { mediaWorker, mountPage } = createClient();
  const rejection = getRejection(mediaWorker.generateModel({}));
  const { runJob } = await mountPage(waitForever, false);

  expect(describeJobFailure(await rejection, 'Try again.')).toMatch(/^Lockdown Mode/);
  expect(runJob).not.toHaveBeenCalled();
});

test('retryAfterRestart repeats a job on the new page', async () => {
  const client = createClient();
  await client.mountPage(waitForever);
  const result = retryAfterRestart(() => client.mediaWorker.generateModel({}));

  client.restartPage('terminated');
  await client.mountPage(() => 'model');

  expect(await result).toBe('model');
});
