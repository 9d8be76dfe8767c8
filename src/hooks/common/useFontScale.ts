import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/theme';

/** Returns the factor that the system's text size applies to the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
