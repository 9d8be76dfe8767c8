import type { SpeechServices } from '../../src/types/speech';

/** A player and a recorder that follow `Date.now`, so Jest's fake timers drive them. */
export function createFakeSpeechServices() {
  return {
    playAudio: jest.fn(async (_audio, _onEnd) => {
      const startMs = Date.now();
      return { getPositionMs: () => Date.now() - startMs, stop: jest.fn() };
    }),
    requestMicrophonePermission: jest.fn(async () => true),
    startRecording: jest.fn(async () => {
      const startMs = Date.now();
      return {
        getStatus: () => ({ durationMs: Date.now() - startMs, levelDb: -20, isRecording: true }),
        stop: async () => btoa(`durationMs=${Date.now() - startMs}`),
      };
    }),
  } satisfies SpeechServices;
}

const createSpeechResult = (data, words) => ({
  speech: {
    audio: { data, format: 'm4a', effect: 'normal' },
    durationMs: 900,
    visemes: [{ tMs: 0, shape: 'A' }],
    words,
    mood: null,
  },
});

/** Jobs whose audio is a text that names their input. */
export function createFakeSpeechJobs() {
  return {
    prepareSpeechEngine: jest.fn(async () => {}),
    synthesizeSpeech: jest.fn(async ({ text, voiceId }) =>
      createSpeechResult(btoa(voiceId), [{ text, startMs: 0, endMs: 900 }]),
    ),
    analyzeSpeech: jest.fn(async ({ audio }) => createSpeechResult(audio, [])),
    analyzeTake: jest.fn(async ({ audio }) => createSpeechResult(audio, []).speech),
    applyVoiceEffect: jest.fn(async ({ effect }) => ({ data: btoa(effect), format: 'wav' })),
  };
}
