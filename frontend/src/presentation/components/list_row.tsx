import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/use_large_text';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, IconCircle, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { joinLabelParts, Touchable } from './touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** The current value of a setting, shown at the end of the row. */
  value?: string;
  isDestructive?: boolean;
}

function RowContent(props: RowContentProps): ReactElement {
  const { title, subtitle, icon, leading, value, isDestructive } = props;
  const isValueStacked = useIsLargeText();
  return (
    <>
      {icon && <IconCircle name={icon} size={36} tone={isDestructive ? 'overdue' : 'upcoming'} />}
      {leading}
      <Column isFlexible>
        <Text variant="row" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {value && isValueStacked ? <Text variant="secondary">{value}</Text> : null}
      </Column>
      {value && !isValueStacked ? (
        <Text variant="secondary" style={styles.value}>
          {value}
        </Text>
      ) : null}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron of a pressable row. It must not be a control if `onPress` is set. */
  trailing?: ReactNode;
  /** What a screen reader announces for `trailing` in a pressable row. */
  trailingLabel?: string;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { trailing, trailingLabel, onPress, ...content } = props;
  const { colors } = useTheme();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={joinLabelParts(content.title, content.subtitle, content.value, trailingLabel)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      {trailing === undefined ? <Icon name="chevron-right" color={colors.control} /> : trailing}
    </Touchable>
  );
}

const CHOICE_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface ChoiceRowProps extends RowContentProps {
  role: 'checkbox' | 'radio' | 'switch';
  isChecked: boolean;
  onPress: () => void;
}

/** A row that is a checkbox, a radio button or a switch as a whole. */
export function ChoiceRow({ role, isChecked, onPress, ...content }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const indicatorColor = isChecked ? colors.link : colors.control;
  return (
    <Touchable
      role={role}
      label={joinLabelParts(content.title, content.subtitle)}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      {role === 'switch' ? (
        <View
          style={[styles.track, isChecked && styles.trackOn, { backgroundColor: indicatorColor }]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.card }]} />
        </View>
      ) : (
        <Icon
          name={CHOICE_ICONS[role][isChecked ? 'checked' : 'unchecked']}
          size={24}
          color={indicatorColor}
        />
      )}
    </Touchable>
  );
}

/** A labelled read-only value. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.detail}>
      <Text variant="caption">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  value: { maxWidth: '40%' },
  detail: { paddingVertical: SPACING.sm },
  track: { width: 46, borderRadius: 14, padding: 3, alignItems: 'flex-start' },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
