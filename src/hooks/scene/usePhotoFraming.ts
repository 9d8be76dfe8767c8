import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { DEFAULT_PHOTO_FRAMING } from '../../core/photoView/photoFraming';
import type { HeadScene } from '../../rendering/headScene';
import type { PhotoFraming } from '../../types/appearance';
import type { Project } from '../../types/project';

export interface FramingControls {
  /** Moves the picture by `x` and `y` in head space units and magnifies it by `zoom`, without saving. */
  moveFraming(change: Partial<PhotoFraming>): void;
  saveFraming(): void;
  resetFraming(): void;
}

/** Returns the actions that reframe Photo view, or null in 3D. */
export function usePhotoFraming(project: Project, head: HeadScene | null): FramingControls | null {
  const updateProject = useProjectStore((state) => state.updateProject);
  if (project.viewMode !== 'photo' || !head?.clampFraming) return null;
  const { appearanceStore, clampFraming } = head;
  return {
    moveFraming({ x = 0, y = 0, zoom = 1 }) {
      const { photoFraming: current } = appearanceStore.getState();
      const photoFraming = clampFraming({
        x: current.x - x,
        y: current.y - y,
        zoom: current.zoom * zoom,
      });
      appearanceStore.setState({ photoFraming });
    },
    saveFraming: () =>
      void updateProject(project.id, { photoFraming: appearanceStore.getState().photoFraming }),
    resetFraming: () => void updateProject(project.id, { photoFraming: DEFAULT_PHOTO_FRAMING }),
  };
}
