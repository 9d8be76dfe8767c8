import type { ExportFailure, ExportFormat } from '../types/export';

export const EXPORT_FORMAT_TEXT: Record<ExportFormat, { label: string; summary: string }> = {
  mp4: { label: 'Video', summary: '720×720 video with sound' },
  gif: { label: 'GIF', summary: '480×480 loop without sound' },
  png: { label: 'Picture', summary: '1024×1024 picture (PNG)' },
  glb: { label: '3D file', summary: 'GLB with expressions, for 3D apps and games' },
};

export const EXPORT_FAILURE_MESSAGES: Record<ExportFailure, string> = {
  cancelled: 'Export cancelled.',
  backgrounded: 'The export was cancelled because you left Facelet. Keep it open while it renders.',
  permissionDenied: 'Facelet is not allowed to save to your photo library.',
  storageFull: 'Could not export. Your phone may be out of space.',
  libraryFailed: 'Could not save to your photo library. Your phone may be out of space.',
  renderFailed: 'The export stopped before it finished. Try again.',
};

export const SHARE_FAILED_MESSAGE = 'Could not share this file. Try again.';
