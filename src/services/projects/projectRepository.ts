import { z } from 'zod';
import { migrateRecord, type RecordOutcome } from '../../core/projects/migrateRecord';
import { projectRecordSchema, type ProjectRecord } from '../../types/project';
import type { AppStorage } from '../../types/storage';
import { logError } from '../common/logger';

const RECORD_KEY_PREFIX = 'facelet/project/';
const INDEX_KEY = 'facelet/index';

const indexSchema = z.array(z.string());

function getRecordKey(projectId: string): string {
  return RECORD_KEY_PREFIX + projectId;
}

/** Returns the id of every stored record, including unreadable ones. */
export async function listProjectIds(storage: AppStorage): Promise<string[]> {
  return (await storage.listKeys())
    .filter((key) => key.startsWith(RECORD_KEY_PREFIX))
    .map((key) => key.slice(RECORD_KEY_PREFIX.length));
}

/** Returns one outcome per entry of `projectIds`. */
export async function readRecords(
  storage: AppStorage,
  projectIds: readonly string[],
): Promise<RecordOutcome[]> {
  // AsyncStorage rejects an empty key list.
  if (projectIds.length === 0) return [];
  const values = await storage.readValues(projectIds.map(getRecordKey));
  return values.map((json, index) => migrateRecord(projectIds[index], json ?? ''));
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
  try {
    return indexSchema.parse(JSON.parse(json ?? '[]'));
  } catch (error) {
    logError('readIndex', error);
    return [];
  }
}

export function writeIndex(storage: AppStorage, projectIds: readonly string[]): Promise<void> {
  return storage.writeValue(INDEX_KEY, JSON.stringify(projectIds));
}
