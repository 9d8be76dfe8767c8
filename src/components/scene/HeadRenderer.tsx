import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useRef, useState } from 'react';
import type { PerspectiveCamera } from 'three';
import { colors } from '../../constants/theme';
import { createFramePacer } from '../../core/animation/framePacer';
import type { HeadScene } from '../../rendering/headScene';
import type { AnimationStore } from '../../stores/animationStore';
import type { CameraStore } from '../../stores/cameraStore';
import { CANVAS_SCALE, waitForPreviousFrame } from './androidGl';
import { updateSceneFrame } from './updateSceneFrame';

export interface HeadRendererProps {
  /** Null suspends rendering; the canvas keeps its last frame. */
  head: HeadScene | null;
  glassesOn: boolean;
  animationStore: AnimationStore;
  cameraStore: CameraStore;
  onFirstFrame: () => void;
  onContextLost: () => void;
}

/** The render loop. It requests frames only while the pose or the camera is changing. */
export function HeadRenderer({
  head,
  glassesOn,
  animationStore,
  cameraStore,
  onFirstFrame,
  onContextLost,
}: HeadRendererProps): null {
  const renderer = useThree((state) => state.gl);
  const invalidate = useThree((state) => state.invalidate);
  const drawnInputsRef = useRef<unknown[] | null>(null);
  const [framePacer] = useState(createFramePacer);
  const [renderError, setRenderError] = useState<unknown>(null);

  useEffect(() => {
    const canvas = renderer.domElement;
    canvas.addEventListener('webglcontextlost', onContextLost);
    return () => canvas.removeEventListener('webglcontextlost', onContextLost);
  }, [renderer, onContextLost]);

  useEffect(() => {
    const requestFrame = (): void => invalidate();
    requestFrame();
    const subscriptions = [animationStore, cameraStore].map((store) =>
      store.subscribe(requestFrame),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [head, glassesOn, animationStore, cameraStore, invalidate]);

  // A positive priority replaces fiber's own render call.
  useFrame(({ camera, size, viewport }) => {
    if (!head || size.width === 0) return;
    const timeMs = performance.now();
    // A slow GPU must not delay a touch.
    if (framePacer.shouldSkipFrame(timeMs)) return invalidate();
    try {
      head.setGlassesOn(glassesOn);
      const frame = {
        head,
        camera: camera as PerspectiveCamera,
        width: size.width / CANVAS_SCALE,
        height: size.height / CANVAS_SCALE,
      };
      const { isSettled, appliedValues } = updateSceneFrame(frame, animationStore, cameraStore);
      if (!isSettled) invalidate();

      // A track that holds its pose is still sampled, but not redrawn.
      const inputs = [head, glassesOn, size, viewport.dpr, ...appliedValues];
      const drawnInputs = drawnInputsRef.current;
      if (drawnInputs?.every((input, index) => input === inputs[index])) return;
      if (!isSettled) framePacer.recordDraw(timeMs);
      waitForPreviousFrame(renderer);
      renderer.setClearColor(colors.sceneBackground);
      renderer.render(head.root, camera);
      if (!drawnInputs) onFirstFrame();
      drawnInputsRef.current = inputs;
    } catch (error) {
      // An error boundary catches only what is thrown while React renders.
      setRenderError(error);
    }
  }, 1);

  if (renderError) throw renderError;
  return null;
}
