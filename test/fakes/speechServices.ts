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
