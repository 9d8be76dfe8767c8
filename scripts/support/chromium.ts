import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Grants a fake microphone that repeats the start of the phrase `birthday`. */
export const FAKE_MICROPHONE_ARGUMENTS = [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${path.resolve('test/fixtures/speech/microphone.wav')}`,
];

function findChromiumExecutable(): string {
  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...searchPaths, ...MACOS_EXECUTABLE_PATHS].find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Returns options for the system's Chromium with software WebGL and no background traffic. */
export function getLaunchOptions(extraArguments: readonly string[] = []): LaunchOptions {
  return {
    executablePath: findChromiumExecutable(),
    args: [
      '--disable-background-networking',
      '--disable-quic',
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      // Compositing and 2D canvases are faster on the CPU than through an emulated GPU.
      '--disable-gpu-compositing',
      '--disable-accelerated-2d-canvas',
      ...extraArguments,
    ],
  };
}

export function launchChromium(extraArguments?: readonly string[]): Promise<Browser> {
  return chromium.launch(getLaunchOptions(extraArguments));
}
