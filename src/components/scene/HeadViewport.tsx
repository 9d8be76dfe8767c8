import { Canvas } from '@react-three/fiber';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, spacing } from '../../constants/theme';
import { useOrbitGestures } from '../../hooks/scene/useOrbitGestures';
import { AppText } from '../common/AppText';
import { CANVAS_SCALE } from './androidGl';
import { HeadRenderer, type HeadRendererProps } from './HeadRenderer';

const LOADING_LABEL = 'Preparing your 3D face';

interface HeadViewportProps extends Omit<HeadRendererProps, 'onFirstFrame' | 'onContextLost'> {
  /** False suspends rendering. */
  isActive: boolean;
  /**
   * Each increment replaces the canvas. expo-gl can lose its context under another screen or in
   * the background without reporting it.
   */
  returnCount: number;
}

export const HeadViewport = memo(function HeadViewport({
  head,
  isActive,
  returnCount,
  ...rendererProps
}: HeadViewportProps): ReactElement {
  const gesture = useOrbitGestures(rendererProps.cameraStore);
  const [contextLossCount, setContextLossCount] = useState(0);
  const [drawnCanvasKey, setDrawnCanvasKey] = useState<number | null>(null);
  const handleContextLost = useCallback(() => setContextLossCount((count) => count + 1), []);

  // The replaced canvas shows its last frame until the new one has drawn.
  const canvasKey = returnCount + contextLossCount;
  const canvasKeys = [...new Set([drawnCanvasKey ?? canvasKey, canvasKey])];

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Your face in 3D"
          aria-busy={!head || drawnCanvasKey !== canvasKey}
          testID="scene-head"
          style={styles.viewport}
        >
          {canvasKeys.map((key) => (
            <View key={key} style={styles.canvasLayer}>
              <Canvas flat frameloop="demand">
                <HeadRenderer
                  {...rendererProps}
                  head={isActive && key === canvasKey ? head : null}
                  onFirstFrame={() => setDrawnCanvasKey(key)}
                  onContextLost={handleContextLost}
                />
              </Canvas>
            </View>
          ))}
        </View>
      </GestureDetector>
      {(!head || drawnCanvasKey === null) && (
        <View style={styles.overlay}>
          <View style={styles.progress}>
            <ActivityIndicator aria-label={LOADING_LABEL} color={colors.text} />
            <AppText variant="strongSmall">{LOADING_LABEL}</AppText>
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.sceneBackground },
  canvasLayer: {
    position: 'absolute',
    left: `${50 * (1 - CANVAS_SCALE)}%`,
    top: `${50 * (1 - CANVAS_SCALE)}%`,
    width: `${100 * CANVAS_SCALE}%`,
    height: `${100 * CANVAS_SCALE}%`,
    transform: [{ scale: 1 / CANVAS_SCALE }],
    // fiber's native Canvas adds a PanResponder that would claim every touch.
    pointerEvents: 'none',
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 12,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.backdrop,
  },
});
