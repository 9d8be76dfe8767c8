import { useProjectStoreApi } from '../../contexts/ProjectStoreContext';
import {
  deleteSpeechClip,
  restyleSpeechClip,
  saveSpeechClip,
  type NewSpeechClip,
} from '../../services/speech/speechClips';
import { getSpeechDraft, updateSpeechDraft } from '../../stores/speechDraftStore';
import type { SpeechPlayback } from '../../stores/speechPlaybackStore';
import type { SpeechClip, SpeechStyle } from '../../types/speech';
import { useSpeechClips } from './useSpeechClips';
import { useSpeechDraft } from './useSpeechDraft';

/** A tap on the active clip before this position is the second half of a double tap. */
const MIN_STOP_POSITION_MS = 400;

export interface SpeechLibrary {
  projectId: string;
  activeClipId: string | null;
  selectedClipId: string | null;
  listClips(source: SpeechClip['source']): SpeechClip[];
  /** Selects `clip`, adopts its effect and mood, and plays it. */
  playClip(clip: SpeechClip): void;
  toggleClip(clip: SpeechClip): void;
  /** Stops playback and clears the selection. */
  deselectClip(): void;
  /** Saves with the selected effect and mood; resolves to null if the write failed. */
  saveClip(clip: NewSpeechClip): Promise<SpeechClip | null>;
  deleteClip(clip: SpeechClip): void;
  /** Applies to new clips, to phrases and to the selected clip, which replays. */
  changeStyle(style: Partial<SpeechStyle>): void;
}

/** The clips of one project and the Speech sheet's operations on them. */
export function useSpeechLibrary(projectId: string, playback: SpeechPlayback): SpeechLibrary {
  const projectStore = useProjectStoreApi();
  const { clips } = useSpeechClips(projectId);
  const selectedClipId = useSpeechDraft(projectId, 'selectedClipId');
  const { activeClipId } = playback;

  const playClip = (clip: SpeechClip): void => {
    const { id, effect, mood } = clip;
    updateSpeechDraft(projectId, { selectedClipId: id, lastPlayedClipId: id, effect, mood });
    void playback.playClip(clip);
  };

  return {
    projectId,
    activeClipId,
    selectedClipId,
    listClips: (source) => clips.filter((clip) => clip.source === source),
    playClip,

    toggleClip(clip) {
      if (clip.id !== activeClipId) playClip(clip);
      else if (playback.getPositionMs() >= MIN_STOP_POSITION_MS) playback.stop();
    },

    deselectClip() {
      playback.stop();
      updateSpeechDraft(projectId, { selectedClipId: null });
    },

    saveClip(clip) {
      const { effect, mood } = getSpeechDraft(projectId);
      return saveSpeechClip(projectStore.getState(), projectId, { ...clip, effect, mood });
    },

    deleteClip({ id }) {
      if (id === activeClipId) playback.stop();
      void deleteSpeechClip(projectStore.getState(), projectId, id);
    },

    changeStyle(style) {
      updateSpeechDraft(projectId, style);
      const clip = clips.find(({ id }) => id === selectedClipId);
      if (!clip) return;
      if (clip.source !== 'bundled') {
        void restyleSpeechClip(projectStore.getState(), projectId, clip.id, style);
      }
      playClip({ ...clip, ...style });
    },
  };
}
