import { Canvas } from '@react-three/fiber';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createFrameScheduler } from '../../core/animation/frameScheduler';
import { useSceneActivity } from '../../hooks/scene/useSceneActivity';
import type { FrameSource } from '../../rendering/frameSource';
import { KEEPS_COVERED_FRAME, RESOLUTION_RANGE } from './androidGl';
import { CanvasProgress } from './CanvasProgress';
import { RenderLoop } from './RenderLoop';

/** Makes fiber's web canvas measure its layout without the transform, as the native one does. */
const RESIZE_OPTIONS = { offsetSize: true };

interface GlCanvasProps {
  /** Null while it loads. */
  source: FrameSource | null;
  /** The accessible name of the picture. */
  label: string;
  /** Shown with a spinner while there is no picture. */
  loadingLabel: string;
  testID?: string;
}

/** Fills its parent with `source`, and draws only while its screen and the app are active. */
export function GlCanvas({ source, label, loadingLabel, testID }: GlCanvasProps): ReactElement {
  const { isActive, returnCount } = useSceneActivity();
  const [contextLossCount, setContextLossCount] = useState(0);
  const [drawnKey, setDrawnKey] = useState<number | null>(null);
  const [resolution, setResolution] = useState(RESOLUTION_RANGE.max);
  const [scheduler] = useState(() =>
    createFrameScheduler({ resolutionRange: RESOLUTION_RANGE, onResolutionChange: setResolution }),
  );

  // expo-gl can lose its context under another screen or in the background without reporting it, so
  // every return replaces the canvas. The replaced one stays until the new one has drawn.
  const canvasKey = returnCount + contextLossCount;
  const canvasKeys = [...new Set([drawnKey ?? canvasKey, canvasKey])];
  const hasPicture = KEEPS_COVERED_FRAME ? drawnKey !== null : drawnKey === canvasKey;

  // expo-gl sizes its buffers by the layout, so the resolution is set by scaling that layout.
  const layerStyle = {
    left: `${50 * (1 - resolution)}%`,
    top: `${50 * (1 - resolution)}%`,
    width: `${100 * resolution}%`,
    height: `${100 * resolution}%`,
    transform: [{ scale: 1 / resolution }],
  } as const;

  return (
    <View style={styles.fill}>
      <View
        accessible
        role="img"
        aria-label={label}
        aria-busy={!source || drawnKey !== canvasKey}
        testID={testID}
        style={styles.fill}
      >
        {canvasKeys.map((key) => (
          <View key={key} style={[styles.layer, layerStyle]}>
            <Canvas flat frameloop="never" resize={RESIZE_OPTIONS}>
              <RenderLoop
                source={isActive && key === canvasKey ? source : null}
                scheduler={scheduler}
                resolution={resolution}
                onDraw={() => setDrawnKey(key)}
                onContextLost={() => setContextLossCount((count) => count + 1)}
              />
            </Canvas>
          </View>
        ))}
      </View>
      {!(source && hasPicture) && <CanvasProgress label={loadingLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  // fiber's native Canvas adds a PanResponder that would claim every touch.
  layer: { position: 'absolute', pointerEvents: 'none' },
});
