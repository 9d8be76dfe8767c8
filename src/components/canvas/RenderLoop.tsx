import { useThree } from '@react-three/fiber';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FrameMotion, FrameScheduler } from '../../core/animation/frameScheduler';
import type { FrameSource } from '../../rendering/frameSource';
import { waitForPreviousFrame } from './androidGl';

interface RenderLoopProps {
  /** Null suspends rendering; the canvas keeps its last frame. */
  source: FrameSource | null;
  scheduler: FrameScheduler;
  /** Size of the canvas's layout relative to its size on screen. */
  resolution: number;
  onDraw: () => void;
  onContextLost: () => void;
}

/** Draws `source` when `scheduler` allows, and requests frames only while something moves. */
export function RenderLoop({
  source,
  scheduler,
  resolution,
  onDraw,
  onContextLost,
}: RenderLoopProps): null {
  const renderer = useThree((state) => state.gl);
  const size = useThree((state) => state.size);
  const [renderError, setRenderError] = useState<unknown>(null);
  const reportDraw = useEffectEvent(onDraw);
  // `size` follows a new `resolution` one layout later, so only `size` restarts the loop.
  const getResolution = useEffectEvent(() => resolution);

  useEffect(() => {
    const canvas = renderer.domElement;
    canvas.addEventListener('webglcontextlost', onContextLost);
    return () => canvas.removeEventListener('webglcontextlost', onContextLost);
  }, [renderer, onContextLost]);

  useEffect(() => {
    if (!source || size.width === 0) return undefined;
    const screenSize = {
      width: size.width / getResolution(),
      height: size.height / getResolution(),
    };
    let frameId: number | null = null;
    let motion: FrameMotion = 'active';
    let drawnInputs: readonly unknown[] | null = null;

    const drawFrame = (timeMs: number): void => {
      const { inputs, ...frame } = source.updateFrame(screenSize);
      motion = frame.motion;
      // A track that holds its pose is still sampled, but not redrawn.
      if (drawnInputs?.every((input, index) => input === inputs[index])) return;
      if (motion !== 'settled') scheduler.recordDraw(timeMs);
      waitForPreviousFrame(renderer);
      source.drawFrame(renderer);
      if (!drawnInputs) reportDraw();
      drawnInputs = inputs;
    };

    const handleAnimationFrame = (timeMs: number): void => {
      try {
        if (scheduler.isFrameDue(timeMs, motion)) drawFrame(timeMs);
      } catch (error) {
        // An error boundary catches only what is thrown while React renders.
        return setRenderError(error);
      }
      frameId = motion === 'settled' ? null : requestAnimationFrame(handleAnimationFrame);
    };

    const requestFrame = (): void => {
      motion = 'active';
      if (frameId === null) frameId = requestAnimationFrame(handleAnimationFrame);
    };

    requestFrame();
    const unsubscribe = source.subscribe(requestFrame);
    return () => {
      unsubscribe();
      if (frameId !== null) cancelAnimationFrame(frameId);
    };
  }, [renderer, scheduler, size, source]);

  if (renderError) throw renderError;
  return null;
}
