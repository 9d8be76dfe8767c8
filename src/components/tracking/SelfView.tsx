import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { SelfViewBounds } from '../../types/tracking';

const WINDOW_WIDTH_RATIO = 0.22;
const BORDER_WIDTH = 2;
const INNER_RADIUS = radii.card - BORDER_WIDTH;

interface SelfViewProps {
  isStarting: boolean;
  isRecording: boolean;
}

/** Frames the media worker's page, which shows the camera, and keeps the screen awake. */
export function SelfView({ isStarting, isRecording }: SelfViewProps): ReactElement {
  const { setSelfViewBounds } = useServices();
  const { width: windowWidth } = useWindowDimensions();
  const pictureRef = useRef<View>(null);
  const [bounds, setBounds] = useState<SelfViewBounds | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => setSelfViewBounds(bounds), [setSelfViewBounds, bounds]);
  useEffect(() => () => setSelfViewBounds(null), [setSelfViewBounds]);

  const handleLayout = (): void =>
    pictureRef.current?.measure((_x, _y, width, height, left, top) =>
      setBounds({ left, top, width, height, borderRadius: INNER_RADIUS }),
    );

  return (
    <View key={windowWidth} onLayout={handleLayout} style={styles.area}>
      <View style={[styles.frame, isRecording && styles.recordingFrame]}>
        <View
          ref={pictureRef}
          collapsable={false}
          role="img"
          aria-label="Your camera"
          aria-busy={isStarting}
          style={[styles.picture, { width: Math.round(WINDOW_WIDTH_RATIO * windowWidth) }]}
        >
          {isStarting && <ActivityIndicator aria-hidden color={colors.lightAccent} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    pointerEvents: 'none',
  },
  frame: {
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  recordingFrame: { borderColor: colors.error },
  picture: { aspectRatio: 3 / 4, justifyContent: 'center' },
});
