import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

function renderToast({ type, text1, isVisible, hide }: ToastConfigParams<unknown>): ReactElement {
  const isError = type === 'error';
  return (
    // A toast covers the Back button, so a tap dismisses it.
    <Card
      onTouchEnd={() => hide()}
      role="alert"
      aria-hidden={!isVisible}
      style={[styles.toast, isError && styles.error]}
    >
      <Icon
        name={isError ? 'alert-circle-outline' : 'information-outline'}
        size={22}
        color={isError ? 'error' : 'lightAccent'}
      />
      <AppText variant="small" style={styles.message}>
        {text1}
      </AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = { info: renderToast, error: renderToast };

/** Draws toasts. The most recently mounted host receives them. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast type="info" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 400,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.raisedCard,
    borderColor: colors.strongBorder,
  },
  error: { borderColor: colors.error },
  message: { flex: 1 },
});
