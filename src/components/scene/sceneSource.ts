import { PerspectiveCamera, Vector3 } from 'three';
import { EYEBALL } from '../../constants/headSpace';
import { colors } from '../../constants/theme';
import type { FaceLocator } from '../../hooks/scene/touchGestures';
import type { FrameSource } from '../../rendering/frameSource';
import type { HeadScene } from '../../rendering/headScene';
import type { AnimationStore } from '../../stores/animationStore';
import type { CameraStore } from '../../stores/cameraStore';

/** Lower bound in points of the height in which the head is framed. */
const MIN_FRAME_HEIGHT = 96;

interface SceneInputs {
  head: HeadScene;
  animationStore: AnimationStore;
  cameraStore: CameraStore;
}

/** Returns the frames of the 3D Scene: `head` in the current pose and view. */
export function createSceneSource({
  head,
  animationStore,
  cameraStore,
}: SceneInputs): FrameSource & { mapToFace: FaceLocator } {
  const camera = new PerspectiveCamera();
  let canvasSize = { width: 1, height: 1 };
  return {
    updateFrame({ width, height }) {
      canvasSize = { width, height };
      const { view, insets, isSettled } = cameraStore.getState().sampleCamera();
      const { pose, motion } = animationStore.getState().samplePose(view);
      head.applyPose(pose);

      // The head is framed between the insets, and the frustum is extended to the whole canvas,
      // since resizing the canvas would reallocate its buffers on every frame of a transition.
      const frameHeight = Math.max(height - insets.top - insets.bottom, MIN_FRAME_HEIGHT);
      head.placeCamera(camera, view, width / frameHeight);
      camera.setViewOffset(width, frameHeight, 0, -insets.top, width, height);
      const { morphWeights, ...poseScalars } = pose;
      return {
        motion: isSettled ? motion : 'active',
        inputs: [
          head.appearanceStore.getState(),
          ...morphWeights,
          ...[poseScalars, view, insets].flatMap(Object.values),
        ],
      };
    },

    mapToFace({ x, y }) {
      const eyes = new Vector3(0, EYEBALL.centerY, EYEBALL.centerZ).applyMatrix4(
        camera.matrixWorldInverse,
      );
      const depth = eyes.clone().applyMatrix4(camera.projectionMatrix).z;
      return new Vector3((2 * x) / canvasSize.width - 1, 1 - (2 * y) / canvasSize.height, depth)
        .applyMatrix4(camera.projectionMatrixInverse)
        .sub(eyes);
    },

    drawFrame(renderer) {
      renderer.setClearColor(colors.sceneBackground);
      renderer.render(head.root, camera);
    },

    subscribe(requestFrame) {
      const subscriptions = [animationStore, cameraStore, head.appearanceStore].map((store) =>
        store.subscribe(requestFrame),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
