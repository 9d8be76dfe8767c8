import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../../constants/theme';
import { getFeatureGroup, getGroupCenter } from '../../core/layout/featureGroups';
import { projectPoint, type Viewport } from '../../core/layout/viewport';
import type { DragTarget } from '../../types/editor';
import type { FeatureLayout } from '../../types/layout';

/** The magnifier's size as fractions of the frame's side. */
const WIDTH_RATIO = 0.44;
const HEIGHT_RATIO = 0.28;

/** The magnifier's scale is the larger of these multiples of the frame's and the viewport's. */
const FRAME_MAGNIFICATION = 2.2;
const VIEWPORT_MAGNIFICATION = 1.5;

const FADE_TIMING = { duration: 120 };

interface MagnifierProps {
  frameSize: number;
  layout: DerivedValue<FeatureLayout>;
  viewport: DerivedValue<Viewport>;
  dragTarget: DerivedValue<DragTarget | null>;
  /** Draws the photo and its outlines in the magnified viewport. */
  children: (viewport: DerivedValue<Viewport>) => ReactNode;
}

/** Shows what the finger covers during a drag, in a corner of the frame away from it. */
export function Magnifier({
  frameSize,
  layout,
  viewport,
  dragTarget,
  children,
}: MagnifierProps): ReactElement {
  const width = Math.round(frameSize * WIDTH_RATIO);
  const height = Math.round(frameSize * HEIGHT_RATIO);
  const magnifiedViewport = useSharedValue<Viewport>({ scale: frameSize, offsetX: 0, offsetY: 0 });
  const isOnRight = useSharedValue(false);

  useAnimatedReaction(
    () => {
      const target = dragTarget.get();
      if (target === null) return null;
      const group = getFeatureGroup(layout.get(), target.groupId);
      return target.focusIndex === null ? getGroupCenter(group) : group.points[target.focusIndex];
    },
    (focus, previousFocus) => {
      if (focus === null) return;
      const scale = Math.max(
        frameSize * FRAME_MAGNIFICATION,
        viewport.get().scale * VIEWPORT_MAGNIFICATION,
      );
      magnifiedViewport.set({
        scale,
        offsetX: width / 2 - focus.x * scale,
        offsetY: height / 2 - focus.y * scale,
      });
      const { x, y } = projectPoint(viewport.get(), focus);
      const isNearMagnifier = y < height + spacing.xl && Math.abs(x - frameSize / 2) > spacing.md;
      if (previousFocus === null || isNearMagnifier) isOnRight.set(x < frameSize / 2 - spacing.md);
    },
  );

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(dragTarget.get() === null ? 0 : 1, FADE_TIMING),
    transform: [{ translateX: isOnRight.get() ? frameSize - width - 2 * spacing.sm : 0 }],
  }));

  return (
    <Animated.View testID="magnifier" style={[styles.magnifier, { width, height }, animatedStyle]}>
      {children(magnifiedViewport)}
      <View style={[StyleSheet.absoluteFill, styles.border]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  border: { borderRadius: radii.md, borderWidth: 2, borderColor: colors.text },
});
