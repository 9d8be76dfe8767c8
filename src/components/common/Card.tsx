import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, glows, radii, spacing } from '../../constants/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[cardStyles.surface, cardStyles.padding, style]} />;
}

/** The card's appearance, for pressable cards too. */
export const cardStyles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  padding: { padding: spacing.md },
  selected: { boxShadow: `inset 3px 0 0 ${colors.accent}, ${glows.selection}` },
});
