import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.15;

/** Whether the phone's text size needs layouts that wrap instead of truncating. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
