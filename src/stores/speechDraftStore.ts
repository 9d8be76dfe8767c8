import { createStore } from 'zustand';
import type { SpeechStyle, VoiceId } from '../types/speech';

/** The state of one project's Speech sheet. It lasts until the app's process ends. */
export interface SpeechDraft extends SpeechStyle {
  segment: 'phrases' | 'type' | 'record';
  text: string;
  voiceId: VoiceId;
  lastPlayedClipId: string | null;
  /** The clip that a change of effect or mood restyles and replays. */
  selectedClipId: string | null;
}

type SpeechDrafts = Partial<Record<string, SpeechDraft>>;

const INITIAL_DRAFT: SpeechDraft = {
  segment: 'phrases',
  text: '',
  voiceId: 'slt',
  effect: 'normal',
  mood: null,
  lastPlayedClipId: null,
  selectedClipId: null,
};

/** Keyed by project id. */
export const speechDraftStore = createStore<SpeechDrafts>()(() => ({}));

export function getSpeechDraft(projectId: string): SpeechDraft {
  return speechDraftStore.getState()[projectId] ?? INITIAL_DRAFT;
}

export function updateSpeechDraft(projectId: string, changes: Partial<SpeechDraft>): void {
  speechDraftStore.setState({ [projectId]: { ...getSpeechDraft(projectId), ...changes } });
}
