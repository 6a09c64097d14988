import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { Field, type FieldProps, useFieldStyles } from './field';
import { Text } from './text';

interface StepperFieldProps extends FieldProps {
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function StepperField(props: StepperFieldProps): ReactElement {
  const { value, minimum, maximum, onChange, ...field } = props;
  const { t } = useTranslation();
  const { outline } = useFieldStyles();
  return (
    <Field {...field}>
      <View style={outline}>
        <IconButton
          label={t('common.decrease', { label: field.label })}
          icon="minus"
          isDisabled={value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <Text align="center" aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          label={t('common.increase', { label: field.label })}
          icon="plus"
          isDisabled={value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, minWidth: 24, fontSize: 16 } });
