import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface DoubleTapGuardProps {
  children: ReactNode;
}

/**
 * Ignores touches just after mounting, so that the second tap on a button does not press the button
 * that has replaced it.
 */
export function DoubleTapGuard({ children }: DoubleTapGuardProps): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[styles.buttons, !isEnabled && styles.disabled]}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  disabled: { pointerEvents: 'none' },
});
