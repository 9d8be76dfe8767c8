import { createStore, type StoreApi } from 'zustand';
import { createSpeechTrack } from '../core/speech/speechTrack';
import { readPlayableAudio } from '../services/speech/speechAudio';
import type { SpeechTrack } from '../types/animation';
import type { Services } from '../types/services';
import type { AudioPlayback, SpeechClip } from '../types/speech';

export interface SpeechPlayback {
  /** The clip that is loading or playing. */
  activeClipId: string | null;
  /** Replaces the active clip; of overlapping requests, the latest wins. Never rejects. */
  playClip(clip: SpeechClip): Promise<void>;
  stop(): void;
  getPositionMs(): number;
}

export interface SpeechPlaybackListeners {
  onStart(track: SpeechTrack): void;
  /** Follows every `onStart`, whether the audio finished, was interrupted or was stopped. */
  onEnd(): void;
  onError(): void;
}

export function createSpeechPlaybackStore(
  services: Pick<Services, 'assetReader' | 'storage' | 'mediaWorker' | 'playAudio'>,
  listeners: SpeechPlaybackListeners,
): StoreApi<SpeechPlayback> {
  let playback: AudioPlayback | null = null;
  let latestRequestId = 0;

  return createStore<SpeechPlayback>()((set, get) => ({
    activeClipId: null,

    async playClip(clip) {
      get().stop();
      const requestId = latestRequestId;
      const handleEnd = (hasFailed: boolean): void => {
        if (requestId !== latestRequestId) return;
        get().stop();
        if (hasFailed) listeners.onError();
      };
      set({ activeClipId: clip.id });
      try {
        const audio = await readPlayableAudio(services, clip);
        if (requestId !== latestRequestId) return;
        const newPlayback = await services.playAudio(audio, handleEnd);
        if (requestId !== latestRequestId) return newPlayback.stop();
        playback = newPlayback;
      } catch {
        return handleEnd(true);
      }
      listeners.onStart(createSpeechTrack(clip));
    },

    stop() {
      latestRequestId += 1;
      if (get().activeClipId !== null) set({ activeClipId: null });
      if (!playback) return;
      playback.stop();
      playback = null;
      listeners.onEnd();
    },

    getPositionMs: () => playback?.getPositionMs() ?? 0,
  }));
}
