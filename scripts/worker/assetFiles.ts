import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_DIRECTORY, ROOT_DIRECTORY } from './paths';

const ASSET_DIRECTORIES = [path.join(ROOT_DIRECTORY, 'assets'), GENERATED_DIRECTORY];
/** Android derives a resource name from these characters alone. */
const ASSET_NAME_PATTERN = /^[a-z0-9_]+$/;

/** Returns the absolute path of every `.bin` under `assets/` and `generated/`, by asset name. */
export function listAssetFiles(): Map<string, string> {
  const pathsByName = new Map<string, string>();
  for (const directory of ASSET_DIRECTORIES.filter(existsSync)) {
    for (const entry of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
      if (!entry.endsWith('.bin')) continue;
      const name = path.basename(entry, '.bin');
      if (!ASSET_NAME_PATTERN.test(name) || pathsByName.has(name)) {
        throw new Error(`asset name=${name} in ${directory} must be unique and snake_case`);
      }
      pathsByName.set(name, path.join(directory, entry));
    }
  }
  return pathsByName;
}
