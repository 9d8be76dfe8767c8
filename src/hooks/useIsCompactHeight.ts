import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT_LIMIT = 700;

/** Returns true on short phones, where screens use tighter spacing. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}
