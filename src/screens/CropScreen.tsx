import type { ReactElement } from 'react';
import { PillButton } from '../components/common/PillButton';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { CropForm } from '../components/photo/CropForm';
import { CHARACTER_LABEL } from '../data/cropText';
import { useCropStore } from '../hooks/photo/useCropStore';
import {
  MIN_SHORT_SIDE,
  PhotoImportError,
  TOO_SMALL_MESSAGE,
} from '../services/photo/decodePickedPhoto';
import type { ScreenProps } from '../types/navigation';

function describeFailure(cause: unknown): { title: string; message: string } {
  const message = cause instanceof PhotoImportError ? cause.message : 'Its file could not be read.';
  return message === TOO_SMALL_MESSAGE
    ? {
        title: message,
        message: `A photo must be at least ${MIN_SHORT_SIDE} pixels wide and tall.`,
      }
    : { title: 'Could not use this photo', message };
}

export function CropScreen({ navigation, route }: ScreenProps<'Crop'>): ReactElement {
  const { session, ...actions } = useCropStore(route.params);
  const isNewFace = 'photo' in route.params;
  const isTapping = session.status === 'ready' && session.tapping !== null;

  const handleConfirm = async (): Promise<void> => {
    const outcome = await actions.confirmCrop();
    if (outcome.status === 'notSaved') return;
    const { projectId, notice } = outcome;
    if (isNewFace) navigation.navigate('FeatureEditor', { projectId, notice, isNewFace });
    else navigation.goBack();
  };

  return (
    <Screen
      title={isTapping ? CHARACTER_LABEL : isNewFace ? 'Centre the face' : 'Change crop'}
      step={isNewFace ? 2 : undefined}
      onBack={navigation.goBack}
    >
      {session.status === 'ready' ? (
        <CropForm session={session} actions={actions} onConfirm={handleConfirm} />
      ) : session.status === 'failed' ? (
        <StatusMessage icon="image-off-outline" {...describeFailure(session.cause)}>
          <PillButton
            label={isNewFace ? 'Choose another' : 'Go back'}
            onPress={navigation.goBack}
          />
        </StatusMessage>
      ) : (
        <StatusMessage isLoading title="Opening your photo" />
      )}
    </Screen>
  );
}
