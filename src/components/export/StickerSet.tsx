import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { createDataUri } from '../../core/dataUri';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import type { AsyncResource } from '../../hooks/common/useAsyncResource';
import { playSuccessHaptic } from '../../services/common/haptics';
import { showExportFailure } from '../../services/export/showExportFailure';
import { saveStickers, shareSticker } from '../../services/export/stickerFiles';
import { describeJobFailure } from '../../services/mediaWorker/jobFailures';
import type { Sticker } from '../../types/export';
import type { Project } from '../../types/project';
import { CanvasProgress } from '../canvas/CanvasProgress';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { NoticeCard } from '../common/NoticeCard';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { SpringPressable } from '../common/SpringPressable';
import { StatusMessage } from '../common/StatusMessage';
import { FormatControl, type FormatChoice } from './FormatControl';

interface StickerSetProps {
  project: Project;
  stickers: AsyncResource<Sticker[]>;
  onFormatChange: (format: FormatChoice) => void;
  onBack: () => void;
}

/** The Export screen for the format Stickers. */
export function StickerSet({
  project,
  stickers,
  onFormatChange,
  onBack,
}: StickerSetProps): ReactElement {
  const services = useServices();
  const isCompact = useIsCompactHeight();
  const [savedCount, setSavedCount] = useState(0);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const items = stickers.latestValue ?? [];

  const handleShare = async (sticker: Sticker): Promise<void> => {
    const outcome = await shareSticker(services, project, sticker);
    if (outcome.status === 'failed') showExportFailure(outcome);
  };

  const handleSaveAll = async (): Promise<void> => {
    const outcome = await saveStickers(services, project, items.slice(savedCount));
    setSavedCount(savedCount + outcome.savedCount);
    setIsPermissionDenied(outcome.status === 'failed' && outcome.failure === 'permissionDenied');
    if (outcome.status === 'failed') showExportFailure(outcome);
    else playSuccessHaptic();
  };

  const footer =
    savedCount === items.length ? (
      <NoticeCard tone="success" message="Saved to your photo library" />
    ) : (
      <>
        {isPermissionDenied && (
          <PillButton
            label="Open Settings"
            variant="secondary"
            isCompact
            onPress={services.openSettings}
          />
        )}
        <PillButton label="Save all" isCompact={isCompact} onPress={handleSaveAll} />
      </>
    );

  return (
    <Screen title="Export" onBack={onBack} footer={items.length > 0 && footer}>
      <FormatControl value="stickers" onChange={onFormatChange} />
      {stickers.status === 'loading' && <CanvasProgress label="Making your stickers" />}
      {stickers.status === 'failed' && (
        <StatusMessage
          title="Could not make your stickers"
          message={describeJobFailure(stickers.error, 'Your face is safe.')}
        >
          <PillButton label="Try again" onPress={stickers.retryLoad} />
        </StatusMessage>
      )}
      {stickers.status === 'ready' && (
        <ScrollView style={styles.scroller} contentContainerStyle={styles.grid}>
          <AppText variant="small" color="secondaryText" align="center" style={styles.hint}>
            Tap a sticker to share it.
          </AppText>
          {items.map((sticker) => (
            <View key={sticker.label} style={styles.cell}>
              <SpringPressable
                aria-label={`${sticker.label} sticker`}
                isRepeatable={false}
                onPress={() => handleShare(sticker)}
                style={cardStyles.surface}
              >
                <Image
                  source={{ uri: createDataUri({ ...sticker, mimeType: 'image/png' }) }}
                  accessibilityLabel=""
                  cachePolicy="none"
                  style={styles.image}
                />
              </SpringPressable>
            </View>
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: { marginTop: spacing.sm, marginHorizontal: -spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  hint: { width: '100%', paddingBottom: spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  image: { aspectRatio: 1, margin: 2 },
});
