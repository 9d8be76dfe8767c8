import { useStore } from 'zustand';
import { useSpeechStore } from '../../contexts/SpeechStoresContext';
import type { SpeechState } from '../../stores/speech/speechState';

/** `lastPlayedClipId` is null unless it names an entry of `clips`. */
export function useSpeechClips(projectId: string): Pick<SpeechState, 'clips' | 'lastPlayedClipId'> {
  const store = useSpeechStore(projectId);
  const clips = useStore(store, (state) => state.clips);
  const clipId = useStore(store, (state) => state.lastPlayedClipId);
  return { clips, lastPlayedClipId: clips.some(({ id }) => id === clipId) ? clipId : null };
}
