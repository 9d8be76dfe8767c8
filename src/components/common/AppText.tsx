import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from '../../constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
