import { type CalendarDate, formatDateParts, getDateParts } from './calendar_date';

/** The date of `instant` (a Date or epoch milliseconds) in the device's time zone. */
export function toLocalDate(instant: Date | number): CalendarDate {
  const localTime = new Date(instant);
  return formatDateParts({
    year: localTime.getFullYear(),
    month: localTime.getMonth() + 1,
    day: localTime.getDate(),
  });
}

/** Epoch milliseconds of a wall-clock time on `date` in the device's time zone. */
export function toLocalInstant(date: CalendarDate, hour = 0, minute = 0): number {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, hour, minute).getTime();
}
