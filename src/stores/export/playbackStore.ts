import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasSound } from '../../core/export/createClip';
import { logError } from '../../services/common/logger';
import { showErrorToast } from '../../services/common/toast';
import type { Clip, Soundtrack } from '../../types/clip';
import type { Services } from '../../types/services';
import type { AudioPlayback } from '../../types/speech';

const SOUND_FAILED_MESSAGE = 'Could not play the sound. Try again.';

/** While `idle`, the preview loops without sound or shows its poster. */
type PlaybackPhase =
  | { status: 'idle' | 'playingSilently'; startTimeMs: number }
  | { status: 'loading' }
  | { status: 'playing'; playback: AudioPlayback };

interface PlaybackState {
  phase: PlaybackPhase;
  /** Plays the clip once from its start, with its sound. Never rejects. */
  startPlayback(soundtrack: Soundtrack): Promise<void>;
  /** Also restarts the silent loop. */
  stopPlayback(): void;
  /** Returns the time in `clip` to draw now, or null if it is not moving. */
  sampleTime(clip: Clip, isLooping: boolean): number | null;
}

export type PlaybackStore = StoreApi<PlaybackState>;

/** Owns the clock and the sound of the Export screen's preview. */
export function createPlaybackStore({
  mediaWorker,
  playAudio,
}: Pick<Services, 'mediaWorker' | 'playAudio'>): PlaybackStore {
  return createStore<PlaybackState>()((set, get) => ({
    phase: { status: 'idle', startTimeMs: performance.now() },

    async startPlayback(soundtrack) {
      if (!hasSound(soundtrack))
        return set({ phase: { status: 'playingSilently', startTimeMs: performance.now() } });
      const phase = { status: 'loading' } as const;
      const endPlayback = (hasFailed: boolean): void => {
        get().stopPlayback();
        if (hasFailed) showErrorToast(SOUND_FAILED_MESSAGE);
      };
      set({ phase });
      try {
        const audio = await mediaWorker.mixClipSound(soundtrack);
        if (get().phase !== phase) return;
        const playback = await playAudio(audio, endPlayback);
        if (get().phase === phase) set({ phase: { status: 'playing', playback } });
        else playback.stop();
      } catch (error) {
        logError('startPreviewPlayback', error);
        if (get().phase === phase) endPlayback(true);
      }
    },

    stopPlayback() {
      const { phase } = get();
      if (phase.status === 'playing') phase.playback.stop();
      set({ phase: { status: 'idle', startTimeMs: performance.now() } });
    },

    sampleTime({ durationMs }, isLooping) {
      const { phase } = get();
      if (phase.status === 'loading') return 0;
      if (phase.status === 'playing') return Math.min(durationMs, phase.playback.getPositionMs());
      const elapsedMs = performance.now() - phase.startTimeMs;
      if (phase.status === 'idle') return isLooping ? elapsedMs % durationMs : null;
      if (elapsedMs >= durationMs) get().stopPlayback();
      return Math.min(durationMs, elapsedMs);
    },
  }));
}
