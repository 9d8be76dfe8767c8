import { useMemo } from 'react';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { SPEECH_PHRASES } from '../../data/speechPhrases';
import type { SpeechClip } from '../../types/speech';
import { useSpeechDraft } from './useSpeechDraft';

interface SpeechClips {
  /** Saved clips, newest first, then the bundled phrases with the selected effect and mood. */
  clips: readonly SpeechClip[];
  /** Null unless it names an entry of `clips`. */
  lastPlayedClipId: string | null;
}

export function useSpeechClips(projectId: string): SpeechClips {
  const savedClips = useProjectStore(({ records }) => records[projectId]?.speechClips);
  const effect = useSpeechDraft(projectId, 'effect');
  const mood = useSpeechDraft(projectId, 'mood');
  const clipId = useSpeechDraft(projectId, 'lastPlayedClipId');
  const clips = useMemo(
    () => [...(savedClips ?? []), ...SPEECH_PHRASES.map((phrase) => ({ ...phrase, effect, mood }))],
    [savedClips, effect, mood],
  );
  return { clips, lastPlayedClipId: clips.some(({ id }) => id === clipId) ? clipId : null };
}
