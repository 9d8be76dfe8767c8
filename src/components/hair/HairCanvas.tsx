import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, radii } from '../../constants/theme';
import type { HairDraft } from '../../hooks/hair/useHairDraft';
import { useHairGestures } from '../../hooks/hair/useHairGestures';
import type { HairImages } from '../../hooks/hair/useHairImages';
import { HairOverlay } from './HairOverlay';

interface HairCanvasProps {
  draft: HairDraft;
  images: HairImages;
}

/** The front render with the draggable hairstyle. The square render fills the available height. */
export function HairCanvas({ draft, images }: HairCanvasProps): ReactElement {
  const [size, setSize] = useState(0);
  const gesture = useHairGestures(draft, size);
  const { ownHairUri, bareUri, overlay, isLoading } = images;
  const hasHead = (overlay ? bareUri : ownHairUri) !== undefined;
  const label = draft.style
    ? `Your face with the ${draft.style.name} hairstyle`
    : 'Your face with your own hair';

  // Both heads stay mounted, so a change between them decodes nothing.
  const renderHead = (uri: string | undefined, isVisible: boolean): ReactElement => (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    />
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        aria-busy={isLoading}
        testID="hair-canvas"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
        style={styles.canvas}
      >
        <View style={[styles.layers, { width: size, height: size }]}>
          {renderHead(ownHairUri, overlay === null)}
          {renderHead(bareUri, overlay !== null)}
          {hasHead && overlay && (
            <HairOverlay image={overlay} livePlacement={draft.livePlacement} size={size} />
          )}
          {!hasHead && <ActivityIndicator aria-hidden color={colors.text} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.sceneBackground,
  },
  layers: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
