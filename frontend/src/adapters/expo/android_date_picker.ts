import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../date_picker';
import { formatPickerValue, getPickerDates } from './picker_values';

/** Uses the imperative API: the library's component resets the selection when a callback prop changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(date, mode)),
  );
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerDates(props),
      mode,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
