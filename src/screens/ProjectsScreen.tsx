import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { NoticeCard } from '../components/common/NoticeCard';
import { PillButton } from '../components/common/PillButton';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { EmptyProjects } from '../components/projects/EmptyProjects';
import { ProjectGrid } from '../components/projects/ProjectGrid';
import { ProjectMenu } from '../components/projects/ProjectMenu';
import { UnreadableNotice } from '../components/projects/UnreadableNotice';
import { spacing } from '../constants/theme';
import { useProjectStore, useProjectStoreApi } from '../contexts/ProjectStoreContext';
import { sortRecords } from '../core/projects/projectRecord';
import { useWorkerWarmUp } from '../hooks/model/useWorkerWarmUp';
import { useFocusedRecords } from '../hooks/projects/useFocusedRecords';
import { usePendingPhoto } from '../hooks/photo/usePendingPhoto';
import { LOCKDOWN_MODE_MESSAGE } from '../services/mediaWorker/jobFailures';
import { selectProjectRoute } from '../services/model/modelStatus';
import type { ScreenProps } from '../types/navigation';
import type { Project } from '../types/project';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactElement {
  const store = useProjectStoreApi();
  const loadState = useProjectStore((state) => state.loadState);
  const records = useFocusedRecords();
  const sortedRecords = sortRecords(Object.values(records));
  const [menuProject, setMenuProject] = useState<Project | null>(null);
  const isWorkerSupported = useWorkerWarmUp();
  usePendingPhoto();

  const handleOpen = ({ id: projectId }: Project): void =>
    navigation.navigate(selectProjectRoute(store.getState().records[projectId]), { projectId });

  return (
    <Screen
      title="Facelet"
      contentStyle={styles.content}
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
      {!isWorkerSupported && <NoticeCard tone="warning" message={LOCKDOWN_MODE_MESSAGE} />}
      <UnreadableNotice status="newer" />
      <UnreadableNotice status="corrupt" />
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
  content: { gap: spacing.sm },
});
