import { useEffect, useEffectEvent, useRef } from 'react';
import type { HeadScene } from '../../rendering/headScene';
import type { AnimationStore } from '../../stores/animationStore';

/** A model that is younger than this when it appears was generated for this visit to the scene. */
const MAX_MODEL_AGE_MS = 10_000;

/** Plays the greeting once when `head` first shows the model that was generated at `generatedAt`. */
export function useNewHeadGreeting(
  animationStore: AnimationStore,
  head: HeadScene | null,
  generatedAt = '',
): void {
  const greetedModelRef = useRef('');
  const handleHeadLoaded = useEffectEvent(() => {
    const isNew = Date.now() - Date.parse(generatedAt) < MAX_MODEL_AGE_MS;
    if (isNew && generatedAt !== greetedModelRef.current) animationStore.getState().playGreeting();
    greetedModelRef.current = generatedAt;
  });
  useEffect(() => {
    if (head) handleHeadLoaded();
  }, [head]);
}
