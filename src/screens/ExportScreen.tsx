import type { ReactElement } from 'react';
import { ExportFlow } from '../components/export/ExportFlow';
import { useProjectRecord } from '../contexts/ProjectStoreContext';
import type { ScreenProps } from '../types/navigation';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactElement | null {
  const record = useProjectRecord(route.params.projectId);
  return record ? (
    <ExportFlow record={record} view={route.params.view} onBack={navigation.goBack} />
  ) : null;
}
