import { memoizeByValue } from '@/domain/utils/memoize';

import { type CalendarDate, partsToDayNumber, toCalendarDate, toDayNumber } from './calendar_date';
import { DAY_MS, MINUTE_MS } from './time_units';

const getFormat = memoizeByValue(
  (timeZone: string | undefined) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

/**
 * The wall-clock time at `instant`, to the minute, as milliseconds since 1970-01-01 00:00. Hermes
 * caches the offset that Date's local getters use, so they are wrong after a change of time zone.
 */
function getWallClockTime(instant: number, timeZone: string | undefined): number {
  const fields = getFormat(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = fields.map(Number);
  // This format writes the hour after midnight as 24.
  return partsToDayNumber(year, month, day) * DAY_MS + ((hour % 24) * 60 + minute) * MINUTE_MS;
}

/** The date of `instant` (a Date or epoch milliseconds) in an IANA zone, by default the system's. */
export function toLocalDate(instant: Date | number, timeZone?: string): CalendarDate {
  return toCalendarDate(Math.floor(getWallClockTime(Number(instant), timeZone) / DAY_MS));
}

/** Epoch milliseconds of a wall-clock time on `date` in an IANA zone, by default the system's. */
export function toLocalInstant(
  date: CalendarDate,
  hour = 0,
  minute = 0,
  timeZone?: string,
): number {
  const wallClockTime = toDayNumber(date) * DAY_MS + (hour * 60 + minute) * MINUTE_MS;
  const getOffset = (instant: number): number => getWallClockTime(instant, timeZone) - instant;
  // The second lookup corrects the first where the offset changes between the two instants.
  return wallClockTime - getOffset(wallClockTime - getOffset(wallClockTime));
}

/** The wall-clock time of `instant` as `HH:mm`, in an IANA zone, by default the system's. */
export function toLocalTime(instant: Date | number, timeZone?: string): string {
  return new Date(getWallClockTime(Number(instant), timeZone)).toISOString().slice(11, 16);
}

/** Epoch milliseconds of the wall-clock `time`, given as `HH:mm`, on `date`. */
export function combineDateAndTime(date: CalendarDate, time: string, timeZone?: string): number {
  const [hour, minute] = time.split(':').map(Number);
  return toLocalInstant(date, hour, minute, timeZone);
}
