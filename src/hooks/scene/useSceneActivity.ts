import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

interface SceneActivity {
  /** True while the screen is focused and the app is not in the background. */
  isVisible: boolean;
  /** Also false while the app is inactive, when iOS suspends expo-gl's command queue. */
  isActive: boolean;
  /** Number of times that the screen has become visible again. */
  returnCount: number;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useSceneActivity(): SceneActivity {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isVisible = useIsFocused() && appState !== 'background';
  const [previous, setPrevious] = useState({ isVisible, returnCount: 0 });
  if (previous.isVisible !== isVisible) {
    setPrevious({ isVisible, returnCount: previous.returnCount + Number(isVisible) });
  }
  return {
    isVisible,
    isActive: isVisible && appState !== 'inactive',
    returnCount: previous.returnCount,
  };
}
