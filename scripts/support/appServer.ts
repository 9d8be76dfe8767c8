import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

const BUILD_DIRECTORY = 'dist/dev';

interface AppServer {
  url: string;
  close(): void;
}

/**
 * Serves the output of `npm run build:dev` on a free loopback port. If `E2E_BASE_URL` is set, it
 * returns that already running server instead.
 */
export async function startAppServer(): Promise<AppServer> {
  const runningUrl: string | undefined = process.env.E2E_BASE_URL;
  if (runningUrl) return { url: runningUrl, close: () => undefined };
  if (!existsSync(BUILD_DIRECTORY)) {
    throw new Error(`${BUILD_DIRECTORY} does not exist. Run "npm run build:dev" first.`);
  }
  const server = createServer(sirv(BUILD_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
