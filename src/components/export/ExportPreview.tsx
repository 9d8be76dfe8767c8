import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../constants/theme';
import type { ExportPreviewImage } from '../../hooks/export/useExportPreview';
import type { ExportOptions } from '../../types/export';
import { AppText } from '../common/AppText';
import { Checkerboard } from './Checkerboard';

interface ExportPreviewProps {
  image: ExportPreviewImage;
  options: ExportOptions;
  style?: StyleProp<ViewStyle>;
}

/** Draws `image` over the background that `options` select. */
export function ExportPreview({ image, options, style }: ExportPreviewProps): ReactElement {
  const { uri, isLoading } = image;
  const { format, background, isTransparent } = options;
  const backgroundColor = format === 'glb' ? colors.sceneBackground : background;
  return (
    <View
      accessible
      role="img"
      aria-label="Preview"
      aria-busy={isLoading}
      style={[styles.preview, { backgroundColor }, style]}
    >
      {format === 'png' && isTransparent && <Checkerboard />}
      {uri !== null && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors.text} style={styles.badge} />}
      {!isLoading && uri === null && (
        <AppText variant="small" style={styles.badge}>
          There is no preview.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  badge: { padding: 12, borderRadius: radii.button, backgroundColor: colors.backdrop },
});
