import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import type { SpeechStore } from '../../stores/speech/speechState';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';

interface TakeListProps {
  store: SpeechStore;
  disabled: boolean;
}

/** The saved takes, newest first. */
export function TakeList({ store, disabled }: TakeListProps): ReactElement {
  const { clips, take, playback, toggleTake } = useStore(store);
  const takes = clips.filter(({ source }) => source === 'take');
  if (takes.length === 0) {
    return (
      <View style={styles.row}>
        <AppText variant="small" color="secondaryText" align="center">
          The camera’s picture is never saved.
        </AppText>
      </View>
    );
  }
  return (
    <ScrollView
      key={takes[0].id}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.chips]}
    >
      {takes.map((clip) => {
        const isSelected = take.status === 'review' && take.clipId === clip.id;
        const isPlaying = isSelected && playback.status !== 'idle';
        return (
          <Chip
            key={clip.id}
            role="button"
            icon={isPlaying ? 'stop' : 'play'}
            label={clip.label}
            isSelected={isSelected}
            aria-pressed={isPlaying}
            accessibilityState={{ selected: isPlaying }}
            disabled={disabled}
            onPress={() => toggleTake(clip)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  row: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.md },
  chips: { flexGrow: 1, gap: spacing.sm },
});
