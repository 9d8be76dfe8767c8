import type { SpeechServices } from '../../types/speech';

export function createDeviceSpeechServices(): SpeechServices {
  return {};
}
