import type { SpeechClip, SpeechRejection, VoiceEffect, VoiceId } from '../types/speech';
import { EXPRESSION_LABELS } from './expressionLabels';

export const VOICE_LABELS: Record<VoiceId, string> = { female: 'Female', male: 'Male' };

export const EFFECT_LABELS: Record<VoiceEffect, string> = {
  normal: 'Normal',
  high: 'High',
  deep: 'Deep',
};

/** Text without spaces is one word, which can be too long for a message. */
const MAX_QUOTED_WORD_LENGTH = 20;

const REJECTION_MESSAGES = {
  empty: 'Type a few words first.',
  tooLong: 'This is too long for a 15 second video. Use fewer words.',
  silent: 'No voice was heard. Try again closer to the microphone.',
};

export function describeRejection(rejection: SpeechRejection): string {
  if (rejection.reason !== 'unspeakable') return REJECTION_MESSAGES[rejection.reason];
  const characters = [...rejection.word];
  const word = characters.slice(0, MAX_QUOTED_WORD_LENGTH).join('');
  const ellipsis = characters.length > MAX_QUOTED_WORD_LENGTH ? '…' : '';
  return `This voice cannot say “${word}${ellipsis}”. Spell it in English letters, or record it.`;
}

/** Returns the duration of `clip`, and its voice, effect and mood where it has them. */
export function describeClip({ durationMs, voiceId, effect, mood, isSilent }: SpeechClip): string {
  return [
    `${(durationMs / 1000).toFixed(1)} s`,
    isSilent && 'No sound',
    voiceId && VOICE_LABELS[voiceId],
    effect !== 'normal' && EFFECT_LABELS[effect],
    mood && EXPRESSION_LABELS[mood],
  ]
    .filter(Boolean)
    .join(' · ');
}
