import { memoizeByValue } from '@/domain/utils/memoize';

import {
  type CalendarDate,
  type DayNumber,
  dayNumberToParts,
  partsToDayNumber,
  toCalendarDate,
  toDayNumber,
} from './calendar_date';

/** An ISO 8601 date duration whose components may be negative: `P2M`, `P1Y6M`, `P6W-4D`. */
export type Duration = string;

export interface DurationParts {
  years: number;
  months: number;
  weeks: number;
  days: number;
}

export const DURATION_PATTERN = /^P(?=.)(?:(-?\d+)Y)?(?:(-?\d+)M)?(?:(-?\d+)W)?(?:(-?\d+)D)?$/;

export const parseDuration = memoizeByValue((duration: Duration): DurationParts => {
  const match = DURATION_PATTERN.exec(duration);
  if (!match) throw new Error(`duration "${duration}" is not an ISO 8601 date duration`);
  return {
    years: Number(match[1] ?? 0),
    months: Number(match[2] ?? 0),
    weeks: Number(match[3] ?? 0),
    days: Number(match[4] ?? 0),
  };
});

export function formatDuration(parts: Partial<DurationParts>): Duration {
  const { years, months, weeks, days } = parts;
  const components = [
    years ? `${years}Y` : '',
    months ? `${months}M` : '',
    weeks ? `${weeks}W` : '',
    days ? `${days}D` : '',
  ];
  return `P${components.join('') || '0D'}`;
}

/** A day that the target month lacks moves forward: 31 August + 6 months = 1 March. */
export function addMonthsToDay(dayNumber: DayNumber, monthCount: number): DayNumber {
  if (monthCount === 0) return dayNumber;
  const { year, month, day } = dayNumberToParts(dayNumber);
  const result = partsToDayNumber(year, month + monthCount, day);
  return day <= 28 ? result : Math.min(result, partsToDayNumber(year, month + monthCount + 1, 1));
}

function computeDurationEnd(dayNumber: DayNumber, duration: Duration): DayNumber {
  const { years, months, weeks, days } = parseDuration(duration);
  return addMonthsToDay(addMonthsToDay(dayNumber, years * 12), months) + weeks * 7 + days;
}

/** A schedule adds the same durations to the same birth date and dose dates many times over. */
const endDaysByDuration = new Map<Duration, Map<DayNumber, DayNumber>>();

/** Adds years, then months, then weeks and days. */
export function addDurationToDay(dayNumber: DayNumber, duration: Duration): DayNumber {
  const endDays = endDaysByDuration.get(duration);
  const cachedDay = endDays?.get(dayNumber);
  if (cachedDay !== undefined) return cachedDay;

  const endDay = computeDurationEnd(dayNumber, duration);
  endDaysByDuration.set(duration, (endDays ?? new Map()).set(dayNumber, endDay));
  return endDay;
}

export function addDuration(date: CalendarDate, duration: Duration): CalendarDate {
  return toCalendarDate(addDurationToDay(toDayNumber(date), duration));
}

/** The average length of `duration`, for ordering durations that have no start date. */
export function estimateDayCount(duration: Duration): number {
  const { years, months, weeks, days } = parseDuration(duration);
  return Math.round(years * 365.25 + months * 30.4375 + weeks * 7 + days);
}
