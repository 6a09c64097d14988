import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'upcoming', icon }: BadgeProps): ReactElement {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="caption" weight="medium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    borderRadius: RADIUS.input,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
});
