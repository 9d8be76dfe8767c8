import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { colors, radii, spacing } from '../../constants/theme';
import { TRACKING_HINTS } from '../../data/trackingText';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { useHeadScene } from '../../hooks/scene/useHeadScene';
import { useSceneActivity } from '../../hooks/scene/useSceneActivity';
import { useSceneStores } from '../../hooks/scene/useSceneStores';
import { useSceneSpeech } from '../../hooks/speech/useSceneSpeech';
import { useTrackingStore } from '../../hooks/tracking/useTrackingStore';
import type { ProjectRecord } from '../../types/project';
import { AlertText } from '../common/AlertText';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { HeadViewport } from '../scene/HeadViewport';
import { SceneFailure } from '../scene/SceneFailure';
import { ControlPanel } from './ControlPanel';
import { SelfView } from './SelfView';

/** A tall stage has room to come closer, so that small expressions show. */
const INITIAL_ZOOM = 1.2;

interface TrackedSceneProps {
  record: ProjectRecord;
  onExport: () => void;
}

/** The portrait that follows the camera or replays a take, above its controls. */
export function TrackedScene({ record, onExport }: TrackedSceneProps): ReactElement {
  const { id: projectId, viewMode } = record.project;
  const { animationStore, cameraStore } = useSceneStores();
  const { isVisible } = useSceneActivity();
  const { head, failure, retryLoad } = useHeadScene(record, isVisible);
  const speechStore = useSceneSpeech(projectId, animationStore, isVisible);
  const trackingStore = useTrackingStore(speechStore, animationStore, !failure);
  const camera = useStore(trackingStore, (state) => state.camera);
  // On iOS, expo-gl deadlocks if a system prompt appears while it allocates a view's buffers: the
  // main thread waits for the GL queue, which waits for the main thread.
  const canMountCanvas = useStore(trackingStore, (state) => state.isPermissionSettled);
  const isRecording = useStore(trackingStore, ({ recording }) => recording.status === 'recording');
  const isCompact = useIsCompactHeight();
  useEffect(() => {
    const { setViewMode, moveView } = cameraStore.getState();
    setViewMode(viewMode);
    if (viewMode === '3d' && !isCompact) moveView({ zoom: INITIAL_ZOOM });
  }, [cameraStore, viewMode, isCompact]);

  if (failure) return <SceneFailure error={failure.error} onRetry={retryLoad} />;
  return (
    <>
      <View style={styles.stage}>
        <ErrorBoundary>
          {canMountCanvas && (
            <HeadViewport
              head={head}
              animationStore={animationStore}
              cameraStore={cameraStore}
              viewMode={viewMode}
              framing={null}
            />
          )}
        </ErrorBoundary>
        {camera.status === 'live' && camera.hint && (
          <View style={styles.hint}>
            <AlertText message={TRACKING_HINTS[camera.hint]} align="center" />
          </View>
        )}
        {'controller' in camera && (
          <SelfView isStarting={camera.status === 'starting'} isRecording={isRecording} />
        )}
      </View>
      <ControlPanel trackingStore={trackingStore} speechStore={speechStore} onExport={onExport} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginHorizontal: spacing.md, overflow: 'hidden', borderRadius: radii.sheet },
  hint: {
    position: 'absolute',
    alignSelf: 'center',
    margin: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: 12,
    borderRadius: radii.card,
    backgroundColor: colors.backdrop,
    pointerEvents: 'none',
  },
});
