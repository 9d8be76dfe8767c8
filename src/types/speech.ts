import { z } from 'zod';
import { EXPRESSION_IDS } from './animation';
import type { Base64 } from './binary';
import { poseFrameSchema } from './poseFrame';
import { visemeSchema } from './viseme';

export const VOICE_IDS = ['female', 'male'] as const;

/** `text` is as the user typed it, with its punctuation and any emoji that follows it. */
const timedWordSchema = z.object({ text: z.string(), startMs: z.int(), endMs: z.int() });

/** The content of a clip's `timingFile`. `words` is empty where their times are unknown. */
export const speechTimingSchema = z.object({
  visemes: z.array(visemeSchema),
  words: z.array(timedWordSchema),
  /** Only a take has them. */
  poseFrames: z.array(poseFrameSchema).min(1).optional(),
});

/** An invalid field affects only its clip: an empty file name fails when the clip is loaded. */
export const storedSpeechClipSchema = z.object({
  id: z.string(),
  source: z.enum(['typed', 'recorded', 'take']).catch('recorded'),
  /** The whole text of a typed clip, or the name of a recording or a take. */
  label: z.string().catch('Clip'),
  /** Null for a recording, and for a voice that the app no longer has. */
  voiceId: z.enum(VOICE_IDS).nullable().catch(null),
  /** The storage path of an M4A or WAV file. */
  audioFile: z.string().catch(''),
  timingFile: z.string().catch(''),
  durationMs: z.int().catch(0),
  /** True for a take that was recorded without the microphone. Its `audioFile` is silence. */
  isSilent: z.boolean().catch(false),
  /** Applied during playback and export; it changes neither `audioFile` nor the timing. */
  effect: z.enum(['normal', 'high', 'deep']).catch('normal'),
  /** The expression that the upper face holds during the clip. */
  mood: z.enum(EXPRESSION_IDS).nullable().catch(null),
});

export type VoiceId = (typeof VOICE_IDS)[number];
export type TimedWord = z.infer<typeof timedWordSchema>;
export type SpeechTiming = z.infer<typeof speechTimingSchema>;
export type SavedClip = z.infer<typeof storedSpeechClipSchema>;
export type VoiceEffect = SavedClip['effect'];
export type SpeechStyle = Pick<SavedClip, 'effect' | 'mood'>;

/** Its `audioFile` is the asset name of an MP3 file. */
export interface BundledClip
  extends Omit<SavedClip, 'source' | 'timingFile' | 'isSilent'>, SpeechTiming {
  source: 'bundled';
  isSilent?: false;
}

export type SpeechClip = SavedClip | BundledClip;

export interface EncodedAudio {
  data: Base64;
  format: 'm4a' | 'mp3' | 'wav';
}

/** A clip's audio file and the effect that has yet to be applied to it. */
export interface SpeechAudio extends EncodedAudio {
  effect: VoiceEffect;
}

/** All that playing or exporting a clip needs. The audio is trimmed and loudness-normalised. */
export interface Speech extends SpeechTiming, Pick<SavedClip, 'durationMs' | 'mood'> {
  audio: SpeechAudio;
  isSilent?: boolean;
}

export type SpeechRejection =
  { reason: 'empty' | 'tooLong' | 'silent' } | { reason: 'unspeakable'; word: string };

export type SpeechResult<Details = unknown> =
  ({ speech: Speech } & Details) | { rejection: SpeechRejection };

export interface SpeechJobs {
  /** Loads a voice, or the recogniser for recordings, ahead of its first job. */
  prepareSpeechEngine(request: { engine: VoiceId | 'recognizer' }): Promise<void>;
  /** `text` is the user's unmodified input. `regionCode` (ISO 3166) decides the order of dates. */
  synthesizeSpeech(request: {
    text: string;
    voiceId: VoiceId;
    regionCode: string;
  }): Promise<SpeechResult<{ spokenText: string }>>;
  /**
   * `audio` is any file that Web Audio decodes. The result starts at `trimStartMs` in it and is
   * truncated to `maxDurationMs`.
   */
  analyzeSpeech(request: {
    audio: Base64;
    maxDurationMs: number;
  }): Promise<SpeechResult<{ trimStartMs: number }>>;
  /** Like `analyzeSpeech`, but it trims nothing and accepts audio without a voice. */
  analyzeTake(request: { audio: Base64 }): Promise<Speech>;
  /** Returns a WAV file. */
  applyVoiceEffect(request: SpeechAudio): Promise<EncodedAudio>;
}

export interface AudioPlayback {
  /** Returns 0 until the audio starts. It is cheap enough to call on every frame. */
  getPositionMs(): number;
  /** Releases the player without calling `onEnd`. Further calls do nothing. */
  stop(): void;
}

export interface RecordingStatus {
  durationMs: number;
  /** Input level in dBFS. */
  levelDb: number;
  /** False after the system has interrupted the recording. */
  isRecording: boolean;
}

export interface RecordingProgress {
  durationMs: number;
  /** The input level in dBFS at each poll, oldest first. */
  levelsDb: readonly number[];
}

export interface AudioRecording {
  getStatus(): RecordingStatus;
  /** Releases the microphone and returns the recorded file, of which no copy remains on disk. */
  stop(): Promise<Base64>;
}

export interface SpeechServices {
  /** Calls `onEnd` once when the audio finishes, is interrupted by the system, or fails. */
  playAudio(audio: EncodedAudio, onEnd: (hasFailed: boolean) => void): Promise<AudioPlayback>;
  /** Prompts on first use; resolves to false after a denial. */
  requestMicrophonePermission(): Promise<boolean>;
  startRecording(): Promise<AudioRecording>;
}
