import type { ReactElement } from 'react';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '../theme/theme';

interface SwipeDetectorProps {
  /** Receives 1 for the next page and -1 for the previous one, in the reading direction. */
  onTurnPage: (pageCount: number) => void;
  /** One native view that is not collapsable. */
  children: ReactElement;
}

export function SwipeDetector({ onTurnPage, children }: SwipeDetectorProps): ReactElement {
  const forwardCount = useTheme().isRtl ? -1 : 1;
  const createSwipe = (direction: Directions, pageCount: number) =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => onTurnPage(pageCount));
  const swipes = Gesture.Race(
    createSwipe(Directions.LEFT, forwardCount),
    createSwipe(Directions.RIGHT, -forwardCount),
  );
  return (
    <GestureDetector gesture={swipes} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
