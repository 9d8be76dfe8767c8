import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { OUTPUT_FORMATS } from '../../constants/export';
import { colors, radii, spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { hasSound } from '../../core/export/createClip';
import type { AsyncResource } from '../../hooks/common/useAsyncResource';
import type { PreviewScene } from '../../hooks/export/usePreviewScene';
import { useHeadScene } from '../../hooks/scene/useHeadScene';
import { useSceneActivity } from '../../hooks/scene/useSceneActivity';
import { ContentError } from '../../services/export/exportErrors';
import { createPlaybackStore } from '../../stores/export/playbackStore';
import type { ProjectRecord } from '../../types/project';
import { GlCanvas } from '../canvas/GlCanvas';
import { AlertText } from '../common/AlertText';
import { Chip } from '../common/Chip';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { Icon } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';
import { Checkerboard } from './Checkerboard';
import { ExportStage } from './ExportStage';
import { createPreviewSource } from './previewSource';

interface ClipPreviewProps {
  record: ProjectRecord;
  preview: AsyncResource<PreviewScene>;
  /** Shows the poster, which leaves the GPU to an export. */
  isPaused: boolean;
}

/** Loops the clip without sound, and plays it with sound on a tap. */
export function ClipPreview({ record, preview, isPaused }: ClipPreviewProps): ReactElement {
  const services = useServices();
  const isMotionReduced = useReducedMotion();
  const { isVisible } = useSceneActivity();
  const { head, failure, retryLoad } = useHeadScene(record, true);
  const [playbackStore] = useState(() => createPlaybackStore(services));
  const { startPlayback, stopPlayback } = playbackStore.getState();
  const status = useStore(playbackStore, (state) => state.phase.status);
  const loaded = preview.latestValue;
  useEffect(() => stopPlayback, [stopPlayback, loaded, head, isPaused, isVisible]);

  const hasFailed =
    failure !== null ||
    (preview.status === 'failed' && !(loaded && preview.error instanceof ContentError));
  const isAnimated = loaded !== null && loaded.output.frameRate > 0 && !isPaused;
  const isAudible = loaded !== null && hasSound(loaded.soundtrack);
  const isBusy = loaded !== null && (preview.status === 'loading' || status === 'loading');
  const isLooping = isAnimated && !isMotionReduced;
  const handleRetry = (): void => {
    retryLoad();
    preview.retryLoad();
  };

  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <AlertText color="secondaryText" align="center" message="Could not show the preview." />
        <Chip role="button" icon="refresh" label="Try again" onPress={handleRetry} />
      </View>
    );
  }
  return (
    <ExportStage output={loaded?.output ?? OUTPUT_FORMATS.mp4.square}>
      {loaded?.clip.backdrop.kind === 'transparent' && <Checkerboard />}
      <ErrorBoundary>
        <GlCanvas
          source={head && loaded && createPreviewSource(loaded, head, playbackStore, isLooping)}
          label="Preview"
          loadingLabel="Loading"
          testID="export-preview"
        />
      </ErrorBoundary>
      {isAnimated && (isAudible || isMotionReduced) && (
        <SpringPressable
          aria-label={
            status !== 'idle' ? 'Stop preview' : isAudible ? 'Play with sound' : 'Play preview'
          }
          onPress={() =>
            status === 'idle' ? void startPlayback(loaded.soundtrack) : stopPlayback()
          }
          style={StyleSheet.absoluteFill}
        >
          {!isBusy && (
            <View style={styles.badge}>
              <Icon
                size={18}
                name={status !== 'idle' ? 'stop' : isMotionReduced ? 'play' : 'volume-off'}
              />
            </View>
          )}
        </SpringPressable>
      )}
      {isBusy && (
        <ActivityIndicator
          aria-label="Updating the preview"
          color={colors.text}
          style={styles.badge}
        />
      )}
    </ExportStage>
  );
}

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
});
