import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, typography } from '../../constants/theme';
import { AppText, MAX_FONT_SCALE } from '../common/AppText';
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
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const minHeight = RESERVED_LINE_COUNT * typography.small.lineHeight * fontScale;

  useEffect(() => {
    if (tone !== 'hint') AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  return (
    <View style={[styles.line, { minHeight }]}>
      {icon && <Icon {...icon} size={18} />}
      <AppText
        role={icon ? 'alert' : undefined}
        variant="small"
        color={textColor}
        align={icon ? 'left' : 'center'}
        style={styles.message}
      >
        {message}
      </AppText>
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
