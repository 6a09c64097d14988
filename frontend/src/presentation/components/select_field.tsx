import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Field, type FieldProps, useFieldStyles } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { joinLabelParts, Touchable } from './touchable';

interface SelectFieldProps extends FieldProps {
  /** The text of the chosen value, or null to show `placeholder`. */
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  hasWarning?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a picker. */
export function SelectField(props: SelectFieldProps): ReactElement {
  const { valueText, placeholder, icon = 'chevron-down', hasWarning, onPress, ...field } = props;
  const { colors } = useTheme();
  const { outline, padded, warning, invalid } = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        label={joinLabelParts(field.label, valueText ?? placeholder)}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[outline, padded, hasWarning && warning, Boolean(field.error) && invalid]}
      >
        <Text color={valueText === null ? 'secondary' : 'text'} style={styles.value}>
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={20} color={colors.secondary} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16, paddingVertical: SPACING.sm },
});
