import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Returns whether the system text size is so large that text columns must stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
