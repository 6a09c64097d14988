import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 3;

/** The ring waits until the form that changed it has closed. */
const PAGE_TRANSITION_MS = 300;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
}

/** Fills its parent. Reanimated skips the transition when the system asks for reduced motion. */
export function ProgressRing({ size, progress }: ProgressRingProps): ReactElement {
  const { colors, tones } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const shownProgress = useSharedValue(progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownProgress.get()),
  }));

  useEffect(() => {
    shownProgress.set(withDelay(PAGE_TRANSITION_MS, withTiming(progress, { duration: 600 })));
  }, [progress, shownProgress]);

  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <Svg width={size} height={size} style={styles.ring}>
      <Circle {...circle} stroke={colors.divider} />
      <AnimatedCircle
        {...circle}
        stroke={tones.completed.stripe}
        strokeDasharray={[circumference, circumference]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
