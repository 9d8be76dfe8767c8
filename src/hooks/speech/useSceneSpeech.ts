import { useEffect } from 'react';
import type { AnimationStore } from '../../stores/animationStore';
import type { SpeechPlayback } from '../../stores/speechPlaybackStore';
import { useSpeechPlayback } from './useSpeechPlayback';

/** Returns a player whose clips drive the speech track. Another track or `!isVisible` stops it. */
export function useSceneSpeech(animationStore: AnimationStore, isVisible: boolean): SpeechPlayback {
  const playback = useSpeechPlayback({
    onStart: (track) => animationStore.getState().playTrack(track),
    onEnd: () => animationStore.getState().stopTrack('speech'),
  });
  const { stop, getPositionMs } = playback;

  useEffect(() => {
    animationStore.setState({ getAudioPositionMs: getPositionMs });
    return animationStore.subscribe(({ playingTrack }, previous) => {
      const hasTrackStarted = playingTrack !== null && playingTrack !== previous.playingTrack;
      if (hasTrackStarted && playingTrack.kind !== 'speech') stop();
    });
  }, [animationStore, getPositionMs, stop]);

  useEffect(() => {
    if (!isVisible) stop();
  }, [isVisible, stop]);

  return playback;
}
