import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, spacing } from '../../constants/theme';
import type { HairDraft } from '../../hooks/hair/useHairDraft';
import { useHairGestures } from '../../hooks/hair/useHairGestures';
import type { HairImages } from '../../hooks/hair/useHairImages';
import { AppText } from '../common/AppText';
import { HairOverlay } from './HairOverlay';

interface HairCanvasProps {
  draft: HairDraft;
  images: HairImages;
  styleColor: string | undefined;
}

/** The front render with the draggable hairstyle. The square render fills the available height. */
export function HairCanvas({ draft, images, styleColor }: HairCanvasProps): ReactElement {
  const [size, setSize] = useState(0);
  const [isHeld, setIsHeld] = useState(false);
  const gesture = useHairGestures(draft, size, setIsHeld);
  const { originalUri, ownHairUri, bareUri, overlay, isLoading } = images;
  const hasHead = (draft.style ? bareUri : ownHairUri) !== undefined;
  const label = draft.style
    ? `Your face with the ${draft.style.name} hairstyle`
    : 'Your face with your own hair';

  // All heads stay mounted, so a change between them decodes nothing.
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
          {renderHead(ownHairUri, draft.style === null)}
          {renderHead(bareUri, draft.style !== null)}
          {hasHead && overlay && (
            <HairOverlay
              image={overlay}
              color={styleColor}
              livePlacement={draft.livePlacement}
              size={size}
            />
          )}
          {renderHead(originalUri, isHeld)}
          {!hasHead && <ActivityIndicator aria-hidden color={colors.text} />}
        </View>
        {isHeld && (
          <AppText variant="label" style={styles.badge}>
            Before
          </AppText>
        )}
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
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.backdrop,
    userSelect: 'none',
  },
  hidden: { opacity: 0 },
});
