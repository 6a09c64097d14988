import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';
import { toLocalInstant } from '@/domain/dates/local_time';

const REMINDER_HOUR = 9;

/** Epoch milliseconds of 09:00 on `date` in `timeZone`. */
export function getFireTime(date: CalendarDate, timeZone: string): number {
  return toLocalInstant(date, REMINDER_HOUR, 0, timeZone);
}

/** The first day whose reminder time lies after `now`, in epoch milliseconds. */
export function getStartDate(today: CalendarDate, now: number, timeZone: string): CalendarDate {
  return getFireTime(today, timeZone) > now ? today : addDays(today, 1);
}
