import type { TFunction } from 'i18next';

import { getAge } from '@/domain/dates/age';
import { type CalendarDate, countDaysBetween } from '@/domain/dates/calendar_date';
import { type Duration, parseDuration } from '@/domain/dates/duration';
import { memoizeByValue } from '@/domain/utils/memoize';

import { getI18n } from './i18n';
import type { Language } from './languages';

const UNITS = ['years', 'months', 'weeks', 'days'] as const;

interface Quantity {
  unit: (typeof UNITS)[number];
  count: number;
}

const DATE_STYLES = {
  /** 2 Dec 2026 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 2 Dec */
  short: { day: 'numeric', month: 'short' },
  /** Wednesday 2 December 2026 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Dec 2026 */
  month: { month: 'short', year: 'numeric' },
  /** December 2026 */
  longMonth: { month: 'long', year: 'numeric' },
  /** Wed */
  weekday: { weekday: 'short' },
  /** W */
  narrowWeekday: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Within this many days of today, a date is clear without its year. */
const YEARLESS_DAY_COUNT = 120;

function roundDayCount(dayCount: number): Quantity {
  if (dayCount < 21) return { unit: 'days', count: dayCount };
  if (dayCount < 70) return { unit: 'weeks', count: Math.floor(dayCount / 7) };
  const monthCount = Math.round(dayCount / 30.44);
  return monthCount < 24
    ? { unit: 'months', count: monthCount }
    : { unit: 'years', count: Math.round(monthCount / 12) };
}

function getAgeQuantity(birthDate: CalendarDate, onDate: CalendarDate): Quantity {
  const age = getAge(birthDate, onDate);
  if (age.years >= 2) return { unit: 'years', count: age.years };
  if (age.months >= 4) return { unit: 'months', count: age.months };
  return age.weeks >= 2 ? { unit: 'weeks', count: age.weeks } : { unit: 'days', count: age.days };
}

/** Writes dates, ages and time spans in one language. */
export class Formatter {
  readonly t: TFunction;
  /** The language with the device's region, which decides between "2 Dec" and "Dec 2". */
  readonly locale: string;
  private readonly getDateFormat = memoizeByValue(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(this.getDateLocale(), { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  constructor(
    readonly language: Language,
    regionCode: string | null,
  ) {
    this.t = getI18n(language).t;
    this.locale = regionCode ? `${language}-${regionCode}` : language;
  }

  formatDate(date: CalendarDate, style: Exclude<DateStyle, 'time'> = 'medium'): string {
    return this.getDateFormat(style).format(new Date(`${date}T12:00:00Z`));
  }

  /** Omits the year of a date near `today`. */
  formatNearDate(date: CalendarDate, today: CalendarDate): string {
    const isNear = Math.abs(countDaysBetween(today, date)) <= YEARLESS_DAY_COUNT;
    return this.formatDate(date, isNear ? 'short' : 'medium');
  }

  /** `time` is a wall-clock time, `HH:mm`. */
  formatTime(time: string): string {
    return this.getDateFormat('time').format(new Date(`2000-01-01T${time}:00Z`));
  }

  /** Writes an ISO timestamp or epoch milliseconds in the device's time zone. */
  formatInstant(instant: string | number): string {
    const options = { ...DATE_STYLES.medium, ...DATE_STYLES.time };
    return new Date(instant).toLocaleString(this.getDateLocale(), options);
  }

  /** "Newborn", "4 months" */
  formatAge(birthDate: CalendarDate, today: CalendarDate): string {
    const { unit, count } = getAgeQuantity(birthDate, today);
    if (count <= 0) return this.t('time.newborn');
    return this.t(unit === 'years' ? 'time.ageYears' : `time.span.${unit}`, { count });
  }

  /** "At birth", "2 months old" */
  formatAgeAtEvent(birthDate: CalendarDate, eventDate: CalendarDate): string {
    const { unit, count } = getAgeQuantity(birthDate, eventDate);
    return count <= 0 ? this.t('time.atBirth') : this.t(`time.old.${unit}`, { count });
  }

  /** "1 year 6 months". Negative components, which are grace periods, are left out. */
  formatDuration(duration: Duration): string {
    const parts = parseDuration(duration);
    const texts = UNITS.filter((unit) => parts[unit] > 0).map((unit) =>
      this.t(`time.span.${unit}`, { count: parts[unit] }),
    );
    return texts.join(this.t('time.unitSeparator')) || this.t('time.span.days', { count: 0 });
  }

  /** "Today", "In 3 days", "2 years ago" */
  formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return this.t('time.today');
    if (dayCount === 1) return this.t('time.tomorrow');
    if (dayCount === -1) return this.t('time.yesterday');
    const { unit, count } = roundDayCount(Math.abs(dayCount));
    return this.t(`time.${dayCount > 0 ? 'in' : 'ago'}.${unit}`, { count });
  }

  /** "5 weeks late" */
  formatLateness(dueDate: CalendarDate, today: CalendarDate): string {
    const { unit, count } = roundDayCount(countDaysBetween(dueDate, today));
    return this.t(`time.late.${unit}`, { count });
  }

  /** Records use the Gregorian calendar and the same digits as counts, in every region. */
  private getDateLocale(): string {
    return `${this.locale}-u-ca-gregory-nu-latn`;
  }
}
