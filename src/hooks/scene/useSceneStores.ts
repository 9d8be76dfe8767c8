import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createAnimationStore, type AnimationStore } from '../../stores/animationStore';
import { createCameraStore, type CameraStore } from '../../stores/cameraStore';

const IDLE_SEED_COUNT = 1000;

interface SceneStores {
  animationStore: AnimationStore;
  cameraStore: CameraStore;
}

function getTimeMs(): number {
  return performance.now();
}

/** Creates the stores of one visit to the 3D Scene. Reduce Motion disables idle motion. */
export function useSceneStores(): SceneStores {
  const isMotionReduced = useReducedMotion();
  const [stores] = useState(() => ({
    animationStore: createAnimationStore({
      idleSeed: isMotionReduced ? null : Math.floor(Math.random() * IDLE_SEED_COUNT),
      getTimeMs,
    }),
    cameraStore: createCameraStore({ isMotionReduced, getTimeMs }),
  }));
  return stores;
}
