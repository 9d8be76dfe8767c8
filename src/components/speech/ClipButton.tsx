import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { getSelectedClip } from '../../stores/speech/librarySlice';
import type { SpeechStore } from '../../stores/speech/speechState';
import type { SpeechClip } from '../../types/speech';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';

interface ClipButtonProps {
  clip: SpeechClip;
  store: SpeechStore;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** Plays `clip`, or stops it while it plays. A selected clip shows its whole text. */
export function ClipButton({ clip, store, detail, style }: ClipButtonProps): ReactElement {
  const isPlaying = useStore(
    store,
    ({ playback }) => playback.status !== 'idle' && playback.clipId === clip.id,
  );
  const isSelected =
    useStore(store, (state) => getSelectedClip(state)?.id === clip.id) || isPlaying;
  return (
    <SpringPressable
      aria-label={clip.label}
      accessibilityHint={detail}
      aria-pressed={isPlaying}
      accessibilityState={{ selected: isPlaying }}
      haptic="selection"
      onPress={() => store.getState().toggleClip(clip)}
      style={[cardStyles.surface, styles.button, isSelected && cardStyles.selected, style]}
    >
      <Icon
        name={isPlaying ? 'stop' : 'play'}
        size={18}
        color={isSelected ? 'lightAccent' : 'secondaryText'}
      />
      <View style={styles.texts}>
        <AppText
          variant="strongSmall"
          color={isPlaying ? 'lightAccent' : 'text'}
          numberOfLines={detail === undefined ? 2 : isSelected ? undefined : 1}
        >
          {clip.label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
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
  texts: { flex: 1, paddingVertical: spacing.xs, paddingRight: spacing.xs },
});
