import dayjs from 'dayjs';

import type { DatePickerProps } from '../date_picker';

/** A day without a daylight-saving transition, on which every time of day exists. */
const TIME_MODE_DATE = '2001-01-10';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function clampDate({ value, minimum, maximum }: DatePickerProps): string {
  if (minimum && value < minimum) {
    return minimum;
  }
  return maximum && value > maximum ? maximum : value;
}

/** Converts to the native picker's `Date` values, which are in the device's time zone. */
export function getPickerDates(props: DatePickerProps): PickerDates {
  if (props.mode === 'time') {
    return { value: dayjs(`${TIME_MODE_DATE}T${props.value}`).toDate() };
  }
  return {
    value: dayjs(`${clampDate(props)}T12:00`).toDate(),
    minimumDate: props.minimum ? dayjs(props.minimum).toDate() : undefined,
    maximumDate: props.maximum ? dayjs(props.maximum).endOf('day').toDate() : undefined,
  };
}

export function formatPickerValue(date: Date, mode: DatePickerProps['mode']): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}
