import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { CHARACTER_LABEL } from '../../data/cropText';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import type { CropActions, ReadyCropSession } from '../../stores/cropState';
import { PillButton } from '../common/PillButton';

interface CropFooterProps {
  session: ReadyCropSession;
  actions: CropActions;
  /** True offers to mark the frame's centre, the alternative to a tap on the photo. */
  isFineTuning: boolean;
  onConfirm: () => Promise<void>;
}

/** Returns true if "Pet or drawing" is the main offer. */
export function isCharacterLikely({ faces, search }: ReadyCropSession): boolean {
  return faces.length === 0 && (search.status === 'none' || search.status === 'profile');
}

export function CropFooter({
  session,
  actions,
  isFineTuning,
  onConfirm,
}: CropFooterProps): ReactElement {
  const { tapping, crop } = session;
  const style = [styles.row, { marginVertical: useIsCompactHeight() ? spacing.sm : spacing.md }];

  if (tapping) {
    const hasTaps = tapping.taps.length > 0;
    return (
      <View style={style}>
        <PillButton
          key="undo"
          variant="secondary"
          label={hasTaps ? 'Undo' : 'Cancel'}
          onPress={hasTaps ? actions.undoTap : actions.cancelTapping}
          style={styles.button}
        />
        {isFineTuning && (
          <PillButton
            label="Mark centre"
            onPress={() => actions.addTap({ x: crop.centerX, y: crop.centerY })}
            style={styles.button}
          />
        )}
      </View>
    );
  }
  const offersCharacter = isCharacterLikely(session);
  return (
    <View style={style}>
      <PillButton
        variant={offersCharacter ? 'secondary' : 'primary'}
        label="Use photo"
        onPress={onConfirm}
        style={styles.button}
      />
      {offersCharacter && (
        <PillButton label={CHARACTER_LABEL} onPress={actions.startTapping} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
