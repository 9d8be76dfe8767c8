import { z } from 'zod';
import type { FileWrite } from '../../types/storage';
import { encodeTimingFile } from '../speech/timingFile';

/** Visemes are validated when their clip is loaded, so that a bad one affects only that clip. */
const format1ClipsSchema = z.array(z.looseObject({ audioFile: z.string() }));

/** Moves each clip's visemes to a file beside its audio. */
export function migrateFormat1Clips(value: unknown): {
  speechClips: unknown[];
  timingFiles: FileWrite[];
} {
  const timingFiles: FileWrite[] = [];
  const speechClips = format1ClipsSchema.parse(value).map(({ visemes, ...clip }) => {
    const timingFile = `${clip.audioFile}.json`;
    timingFiles.push({ path: timingFile, data: encodeTimingFile({ visemes, words: [] }) });
    return { ...clip, voiceId: null, isSilent: false, timingFile };
  });
  return { speechClips, timingFiles };
}
