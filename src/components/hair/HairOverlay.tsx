import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { computeOverlayTransform } from '../../core/hair/placement';
import type { OverlayImage } from '../../hooks/hair/useHairImages';
import type { HairPlacement } from '../../types/appearance';
import { StyleImage } from './StyleImage';

interface HairOverlayProps {
  image: OverlayImage;
  /** The colour of a bundled picture. */
  color: string | undefined;
  livePlacement: SharedValue<HairPlacement>;
  /** Side length in points. */
  size: number;
}

interface OverlayLayerProps extends HairOverlayProps {
  onLoad: () => void;
}

function OverlayLayer({
  image,
  color,
  livePlacement,
  size,
  onLoad,
}: OverlayLayerProps): ReactElement {
  // Worklets copy what they capture, which must not include the image's data.
  const { placement, anchorY } = image;
  const animatedStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = computeOverlayTransform(
      placement,
      livePlacement.get(),
      anchorY,
    );
    return {
      transform: [{ translateX: translateX * size }, { translateY: translateY * size }, { scale }],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      {typeof image.source === 'string' ? (
        <Image
          source={image.source}
          accessibilityLabel=""
          cachePolicy="none"
          onLoad={onLoad}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <StyleImage hairStyle={image.source} color={color} onLoad={onLoad} />
      )}
    </Animated.View>
  );
}

/** Shows `image` at `livePlacement`. The previous image stays until `image` has been decoded. */
export function HairOverlay({ image, ...layerProps }: HairOverlayProps): ReactElement[] {
  const [loadedImage, setLoadedImage] = useState(image);
  const layers = loadedImage.key === image.key ? [image] : [loadedImage, image];
  return layers.map((layer) => (
    <OverlayLayer
      key={layer.key}
      image={layer}
      onLoad={() => layer === image && setLoadedImage(image)}
      {...layerProps}
    />
  ));
}
