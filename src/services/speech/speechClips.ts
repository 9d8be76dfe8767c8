import { randomUUID } from 'expo-crypto';
import { encodeTimingFile } from '../../core/speech/timingFile';
import type { SavedClip, Speech, SpeechClip, SpeechStyle } from '../../types/speech';
import type { FileWrite } from '../../types/storage';
import { createProjectFilePath } from '../projects/projectPaths';

export type NewClipFields = Pick<SavedClip, 'source' | 'label' | 'voiceId'> & Partial<SpeechStyle>;

/** Returns a new clip of `speech` and the files to which it refers. */
export function createClipWrite(
  projectId: string,
  speech: Speech,
  fields: NewClipFields,
): { clip: SavedClip; files: FileWrite[] } {
  const { audio, durationMs, mood, isSilent = false } = speech;
  const audioFile = createProjectFilePath(projectId, `speech.${audio.format}`);
  const timingFile = `${audioFile}.json`;
  return {
    clip: {
      id: randomUUID(),
      audioFile,
      timingFile,
      durationMs,
      isSilent,
      effect: audio.effect,
      mood,
      ...fields,
    },
    files: [
      { path: audioFile, data: audio.data },
      { path: timingFile, data: encodeTimingFile(speech) },
    ],
  };
}

/** Returns `prefix` and a number that exceeds the number in every such label of `clips`. */
export function createNumberedLabel(
  prefix: 'Recording' | 'Take',
  clips: readonly SpeechClip[],
): string {
  const pattern = new RegExp(`^${prefix} (\\d{1,9})$`);
  const numbers = clips.map(({ label }) => Number(pattern.exec(label)?.[1] ?? 0));
  return `${prefix} ${Math.max(0, ...numbers) + 1}`;
}
