import { createInitialOptions } from '../../../src/core/export/exportOptions';
import { DEFAULT_APPEARANCE } from '../../../src/core/projects/appearance';
import { SPEECH_PHRASES } from '../../../src/data/speechPhrases';
import { createDraftStore } from '../../../src/stores/export/draftStore';

export const INITIAL_OPTIONS = createInitialOptions(SPEECH_PHRASES[0]);

/** Returns the draft of the initial options after `changes`. */
export function createTestDraft(services, changes, clips = SPEECH_PHRASES) {
  const store = createDraftStore(services, INITIAL_OPTIONS);
  store.getState().changeOptions(changes);
  const project = { ...DEFAULT_APPEARANCE, voiceId: 'male' };
  return store.getState().createDraft({ ...store.getState(), project, clips });
}

/** Returns speech whose words last `wordMs` each. */
export function createTestSpeech(text, wordMs = 300) {
  const words = text
    .split(' ')
    .map((word, index) => ({ text: word, startMs: index * wordMs, endMs: (index + 1) * wordMs }));
  const audio = { data: text, format: 'wav', effect: 'normal' };
  return { audio, words, visemes: [], mood: null, durationMs: words.length * wordMs };
}
