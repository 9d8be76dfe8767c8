import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../components/common/Screen';
import { TrackedScene } from '../components/tracking/TrackedScene';
import { useProjectRecord } from '../contexts/ProjectStoreContext';
import { COPY_ME_LABEL } from '../data/trackingText';
import type { ScreenProps } from '../types/navigation';

export function CopyMeScreen({ navigation, route }: ScreenProps<'CopyMe'>): ReactElement {
  const { projectId } = route.params;
  const record = useProjectRecord(projectId);
  const handleExport = (): void =>
    navigation.navigate('Export', { projectId, view: { yaw: 0, pitch: 0 } });
  return (
    <Screen title={COPY_ME_LABEL} onBack={navigation.goBack} contentStyle={styles.content}>
      {record && <TrackedScene record={record} onExport={handleExport} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
});
