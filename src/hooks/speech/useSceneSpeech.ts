import { useEffect } from 'react';
import { useSpeechStore } from '../../contexts/SpeechStoresContext';
import type { AnimationStore } from '../../stores/animationStore';
import type { SpeechStore } from '../../stores/speech/speechState';

/** Returns the store whose playback drives the speech track. Another track or `!isVisible` stops it. */
export function useSceneSpeech(
  projectId: string,
  animationStore: AnimationStore,
  isVisible: boolean,
): SpeechStore {
  const store = useSpeechStore(projectId);

  useEffect(() => {
    if (!isVisible) return undefined;
    const { stopPlayback } = store.getState();
    const unsubscribeFromPlayback = store.subscribe(({ playback }, previous) => {
      if (playback === previous.playback) return;
      if (previous.playback.status === 'playing') animationStore.getState().stopTrack('speech');
      if (playback.status !== 'playing') return;
      animationStore.setState({ getAudioPositionMs: playback.player.getPositionMs });
      animationStore.getState().playTrack(playback.track);
    });
    const unsubscribeFromTracks = animationStore.subscribe(({ playingTrack }, previous) => {
      const hasTrackStarted = playingTrack !== null && playingTrack !== previous.playingTrack;
      if (hasTrackStarted && playingTrack.kind !== 'speech') stopPlayback();
    });
    return () => {
      stopPlayback();
      unsubscribeFromPlayback();
      unsubscribeFromTracks();
    };
  }, [store, animationStore, isVisible]);

  return store;
}
