import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const START_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;
const SCRIPT_TIMEOUT_MS = 300_000;
/** Media plays without a gesture, as in the app's WebView. */
const BROWSER_ARGUMENTS = [
  '--automation',
  '--autoplay-policy=allow',
  '--enable-mock-capture-devices=true',
];

interface WebDriverSession {
  /** Sends the W3C WebDriver command at `/session/<id>/<commandPath>`. */
  sendCommand<Value>(commandPath: string, parameters: object): Promise<Value>;
  close(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function postCommand<Value>(url: string, parameters: object): Promise<Value> {
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(parameters) });
  const { value } = (await response.json()) as { value: Value };
  if (!response.ok) throw new Error(`WebDriver url=${url} failed: ${JSON.stringify(value)}`);
  return value;
}

/** Starts WebKitGTK's MiniBrowser on a virtual display. */
export async function startWebKitSession(): Promise<WebDriverSession> {
  const port = await findFreePort();
  const driverUrl = `http://127.0.0.1:${port}`;
  // `detached` puts the display, the driver and the browser in one new process group.
  const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    // Without a sound card, an AudioContext runs only on OpenAL's null device.
    env: { ...process.env, ALSOFT_DRIVERS: 'null' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await once(driver, 'spawn');
  const close = (): void => {
    if (driver.pid && driver.exitCode === null) process.kill(-driver.pid);
  };
  process.once('SIGINT', close).once('SIGTERM', close);

  try {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await fetch(`${driverUrl}/status`).catch(() => null))) {
      if (driver.exitCode !== null || Date.now() > deadline) {
        throw new Error(`WebKitWebDriver did not listen on port=${port}`);
      }
      await delay(POLL_INTERVAL_MS);
    }
    const { sessionId } = await postCommand<{ sessionId: string }>(`${driverUrl}/session`, {
      capabilities: {
        alwaysMatch: {
          timeouts: { script: SCRIPT_TIMEOUT_MS },
          'webkitgtk:browserOptions': { args: BROWSER_ARGUMENTS },
        },
      },
    });
    return {
      sendCommand: (commandPath, parameters) =>
        postCommand(`${driverUrl}/session/${sessionId}/${commandPath}`, parameters),
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}
