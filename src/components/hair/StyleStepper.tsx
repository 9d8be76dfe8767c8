import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { IconButton } from '../common/IconButton';
import { STYLE_OPTIONS } from './StyleCarousel';

const STEPS = [
  { icon: 'chevron-left', label: 'Previous style', offset: -1 },
  { icon: 'chevron-right', label: 'Next style', offset: 1 },
] as const;

interface StyleStepperProps {
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Shown between the two buttons. */
  children: ReactNode;
}

/** The alternative to swiping the carousel, which exposes only its current item to screen readers. */
export function StyleStepper({
  selectedIndex,
  onSelect,
  children,
}: StyleStepperProps): ReactElement {
  const handleStep = (index: number): void => {
    onSelect(index);
    AccessibilityInfo.announceForAccessibility(STYLE_OPTIONS[index]?.name ?? 'None');
  };

  const [previous, next] = STEPS.map(({ icon, label, offset }) => (
    <IconButton
      key={label}
      variant="overlay"
      haptic="selection"
      icon={icon}
      label={label}
      disabled={!(selectedIndex + offset in STYLE_OPTIONS)}
      onPress={() => handleStep(selectedIndex + offset)}
    />
  ));
  return (
    <View style={styles.row}>
      {previous}
      {children}
      {next}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
