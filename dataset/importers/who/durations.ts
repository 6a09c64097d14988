import {
  type Duration,
  estimateDayCount,
  formatDuration,
  parseDuration,
} from '@/domain/dates/duration';

export const BIRTH: Duration = 'P0D';
export const ADULT_AGE: Duration = 'P18Y';

export const DAYS_PER_MONTH = 30.4375;
const MONTHS_PER_YEAR = 12;

export function isShorter(duration: Duration, limit: Duration): boolean {
  return estimateDayCount(duration) < estimateDayCount(limit);
}

export function getShortest(...durations: Duration[]): Duration {
  return durations.reduce((shortest, next) => (isShorter(next, shortest) ? next : shortest));
}

export function getLongest(...durations: Duration[]): Duration {
  return durations.reduce((longest, next) => (isShorter(longest, next) ? next : longest));
}

export function sumDurations(first: Duration, second: Duration): Duration {
  const firstParts = parseDuration(first);
  const secondParts = parseDuration(second);
  return formatDuration({
    years: firstParts.years + secondParts.years,
    months: firstParts.months + secondParts.months,
    weeks: firstParts.weeks + secondParts.weeks,
    days: firstParts.days + secondParts.days,
  });
}

export function countMonths(duration: Duration): number {
  return Math.round(estimateDayCount(duration) / DAYS_PER_MONTH);
}

export function countYears(duration: Duration): number {
  return Math.floor(countMonths(duration) / MONTHS_PER_YEAR);
}

/** Rounds down to whole months, or to whole years from 3 years on. */
export function formatMonthCount(monthCount: number): Duration {
  const years = Math.floor(monthCount / MONTHS_PER_YEAR);
  return formatDuration(years >= 3 ? { years } : { months: Math.floor(monthCount) });
}
