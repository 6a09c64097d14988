import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AVATAR_COLORS, LIGHT_PALETTE } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { IconAvatar } from '../avatar';
import type { IconName } from '../icon';

const WIDTH = 272;
const HEIGHT = 250;

/** Below this window height, in points at the default text size, the drawing shrinks. */
const FULL_SIZE_MIN_WINDOW_HEIGHT = 700;
const COMPACT_SCALE = 0.6;

/** The drawn objects are paper, so they keep their colours in the dark theme. */
const { colors: LIGHT_COLORS, tones: LIGHT_TONES } = LIGHT_PALETTE;

/** The background follows the bubbles, whose positions mirror with the layout. */
const MIRROR_TRANSFORM = `translate(${WIDTH} 0) scale(-1 1)`;

const BUBBLE_POSITIONS = [
  { start: 0, top: 88 },
  { end: 0, top: 32 },
  { end: 12, top: 168 },
] as const;

function Check({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={10} fill={LIGHT_TONES.completed.stripe} />
      <Path
        d="M-4.5 0.5l3 3.2 6-7"
        fill="none"
        stroke={LIGHT_COLORS.card}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function Paper({ children }: { children: ReactNode }): ReactElement {
  return (
    <G transform="rotate(-6 136 125)">
      <Rect x={68} y={34} width={136} height={182} rx={16} fill={LIGHT_COLORS.card} />
      <Rect
        x={68}
        y={34}
        width={136}
        height={182}
        rx={16}
        fill="none"
        stroke={LIGHT_COLORS.accent}
        strokeOpacity={0.35}
        strokeWidth={2}
      />
      <Path d="M67 74V50a17 17 0 0 1 17-17h104a17 17 0 0 1 17 17v24z" fill={LIGHT_COLORS.accent} />
      <Rect x={86} y={50} width={56} height={9} rx={4.5} fill={LIGHT_COLORS.card} />
      {children}
    </G>
  );
}

function RecordCard(): ReactElement {
  return (
    <Paper>
      {[70, 52, 64, 44].map((lineWidth, index) => (
        <Rect
          key={lineWidth}
          x={114}
          y={92 + index * 29}
          width={lineWidth}
          height={9}
          rx={4.5}
          fill={LIGHT_COLORS.divider}
        />
      ))}
      {[96, 125, 154].map((y) => (
        <Check key={y} x={94} y={y} />
      ))}
      <Circle
        cx={94}
        cy={183}
        r={9}
        fill={LIGHT_TONES.due.fill}
        stroke={LIGHT_TONES.due.stripe}
        strokeWidth={2}
      />
    </Paper>
  );
}

function Calendar(): ReactElement {
  const days = [98, 128, 158, 188].flatMap((y) => [92, 121, 150, 179].map((x) => ({ x, y })));
  return (
    <Paper>
      {days.map(({ x, y }) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={7} fill={LIGHT_COLORS.divider} />
      ))}
      <Check x={121} y={98} />
      <Check x={179} y={128} />
      <Circle cx={121} cy={158} r={16} fill={LIGHT_TONES.due.stripe} opacity={0.25} />
      <Circle cx={121} cy={158} r={10} fill={LIGHT_TONES.due.stripe} />
    </Paper>
  );
}

function Shield(): ReactElement {
  return (
    <Paper>
      <Path
        d="M136 90l40 15v32c0 28-17 47-40 57-23-10-40-29-40-57v-32z"
        fill={LIGHT_COLORS.primary}
      />
      <Path
        d="M136 120v38M117 139h38"
        stroke={LIGHT_COLORS.card}
        strokeWidth={11}
        strokeLinecap="round"
      />
    </Paper>
  );
}

const SCENES = {
  family: { Drawing: RecordCard, icons: ['baby-face-outline', 'face-woman', 'dog'] },
  reminders: { Drawing: Calendar, icons: ['bell-ring-outline', 'account-group', 'airplane'] },
  advice: { Drawing: Shield, icons: ['stethoscope', 'book-open-variant', 'paw'] },
} satisfies Record<string, { Drawing: () => ReactElement; icons: IconName[] }>;

type SceneName = keyof typeof SCENES;

export function SceneIllustration({ scene }: { scene: SceneName }): ReactElement {
  const { colors, isRtl } = useTheme();
  const { Drawing, icons } = SCENES[scene];
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < FULL_SIZE_MIN_WINDOW_HEIGHT;
  return (
    <View aria-hidden style={[styles.frame, isCompact && styles.compact]}>
      <Svg width={WIDTH} height={HEIGHT}>
        <G transform={isRtl ? MIRROR_TRANSFORM : undefined}>
          <Circle cx={136} cy={125} r={118} fill={colors.tint} />
          <Circle cx={22} cy={32} r={11} fill={AVATAR_COLORS[2]} opacity={0.45} />
          <Circle cx={34} cy={222} r={7} fill={AVATAR_COLORS[4]} opacity={0.45} />
        </G>
        <Drawing />
      </Svg>
      {icons.map((icon, index) => (
        <View
          key={icon}
          style={[styles.bubble, BUBBLE_POSITIONS[index], { backgroundColor: colors.page }]}
        >
          <IconAvatar icon={icon} colorIndex={index} size={60} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  compact: {
    transform: [{ scale: COMPACT_SCALE }],
    marginVertical: (-HEIGHT * (1 - COMPACT_SCALE)) / 2,
  },
  bubble: { position: 'absolute', padding: 4, borderRadius: 34 },
});
