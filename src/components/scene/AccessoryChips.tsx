import type { ReactElement } from 'react';
import { GLASSES_IDS, HAT_IDS } from '../../constants/accessories';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { ACCESSORY_LABELS } from '../../data/accessoryLabels';
import type { Project } from '../../types/project';
import { Chip } from '../common/Chip';

/** The Glasses tray. A head wears one pair of frames and one hat; a second tap removes either. */
export function AccessoryChips({ project }: { project: Project }): ReactElement {
  const updateProject = useProjectStore((state) => state.updateProject);
  const wornGlassesId = project.glassesOn ? project.glassesId : null;
  const options = [
    ...GLASSES_IDS.map((id) => ({
      id,
      changes: { glassesId: id, glassesOn: id !== wornGlassesId },
    })),
    ...HAT_IDS.map((id) => ({ id, changes: { hatId: id === project.hatId ? null : id } })),
  ];
  return (
    <>
      {options.map(({ id, changes }) => (
        <Chip
          key={id}
          role="checkbox"
          label={ACCESSORY_LABELS[id]}
          isSelected={id === wornGlassesId || id === project.hatId}
          onPress={() => void updateProject(project.id, changes)}
        />
      ))}
    </>
  );
}
