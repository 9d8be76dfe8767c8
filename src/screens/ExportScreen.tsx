import type { ReactElement } from 'react';
import { ExportFlow } from '../components/export/ExportFlow';
import { useProjectRecord } from '../contexts/ProjectStoreContext';
import { useGoBack } from '../hooks/common/useGoBack';
import type { ScreenProps } from '../types/navigation';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactElement | null {
  const handleBack = useGoBack(navigation);
  const record = useProjectRecord(route.params.projectId);
  return record ? <ExportFlow project={record.project} onBack={handleBack} /> : null;
}
