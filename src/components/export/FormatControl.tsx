import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../constants/theme';
import { FORMAT_LABELS } from '../../data/export/exportText';
import { useFontScale } from '../../hooks/common/useFontScale';
import { SegmentedControl } from '../common/SegmentedControl';

export type FormatChoice = keyof typeof FORMAT_LABELS;

/** Below this window width, at the default text size, the five labels need part of the gutter. */
const MIN_WINDOW_WIDTH = 350;

const OPTIONS = Object.entries(FORMAT_LABELS).map(([value, label]) => ({
  value: value as FormatChoice,
  label,
}));

interface FormatControlProps {
  value: FormatChoice;
  onChange: (format: FormatChoice) => void;
}

export function FormatControl(props: FormatControlProps): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_WINDOW_WIDTH * useFontScale();
  return (
    <SegmentedControl label="Format" options={OPTIONS} style={isNarrow && styles.wide} {...props} />
  );
}

const styles = StyleSheet.create({
  wide: { marginHorizontal: -spacing.md },
});
