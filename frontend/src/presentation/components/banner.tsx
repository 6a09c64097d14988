import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  info: { tone: 'upcoming', icon: 'information-outline' },
  success: { tone: 'completed', icon: 'check-circle-outline' },
  warning: { tone: 'warning', icon: 'alert-outline' },
  error: { tone: 'overdue', icon: 'alert-circle-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  title?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  actions?: readonly LabelledAction[];
}

export function Banner({
  message,
  title,
  variant = 'info',
  icon,
  actions = [],
}: BannerProps): ReactElement {
  const { tone, icon: defaultIcon } = VARIANTS[variant];
  const { colors, tones } = useTheme();
  const { fill, text } = tones[tone];
  const isUrgent = variant === 'error' || variant === 'warning';
  return (
    <View
      role={isUrgent ? 'alert' : undefined}
      style={[styles.banner, actions.length > 0 && styles.withActions, { backgroundColor: fill }]}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={text} />
      <Column isFlexible>
        {title && (
          <Text variant="row" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="secondary" tone={tone}>
          {message}
        </Text>
        <Row isWrapping style={actions.length > 0 && styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} label={label} onPress={() => onPress()} style={styles.action}>
              <View style={[styles.pill, { backgroundColor: colors.card }]}>
                <Text variant="label" tone={tone} align="center">
                  {label}
                </Text>
              </View>
            </Touchable>
          ))}
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    padding: SPACING.md,
  },
  withActions: { paddingBottom: SPACING.sm },
  actions: { marginTop: SPACING.xs, rowGap: 0 },
  action: { maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: { borderRadius: RADIUS.dialog, paddingHorizontal: SPACING.md, paddingVertical: 7 },
});
