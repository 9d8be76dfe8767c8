import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HairStyle } from '../../data/hairStyles';

interface StyleImageProps {
  hairStyle: HairStyle;
  /** A CSS colour. Without one, the style is grey. */
  color: string | undefined;
  onLoad?: () => void;
}

/** Fills its parent with the bundled picture of `hairStyle` in `color`. */
export function StyleImage({ hairStyle, color, onLoad }: StyleImageProps): ReactElement {
  const imageProps = { accessibilityLabel: '', style: StyleSheet.absoluteFill };
  return (
    <>
      <Image {...imageProps} source={hairStyle.imageFile} tintColor={color} />
      <Image {...imageProps} source={hairStyle.shadingFile} onLoad={onLoad} />
    </>
  );
}
