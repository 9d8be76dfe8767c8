import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import type { SpeechStore } from '../../stores/speech/speechState';
import { ClipButton } from './ClipButton';

interface PhrasesSegmentProps {
  store: SpeechStore;
}

export function PhrasesSegment({ store }: PhrasesSegmentProps): ReactElement {
  const clips = useStore(store, (state) => state.clips);
  return (
    <View style={styles.grid}>
      {clips
        .filter(({ source }) => source === 'bundled')
        .map((clip) => (
          <ClipButton key={clip.id} clip={clip} store={store} style={styles.cell} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
