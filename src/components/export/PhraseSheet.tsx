import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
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
        {clips.map(({ id, label, durationMs }) => (
          <OptionRow
            key={id}
            role="radio"
            label={label}
            description={`${(durationMs / 1000).toFixed(1)} s`}
            isSelected={id === selectedId}
            isRaised
            onPress={() => onSelect(id)}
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
