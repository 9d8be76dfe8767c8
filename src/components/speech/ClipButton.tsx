import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import type { SpeechLibrary } from '../../hooks/speech/useSpeechLibrary';
import type { SpeechClip } from '../../types/speech';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';

interface ClipButtonProps {
  clip: SpeechClip;
  library: SpeechLibrary;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** Plays `clip`, or stops it while it plays. */
export function ClipButton({ clip, library, detail, style }: ClipButtonProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const isPlaying = library.activeClipId === clip.id;
  const isSelected = isPlaying || library.selectedClipId === clip.id;
  return (
    <SpringPressable
      aria-label={clip.label}
      aria-pressed={isPlaying}
      accessibilityState={{ selected: isPlaying }}
      haptic="selection"
      onPress={() => library.toggleClip(clip)}
      style={[cardStyles.surface, styles.button, isSelected && cardStyles.selected, style]}
    >
      <Icon
        name={isPlaying ? 'stop' : 'play'}
        size={18}
        color={isSelected ? 'lightAccent' : 'secondaryText'}
      />
      <AppText
        variant="strongSmall"
        color={isPlaying ? 'lightAccent' : 'text'}
        numberOfLines={isCompact && detail !== undefined ? 1 : 2}
        style={styles.label}
      >
        {clip.label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.raisedCard,
  },
  label: { flex: 1 },
  detail: { marginLeft: spacing.xs, marginRight: 12 },
});
