import type { PerspectiveCamera } from 'three';
import type { HeadScene } from '../../rendering/headScene';
import type { AnimationStore } from '../../stores/animationStore';
import type { CameraStore } from '../../stores/cameraStore';

/** Lower bound in points of the height in which the head is framed. */
const MIN_FRAME_HEIGHT = 96;

interface SceneFrame {
  head: HeadScene;
  camera: PerspectiveCamera;
  /** On-screen size of the canvas in points. */
  width: number;
  height: number;
}

interface FrameUpdate {
  /** False while the pose or the view needs further frames. */
  isSettled: boolean;
  /** Every value of the pose and the view. Equal lists yield the same picture of one head. */
  appliedValues: number[];
}

/** Applies the current pose and view. */
export function updateSceneFrame(
  { head, camera, width, height }: SceneFrame,
  animationStore: AnimationStore,
  cameraStore: CameraStore,
): FrameUpdate {
  const { pose, isSettled: isPoseSettled } = animationStore.getState().samplePose();
  head.applyPose(pose);

  // The head is framed between the insets, and the frustum is extended to the whole canvas. The
  // canvas is never resized, which would reallocate its buffers on every frame of a transition.
  const { view, insets, isSettled: isCameraSettled } = cameraStore.getState().sampleCamera();
  const frameHeight = Math.max(height - insets.top - insets.bottom, MIN_FRAME_HEIGHT);
  head.placeCamera(camera, view, width / frameHeight);
  camera.setViewOffset(width, frameHeight, 0, -insets.top, width, height);
  const { morphWeights, ...poseScalars } = pose;
  return {
    isSettled: isPoseSettled && isCameraSettled,
    appliedValues: [...morphWeights, ...[poseScalars, view, insets].flatMap<number>(Object.values)],
  };
}
