import { z } from 'zod';
import { projectRecordSchema, SCHEMA_VERSION, type ProjectRecord } from '../../types/project';
import type { FileWrite } from '../../types/storage';
import { migrateFormat1 } from './migrateFormat1';

/** Converts a record to the next format. Throws if it does not have the format that it claims. */
type Migration = (record: unknown) => { record: unknown; files: FileWrite[] };

/** The entry at index `i` converts format `i + 1`. */
const MIGRATIONS: readonly Migration[] = [migrateFormat1];

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

export type RecordOutcome =
  | { status: 'current'; record: ProjectRecord }
  /** `record` refers to `files`, which hold bulk data that the older format had inline. */
  | { status: 'migrated'; record: ProjectRecord; files: FileWrite[] }
  | { status: 'newer' }
  | { status: 'corrupt'; cause: unknown };

/** Parses the JSON stored for `projectId` in any format up to `SCHEMA_VERSION`. */
export function migrateRecord(projectId: string, json: string): RecordOutcome {
  try {
    let value: unknown = JSON.parse(json);
    const { schemaVersion } = versionSchema.parse(value);
    if (schemaVersion > SCHEMA_VERSION) return { status: 'newer' };

    const files: FileWrite[] = [];
    for (const migrateFormat of MIGRATIONS.slice(schemaVersion - 1)) {
      const result = migrateFormat(value);
      value = result.record;
      files.push(...result.files);
    }
    const record = projectRecordSchema.parse(value);
    if (record.project.id !== projectId) {
      throw new RangeError(`Record has project.id=${record.project.id}, expected ${projectId}`);
    }
    return schemaVersion === SCHEMA_VERSION
      ? { status: 'current', record }
      : { status: 'migrated', record, files };
  } catch (cause) {
    return { status: 'corrupt', cause };
  }
}
