import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

/** Maps an asset name to a function that returns the contents of `generated/<name>.bin`. */
export type BinaryDeclarations = Record<string, () => Uint8Array>;

/** Reads `filePath` relative to `node_modules`; the packages' `exports` omit their binaries. */
export function readPackageFile(filePath: string): Buffer {
  return readFileSync(path.join(ROOT_DIRECTORY, 'node_modules', filePath));
}
