import { useNavigation } from '@react-navigation/native';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { showErrorToast } from '../../services/common/toast';
import type { ScreenProps } from '../../types/navigation';
import type { NewProject } from '../../types/projectStore';

type ProjectPreparation = Promise<{ project: NewProject; notice?: string }>;

/**
 * Returns a function that stores the prepared project and resets the stack to Projects and the
 * Feature Editor. Nothing is stored if the user leaves during the preparation. It never rejects.
 */
export function useProjectCreation(): (preparation: ProjectPreparation) => Promise<void> {
  const navigation = useNavigation<ScreenProps<'PhotoSource' | 'Crop'>['navigation']>();
  const createProject = useProjectStore((state) => state.createProject);

  return async (preparation) => {
    const prepared = await preparation.catch(() => null);
    if (!navigation.isFocused()) return;
    if (prepared === null) return showErrorToast('Could not prepare this photo. Try again.');
    const projectId = await createProject(prepared.project);
    if (projectId === null || !navigation.isFocused()) return;
    // Keeping the key preserves the mounted Projects screen.
    const projectsKey = navigation.getState().routes[0].key;
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Projects', key: projectsKey },
        { name: 'FeatureEditor', params: { projectId, notice: prepared.notice } },
      ],
    });
  };
}
