import type { Browser, Page } from '@playwright/test';
import { WORKER_PAGE_URL } from '../../src/constants/mediaWorker';
import { createDeliveryScript } from '../../src/core/rpc/rpcChannel';
import { createMediaWorkerClient } from '../../src/services/mediaWorker/client';
import type { AssetReader, JobCalls, WorkerJobs } from '../../src/types/mediaWorker';
import { bundlePage, type BundleOptions } from '../worker/bundlePage';
import { copyBinaries } from '../worker/generatedFiles';
import { launchChromium } from './chromium';
import { nodeAssets } from './nodeAssets';

/** Scripts submit far larger jobs than the app does. */
const STALL_TIMEOUT_MS = 600_000;
/** Chromium's performance notes, and LiteRT's warnings that there is no WebGPU. */
const IGNORED_OUTPUT = /GL Driver Message|No available adapters|default WebGPU device/;

interface OpenMediaWorkerOptions extends Pick<BundleOptions, 'entryPoint'> {
  /** A running Chromium to use and leave open. By default one is launched. */
  browser?: Browser;
}

export interface MediaWorkerSession<Jobs = WorkerJobs> {
  mediaWorker: JobCalls<Jobs>;
  assetReader: AssetReader;
  /** The worker page, for profiling and throttling. */
  page: Page;
  close(): Promise<void>;
}

/**
 * Bundles the worker's current source and connects the app's client to it in Chromium. The page's
 * console output and uncaught errors are printed.
 */
export async function openMediaWorker<Jobs = WorkerJobs>({
  entryPoint,
  browser: sharedBrowser,
}: OpenMediaWorkerOptions = {}): Promise<MediaWorkerSession<Jobs>> {
  copyBinaries();
  const html = await bundlePage({ entryPoint, preservesIdentifiers: true });
  const browser = sharedBrowser ?? (await launchChromium());
  const page = await browser.newPage();
  const devTools = await page.context().newCDPSession(page);

  const client = createMediaWorkerClient({
    assets: nodeAssets,
    stallTimeoutMs: STALL_TIMEOUT_MS,
    postFrame: (header, payload) => {
      devTools
        .send('Runtime.evaluate', { expression: createDeliveryScript(header, payload) })
        .catch((error: Error) => client.restartPage(error.message));
    },
  });
  devTools.on('Runtime.bindingCalled', ({ name, payload }) => {
    if (name === 'postFrame') client.pageStore.getState().connection.receiveFrame(payload);
  });
  page.on('crash', () => client.restartPage('the page crashed'));
  page.on('close', () => client.restartPage('the page closed'));
  page.on('pageerror', (error) => console.error('[worker]', error));
  page.on('console', (message) => {
    if (!IGNORED_OUTPUT.test(message.text())) console.error('[worker]', message.text());
  });

  await devTools.send('Runtime.enable');
  await devTools.send('Runtime.addBinding', { name: 'postFrame' });
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (text) => postFrame(text) }',
  );
  // The route answers from memory, so no connection is opened.
  await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.goto(WORKER_PAGE_URL);

  return {
    mediaWorker: client.mediaWorker as JobCalls<Jobs>,
    assetReader: nodeAssets,
    page,
    close: () => (sharedBrowser ? page.close() : browser.close()),
  };
}
