import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../constants/theme';
import { useFontScale } from '../../hooks/common/useFontScale';
import { AlertText } from '../common/AlertText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const RESERVED_LINE_COUNT = 2;

const TONES = {
  hint: { textColor: 'secondaryText', icon: null },
  advice: { textColor: 'text', icon: { name: 'information-outline', color: 'lightAccent' } },
  error: { textColor: 'errorText', icon: { name: 'alert-circle-outline', color: 'errorText' } },
} as const;

export interface Hint {
  message: string;
  tone: keyof typeof TONES;
}

/** The message under a photo. It reserves two lines, so that a change does not resize the photo. */
export function HintLine({ message, tone }: Hint): ReactElement {
  const { textColor, icon } = TONES[tone];

  const minHeight = RESERVED_LINE_COUNT * typography.small.lineHeight * useFontScale();

  return (
    <View style={[styles.line, { minHeight }]}>
      {icon && <Icon {...icon} size={18} />}
      {tone === 'hint' ? (
        <AppText variant="small" color={textColor} align="center" style={styles.message}>
          {message}
        </AppText>
      ) : (
        <AlertText color={textColor} message={message} style={styles.message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  message: { flexShrink: 1 },
});
