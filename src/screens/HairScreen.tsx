import type { ReactElement } from 'react';
import { HairEditor } from '../components/hair/HairEditor';
import { useProjectRecord } from '../contexts/ProjectStoreContext';
import type { ScreenProps } from '../types/navigation';

export function HairScreen({ navigation, route }: ScreenProps<'Hair'>): ReactElement | null {
  const record = useProjectRecord(route.params.projectId);
  if (!record?.faceModel) return null;
  // A save can finish after the user has gone back.
  const handleClose = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  return <HairEditor record={record} faceModel={record.faceModel} onClose={handleClose} />;
}
