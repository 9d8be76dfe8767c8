import { createContext, use } from 'react';
import type { SpeechStore } from '../stores/speech/speechState';

export const SpeechStoresContext = createContext<((projectId: string) => SpeechStore) | null>(null);

/** Returns the project's store without subscribing to it. */
export function useSpeechStore(projectId: string): SpeechStore {
  const getSpeechStore = use(SpeechStoresContext);
  if (!getSpeechStore) throw new Error('useSpeechStore requires a SpeechStoresContext provider');
  return getSpeechStore(projectId);
}
