import { addDays, type CalendarDate, getWeekday } from '@/domain/dates/calendar_date';
import { addDuration } from '@/domain/dates/duration';

export const DAYS_PER_WEEK = 7;

/** The seven days of the week of `date`. `firstWeekday` is 0 for Sunday. */
export function listWeekDates(date: CalendarDate, firstWeekday: number): CalendarDate[] {
  const dayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(date, index - dayIndex));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** The first day of the month `monthCount` months after that of `date`. */
export function shiftMonth(date: CalendarDate, monthCount: number): CalendarDate {
  return addDuration(getMonthStart(date), `P${monthCount}M`);
}

/** The whole weeks that cover the month of `date`. */
export function listMonthWeeks(date: CalendarDate, firstWeekday: number): CalendarDate[][] {
  const [firstDate = date] = listWeekDates(getMonthStart(date), firstWeekday);
  const nextMonthStart = shiftMonth(date, 1);
  const weeks: CalendarDate[][] = [];
  for (let day = firstDate; day < nextMonthStart; day = addDays(day, DAYS_PER_WEEK)) {
    weeks.push(listWeekDates(day, firstWeekday));
  }
  return weeks;
}
