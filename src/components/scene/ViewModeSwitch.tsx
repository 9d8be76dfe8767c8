import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET } from '../../constants/theme';
import type { ViewMode } from '../../types/appearance';
import { SegmentedControl } from '../common/SegmentedControl';

export const VIEW_MODE_SWITCH_HEIGHT = MIN_TOUCH_TARGET;

const OPTIONS = [
  { value: '3d', label: '3D' },
  { value: 'photo', label: 'Photo' },
] as const;

interface ViewModeSwitchProps {
  value: ViewMode;
  /** Distance in points from the top of the canvas. */
  top: number;
  onChange: (viewMode: ViewMode) => void;
}

export function ViewModeSwitch({ top, ...props }: ViewModeSwitchProps): ReactElement {
  return (
    <SegmentedControl
      {...props}
      label="Show as"
      options={OPTIONS}
      style={[styles.control, { top }]}
    />
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute', alignSelf: 'center', width: 148 },
});
