import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DatePickerProps } from '../date_picker';
import { PickerSheet } from './picker_sheet';
import { formatPickerValue, getPickerDates } from './picker_values';

/** Wheels rather than a calendar, since birth dates lie decades back. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate } = getPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <PickerSheet
      {...props}
      onConfirm={() => props.onConfirm(formatPickerValue(selectedDate, props.mode))}
    >
      <DateTimePicker
        display="spinner"
        mode={props.mode}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={props.locale}
        themeVariant={props.isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.wheels}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
