import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AlertText } from './AlertText';
import { Card } from './Card';
import { Icon } from './Icon';

const TONES = {
  info: { name: 'information-outline', color: 'lightAccent' },
  warning: { name: 'alert-outline', color: 'warning' },
  error: { name: 'alert-circle-outline', color: 'error' },
  success: { name: 'check-circle', color: 'success' },
} as const;

interface NoticeCardProps {
  message: string;
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
  /** Actions, drawn below the message. */
  children?: ReactNode;
}

/** An inline explanation, such as a denied permission. */
export function NoticeCard({
  message,
  tone = 'info',
  style,
  children,
}: NoticeCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.row}>
        <Icon {...TONES[tone]} size={20} />
        <AlertText message={message} style={styles.message} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
  message: { flex: 1 },
});
