import { createSpeechTrack } from '../../core/speech/speechTrack';
import { logError } from '../../services/common/logger';
import { DamagedClipError, loadSpeech } from '../../services/speech/loadSpeech';
import type { PlaybackSlice, SpeechStore, SpeechStoreOptions } from './speechState';

const PLAYBACK_FAILED_MESSAGE = 'Could not play this clip. Try again.';
const DAMAGED_CLIP_MESSAGE = 'This clip is damaged and cannot be played. You can delete it.';

export function createPlaybackSlice(
  { getState, setState }: SpeechStore,
  { services, showError }: SpeechStoreOptions,
): PlaybackSlice {
  function stopPlayback(): void {
    const { playback } = getState();
    if (playback.status === 'playing') playback.player.stop();
    if (playback.status !== 'idle') setState({ playback: { status: 'idle' } });
  }

  return {
    playback: { status: 'idle' },
    stopPlayback,

    async playClip(clip) {
      stopPlayback();
      let playback: PlaybackSlice['playback'] = { status: 'loading', clipId: clip.id };
      const isCurrent = (): boolean => getState().playback === playback;
      const endPlayback = (errorMessage: string | null): void => {
        if (!isCurrent()) return;
        stopPlayback();
        if (errorMessage) showError(errorMessage);
      };
      setState({ playback });
      try {
        const speech = await loadSpeech(services, clip);
        const audio =
          clip.effect === 'normal'
            ? speech.audio
            : await services.mediaWorker.applyVoiceEffect(speech.audio);
        if (!isCurrent()) return;
        const player = await services.playAudio(audio, (hasFailed) =>
          endPlayback(hasFailed ? PLAYBACK_FAILED_MESSAGE : null),
        );
        if (!isCurrent()) return player.stop();
        playback = { status: 'playing', clipId: clip.id, track: createSpeechTrack(speech), player };
        setState({ playback });
      } catch (error) {
        logError('playClip', error);
        endPlayback(
          error instanceof DamagedClipError ? DAMAGED_CLIP_MESSAGE : PLAYBACK_FAILED_MESSAGE,
        );
      }
    },
  };
}
