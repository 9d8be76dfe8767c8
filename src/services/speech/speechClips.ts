import { randomUUID } from 'expo-crypto';
import type { ProjectState } from '../../types/projectStore';
import type { GeneratedSpeech, SpeechClip, SpeechStyle } from '../../types/speech';
import type { FileWrite } from '../../types/storage';
import { createProjectFilePath } from '../projects/projectPaths';

type ProjectWriter = Pick<ProjectState, 'commitRecord'>;

export interface NewSpeechClip extends Pick<SpeechClip, 'source' | 'label'> {
  speech: GeneratedSpeech;
  /** A clip that the same write removes. */
  replacedClipId?: string;
}

function commitClips(
  store: ProjectWriter,
  projectId: string,
  update: (clips: SpeechClip[]) => SpeechClip[],
  files?: FileWrite[],
): Promise<boolean> {
  return store.commitRecord(
    projectId,
    (record) => ({ ...record, speechClips: update(record.speechClips) }),
    { files },
  );
}

/** Resolves to null if the write failed, which the project store has then reported. */
export async function saveSpeechClip(
  store: ProjectWriter,
  projectId: string,
  { speech, replacedClipId, ...fields }: NewSpeechClip & SpeechStyle,
): Promise<SpeechClip | null> {
  const { audio, durationMs, visemes } = speech;
  const audioFile = createProjectFilePath(projectId, 'speech.wav');
  const clip = { ...fields, id: randomUUID(), audioFile, durationMs, visemes };
  const isSaved = await commitClips(
    store,
    projectId,
    (clips) => [clip, ...clips.filter(({ id }) => id !== replacedClipId && id !== clip.id)],
    [{ path: audioFile, data: audio }],
  );
  return isSaved ? clip : null;
}

export function restyleSpeechClip(
  store: ProjectWriter,
  projectId: string,
  clipId: string,
  style: Partial<SpeechStyle>,
): Promise<boolean> {
  return commitClips(store, projectId, (clips) =>
    clips.map((clip) => (clip.id === clipId ? { ...clip, ...style } : clip)),
  );
}

export function deleteSpeechClip(
  store: ProjectWriter,
  projectId: string,
  clipId: string,
): Promise<boolean> {
  return commitClips(store, projectId, (clips) => clips.filter(({ id }) => id !== clipId));
}

/** Returns "Recording N", where N exceeds the number in every such label of `clips`. */
export function createRecordingLabel(clips: readonly SpeechClip[]): string {
  const numbers = clips.map(({ label }) => Number(/^Recording (\d+)$/.exec(label)?.[1] ?? 0));
  return `Recording ${Math.max(0, ...numbers) + 1}`;
}
