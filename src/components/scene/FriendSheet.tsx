import type { ReactElement } from 'react';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { findFriend } from '../../core/projects/appearance';
import type { HeadScene } from '../../rendering/headScene';
import type { AnimationStore } from '../../stores/animationStore';
import type { Project } from '../../types/project';
import { Sheet } from '../common/Sheet';
import { AppearanceSlider } from './AppearanceSlider';
import type { SceneSheetProps } from './sceneSheet';

interface FriendSheetProps extends SceneSheetProps {
  project: Project;
  head: HeadScene | null;
  animationStore: AnimationStore;
}

/** Holds the face at any blend with the friend's. */
export function FriendSheet({
  project,
  head,
  animationStore,
  ...sheetProps
}: FriendSheetProps): ReactElement {
  const friendName = useProjectStore(({ records }) => findFriend(records, project)?.project.name);
  return (
    <Sheet {...sheetProps} title="Switch" isModal={false}>
      <AppearanceSlider
        field="switchBlend"
        label="Blend"
        endLabels={[project.name, friendName ?? '']}
        project={project}
        head={head}
        onMove={() => animationStore.getState().stopTrack('switch')}
      />
    </Sheet>
  );
}
