import { isImageComplete } from '../../core/imageFormat';
import type { AppStorage } from '../../types/storage';

/** Returns false if the image at `path` is missing or truncated. */
export async function hasCompleteImage(storage: AppStorage, path: string): Promise<boolean> {
  return (await storage.hasFile(path)) && isImageComplete(await storage.readFileBytes(path));
}
