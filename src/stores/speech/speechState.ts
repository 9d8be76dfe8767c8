import type { StoreApi } from 'zustand';
import type { SpeechTrack } from '../../types/animation';
import type { Base64 } from '../../types/binary';
import type { ProjectStore } from '../projectState';
import type { Services } from '../../types/services';
import type {
  AudioPlayback,
  RecordingProgress,
  SavedClip,
  Speech,
  SpeechClip,
  SpeechServices,
  SpeechStyle,
  VoiceId,
} from '../../types/speech';

export interface SpeechStoreOptions {
  projectId: string;
  projectStore: ProjectStore;
  services: SpeechServices & Pick<Services, 'assetReader' | 'storage' | 'mediaWorker'>;
  /** Receives a message for the user that the sheet does not show. */
  showError(message: string): void;
}

export type SpeechSegment = 'phrases' | 'type' | 'record';

export interface LibrarySlice {
  /** True while the sheet is open on the visible screen. */
  isSheetActive: boolean;
  segment: SpeechSegment;
  /** The project's voice. */
  voiceId: VoiceId;
  /** Saved clips, newest first, then the phrases in `voiceId`. */
  clips: readonly SpeechClip[];
  /** What a change of effect or mood applies to: one clip, or the next phrase or new clip. */
  selection: { kind: 'clip'; clipId: string } | { kind: 'next'; style: Partial<SpeechStyle> };
  /** The user's changes to each phrase, by its id. */
  phraseStyles: Partial<Record<string, Partial<SpeechStyle>>>;
  /** The clip that was played or saved last. */
  lastPlayedClipId: string | null;

  setSheetActive(isSheetActive: boolean): void;
  setSegment(segment: SpeechSegment): void;
  /** Selects and plays `clip`, or stops it while it plays. */
  toggleClip(clip: SpeechClip): void;
  /** Restyles and plays `clip`, which defaults to the selection. */
  changeStyle(style: Partial<SpeechStyle>, clip?: SpeechClip): void;
  /** A selected phrase replays in the voice. A selected typed clip is said again as a new clip. */
  changeVoice(voiceId: VoiceId): void;
  deleteClip(clipId: string): Promise<void>;
}

export interface PlaybackSlice {
  playback:
    | { status: 'idle' }
    | { status: 'loading'; clipId: string }
    | { status: 'playing'; clipId: string; track: SpeechTrack; player: AudioPlayback };
  /** Of overlapping requests, the latest wins. */
  playClip(clip: SpeechClip): Promise<void>;
  stopPlayback(): void;
}

export interface TypingSlice {
  text: string;
  /** Non-null while `text` is an edit of a saved clip. `draftText` returns to the field afterwards. */
  edit: { clipId: string; draftText: string } | null;
  synthesis:
    | { status: 'idle' }
    | { status: 'running'; text: string; progress: number; controller: AbortController }
    | { status: 'failed'; message: string };
  setText(text: string): void;
  startEdit(clip: SavedClip): void;
  cancelEdit(): void;
  /** Saves and plays `text`, which defaults to that of the field. */
  sayText(text?: string): Promise<void>;
  cancelSynthesis(): void;
}

/** A recording that is not saved yet. */
export interface UnsavedRecording {
  audio: Base64;
  style: Partial<SpeechStyle>;
  /** The clip of which this is a retake. */
  previousClip: SavedClip | null;
}

export interface RecordingSlice {
  recording:
    | { status: 'idle' | 'denied' | 'starting' | 'saving' }
    | { status: 'recording'; progress: RecordingProgress }
    | { status: 'failed'; message: string }
    | { status: 'unsaved'; message: string; unsaved: UnsavedRecording }
    /** Both clips are saved until the user accepts the retake. */
    | { status: 'retaken'; clipId: string; previousClip: SavedClip };
  startRecording(previousClip?: SavedClip): Promise<void>;
  /** Stops a running recording. Resolves when it is saved, or to false if that has failed. */
  finishRecording(): Promise<boolean>;
  retrySaving(): Promise<void>;
  /** Replaces the previous clip with its retake. */
  acceptRetake(): Promise<void>;
  /** Discards an unsaved recording, or keeps both clips of a retake. */
  resetRecording(): void;
}

export interface TakeSlice {
  /** The take that Copy me has open. The camera runs only while this is idle. */
  take:
    | { status: 'idle' | 'saving' }
    | { status: 'unsaved'; speech: Speech }
    | { status: 'review'; clipId: string };
  /** Resolves to null after a failed write, which leaves the take unsaved. */
  saveTake(speech: Speech): Promise<SavedClip | null>;
  /** Opens and plays `clip`, or stops it while it plays. */
  toggleTake(clip: SpeechClip): void;
  /** Ends the review of a take, or discards an unsaved one. */
  closeTake(): void;
  deleteTake(clipId: string): Promise<void>;
}

/** No action rejects. */
export type SpeechState = LibrarySlice & PlaybackSlice & TypingSlice & RecordingSlice & TakeSlice;
export type SpeechStore = StoreApi<SpeechState>;
