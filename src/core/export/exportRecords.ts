import type { ExportRecord } from '../../types/export';
import type { ProjectRecord } from '../../types/project';

const MAX_RECORD_COUNT = 3;

/** Adds or replaces `exportRecord`. An older record is kept while it refers to a shared file. */
export function putExportRecord(record: ProjectRecord, exportRecord: ExportRecord): ProjectRecord {
  const exports = [
    ...record.exports.filter(({ id }) => id !== exportRecord.id),
    exportRecord,
  ].filter(
    ({ filePath }, index, { length }) => filePath !== null || index >= length - MAX_RECORD_COUNT,
  );
  return { ...record, exports };
}
