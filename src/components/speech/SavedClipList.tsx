import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { SpeechLibrary } from '../../hooks/speech/useSpeechLibrary';
import type { SpeechClip } from '../../types/speech';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { ClipButton } from './ClipButton';
import { SegmentHint } from './SegmentHint';

interface SavedClipListProps {
  library: SpeechLibrary;
  source: 'typed' | 'recorded';
  emptyMessage: string;
}

export function SavedClipList({ library, source, emptyMessage }: SavedClipListProps): ReactElement {
  const [clipToDelete, setClipToDelete] = useState<SpeechClip | null>(null);
  const clips = library.listClips(source);

  const handleDelete = (clip: SpeechClip): void => {
    setClipToDelete(null);
    library.deleteClip(clip);
  };

  if (clips.length === 0) return <SegmentHint message={emptyMessage} />;
  return (
    <View style={styles.list}>
      {clips.map((clip) => (
        <View key={clip.id} style={styles.row}>
          <ClipButton
            clip={clip}
            library={library}
            detail={`${(clip.durationMs / 1000).toFixed(1)} s`}
            style={styles.clip}
          />
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${clip.label}`}
            variant="plain"
            color="secondaryText"
            onPress={() => setClipToDelete(clip)}
          />
        </View>
      ))}
      {clipToDelete && (
        <Dialog
          isVisible
          isDestructive
          title="Delete this clip?"
          message={`“${clipToDelete.label}” will be removed from this phone.`}
          confirmLabel="Delete"
          onConfirm={() => handleDelete(clipToDelete)}
          onCancel={() => setClipToDelete(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the Delete buttons with the sheet's Close button.
  list: { gap: spacing.sm, paddingBottom: spacing.sm, marginRight: spacing.xs - spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  clip: { flex: 1 },
});
