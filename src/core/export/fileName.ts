import type { ExportFormat } from '../../types/export';

/**
 * Returns a name such as `Facelet-Face-1.mp4`. It keeps only ASCII letters and digits, because
 * Android derives the MIME type only from a name of URL-safe characters.
 */
export function createExportFileName(projectName: string, format: ExportFormat): string {
  const unaccentedName = projectName.normalize('NFKD').replace(/[\u0300-\u036f'’]/g, '');
  return `${['Facelet', ...(unaccentedName.match(/[a-z0-9]+/gi) ?? [])].join('-')}.${format}`;
}
