import { useCallback } from 'react';
import type { ScreenProps } from '../../types/navigation';

type Navigation = Pick<ScreenProps<'Projects'>['navigation'], 'isFocused' | 'goBack'>;

/** Returns a function that leaves the screen once. A second `goBack` would also pop the one below. */
export function useGoBack(navigation: Navigation): () => void {
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
