import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../hooks/use_large_text';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import type { Option } from './chip';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isStacked && styles.sideBySide]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isStacked && styles.equalWidth,
              isSelected && styles.selectedSegment,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} />}
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'regular'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sideBySide: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  track: {
    backgroundColor: colors.tint,
    borderRadius: RADIUS.card,
    padding: 3,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.input + 1,
    borderWidth: 1,
    borderColor: colors.tint,
    paddingHorizontal: SPACING.xs,
  },
  selectedSegment: { backgroundColor: colors.card, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
