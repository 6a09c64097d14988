import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const COMPACT_MAX_WIDTH = 340;

/** True on the smallest phones, and on others with large text. */
export function useIsCompactWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_MAX_WIDTH;
}
