import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { FEATURE_GROUP_LABELS } from '../../data/editorText';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import type { FeatureGroupId } from '../../types/layout';
import { AppText } from '../common/AppText';
import { SpringPressable } from '../common/SpringPressable';
import { GroupGlyph } from './GroupGlyph';

/** Each pair is ordered as it appears in the photo. */
const CHIP_ORDER: readonly FeatureGroupId[] = [
  'eyeR',
  'eyeL',
  'browR',
  'browL',
  'nose',
  'mouth',
  'contour',
];

interface GroupChipsProps {
  selectedGroupId: FeatureGroupId | null;
  invalidGroupIds: readonly FeatureGroupId[];
  onSelect: (groupId: FeatureGroupId) => void;
}

/** One row with a chip for each of the seven groups. */
export function GroupChips({
  selectedGroupId,
  invalidGroupIds,
  onSelect,
}: GroupChipsProps): ReactElement {
  const isCompact = useIsCompactHeight();
  return (
    <View role="radiogroup" aria-label="Feature" style={styles.row}>
      {CHIP_ORDER.map((groupId) => {
        const label = FEATURE_GROUP_LABELS[groupId];
        const isSelected = groupId === selectedGroupId;
        const isInvalid = invalidGroupIds.includes(groupId);
        const stateColor = isInvalid ? 'errorText' : isSelected ? 'lightAccent' : null;
        return (
          <SpringPressable
            key={groupId}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onSelect(groupId)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                !isCompact && styles.tallChip,
                isSelected && styles.selected,
                isInvalid && styles.invalid,
              ]}
            >
              {!isCompact && <GroupGlyph groupId={groupId} color={stateColor ?? 'text'} />}
              <View style={styles.label}>
                <AppText variant="caption" color={stateColor ?? 'secondaryText'} align="center">
                  {label.replace(' ', '\n')}
                </AppText>
              </View>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -2 },
  target: { flexGrow: 1, minWidth: MIN_TOUCH_TARGET, paddingHorizontal: 1 },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tallChip: { paddingTop: spacing.sm, paddingBottom: 6 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  invalid: { borderColor: colors.error },
  label: { flexGrow: 1, justifyContent: 'center' },
});
