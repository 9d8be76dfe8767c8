import { z } from 'zod';
import { EXPRESSION_IDS } from './animation';
import type { Base64 } from './binary';
import { visemeSchema } from './viseme';

export const storedSpeechClipSchema = z.object({
  id: z.string(),
  source: z.enum(['bundled', 'typed', 'recorded']),
  label: z.string(),
  /** The asset name of an MP3 file if `source` is `bundled`, else the storage path of a WAV file. */
  audioFile: z.string(),
  durationMs: z.int(),
  visemes: z.array(visemeSchema),
  /** Applied during playback and export; it changes neither `audioFile` nor the timing. */
  effect: z.enum(['normal', 'high', 'deep']),
  /** The expression that the upper face holds during the clip. */
  mood: z.enum(EXPRESSION_IDS).nullable(),
});

export type SpeechClip = z.infer<typeof storedSpeechClipSchema>;
export type VoiceEffect = SpeechClip['effect'];
export type SpeechStyle = Pick<SpeechClip, 'effect' | 'mood'>;
export type VoiceId = 'slt' | 'rms' | 'awb';

export interface EncodedAudio {
  data: Base64;
  format: 'mp3' | 'wav';
}

/** A clip's audio file and the effect that has yet to be applied to it. */
export interface SpeechAudio extends EncodedAudio {
  effect: VoiceEffect;
}

/** Trimmed, loudness-normalised speech. */
export interface GeneratedSpeech extends Pick<SpeechClip, 'durationMs' | 'visemes'> {
  /** A 16-bit mono WAV file. */
  audio: Base64;
  /** Position of the first sample of `audio` in the untrimmed input. */
  trimStartMs: number;
}

export type SpeechRejection = 'empty' | 'notEnglish' | 'tooLong' | 'silent';

export type SpeechResult = { speech: GeneratedSpeech } | { rejection: SpeechRejection };

export type SpeechEngine = 'synthesis' | 'analysis';

export interface SpeechJobs {
  /** Loads an engine ahead of its first job. */
  prepareSpeechEngine(request: { engine: SpeechEngine }): Promise<void>;
  /** `text` is the user's unmodified input. */
  synthesizeSpeech(request: { text: string; voiceId: VoiceId }): Promise<SpeechResult>;
  /** `audio` is any file that Web Audio decodes; the result is truncated to `maxDurationMs`. */
  analyzeSpeech(request: { audio: Base64; maxDurationMs: number }): Promise<SpeechResult>;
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
