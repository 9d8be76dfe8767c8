import type { SpeechServices } from '../../src/types/speech';

export function createBrowserSpeechServices(): SpeechServices {
  return {};
}
