import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { PixelRatio, Platform } from 'react-native';
import type { WebGLRenderer } from 'three';
import { clamp } from '../../core/math';

const SAMPLES_PER_POINT = { min: 1.5, target: 4 };
const MAX_SUPERSAMPLING = 1.5;

/**
 * Size of the canvas relative to the view that shows it. expo-gl chooses an EGL configuration
 * without multisampling on Android, so there the canvas starts larger and is scaled down: the
 * compositor's bilinear filter then supersamples it.
 */
export const RESOLUTION_RANGE = {
  min: Math.min(1, SAMPLES_PER_POINT.min / PixelRatio.get()),
  max:
    Platform.OS === 'android'
      ? clamp(SAMPLES_PER_POINT.target / PixelRatio.get(), 1, MAX_SUPERSAMPLING)
      : 1,
};

/** Android destroys the surface of a `TextureView` whose screen is covered. */
export const KEEPS_COVERED_FRAME = Platform.OS !== 'android';

/**
 * Blocks until Android's GL thread has executed the previous frame. `endFrameEXP` queues frames
 * without limit, so a slow GPU would otherwise lag ever further behind the audio. iOS is exempt:
 * it suspends its GL queue while the app is inactive, which would block the JavaScript thread.
 */
export function waitForPreviousFrame(renderer: WebGLRenderer): void {
  if (Platform.OS === 'android') (renderer.getContext() as ExpoWebGLRenderingContext).flushEXP();
}
