import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { describeClip } from '../../data/speechOptions';
import type { SpeechClip } from '../../types/speech';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

interface PhraseSheetProps {
  isVisible: boolean;
  clips: readonly SpeechClip[];
  selectedId: string | null;
  onSelect: (clipId: string) => void;
  onClose: () => void;
}

export function PhraseSheet({
  isVisible,
  clips,
  selectedId,
  onSelect,
  onClose,
}: PhraseSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Choose a phrase" onClose={onClose} style={styles.sheet}>
      <ScrollView role="radiogroup" aria-label="Phrase" contentContainerStyle={styles.list}>
        {clips.map((clip) => (
          <OptionRow
            key={clip.id}
            role="radio"
            label={clip.label}
            description={describeClip(clip)}
            isSelected={clip.id === selectedId}
            isRaised
            onPress={() => onSelect(clip.id)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { maxHeight: '70%' },
  list: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
