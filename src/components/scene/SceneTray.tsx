import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TOUCH_TARGET, radii, spacing, colors } from '../../constants/theme';
import type { HeadScene } from '../../rendering/headScene';
import type { AnimationStore } from '../../stores/animationStore';
import type { CameraStore } from '../../stores/cameraStore';
import type { Project } from '../../types/project';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { AccessoryChips } from './AccessoryChips';
import { RIGHT_WINK_LABEL } from './SceneBar';
import type { SceneSheetName, SceneTrayName } from './sceneSheet';
import { SwitchChips } from './SwitchChips';

export const SCENE_TRAY_HEIGHT = MIN_TOUCH_TARGET + spacing.xs;

const GESTURE_HINTS = {
  '3d': 'Drag to turn. Pinch to zoom.',
  photo: 'Drag to turn. Two fingers reframe.',
};

interface SceneTrayProps {
  /** The control that was tapped last, if it has a tray. */
  name: SceneTrayName | null;
  project: Project;
  /** Null while it loads. */
  head: HeadScene | null;
  /** The height of the open sheet, above which the tray lies; 0 without one. */
  sheetHeight: number;
  animationStore: AnimationStore;
  cameraStore: CameraStore;
  onSelectSheet: (sheetName: SceneSheetName | null) => void;
}

/** Overlays the bottom of the canvas with one scrolling row of chips, or else a gesture hint. */
export function SceneTray({
  name,
  project,
  head,
  sheetHeight,
  animationStore,
  cameraStore,
  onSelectSheet,
}: SceneTrayProps): ReactElement | null {
  const isLooping = useStore(
    animationStore,
    ({ playingTrack }) => playingTrack?.kind === 'expression' && playingTrack.isLooping,
  );
  const hasViewChanged = useStore(
    cameraStore,
    ({ view }) => view !== cameraStore.getInitialState().view,
  );
  const { stopTrack, playWink } = animationStore.getState();

  if (name === null && !isLooping) {
    if (!head || hasViewChanged || sheetHeight > 0) return null;
    return (
      <View style={[styles.tray, styles.hintRow]}>
        <AppText variant="small" align="center" style={styles.hint}>
          {GESTURE_HINTS[project.viewMode]}
        </AppText>
      </View>
    );
  }
  return (
    <ScrollView
      key={name}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.tray, { bottom: sheetHeight }]}
      contentContainerStyle={styles.chips}
    >
      {isLooping && <Chip role="button" icon="stop" label="Stop" onPress={() => stopTrack()} />}
      {name === 'switch' && (
        <SwitchChips
          project={project}
          head={head}
          animationStore={animationStore}
          onSelectSheet={onSelectSheet}
        />
      )}
      {name === 'glasses' && <AccessoryChips project={project} />}
      {name === 'eyes' && (
        <Chip
          role="button"
          icon="emoticon-wink-outline"
          label={RIGHT_WINK_LABEL}
          onPress={() => playWink('right')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SCENE_TRAY_HEIGHT },
  chips: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  hintRow: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // Clothes of any colour lie behind the hint.
  hint: {
    paddingVertical: spacing.xs,
    paddingHorizontal: 12,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.backdrop,
    userSelect: 'none',
  },
});
