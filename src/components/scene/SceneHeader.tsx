import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

/** Height in points below the safe area's top edge. */
export const SCENE_HEADER_HEIGHT = spacing.md + MIN_TOUCH_TARGET;

interface SceneHeaderProps {
  /** Null leaves the space between the buttons to the head. */
  title: string | null;
  hasHead: boolean;
  isViewSheetOpen: boolean;
  onBack: () => void;
  onToggleViewSheet: () => void;
}

/** Overlays the top of the canvas. */
export function SceneHeader({
  title,
  hasHead,
  isViewSheetOpen,
  onBack,
  onToggleViewSheet,
}: SceneHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { top: top + spacing.md }]}>
      <IconButton icon="chevron-left" label="Back" variant="overlay" onPress={onBack} />
      <View style={styles.title}>
        {title !== null && (
          <AppText role="heading" variant="subheading" align="center" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <IconButton
        icon="rotate-orbit"
        label="View"
        disabled={!hasHead}
        variant="overlay"
        color={isViewSheetOpen ? 'lightAccent' : 'text'}
        aria-expanded={isViewSheetOpen}
        onPress={onToggleViewSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, pointerEvents: 'none' },
});
