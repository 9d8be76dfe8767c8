import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import type { AnimationStore } from '../../stores/animationStore';
import type { CameraStore } from '../../stores/cameraStore';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { RIGHT_WINK_LABEL } from './SceneBar';

export const SCENE_SHORTCUTS_HEIGHT = MIN_TOUCH_TARGET + spacing.xs;

interface SceneShortcutsProps {
  animationStore: AnimationStore;
  cameraStore: CameraStore;
  /** Offers the alternative to the long press on Eyes. */
  hasRightWink: boolean;
}

/** Overlays the bottom of the canvas with the applicable shortcuts, or else a gesture hint. */
export function SceneShortcuts({
  animationStore,
  cameraStore,
  hasRightWink,
}: SceneShortcutsProps): ReactElement {
  const isLooping = useStore(
    animationStore,
    ({ playingTrack }) => playingTrack?.kind === 'expression' && playingTrack.isLooping,
  );
  const hasViewChanged = useStore(
    cameraStore,
    ({ view }) => view !== cameraStore.getInitialState().view,
  );
  const { stopTrack, playWink } = animationStore.getState();

  return (
    <View style={styles.row}>
      {isLooping && <Chip role="button" icon="stop" label="Stop" onPress={() => stopTrack()} />}
      {hasRightWink && (
        <Chip
          role="button"
          icon="emoticon-wink-outline"
          label={RIGHT_WINK_LABEL}
          onPress={() => playWink('right')}
        />
      )}
      {!isLooping && !hasRightWink && !hasViewChanged && (
        <AppText variant="small" align="center" style={styles.hint}>
          Drag to turn. Pinch to zoom.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: SCENE_SHORTCUTS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: { userSelect: 'none' },
});
