import type { ReactElement } from 'react';
import { HairEditor } from '../components/hair/HairEditor';
import { useProjectRecord } from '../contexts/ProjectStoreContext';
import type { ScreenProps } from '../types/navigation';

export function HairScreen({ navigation, route }: ScreenProps<'Hair'>): ReactElement | null {
  const record = useProjectRecord(route.params.projectId);
  if (!record?.faceModel) return null;
  return (
    <HairEditor project={record.project} faceModel={record.faceModel} onClose={navigation.goBack} />
  );
}
