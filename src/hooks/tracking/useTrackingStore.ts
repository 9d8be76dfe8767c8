import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { showToast } from '../../services/common/toast';
import type { AnimationStore } from '../../stores/animationStore';
import type { SpeechStore } from '../../stores/speech/speechState';
import { createTrackingStore, type TrackingStore } from '../../stores/trackingStore';
import { useSceneActivity } from '../scene/useSceneActivity';

/** Returns the store of one visit to Copy me. Its camera runs while `isEnabled` and the screen is visible. */
export function useTrackingStore(
  speechStore: SpeechStore,
  animationStore: AnimationStore,
  isEnabled: boolean,
): TrackingStore {
  const services = useServices();
  const { isVisible, isActive } = useSceneActivity();
  const [store] = useState(() =>
    createTrackingStore({ services, speechStore, animationStore, showError: showToast }),
  );

  // A visit starts with the camera, unless a take still waits to be saved.
  useEffect(() => {
    const { take, closeTake } = speechStore.getState();
    if (take.status === 'review') closeTake();
  }, [speechStore]);

  useEffect(
    () => (isVisible && isEnabled ? store.getState().activateScreen() : undefined),
    [store, isVisible, isEnabled],
  );

  // iOS can interrupt the camera while the app is inactive but visible, as under Control Centre.
  useEffect(() => {
    if (isActive) store.getState().updateCamera();
  }, [store, isActive]);

  return store;
}
