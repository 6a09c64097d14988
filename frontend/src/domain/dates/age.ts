import { type CalendarDate, countDaysBetween, getDateParts } from './calendar_date';

const ADULT_AGE_YEARS = 18;

/** One age in four units, each a count of completed units since birth. */
export interface Age {
  years: number;
  months: number;
  weeks: number;
  days: number;
}

export function getAge(birthDate: CalendarDate, onDate: CalendarDate): Age {
  const birth = getDateParts(birthDate);
  const current = getDateParts(onDate);
  const monthDifference = (current.year - birth.year) * 12 + current.month - birth.month;
  const months = current.day < birth.day ? monthDifference - 1 : monthDifference;
  const days = countDaysBetween(birthDate, onDate);
  return { years: Math.floor(months / 12), months, weeks: Math.floor(days / 7), days };
}

export function isAdultOn(birthDate: CalendarDate, onDate: CalendarDate): boolean {
  return getAge(birthDate, onDate).years >= ADULT_AGE_YEARS;
}
