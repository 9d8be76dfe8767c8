import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../constants/theme';
import { useOrbitGestures } from '../../hooks/scene/useOrbitGestures';
import { createTouchGestures } from '../../hooks/scene/touchGestures';
import type { FramingControls } from '../../hooks/scene/usePhotoFraming';
import type { HeadScene } from '../../rendering/headScene';
import type { AnimationStore } from '../../stores/animationStore';
import type { CameraStore } from '../../stores/cameraStore';
import type { ViewMode } from '../../types/appearance';
import { GlCanvas } from '../canvas/GlCanvas';
import { createSceneSource } from './sceneSource';

const LABELS = {
  '3d': { label: 'Your face in 3D', loadingLabel: 'Preparing your 3D face' },
  photo: { label: 'Your moving photo', loadingLabel: 'Preparing your photo' },
};

interface HeadViewportProps {
  /** Null while it loads. */
  head: HeadScene | null;
  animationStore: AnimationStore;
  cameraStore: CameraStore;
  viewMode: ViewMode;
  framing: FramingControls | null;
}

export function HeadViewport({
  head,
  animationStore,
  cameraStore,
  viewMode,
  framing,
}: HeadViewportProps): ReactElement {
  const source = head && createSceneSource({ head, animationStore, cameraStore });
  const orbitGestures = useOrbitGestures(cameraStore, framing, source?.mapToFace);
  const gesture = Gesture.Simultaneous(
    orbitGestures,
    createTouchGestures(animationStore, source?.mapToFace),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <GlCanvas source={source} {...LABELS[viewMode]} testID="scene-head" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, backgroundColor: colors.sceneBackground },
});
