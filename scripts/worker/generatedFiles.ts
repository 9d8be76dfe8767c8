import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { detectionBinaries } from './binaries/detection';
import { exportBinaries } from './binaries/export';
import { modelBinaries } from './binaries/model';
import { speechBinaries } from './binaries/speech';
import { GENERATED_DIRECTORY } from './paths';

/**
 * Writes `generated/<fileName>` atomically and only if `contents` differ, so that a running Metro
 * neither reads a partial file nor reloads without a change.
 */
export function writeGeneratedFile(fileName: string, contents: Uint8Array): void {
  const filePath = path.join(GENERATED_DIRECTORY, fileName);
  if (existsSync(filePath) && readFileSync(filePath).equals(contents)) return;
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, filePath);
}

/** Copies every declared binary from its npm package and returns the asset names. */
export function copyBinaries(): string[] {
  const binaries = { ...detectionBinaries, ...modelBinaries, ...speechBinaries, ...exportBinaries };
  for (const [name, readBinary] of Object.entries(binaries)) {
    writeGeneratedFile(`${name}.bin`, readBinary());
  }
  return Object.keys(binaries);
}
