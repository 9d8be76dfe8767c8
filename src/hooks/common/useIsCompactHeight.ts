import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const COMPACT_HEIGHT_LIMIT = 700;
/** Multiplied by the font scale. */
const SCALED_HEIGHT_LIMIT = 640;

/** Returns true if the window is short for its text size; screens then use tighter spacing. */
export function useIsCompactHeight(): boolean {
  const heightLimit = Math.max(COMPACT_HEIGHT_LIMIT, SCALED_HEIGHT_LIMIT * useFontScale());
  return useWindowDimensions().height < heightLimit;
}
