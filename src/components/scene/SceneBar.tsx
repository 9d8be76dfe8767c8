import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { colors, spacing } from '../../constants/theme';
import type { AnimationStore } from '../../stores/animationStore';
import type { EyeSide } from '../../types/animation';
import { ToolButton } from '../common/ToolButton';
import type { SceneSheetName } from './sceneSheet';

export type SceneRouteName = 'CopyMe' | 'Hair' | 'Export' | 'FeatureEditor';

export const RIGHT_WINK_LABEL = 'Wink right eye';

interface SceneBarProps {
  animationStore: AnimationStore;
  /** False disables every control except Edit Points. */
  hasHead: boolean;
  glassesOn: boolean;
  openSheet: SceneSheetName | null;
  onSwitch: () => void;
  onToggleGlasses: () => void;
  onToggleSheet: (sheet: SceneSheetName) => void;
  onWink: (eye: EyeSide) => void;
  onNavigate: (routeName: SceneRouteName) => void;
}

/** Browsers expose a toggle's state through `aria-pressed`; phones through `selected`. */
function createToggleProps(isActive: boolean): object {
  return { isActive, 'aria-pressed': isActive, accessibilityState: { selected: isActive } };
}

export function SceneBar({
  animationStore,
  hasHead,
  glassesOn,
  openSheet,
  onSwitch,
  onToggleGlasses,
  onToggleSheet,
  onWink,
  onNavigate,
}: SceneBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const playingKind = useStore(animationStore, ({ playingTrack }) => playingTrack?.kind);

  const handleSwitch = (): void => {
    const { playingTrack, playTrack, stopTrack } = animationStore.getState();
    if (playingTrack?.kind === 'switch') stopTrack();
    else playTrack({ kind: 'switch' });
    onSwitch();
  };

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.sm) }]}>
      <View style={styles.row}>
        <ToolButton
          icon="account-convert-outline"
          label="Switch"
          disabled={!hasHead}
          {...createToggleProps(playingKind === 'switch')}
          onPress={handleSwitch}
          style={styles.button}
        />
        <ToolButton
          icon="sunglasses"
          label="Glasses"
          disabled={!hasHead}
          {...createToggleProps(glassesOn)}
          onPress={onToggleGlasses}
          style={styles.button}
        />
        <ToolButton
          icon="emoticon-outline"
          label="Animation"
          disabled={!hasHead}
          aria-expanded={openSheet === 'animation'}
          isActive={openSheet === 'animation' || playingKind === 'expression'}
          onPress={() => onToggleSheet('animation')}
          style={styles.button}
        />
        <ToolButton
          icon="hair-dryer-outline"
          label="Hair"
          disabled={!hasHead}
          onPress={() => onNavigate('Hair')}
          style={styles.button}
        />
      </View>
      <View style={styles.row}>
        <ToolButton
          icon="account-voice"
          label="Speech"
          disabled={!hasHead}
          aria-expanded={openSheet === 'speech'}
          isActive={openSheet === 'speech' || playingKind === 'speech'}
          onPress={() => onToggleSheet('speech')}
          style={styles.button}
        />
        <ToolButton
          icon="eye-outline"
          label="Eyes"
          disabled={!hasHead}
          accessibilityActions={[{ name: 'winkRightEye', label: RIGHT_WINK_LABEL }]}
          onAccessibilityAction={() => onWink('right')}
          onPress={() => onWink('left')}
          onLongPress={() => onWink('right')}
          style={styles.button}
        />
        <ToolButton
          icon="movie-open-outline"
          label="Video"
          disabled={!hasHead}
          onPress={() => onNavigate('Export')}
          style={styles.button}
        />
        <ToolButton
          icon="vector-polyline-edit"
          label="Edit Points"
          onPress={() => onNavigate('FeatureEditor')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bottomBar,
  },
  row: { flexDirection: 'row', gap: 2 },
  // Equal widths align the two rows.
  button: { flexBasis: 0 },
});
