import type { ReactElement } from 'react';
import { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import type { Viewport } from '../../core/layout/viewport';
import type { OutlinePress } from '../../hooks/editor/useEditorGestures';
import type { FeatureLayout } from '../../types/layout';
import { createGroupPath } from './GroupOutline';
import { AnimatedPath } from './OverlayPath';

interface PressedOutlineProps extends OutlinePress {
  layout: DerivedValue<FeatureLayout>;
  viewport: DerivedValue<Viewport>;
}

/** A glow under the outline that the current touch would select. */
export function PressedOutline({
  pressedGroupId,
  pressOpacity,
  layout,
  viewport,
}: PressedOutlineProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    d: createGroupPath(layout.get(), pressedGroupId.get(), viewport.get()),
    opacity: pressOpacity.get(),
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={colors.accent}
      strokeWidth={8}
      strokeOpacity={0.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
