import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { describeClip, EFFECT_LABELS } from '../../data/speechOptions';
import type { SpeechStore } from '../../stores/speech/speechState';
import type { SavedClip, VoiceEffect } from '../../types/speech';
import { AppText } from '../common/AppText';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { SegmentedControl } from '../common/SegmentedControl';

const EFFECT_OPTIONS = Object.entries(EFFECT_LABELS).map(([value, label]) => ({
  value: value as VoiceEffect,
  label,
}));

interface TakeReviewProps {
  store: SpeechStore;
  clip: SavedClip;
  onExport: () => void;
}

export function TakeReview({ store, clip, onExport }: TakeReviewProps): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  const { changeStyle, closeTake, deleteTake } = store.getState();

  const handleDelete = (): void => {
    setIsDeleting(false);
    void deleteTake(clip.id);
  };

  return (
    <>
      <View style={styles.row}>
        {clip.isSilent ? (
          <AppText variant="small" color="secondaryText" style={styles.fill}>
            {describeClip(clip)}
          </AppText>
        ) : (
          <SegmentedControl
            label="Voice effect"
            options={EFFECT_OPTIONS}
            value={clip.effect}
            onChange={(effect) => changeStyle({ effect }, clip)}
            style={styles.fill}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${clip.label}`}
          color="secondaryText"
          onPress={() => setIsDeleting(true)}
        />
      </View>
      <View style={styles.row}>
        <PillButton
          label="New take"
          variant="secondary"
          isCompact
          onPress={closeTake}
          style={styles.fill}
        />
        <PillButton label="Export" isCompact onPress={onExport} style={styles.fill} />
      </View>
      {isDeleting && (
        <Dialog
          isVisible
          isDestructive
          title="Delete this take?"
          message={`“${clip.label}” will be removed from this phone.`}
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
