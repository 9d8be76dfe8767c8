import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
} from '../../constants/theme';
import { AlertText } from './AlertText';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  /** The accessible name; shown above the input unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
      />
      {error ? <AlertText color="errorText" message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.inputFill,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  focused: { borderColor: colors.accent, outlineStyle: 'solid', outlineWidth: 0 },
  invalid: { borderColor: colors.error },
});
