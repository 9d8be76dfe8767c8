import { toByteArray } from 'base64-js';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { AppStorage } from '../../types/storage';
import { keyValueStorage } from './keyValueStorage';

/** `Directory.list` is synchronous, so a listing yields after this many subdirectories. */
const DIRECTORIES_PER_TASK = 25;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function listFiles(directoryPath: string): Promise<string[]> {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  const paths: string[] = [];
  for (const [index, entry] of directory.list().entries()) {
    const path = `${directoryPath}/${entry.name}`;
    paths.push(...(entry instanceof Directory ? await listFiles(path) : [path]));
    if ((index + 1) % DIRECTORIES_PER_TASK === 0)
      await new Promise((resolve) => setTimeout(resolve));
  }
  return paths;
}

export const deviceStorage: AppStorage = {
  ...keyValueStorage,
  listFiles,
  hasFile: async (path) => getFile(path).exists,
  readFile: async (path) => getFile(path).base64(),
  readFileBytes: async (path) => getFile(path).bytes(),
  getFileUri: async (path) => getFile(path).uri,

  async writeFile(path, data) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(data, { encoding: 'base64' });
  },

  async appendFile(path, data) {
    if (Platform.OS === 'android')
      return getFile(path).write(data, { encoding: 'base64', append: true });
    // On iOS, `File.write` with `append` calls `FileHandle.write(_:)`, which raises an
    // Objective-C exception on a full disk. `writeBytes` throws an ordinary error.
    const handle = getFile(path).open(FileMode.Append);
    try {
      handle.writeBytes(toByteArray(data));
    } finally {
      handle.close();
    }
  },

  async removePath(path) {
    const entries = [getFile(path), new Directory(Paths.document, path)];
    entries.find((entry) => entry.exists)?.delete();
  },
};
