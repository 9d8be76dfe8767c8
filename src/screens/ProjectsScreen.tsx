import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { NoticeCard } from '../components/common/NoticeCard';
import { PillButton } from '../components/common/PillButton';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { EmptyProjects } from '../components/projects/EmptyProjects';
import { ProjectGrid } from '../components/projects/ProjectGrid';
import { ProjectMenu } from '../components/projects/ProjectMenu';
import { spacing } from '../constants/theme';
import { useProjectStore, useProjectStoreApi } from '../contexts/ProjectStoreContext';
import { sortRecords } from '../core/projects/projectRecord';
import { useFocusedRecords } from '../hooks/projects/useFocusedRecords';
import { usePendingPhoto } from '../hooks/photo/usePendingPhoto';
import { selectProjectRoute } from '../services/model/modelStatus';
import type { ScreenProps } from '../types/navigation';
import type { Project } from '../types/project';

function describeUnreadableProjects(unreadableCount: number): string {
  return unreadableCount === 1
    ? 'One saved face cannot be opened by this version of Facelet. It has not been changed.'
    : `${unreadableCount} saved faces cannot be opened by this version of Facelet. They have not been changed.`;
}

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactElement {
  const store = useProjectStoreApi();
  const loadState = useProjectStore((state) => state.loadState);
  const unreadableCount = useProjectStore((state) => state.unreadableProjects.length);
  const records = useFocusedRecords();
  const sortedRecords = useMemo(() => sortRecords(Object.values(records)), [records]);
  const [menuProject, setMenuProject] = useState<Project | null>(null);
  usePendingPhoto();

  const handleOpen = useCallback(
    ({ id: projectId }: Project) => {
      navigation.navigate(selectProjectRoute(store.getState().records[projectId]), { projectId });
    },
    [navigation, store],
  );

  return (
    <Screen
      title="Facelet"
      headerAccessory={
        <IconButton
          icon="information-variant"
          label="About"
          onPress={() => navigation.navigate('About')}
        />
      }
      footer={
        loadState === 'ready' && (
          <PillButton
            icon="plus"
            label="New face"
            onPress={() => navigation.navigate('PhotoSource')}
          />
        )
      }
    >
      {unreadableCount > 0 && (
        <NoticeCard
          tone="warning"
          message={describeUnreadableProjects(unreadableCount)}
          style={styles.notice}
        />
      )}
      {loadState === 'loading' && <StatusMessage isLoading title="Opening your faces" />}
      {loadState === 'failed' && (
        <StatusMessage
          title="Could not open your faces"
          message="Nothing has been changed or removed."
        >
          <PillButton label="Try again" onPress={store.getState().loadProjects} />
        </StatusMessage>
      )}
      {loadState === 'ready' &&
        (sortedRecords.length === 0 ? (
          <EmptyProjects />
        ) : (
          <ProjectGrid records={sortedRecords} onOpen={handleOpen} onOpenMenu={setMenuProject} />
        ))}
      {menuProject && <ProjectMenu project={menuProject} onFinish={() => setMenuProject(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
