import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import { getPhotoViewTransform } from '../../core/crop/cropTransform';
import { createDataUri } from '../../core/dataUri';
import type { Crop, DecodedPhoto } from '../../types/photo';

/** The photo view's long side in points before its transform. */
const VIEW_LONG_SIDE = 1024;

interface CroppedPhotoProps {
  photo: DecodedPhoto;
  crop: DerivedValue<Crop>;
  /** Side length in points. */
  size: number;
}

/** Shows `crop` as it will be stored, with the fill colour outside the photo. */
export function CroppedPhoto({ photo, crop, size }: CroppedPhotoProps): ReactElement {
  const source = { uri: createDataUri(photo) };
  const { width, height } = photo;
  const viewWidth = (VIEW_LONG_SIDE * width) / Math.max(width, height);
  const viewHeight = (viewWidth * height) / width;
  const frame = {
    left: (size - viewWidth) / 2,
    top: (size - viewHeight) / 2,
    width: viewWidth,
    height: viewHeight,
  };
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getPhotoViewTransform(crop.get(), { width, height }, size, viewWidth),
  }));

  return (
    <View aria-hidden style={[styles.clip, { width: size, height: size }]}>
      <Animated.View style={[styles.photo, frame, animatedStyle]}>
        <Image
          source={source}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="fill"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', backgroundColor: colors.photoFill, pointerEvents: 'none' },
  photo: { position: 'absolute' },
});
