import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { showErrorToast } from '../../services/common/toast';
import {
  createSpeechPlaybackStore,
  type SpeechPlayback,
  type SpeechPlaybackListeners,
} from '../../stores/speechPlaybackStore';

/** Plays one clip at a time until unmount. The listeners of the first render stay in use. */
export function useSpeechPlayback(
  listeners: Omit<SpeechPlaybackListeners, 'onError'>,
): SpeechPlayback {
  const services = useServices();
  const [store] = useState(() =>
    createSpeechPlaybackStore(services, {
      ...listeners,
      onError: () => showErrorToast('Could not play this clip. Try again.'),
    }),
  );
  useEffect(() => store.getState().stop, [store]);
  return useStore(store);
}
