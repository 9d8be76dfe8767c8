import { useStore } from 'zustand';
import { getSpeechDraft, speechDraftStore, type SpeechDraft } from '../../stores/speechDraftStore';

export function useSpeechDraft<Field extends keyof SpeechDraft>(
  projectId: string,
  field: Field,
): SpeechDraft[Field] {
  return useStore(speechDraftStore, () => getSpeechDraft(projectId)[field]);
}
