import { z } from 'zod';
import { projectRecordSchema, type ProjectRecord } from '../../types/project';
import type { AppStorage } from '../../types/storage';

const RECORD_KEY_PREFIX = 'facelet/project/';
const INDEX_KEY = 'facelet/index';

const indexSchema = z.array(z.string());

function getRecordKey(projectId: string): string {
  return RECORD_KEY_PREFIX + projectId;
}

/** Returns null if `json` is missing, malformed or does not match `schema`. */
function parseJson<Value>(json: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

/** Returns the id of every stored record, including unreadable ones. */
export async function listProjectIds(storage: AppStorage): Promise<string[]> {
  return (await storage.listKeys())
    .filter((key) => key.startsWith(RECORD_KEY_PREFIX))
    .map((key) => key.slice(RECORD_KEY_PREFIX.length));
}

/** Returns the records of `projectIds`, omitting missing, corrupt and newer ones. */
export async function readRecords(
  storage: AppStorage,
  projectIds: readonly string[],
): Promise<ProjectRecord[]> {
  // AsyncStorage rejects an empty key list.
  if (projectIds.length === 0) return [];
  const values = await storage.readValues(projectIds.map(getRecordKey));
  return values.flatMap((json, index) => {
    const record = parseJson(json, projectRecordSchema);
    return record?.project.id === projectIds[index] ? [record] : [];
  });
}

/** Rejects without writing if `record` could not be read back. */
export async function writeRecord(storage: AppStorage, record: ProjectRecord): Promise<void> {
  const json = JSON.stringify(projectRecordSchema.parse(record));
  await storage.writeValue(getRecordKey(record.project.id), json);
}

export function removeRecord(storage: AppStorage, projectId: string): Promise<void> {
  return storage.removeValue(getRecordKey(projectId));
}

/** Returns project ids in grid order; empty if the index is missing or corrupt. */
export async function readIndex(storage: AppStorage): Promise<string[]> {
  const [json] = await storage.readValues([INDEX_KEY]);
  return parseJson(json, indexSchema) ?? [];
}

export function writeIndex(storage: AppStorage, projectIds: readonly string[]): Promise<void> {
  return storage.writeValue(INDEX_KEY, JSON.stringify(projectIds));
}
