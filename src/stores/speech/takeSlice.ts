import { logRejection } from '../../services/common/logger';
import { retryAfterRestart } from '../../services/mediaWorker/jobFailures';
import { createClipWrite, createNumberedLabel } from '../../services/speech/speechClips';
import type { SavedClip, Speech } from '../../types/speech';
import { commitClips, saveClip } from './librarySlice';
import type { SpeechState, SpeechStore, SpeechStoreOptions, TakeSlice } from './speechState';

export function getReviewedTake({ take, clips }: SpeechState): SavedClip | undefined {
  if (take.status !== 'review') return undefined;
  return clips.find((clip): clip is SavedClip => clip.id === take.clipId);
}

export function createTakeSlice(store: SpeechStore, options: SpeechStoreOptions): TakeSlice {
  const { getState, setState } = store;

  /** Replaces the raw audio of `clip` with normalised, compressed audio and its mouth shapes. */
  async function refineTake(clip: SavedClip, speech: Speech): Promise<void> {
    const { audio, visemes } = await retryAfterRestart(() =>
      options.services.mediaWorker.analyzeTake({ audio: speech.audio.data }),
    );
    const { source, label, voiceId } = clip;
    const fields = { source, label, voiceId };
    const write = createClipWrite(options.projectId, { ...speech, audio, visemes }, fields);
    const refinedClip = { ...write.clip, id: clip.id };
    await commitClips(
      options,
      (clips) => clips.map((other) => (other.id === clip.id ? refinedClip : other)),
      write.files,
    );
  }

  return {
    take: { status: 'idle' },

    async saveTake(speech) {
      setState({ take: { status: 'saving' } });
      const label = createNumberedLabel('Take', getState().clips);
      // The raw take is written first: the worker may be gone, or unreachable in the background.
      const clip = await saveClip(store, options, speech, { source: 'take', label, voiceId: null });
      if (clip && !clip.isSilent) await logRejection('refineTake', refineTake(clip, speech));
      setState({
        take: clip ? { status: 'review', clipId: clip.id } : { status: 'unsaved', speech },
      });
      return getReviewedTake(getState()) ?? null;
    },

    toggleTake(clip) {
      const { take, playback, stopPlayback, playClip } = getState();
      if (take.status === 'saving' || take.status === 'unsaved') return;
      if (playback.status !== 'idle' && playback.clipId === clip.id) return stopPlayback();
      setState({ take: { status: 'review', clipId: clip.id }, lastPlayedClipId: clip.id });
      void playClip(clip);
    },

    closeTake() {
      getState().stopPlayback();
      setState({ take: { status: 'idle' } });
    },

    async deleteTake(clipId) {
      await getState().deleteClip(clipId);
      if (!getReviewedTake(getState())) getState().closeTake();
    },
  };
}
