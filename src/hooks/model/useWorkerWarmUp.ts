import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useModelStoreApi } from '../../contexts/ModelStoreContext';

/**
 * Warms up the media worker while the screen is focused, since on Android nothing reaches it behind
 * the picker. Returns false if the phone cannot run it.
 */
export function useWorkerWarmUp(): boolean {
  const modelStore = useModelStoreApi();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const controller = new AbortController();
    void modelStore.getState().warmUpWorker(controller.signal);
    return () => controller.abort();
  }, [isFocused, modelStore]);
  return useStore(modelStore, ({ warmUp }) => warmUp.status === 'supported');
}
