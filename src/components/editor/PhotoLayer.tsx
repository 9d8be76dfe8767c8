import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { Viewport } from '../../core/layout/viewport';

/** The layer's side length in points before its transform. */
const LAYER_SIZE = 512;

interface PhotoLayerProps {
  uri: string;
  viewport: DerivedValue<Viewport>;
}

export function PhotoLayer({ uri, viewport }: PhotoLayerProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = viewport.get();
    const centerOffset = (scale - LAYER_SIZE) / 2;
    return {
      transform: [
        { translateX: offsetX + centerOffset },
        { translateY: offsetY + centerOffset },
        { scale: scale / LAYER_SIZE },
      ],
    };
  });

  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="memory"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, width: LAYER_SIZE, height: LAYER_SIZE },
});
