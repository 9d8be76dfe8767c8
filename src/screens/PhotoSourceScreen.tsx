import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Entrance } from '../components/common/Entrance';
import { NoticeCard } from '../components/common/NoticeCard';
import { PillButton } from '../components/common/PillButton';
import { Screen } from '../components/common/Screen';
import { FramingGuide } from '../components/photo/FramingGuide';
import { PhotoTips } from '../components/photo/PhotoTips';
import { SquareArea } from '../components/photo/SquareArea';
import { spacing } from '../constants/theme';
import { useProjectStore } from '../contexts/ProjectStoreContext';
import { useServices } from '../contexts/ServicesContext';
import { PREPARATION_FAILED_MESSAGE } from '../data/cropText';
import { DEFAULT_FACE_FIT } from '../data/defaultFace';
import { useIsCompactHeight } from '../hooks/common/useIsCompactHeight';
import { useWorkerWarmUp } from '../hooks/model/useWorkerWarmUp';
import { logError } from '../services/common/logger';
import { showErrorToast } from '../services/common/toast';
import { createDefaultPictures } from '../services/photo/defaultPictures';
import type { ScreenProps } from '../types/navigation';
import type { PhotoSource } from '../types/picker';
import type { Project } from '../types/project';

const SOURCE_BUTTONS = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline', variant: 'primary' },
  { source: 'library', label: 'Photo Library', icon: 'image-outline', variant: 'secondary' },
  { source: 'default', label: 'Use Default Face', icon: 'account-outline', variant: 'tertiary' },
] as const;

const DENIAL_MESSAGES: Record<PhotoSource, string> = {
  camera: 'Facelet does not have permission to use the camera. You can allow it in Settings.',
  library: 'Facelet does not have permission to open your photos. You can allow it in Settings.',
};

const FAILURE_MESSAGES: Record<PhotoSource, string> = {
  camera: 'Could not use the camera. Try again, or choose a photo from your library.',
  library: 'Could not open that file as a photo. Choose another one.',
};

export function PhotoSourceScreen({ navigation }: ScreenProps<'PhotoSource'>): ReactElement {
  const services = useServices();
  const isCompact = useIsCompactHeight();
  const flushPendingWrites = useProjectStore((state) => state.flushPendingWrites);
  const createProject = useProjectStore((state) => state.createProject);
  const [isChoosing, setIsChoosing] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  useWorkerWarmUp();

  const pickPhoto = async (source: PhotoSource): Promise<void> => {
    // Android can end the process while the camera is open.
    await flushPendingWrites();
    const result = await services.photoPicker.pickPhoto(source);
    setDeniedSource(result.status === 'denied' ? source : null);
    if (result.status === 'failed') showErrorToast(FAILURE_MESSAGES[source]);
    if (result.status === 'picked') navigation.navigate('Crop', { photo: result.photo });
  };

  const createDefaultProject = async (): Promise<void> => {
    const pictures = await createDefaultPictures(services);
    if (!navigation.isFocused()) return;
    const projectId = await createProject({
      ...pictures,
      source: 'default',
      fit: DEFAULT_FACE_FIT,
    });
    if (projectId !== null && navigation.isFocused()) {
      navigation.replace('FeatureEditor', { projectId, isNewFace: true });
    }
  };

  const handleChoose = async (source: Project['source']): Promise<void> => {
    if (isChoosing) return;
    setIsChoosing(true);
    await (source === 'default' ? createDefaultProject() : pickPhoto(source)).catch(
      (error: unknown) => {
        logError('chooseSource', error);
        showErrorToast(PREPARATION_FAILED_MESSAGE);
      },
    );
    setIsChoosing(false);
  };

  return (
    <Screen
      title="Choose a photo"
      step={1}
      onBack={navigation.goBack}
      footer={SOURCE_BUTTONS.map(({ source, ...button }, index) => (
        <Entrance key={source} index={index + 1}>
          <PillButton {...button} isCompact={isCompact} onPress={() => handleChoose(source)} />
        </Entrance>
      ))}
    >
      <SquareArea>
        {(size) => (
          <Entrance>
            <FramingGuide size={size} />
          </Entrance>
        )}
      </SquareArea>
      <Entrance index={1} style={styles.guidance}>
        {deniedSource === null ? (
          <PhotoTips />
        ) : (
          <NoticeCard tone="warning" message={DENIAL_MESSAGES[deniedSource]}>
            <PillButton
              isCompact
              variant="secondary"
              label="Open Settings"
              onPress={services.openSettings}
            />
          </NoticeCard>
        )}
      </Entrance>
    </Screen>
  );
}

const styles = StyleSheet.create({
  guidance: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
