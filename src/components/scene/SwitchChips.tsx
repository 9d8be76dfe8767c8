import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { findFriend } from '../../core/projects/appearance';
import { sortRecords } from '../../core/projects/projectRecord';
import type { HeadScene } from '../../rendering/headScene';
import type { AnimationStore } from '../../stores/animationStore';
import type { Project } from '../../types/project';
import { Chip } from '../common/Chip';
import type { SceneSheetName } from './sceneSheet';

interface SwitchChipsProps {
  project: Project;
  head: HeadScene | null;
  animationStore: AnimationStore;
  onSelectSheet: (sheetName: SceneSheetName | null) => void;
}

/** Switch's tray: Funny face, then the faces into which Switch can morph. */
export function SwitchChips({
  project,
  head,
  animationStore,
  onSelectSheet,
}: SwitchChipsProps): ReactElement {
  const records = useProjectStore((state) => state.records);
  const updateProject = useProjectStore((state) => state.updateProject);
  const selectedId = findFriend(records, project)?.project.id ?? null;
  const friends = sortRecords(Object.values(records))
    .map((record) => record.project)
    .filter(({ id }) => id !== project.id && findFriend(records, { ...project, friendId: id }));

  // Another friend replaces `head`, and the morph starts once that has loaded.
  const isMorphPendingRef = useRef(false);
  useEffect(() => {
    if (!head || !isMorphPendingRef.current) return;
    isMorphPendingRef.current = false;
    animationStore.getState().playTrack({ kind: 'switch' });
  }, [animationStore, head]);

  const handleSelect = (friendId: string | null): void => {
    onSelectSheet(friendId === null ? null : 'friend');
    if (friendId === selectedId) return animationStore.getState().playTrack({ kind: 'switch' });
    animationStore.getState().stopTrack('switch');
    isMorphPendingRef.current = true;
    void updateProject(project.id, { friendId, switchBlend: 0 });
  };

  const handleFunnyFace = (): void => {
    animationStore.getState().stopTrack('switch');
    onSelectSheet('funnyFace');
  };

  return (
    <>
      <Chip
        role="button"
        icon="emoticon-tongue-outline"
        label="Funny face"
        onPress={handleFunnyFace}
      />
      {[{ id: null, name: 'Plain head' }, ...friends].map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === selectedId}
          onPress={() => handleSelect(id)}
          style={styles.face}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ face: { maxWidth: 180 } });
