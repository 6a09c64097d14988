import { useWindowDimensions } from 'react-native';

/** The narrowest window, in points at the default text size, that fits texts side by side. */
const SIDE_BY_SIDE_MIN_WIDTH = 300;

/** True if the system's text size is so large for the window that texts must be stacked. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIDE_BY_SIDE_MIN_WIDTH;
}
