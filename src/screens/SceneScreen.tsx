import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { ProjectScene } from '../components/scene/ProjectScene';
import { useProjectRecord } from '../contexts/ProjectStoreContext';
import type { ScreenProps } from '../types/navigation';

export function SceneScreen({ navigation, route }: ScreenProps<'Scene'>): ReactElement {
  const { projectId } = route.params;
  const record = useProjectRecord(projectId);

  if (!record) {
    return (
      <Screen title="Facelet" onBack={navigation.goBack}>
        <StatusMessage title="This face has been deleted" />
      </Screen>
    );
  }
  return (
    <ProjectScene
      record={record}
      onBack={navigation.goBack}
      onNavigate={(routeName, { yaw, pitch }) =>
        routeName === 'Export'
          ? navigation.navigate(routeName, { projectId, view: { yaw, pitch } })
          : navigation.navigate(routeName, { projectId })
      }
    />
  );
}
