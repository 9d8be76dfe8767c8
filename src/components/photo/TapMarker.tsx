import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import { getPhotoToCropMatrix, transformPoint } from '../../core/crop/cropTransform';
import type { Point } from '../../types/layout';
import type { Crop } from '../../types/photo';

const DIAMETER = 24;

interface TapMarkerProps {
  /** In pixels of the photo; null marks the centre of the frame. */
  point: Point | null;
  crop: DerivedValue<Crop>;
  /** The frame's side in points. */
  size: number;
}

/** A ring that stays on a point of the photo while the crop moves. */
export function TapMarker({ point, crop, size }: TapMarkerProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = point
      ? transformPoint(getPhotoToCropMatrix(crop.get(), size), point)
      : { x: size / 2, y: size / 2 };
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID="tap-marker" style={[styles.marker, animatedStyle]}>
      <View style={[styles.ring, point && styles.placedRing]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -DIAMETER / 2,
    top: -DIAMETER / 2,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: 2,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
  ring: { flex: 1, borderRadius: DIAMETER / 2, borderWidth: 1, borderColor: colors.background },
  placedRing: { borderWidth: 3, borderColor: colors.accent },
});
