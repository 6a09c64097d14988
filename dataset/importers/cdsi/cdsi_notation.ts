import { type CalendarDate, isCalendarDate } from '@/domain/dates/calendar_date';
import { type Duration, formatDuration } from '@/domain/dates/duration';
import type { EffectivePeriod } from '@/domain/schedule/rule_model';

import type { CdsiPeriod } from './supporting_data';

const TERM_PATTERN = /([+-]?)\s*(\d+)\s*(year|month|week|day)s?\s*/g;

/** Converts "16 months + 4 weeks" to `P16M4W`, adding `extraDayCount` days. */
export function convertDuration(text: string, extraDayCount?: number): Duration;
export function convertDuration(text?: string, extraDayCount?: number): Duration | undefined;
export function convertDuration(text?: string, extraDayCount = 0): Duration | undefined {
  if (text === undefined) return undefined;
  if (text.replace(TERM_PATTERN, '') !== '') throw new Error(`Unknown CDSi duration "${text}"`);
  const sumUnit = (unit: string): number =>
    [...text.matchAll(TERM_PATTERN)]
      .filter((term) => term[3] === unit)
      .reduce((sum, [, sign, amount]) => sum + Number(`${sign}${amount}`), 0);
  return formatDuration({
    years: sumUnit('year'),
    months: sumUnit('month'),
    weeks: sumUnit('week'),
    days: sumUnit('day') + extraDayCount,
  });
}

/** Converts `YYYYMMDD` or `MM/DD/YYYY`. */
export function convertDate(text: string): CalendarDate;
export function convertDate(text?: string): CalendarDate | undefined;
export function convertDate(text?: string): CalendarDate | undefined {
  if (text === undefined) return undefined;
  const date = text
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .replace(/^(\d{2})\/(\d{2})\/(\d{4})$/, '$3-$1-$2');
  if (!isCalendarDate(date)) throw new Error(`Unknown CDSi date "${text}"`);
  return date;
}

export function convertPeriod({ effectiveDate, cessationDate }: CdsiPeriod): EffectivePeriod {
  return { effectiveFrom: convertDate(effectiveDate), effectiveUntil: convertDate(cessationDate) };
}

export function convertCvxList(text?: string): string[] | undefined {
  return text?.match(/\d+/g) ?? undefined;
}

/** Looks `key` up in a table of the values that the importer knows. */
export function getKnownValue<Value>(table: Record<string, Value>, key: string | undefined): Value {
  if (key === undefined || !(key in table)) {
    throw new Error(
      `Unknown CDSi value "${key}"; expected one of ${Object.keys(table).join(', ')}`,
    );
  }
  return table[key] as Value;
}
