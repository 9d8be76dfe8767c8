import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { WORKER_PAGE_ASSET } from '../../../src/constants/mediaWorker';
import { createMediaWorkerClient } from '../../../src/services/mediaWorker/client';
import type { MediaWorker } from '../../../src/types/mediaWorker';
import { nodeAssets } from '../../support/nodeAssets';
import { startWebKitSession } from './webDriver';

const POLL_INTERVAL_MS = 10;

/** WebDriver cannot push events, so the bridge queues the page's frames until they are polled. */
const BRIDGE_SCRIPT = `<script>
window.queuedFrames = [];
window.ReactNativeWebView = { postMessage: (frame) => queuedFrames.push(frame) };
</script>`;
const EXCHANGE_SCRIPT =
  'for (const frame of arguments) receiveHostFrame(frame); return queuedFrames.splice(0);';

/** Loads the built worker page in WebKitGTK and passes its client to `runJobs`. */
export async function runInWebKit(
  runJobs: (
    mediaWorker: MediaWorker,
    runScript: (script: string) => Promise<unknown>,
  ) => Promise<void>,
): Promise<void> {
  const pageHtml = Buffer.from(await nodeAssets.readAssetBytes(WORKER_PAGE_ASSET)).toString();
  const session = await startWebKitSession();
  const server = createServer((_request, response) =>
    response
      .setHeader('Content-Type', 'text/html')
      .end(pageHtml.replace('<head>', `<head>${BRIDGE_SCRIPT}`)),
  );
  const outgoingFrames: string[] = [];
  const client = createMediaWorkerClient({
    assets: nodeAssets,
    postFrame: (header, payload) => outgoingFrames.push(header + payload),
  });
  let isRunning = true;

  const runScript = (script: string): Promise<unknown> =>
    session.sendCommand('execute/sync', { script, args: [] });

  async function exchangeFrames(): Promise<void> {
    while (isRunning) {
      const command = { script: EXCHANGE_SCRIPT, args: outgoingFrames.splice(0) };
      const frames = await session.sendCommand<string[]>('execute/sync', command);
      frames.forEach(client.pageStore.getState().connection.receiveFrame);
      await delay(POLL_INTERVAL_MS);
    }
  }

  try {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await session.sendCommand('url', {
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    });
    await Promise.all([
      exchangeFrames(),
      runJobs(client.mediaWorker, runScript).finally(() => (isRunning = false)),
    ]);
  } finally {
    client.restartPage('the session ended');
    session.close();
    server.close().closeAllConnections();
  }
}
