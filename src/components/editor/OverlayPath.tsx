import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { colors, type ColorName } from '../../constants/theme';

export const AnimatedPath = Animated.createAnimatedComponent(Path);
const SHADOW_WIDTH = 1.5;

interface OverlayPathProps {
  path: DerivedValue<string>;
  color: ColorName;
  width: number;
  opacity?: number;
  testID?: string;
}

/** An animated stroke. Its dark edge ignores `opacity`, so it stays visible on a bright photo. */
export function OverlayPath({
  path,
  color,
  width,
  opacity = 1,
  testID,
}: OverlayPathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <AnimatedPath
        animatedProps={animatedProps}
        stroke={colors.overlayShadow}
        strokeWidth={width + SHADOW_WIDTH}
      />
      <AnimatedPath
        testID={testID}
        animatedProps={animatedProps}
        stroke={colors[color]}
        strokeWidth={width}
        strokeOpacity={opacity}
      />
    </G>
  );
}
