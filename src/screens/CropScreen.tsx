import type { ReactElement } from 'react';
import { PillButton } from '../components/common/PillButton';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { CropForm } from '../components/photo/CropForm';
import { useGoBack } from '../hooks/useGoBack';
import { usePhotoImport } from '../hooks/usePhotoImport';
import type { ScreenProps } from '../types/navigation';

export function CropScreen({ navigation, route }: ScreenProps<'Crop'>): ReactElement {
  const handleBack = useGoBack(navigation);
  const picked = route.params.photo;
  const photoImport = usePhotoImport(picked);

  return (
    <Screen title="Centre the face" step={2} onBack={handleBack}>
      {photoImport.status === 'loading' && <StatusMessage isLoading title="Opening your photo" />}
      {photoImport.status === 'failed' && (
        <StatusMessage
          icon="image-off-outline"
          title="Could not use this photo"
          message={photoImport.message}
        >
          <PillButton label="Choose another photo" onPress={handleBack} />
        </StatusMessage>
      )}
      {photoImport.status === 'ready' && <CropForm opened={photoImport.opened} />}
    </Screen>
  );
}
