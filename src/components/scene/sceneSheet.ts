import type { LayoutChangeEvent } from 'react-native';

export type SceneSheetName = 'animation' | 'speech' | 'view' | 'funnyFace' | 'friend';

export type SceneTrayName = 'switch' | 'glasses' | 'eyes';

export interface SceneSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** The scene frames the head above the reported height. */
  onLayout: (event: LayoutChangeEvent) => void;
}
