import { addDays } from '@/domain/dates/calendar_date';

const SERIAL_DATE_PATTERN = /^([1-4]\d{4})(?:[.,]0+)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';

/** A date cell that lost its format holds a count of days. Returns other cells unchanged. */
export function expandSerialDate(cell: string): string {
  const dayCount = SERIAL_DATE_PATTERN.exec(cell)?.[1];
  return dayCount ? addDays(SPREADSHEET_EPOCH, Number(dayCount)) : cell;
}
