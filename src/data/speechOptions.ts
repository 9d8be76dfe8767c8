import type { SpeechRejection, VoiceEffect, VoiceId } from '../types/speech';

export const VOICE_OPTIONS: readonly { value: VoiceId; label: string }[] = [
  { value: 'slt', label: 'Female' },
  { value: 'rms', label: 'Male' },
  { value: 'awb', label: 'Scottish' },
];

export const EFFECT_OPTIONS: readonly { value: VoiceEffect; label: string }[] = [
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' },
  { value: 'deep', label: 'Deep' },
];

export const REJECTION_MESSAGES: Record<SpeechRejection, string> = {
  empty: 'Type a few words first.',
  notEnglish: 'These voices read English words only. Use Record for anything else.',
  tooLong: 'This is too long for a 15 second video. Use fewer words.',
  silent: 'No voice was heard. Try again closer to the microphone.',
};
