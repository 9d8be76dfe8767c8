import type { ComponentProps, ReactElement } from 'react';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import type { HeadScene } from '../../rendering/headScene';
import type { Project } from '../../types/project';
import { RatioSlider } from '../common/RatioSlider';

interface AppearanceSliderProps extends Pick<
  ComponentProps<typeof RatioSlider>,
  'label' | 'endLabels' | 'disabled'
> {
  field: 'funnyFaceStrength' | 'switchBlend';
  project: Project;
  head: HeadScene | null;
  onMove?: () => void;
}

/** Applies `field` to `head` during a drag, and saves it when the drag ends. */
export function AppearanceSlider({
  field,
  project,
  head,
  onMove,
  ...sliderProps
}: AppearanceSliderProps): ReactElement {
  const updateProject = useProjectStore((state) => state.updateProject);
  return (
    <RatioSlider
      {...sliderProps}
      value={project[field]}
      onPreview={(value) => {
        onMove?.();
        head?.appearanceStore.setState({ [field]: value });
      }}
      onCommit={(value) => void updateProject(project.id, { [field]: value })}
    />
  );
}
