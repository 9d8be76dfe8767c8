import { createHash } from 'node:crypto';
import { build } from 'esbuild';
import { ROOT_DIRECTORY } from './paths';

export interface BundleOptions {
  /** A module that calls `serveJobs`; absolute, or relative to the repository. */
  entryPoint?: string;
  /** Keeps function names readable in stack traces and profiles. */
  preservesIdentifiers?: boolean;
}

/** Returns the worker page: one HTML document whose CSP forbids all network access. */
export async function bundlePage({
  entryPoint = 'src/worker/index.ts',
  preservesIdentifiers = false,
}: BundleOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    minifyWhitespace: true,
    minifySyntax: true,
    minifyIdentifiers: !preservesIdentifiers,
    logLevel: 'error',
  });
  const script = outputFiles[0].text;
  const scriptHash = createHash('sha256').update(script).digest('base64');
  // Script assets load from blob URLs. WebAssembly and h264-mp4-encoder need 'unsafe-eval'.
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' blob: 'unsafe-eval'`,
    // Emscripten modules fetch their embedded WebAssembly from a data URL.
    'connect-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return (
    '<!doctype html><html><head><meta charset="utf-8">' +
    // A phone's default viewport is 980 px wide, which would distort the self-view's `vw` lengths.
    '<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">' +
    `<meta http-equiv="Content-Security-Policy" content="${policy}">` +
    `</head><body><script>${script}</script></body></html>`
  );
}
