import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import type { Colors } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface VariantColors {
  content: keyof Colors;
  fill?: keyof Colors;
  border?: keyof Colors;
}

const VARIANT_COLORS = {
  primary: { content: 'onPrimary', fill: 'primary', border: 'primary' },
  secondary: { content: 'heading', fill: 'card', border: 'accent' },
  danger: { content: 'onDanger', fill: 'danger', border: 'danger' },
  link: { content: 'link' },
  quietLink: { content: 'secondary' },
  dangerLink: { content: 'danger' },
} satisfies Record<string, VariantColors>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border }: VariantColors = VARIANT_COLORS[variant];
  const pillStyle = fill &&
    border && [styles.pill, { backgroundColor: colors[fill], borderColor: colors[border] }];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, pillStyle, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={fill ? 20 : 18} color={colors[content]} />}
      <Text variant="row" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: keyof Colors;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'link',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.icon}>
      <Icon name={icon} size={24} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pill: {
    minHeight: 50,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center' },
});
