import type { ReactElement } from 'react';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../theme/theme';

interface SwipeDetectorProps {
  /** Receives 1 for the next page and -1 for the previous one, in the reading direction. */
  onSwipe: (pageOffset: number) => void;
  /** One native view that is not collapsable. */
  children: ReactElement;
}

export function SwipeDetector({ onSwipe, children }: SwipeDetectorProps): ReactElement {
  const forwardOffset = useTheme().isRtl ? -1 : 1;
  const createSwipe = (direction: Directions, pageOffset: number) =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => onSwipe(pageOffset));
  const swipes = Gesture.Race(
    createSwipe(Directions.LEFT, forwardOffset),
    createSwipe(Directions.RIGHT, -forwardOffset),
  );
  return (
    <GestureDetector gesture={swipes} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
