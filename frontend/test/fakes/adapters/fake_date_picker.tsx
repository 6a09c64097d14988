import { useState, type ReactElement } from 'react';
import { Button, TextInput, View } from 'react-native';

import type { DatePickerProps } from '@/adapters/date_picker';

const DATE_PICKER_LABEL = 'Date picker';
const TIME_PICKER_LABEL = 'Time picker';

/**
 * A text input that takes `YYYY-MM-DD` or `HH:mm`; submitting it confirms the value.
 * It does not enforce `minimum` and `maximum`, so that tests reach a form's own validation.
 */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);
  return (
    <View>
      <TextInput
        accessibilityLabel={props.mode === 'date' ? DATE_PICKER_LABEL : TIME_PICKER_LABEL}
        value={value}
        selectTextOnFocus
        onChangeText={setValue}
        onSubmitEditing={() => props.onConfirm(value)}
      />
      <Button title={props.cancelLabel} onPress={props.onCancel} />
      <Button title={props.confirmLabel} onPress={() => props.onConfirm(value)} />
    </View>
  );
}
