import { getLocales } from 'expo-localization';
import type { JobOptions, MediaWorker } from '../../types/mediaWorker';
import type { SpeechResult, VoiceId } from '../../types/speech';
import { retryAfterRestart } from '../mediaWorker/jobFailures';

interface SpeakOptions extends Pick<JobOptions, 'signal' | 'onProgress'> {
  text: string;
  voiceId: VoiceId;
}

/** Synthesises `text`, with its dates in the order of the phone's region. Nothing is stored. */
export function speakText(
  mediaWorker: MediaWorker,
  { text, voiceId, ...jobOptions }: SpeakOptions,
): Promise<SpeechResult> {
  const regionCode = getLocales()[0].regionCode || 'US';
  // Loading a voice is the page's memory peak, at which the system is most likely to terminate it.
  return retryAfterRestart(() =>
    mediaWorker.synthesizeSpeech({ text, voiceId, regionCode }, jobOptions),
  );
}
