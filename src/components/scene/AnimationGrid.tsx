import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import type { ExpressionId, ReactionId } from '../../types/animation';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { SpringPressable } from '../common/SpringPressable';
import { ExpressionIcon } from './ExpressionIcon';

/** Width of a card's padding, in characters of its label. */
const PADDING_CHARACTER_COUNTS = { normalText: 7, largeText: 2 };

interface AnimationGridProps<Id> {
  ids: readonly Id[];
  playingId: Id | null;
  getLabel: (id: Id) => string;
  onPlay: (id: Id) => void;
}

/** Two rows of cards. With more than three columns, each is as wide as its longest label needs. */
export function AnimationGrid<Id extends ExpressionId | ReactionId>({
  ids,
  playingId,
  getLabel,
  onPlay,
}: AnimationGridProps<Id>): ReactElement {
  const isCompact = useIsCompactHeight();
  const { fontScale } = useWindowDimensions();
  const rows = [ids.slice(0, ids.length / 2), ids.slice(ids.length / 2)];
  const isDense = rows[0].length > 3;
  const paddingCount = PADDING_CHARACTER_COUNTS[fontScale > 1 ? 'largeText' : 'normalText'];
  // A larger icon makes up for the smaller label, so that both grids have the same height.
  const iconSize = isCompact ? 26 : isDense ? 38 : 32;
  const getColumnFlex = (column: number): number =>
    isDense ? paddingCount + Math.max(...rows.map((row) => getLabel(row[column]).length)) : 1;

  return (
    <View style={[styles.grid, isCompact && styles.compactGrid]}>
      {rows.map((row) => (
        <View key={row[0]} style={[styles.row, isCompact && styles.compactRow]}>
          {row.map((id, column) => {
            const isPlaying = id === playingId;
            const color = isPlaying ? 'lightAccent' : 'text';
            return (
              <SpringPressable
                key={id}
                aria-label={getLabel(id)}
                aria-pressed={isPlaying}
                accessibilityState={{ selected: isPlaying }}
                haptic="selection"
                onPress={() => onPlay(id)}
                style={[
                  cardStyles.surface,
                  styles.card,
                  { flex: getColumnFlex(column) },
                  isCompact && styles.compactCard,
                  isPlaying && cardStyles.selected,
                ]}
              >
                <ExpressionIcon expressionId={id} size={iconSize} color={color} />
                <AppText
                  variant={isCompact || isDense ? 'caption' : 'strongSmall'}
                  align="center"
                  color={color}
                >
                  {getLabel(id)}
                </AppText>
              </SpringPressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  compactGrid: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  compactRow: { gap: spacing.xs },
  card: { alignItems: 'center', gap: 2, paddingVertical: 10, backgroundColor: colors.raisedCard },
  compactCard: { paddingVertical: 6 },
});
