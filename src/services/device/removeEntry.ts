import type { Directory, File } from 'expo-file-system';

/** Unlike `delete`, it does not throw if `entry` is missing. */
export function removeEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
