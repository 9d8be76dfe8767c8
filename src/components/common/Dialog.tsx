import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  return (
    <Overlay isVisible={isVisible} label={title} placement="center" isModal onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <Card style={styles.dialog} onAccessibilityEscape={onCancel}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
          {children}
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
              isBusy={isBusy}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </Card>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  keyboardArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: 400, gap: spacing.md, padding: 20, borderRadius: radii.sheet },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  action: { flex: 1 },
});
