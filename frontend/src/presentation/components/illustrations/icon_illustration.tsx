import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { AVATAR_COLORS } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from '../icon';

/** An icon on a tilted card, in the style of the welcome pages. */
export function IconIllustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 168 140" style={StyleSheet.absoluteFill}>
        <Circle cx={84} cy={70} r={66} fill={colors.tint} />
        <Circle cx={14} cy={26} r={8} fill={AVATAR_COLORS[2]} opacity={0.55} />
        <Circle cx={156} cy={112} r={6} fill={AVATAR_COLORS[4]} opacity={0.55} />
        <Circle cx={150} cy={24} r={4} fill={AVATAR_COLORS[1]} opacity={0.7} />
        <Rect
          x={45}
          y={31}
          width={78}
          height={78}
          rx={18}
          fill={colors.card}
          stroke={colors.accent}
          strokeOpacity={0.4}
          strokeWidth={2}
          transform="rotate(-6 84 70)"
        />
      </Svg>
      <Icon name={icon} size={42} color={colors.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 168, height: 140, alignItems: 'center', justifyContent: 'center' },
});
