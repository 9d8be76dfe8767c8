import { loadHeadScene, type HeadScene } from './headScene';
import type { PersonSource } from './person';
import { loadCharacterScene } from './relief/characterScene';
import { loadReliefScene } from './relief/reliefScene';

/** Loads the scene that `appearance.viewMode` selects. Only a person in 3D can morph into `friend`. */
export function loadPortraitScene(
  { loader, appearance }: PersonSource,
  isCharacter = false,
  friend?: PersonSource,
): Promise<HeadScene> {
  if (appearance.viewMode === 'photo') return loadReliefScene(loader, appearance);
  return isCharacter
    ? loadCharacterScene(loader, appearance)
    : loadHeadScene(loader, appearance, friend);
}
