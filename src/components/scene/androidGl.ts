import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { PixelRatio, Platform } from 'react-native';
import type { WebGLRenderer } from 'three';
import { clamp } from '../../core/math';

const TARGET_SAMPLES_PER_POINT = 4;
const MAX_CANVAS_SCALE = 1.5;

/**
 * Size of the canvas relative to the view that shows it. expo-gl chooses an EGL configuration
 * without multisampling on Android, so there the canvas is laid out larger and scaled down: the
 * compositor's bilinear filter then supersamples it.
 */
export const CANVAS_SCALE =
  Platform.OS === 'android'
    ? clamp(TARGET_SAMPLES_PER_POINT / PixelRatio.get(), 1, MAX_CANVAS_SCALE)
    : 1;

/**
 * Blocks until Android's GL thread has executed the previous frame. `endFrameEXP` queues frames
 * without limit, so a slow GPU would otherwise lag ever further behind the audio. iOS is exempt:
 * it suspends its GL queue while the app is inactive, which would block the JavaScript thread.
 */
export function waitForPreviousFrame(renderer: WebGLRenderer): void {
  if (Platform.OS === 'android') (renderer.getContext() as ExpoWebGLRenderingContext).flushEXP();
}
