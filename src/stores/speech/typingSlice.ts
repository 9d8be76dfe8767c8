import { collapseWhitespace } from '../../core/speech/whitespace';
import { describeRejection } from '../../data/speechOptions';
import { logError } from '../../services/common/logger';
import { speakText } from '../../services/speech/speakText';
import { getNextStyle, getSelectedClip, saveClip } from './librarySlice';
import type { SpeechStore, SpeechStoreOptions, TypingSlice } from './speechState';

const SYNTHESIS_FAILED_MESSAGE = 'Could not read this aloud. Try again.';
const IDLE = { status: 'idle' } as const;

export function createTypingSlice(store: SpeechStore, options: SpeechStoreOptions): TypingSlice {
  const { getState, setState } = store;

  function cancelSynthesis(): void {
    const { synthesis } = getState();
    if (synthesis.status === 'running') synthesis.controller.abort();
    setState({ synthesis: IDLE });
  }

  function cancelEdit(): void {
    const { edit } = getState();
    cancelSynthesis();
    if (edit) setState({ edit: null, text: edit.draftText });
  }

  async function sayText(text = getState().text): Promise<void> {
    const state = getState();
    if (state.synthesis.status === 'running') return;
    state.stopPlayback();
    const label = collapseWhitespace(text);
    const replacedClipId = state.edit?.clipId;
    const selectedClip = getSelectedClip(state);
    const { effect, mood, voiceId } = {
      ...({ effect: 'normal', mood: null, voiceId: null } as const),
      ...getNextStyle(state),
      ...(selectedClip?.source === 'typed' &&
        (selectedClip.id === replacedClipId || selectedClip.label === label) &&
        selectedClip),
    };
    const fields = {
      source: 'typed',
      label,
      voiceId: voiceId ?? state.voiceId,
      effect,
      mood,
    } as const;
    // Saying the same again yields a new reading, which replaces its duplicate.
    const duplicateClip = state.clips.find((clip) =>
      Object.entries(fields).every(([name, value]) => clip[name as keyof typeof fields] === value),
    );

    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void =>
      setState({ synthesis: { status: 'running', text, progress, controller } });
    onProgress(0);
    try {
      const result = await speakText(options.services.mediaWorker, {
        text,
        voiceId: fields.voiceId,
        signal,
        onProgress,
      });
      if ('rejection' in result) {
        return setState({
          synthesis: { status: 'failed', message: describeRejection(result.rejection) },
        });
      }
      const clip = await saveClip(store, options, result.speech, {
        ...fields,
        replacedClipId: replacedClipId ?? duplicateClip?.id,
      });
      if (signal.aborted) return;
      if (clip && getState().text === text) cancelEdit();
      else setState({ synthesis: IDLE });
    } catch (error) {
      logError('sayText', error);
      if (!signal.aborted)
        setState({ synthesis: { status: 'failed', message: SYNTHESIS_FAILED_MESSAGE } });
    }
  }

  return {
    text: '',
    edit: null,
    synthesis: IDLE,
    sayText,
    cancelSynthesis,
    cancelEdit,

    setText(text) {
      const state = getState();
      setState({
        text,
        ...(state.synthesis.status === 'failed' && { synthesis: IDLE }),
        ...(!state.edit && { selection: { kind: 'next', style: getNextStyle(state) } }),
      });
    },

    startEdit({ id: clipId, label }) {
      cancelEdit();
      setState({
        text: label,
        edit: { clipId, draftText: getState().text },
        selection: { kind: 'clip', clipId },
      });
    },
  };
}
