import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import type { PressAction } from '../../hooks/common/usePressGuard';
import { AppText } from './AppText';
import { Card } from './Card';
import { PillButton } from './PillButton';

export interface DialogCardProps {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: PressAction;
  onCancel: () => void;
  children?: ReactNode;
}

export function DialogCard({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: DialogCardProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
      <Card style={[styles.dialog, { marginTop: insets.top }]} onAccessibilityEscape={onCancel}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <PillButton
            label="Cancel"
            variant="secondary"
            isCompact
            onPress={onCancel}
            style={styles.action}
          />
          <PillButton
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isCompact
            onPress={onConfirm}
            style={styles.action}
          />
        </View>
      </Card>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  keyboardArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: 20,
    marginBottom: spacing.sm,
    padding: 20,
    borderRadius: radii.sheet,
    borderColor: colors.strongBorder,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: 12 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
