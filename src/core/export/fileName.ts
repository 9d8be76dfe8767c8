import { POSE_LABELS } from '../../data/export/exportText';
import { GREETINGS } from '../../data/export/greetings';
import type { ExportFormat, ExportOptions } from '../../types/export';
import type { SpeechClip } from '../../types/speech';

/** Returns a few words that say what an export holds. They never quote typed text. */
export function getContentLabel(options: ExportOptions, speechClip: SpeechClip | null): string {
  const { greetingId, format, picturePose, expressionIds } = options;
  if (greetingId) return GREETINGS[greetingId].label;
  if (format === 'glb') return '3D';
  if (speechClip) return speechClip.source === 'typed' ? 'Message' : speechClip.label;
  return POSE_LABELS[format === 'png' ? picturePose : expressionIds[0]] ?? 'Clip';
}

/**
 * Joins `parts` into a name such as `Facelet-Face-1-Birthday-3f9a1c07.mp4`. It keeps only ASCII letters
 * and digits, because Android derives the MIME type only from a name of URL-safe characters.
 */
export function createExportFileName(parts: readonly string[], format: ExportFormat): string {
  const unaccentedText = parts
    .join(' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '');
  return `${['Facelet', ...(unaccentedText.match(/[a-z0-9]+/gi) ?? [])].join('-')}.${format}`;
}
