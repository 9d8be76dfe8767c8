import type { ReactElement } from 'react';
import { PillButton } from '../components/common/PillButton';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { CropForm } from '../components/photo/CropForm';
import { usePhotoImport } from '../hooks/photo/usePhotoImport';
import { MIN_SHORT_SIDE, TOO_SMALL_MESSAGE } from '../services/photo/decodePickedPhoto';
import type { ScreenProps } from '../types/navigation';

function describeFailure(cause: string): { title: string; message: string } {
  return cause === TOO_SMALL_MESSAGE
    ? { title: cause, message: `A photo must be at least ${MIN_SHORT_SIDE} pixels wide and tall.` }
    : { title: 'Could not use this photo', message: cause };
}

export function CropScreen({ navigation, route }: ScreenProps<'Crop'>): ReactElement {
  const picked = route.params.photo;
  const photoImport = usePhotoImport(picked);

  return (
    <Screen title="Centre the face" step={2} onBack={navigation.goBack}>
      {photoImport.status === 'loading' && <StatusMessage isLoading title="Opening your photo" />}
      {photoImport.status === 'failed' && (
        <StatusMessage icon="image-off-outline" {...describeFailure(photoImport.message)}>
          <PillButton label="Choose another" onPress={navigation.goBack} />
        </StatusMessage>
      )}
      {photoImport.status === 'ready' && <CropForm opened={photoImport.opened} />}
    </Screen>
  );
}
