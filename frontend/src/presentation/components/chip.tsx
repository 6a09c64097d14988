import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, role = 'button', isSelected = false, icon } = props;
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'heading';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.tint }]}>
        {icon && <Icon name={icon} size={16} color={colors[contentColor]} />}
        <Text variant="label" color={contentColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Keeps the chips on one scrolling line instead of wrapping them. */
  isScrollable?: boolean;
}

/** Chips of which exactly one is selected. */
export function ChipGroup<Value>(props: ChipGroupProps<Value>): ReactElement {
  const { label, options, value, onChange, isScrollable } = props;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isScrollable && styles.wrapping]}
    >
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolledContent}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.input,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  // The chips scroll through the page's margins to the edges of the screen.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  scrolledContent: { paddingHorizontal: PAGE_MARGIN },
});
