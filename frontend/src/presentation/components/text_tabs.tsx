import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import type { Option } from './chip';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TextTabs<Value>({ options, value, onChange }: TextTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="section"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'heading' : 'secondary'}
            >
              {option.label}
            </Text>
            <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  underline: { height: 2, marginTop: SPACING.xs },
  selectedUnderline: { backgroundColor: colors.heading },
}));
