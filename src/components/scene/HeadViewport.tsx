import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../constants/theme';
import { useOrbitGestures } from '../../hooks/scene/useOrbitGestures';
import { createTouchGestures } from '../../hooks/scene/touchGestures';
import type { HeadScene } from '../../rendering/headScene';
import type { AnimationStore } from '../../stores/animationStore';
import type { CameraStore } from '../../stores/cameraStore';
import { GlCanvas } from '../canvas/GlCanvas';
import { createSceneSource } from './sceneSource';

interface HeadViewportProps {
  /** Null while it loads. */
  head: HeadScene | null;
  animationStore: AnimationStore;
  cameraStore: CameraStore;
}

export function HeadViewport({
  head,
  animationStore,
  cameraStore,
}: HeadViewportProps): ReactElement {
  const orbitGestures = useOrbitGestures(cameraStore);
  const source = head && createSceneSource({ head, animationStore, cameraStore });
  const gesture = Gesture.Simultaneous(
    orbitGestures,
    createTouchGestures(animationStore, source?.mapToFace),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <GlCanvas
          source={source}
          label="Your face in 3D"
          loadingLabel="Preparing your 3D face"
          testID="scene-head"
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, backgroundColor: colors.sceneBackground },
});
