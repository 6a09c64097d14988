import { memoizeByValue } from '@/domain/utils/memoize';

/** `YYYY-MM-DD`, without a time zone. Two such strings compare in date order with `<` and `>`. */
export type CalendarDate = string;

/** Days since 1970-01-01. */
export type DayNumber = number;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// The conversions count years from 1 March, which puts the leap day at the end of a year. They are
// the engine's hottest code, so they divide with `| 0`, which is exact for years after 0.
const DAYS_FROM_YEAR_ZERO_TO_EPOCH = 719468;
const AVERAGE_DAYS_PER_YEAR = 365.2425;
const DAYS_PER_FIVE_MONTHS = 153;

function countDaysBeforeYear(year: number): number {
  return year * 365 + ((year / 4) | 0) - ((year / 100) | 0) + ((year / 400) | 0);
}

function countDaysBeforeMonth(monthsSinceMarch: number): number {
  return ((DAYS_PER_FIVE_MONTHS * monthsSinceMarch + 2) / 5) | 0;
}

/** `month` may lie outside 1 to 12, and `day` beyond the month's end: both carry over. */
export function partsToDayNumber(year: number, month: number, day: number): DayNumber {
  const monthCount = year * 12 + month - 3;
  const dayOfYear = countDaysBeforeMonth(monthCount % 12) + day - 1;
  return countDaysBeforeYear((monthCount / 12) | 0) + dayOfYear - DAYS_FROM_YEAR_ZERO_TO_EPOCH;
}

export function dayNumberToParts(dayNumber: DayNumber): DateParts {
  const dayCount = dayNumber + DAYS_FROM_YEAR_ZERO_TO_EPOCH;
  let marchYear = ((dayCount + 2) / AVERAGE_DAYS_PER_YEAR) | 0;
  let dayOfYear = dayCount - countDaysBeforeYear(marchYear);
  if (dayOfYear < 0) {
    marchYear -= 1;
    dayOfYear = dayCount - countDaysBeforeYear(marchYear);
  }
  const monthsSinceMarch = ((5 * dayOfYear + 2) / DAYS_PER_FIVE_MONTHS) | 0;
  return {
    year: monthsSinceMarch < 10 ? marchYear : marchYear + 1,
    month: ((monthsSinceMarch + 2) % 12) + 1,
    day: dayOfYear - countDaysBeforeMonth(monthsSinceMarch) + 1,
  };
}

export function getDateParts(date: CalendarDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

function formatDateParts({ year, month, day }: DateParts): CalendarDate {
  const paddedYear = year < 1000 ? String(year).padStart(4, '0') : year;
  return `${paddedYear}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export const toDayNumber = memoizeByValue((date: CalendarDate): DayNumber => {
  const { year, month, day } = getDateParts(date);
  return partsToDayNumber(year, month, day);
});

export const toCalendarDate = memoizeByValue((dayNumber: DayNumber): CalendarDate =>
  formatDateParts(dayNumberToParts(dayNumber)),
);

/** True if `text` has the form `YYYY-MM-DD` and names a day that exists. */
export function isCalendarDate(text: string): boolean {
  return CALENDAR_DATE_PATTERN.test(text) && toCalendarDate(toDayNumber(text)) === text;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(toDayNumber(date) + dayCount);
}

/** Negative if `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

/** 0 is Sunday, as in `Date.prototype.getDay`. */
export function getWeekday(date: CalendarDate): number {
  const epochWeekday = 4;
  return (((toDayNumber(date) + epochWeekday) % 7) + 7) % 7;
}

/** A comparator for ascending order. */
export function compareDates(first: CalendarDate, second: CalendarDate): number {
  return first < second ? -1 : Number(first > second);
}
