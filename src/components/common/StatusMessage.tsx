import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusMessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Replaces the icon with a spinner. */
  isLoading?: boolean;
  /** For a parent that has no horizontal padding of its own. */
  hasGutter?: boolean;
  /** Actions, drawn below the text. */
  children?: ReactNode;
}

/** A loading or error state, centred in its parent. */
export function StatusMessage({
  title,
  message,
  icon = 'alert-circle-outline',
  isLoading = false,
  hasGutter = false,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <View style={[styles.container, hasGutter && styles.gutter]}>
      <View style={styles.badge}>
        {isLoading ? (
          <ActivityIndicator aria-label={title} color={colors.lightAccent} />
        ) : (
          <Icon name={icon} size={32} color="lightAccent" />
        )}
      </View>
      <AppText role="heading" variant="subheading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  gutter: { paddingHorizontal: spacing.gutter },
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: 32,
    backgroundColor: colors.accentTint,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
