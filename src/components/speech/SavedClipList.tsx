import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { describeClip } from '../../data/speechOptions';
import type { SpeechStore } from '../../stores/speech/speechState';
import type { SavedClip } from '../../types/speech';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { ClipButton } from './ClipButton';
import { SegmentHint } from './SegmentHint';

interface SavedClipListProps {
  store: SpeechStore;
  source: 'typed' | 'recorded';
  emptyMessage: string;
}

export function SavedClipList({ store, source, emptyMessage }: SavedClipListProps): ReactElement {
  const [clipToDelete, setClipToDelete] = useState<SavedClip | null>(null);
  const clips = useStore(store, (state) => state.clips).filter(
    (clip): clip is SavedClip => clip.source === source,
  );

  const handleDelete = (clip: SavedClip): void => {
    setClipToDelete(null);
    void store.getState().deleteClip(clip.id);
  };

  if (clips.length === 0) return <SegmentHint message={emptyMessage} />;
  return (
    <View style={styles.list}>
      {clips.map((clip) => (
        <View key={clip.id} style={styles.row}>
          <ClipButton clip={clip} store={store} detail={describeClip(clip)} style={styles.clip} />
          {source === 'typed' && (
            <IconButton
              icon="pencil-outline"
              label={`Edit ${clip.label}`}
              variant="plain"
              color="secondaryText"
              onPress={() => store.getState().startEdit(clip)}
            />
          )}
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
  row: { flexDirection: 'row', alignItems: 'center' },
  clip: { flex: 1, marginRight: spacing.xs },
});
