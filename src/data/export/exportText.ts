import type { OutputFormat } from '../../types/clip';
import type { ExportFailure, ExportFormat, StillPoseId } from '../../types/export';
import { EXPRESSION_LABELS } from '../expressionLabels';
import { REACTIONS } from '../reactions';

export const FORMAT_LABELS: Record<ExportFormat | 'stickers', string> = {
  mp4: 'Video',
  gif: 'GIF',
  png: 'Picture',
  stickers: 'Stickers',
  glb: '3D file',
};

/** The poses offered for a picture. */
export const POSE_LABELS: Partial<Record<StillPoseId, string>> = {
  neutral: 'Neutral',
  ...EXPRESSION_LABELS,
  wink: 'Wink',
  laugh: REACTIONS.laugh.label,
  kiss: REACTIONS.kiss.label,
  tongueOut: REACTIONS.tongueOut.label,
  eyeRoll: REACTIONS.eyeRoll.label,
};

export const EXPORT_FAILURE_MESSAGES: Record<ExportFailure, string> = {
  cancelled: 'Export cancelled.',
  backgrounded: 'The export was cancelled because you left Facelet. Keep it open while it renders.',
  permissionDenied: 'Facelet is not allowed to save to your photo library.',
  storageFull: 'Could not export. Your phone may be out of space.',
  libraryFailed: 'Could not save to your photo library. Your phone may be out of space.',
  renderFailed: 'The export stopped before it finished. Try again.',
  shareFailed: 'Could not share this file. Try again.',
};

export function describeFile(
  format: ExportFormat,
  { width, height }: OutputFormat,
  hasSound: boolean,
): string {
  return {
    mp4: `${width}×${height} video ${hasSound ? 'with' : 'without'} sound`,
    gif: `${width}×${height} loop without sound`,
    png: `${width}×${height} picture (PNG)`,
    glb: 'GLB with expressions, for 3D apps and games',
  }[format];
}
