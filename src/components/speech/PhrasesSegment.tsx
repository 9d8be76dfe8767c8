import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { SpeechLibrary } from '../../hooks/speech/useSpeechLibrary';
import { ClipButton } from './ClipButton';

interface PhrasesSegmentProps {
  library: SpeechLibrary;
}

export function PhrasesSegment({ library }: PhrasesSegmentProps): ReactElement {
  return (
    <View style={styles.grid}>
      {library.listClips('bundled').map((clip) => (
        <ClipButton key={clip.id} clip={clip} library={library} style={styles.cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
