import { DEFAULT_VOICE_ID } from '../../constants/speech';
import { getBundledClip, SPEECH_PHRASES } from '../../data/speechPhrases';
import { logRejection } from '../../services/common/logger';
import { createClipWrite, type NewClipFields } from '../../services/speech/speechClips';
import type { SavedClip, Speech, SpeechClip, SpeechStyle } from '../../types/speech';
import type { FileWrite } from '../../types/storage';
import type { LibrarySlice, SpeechState, SpeechStore, SpeechStoreOptions } from './speechState';

const NO_SELECTION: LibrarySlice['selection'] = { kind: 'next', style: {} };

export function getSelectedClip({ selection, clips }: SpeechState): SpeechClip | undefined {
  return selection.kind === 'clip' ? clips.find(({ id }) => id === selection.clipId) : undefined;
}

/** Returns the effect and mood that the user has chosen for the next clip. */
export function getNextStyle({ selection }: SpeechState): Partial<SpeechStyle> {
  return selection.kind === 'next' ? selection.style : {};
}

/** Returns the fields of the state that are derived from the project's record. */
export function readProjectFields(
  { projectStore, projectId }: SpeechStoreOptions,
  phraseStyles: LibrarySlice['phraseStyles'],
): Pick<LibrarySlice, 'voiceId' | 'clips'> {
  const record = projectStore.getState().records[projectId];
  const voiceId = record?.project.voiceId ?? DEFAULT_VOICE_ID;
  const phrases = SPEECH_PHRASES.map(({ id }) => ({
    ...getBundledClip(id, voiceId),
    ...phraseStyles[id],
  }));
  return { voiceId, clips: [...(record?.speechClips ?? []), ...phrases] };
}

/** Resolves to false if the write has failed, which the project store has then reported. */
export function commitClips(
  { projectStore, projectId }: SpeechStoreOptions,
  updateClips: (clips: SavedClip[]) => SavedClip[],
  files?: FileWrite[],
): Promise<boolean> {
  return projectStore
    .getState()
    .commitRecord(
      projectId,
      (record) => ({ ...record, speechClips: updateClips(record.speechClips) }),
      { files },
    );
}

/** Saves a clip, and plays it if its segment is still shown. Resolves to null after a failed write. */
export async function saveClip(
  store: SpeechStore,
  options: SpeechStoreOptions,
  speech: Speech,
  { replacedClipId, ...fields }: NewClipFields & { replacedClipId?: string },
): Promise<SavedClip | null> {
  const { clip, files } = createClipWrite(options.projectId, speech, fields);
  const isSaved = await commitClips(
    options,
    (clips) => [clip, ...clips.filter(({ id }) => id !== replacedClipId && id !== clip.id)],
    files,
  );
  if (!isSaved) return null;
  const { isSheetActive, segment, toggleClip } = store.getState();
  store.setState({ selection: NO_SELECTION, lastPlayedClipId: clip.id });
  if (isSheetActive && segment === (clip.source === 'typed' ? 'type' : 'record')) toggleClip(clip);
  return clip;
}

export function createLibrarySlice(
  { getState, setState }: SpeechStore,
  options: SpeechStoreOptions,
): LibrarySlice {
  const { projectId, projectStore, services } = options;

  /** Loads the voice while the user types, and the recogniser while the user records. */
  function prepareEngine(): void {
    const { isSheetActive, segment, voiceId } = getState();
    if (!isSheetActive || segment === 'phrases') return;
    const engine = segment === 'type' ? voiceId : 'recognizer';
    // The first job repeats a failed load and reports the failure.
    void logRejection('prepareSpeechEngine', services.mediaWorker.prepareSpeechEngine({ engine }));
  }

  function restyleClip({ id, source }: SpeechClip, style: Partial<SpeechStyle>): void {
    if (source !== 'bundled') {
      void commitClips(options, (clips) =>
        clips.map((clip) => (clip.id === id ? { ...clip, ...style } : clip)),
      );
      return;
    }
    const previousStyles = getState().phraseStyles;
    const phraseStyles = { ...previousStyles, [id]: { ...previousStyles[id], ...style } };
    setState({ phraseStyles, ...readProjectFields(options, phraseStyles) });
  }

  return {
    isSheetActive: false,
    segment: 'phrases',
    selection: NO_SELECTION,
    phraseStyles: {},
    lastPlayedClipId: null,
    ...readProjectFields(options, {}),

    setSheetActive(isSheetActive) {
      setState({ isSheetActive });
      prepareEngine();
    },

    setSegment(segment) {
      setState({ segment, selection: { kind: 'next', style: getNextStyle(getState()) } });
      prepareEngine();
    },

    toggleClip(clip) {
      const { playback, stopPlayback, playClip } = getState();
      if (playback.status !== 'idle' && playback.clipId === clip.id) return stopPlayback();
      const style = clip.source === 'bundled' ? getNextStyle(getState()) : {};
      if (clip.source === 'bundled') restyleClip(clip, style);
      setState({ selection: { kind: 'clip', clipId: clip.id }, lastPlayedClipId: clip.id });
      void playClip({ ...clip, ...style });
    },

    changeStyle(style, clip = getSelectedClip(getState())) {
      if (!clip)
        return setState({
          selection: { kind: 'next', style: { ...getNextStyle(getState()), ...style } },
        });
      restyleClip(clip, style);
      void getState().playClip({ ...clip, ...style });
    },

    changeVoice(voiceId) {
      const { synthesis, cancelSynthesis, sayText, playClip, edit } = getState();
      cancelSynthesis();
      void projectStore.getState().updateProject(projectId, { voiceId });
      const clip = getSelectedClip(getState());
      if (clip?.source === 'bundled') return void playClip(clip);
      if (clip?.source === 'typed') {
        setState({ selection: { kind: 'next', style: { effect: clip.effect, mood: clip.mood } } });
        if (!edit) return void sayText(clip.label);
      }
      if (synthesis.status === 'running') void sayText(synthesis.text);
      else prepareEngine();
    },

    async deleteClip(clipId) {
      const { stopPlayback, recording, resetRecording } = getState();
      stopPlayback();
      // Accepting a retake that has been deleted would remove the only remaining clip.
      if (recording.status === 'retaken') resetRecording();
      await commitClips(options, (clips) => clips.filter(({ id }) => id !== clipId));
    },
  };
}
