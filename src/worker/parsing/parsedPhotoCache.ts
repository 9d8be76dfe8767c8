import type { ParsedPhoto } from '../../core/generation/parsing/parsedPhoto';
import { registerPersonalCache } from '../support/pageJobs';

/** One entry, since a parsed photo takes 15 MB. */
let entry: { photoKey: string; parsedPhoto: Promise<ParsedPhoto> } | null = null;
registerPersonalCache(() => (entry = null));

/** Returns null if `parsePhoto` last ran for another key, failed, or ran before a page restart. */
export function getParsedPhoto(photoKey: string): Promise<ParsedPhoto> | null {
  return entry?.photoKey === photoKey ? entry.parsedPhoto : null;
}

/** Stores `parsedPhoto` under `photoKey` until it rejects or another photo replaces it. */
export async function cacheParsedPhoto(
  photoKey: string,
  parsedPhoto: Promise<ParsedPhoto>,
): Promise<ParsedPhoto> {
  entry = { photoKey, parsedPhoto };
  try {
    return await parsedPhoto;
  } catch (error) {
    if (entry?.parsedPhoto === parsedPhoto) entry = null;
    throw error;
  }
}
