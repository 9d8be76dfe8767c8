import type { Page } from '@playwright/test';
import type { ProjectRecord } from '../../../src/types/project';

/** Returns the records in the browser's AsyncStorage, oldest first. */
export function readStoredRecords(page: Page): Promise<ProjectRecord[]> {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('facelet/project/'))
      .map(([, json]) => JSON.parse(json))
      .sort((first, second) => first.project.createdAt.localeCompare(second.project.createdAt)),
  );
}

/**
 * In one IndexedDB transaction, applies `writes` (base64 by path; null deletes) and copies
 * `readPath` to `copyPaths`. Returns all paths and that file in base64.
 */
function accessFileStore(
  page: Page,
  request: { writes?: Record<string, string | null>; readPath?: string; copyPaths?: string[] },
) {
  return page.evaluate(async ({ writes = {}, readPath = '', copyPaths = [] }) => {
    const opening = indexedDB.open('facelet');
    opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('files'));
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const store = opening.result.transaction('files', 'readwrite').objectStore('files');
    for (const [path, data] of Object.entries(writes)) {
      if (data === null) store.delete(path);
      else store.put(Uint8Array.fromBase64(data), path);
    }
    const [paths, file] = [store.getAllKeys(), store.get(readPath)];
    file.addEventListener('success', () =>
      copyPaths.forEach((path) => store.put(file.result, path)),
    );
    await new Promise((resolve) => store.transaction.addEventListener('complete', resolve));
    opening.result.close();
    return { paths: paths.result as string[], data: file.result?.toBase64() as string };
  }, request);
}

export async function listStoredFiles(page: Page) {
  return (await accessFileStore(page, {})).paths;
}

export async function readStoredFile(page: Page, path: string) {
  return Buffer.from((await accessFileStore(page, { readPath: path })).data, 'base64');
}

/** Writes base64 contents by path; null deletes the file. */
export async function writeStoredFiles(page: Page, writes: Record<string, string | null>) {
  await accessFileStore(page, { writes });
}

/** Stores `records`; the app reads them at its next start. */
export async function writeStoredRecords(page: Page, records: readonly ProjectRecord[]) {
  const entries = records.map((record) => [
    `facelet/project/${record.project.id}`,
    JSON.stringify(record),
  ]);
  await page.evaluate(
    (pairs) => pairs.forEach(([key, json]) => localStorage.setItem(key, json)),
    entries,
  );
}

/** Copies the only stored project, as "Face 2" and so on in grid order, then restarts the app. */
export async function duplicateProject(page: Page, projectCount: number) {
  const [record] = await readStoredRecords(page);
  const copies = Array.from({ length: projectCount - 1 }, (_, index): ProjectRecord => {
    const copy = JSON.parse(
      JSON.stringify(record).replaceAll(record.project.id, crypto.randomUUID()),
    );
    copy.project.name = `Face ${index + 2}`;
    copy.project.updatedAt = new Date(
      Date.parse(record.project.updatedAt) - index - 1,
    ).toISOString();
    return copy;
  });
  for (const path of await listStoredFiles(page)) {
    const copyPaths = copies.map(({ project }) => path.replace(record.project.id, project.id));
    await accessFileStore(page, { readPath: path, copyPaths });
  }
  await writeStoredRecords(page, copies);
  await page.reload();
}
