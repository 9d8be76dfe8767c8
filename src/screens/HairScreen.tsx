import type { ReactElement } from 'react';
import { HairEditor } from '../components/hair/HairEditor';
import { useProjectRecord } from '../contexts/ProjectStoreContext';
import { useGoBack } from '../hooks/common/useGoBack';
import type { ScreenProps } from '../types/navigation';

export function HairScreen({ navigation, route }: ScreenProps<'Hair'>): ReactElement | null {
  const handleBack = useGoBack(navigation);
  const record = useProjectRecord(route.params.projectId);
  if (!record?.faceModel) return null;
  return <HairEditor project={record.project} faceModel={record.faceModel} onClose={handleBack} />;
}
