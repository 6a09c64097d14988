import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const DIRECTIONAL_ICON_NAME = /-(left|right)$|^(logout|send|undo)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon, hidden from screen readers and mirrored if it points along the text. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors, isRtl } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.heading}
      style={isRtl && DIRECTIONAL_ICON_NAME.test(name) ? styles.mirrored : undefined}
    />
  );
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'upcoming', size = 40 }: IconCircleProps): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  return (
    <View style={[styles.circle, shape]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  circle: { alignItems: 'center', justifyContent: 'center' },
});
